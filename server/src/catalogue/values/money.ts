import { FEE_PERIODS, PERIODS_PER_YEAR } from '@student-career/contract/catalogue/money';
import type { Fee, Pay } from '@student-career/contract/catalogue/money';

import { periodIn, rangeIn } from './amounts';
import type { Period, Range } from './amounts';
import { currencyIn } from './currencies';

/** What the row says about an amount outside the amount's own cell. */
export interface Units {
  currency?: string;
  period?: Period;
  /** The currency of the listing's place. */
  local?: string;
}

/** Currencies near the dollar in value, in which a figure's size shows its period, or that it is a slip. */
const DOLLAR_SIZED = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD', 'SGD', 'CHF'];
const YEARLY_FROM = 15_000;
const HOURLY_UP_TO = 100;
const BELIEVABLE_YEARLY = { from: 2500, to: 3_000_000 };

/** A currency column settles a bare "$". */
export const currencyFor = (text: string, { currency, local }: Units): string | undefined =>
  currencyIn(text, currency ?? local) ?? currency;

export const payOf = (range: Range | undefined, text: string, units: Units): Pay | null => {
  const currency = currencyFor(text, units) ?? units.local;
  const [low, high] = [range?.min || range?.max, range?.max || range?.min];
  if (!range || !low || !high || low > high || !currency || /bi-?weekly|fortnight/i.test(text)) return null;

  if (units.currency && units.currency !== currency) return null;

  const isDollarSized = DOLLAR_SIZED.includes(currency);
  const evident = (low >= YEARLY_FROM && 'year') || (high <= HOURLY_UP_TO && 'hour');
  const period = periodIn(text) ?? units.period ?? (isDollarSized && evident);
  if (!period || period === 'semester' || period === 'total') return null;

  const times = PERIODS_PER_YEAR[period];
  if (isDollarSized && (low * times < BELIEVABLE_YEARLY.from || high * times > BELIEVABLE_YEARLY.to))
    return null;
  return { min: range.min || null, max: range.max || null, currency, period };
};

export const feePeriod = (period: Period | undefined): Fee['period'] =>
  FEE_PERIODS.find((each) => each === period) ?? null;

export const parseAward = (text: string, units: Units): Fee | null => {
  const range = rangeIn(text);
  const currency = currencyFor(text, units);
  const period = periodIn(text) ?? units.period;
  if (!range || !(range.min || range.max) || !currency || (period && !feePeriod(period))) return null;
  return { ...range, currency, period: feePeriod(period) };
};
