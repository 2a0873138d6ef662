import dayjs from 'dayjs';
import type { ConfigType } from 'dayjs';

import { plural } from '@/utils/wording/words';

// A calendar day (YYYY-MM-DD) is read as local midnight, so every viewer sees the same date.

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const today = (): string => dayjs().format('YYYY-MM-DD');

/** Calendar days from today; negative in the past. */
export const daysUntil = (date: ConfigType): number =>
  dayjs(date).startOf('day').diff(dayjs().startOf('day'), 'day');

const withYear = (date: ConfigType, format: string): string =>
  dayjs(date).format(dayjs(date).isSame(dayjs(), 'year') ? format : `${format} YYYY`);

/** "9 January", with the year when it is not this one. */
export const longDate = (date: ConfigType): string => withYear(date, 'D MMMM');

/** "9 Jan", with the year when it is not this one. */
export const shortDate = (date: ConfigType): string => withYear(date, 'D MMM');

export const clockTime = (moment: ConfigType): string => dayjs(moment).format('H:mm');

/** "today", "tomorrow", "in 3 days", "2 days ago", and past a fortnight "on 9 Jan". */
export const relativeDay = (date: ConfigType): string => {
  const days = daysUntil(date);
  if (Math.abs(days) > 14) return `on ${shortDate(date)}`;
  return ['yesterday', 'today', 'tomorrow'][days + 1] ?? (days > 0 ? `in ${days} days` : `${-days} days ago`);
};

/** "just now", "5 minutes ago", "2 hours ago", then as `relativeDay`. */
export const timeAgo = (moment: ConfigType): string => {
  const minutes = dayjs().diff(moment, 'minute');
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${plural(minutes, 'minute')} ago`;
  return minutes < 24 * 60 ? `${plural(Math.floor(minutes / 60), 'hour')} ago` : relativeDay(moment);
};

/** For the corner of a row: "9:41" today, "Mon" within a week, then "28 Dec". */
export const rowTime = (moment: ConfigType): string => {
  const days = daysUntil(moment);
  if (days === 0) return clockTime(moment);
  return days < 0 && days > -7 ? dayjs(moment).format('ddd') : shortDate(moment);
};

/** "Today", "Yesterday" or "Monday 4 January". */
export const dayHeading = (date: ConfigType): string =>
  ['Today', 'Yesterday'][-daysUntil(date)] ?? withYear(date, 'dddd D MMMM');

/** "January" for 1, or "Jan" with the format 'MMM'. */
export const monthName = (month: number, format = 'MMMM'): string =>
  dayjs(new Date(2000, month - 1)).format(format);
