import type { ListingKind } from '@student-career/contract/catalogue/listings';
import { listForYou } from '@student-career/contract/discovery/for-you';
import { searchUniversities } from '@student-career/contract/discovery/organisations';
import { listSavedSearches } from '@student-career/contract/discovery/saved-searches';
import { listScholarshipMatches } from '@student-career/contract/discovery/scholarships';
import {
  hideFromSearch,
  listHidden,
  listSimilar,
  searchListings,
  suggestSearches,
  unhideFromSearch,
} from '@student-career/contract/discovery/search';
import type { Suggestion } from '@student-career/contract/discovery/search';
import type { QueryOf } from '@student-career/contract/platform/endpoint';

import { invalidate, patchReads } from '@/api/invalidate';
import { readKey } from '@/api/readState';
import { dropRead } from '@/api/savedReads';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { request } from '@/utils/network/http';

export type ListingResults = ListOf<typeof searchListings>;

export type ListingQuery = Partial<QueryOf<typeof searchListings>>;

export const useListingSearch = (query: ListingQuery | null): ListingResults =>
  useList(searchListings, query && { query }, { offline: true, keepPrevious: true });

/** The results of a search that are folded into one listing's row. */
export const useLookalikes = (lookalikesOf: string, query: ListingQuery): ListingResults =>
  useList(searchListings, { query: { ...query, fold: false, lookalikesOf, limit: 10 } });

/** The full name of the town that was typed. The server refuses one that it does not know. */
export const findTown = async (near: string): Promise<string> =>
  (await request(searchListings, { query: { near, limit: 1 } })).town ?? near;

/** Drops the offline copy of a search. */
export const forgetSearch = (query: Pick<ListingQuery, 'kind'>): void =>
  dropRead(readKey(query.kind ? searchListings : searchUniversities, { query }));

export const useSuggestions = (query: { q: string; kind: ListingKind } | null): Suggestion[] => {
  const { data } = useRead(suggestSearches, query && { query }, { keepPrevious: true });
  return (query && data?.items) ?? [];
};

export const useHidden = (): ListOf<typeof listHidden> => useList(listHidden, {});

const refreshAfterHiding = (): void =>
  invalidate(searchListings, listSimilar, listHidden, listSavedSearches, listForYou, listScholarshipMatches);

/** `id` is a listing's or an organisation's. */
export const hide = async (id: string): Promise<void> => {
  await request(hideFromSearch, { params: { id } });
  patchReads(searchListings, (page) => ({
    ...page,
    items: page.items.filter((row) => row.id !== id && row.orgId !== id),
  }));
  refreshAfterHiding();
};

export const unhide = async (id: string): Promise<void> => {
  await request(unhideFromSearch, { params: { id } });
  refreshAfterHiding();
};
