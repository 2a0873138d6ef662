import type { UniversitySort } from '@student-career/contract/discovery/organisations';
import type { SearchSort } from '@student-career/contract/discovery/search';
import { useEffect, useMemo, useRef } from 'react';

import { forgetSearch, useListingSearch } from '@/api/search';
import type { ListingResults } from '@/api/search';
import { useUniversitySearch } from '@/api/universities';
import type { UniversityResults } from '@/api/universities';
import { useRecentSearches } from '@/features/search/recentSearches';
import { toCriteria } from '@/features/search/search';
import type { SearchControl } from '@/features/search/useSearch';

interface Results {
  listings: ListingResults;
  universities: UniversityResults;
}

/** Only the open tab's list is fetched. */
export const useResults = ({ search, currency }: SearchControl): Results => {
  const query = useMemo(() => ({ ...toCriteria(search), currency, sort: search.sort }), [search, currency]);

  // Each keystroke would otherwise keep an offline copy, and those would push out the ones that matter.
  const previous = useRef(query);
  useEffect(() => {
    const [before, now] = [previous.current.q ?? '', query.q ?? ''];
    const typedOn = before !== '' && before !== now && now.startsWith(before);
    if (typedOn && !useRecentSearches.getState().queries.includes(before)) forgetSearch(previous.current);
    previous.current = query;
  }, [query]);

  return {
    listings: useListingSearch(query.kind ? { ...query, sort: query.sort as SearchSort } : null),
    universities: useUniversitySearch(query.kind ? null : { ...query, sort: query.sort as UniversitySort }),
  };
};
