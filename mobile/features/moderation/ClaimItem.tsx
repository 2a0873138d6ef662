import type { WaitingClaim } from '@student-career/contract/console/moderation';
import { countryName } from '@student-career/contract/platform/countries';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { approve, reject } from '@/api/moderation';
import Avatar from '@/common/content/Avatar';
import PrivateFileRow from '@/common/content/PrivateFileRow';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import Button from '@/common/controls/Button';
import { ROLE_LABELS } from '@/constants/labels';
import QueueItem from '@/features/moderation/QueueItem';
import type { AsksReason } from '@/features/moderation/ReasonSheet';
import { useAction } from '@/utils/input/useAction';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';
import { timeAgo } from '@/utils/wording/dates';
import { dotted, plural } from '@/utils/wording/words';

const askToApprove = async (claim: WaitingClaim): Promise<void> => {
  const { claimant, organisation } = claim;
  const message = `They will edit the page of ${organisation.name}, publish its listings and read its applicants.`;
  if (!(await confirm({ title: `Verify ${claimant.name}?`, message, confirmLabel: 'Verify' }))) return;
  await approve(claim);
  showToast(`${claimant.name} is verified`);
};

interface ClaimItemProps extends AsksReason {
  claim: WaitingClaim;
}

const ClaimItem = ({ claim, askReason }: ClaimItemProps): ReactElement => {
  const { claimant, email, evidenceUrl, createdAt } = claim;
  const { name, country, website, isNew, owners } = claim.organisation;
  const approval = useAction(askToApprove);
  const askToReject = (): void =>
    askReason({
      title: `Reject the claim to ${name}`,
      hint: `${claimant.name} reads this, and can claim again.`,
      confirmLabel: 'Reject claim',
      decide: (reason) => reject(claim.id, reason),
    });

  return (
    <QueueItem
      title={name}
      detail={dotted(country && countryName(country), website, `Claimed ${timeAgo(createdAt)}`)}
      actions={
        <>
          <Button small variant="secondary" className="grow" label="Reject" onPress={askToReject} />
          <Button
            small
            className="grow"
            label="Approve"
            busy={approval.busy}
            onPress={() => approval.run(claim)}
          />
        </>
      }
    >
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={isNew ? 'New page' : 'Existing page'} tone={isNew ? 'info' : 'neutral'} />
        {owners > 0 && <Tag label={`Has ${plural(owners, 'owner')} already`} tone="warn" />}
        {!evidenceUrl && <Tag label="No evidence" tone="warn" />}
        {claimant.isSample && <Tag label="Sample" />}
      </View>
      <View>
        <Row
          bare
          leading={<Avatar name={claimant.name} url={claimant.avatarUrl} />}
          title={claimant.name}
          detail={dotted(ROLE_LABELS[claimant.role], email)}
        />
        {evidenceUrl ? <PrivateFileRow title="Open the evidence" url={evidenceUrl} /> : null}
      </View>
    </QueueItem>
  );
};

export default ClaimItem;
