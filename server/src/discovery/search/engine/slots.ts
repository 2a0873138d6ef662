import { TypedFastBitSet } from 'typedfastbitset';

/** A set of listings, by their slots in the index. */
export type Slots = TypedFastBitSet;

export const noSlots = (capacity = 0): Slots =>
  TypedFastBitSet.fromWords(new Uint32Array((capacity >>> 5) + 1));

export const slotsFrom = (list: number[]): Slots => new TypedFastBitSet(list);

/** A new set. It is made at its full size, since one that grows takes twice that. */
export const unionOf = (sets: Slots[]): Slots => {
  const room = new Uint32Array(Math.max(1, ...sets.map(({ words }) => words.length)));
  return sets.reduce((all, set) => all.union(set), TypedFastBitSet.fromWords(room));
};

/** The result is a new set. */
export const intersectionOf = (first: Slots, others: Slots[]): Slots =>
  others.reduce((common, set) => common.intersection(set), first.clone());

let listed = new Int32Array(0);

/** The slots one by one, for loops that must be tight. The answer holds until the next call. */
export const latestFirst = ({ words }: Slots): Int32Array => {
  if (listed.length < words.length * 32) listed = new Int32Array(words.length * 40);
  const list = listed;
  let count = 0;
  for (let at = words.length - 1; at >= 0; at--) {
    for (let bits = (words[at] ?? 0) | 0; bits !== 0;) {
      const bit = 31 - Math.clz32(bits);
      bits ^= 1 << bit;
      list[count++] = at * 32 + bit;
    }
  }
  return list.subarray(0, count);
};

/** How many of the listed slots have each code. */
export const tallyCodes = (list: Int32Array, codes: Uint32Array, distinct: number): Uint32Array => {
  const tallies = new Uint32Array(distinct);
  for (let at = 0; at < list.length; at++) {
    const code = codes[list[at] ?? 0] ?? 0;
    tallies[code] = (tallies[code] ?? 0) + 1;
  }
  return tallies;
};
