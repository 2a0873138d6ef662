import type { DateOrder } from '@student-career/contract/catalogue/imports';
import { DAY_MS, isCalendarDay } from '@student-career/contract/platform/time';

import { matchesIn } from './patterns';

/** What settles "3 June" and "04/05/2028" in one listing. */
export interface Calendar {
  /** Without it, a date with no year is not read. */
  postedOn: string | undefined;
  order: DateOrder | undefined;
}

/** A date in running text. Unlike a cell's, it may be a month alone or lend its year to a neighbour. */
export interface WrittenDate {
  /** "2028-06-03", or "2028-06". */
  value: string;
  start: number;
  end: number;
}

/** Further ahead than this, a date without a year more likely lies in the past. */
const MAX_DAYS_AHEAD = 270;

const MONTHS = new Map<string, number>([['sept', 9]]);
for (const language of ['en', 'de', 'fr', 'es']) {
  const names = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  for (let month = 1; month <= 12; month++) {
    const name = names.format(Date.UTC(2000, month - 1)).toLowerCase();
    MONTHS.set(name, month);
    if (language === 'en') MONTHS.set(name.slice(0, 3), month);
  }
}

const MONTH = `(${[...MONTHS.keys()].sort((a, b) => b.length - a.length).join('|')})(?![a-zé])\\.?`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er|\.)?`;
const YEAR = String.raw`(?:(?:-| ?,? ?(?:de )?)(20\d\d))?`;
const DATE = new RegExp(
  [
    String.raw`\b(20\d\d)-(\d\d)-(\d\d)`,
    String.raw`\b(\d\d?)([/.-])(\d\d?)\5(20\d\d|\d\d\b)`,
    String.raw`\b(?:${DAY}[ -](?:of |de )?)?${MONTH}(?:,? ${DAY}(?![\d:]| ?[ap]m))?${YEAR}`,
  ].join('|'),
  'g',
);

interface Parts {
  year?: number;
  month: number;
  day?: number;
}

const valueOf = ({ year, month, day }: Parts): string =>
  [year, month, day].flatMap((part) => (part ? String(part).padStart(2, '0') : [])).join('-');

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

const isAhead = (parts: Parts, postedOn: string | undefined): boolean => {
  const days = postedOn ? daysBetween(postedOn, valueOf({ ...parts, day: parts.day ?? 28 })) : NaN;
  return days >= 0 && days <= MAX_DAYS_AHEAD;
};

const partsOf = (match: RegExpExecArray, { order, postedOn }: Calendar): Parts | undefined => {
  const [, isoYear, isoMonth, isoDay, first, separator, second, shortYear, dayBefore, name, dayAfter, year] =
    match;
  if (isoYear) return { year: Number(isoYear), month: Number(isoMonth), day: Number(isoDay) };
  if (shortYear) {
    const [a, b, year] = [first, second, shortYear.padStart(4, '20')].map(Number) as [number, number, number];
    const readings = { dmy: { year, month: b, day: a }, mdy: { year, month: a, day: b } };
    const evident = a > 12 || a === b || separator === '.' ? 'dmy' : b > 12 ? 'mdy' : order;
    if (evident) return readings[evident];
    const ahead = Object.values(readings).filter((parts) => isAhead(parts, postedOn));
    return ahead.length === 1 ? ahead[0] : undefined;
  }
  const day = Number(dayBefore ?? dayAfter) || undefined;
  return { year: Number(year) || undefined, month: MONTHS.get(name ?? '') ?? 0, day };
};

/** The year that a later date lends ("June 2 to August 8, 2028"), or else that of the next occurrence. */
const yearOf = (parts: Parts, later: Parts | undefined, postedOn: string | undefined): number | undefined =>
  later?.year
    ? later.year - Number(later.month < parts.month)
    : [0, 1]
        .map((ahead) => parseInt(postedOn ?? '') + ahead)
        .find((year) => isAhead({ ...parts, year }, postedOn));

/** The dates in a few words of lower-case English, German, French or Spanish. */
export const datesWritten = (words: string, calendar: Calendar): WrittenDate[] => {
  const found = matchesIn(words, DATE).map((match) => ({ match, parts: partsOf(match, calendar) }));
  let previous: string | undefined;
  return found.flatMap(({ match, parts }, index) => {
    if (!parts) return [];
    const later = found.slice(index + 1, index + 4).find((other) => other.parts?.year)?.parts;
    // The end of a span follows its start, however long after the posting that is.
    const year = parts.year ?? yearOf(parts, later, calendar.postedOn) ?? yearOf(parts, later, previous);
    const value = valueOf({ ...parts, year });
    const isWhole = /^20\d\d-/.test(value) && isCalendarDay(parts.day ? value : `${value}-01`);
    if (isWhole) previous = value;
    return isWhole ? [{ value, start: match.index, end: match.index + match[0].length }] : [];
  });
};

/** Canada and a few others write both orders, so there the figures themselves must settle a date. */
export const dateOrderIn = (countries: string[]): DateOrder | undefined => {
  if (countries.length === 0 || countries.some((code) => ['CA', 'PH', 'KE', 'ZA'].includes(code)))
    return undefined;
  if (!countries.includes('US')) return 'dmy';
  return countries.length === 1 ? 'mdy' : undefined;
};
