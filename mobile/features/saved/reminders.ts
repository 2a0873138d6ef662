import type { SavedListing } from '@student-career/contract/discovery/saved';

export const canRemind = ({ deadline, status, applied }: SavedListing): boolean =>
  deadline !== null && status === 'open' && !applied;

export const hasReminder = (listing: SavedListing): boolean => listing.remind && canRemind(listing);
