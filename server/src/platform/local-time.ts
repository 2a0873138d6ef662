import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';

dayjs.extend(utc);
dayjs.extend(timezone);

const DAY_FORMAT = 'YYYY-MM-DD';

/** The calendar day that it is in `zone` at `moment`. */
export const localDay = (moment: Date, zone: string): string => dayjs(moment).tz(zone).format(DAY_FORMAT);

export const addToDay = (day: string, count: number, unit: 'day' | 'month' | 'year' = 'day'): string =>
  dayjs.utc(day).add(count, unit).format(DAY_FORMAT);

/** Working out a zone's offset is slow, and an import asks about the same few days again and again. */
const dayEnds = new LRUCache<string, string, { day: string; zone: string }>({
  max: 10_000,
  memoMethod: (_key, _stale, { context: { day, zone } }) =>
    new Date(dayjs.tz(addToDay(day, 1), zone).valueOf()).toISOString(),
});

/** The first moment after `day` in `zone`, as ISO text like the database's, which compares in time order. */
export const endOfDay = (day: string, zone: string): string =>
  dayEnds.memo(day + zone, { context: { day, zone } });

export const shifted = (moment: Date | string, milliseconds: number): string =>
  new Date(new Date(moment).getTime() + milliseconds).toISOString();

/** "Thursday 7 January at 17:00". */
export const localMoment = (moment: Date | string, zone: string): string =>
  dayjs(moment).tz(zone).format('dddd D MMMM [at] H:mm');
