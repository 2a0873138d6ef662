import { mixed, object } from 'yup';
import type { InferType } from 'yup';

import { facetFilters } from '../catalogue/facets';
import { STUDY_LEVEL_LABELS } from '../catalogue/facts';
import type { StudyLevel } from '../catalogue/facts';
import {
  DEGREE_LEVELS,
  LISTING_KINDS,
  LISTING_LEVELS,
  listingSummarySchema,
  STUDY_MODES,
  WORK_MODES,
} from '../catalogue/listings';
import type { ListingKind } from '../catalogue/listings';
import { currencyCode } from '../catalogue/money';
import { WORLD_REGIONS } from '../catalogue/regions';
import type { WorldRegionId } from '../catalogue/regions';
import { SUBJECTS } from '../catalogue/subjects';
import { termSchema } from '../catalogue/terms';
import { endpoint } from '../platform/endpoint';
import {
  amount,
  choice,
  countryCode,
  flag,
  id,
  integer,
  listOf,
  repeated,
  text,
  typed,
} from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';

export const MAX_QUERY_LENGTH = 200;
export const SEARCH_SORTS = ['best', 'newest', 'deadline', 'pay', 'tuition'] as const;

export const DEFAULT_KM = 50;
export const REGION_IDS = Object.keys(WORLD_REGIONS) as WorldRegionId[];
export const STUDY_LEVELS = Object.keys(STUDY_LEVEL_LABELS) as StudyLevel[];

/** Each takes in the one before: the listing sponsors, its employer is licensed to, or it does not rule it out. */
export const VISA_CHOICES = ['sponsors', 'licensed', 'possible'] as const;

const isKind = (value: unknown): boolean => LISTING_KINDS.includes(value as ListingKind);

/** One kind stays a plain value, as clients and saved searches from before it could be repeated expect. */
const kinds = mixed((value): value is ListingKind | ListingKind[] =>
  Array.isArray(value) ? value.length <= LISTING_KINDS.length && value.every(isKind) : isKind(value),
)
  .typeError(`\${path} must be one or more of: ${LISTING_KINDS.join(', ')}`)
  .meta({
    jsonSchema: {
      type: ['string', 'array'],
      anyOf: [{ enum: LISTING_KINDS }, { type: 'array', items: { enum: LISTING_KINDS } }],
    },
  });

const days = integer.min(1).max(365).optional();
const money = amount.min(0).max(1e12).optional();

/** A listing passes a filter when it has any of the chosen values, and must pass every filter. */
const filtersSchema = object({
  kind: kinds,
  orgId: id.optional(),
  /** For a scholarship, whose nationals may apply. */
  country: repeated(countryCode),
  /** Where a scholarship may be used. */
  studyCountry: repeated(countryCode),
  /** Where the work or the study takes place. */
  region: repeated(choice(REGION_IDS)),
  /** Of `near`, or else of the town in the caller's profile. */
  withinKm: amount.positive().max(1000).optional(),
  /** Leaves out what is probably closed, too senior, or has a condition that the caller's profile fails. */
  canApply: flag.optional(),
  studyLevel: repeated(choice(STUDY_LEVELS)),
  city: repeated(typed('City', 200)),
  workMode: repeated(choice(WORK_MODES)),
  ...facetFilters,
  degreeLevel: repeated(choice(DEGREE_LEVELS)),
  subject: repeated(choice(SUBJECTS)),
  language: repeated(typed('Language', 40)),
  /** Months of the year, 1 to 12. */
  intake: repeated(integer.min(1).max(12)),
  studyMode: repeated(choice(STUDY_MODES)),
  visa: choice(VISA_CHOICES).optional(),
  /** States a pay above zero. False filters nothing, as for `entryLevel`. */
  paid: flag.optional(),
  entryLevel: flag.optional(),
  level: repeated(choice(LISTING_LEVELS)),
  term: repeated(termSchema),
  /** Asks for no more than this many years of experience, or does not say. */
  maxYears: amount.min(0).max(50).optional(),
  /** A program's duration. */
  maxMonths: amount.positive().max(120).optional(),
  postedWithinDays: days,
  closesWithinDays: days,
  /** Pay and tuition are by the year, in `currency`. */
  minPay: money,
  minTuition: money,
  maxTuition: money,
});

/** What a student looks for. This is also what a saved search keeps. */
export const criteriaSchema = filtersSchema.shape({
  q: typed('A search', MAX_QUERY_LENGTH).optional(),
  /** A town, such as "Leeds, UK". `withinKm` is then 50 unless given. */
  near: typed('Town', 200).optional(),
  /** Left out, USD. */
  currency: currencyCode.optional(),
});

export type SearchFilters = InferType<typeof filtersSchema>;
export type FilterName = keyof SearchFilters;
export type SearchCriteria = InferType<typeof criteriaSchema>;
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const FILTER_NAMES = Object.keys(filtersSchema.fields) as FilterName[];

/** `value` is the filter's value as it goes in an address: "DE", "true", "30". */
const countSchema = object({
  value: text,
  count: integer,
  /** Where other values of its filter are chosen: how many results choosing this one too would add. */
  adds: integer.optional(),
});

