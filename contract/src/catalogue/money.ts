import { object } from 'yup';
import type { InferType } from 'yup';

import { amount, choice, text } from '../platform/fields';

export const PAY_PERIODS = ['hour', 'day', 'week', 'month', 'year'] as const;
export const FEE_PERIODS = ['month', 'semester', 'year', 'total'] as const;

export const currencyCode = text.matches(/^[A-Z]{3}$/, '${path} must be a currency code such as EUR');

const bound = amount.min(0).max(1e12).nullable();
const range = object({ min: bound, max: bound, currency: currencyCode });

/** A single figure has `min` equal to `max`; "from" and "up to" leave the other end null. */
export const paySchema = range.shape({ period: choice(PAY_PERIODS) });

/** Tuition or an award. The period is null where the source gives an amount and not what it covers. */
export const feeSchema = range.shape({ period: choice(FEE_PERIODS).nullable() });

export type Pay = InferType<typeof paySchema>;
export type Fee = InferType<typeof feeSchema>;
export type Money = Pay | Fee;

export const PERIODS_PER_YEAR = { hour: 2080, day: 260, week: 52, month: 12, semester: 2, year: 1 } as const;

const PERIOD_WORDS = {
  hour: 'an hour',
  day: 'a day',
  week: 'a week',
  month: 'a month',
  semester: 'a semester',
  year: 'a year',
  total: 'in total',
} as const;

/** Making a format takes far longer than using one. */
const AMOUNT_FORMATS: Record<string, Intl.NumberFormat> = {};

export const formatAmount = (value: number, currency: string): string => {
  const digits = Number.isInteger(value) ? 0 : 2;
  const format = (AMOUNT_FORMATS[`${currency} ${digits}`] ??= new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }));
  return format.format(value);
};

/** "$25.50 an hour", "€500–€1,700 a month", "From $120,000 a year". */
export const formatMoney = ({ min, max, currency, period }: Money): string => {
  const figures = [...new Set([min, max])]
    .filter((value) => value !== null)
    .map((value) => formatAmount(value, currency))
    .join('–');
  const lead = (max === null && 'From') || (min === null && 'Up to');
  return [lead, figures, period && PERIOD_WORDS[period]].filter(Boolean).join(' ');
};
