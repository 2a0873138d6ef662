import type { ListingSummary } from '@student-career/contract/catalogue/listings';

import { listingRoute } from '@/features/listings/openListing';
import { addToCalendar } from '@/utils/device/calendar';
import { attempt } from '@/utils/input/useAction';
import { publicLink } from '@/utils/network/serverUrl';
import type { MenuItem } from '@/utils/overlays/useMenu';

/** Null for a listing with no deadline ahead. */
export const calendarAction = (listing: ListingSummary): MenuItem | null => {
  const { id, title, orgName, deadline, deadlineRecurs, status } = listing;
  if (!deadline || status !== 'open') return null;

  const event = {
    id: `deadline-${id}`,
    title: `${deadlineRecurs ? 'Usual deadline' : 'Deadline'}: ${title} at ${orgName}`,
    description: publicLink(listingRoute(id)),
    when: { day: deadline },
  };
  return {
    label: 'Add the deadline to a calendar',
    onPress: () => attempt(() => addToCalendar(event)),
  };
};
