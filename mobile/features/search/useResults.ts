import type { UniversitySort } from '@student-career/contract/discovery/organisations';
import { useEffect, useMemo, useRef } from 'react';

import { resetNewCount } from '@/api/savedSearches';
import { forgetSearch, useListingSearch } from '@/api/search';
import type { ListingQuery, ListingResults } from '@/api/search';
import { useUniversitySearch } from '@/api/universities';
import type { UniversityResults } from '@/api/universities';
import { useRecentSearches } from '@/features/search/recentSearches';
import { toCriteria } from '@/features/search/search';
import type { SearchControl } from '@/features/search/useSearch';

interface Results {
  listingQuery: ListingQuery;
  listings: ListingResults;
  universities: UniversityResults;
}

/** Only the open tab's list is fetched. */
export const useResults = ({ search, currency }: SearchControl): Results => {
  const query = useMemo(
    () => ({
      ...toCriteria(search),
      currency,
      sort: search.sort,
      ...(search.tab !== 'university' && { fold: true }),
      ...(search.newSince && { newSince: Number(search.newSince) }),
    }),
    [search, currency],
  );

  // Each keystroke would otherwise keep an offline copy, and those would push out the ones that matter.
  const previous = useRef(query);
  useEffect(() => {
    const [before, now] = [previous.current.q ?? '', query.q ?? ''];
    const typedOn = before !== '' && before !== now && now.startsWith(before);
    if (typedOn && !useRecentSearches.getState().queries.includes(before)) forgetSearch(previous.current);
    previous.current = query;
  }, [query]);

  const listingQuery = query as ListingQuery;
  const listings = useListingSearch(query.kind ? listingQuery : null);

  // Only what has been shown counts as seen. If this fails, the count simply stays.
  const { savedId } = search;
  const shownUpTo = listings.outdated ? undefined : listings.data?.latestArrival;
  useEffect(() => {
    if (savedId && shownUpTo) resetNewCount(savedId, shownUpTo).catch(() => undefined);
  }, [savedId, shownUpTo]);

  return {
    listingQuery,
    listings,
    universities: useUniversitySearch(query.kind ? null : { ...query, sort: query.sort as UniversitySort }),
  };
};
