import type { MeetingAttachment } from '@student-career/contract/chat/attachments/meeting';
import dayjs from 'dayjs';

import { clockTime, deviceTimeZone, shortDate } from '@/utils/wording/dates';

/** Devices still report these zones by their cities' former names. */
const RENAMED_CITIES: Record<string, string> = {
  Asmera: 'Asmara',
  Calcutta: 'Kolkata',
  Enderbury: 'Kanton',
  Faeroe: 'Faroe',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Ponape: 'Pohnpei',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh City',
  Truk: 'Chuuk',
};

/** "New York time". */
export const zoneName = (zone = deviceTimeZone()): string => {
  // These names have the sign of their offset reversed.
  if (/^Etc\/GMT[+-]/.test(zone)) return `UTC${dayjs().format('Z')}`;
  const city = zone.replace(/.*\//, '').replaceAll('_', ' ');
  return `${RENAMED_CITIES[city] ?? city} time`;
};

export const endOf = ({ minutes }: MeetingAttachment, start: string): string =>
  dayjs(start).add(minutes, 'minute').toISOString();

export const hasPassed = (start: string): boolean => dayjs(start).isBefore(dayjs());

/** "Thu 7 Jan, 17:00–17:30". */
export const slotLabel = (meeting: MeetingAttachment, start: string): string =>
  `${dayjs(start).format('ddd')} ${shortDate(start)}, ${clockTime(start)}–${clockTime(endOf(meeting, start))}`;
