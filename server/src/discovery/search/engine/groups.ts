import { wordsOf } from '../../../platform/text/words';
import { append, withRoom } from './lists';
import { noSlots, tallyCodes } from './slots';
import type { Slots } from './slots';

/** A name's folded words, each after a space, so that `includes` finds where a word begins. */
export const keyOf = (name: string): string => ` ${wordsOf(name).join(' ')}`;

/** A group is filed under the beginnings of its words, up to this length. */
const LONGEST_START = 3;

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
  groups: Group[];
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
  private readonly byStart = new Map<string, Group[]>();
  /** The first is that of listings with no name. */
  private readonly combinations: Combination[] = [{ code: 0, groups: [], slots: [] }];
  /** Pairs of a combination's code and one of its groups' numbers, in one list that is quick to go through. */
  private readonly memberships: number[] = [];
  private readonly byNames = new Map<string, Combination>();
  /** By slot, the code of its combination. */
  private codes: Uint32Array = new Uint32Array(0);
  private slotCount = 0;

  /** `labelOf` is given where the names are ids. Other names are one group when their words are the same. */
  add(slot: number, names: readonly string[], labelOf?: (id: string) => string): void {
    this.slotCount = slot + 1;
    this.codes = withRoom(this.codes, this.slotCount);
    if (names.length === 0) return;
    const combination = this.byNames.get(names.join('\n')) ?? this.combine(names, labelOf);
    combination.slots.push(slot);
    for (const group of combination.groups) group.size++;
    this.codes[slot] = combination.code;
  }

  rename(id: string, label: string): void {
    const group = this.all.get(id);
    if (group && group.label !== label) this.file(Object.assign(group, { label, key: keyOf(label) }));
  }

  /** Every group whose key includes this one, among others. A renamed group may come twice. */
  candidatesFor(key: string): readonly Group[] {
    const [, firstWord = ''] = key.split(' ');
    return this.byStart.get(firstWord.slice(0, LONGEST_START)) ?? [];
  }

  /** A new set. */
  select(id: string): Slots {
    const combinations = this.all.get(id)?.combinations ?? [];
    const selected = noSlots(this.slotCount);
    for (const { slots } of combinations) for (const slot of slots) selected.add(slot);
    return selected;
  }

  /** How many of the listed slots each group has, for the `most` largest and any that tie with them. */
  count(list: Int32Array, most: number): [Group, number][] {
    const tallies = tallyCodes(list, this.codes, this.combinations.length);
    const counts = new Uint32Array(this.numbered.length);
    const found: number[] = [];
    const { memberships } = this;
    for (let at = 0; at < memberships.length; at += 2) {
      const tally = tallies[memberships[at] ?? 0];
      if (!tally) continue;
      const number = memberships[at + 1] ?? 0;
      if (counts[number] === 0) found.push(number);
      counts[number] = (counts[number] ?? 0) + tally;
    }
    const countOf = (number: number): number => counts[number] ?? 0;
    const least = new Uint32Array(found.map(countOf)).sort().at(-most) ?? 1;
    return found
      .filter((number) => countOf(number) >= least)
      .map((number) => [this.numbered[number] as Group, countOf(number)]);
  }

  private file(group: Group): void {
    for (const word of group.key.split(' ')) {
      for (let length = Math.min(word.length, LONGEST_START); length > 0; length--) {
        append(this.byStart, word.slice(0, length), group);
      }
    }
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
      this.file(group);
      return group;
    });
    const distinct = [...new Set(groups)];
    const combination = {
      code: this.combinations.length,
      groups: distinct,
      slots: [],
    };
    for (const group of distinct) {
      group.combinations.push(combination);
      this.memberships.push(combination.code, group.number);
    }
    this.combinations.push(combination);
    this.byNames.set(names.join('\n'), combination);
    return combination;
  }
}
