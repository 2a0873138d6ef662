import type { FitProfile } from '@student-career/contract/catalogue/fit';
import type { User } from '@student-career/contract/people/accounts';
import { LRUCache } from 'lru-cache';

import type { Origin } from '../distance';
import type { Traits } from '../entry';
import { withRoom } from '../lists';
import type { Slots } from '../slots';

export type Profile = FitProfile & Partial<Pick<User, 'role' | 'cityCoordinates'>>;

/** Whom a ranking is for, and what their search says beyond their profile. */
export interface Seeker {
  profile: Profile;
  now: number;
  /** Where distances are measured from. */
  origin: Origin | null;
  /** They typed what they want, so their usual interests count for less. */
  hasWords?: boolean;
  /** They asked for a level, so no level is marked down. */
  choseLevel?: boolean;
  /** "Manager" in a title is then the job's name, and no sign of its level. */
  typedManager?: boolean;
}

/** One part of how well a listing suits a person. It may read only what its two pickers give it. */
export interface Factor<OfListing = unknown, OfSeeker = unknown> {
  ofListing(traits: Traits): OfListing;
  ofSeeker(seeker: Seeker): OfSeeker;
  /** Above 0, and at most 1. */
  weigh(listing: OfListing, seeker: OfSeeker): number;
}

export const factor = <OfListing, OfSeeker>(parts: Factor<OfListing, OfSeeker>): Factor => parts;

const CACHE_LIMITS = { max: 2000, maxSize: 8 * 1024 * 1024 };

/**
 * A factor's weights for the listings of one index. Listings that the factor cannot tell apart form a class, and
 * people whom it cannot tell apart share a table. So a rule runs once for each class, however many listings there are.
 */
export class FactorTable {
  private readonly codesByKey = new Map<string, number>();
  private readonly classes: unknown[] = [];
  /** By slot. */
  private codes: Uint32Array = new Uint32Array(0);
  private slotCount = 0;
  private readonly tables = new LRUCache<string, Float32Array>({
    ...CACHE_LIMITS,
    sizeCalculation: ({ byteLength }) => byteLength + 1,
  });

  constructor(private readonly factor: Factor) {}

  add(slot: number, traits: Traits): void {
    const own = this.factor.ofListing(traits);
    const key = JSON.stringify(own);
    const code = this.codesByKey.get(key) ?? this.classes.push(own) - 1;
    this.codesByKey.set(key, code);
    this.slotCount = slot + 1;
    this.codes = withRoom(this.codes, this.slotCount);
    this.codes[slot] = code;
  }

  /** Equal for seekers who get the same weights. */
  keyFor(seeker: Seeker): string {
    return JSON.stringify(this.factor.ofSeeker(seeker));
  }

  /** Multiplies each listed slot's entry in `products` by its weight. */
  multiply(products: Float32Array, list: Int32Array, seeker: Seeker): void {
    const { codes, classes, factor } = this;
    const person = factor.ofSeeker(seeker);
    const weights = this.tableFor(JSON.stringify(person));
    for (let at = 0; at < list.length; at++) {
      const slot = list[at] ?? 0;
      const code = codes[slot] ?? 0;
      if (weights[code] === 0) weights[code] = factor.weigh(classes[code], person);
      products[slot] = (products[slot] ?? 0) * (weights[code] ?? 0);
    }
  }

  /** Adds the slots from `since` on whose weight is below `least`. */
  collectBelow(least: number, seeker: Seeker, since: number, into: Slots): void {
    const { codes, classes, factor, slotCount } = this;
    if (since >= slotCount) return;
    const person = factor.ofSeeker(seeker);
    const weights = this.tableFor(JSON.stringify(person));
    classes.forEach((listing, code) => (weights[code] ||= factor.weigh(listing, person)));
    for (let slot = since; slot < slotCount; slot++)
      if ((weights[codes[slot] ?? 0] ?? 0) < least) into.add(slot);
  }

  /** By class. Zero stands for a weight that has not been needed yet. */
  private tableFor(key: string): Float32Array {
    const known = this.tables.get(key);
    if (known && known.length >= this.classes.length) return known;
    const grown = new Float32Array(this.classes.length);
    grown.set(known ?? []);
    this.tables.set(key, grown);
    return grown;
  }
}
