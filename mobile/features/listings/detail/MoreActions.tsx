import type { Listing } from '@student-career/contract/catalogue/listings';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Row from '@/common/content/Row';
import { calendarAction } from '@/features/listings/detail/calendarAction';
import ReportSheet from '@/features/reports/ReportSheet';
import { appliedAction } from '@/features/saved/appliedAction';
import { openLink } from '@/utils/device/links';

interface MoreActionsProps {
  listing: Listing;
  onNote: () => void;
}

const MoreActions = ({ listing, onNote }: MoreActionsProps): ReactElement => {
  const { id, applyUrl, orgWebsite } = listing;
  const link = applyUrl ?? orgWebsite;
  const [reporting, setReporting] = useState(false);
  const calendar = calendarAction(listing);
  const applied = appliedAction(listing);

  return (
    <View className="border-y border-line py-2">
      {!listing.note && listing.status !== 'draft' && (
        <Row bare icon="create-outline" title="Add a private note" onPress={onNote} />
      )}
      {calendar && <Row bare icon="calendar-outline" title={calendar.label} onPress={calendar.onPress} />}
      {applied && <Row bare icon="checkmark-done-outline" title={applied.label} onPress={applied.onPress} />}
      {link ? (
        <Row
          bare
          role="link"
          icon="open-outline"
          title={applyUrl ? 'See the original posting' : 'Visit their website'}
          detail={link.split('/')[2]}
          onPress={() => openLink(link)}
        />
      ) : null}
      <Row bare icon="flag-outline" title="Report this listing" onPress={() => setReporting(true)} />
      {reporting && (
        <ReportSheet target={{ targetType: 'listing', targetId: id }} onClose={() => setReporting(false)} />
      )}
    </View>
  );
};

export default MoreActions;
