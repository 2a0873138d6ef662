import { cachePerIndex } from './cache';
import type { Clause } from './clauses';
import type { ListingIndex } from './listing-index';
import { IMPACT_BITS, MAX_IMPACT } from './postings';
import { latestFirst, noSlots, unionOf } from './slots';
import type { Slots } from './slots';

/** A near match earns at least this share of the highest score that the query could give. */
const LEAST_NEAR_SHARE = 0.1;

/** Above what a description can give a word, and below what a title, a role or a label does. */
const PROMINENT = 55;

/** The listings that have any of a clause's words. Callers must not change it. */
interface Holders {
  slots: Slots;
  /** Those that have one outside their description. */
  prominent: Slots;
  /** By slot, the best impact among those words, each scaled by its closeness. */
  strengths: Uint8Array;
}

export interface Met extends Omit<Holders, 'strengths'> {
  /** The answer holds until the next call for any clause. */
  strengths: () => Uint8Array;
  weight: number;
  optional?: boolean;
}

const raise = (
  { slots: { words }, prominent: { words: prominent }, strengths }: Holders,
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
    if (strength > PROMINENT) prominent[slot >>> 5] = (prominent[slot >>> 5] ?? 0) | (1 << slot);
  }
};

const read = (index: ListingIndex, { alternatives }: Clause, since: number, into: Holders): Holders => {
  for (const [{ id }, { closeness, titlesOnly }] of alternatives) {
    for (const postings of titlesOnly ? [index.titles] : [index.titles, index.bodies]) {
      postings.forEachBlock(id, since, (pool, from, to) => raise(into, closeness, pool, from, to));
    }
  }
  return into;
};

/** Words in a smaller share of the listings are quick to read again. */
const COMMON_SHARE = 1 / 8;
/** Each takes a byte for every listing. It must be more than one search can ask for, since arrays are reused. */
const cachedHolders = cachePerIndex<Holders & { readUpTo: number }>(200);
const ROOM_TO_GROW = 1.1;

const noHolders = (capacity: number): Holders => ({
  slots: noSlots(capacity),
  prominent: noSlots(capacity),
  strengths: new Uint8Array(capacity),
});

/**
 * Reads only the slots taken since the same words were last asked for. Discarding arrays of this size would
 * set off a full collection every few seconds, so a new word takes over those of a forgotten one.
 */
const commonHolders = (index: ListingIndex, clause: Clause): Holders => {
  const key = [...clause.alternatives]
    .map(([{ id }, { closeness, titlesOnly }]) => `${id} ${closeness} ${titlesOnly}`)
    .join();
  const holders = cachedHolders(
    index,
    key,
    ({ slots, prominent, strengths } = { ...noHolders(0), readUpTo: 0 }) => {
      slots.words.fill(0);
      prominent.words.fill(0);
      return { slots, prominent, strengths: strengths.fill(0), readUpTo: 0 };
    },
  );
  const taken = index.entries.length;
  if (holders.strengths.length < taken) {
    Object.assign(holders, noHolders(Math.ceil(taken * ROOM_TO_GROW)), { readUpTo: 0 });
  }
  if (holders.readUpTo < taken) read(index, clause, holders.readUpTo, holders);
  holders.readUpTo = taken;
  return holders;
};

// Reused by every search, since allocating this much each time would keep the collector busy.
let spare = { strengths: new Uint8Array(0), scores: new Uint32Array(0) };

const spareFor = (capacity: number): typeof spare => {
  const room = Math.ceil(capacity * ROOM_TO_GROW);
  if (spare.scores.length < capacity)
    spare = { strengths: new Uint8Array(room), scores: new Uint32Array(room) };
  return spare;
};

/** The answer holds until the index changes. */
export const meet = (index: ListingIndex, clause: Clause): Met => {
  const { optional } = clause;
  const weight = Math.round(clause.rarity * 10);
  if (index.listingsWith([...clause.alternatives.keys()]) > index.size * COMMON_SHARE) {
    const { slots, prominent, strengths } = commonHolders(index, clause);
    return { slots, prominent, strengths: () => strengths, weight, optional };
  }
  const capacity = index.entries.length;
  const [slots, prominent] = [noSlots(capacity), noSlots(capacity)];
  const strengths = (): Uint8Array =>
    read(index, clause, 0, { slots, prominent, strengths: spareFor(capacity).strengths.fill(0, 0, capacity) })
      .strengths;
  strengths();
  return { slots, prominent, strengths, weight, optional };
};

const required = (meeting: Met[]): Met[] => meeting.filter(({ optional }) => !optional);

/** A full match is in all of these. */
export const slotsOf = (meeting: Met[]): Slots[] => required(meeting).map(({ slots }) => slots);

/** A listing that is about the words, and does not just mention them, is in all of these. */
export const prominentIn = (meeting: Met[]): Slots[] => required(meeting).map(({ prominent }) => prominent);

/** By slot, for those of `within` only. Whole numbers, so the same on any process. They hold until the next call. */
export const scoresOf = (meeting: Met[], within: Slots): Uint32Array => {
  const list = latestFirst(within);
  const capacity = (list[0] ?? 0) + 1;
  const scores = spareFor(capacity).scores.fill(0, 0, capacity);
  for (const { strengths: strengthsNow, weight } of meeting) {
    const strengths = strengthsNow();
    for (let at = 0; at < list.length; at++) {
      const slot = list[at] ?? 0;
      scores[slot] = (scores[slot] ?? 0) + (strengths[slot] ?? 0) * weight;
    }
  }
  return scores;
};

/** Listings that score well without every word, or that lack only one of three or more. */
export const nearMatches = (meeting: Met[], within: Slots): Slots => {
  const candidates = unionOf(meeting.map(({ slots }) => slots)).intersection(within);
  const words = required(meeting);
  const near = noSlots(candidates.words.length * 32);
  if (words.length >= 3) {
    const all = candidates.clone();
    for (const { slots } of words) {
      near.intersection(slots).union(all);
      all.intersection(slots);
    }
  }
  const least = words.reduce((sum, { weight }) => sum + weight * MAX_IMPACT, 0) * LEAST_NEAR_SHARE;
  const scores = scoresOf(meeting, candidates);
  const list = latestFirst(candidates);
  for (let at = 0; at < list.length; at++) {
    const slot = list[at] ?? 0;
    if ((scores[slot] ?? 0) >= least) near.add(slot);
  }
  return near;
};
