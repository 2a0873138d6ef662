import { hasTwoFees } from '@student-career/contract/catalogue/tuition';
import { countryName } from '@student-career/contract/platform/countries';
import { LRUCache } from 'lru-cache';

import type { Rates } from '../../../catalogue/money/rates';
import { yearlyPay, yearlyTuition } from '../../../catalogue/money/yearly';
import { usualName } from '../../../catalogue/places/spellings';
import { pointsOf, Towns } from './distance';
import { countriesFor, countriesWhere } from './entry';
import type { Entry, Traits } from './entry';
import { Groups } from './groups';
import { Lookalikes } from './lookalikes';
import { Postings } from './postings';
import { FactorTable } from './ranking/factor';
import { FACTORS } from './ranking/factors';
import type { FactorName } from './ranking/factors';
import { completenessOf } from './ranking/fit';
import { noSlots } from './slots';
import type { Slots } from './slots';
import { Timeline } from './timeline';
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
  listing.remoteAnywhere || (listing.kind === 'scholarship' && countriesFor(listing).length === 0);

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
    studyCountry: new Groups(),
    role: new Groups(),
  };
  readonly towns = new Towns();
  readonly lookalikes = new Lookalikes();
  readonly factors = Object.fromEntries(
    Object.entries(FACTORS).map(([name, factor]) => [name, new FactorTable(factor)]),
  ) as Record<FactorName, FactorTable>;
  /** The listings that are probably closed. */
  readonly stale = new Timeline();
  /** By slot, for sorting. A greater number comes first, and NaN stands for "Not stated". */
  readonly ranks = {
    /** Zero where the listing is undated. */
    newest: [] as number[],
    deadline: [] as number[],
    pay: [] as number[],
    tuition: [] as number[],
    tiebreak: [] as number[],
    arrival: [] as number[],
    completeness: [] as number[],
  };
  /** Where some program has charged home and international students differently. */
  readonly twoFeeCountries = new Set<string>();
  latestArrival = 0;

  private readonly filled = noSlots();
  private readonly conditions = new LRUCache<string, { slots: Slots; checked: number }>({
    ...CACHE_LIMITS,
    sizeCalculation: ({ slots }) => slots.words.byteLength,
  });
  private readonly expired = new Timeline();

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

    this.ranks.newest.push(traits.postedAt ?? 0);
    this.ranks.deadline.push(-Date.parse(traits.deadline ?? ''));
    this.ranks.pay.push(yearlyPay(this.rates, traits).high);
    this.ranks.tuition.push(-yearlyTuition(this.rates, traits).low);
    if (hasTwoFees(traits) && traits.countries[0]) this.twoFeeCountries.add(traits.countries[0]);
    // Slots differ between processes, and a cursor must work on any of them.
    this.ranks.tiebreak.push(parseInt(traits.id.slice(-12), 16));
    this.ranks.arrival.push(traits.arrival);
    this.ranks.completeness.push(completenessOf(traits));
    this.latestArrival = Math.max(this.latestArrival, traits.arrival);
    this.expired.push(traits.expiresAt);
    this.stale.push(traits.staleFrom);
    for (const table of Object.values(this.factors)) table.add(slot, traits);
  }

  skipSlot(): void {
    this.entries.push(undefined);
    for (const column of [...Object.values(this.ranks), this.expired, this.stale]) column.push(NaN);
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
   * checked the next time, and of those only the `candidates`. With `upTo` it stops early. Callers must not change it.
   */
  where({ key, isMet }: Condition, candidates = (): Slots => this.filled, upTo = Infinity): Slots {
    const known = this.conditions.get(key) ?? { slots: noSlots(this.entries.length), checked: 0 };
    if (known.checked === 0) this.conditions.set(key, known);
    const end = Math.min(upTo, this.entries.length);
    const among = known.checked < end ? candidates() : undefined;
    for (; known.checked < end; known.checked++) {
      const entry = among?.has(known.checked) && this.entries[known.checked];
      if (entry && isMet(entry.traits, known.checked)) known.slots.add(known.checked);
    }
    return known.slots;
  }

  /** How many slots `where` has checked for this condition. */
  checkedFor({ key }: Pick<Condition, 'key'>): number {
    return this.conditions.get(key)?.checked ?? 0;
  }

  /** A new set of the listings that have not expired. */
  openAt(now: number): Slots {
    const open = this.filled.new_difference(this.expired.at(now));
    open.trim();
    return open;
  }

  private group(slot: number, traits: Traits): void {
    const { title, orgId, country, city, language, studyCountry, role } = this.groups;
    title.add(slot, [traits.title]);
    orgId.add(slot, [traits.orgId], () => traits.orgName);
    orgId.rename(traits.orgId, traits.orgName);
    country.add(slot, isBorderless(traits) ? [] : countriesFor(traits), countryName);
    city.add(
      slot,
      traits.locations.flatMap((place) => (place.city ? usualName(place.city, place.country) : [])),
    );
    language.add(slot, traits.languages);
    studyCountry.add(slot, traits.kind === 'scholarship' ? countriesWhere(traits) : [], countryName);
    role.add(slot, traits.role ? [traits.role] : [], String);
    this.towns.add(slot, pointsOf(traits));
    this.lookalikes.add(slot, traits);
  }
}
