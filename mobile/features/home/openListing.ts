import type { ListingSummary } from '@student-career/contract/listings';
import { router } from 'expo-router';

import { rememberSummary } from '@/api/listings';

export const openListing = (listing: ListingSummary): void => {
  rememberSummary(listing);
  router.push(`/opportunities/${listing.id}`);
};
