import { inBatches } from '../../../platform/database/batches';
import { cachePerIndex } from './cache';
import type { Condition, ListingIndex } from './listing-index';
import { withRoom } from './lists';
import { tallyCodes } from './slots';

/** As many as fit the bits of a small integer. */
const CONDITIONS_PER_COUNTER = 30;

/**
 * Which of some conditions each listing meets, as a pattern of bits. Listings share a few thousand patterns at
 * most, so one pass over the matches counts for all the conditions.
 */
class FacetCounter {
  private readonly codesByPattern = new Map<number, number>();
  private readonly patterns: number[] = [];
  /** By slot, up to `coded`. */
  private codes: Uint32Array = new Uint32Array(0);
  private coded = 0;

  constructor(
    private readonly index: ListingIndex,
    private readonly conditions: Condition[],
  ) {}

  /** For each condition, how many of the listed slots meet it. */
  count(list: Int32Array): number[] {
    const slots = this.index.entries.length;
    this.codes = withRoom(this.codes, slots);
    for (; this.coded < slots; this.coded++) this.codes[this.coded] = this.codeOf(this.coded);
    const tallies = tallyCodes(list, this.codes, this.patterns.length);
    const counts = this.conditions.map(() => 0);
    for (let code = 0; code < tallies.length; code++) {
      const tally = tallies[code] ?? 0;
      for (let bits = tally && (this.patterns[code] ?? 0); bits !== 0; bits &= bits - 1) {
        const at = 31 - Math.clz32(bits & -bits);
        counts[at] = (counts[at] ?? 0) + tally;
      }
    }
    return counts;
  }

  private codeOf(slot: number): number {
    const traits = this.index.entries[slot]?.traits;
    const pattern = this.conditions.reduce(
      (bits, { isMet }, at) => (traits && isMet(traits, slot) ? bits | (1 << at) : bits),
      0,
    );
    const code = this.codesByPattern.get(pattern) ?? this.patterns.push(pattern) - 1;
    this.codesByPattern.set(pattern, code);
    return code;
  }
}

/** Enough for the currencies in use within an hour. */
const cachedCounter = cachePerIndex<FacetCounter>(16);

/** For each condition, how many of the listed slots meet it. */
export const countMeeting = (index: ListingIndex, conditions: Condition[], list: Int32Array): number[] =>
  [...inBatches(conditions, CONDITIONS_PER_COUNTER)].flatMap((batch) =>
    cachedCounter(index, batch.map(({ key }) => key).join(), () => new FacetCounter(index, batch)).count(
      list,
    ),
  );
