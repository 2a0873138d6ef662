import type { ListingIndex } from '../listing-index';
import { scoresOf } from '../match';
import type { Met } from '../match';
import { takeRanked } from '../rank';
import type { Position, Ranked } from '../rank';
import { latestFirst } from '../slots';
import type { Slots } from '../slots';
import type { Seeker } from './factor';
import { weighFit, weightsFor } from './fit';

/** Listings that all come before those of any later tier. */
export interface Tier {
  slots: Slots;
  /** The words that score them. */
  meeting?: Met[];
  /** They differ widely in how well they match, so the words count for much more than the fit. */
  isLoose?: boolean;
  /** Listings whose rank is multiplied, and by what. */
  adjustments?: [Slots, number][];
}

export interface Paging {
  count: number;
  after?: Position;
  /** Gives one listing for each set of look-alikes. */
  fold?: boolean;
}

const scoreTier = (
  index: ListingIndex,
  seeker: Seeker,
  { slots, meeting = [], isLoose, adjustments = [] }: Tier,
): void => {
  const { ranks } = weighFit(index, seeker, slots);
  if (meeting.length > 0) {
    const scores = scoresOf(meeting, slots);
    const list = latestFirst(slots);
    for (let at = 0; at < list.length; at++) {
      const slot = list[at] ?? 0;
      const rank = ranks[slot] ?? 0;
      ranks[slot] = (scores[slot] ?? 0) * (isLoose ? 0.8 + 0.2 * Math.sqrt(rank) : rank);
    }
  }
  for (const [adjusted, by] of adjustments) {
    for (const slot of latestFirst(slots.new_intersection(adjusted))) ranks[slot] = (ranks[slot] ?? 0) * by;
  }
};

/** Compares slots by each column in turn, and then as ties in a ranking are settled. */
const higherIn =
  ({ ranks: { newest, tiebreak } }: ListingIndex, first: ArrayLike<number>, second = first) =>
  (slot: number, other: number): boolean => {
    // NaN, which stands for "Not stated", comes last.
    const [own, rival] = [first[slot] ?? NaN, first[other] ?? NaN];
    if (Number.isNaN(own) !== Number.isNaN(rival)) return Number.isNaN(rival);
    return (
      (own - rival ||
        (second[slot] ?? 0) - (second[other] ?? 0) ||
        (newest[slot] ?? 0) - (newest[other] ?? 0) ||
        (tiebreak[slot] ?? 0) - (tiebreak[other] ?? 0)) > 0
    );
  };

/** By best match. A tier is scored only if the page reaches it. Look-alikes are led by the best fit, so the nearest. */
export const takeBest = (
  index: ListingIndex,
  seeker: Seeker,
  tiers: Iterable<Tier>,
  { count, after, fold }: Paging,
): Ranked[] => {
  const { fits, ranks } = weightsFor(index);
  const folded = fold && index.lookalikes.folder(higherIn(index, fits, ranks));
  const scored = function* (): Generator<Slots> {
    for (const tier of tiers) {
      const isEmpty = tier.slots.isEmpty();
      if (!isEmpty) scoreTier(index, seeker, tier);
      yield folded && !isEmpty ? folded(tier.slots) : tier.slots;
    }
  };
  return takeRanked(index, scored(), ranks, count, after);
};

/** By a figure such as pay, highest first. */
export const takeSorted = (
  index: ListingIndex,
  ranks: number[],
  tiers: Iterable<Tier>,
  { count, after, fold }: Paging,
): Ranked[] => {
  const slots = [...tiers].map((tier) => tier.slots);
  return takeRanked(
    index,
    fold ? slots.map(index.lookalikes.folder(higherIn(index, ranks))) : slots,
    ranks,
    count,
    after,
  );
};
