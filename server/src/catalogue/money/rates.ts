import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { day, text } from '@student-career/contract/platform/fields';
import { object } from 'yup';

import { perServer } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import shipped from './reference-rates.json';

/** For comparing amounts only. Money is always shown in its own currency. */
export interface Rates {
  date: string;
  source: string;
  /** Units of each currency that one US dollar buys. */
  perDollar: Record<string, number>;
}

export const SHIPPED_RATES: Rates = shipped;

const isRate = (value: unknown): boolean => typeof value === 'number' && value > 0;

const ratesSchema = object({
  date: day,
  source: text,
  perDollar: object()
    .required()
    .test('rates', 'Every rate must be a number above zero', (table) => Object.values(table).every(isRate)),
});

/** The operator's `rates.json` in the data folder, or else the shipped table. */
const loadRates = async (dataDir: string): Promise<Rates> => {
  const file = join(dataDir, 'rates.json');
  if (!existsSync(file)) return SHIPPED_RATES;
  try {
    const rates = await ratesSchema.validate(JSON.parse(await readFile(file, 'utf8')));
    return { ...rates, perDollar: { ...rates.perDollar, USD: 1 } };
  } catch (cause) {
    throw new Error(`${file} is not a table of rates: ${String(cause)}`, { cause });
  }
};

/** Read once for each server. */
export const ratesOf = perServer((ctx) => loadRates(ctx.config.dataDir));

export const requireRate = ({ perDollar }: Rates, currency: string): void => {
  if (!perDollar[currency]) throw new Refusal('INVALID_INPUT', `There is no exchange rate for ${currency}.`);
};

/** NaN where the table lacks the currency. */
export const toDollars = (rates: Rates, value: number, currency: string): number =>
  value === 0 ? 0 : value / (rates.perDollar[currency] ?? NaN);

export const fromDollars = (rates: Rates, dollars: number, currency: string): number =>
  dollars * (rates.perDollar[currency] ?? NaN);
