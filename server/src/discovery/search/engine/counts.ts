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

const PERSONAL = FILTER_NAMES.filter((name) => FILTERS[name].personal);
const COUNTED = FILTER_NAMES.filter((name) => name !== 'orgId' && !PERSONAL.includes(name));

/** Nothing for a filter whose values are fixed. */
const countGroups = (
  index: ListingIndex,
  name: FilterName,
  within: Slots,
  list: Int32Array,
): ValueCount[] => {
  if (name !== 'country' && name !== 'studyCountry' && name !== 'city' && name !== 'language') return [];
  const everywhere = name === 'country' ? within.intersection_size(borderless(index)) : 0;
  const most = name === 'city' ? MOST_CITIES : MOST_VALUES;
  return index.groups[name]
    .count(list, most)
    .map(([{ id, label }, count]) => ({
      value: name === 'city' || name === 'language' ? label : id,
      count: count + everywhere,
    }))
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
const countChosen = (
  scope: Scope,
  name: FilterName,
  within: Slots,
  criteria: SearchCriteria,
): ValueCount[] => {
  const { select, offers } = FILTERS[name];
  const chosen = chosenValues(criteria, name);
  const count = (value: string, slots: Slots): ValueCount => ({
    value,
    count: slots.intersection_size(select(scope, value)),
  });
  const countOffered = (slots: Slots): ValueCount[] =>
    offers?.(scope).map(({ value }) => count(value, slots)) ??
    countGroups(scope.index, name, slots, latestFirst(slots));

  // A listing can be in two countries, so what a further one adds is counted among those that are still left out.
  const leftOut =
    Array.isArray(criteria[name]) &&
    chosen.reduce((left, value) => left.difference(select(scope, value)), within.clone());
  const additions = leftOut && new Map(countOffered(leftOut).map(({ value, count }) => [value, count]));
  const addedBy = (value: string): Pick<ValueCount, 'adds'> =>
    leftOut && additions
      ? { adds: additions.get(value) ?? (name === 'city' ? count(value, leftOut).count : 0) }
      : {};

  // A city or a language may be chosen in another spelling than the one offered.
  const identify = name === 'city' || name === 'language' ? keyOf : String;
  const chosenIds = chosen.map((value) => identify(value));
  return [
    ...countOffered(within)
      .filter(({ value, count }) => count > 0 && !chosenIds.includes(identify(value)))
      .map((offer) => ({ ...offer, ...addedBy(offer.value) })),
    ...chosen.map((value) => count(value, within)),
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
      ? countChosen(scope, name, passingOthers(matches, chosen, name), criteria)
      : unchosen[at]?.filter(({ count }) => count > 0);
    return [name, values?.sort(FILTERS[name].stepped ? rising : commonestFirst)];
  });
  return Object.fromEntries(counts) as FilterCounts;
};

const cachedCounts = cachePerIndex<FilterCounts>(500);

/**
 * The searches that cost most to count are the ones that everybody makes, so answers are cached by their set of
 * matches. A slot never changes, so only the hour can outdate one.
 */
const countShared: typeof countAfresh = (scope, criteria, matches, chosen) => {
  const hour = Math.floor(scope.now / HOUR_MS);
  const key = JSON.stringify([
    hash('sha1', matches.words),
    { ...criteria, q: undefined },
    PERSONAL.map((name) => chosen.get(name)).map((slots) => slots && hash('sha1', slots.words)),
    hour,
    scope.homeCountries,
  ]);
  return cachedCounts(scope.index, key, () => countAfresh(scope, criteria, matches, chosen));
};

const countPersonal = (scope: Scope, name: FilterName, within: Slots, chosen: string[]): ValueCount[] =>
  [...new Set([...(FILTERS[name].personal?.(scope) ?? []), ...chosen])]
    .map((value) => ({ value, count: within.intersection_size(FILTERS[name].select(scope, value)) }))
    .filter(({ value, count }) => count > 0 || chosen.includes(value))
    .sort(rising);

/** How many of the matches each filter value would leave, with the other filters as they are. */
export const countFilters: typeof countAfresh = (scope, criteria, matches, chosen) => ({
  ...countShared(scope, criteria, matches, chosen),
  ...Object.fromEntries(
    PERSONAL.map((name) => [
      name,
      countPersonal(scope, name, passingOthers(matches, chosen, name), chosenValues(criteria, name)),
    ]),
  ),
});

/** Leaving the tab is offered only when no other filter is in the way. */
export const filterToDrop = (matches: Slots, chosen: Chosen): SearchResult['dropFilter'] =>
  [...chosen.keys()]
    .map((name) => ({ name, count: passingOthers(matches, chosen, name).size() }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => Number(a.name === 'kind') - Number(b.name === 'kind') || b.count - a.count)[0] ?? null;
