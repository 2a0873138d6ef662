import { hash } from 'node:crypto';

import { FILTER_NAMES } from '@student-career/contract/discovery/search';
import type {
  FilterCounts,
  FilterName,
  SearchCriteria,
  SearchResult,
  ValueCount,
} from '@student-career/contract/discovery/search';
import { HOUR_MS } from '@student-career/contract/platform/time';

import { cachePerIndex } from './cache';
import { countMeeting } from './facet-counter';
import { borderless, chosenValues, FILTERS } from './filters';
import type { Scope } from './filters';
import { keyOf } from './groups';
import type { ListingIndex } from './listing-index';
import { intersectionOf, latestFirst } from './slots';
import type { Slots } from './slots';

const MOST_CITIES = 30;
const MOST_VALUES = 300;

type Chosen = Map<FilterName, Slots>;

const commonestFirst = (a: ValueCount, b: ValueCount): number =>
  b.count - a.count || (a.value < b.value ? -1 : 1);

const rising = (a: ValueCount, b: ValueCount): number => Number(a.value) - Number(b.value);

const passingOthers = (matches: Slots, chosen: Chosen, except?: FilterName): Slots =>
  intersectionOf(
    matches,
    [...chosen].filter(([name]) => name !== except).map(([, slots]) => slots),
  );

const COUNTED = FILTER_NAMES.filter((name) => name !== 'orgId');

/** Nothing for a filter whose values are fixed. */
const countGroups = (
  index: ListingIndex,
  name: FilterName,
  within: Slots,
  list: Int32Array,
): ValueCount[] => {
  if (name !== 'country' && name !== 'city' && name !== 'language') return [];
  const everywhere = name === 'country' ? within.intersection_size(borderless(index)) : 0;
  const most = name === 'city' ? MOST_CITIES : MOST_VALUES;
  return index.groups[name]
    .count(list, most)
    .map(([{ id, label }, count]) => ({ value: name === 'country' ? id : label, count: count + everywhere }))
    .sort(commonestFirst)
    .slice(0, most);
};

/** Every filter at once, which takes few passes over the listings. Those in use are left to `countChosen`. */
const countUnchosen = (scope: Scope, within: Slots, chosen: Chosen): ValueCount[][] => {
  const list = latestFirst(within);
  const offers = COUNTED.map((name) => FILTERS[name].offers?.(scope));
  const counts = countMeeting(
    scope.index,
    offers.flatMap((own) => own ?? []),
    list,
  );
  return COUNTED.map(
    (name, at) =>
      offers[at]?.map(({ value }) => ({ value, count: counts.shift() ?? 0 })) ??
      (chosen.has(name) ? [] : countGroups(scope.index, name, within, list)),
  );
};

/** A filter in use, among the listings that pass the others. Its chosen values are counted even if not offered. */
const countChosen = (scope: Scope, name: FilterName, within: Slots, chosen: string[]): ValueCount[] => {
  const { select, offers } = FILTERS[name];
  const count = (value: string): ValueCount => ({
    value,
    count: within.intersection_size(select(scope, value)),
  });
  const offered =
    offers?.(scope).map(({ value }) => count(value)) ??
    countGroups(scope.index, name, within, latestFirst(within));
  // A city or a language may be chosen in another spelling than the one offered.
  const identify = name === 'city' || name === 'language' ? keyOf : String;
  const chosenIds = chosen.map((value) => identify(value));
  return [
    ...offered.filter(({ value, count }) => count > 0 && !chosenIds.includes(identify(value))),
    ...chosen.map(count),
  ];
};

const countAfresh = (
  scope: Scope,
  criteria: SearchCriteria,
  matches: Slots,
  chosen: Chosen,
): FilterCounts => {
  const unchosen = countUnchosen(scope, passingOthers(matches, chosen), chosen);
  const counts = COUNTED.map((name, at) => {
    const values = chosen.has(name)
      ? countChosen(scope, name, passingOthers(matches, chosen, name), chosenValues(criteria, name))
      : unchosen[at]?.filter(({ count }) => count > 0);
    return [name, values?.sort(FILTERS[name].stepped ? rising : commonestFirst)];
  });
  return Object.fromEntries(counts) as FilterCounts;
};

const cachedCounts = cachePerIndex<FilterCounts>(500);

/**
 * How many of the matches each filter value would leave, with the other filters as they are. The searches
 * that cost most to count are the ones that everybody makes, so answers are cached by their set of
 * matches. A slot never changes, so only the hour can outdate one.
 */
export const countFilters: typeof countAfresh = (scope, criteria, matches, chosen) => {
  const hour = Math.floor(scope.now / HOUR_MS);
  const key = JSON.stringify([
    hash('sha1', matches.words),
    { ...criteria, q: undefined },
    hour,
    scope.homeCountries,
  ]);
  return cachedCounts(scope.index, key, () => countAfresh(scope, criteria, matches, chosen));
};

/** Leaving the tab is offered only when no other filter is in the way. */
export const filterToDrop = (matches: Slots, chosen: Chosen): SearchResult['dropFilter'] =>
  [...chosen.keys()]
    .map((name) => ({ name, count: passingOthers(matches, chosen, name).size() }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => Number(a.name === 'kind') - Number(b.name === 'kind') || b.count - a.count)[0] ?? null;
