import { FILTER_NAMES } from '@student-career/contract/search';
import type {
  FilterCounts,
  FilterName,
  SearchCriteria,
  SearchResult,
  ValueCount,
} from '@student-career/contract/search';

import { borderless, chosenValues, FILTERS } from './filters';
import type { Scope } from './filters';
import { keyOf } from './groups';
import { intersectionOf } from './slots';
import type { Slots } from './slots';

const MOST_CITIES = 30;

type Chosen = Map<FilterName, Slots>;

const commonestFirst = (a: ValueCount, b: ValueCount): number =>
  b.count - a.count || (a.value < b.value ? -1 : 1);

const passingOthers = (matches: Slots, chosen: Chosen, except?: FilterName): Slots =>
  intersectionOf(
    matches,
    [...chosen].filter(([name]) => name !== except).map(([, slots]) => slots),
  );

const countGroups = (
  { index }: Scope,
  name: 'country' | 'city' | 'language',
  within: Slots,
): ValueCount[] => {
  const everywhere = name === 'country' ? within.intersection_size(borderless(index)) : 0;
  const counts = index.groups[name].count(within);
  // Sorting bare numbers first spares sorting thousands of cities.
  const least = name === 'city' ? (Uint32Array.from(counts.values()).sort().at(-MOST_CITIES) ?? 0) : 0;
  const offered: ValueCount[] = [];
  for (const [{ id, label }, count] of counts) {
    if (count >= least) offered.push({ value: name === 'country' ? id : label, count: count + everywhere });
  }
  return name === 'city' ? offered.sort(commonestFirst).slice(0, MOST_CITIES) : offered;
};

const countFilter = (scope: Scope, name: FilterName, within: Slots, chosen: string[]): ValueCount[] => {
  const { select, values, stepped } = FILTERS[name];
  const count = (value: string): ValueCount => ({
    value,
    count: within.intersection_size(select(scope, value)),
  });
  const offered =
    name === 'country' || name === 'city' || name === 'language'
      ? countGroups(scope, name, within)
      : (values?.(scope) ?? []).map(String).map(count);
  // A city or a language may be chosen in another spelling than the one offered.
  const identify = name === 'city' || name === 'language' ? keyOf : String;
  const chosenIds = chosen.map((value) => identify(value));
  const isChosen = ({ value }: ValueCount): boolean =>
    chosen.length > 0 && chosenIds.includes(identify(value));

  return [...offered.filter((offer) => offer.count > 0 && !isChosen(offer)), ...chosen.map(count)].sort(
    stepped ? (a, b) => Number(a.value) - Number(b.value) : commonestFirst,
  );
};

/** How many of the matches each filter value would leave, with the other filters as they are. */
export const countFilters = (
  scope: Scope,
  criteria: SearchCriteria,
  matches: Slots,
  chosen: Chosen,
): FilterCounts => {
  const passingAll = passingOthers(matches, chosen);
  const counts = FILTER_NAMES.filter((name) => name !== 'orgId').map((name) => {
    const within = chosen.has(name) ? passingOthers(matches, chosen, name) : passingAll;
    return [name, countFilter(scope, name, within, chosenValues(criteria, name))];
  });
  return Object.fromEntries(counts) as FilterCounts;
};

/** Leaving the tab is offered only when no other filter is in the way. */
export const filterToDrop = (matches: Slots, chosen: Chosen): SearchResult['dropFilter'] =>
  [...chosen.keys()]
    .map((name) => ({ name, count: passingOthers(matches, chosen, name).size() }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => Number(a.name === 'kind') - Number(b.name === 'kind') || b.count - a.count)[0] ?? null;
