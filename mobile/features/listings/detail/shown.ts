import type { Listing, ListingSummary } from '@student-career/contract/catalogue/listings';

/** A listing as far as it has loaded: a row's fields at first, then all of them. */
export type ShownListing = ListingSummary & Partial<Listing>;
