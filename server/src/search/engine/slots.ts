import { TypedFastBitSet } from 'typedfastbitset';

import { wordsOf } from '../text/words';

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

/** A name's folded words, each after a space, so that `includes` finds where a word begins. */
export const keyOf = (name: string): string => ` ${wordsOf(name).join(' ')}`;

/** A group this large is counted more quickly as a bit set. */
const LARGE_GROUP = 1000;

export interface Group {
  label: string;
  key: string;
  slots: number[];
  bits: Slots | undefined;
}

export const countWithin = ({ slots, bits }: Group, within: Slots): number => {
  if (bits) return within.intersection_size(bits);
  const { words } = within;
  let count = 0;
  for (const slot of slots) if (slot >>> 5 < words.length) count += ((words[slot >>> 5] ?? 0) >>> slot) & 1;
  return count;
};

/** Listings by a name that has too many values to give each a bit set: a city, an organisation, a title. */
export class Groups {
  readonly all = new Map<string, Group>();
  private readonly keysByLabel = new Map<string, string>();

  /** `id` is given where the label does not identify the group, and may then be renamed. */
  add(slot: number, label: string, id?: string): void {
    const groupId = id ?? this.keysByLabel.get(label) ?? keyOf(label);
    let group = this.all.get(groupId);
    if (!group) this.all.set(groupId, (group = { label, key: keyOf(label), slots: [], bits: undefined }));
    else if (id && group.label !== label) Object.assign(group, { label, key: keyOf(label) });
    if (!id) this.keysByLabel.set(label, group.key);

    if (group.slots.at(-1) !== slot) group.slots.push(slot);
    if (group.slots.length >= LARGE_GROUP) (group.bits ??= new TypedFastBitSet(group.slots)).add(slot);
  }

  /** A new set. */
  select(id: string): Slots {
    const group = this.all.get(id);
    return group?.bits?.clone() ?? new TypedFastBitSet(group?.slots);
  }
}
