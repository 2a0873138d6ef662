import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const DAY_FORMAT = 'YYYY-MM-DD';

/** The calendar day that it is in `zone` at `moment`. */
export const localDay = (moment: Date, zone: string): string => dayjs(moment).tz(zone).format(DAY_FORMAT);

export const addToDay = (day: string, count: number, unit: 'day' | 'month' | 'year' = 'day'): string =>
  dayjs.utc(day).add(count, unit).format(DAY_FORMAT);

/** Working out a zone's offset is slow, and an import asks about the same few days again and again. */
const dayEnds = new Map<string, string>();
const MAX_DAY_ENDS = 10_000;

/** The first moment after `day` in `zone`, as ISO text like the database's, which compares in time order. */
export const endOfDay = (day: string, zone: string): string => {
  if (dayEnds.size >= MAX_DAY_ENDS) dayEnds.clear();
  const end = dayEnds.get(day + zone) ?? new Date(dayjs.tz(addToDay(day, 1), zone).valueOf()).toISOString();
  dayEnds.set(day + zone, end);
  return end;
};

export const shifted = (moment: Date | string, milliseconds: number): string =>
  new Date(new Date(moment).getTime() + milliseconds).toISOString();
