import type { DateOrder } from '@student-career/contract/catalogue/imports';
import { DAY_MS, isCalendarDay } from '@student-career/contract/platform/time';
import * as chrono from 'chrono-node';

import { quoted } from '../import/problems';

export type DateReading =
  { day: string; instant: string; problem?: undefined } | { day?: undefined; problem: string };

/** A date found in running text. Without a year, `day` is its next occurrence. */
export interface Mention {
  day: string;
  hasYear: boolean;
  textBefore: string;
}

const ISO =
  /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)日?\.?(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|UTC|[+-]\d\d:?\d\d)?)?$/;
const NUMERIC = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?:,? \d\d?:\d\d.{0,12})?$/;
/** With the month's name, the year first, or a day that cannot be a month. */
const UNAMBIGUOUS = /\p{L}{3}|\d{4}-|^(\d\d?[/.])?(1[3-9]|[23]\d)\b/u;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const PARSERS = [chrono.en, chrono.de, chrono.fr, chrono.es, chrono.pt, chrono.nl].map(
  ({ strict }) => strict,
);

const dayOf = (...parts: (string | number)[]): string =>
  parts.map((part) => String(part).padStart(2, '0')).join('-');

/** The order of day and month that a file's dates prove, such as by a "25/03". */
export const provenDateOrder = (values: string[]): DateOrder | undefined => {
  const orders = new Set<DateOrder>();
  for (const value of values) {
    const [, first = 0, , second = 0] = (NUMERIC.exec(value) ?? []).map(Number);
    if (first > 12 && second <= 12) orders.add('dmy');
    if (second > 12 && first <= 12) orders.add('mdy');
  }
  return orders.size === 1 ? [...orders][0] : undefined;
};

/** The calendar dates that a text spells out, leaving out the first day of a range. */
export const datesIn = (text: string, today: string): Mention[] => {
  const spaced = text.replace(/\b(\d\d?)-(\p{L}{3,9})-(\d\d)\b/gu, '$1 $2 20$3');
  // In a leap year, so that "February 29" is a date.
  const reference = new Date(2024, 1, 1);
  for (const parser of PARSERS) {
    const mentions = parser.parse(spaced, reference).flatMap((result): Mention[] => {
      const date = result.end ?? result.start;
      if (!date.isCertain('day') || !date.isCertain('month') || !UNAMBIGUOUS.test(result.text)) return [];
      const hasYear = date.isCertain('year') && /\d{4}/.test(result.text);
      const inYear = (year: number): string => dayOf(year, date.get('month') ?? 0, date.get('day') ?? 0);
      const years = hasYear
        ? [date.get('year') ?? 0]
        : [0, 1, 2, 3, 4].map((ahead) => parseInt(today) + ahead);
      const day = years.map(inYear).find((each) => isCalendarDay(each) && (hasYear || each >= today));
      return day ? [{ day, hasYear, textBefore: spaced.slice(0, result.index) }] : [];
    });
    if (mentions.length > 0) return mentions;
  }
  return [];
};

const onDay = (text: string, day: string, time = '12:00', zone = 'Z'): DateReading => {
  const moment = new Date(`${day}T${time}${zone.replace('UTC', 'Z')}`);
  return isCalendarDay(day) && day >= '1990' && day < '2100' && !Number.isNaN(moment.getTime())
    ? { day, instant: moment.toISOString() }
    : { problem: `${quoted(text)} is not a possible date` };
};

/** Reads a cell that is one date written in figures. Gives nothing for any other text. */
export const readFigures = (text: string, order: DateOrder | undefined): DateReading | undefined => {
  const iso = ISO.exec(text) ?? /^(20\d\d)(\d\d)(\d\d)$/.exec(text);
  if (iso) return onDay(text, dayOf(...iso.slice(1, 4)), iso[4], iso[5]);

  if (/^\d{10}(\d{3})?$/.test(text)) {
    const [day = '', time] = new Date(Number(text.padEnd(13, '0'))).toISOString().split(/[TZ]/);
    return onDay(text, day, time);
  }
  if (/^[45]\d{4}(\.\d+)?$/.test(text)) {
    return onDay(text, new Date(SPREADSHEET_EPOCH + Number(text) * DAY_MS).toISOString().slice(0, 10));
  }

  const [, first = '', separator, second = '', year] = NUMERIC.exec(text) ?? [];
  if (!year) return undefined;
  const evident = (Number(first) > 12 && 'dmy') || (Number(second) > 12 && 'mdy');
  const reading = evident || order || ((separator === '.' || Number(first) === Number(second)) && 'dmy');
  if (!reading) {
    return {
      problem: `${quoted(text)} could be day first or month first (write it as YYYY-MM-DD, or set the date order)`,
    };
  }
  const [month, day] = reading === 'dmy' ? [second, first] : [first, second];
  return onDay(text, dayOf(year.padStart(4, '20'), month, day));
};

/** Reads a cell that is one whole date, in figures or words. */
export const readDate = (text: string, order: DateOrder | undefined, today: string): DateReading => {
  const figures = readFigures(text, order);
  if (figures) return figures;
  const [mention] = datesIn(text.slice(0, 100), today);
  if (!mention?.hasYear) return { problem: `${quoted(text)} is not a date with a day, month and year` };
  const stamp = /\d:\d\d:\d\d (GMT|UTC|[+-]\d{4})$/.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(stamp)
    ? onDay(text, mention.day)
    : { day: mention.day, instant: new Date(stamp).toISOString() };
};
