import { randomUUID } from 'node:crypto';

import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import type { SearchCriteria } from '@student-career/contract/discovery/search';

import { SHIPPED_RATES } from '../../../catalogue/money/rates';
import { toEntry } from '../engine/entry';
import type { SourceListing, Traits } from '../engine/entry';
import { ListingIndex } from '../engine/listing-index';
import { search } from '../engine/search';
import type { Found, SearchRequest } from '../engine/search';
import { parseQuery } from '../text/query';

type Listing = Traits & Omit<SourceListing, 'traits'>;

export const NOW = Date.parse('2027-01-15T12:00:00Z');

export const sourceOf = (fields: Partial<Listing>): Listing => ({
  ...BLANK_LISTING,
  id: randomUUID(),
  version: '',
  orgId: 'acme',
  orgName: 'Acme',
  isSample: false,
  createdAt: NOW,
  postedAt: NOW,
  isDated: true,
  arrival: 0,
  expiresAt: null,
  ...fields,
});

export const addTo = (index: ListingIndex, listing: Listing): void =>
  index.put(toEntry(index.vocabulary, { ...listing, traits: listing }));

/** A string stands for a listing with that title. */
export const indexOf = (...listings: (string | Partial<Listing>)[]): ListingIndex => {
  const index = new ListingIndex(SHIPPED_RATES);
  for (const listing of listings)
    addTo(index, sourceOf(typeof listing === 'string' ? { title: listing } : listing));
  return index;
};

export const ask = (
  index: ListingIndex,
  criteria: SearchCriteria,
  rest: Partial<SearchRequest> = {},
): Found =>
  search(index, {
    criteria,
    query: parseQuery(criteria.q ?? ''),
    sort: 'best',
    limit: 100,
    now: NOW,
    searcher: { profile: { country: null, educationLevel: null, interests: [] }, hidden: [] },
    ...rest,
  });
