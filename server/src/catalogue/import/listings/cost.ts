import type { ImportField } from '@student-career/contract/catalogue/imports';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import type { Fees } from '@student-career/contract/catalogue/tuition';

import { isBareAmount, readFees } from '../../study/fees';
import { MISSING_VALUE, payCycleIn, periodIn, rangeIn } from '../../values/amounts';
import { currencyIn, currencyOfCountries } from '../../values/currencies';
import { isNo } from '../../values/flags';
import { parseAward, payOf } from '../../values/money';
import type { Units } from '../../values/money';
import { wordsOf } from '../columns/match';
import type { MappedRow } from '../columns/row';
import { quoted } from '../problems';
import { clipped, remembered } from '../text';

type Cost = Partial<Fees & Pick<ListingContent, 'pay' | 'award' | 'moneyNote'>>;

const MAX_NOTE_LENGTH = 1000;
const LEFTOVER_CODE = /<\/?[a-z]|function ?\(|[{}]/;

const unitsOfColumn = remembered((column): Units => {
  const words = wordsOf(column).join(' ');
  return { currency: currencyIn(words.toUpperCase()) ?? currencyIn(column), period: periodIn(words) };
});

/** Units come from the row's currency and period columns, or else from the name of the amount's column. */
export const unitsOf = (row: MappedRow, field: ImportField, countries: string[], position = 0): Units => {
  const named = unitsOfColumn(row.cells(field)[0]?.column ?? '');
  const local = currencyOfCountries(countries);
  const stated = (unit: ImportField): string => row.list(unit)[position] || row.text(unit);
  return {
    currency: currencyIn(stated('currency').toUpperCase(), local) ?? named.currency,
    period: periodIn(stated('period')) ?? named.period,
    cycle: payCycleIn(stated('period')),
    local,
  };
};

/** The source's words are kept where they say more than the amount. */
const noteOf = (text: string, wasRead: boolean): string | null => {
  const saysMore = wasRead
    ? text.split(' ').length > 7
    : /[\p{L}1-9]/u.test(text) && !MISSING_VALUE.test(text);
  return saysMore && !LEFTOVER_CODE.test(text) ? clipped(text, MAX_NOTE_LENGTH) : null;
};

const boundOf = (row: MappedRow, field: ImportField, position: number): string => {
  const text = row.list(field)[position] ?? '';
  const isInCents = /^\d+$/.test(text) && /cents$/i.test(row.cells(field)[0]?.column ?? '');
  return isInCents ? String(Number(text) / 100) : text;
};

export const payFrom = (row: MappedRow, countries: string[]): Cost => {
  if (isNo(row.text('payShown'))) return {};
  // Equity and bonuses may be listed beside the salary.
  const types = row.list('payType');
  const position = types.length > 0 ? types.findIndex((type) => /salary|wage|base/i.test(type)) : 0;
  const [low, high] = [boundOf(row, 'payMin', position), boundOf(row, 'payMax', position)];
  const [min, max] = [low, high].map((bound) => rangeIn(bound)?.min || null);
  for (const bound of [low, high].filter((each) => each && !MISSING_VALUE.test(each) && !rangeIn(each))) {
    row.warnings.push(`The pay ${quoted(bound)} is not an amount, so it is left out.`);
  }
  const hasBounds = Boolean(min ?? max);

  const text = hasBounds
    ? [low, high].filter(Boolean).join(' – ')
    : row.text('pay').slice(0, MAX_NOTE_LENGTH);
  const range = hasBounds ? { min: min ?? null, max: max ?? null } : rangeIn(text);
  const pay = payOf(range, text, unitsOf(row, hasBounds ? 'payMin' : 'pay', countries, position));
  if (!pay && (range?.min || range?.max)) {
    row.warnings.push(
      `The pay ${quoted(text)} has no clear currency, period or size, so it is kept as a note.`,
    );
  }
  return { pay, moneyNote: noteOf(text, pay !== null) };
};

export const tuitionFrom = (row: MappedRow, countries: string[]): Cost => {
  const text = (row.text('tuition') || row.text('award') || row.text('pay')).slice(0, 2 * MAX_NOTE_LENGTH);
  const fees = readFees(text, unitsOf(row, 'tuition', countries), countries[0]);
  const isAboutFees = fees.tuition !== null || /fee|tuition|cost|price|^\W*\d/i.test(text);
  const saysNoMore = fees.tuition !== null && (fees.tuition.max === 0 || isBareAmount(text));
  return { ...fees, moneyNote: isAboutFees ? noteOf(text, saysNoMore) : null };
};

export const awardFrom = (row: MappedRow, countries: string[]): Cost => {
  const text = (row.text('award') || row.text('pay')).slice(0, MAX_NOTE_LENGTH);
  const award = parseAward(text, unitsOf(row, 'award', countries));
  return { award, moneyNote: noteOf(text, award !== null) };
};
