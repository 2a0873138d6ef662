import type { ListingContent } from '@student-career/contract/catalogue/listings';
import { PERIODS_PER_YEAR } from '@student-career/contract/catalogue/money';
import type { Money } from '@student-career/contract/catalogue/money';

import { toDollars } from './rates';
import type { Rates } from './rates';

/** US dollars a year. NaN, which passes no comparison, where the amount or its rate is unknown. */
export interface YearlyRange {
  low: number;
  high: number;
}

const yearly = (rates: Rates, money: Money | null, durationMonths: number | null): YearlyRange => {
  if (!money) return { low: NaN, high: NaN };
  const { min, max, currency, period } = money;
  const years = Math.max(1, (durationMonths ?? 12) / 12);
  const convert = (amount: number | null): number => {
    if (amount === null) return NaN;
    const perYear = period === 'total' ? amount / years : amount * PERIODS_PER_YEAR[period ?? 'year'];
    return toDollars(rates, perYear, currency);
  };
  return { low: convert(min ?? max), high: convert(max ?? min) };
};

export const yearlyPay = (rates: Rates, { pay }: Pick<ListingContent, 'pay'>): YearlyRange =>
  yearly(rates, pay, null);

export const yearlyTuition = (
  rates: Rates,
  { tuition, durationMonths }: Pick<ListingContent, 'tuition' | 'durationMonths'>,
): YearlyRange => yearly(rates, tuition, durationMonths);
