import { hash } from 'node:crypto';

import { FILTER_NAMES } from '@student-career/contract/search';
import type {
  FilterCounts,
  FilterName,
  SearchCriteria,
  SearchResult,
  ValueCount,
} from '@student-career/contract/search';
import { HOUR_MS } from '@student-career/contract/time';
import { LRUCache } from 'lru-cache';

import { borderless, chosenValues, FILTERS } from './filters';
import type { Scope } from './filters';
import { keyOf } from './groups';
import type { ListingIndex } from './listing-index';
import { intersectionOf } from './slots';
import type { Slots } from './slots';

const MOST_CITIES = 30;
const MOST_VALUES = 300;
const MOST_REMEMBERED = 500;

type Chosen = Map<FilterName, Slots>;

const commonestFirst = (a: ValueCount, b: ValueCount): number =>
  b.count - a.count || (a.value < b.value ? -1 : 1);

interface Counter {
  within: Slots;
  countIn: (slots: Slots) => number;
}

/** The standard bit trick. The bit set library's own is not exported. */
const bitsIn = (word: number): number => {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
};

/** The matches are compared with a hundred sets, so the words of theirs that hold any are found once. */
const counterOf = (within: Slots): Counter => {
  const own = new Int32Array(within.words.buffer, within.words.byteOffset, within.words.length);
  const used: number[] = [];
  own.forEach((word, at) => word !== 0 && used.push(at));

  const countIn = ({ words }: Slots): number => {
    let count = 0;
    for (const at of used) {
      if (at >= words.length) break;
      const shared = (own[at] ?? 0) & (words[at] ?? 0);
      if (shared !== 0) count += bitsIn(shared);
    }
    return count;
  };
  return { within, countIn };
};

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
  const most = name === 'city' ? MOST_CITIES : MOST_VALUES;
  return index.groups[name]
    .count(within, most)
    .map(([{ id, label }, count]) => ({ value: name === 'country' ? id : label, count: count + everywhere }))
    .sort(commonestFirst)
    .slice(0, most);
};

const countFilter = (
  scope: Scope,
  name: FilterName,
  { within, countIn }: Counter,
  chosen: string[],
): ValueCount[] => {
  const { select, values, stepped } = FILTERS[name];
  const count = (value: string): ValueCount => ({
    value,
    count: countIn(select(scope, value)),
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

const countAfresh = (
  scope: Scope,
  criteria: SearchCriteria,
  matches: Slots,
  chosen: Chosen,
): FilterCounts => {
  const passingAll = counterOf(passingOthers(matches, chosen));
  const counts = FILTER_NAMES.filter((name) => name !== 'orgId').map((name) => {
    const counter = chosen.has(name) ? counterOf(passingOthers(matches, chosen, name)) : passingAll;
    return [name, countFilter(scope, name, counter, chosenValues(criteria, name))];
  });
  return Object.fromEntries(counts) as FilterCounts;
};

const remembered = new WeakMap<ListingIndex, LRUCache<string, FilterCounts>>();

/**
 * How many of the matches each filter value would leave, with the other filters as they are. The searches
 * that cost most to count are the ones that everybody makes, so answers are remembered by their set of
 * matches. A slot never changes, so only the hour can outdate one.
 */
export const countFilters: typeof countAfresh = (scope, criteria, matches, chosen) => {
  const known = remembered.get(scope.index) ?? new LRUCache({ max: MOST_REMEMBERED });
  remembered.set(scope.index, known);
  const hour = Math.floor(scope.now / HOUR_MS);
  const key = JSON.stringify([hash('sha1', matches.words), { ...criteria, q: undefined }, hour]);
  const counts = known.get(key) ?? countAfresh(scope, criteria, matches, chosen);
  known.set(key, counts);
  return counts;
};

/** Leaving the tab is offered only when no other filter is in the way. */
export const filterToDrop = (matches: Slots, chosen: Chosen): SearchResult['dropFilter'] =>
  [...chosen.keys()]
    .map((name) => ({ name, count: passingOthers(matches, chosen, name).size() }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => Number(a.name === 'kind') - Number(b.name === 'kind') || b.count - a.count)[0] ?? null;
