import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { router } from 'expo-router';

import { rememberSummary } from '@/api/listings';

export const listingRoute = (id: string): string => `/opportunities/${id}`;

/** Give the row where there is one, and Detail paints from it while the rest loads. Otherwise give the id. */
export const openListing = (listing: ListingSummary | string): void => {
  if (typeof listing !== 'string') rememberSummary(listing);
  router.push(listingRoute(typeof listing === 'string' ? listing : listing.id));
};
