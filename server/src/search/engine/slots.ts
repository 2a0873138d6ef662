import { TypedFastBitSet } from 'typedfastbitset';

/** A set of listings, by their slots in the index. */
export type Slots = TypedFastBitSet;

export const noSlots = (capacity = 0): Slots =>
  TypedFastBitSet.fromWords(new Uint32Array((capacity >>> 5) + 1));

export const unionOf = (sets: Slots[]): Slots => sets.reduce((all, set) => all.union(set), noSlots());

/** The result is a new set. */
export const intersectionOf = (first: Slots, others: Slots[]): Slots =>
  others.reduce((common, set) => common.intersection(set), first.clone());

export const forEachLatestFirst = ({ words }: Slots, visit: (slot: number) => void): void => {
  for (let at = words.length - 1; at >= 0; at--) {
    for (let bits = words[at] ?? 0; bits !== 0;) {
      const bit = 31 - Math.clz32(bits);
      bits ^= 1 << bit;
      visit(at * 32 + bit);
    }
  }
};
