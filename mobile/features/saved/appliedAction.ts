import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import type { Tracking } from '@student-career/contract/discovery/saved';

import { trackListing } from '@/api/saved';
import { attempt } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';
import type { MenuItem } from '@/utils/overlays/useMenu';

export const setAppliedElsewhere = async (id: string, applied: boolean): Promise<void> => {
  await trackListing(id, { appliedAt: applied ? new Date().toISOString() : null });
  showToast(applied ? 'Marked as applied, and added to My applications' : 'Marked as not applied');
};

/** Null where applications are made here, unless it was marked before its organisation joined. */
export const appliedAction = (listing: ListingSummary & Partial<Tracking>): MenuItem | null => {
  const { id, appliesHere, applied, appliedAt } = listing;
  if (appliesHere && !appliedAt) return null;
  return {
    label: applied ? 'Mark as not applied' : 'Mark as applied',
    onPress: () => attempt(() => setAppliedElsewhere(id, !applied)),
  };
};