export type ValueCount = InferType<typeof countSchema>;
export type FilterCounts = Record<Exclude<FilterName, 'orgId'>, ValueCount[]>;

const countFields = Object.fromEntries(
  FILTER_NAMES.filter((name) => name !== 'orgId').map((name) => [name, listOf(countSchema)]),
) as Record<keyof FilterCounts, ReturnType<typeof listOf<ValueCount>>>;

export const reasonSchema = object({ text, tone: choice(['danger', 'warn', 'good', 'info']) });

/** A part of `q`, as arguments for `slice`, and the filters that it was read as. */
const understoodSchema = object({ start: integer, end: integer, criteria: criteriaSchema });

export const searchHitSchema = listingSummarySchema.shape({
  /** The matched parts of the title, as arguments for `slice`, in order and apart. */
  highlights: listOf(object({ start: integer, end: integer })),
  /** Lacks some of what `q` asks. It can precede a full match that is probably closed or hard to get. */
  near: flag,
  /** For a near match, the positions in `understood` of what it lacks. */
  lacks: listOf(integer),
  /** What matters most for the caller: "Needs citizenship", "4 of your 5 skills", "12 km away". */
  reason: reasonSchema.nullable(),
  /** With `fold`: how many other results this row stands for. */
  lookalikes: integer,
  /** With `newSince`: it was published after that. */
  isNew: flag,
});

export const searchResultSchema = pageOf(searchHitSchema).shape({
  /** Every result, the near matches included. */
  total: integer,
  nearTotal: integer,
  /**
   * On the first page only. Each filter is counted without its own choice. Values with no match are left
   * out unless chosen. Named values come commonest first; limits are a few round steps in rising order.
   */
  counts: object(countFields).nullable(),
  /** No listing at all is a full match, so `counts` are of near matches. */
  countsNear: flag,
  /** The query as it was understood, where a typo was mended. */
  correctedQuery: text.nullable(),
  understood: listOf(understoodSchema),
  /** The town that `near` was taken for, such as "Leeds, United Kingdom". */
  town: text.nullable(),
  /** On the first page: occupations near the one that `q` names, which have listings under the same filters. */
  relatedRoles: listOf(text),
  /** Stands for the listings published so far. See `newSince`. */
  latestArrival: integer,
  /** All of `understood` as filters, with the `q` that remains. Null where they add nothing to those in use. */
  implied: criteriaSchema.nullable(),
  /** With no results: the one filter whose removal brings back the most. */
  dropFilter: object({ name: choice(FILTER_NAMES), count: integer }).nullable(),
});

export const suggestionSchema = object({
  type: choice(['title', 'organisation', 'place']),
  label: text,
  count: integer,
  /** Spread it over the criteria to follow the suggestion. It always sets `q`. */
  criteria: criteriaSchema,
});

export const hiddenItemSchema = object({ type: choice(['listing', 'organisation']), id, label: text });

export type Reason = InferType<typeof reasonSchema>;
export type Understood = InferType<typeof understoodSchema>;
export type SearchHit = InferType<typeof searchHitSchema>;
export type SearchResult = InferType<typeof searchResultSchema>;
export type Suggestion = InferType<typeof suggestionSchema>;
export type HiddenItem = InferType<typeof hiddenItemSchema>;

/** `?kind=&country=` asks for no kind and no country. */
const withoutBlanks = (query: object): object =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export const searchListings = endpoint({
  method: 'GET',
  path: '/opportunities',
  summary: 'Search the open listings',
  query: criteriaSchema
    .concat(pageQuery)
    .transform(withoutBlanks)
    .shape({
      sort: choice(SEARCH_SORTS).default('best'),
      /** Gives one row for an employer's listings of one title. Totals and counts still count listings. */
      fold: flag.optional(),
      /** Gives only the results that are folded into this listing's row. */
      lookalikesOf: id.optional(),
      /** A saved search's `seenUpTo`. Listings published after it come first. */
      newSince: integer.min(0).optional(),
      /** Longer than other lists' cursors, since it carries how each word was understood. */
      cursor: text.max(4000).optional(),
    }),
  response: searchResultSchema,
});

export const suggestSearches = endpoint({
  method: 'GET',
  path: '/search/suggestions',
  summary: 'Titles, organisations and places that begin with what has been typed',
  query: criteriaSchema.pick(['q', 'kind']),
  response: object({ items: listOf(suggestionSchema) }),
});

export const listSimilar = endpoint({
  method: 'GET',
  path: '/opportunities/:id/similar',
  summary: 'A few open listings like this one',
  response: object({ items: listOf(listingSummarySchema) }),
});

export const listHidden = endpoint({
  method: 'GET',
  path: '/hidden',
  summary: 'The listings and organisations hidden from search, latest first',
  query: pageQuery,
  response: pageOf(hiddenItemSchema),
});

export const hideFromSearch = endpoint({
  method: 'PUT',
  path: '/hidden/:id',
  summary: 'Hide a listing or an organisation, by its id',
});

export const unhideFromSearch = endpoint({
  method: 'DELETE',
  path: '/hidden/:id',
  summary: 'Show a hidden listing or organisation again',
});
