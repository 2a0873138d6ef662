import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { PERIODS_PER_YEAR } from '@student-career/contract/catalogue/money';
import type { PayComparison } from '@student-career/contract/catalogue/pay';

import { fromDollars } from '../../../catalogue/money/rates';
import { yearlyPay } from '../../../catalogue/money/yearly';
import type { ListingIndex } from './listing-index';
import { append } from './lists';
import { fullMatches } from './matches';
import { latestFirst } from './slots';

const MIN_LISTINGS = 8;
const MIN_EMPLOYERS = 5;
/** So that one large employer is not taken for the market. */
const MAX_PER_EMPLOYER = 3;
/** The latest of them. More would not move the quartiles. */
const MAX_READ = 2000;

/** Null where the listing has no pay, field, level or single country, or has too few like it. */
export const compareWithSimilar = (
  index: ListingIndex,
  listing: ListingSummary,
  now: number,
): PayComparison | null => {
  const { pay, kind, subject, level, countries } = listing;
  if (!pay || !subject || !level || countries.length !== 1) return null;
  const middleOf = (other: Pick<ListingSummary, 'pay'>): number => {
    const { low, high } = yearlyPay(index.rates, other);
    return fromDollars(index.rates, (low + high) / 2, pay.currency) / PERIODS_PER_YEAR[pay.period];
  };

  const criteria = { kind, subject: [subject], level: [level], country: countries, paid: true };
  const byEmployer = new Map<string, Pick<ListingSummary, 'pay'>[]>();
  for (const slot of latestFirst(fullMatches(index, criteria, index.openAt(now), now)).subarray(
    0,
    MAX_READ,
  )) {
    const other = index.entries[slot]?.traits;
    // A part-timer's month is not a full-timer's, and a job that is open worldwide pays by another market.
    const isAlike =
      other?.pay?.currency === pay.currency &&
      !other.isSample === !listing.isSample &&
      [listing, other].every((each) => each.employmentType !== 'parttime' || each.pay?.period === 'hour');
    if (isAlike && other.orgId !== listing.orgId) append(byEmployer, other.orgId, other);
  }

  const amounts = [...byEmployer.values()]
    .flatMap((own) => own.slice(0, MAX_PER_EMPLOYER).map(middleOf))
    .sort((a, b) => a - b);
  const own = middleOf(listing);
  if (amounts.length < MIN_LISTINGS || byEmployer.size < MIN_EMPLOYERS || Number.isNaN(own)) return null;
  const rounded = (amount: number): number => Number(amount.toPrecision(3));
  const quantile = (share: number): number => {
    const at = (amounts.length - 1) * share;
    return rounded(((amounts[Math.floor(at)] ?? 0) + (amounts[Math.ceil(at)] ?? 0)) / 2);
  };
  return {
    listings: amounts.length,
    employers: byEmployer.size,
    own: rounded(own),
    lowerQuartile: quantile(0.25),
    median: quantile(0.5),
    upperQuartile: quantile(0.75),
  };
};
