import { wordsOf } from '../text/words';
import { forEachLatestFirst, noSlots } from './slots';
import type { Slots } from './slots';

/** A name's folded words, each after a space, so that `includes` finds where a word begins. */
export const keyOf = (name: string): string => ` ${wordsOf(name).join(' ')}`;

export interface Group {
  number: number;
  id: string;
  label: string;
  key: string;
  /** How many listings have ever been in it. */
  size: number;
  combinations: Combination[];
}

/** The listings that have exactly the same names, such as the same three cities. */
interface Combination {
  code: number;
  /** The numbers of its groups. */
  members: number[];
  slots: number[];
}

export const countWithin = ({ combinations }: Group, within: Slots): number => {
  let count = 0;
  for (const { slots } of combinations) for (const slot of slots) if (within.has(slot)) count++;
  return count;
};

/** Listings by a name that has too many values to give each a bit set: a city, an organisation, a title. */
export class Groups {
  readonly all = new Map<string, Group>();
  private readonly numbered: Group[] = [];
  private readonly combinations: Combination[] = [];
  private readonly byNames = new Map<string, Combination>();
  /** By slot, the code of its combination. */
  private readonly codes: number[] = [];
  private readonly grouped = noSlots();

  /** `labelOf` is given where the names are ids. Other names are one group when their words are the same. */
  add(slot: number, names: readonly string[], labelOf?: (id: string) => string): void {
    if (names.length === 0) return;
    const combination = this.byNames.get(names.join('\n')) ?? this.combine(names, labelOf);
    combination.slots.push(slot);
    for (const number of combination.members) (this.numbered[number] as Group).size++;
    while (this.codes.length <= slot) this.codes.push(combination.code);
    this.grouped.add(slot);
  }

  rename(id: string, label: string): void {
    const group = this.all.get(id);
    if (group && group.label !== label) Object.assign(group, { label, key: keyOf(label) });
  }

  /** A new set. */
  select(id: string): Slots {
    const combinations = this.all.get(id)?.combinations ?? [];
    const selected = noSlots(this.codes.length);
    for (const { slots } of combinations) for (const slot of slots) selected.add(slot);
    return selected;
  }

  /** How many of the listings each group has, for the `most` largest and any that tie with them. */
  count(within: Slots, most: number): [Group, number][] {
    const { codes } = this;
    const tallies = new Uint32Array(this.combinations.length);
    forEachLatestFirst(within.new_intersection(this.grouped), (slot) => {
      const code = codes[slot] ?? 0;
      tallies[code] = (tallies[code] ?? 0) + 1;
    });

    const counts = new Uint32Array(this.numbered.length);
    for (let code = 0; code < tallies.length; code++) {
      const tally = tallies[code];
      if (!tally) continue;
      for (const number of this.combinations[code]?.members ?? [])
        counts[number] = (counts[number] ?? 0) + tally;
    }
    const least =
      counts
        .filter((count) => count > 0)
        .sort()
        .at(-most) ?? 1;
    const counted: [Group, number][] = [];
    counts.forEach((count, number) => {
      if (count >= least) counted.push([this.numbered[number] as Group, count]);
    });
    return counted;
  }

  private combine(names: readonly string[], labelOf?: (id: string) => string): Combination {
    const groups = names.map((name) => {
      const id = labelOf ? name : keyOf(name);
      const known = this.all.get(id);
      if (known) return known;
      const label = labelOf?.(name) ?? name;
      const group: Group = {
        number: this.numbered.length,
        id,
        label,
        key: labelOf ? keyOf(label) : id,
        size: 0,
        combinations: [],
      };
      this.all.set(id, group);
      this.numbered.push(group);
      return group;
    });
    const distinct = [...new Set(groups)];
    const combination = {
      code: this.combinations.length,
      members: distinct.map(({ number }) => number),
      slots: [],
    };
    for (const group of distinct) group.combinations.push(combination);
    this.combinations.push(combination);
    this.byNames.set(names.join('\n'), combination);
    return combination;
  }
}
