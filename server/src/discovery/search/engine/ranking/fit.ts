import { isWork } from '@student-career/contract/catalogue/listings';
import { DAY_MS } from '@student-career/contract/platform/time';

import { cachePerIndex } from '../cache';
import { originOf } from '../distance';
import type { Traits } from '../entry';
import type { ListingIndex } from '../listing-index';
import { latestFirst, noSlots } from '../slots';
import type { Slots } from '../slots';
import type { Profile, Seeker } from './factor';
import { HAS_WAY_IN, WITHIN_REACH } from './factors';
import type { FactorName } from './factors';

/** A listing this old has lost half of what age can take. */
const HALF_FRESH_MS = 45 * DAY_MS;
const AGE_SHARE = 0.3;
const FULL_TEXT_LENGTH = 1500;

export const seekerOf = (profile: Profile, now: number): Seeker => ({
  profile,
  now,
  origin: originOf(undefined, profile),
});

/** How much a listing tells, from 0.75 for a bare title to 1 for a full text with its money and dates. */
export const completenessOf = (traits: Traits): number => {
  const { kind, pay, tuition, award, deadline, terms, durationMonths, workMode } = traits;
  const hasTimes =
    deadline !== null || terms.length > 0 || durationMonths !== null || (isWork(kind) && !!workMode);
  const text = Math.min(1, traits.textLength / FULL_TEXT_LENGTH);
  return 0.75 + 0.15 * text + ((pay ?? tuition ?? award) ? 0.07 : 0) + (hasTimes ? 0.03 : 0);
};

/** Both are by slot. They are reused by every search, so they hold until the next one. */
export interface Weights {
  /** How well each listing suits the seeker, from 0 to 1. */
  fits: Float32Array;
  /** The fit, with the listing's freshness and completeness. */
  ranks: Float32Array;
}

let spare: Weights = { fits: new Float32Array(0), ranks: new Float32Array(0) };

export const weightsFor = ({ entries: { length } }: ListingIndex): Weights => {
  const room = Math.ceil(length * 1.1);
  if (spare.fits.length < length) spare = { fits: new Float32Array(room), ranks: new Float32Array(room) };
  return spare;
};

/** Fills in the weights of `slots`. */
export const weighFit = (index: ListingIndex, seeker: Seeker, slots: Slots): Weights => {
  const { fits, ranks } = weightsFor(index);
  const { newest, completeness } = index.ranks;
  const { now } = seeker;
  const list = latestFirst(slots);
  fits.fill(1);
  for (const table of Object.values(index.factors)) table.multiply(fits, list, seeker);
  for (let at = 0; at < list.length; at++) {
    const slot = list[at] ?? 0;
    const freshness = HALF_FRESH_MS / (HALF_FRESH_MS + Math.max(0, now - (newest[slot] ?? 0)));
    ranks[slot] = (fits[slot] ?? 0) * (completeness[slot] ?? 0) * (1 - AGE_SHARE + AGE_SHARE * freshness);
  }
  return { fits, ranks };
};

const cachedOutOfReach = cachePerIndex<{ slots: Slots; checked: number }>(1000);

/** Only the slots taken since the last call for such a seeker are checked. */
const outOfReachBy = (index: ListingIndex, seeker: Seeker, name: FactorName, least = WITHIN_REACH): Slots => {
  const table = index.factors[name];
  const { length } = index.entries;
  const known = cachedOutOfReach(index, `${name} ${least} ${table.keyFor(seeker)}`, () => ({
    slots: noSlots(length),
    checked: 0,
  }));
  table.collectBelow(least, seeker, known.checked, known.slots);
  known.checked = length;
  return known.slots;
};

/** A new set: the current listings that neither a stated condition nor their seniority puts out of the seeker's reach. */
export const withinReach = (index: ListingIndex, seeker: Seeker): Slots =>
  (['workRights', 'requirements', 'level'] as const).reduce(
    (left, name) => left.difference(outOfReachBy(index, seeker, name)),
    index.openAt(seeker.now).difference(index.stale.at(seeker.now)),
  );

/** A new set: those within reach, without work abroad for which nothing points to a visa. */
export const promisingFor = (index: ListingIndex, seeker: Seeker): Slots =>
  withinReach(index, seeker).difference(outOfReachBy(index, seeker, 'workRights', HAS_WAY_IN));
