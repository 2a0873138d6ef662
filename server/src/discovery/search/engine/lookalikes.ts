import { organisationKey } from '../../../catalogue/organisations/key';
import type { Traits } from './entry';
import { keyOf } from './groups';
import { withRoom } from './lists';
import { latestFirst, noSlots } from './slots';
import type { Slots } from './slots';

/** What one employer's names differ by: "BAE Systems", "BAE Systems USA", "BAE Systems, Inc." */
const NAME_ENDINGS =
  /(?: (?:inc|llc|llp|ltd|limited|plc|corp|corporation|and co|co|company|group|gmbh|ag|se|sa|bv|pty|usa?|u s|uk|canada|india|australia|deutschland|france|europe|emea|(?:north )?americas?|international|global))+$/;

const lookOf = ({ kind, qualification, orgName, title }: Traits): string =>
  [kind, qualification, organisationKey(orgName).replace(NAME_ENDINGS, ''), keyOf(title)].join();

/** Listings that one employer offers under one title. */
export class Lookalikes {
  /** A set of look-alikes is known by its first slot. */
  private readonly firstByLook = new Map<string, number>();
  private firsts: Uint32Array = new Uint32Array(0);
  /** By first slot, for sets of two or more. */
  private readonly members = new Map<number, number[]>();
  private readonly repeated = noSlots();
  /** By first slot, the slot that leads the set, plus one. All zero between calls. */
  private leaders: Uint32Array = new Uint32Array(0);

  add(slot: number, traits: Traits): void {
    const look = lookOf(traits);
    const first = this.firstByLook.get(look) ?? slot;
    this.firstByLook.set(look, first);
    this.firsts = withRoom(this.firsts, slot + 1);
    this.firsts[slot] = first;
    if (first === slot) return;
    const members = this.members.get(first) ?? [first];
    members.push(slot);
    this.members.set(first, members);
    this.repeated.add(first);
    this.repeated.add(slot);
  }

  /** The others that look like this one, emptied slots included. */
  of(slot: number): number[] {
    return this.members.get(this.firsts[slot] ?? -1)?.filter((other) => other !== slot) ?? [];
  }

  /**
   * Makes a function that keeps one listing of each set, the one that `leads` all the others.
   * Given tier after tier, it also drops the sets that an earlier tier had.
   */
  folder(leads: (slot: number, other: number) => boolean): (tier: Slots) => Slots {
    const shown = noSlots(this.firsts.length);
    return (tier) => {
      const { firsts } = this;
      const leaders = (this.leaders = withRoom(this.leaders, firsts.length));
      const list = latestFirst(tier.new_intersection(this.repeated));
      const met: number[] = [];
      for (let at = 0; at < list.length; at++) {
        const slot = list[at] ?? 0;
        const first = firsts[slot] ?? 0;
        const leader = (leaders[first] ?? 0) - 1;
        if (leader < 0) met.push(first);
        if (leader < 0 || leads(slot, leader)) leaders[first] = slot + 1;
      }
      const kept = tier.new_difference(this.repeated);
      for (const first of met) {
        if (shown.checkedAdd(first)) kept.add((leaders[first] ?? 0) - 1);
        leaders[first] = 0;
      }
      return kept;
    };
  }
}
