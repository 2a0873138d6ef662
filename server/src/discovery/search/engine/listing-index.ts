import { hasTwoFees } from '@student-career/contract/catalogue/tuition';
import { countryName } from '@student-career/contract/platform/countries';
import { LRUCache } from 'lru-cache';

import type { Rates } from '../../../catalogue/money/rates';
import { yearlyPay, yearlyTuition } from '../../../catalogue/money/yearly';
import { usualName } from '../../../catalogue/places/spellings';
import type { Entry, Traits } from './entry';
import { Groups } from './groups';
import { Postings } from './postings';
import { noSlots } from './slots';
import type { Slots } from './slots';
import { Vocabulary } from './vocabulary';
import type { Word } from './vocabulary';
import { weighWords } from './weigh';

const CACHE_LIMITS = { max: 4000, maxSize: 64 * 1024 * 1024 };

/** Something that is true of a listing or not. Two with the same key are the same. */
export interface Condition {
  key: string;
  isMet: (traits: Traits, slot: number) => boolean;
}

/** Anyone may apply, wherever they live. */
export const isBorderless = (listing: Traits): boolean =>
  listing.remoteAnywhere || (listing.kind === 'scholarship' && listing.countries.length === 0);

/**
 * The open listings, in memory. Each takes the next slot and never changes there: an edit empties the old
 * slot and takes a new one. So whatever was worked out about a slot stays true.
 */
export class ListingIndex {
  readonly entries: (Entry | undefined)[] = [];
  readonly slotsById = new Map<string, number>();
  readonly titles = new Postings();
  /** For each word, the listings that have it outside the title only. */
  readonly bodies = new Postings();
  readonly groups = {
    title: new Groups(),
    orgId: new Groups(),
    country: new Groups(),
    city: new Groups(),
    language: new Groups(),
  };
  /** By slot, for sorting. A greater number comes first, and NaN stands for "Not stated". */
  readonly ranks = {
    newest: [] as number[],
    deadline: [] as number[],
    pay: [] as number[],
    tuition: [] as number[],
    tiebreak: [] as number[],
    arrival: [] as number[],
    expiry: [] as number[],
  };
  /** Where some program has charged home and international students differently. */
  readonly twoFeeCountries = new Set<string>();
  latestArrival = 0;

  private readonly filled = noSlots();
  private readonly conditions = new LRUCache<string, { slots: Slots; checked: number }>({
    ...CACHE_LIMITS,
    sizeCalculation: ({ slots }) => slots.words.byteLength,
  });
  /** No listing expires from `from` up to `until`, and `expired` did so before. */
  private lull = { from: 0, until: 0, expired: noSlots() };

  constructor(
    readonly rates: Rates,
    readonly vocabulary = new Vocabulary(),
  ) {}

  get size(): number {
    return this.slotsById.size;
  }

  listingsWith(words: Word[]): number {
    return words.reduce(
      (sum, { id }) => sum + this.titles.listingsWith(id) + this.bodies.listingsWith(id),
      0,
    );
  }

  traitsOf(id: string): Traits | undefined {
    return this.entries[this.slotsById.get(id) ?? -1]?.traits;
  }

  listingsAt(places: { slot: number }[]): Traits[] {
    return places.flatMap(({ slot }) => this.entries[slot]?.traits ?? []);
  }

  put(entry: Entry): void {
    this.remove(entry.traits.id);
    const slot = this.entries.length;
    weighWords(this.vocabulary, entry, (word, impact, inTitle) => {
      if (inTitle && !this.titles.hasMet(word)) this.vocabulary.noteInTitle(word);
      (inTitle ? this.titles : this.bodies).add(word, slot, impact);
    });
    this.fillSlot(entry);
  }

  /** Takes the next slot for a listing whose words are in the postings already. */
  fillSlot(entry: Entry): void {
    const { traits } = entry;
    const slot = this.entries.push(entry) - 1;
    this.slotsById.set(traits.id, slot);
    this.filled.add(slot);
    this.group(slot, traits);

    this.ranks.newest.push(traits.postedAt);
    this.ranks.deadline.push(-Date.parse(traits.deadline ?? ''));
    this.ranks.pay.push(yearlyPay(this.rates, traits).high);
    this.ranks.tuition.push(-yearlyTuition(this.rates, traits).low);
    if (hasTwoFees(traits) && traits.countries[0]) this.twoFeeCountries.add(traits.countries[0]);
    // Slots differ between processes, and a cursor must work on any of them.
    this.ranks.tiebreak.push(parseInt(traits.id.slice(-12), 16));
    this.ranks.arrival.push(traits.arrival);
    this.ranks.expiry.push(traits.expiresAt ?? NaN);
    this.latestArrival = Math.max(this.latestArrival, traits.arrival);
    this.noteExpiry(slot);
  }

  skipSlot(): void {
    this.entries.push(undefined);
    for (const column of Object.values(this.ranks)) column.push(NaN);
  }

  remove(id: string): void {
    const slot = this.slotsById.get(id) ?? -1;
    const entry = this.entries[slot];
    if (!entry) return;
    weighWords(this.vocabulary, entry, (word, _impact, inTitle) => {
      (inTitle ? this.titles : this.bodies).release(word);
    });
    this.entries[slot] = undefined;
    this.slotsById.delete(id);
    this.filled.remove(slot);
  }

  /**
   * The slots that meet a condition, emptied ones included. The answer is cached, so only newer slots are
   * checked the next time, and of those only the `candidates`. Callers must not change it.
   */
  where({ key, isMet }: Condition, candidates = (): Slots => this.filled): Slots {
    const known = this.conditions.get(key) ?? { slots: noSlots(this.entries.length), checked: 0 };
    if (known.checked === 0) this.conditions.set(key, known);
    const among = known.checked < this.entries.length ? candidates() : undefined;
    for (; known.checked < this.entries.length; known.checked++) {
      const entry = among?.has(known.checked) && this.entries[known.checked];
      if (entry && isMet(entry.traits, known.checked)) known.slots.add(known.checked);
    }
    return known.slots;
  }

  /** A new set of the listings that have not expired. */
  openAt(now: number): Slots {
    if (now < this.lull.from || now >= this.lull.until) {
      this.lull = { from: now, until: Infinity, expired: noSlots() };
      for (let slot = 0; slot < this.entries.length; slot++) this.noteExpiry(slot);
    }
    const open = this.filled.new_difference(this.lull.expired);
    open.trim();
    return open;
  }

  private noteExpiry(slot: number): void {
    const { lull } = this;
    const expiry = this.ranks.expiry[slot] ?? NaN;
    if (expiry <= lull.from) lull.expired.add(slot);
    else if (expiry < lull.until) lull.until = expiry;
  }

  private group(slot: number, traits: Traits): void {
    const { title, orgId, country, city, language } = this.groups;
    title.add(slot, [traits.title]);
    orgId.add(slot, [traits.orgId], () => traits.orgName);
    orgId.rename(traits.orgId, traits.orgName);
    country.add(slot, isBorderless(traits) ? [] : traits.countries, countryName);
    city.add(
      slot,
      traits.locations.flatMap((place) => (place.city ? usualName(place.city, place.country) : [])),
    );
    language.add(slot, traits.languages);
  }
}
