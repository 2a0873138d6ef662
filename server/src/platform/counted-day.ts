import { HOUR_MS } from '@student-career/contract/platform/time';

import { addToDay, endOfDay, localDay, shifted } from './local-time';

/** The day on which clocks go forward. */
const SHORTEST_DAY_MS = 23 * HOUR_MS;

/**
 * When a counted day that begins now ends: at the next local midnight that is a whole day after the last
 * one ended. A day's end is stored as it begins, so changing time zone can neither end it nor shorten the next.
 */
export const nextDayEnd = (now: Date, timeZone: string, lastEnd: string | undefined): string => {
  const today = localDay(now, timeZone);
  const midnight = endOfDay(today, timeZone);
  const tooSoon = lastEnd !== undefined && midnight < shifted(lastEnd, SHORTEST_DAY_MS);
  return tooSoon ? endOfDay(addToDay(today, 1), timeZone) : midnight;
};
