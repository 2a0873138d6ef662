import { FEE_PERIODS, PERIODS_PER_YEAR } from '@student-career/contract/catalogue/money';
import type { Fee, Pay } from '@student-career/contract/catalogue/money';

import { payCycleIn, periodIn, rangeIn } from './amounts';
import type { PayCycle, Period, Range } from './amounts';
import { currencyIn } from './currencies';

/** What the row says about an amount outside the amount's own cell. */
export interface Units {
  currency?: string;
  period?: Period;
  /** For pay, whose period may be several weeks or months. */
  cycle?: PayCycle;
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

/** "$50,000 a year, paid every two weeks" gives its period before it says how often. */
const cycleOf = (text: string, units: Units): PayCycle | undefined =>
  payCycleIn(text.replace(/\bpaid\b.*/i, '')) ??
  payCycleIn(text) ??
  units.cycle ??
  (units.period && { period: units.period, count: 1 });

/** Pay for a fortnight or half a month is given for one week or month, so that listings can be compared. */
export const payOf = (range: Range | undefined, text: string, units: Units): Pay | null => {
  const currency = currencyFor(text, units) ?? units.local;
  const [low, high] = [range?.min || range?.max, range?.max || range?.min];
  if (!range || !low || !high || low > high || !currency) return null;
  if (units.currency && units.currency !== currency) return null;

  const isDollarSized = DOLLAR_SIZED.includes(currency);
  const evident = (low >= YEARLY_FROM && 'year') || (high <= HOURLY_UP_TO && 'hour');
  const { period, count } = cycleOf(text, units) ?? { period: isDollarSized && evident, count: 1 };
  if (!period || !count || period === 'semester' || period === 'total') return null;

  const times = PERIODS_PER_YEAR[period] / count;
  if (isDollarSized && (low * times < BELIEVABLE_YEARLY.from || high * times > BELIEVABLE_YEARLY.to))
    return null;
  const perPeriod = (value: number | null): number | null =>
    value ? Math.round((value / count) * 100) / 100 : null;
  return { min: perPeriod(range.min), max: perPeriod(range.max), currency, period };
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
