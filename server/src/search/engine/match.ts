import type { Clause } from './clauses';
import type { ListingIndex } from './listing-index';
import { IMPACT_BITS, MAX_IMPACT } from './postings';
import { remembering } from './remember';
import { latestFirst, noSlots, unionOf } from './slots';
import type { Slots } from './slots';

/** A near match earns at least this share of the highest score that the query could give. */
const LEAST_NEAR_SHARE = 0.1;

/** The listings that have any of a clause's words. Callers must not change it. */
interface Holders {
  slots: Slots;
  /** By slot, the best impact among those words, each scaled by its closeness. */
  strengths: Uint8Array;
}

export interface Met extends Holders {
  weight: number;
}

const raise = (
  { slots: { words }, strengths }: Holders,
  closeness: number,
  pool: Uint32Array,
  from: number,
  to: number,
): void => {
  const scale = Math.round(closeness * (MAX_IMPACT + 1));
  for (let at = from; at < to; at++) {
    const entry = pool[at] ?? 0;
    const slot = entry >>> IMPACT_BITS;
    const strength = ((entry & MAX_IMPACT) * scale + MAX_IMPACT) >>> IMPACT_BITS;
    if (strength > (strengths[slot] ?? 0)) strengths[slot] = strength;
    words[slot >>> 5] = (words[slot >>> 5] ?? 0) | (1 << slot);
  }
};

/** Words in a smaller share of the listings are quick to read again. */
const COMMON_SHARE = 0.05;
/** Each takes a byte for every listing. */
const rememberHolders = remembering<Holders>(200);

const noHolders = (): Holders => ({ slots: noSlots(), strengths: new Uint8Array(0) });

const keyOf = (alternatives: Clause['alternatives']): string =>
  [...alternatives].map(([{ id }, { closeness, titlesOnly }]) => `${id} ${closeness} ${titlesOnly}`).join();

/** For common words, only the slots taken since they were last asked for are read. */
export const meet = (index: ListingIndex, { rarity, alternatives }: Clause): Met => {
  const isCommon = index.listingsWith([...alternatives.keys()]) > index.size * COMMON_SHARE;
  const holders = isCommon ? rememberHolders(index, keyOf(alternatives), noHolders) : noHolders();
  const { slots, strengths } = holders;
  if (strengths.length < index.entries.length) {
    holders.slots = noSlots(index.entries.length).union(slots);
    holders.strengths = new Uint8Array(index.entries.length);
    holders.strengths.set(strengths);
    for (const [{ id }, { closeness, titlesOnly }] of alternatives) {
      for (const postings of titlesOnly ? [index.titles] : [index.titles, index.bodies]) {
        postings.forEachBlock(id, strengths.length, (pool, from, to) =>
          raise(holders, closeness, pool, from, to),
        );
      }
    }
  }
  return { ...holders, weight: Math.round(rarity * 10) };
};

export const slotsOf = (meeting: Met[]): Slots[] => meeting.map(({ slots }) => slots);

// Reused by every search, since allocating this much each time would keep the collector busy.
let scratch = new Uint32Array(0);

/** By slot, for those of `within` only. Whole numbers, so the same on any process. They hold until the next call. */
export const scoresOf = (meeting: Met[], within: Slots): Uint32Array => {
  const list = latestFirst(within);
  const capacity = (list[0] ?? 0) + 1;
  if (scratch.length < capacity) scratch = new Uint32Array(Math.ceil(capacity * 1.25));
  const scores = scratch.fill(0, 0, capacity);
  for (const { strengths, weight } of meeting) {
    for (let at = 0; at < list.length; at++) {
      const slot = list[at] ?? 0;
      scores[slot] = (scores[slot] ?? 0) + (strengths[slot] ?? 0) * weight;
    }
  }
  return scores;
};

/** Listings that score well without every word, or that lack only one of three or more. */
export const nearMatches = (meeting: Met[], within: Slots): Slots => {
  const candidates = unionOf(slotsOf(meeting)).intersection(within);
  const near = noSlots();
  if (meeting.length >= 3) {
    const all = candidates.clone();
    for (const { slots } of meeting) {
      near.intersection(slots).union(all);
      all.intersection(slots);
    }
  }
  const least = meeting.reduce((sum, { weight }) => sum + weight * MAX_IMPACT, 0) * LEAST_NEAR_SHARE;
  const scores = scoresOf(meeting, candidates);
  const list = latestFirst(candidates);
  for (let at = 0; at < list.length; at++) {
    const slot = list[at] ?? 0;
    if ((scores[slot] ?? 0) >= least) near.add(slot);
  }
  return near;
};
