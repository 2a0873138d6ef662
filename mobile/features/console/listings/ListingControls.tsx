import type { ManagedListing } from '@student-career/contract/console/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { close, removeDraft, renew, unpublish } from '@/api/consoleListings';
import Card from '@/common/content/Card';
import Notice from '@/common/content/Notice';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import AppText from '@/common/text/AppText';
import DeadlineHint from '@/features/console/listings/DeadlineHint';
import { listingLine, listingTag } from '@/features/console/wording';
import { openListing } from '@/features/listings/openListing';
import { attempt } from '@/utils/input/useAction';
import { goBack } from '@/utils/navigation/routes';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';
import { dotted, plural } from '@/utils/wording/words';

const askToClose = async ({ id, unreviewed }: ManagedListing): Promise<void> => {
  const refunds =
    unreviewed > 0 ? ` The ${plural(unreviewed, 'application')} not yet reviewed will be refunded.` : '';
  const message = `It leaves Search and takes no more applications.${refunds}`;
  if (await confirm({ title: 'Close this listing?', message, confirmLabel: 'Close', destructive: true })) {
    attempt(() => close(id));
  }
};

const askToDelete = async ({ id }: ManagedListing): Promise<void> => {
  const message = 'This cannot be undone.';
  if (await confirm({ title: 'Delete this draft?', message, confirmLabel: 'Delete', destructive: true })) {
    attempt(() => removeDraft(id).then(() => goBack('/console/listings')));
  }
};

interface ListingControlsProps {
  listing: ManagedListing;
}

const ListingControls = ({ listing }: ListingControlsProps): ReactElement => {
  const { id, status, hidden, warning, hasApplications, applicants, unreviewed, deadline } = listing;
  const isDraft = status === 'draft';

  return (
    <>
      <Card className="gap-1.5">
        <AppText role="heading" variant="heading">
          {listing.title}
        </AppText>
        <AppText variant="detail" color="muted">
          {dotted(listing.orgName, listingLine(listing))}
        </AppText>
        <View className="mt-1 flex-row">
          <Tag {...listingTag(listing)} />
        </View>
      </Card>
      {hidden && (
        <Notice tone="danger">
          A moderator has hidden this listing. The reason is in your notifications.
        </Notice>
      )}
      {warning ? <Notice tone="warn">{warning}</Notice> : null}
      <DeadlineHint listing={listing} />
      <Card className="py-2">
        {!isDraft && (
          <Row
            bare
            chevron
            icon="people-outline"
            title="Applicants"
            detail={dotted(plural(applicants, 'applicant'), unreviewed > 0 && `${unreviewed} new`)}
            onPress={() => router.push(`/console/applicants?listing=${id}`)}
          />
        )}
        <Row bare chevron icon="eye-outline" title="Preview" onPress={() => openListing(id)} />
        <Row
          bare
          chevron
          icon="create-outline"
          title="Edit"
          onPress={() => router.push(`/console/listings/${id}/edit`)}
        />
        <Row
          bare
          chevron
          icon="help-circle-outline"
          title="Screening questions"
          onPress={() => router.push(`/console/listings/${id}/questions`)}
        />
        {status === 'open' && !deadline && (
          <Row
            bare
            icon="refresh-outline"
            title="Renew"
            onPress={() => attempt(() => renew([id]).then(() => showToast('Renewed')))}
          />
        )}
        {!isDraft && !hidden && !hasApplications && (
          <Row
            bare
            icon="arrow-undo-outline"
            title="Back to draft"
            onPress={() => attempt(() => unpublish(id))}
          />
        )}
        {(status === 'open' || listing.awaitsClosing) && (
          <Row
            bare
            destructive
            icon="close-circle-outline"
            title="Close listing"
            onPress={() => void askToClose(listing)}
          />
        )}
        {isDraft && (
          <Row
            bare
            destructive
            icon="trash-outline"
            title="Delete draft"
            onPress={() => void askToDelete(listing)}
          />
        )}
      </Card>
    </>
  );
};

export default ListingControls;
