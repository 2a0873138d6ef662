import type { ListingIndex } from './listing-index';
import { latestFirst } from './slots';
import type { Slots } from './slots';

/** A listing's place in the results, which no other listing's arrival or departure can change. */
export interface Position {
  tier: number;
  rank: number;
  postedAt: number;
  tiebreak: number;
}

export interface Ranked extends Position {
  slot: number;
}

const UNSTATED = -Number.MAX_SAFE_INTEGER;

const byPosition = (a: Position, b: Position): number =>
  b.rank - a.rank || b.postedAt - a.postedAt || b.tiebreak - a.tiebreak;

const follows = (rank: number, postedAt: number, tiebreak: number, other: Position): boolean => {
  if (rank !== other.rank) return rank < other.rank;
  return postedAt === other.postedAt ? tiebreak < other.tiebreak : postedAt < other.postedAt;
};

const bestOfTier = (
  { ranks: { newest, tiebreak: tiebreaks } }: ListingIndex,
  slots: Slots,
  ranks: ArrayLike<number>,
  { tier, count, after }: { tier: number; count: number; after?: Position },
): Ranked[] => {
  const kept: Ranked[] = [];
  let cutoff: Position | undefined;
  const list = latestFirst(slots);
  for (let at = 0; at < list.length; at++) {
    const slot = list[at] ?? 0;
    const stated = ranks[slot] ?? NaN;
    const rank = Number.isNaN(stated) ? UNSTATED : stated;
    if (cutoff && rank < cutoff.rank) continue;
    const postedAt = newest[slot] ?? 0;
    const tiebreak = tiebreaks[slot] ?? 0;
    if (cutoff && follows(rank, postedAt, tiebreak, cutoff)) continue;
    if (after && !follows(rank, postedAt, tiebreak, after)) continue;
    if (kept.push({ tier, rank, postedAt, tiebreak, slot }) >= count * 2) {
      kept.sort(byPosition).length = count;
      cutoff = kept.at(-1);
    }
  }
  return kept.sort(byPosition).slice(0, count);
};

/** The first `count` listings past `after`: tier by tier, and within a tier by `ranks`, highest first. */
export const takeRanked = (
  index: ListingIndex,
  tiers: Iterable<Slots>,
  ranks: ArrayLike<number>,
  count: number,
  after?: Position,
): Ranked[] => {
  const taken: Ranked[] = [];
  let tier = -1;
  for (const slots of tiers) {
    if (++tier < (after?.tier ?? 0)) continue;
    const wanted = { tier, count: count - taken.length, after: tier === after?.tier ? after : undefined };
    if (taken.push(...bestOfTier(index, slots, ranks, wanted)) === count) break;
  }
  return taken;
};
