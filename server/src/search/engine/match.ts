import type { Query } from '../text/query';
import type { Clause } from './clauses';
import type { ListingIndex } from './listing-index';
import { IMPACT_BITS, MAX_IMPACT } from './postings';
import { hasPhrase, packIds } from './sequence';
import { forEachLatestFirst, intersectionOf, noSlots, unionOf } from './slots';
import type { Slots } from './slots';
import type { Word } from './vocabulary';

/** A near match earns at least this share of the highest score that the query could give. */
const LEAST_NEAR_SHARE = 0.1;

export interface Scored {
  /** By slot. Whole numbers, so that the order of addition cannot change them. */
  scores: Uint32Array;
  /** For each clause, the listings that meet it. */
  meeting: Slots[];
}

/** What the clause in hand has given each slot so far, the sums over all clauses, and the slots that meet it. */
interface Tally {
  best: Uint16Array;
  scores: Uint32Array;
  met: Uint32Array;
}

const raiseScores = (
  { best, scores, met }: Tally,
  weight: number,
  pool: Uint32Array,
  from: number,
  to: number,
): void => {
  for (let at = from; at < to; at++) {
    const entry = pool[at] ?? 0;
    const slot = entry >>> IMPACT_BITS;
    const score = (entry & MAX_IMPACT) * weight;
    const gain = score - (best[slot] ?? 0);
    if (gain <= 0) continue;
    best[slot] = score;
    scores[slot] = (scores[slot] ?? 0) + gain;
    met[slot >>> 5] = (met[slot >>> 5] ?? 0) | (1 << slot);
  }
};

const weightOf = (rarity: number, closeness: number): number => Math.ceil(rarity * closeness * 10);

// Reused by every search, since allocating this much each time would keep the collector busy.
let scratch = { scores: new Uint32Array(0), best: new Uint16Array(0) };

/** The scores hold until the next call. */
export const scoreClauses = (index: ListingIndex, clauses: Clause[]): Scored => {
  const capacity = clauses.length > 0 ? index.entries.length : 0;
  if (scratch.scores.length < capacity) {
    scratch = { scores: new Uint32Array(capacity * 2), best: new Uint16Array(capacity * 2) };
  }
  const scores = scratch.scores.subarray(0, capacity).fill(0);
  const best = scratch.best.subarray(0, capacity);
  const meeting = clauses.map(({ rarity, alternatives }) => {
    const met = noSlots(capacity);
    const tally = { best: best.fill(0), scores, met: met.words };
    for (const [word, { closeness, titlesOnly }] of alternatives) {
      const weight = weightOf(rarity, closeness);
      for (const postings of titlesOnly ? [index.titles] : [index.titles, index.bodies]) {
        postings.forEachBlock(word.id, (pool, from, to) => raiseScores(tally, weight, pool, from, to));
      }
    }
    return met;
  });
  return { scores, meeting };
};

const holding = (index: ListingIndex, word: Word): Slots => {
  const slots = noSlots(index.entries.length);
  for (const postings of [index.titles, index.bodies]) {
    postings.forEachBlock(word.id, (pool, from, to) => {
      for (let at = from; at < to; at++) slots.add((pool[at] ?? 0) >>> IMPACT_BITS);
    });
  }
  return slots;
};

const withPhrase = (index: ListingIndex, texts: string[]): Slots => {
  const words = texts.flatMap((text) => index.vocabulary.find(text) ?? []);
  if (words.length < texts.length) return noSlots();

  const phrase = packIds(words.map(({ id }) => id));
  let candidates: Slots[] | undefined;
  return index.where(`phrase ${texts.join(' ')}`, (_traits, slot) => {
    candidates ??= words.map((word) => holding(index, word));
    const entry = candidates.every((slots) => slots.has(slot)) && index.entries[slot];
    return !!entry && (words.length === 1 || hasPhrase(entry.sequence, phrase));
  });
};

/** What quotes and minus leave. They bind near matches too. */
export const applyOperators = (index: ListingIndex, query: Query, within: Slots): Slots => {
  if (query.wordless) return noSlots();
  const allowed = intersectionOf(
    within,
    query.phrases.map((phrase) => withPhrase(index, phrase)),
  );
  for (const { words, quoted } of query.excluded) {
    const forms = !quoted && words.length === 1 && index.vocabulary.forms(words[0] ?? '');
    allowed.difference(forms ? unionOf(forms.map((word) => holding(index, word))) : withPhrase(index, words));
  }
  return allowed;
};

/** Listings that score well without every word, or that lack only one of three or more. */
export const nearMatches = (clauses: Clause[], { scores, meeting }: Scored, within: Slots): Slots => {
  const all = within.clone();
  const near = noSlots(scores.length);
  if (clauses.length >= 3) {
    for (const met of meeting) {
      near.intersection(met).union(all);
      all.intersection(met);
    }
  }
  const highest = clauses.reduce((sum, { rarity }) => sum + weightOf(rarity, 1) * MAX_IMPACT, 0);
  forEachLatestFirst(unionOf(meeting).intersection(within), (slot) => {
    if ((scores[slot] ?? 0) >= highest * LEAST_NEAR_SHARE) near.add(slot);
  });
  return near;
};
