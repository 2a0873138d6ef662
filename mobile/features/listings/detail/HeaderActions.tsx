import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { setSaved } from '@/api/saved';
import IconButton from '@/common/controls/IconButton';
import { calendarAction } from '@/features/listings/detail/calendarAction';
import { listingRoute } from '@/features/listings/openListing';
import { tapFeedback } from '@/utils/device/haptics';
import { shareRoute } from '@/utils/device/links';
import { attempt } from '@/utils/input/useAction';
import { useMenu } from '@/utils/overlays/useMenu';

interface HeaderActionsProps {
  listing: ListingSummary;
}

const HeaderActions = ({ listing }: HeaderActionsProps): ReactElement => {
  const { id, title, orgName, saved } = listing;
  const showMenu = useMenu();

  const share = (): void =>
    showMenu([
      {
        label: 'Share a link',
        onPress: () => attempt(() => shareRoute(listingRoute(id), `${title} at ${orgName}`)),
      },
      { label: 'Send in a chat', onPress: () => router.push(`/messages/share?listing=${id}`) },
      calendarAction(listing),
    ]);
  const toggleSaved = (): void => {
    tapFeedback();
    setSaved(listing, !saved);
  };

  return (
    <>
      <IconButton icon="share-outline" label="Share" size={22} onPress={share} />
      <IconButton
        icon={saved ? 'bookmark' : 'bookmark-outline'}
        label={saved ? 'Unsave' : 'Save'}
        size={22}
        onPress={toggleSaved}
      />
    </>
  );
};

export default HeaderActions;
