import { randomUUID } from 'node:crypto';

import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import type { SearchCriteria } from '@student-career/contract/discovery/search';

import { SHIPPED_RATES } from '../../../catalogue/money/rates';
import { toEntry } from '../engine/entry';
import type { SourceListing, Traits } from '../engine/entry';
import { ListingIndex } from '../engine/listing-index';
import type { Profile } from '../engine/ranking/factor';
import { BLANK_PROFILE } from '../engine/ranking/factors';
import { search } from '../engine/search';
import type { Found, SearchRequest } from '../engine/search';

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
  arrival: 0,
  expiresAt: null,
  staleFrom: null,
  hasSponsorLicence: false,
  textLength: 0,
  facts: {},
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
    sort: 'best',
    limit: 100,
    now: NOW,
    searcher: { profile: BLANK_PROFILE, hidden: [] },
    ...rest,
  });

/** The part of a request that says who is searching. */
export const by = (profile: Partial<Profile>): Pick<SearchRequest, 'searcher'> => ({
  searcher: { profile: { ...BLANK_PROFILE, ...profile }, hidden: [] },
});

export const at = (city: string, country: string): Partial<Listing> => ({
  locations: [{ city, country }],
  countries: [country],
});

/** Titles in order. A near match is marked with a tilde. */
export const titles = (
  index: ListingIndex,
  criteria: SearchCriteria | string,
  rest?: Partial<SearchRequest>,
): string[] =>
  ask(index, typeof criteria === 'string' ? { q: criteria } : criteria, rest).hits.map(
    ({ listing, near }) => (near ? '~' : '') + listing.title,
  );
