import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { ofKind } from '@student-career/contract/chat/attachments/kinds';
import { createContext, use } from 'react';

import { useListingCards } from '@/api/messages';
import type { Row } from '@/features/thread/list/rows';

/** The most that one request takes. Older cards show what their message holds. */
const MAX_LIVE_CARDS = 50;

export const LiveListings = createContext<ListingSummary[] | undefined>(undefined);

/** The current state of every listing in the thread, for `LiveListings`. */
export const useLiveListings = (rows: Row[], stagedId: string | undefined): ListingSummary[] | undefined => {
  const shared = rows.flatMap(({ message }) => ofKind(message.attachments, 'listing').map(({ id }) => id));
  const ids = new Set(stagedId ? [stagedId, ...shared] : shared);
  return useListingCards([...ids].slice(0, MAX_LIVE_CARDS).sort());
};

export const useLiveListing = (id: string | undefined): ListingSummary | undefined =>
  use(LiveListings)?.find((listing) => listing.id === id);
