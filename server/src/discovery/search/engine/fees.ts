import { feeStatusIn, hasTwoFees, tuitionWithStatus } from '@student-career/contract/catalogue/tuition';
import type { FeePayer } from '@student-career/contract/catalogue/tuition';

import { yearlyTuition } from '../../../catalogue/money/yearly';
import type { YearlyRange } from '../../../catalogue/money/yearly';
import type { Traits } from './entry';
import type { ListingIndex } from './listing-index';
import { latestFirst } from './slots';

/** Where a searcher pays home fees. Null where that is unknown. Most people share one value, so answers are reused. */
export type HomeCountries = string[] | null;

export const homeCountriesOf = (index: ListingIndex, payer: FeePayer | undefined): HomeCountries =>
  payer?.country && index.twoFeeCountries.size > 0
    ? [...index.twoFeeCountries].filter((place) => feeStatusIn(place, payer) === 'home')
    : null;

/** The fee that applies to the searcher, in dollars a year. */
export const yearlyFee = (index: ListingIndex, homes: HomeCountries, traits: Traits): YearlyRange => {
  const [place] = traits.countries;
  const status = homes && place ? (homes.includes(place) ? 'home' : 'international') : null;
  return yearlyTuition(index.rates, {
    tuition: tuitionWithStatus(traits, status),
    durationMonths: traits.durationMonths,
  });
};

/** By slot, for sorting by the lowest fee. */
export const tuitionRanks = (index: ListingIndex, homes: HomeCountries): number[] => {
  const ranks = index.ranks.tuition.slice();
  const withTwoFees = index.where({ key: 'two fees', isMet: hasTwoFees });
  for (const slot of latestFirst(withTwoFees)) {
    const traits = index.entries[slot]?.traits;
    if (traits) ranks[slot] = -yearlyFee(index, homes, traits).low;
  }
  return ranks;
};
