import dayjs from 'dayjs';

export const CALENDAR_MIME_TYPE = 'text/calendar';

export interface CalendarEvent {
  /** The same id replaces the event when its file is opened again. */
  id: string;
  title: string;
  description?: string;
  /** A whole day as YYYY-MM-DD, or two moments in ISO 8601. */
  when: { day: string } | { start: string; end: string };
}

const MAX_LINE_BYTES = 75;

const escaped = (text: string): string =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

const bytesIn = (character: string): number =>
  1 + [0x80, 0x800, 0x10000].filter((limit) => (character.codePointAt(0) ?? 0) >= limit).length;

/** A long line goes on after a break and a space, never in the middle of a character. */
const folded = (line: string): string => {
  let result = '';
  let used = 0;
  for (const character of line) {
    if (used + bytesIn(character) > MAX_LINE_BYTES) {
      result += '\r\n ';
      used = 1;
    }
    result += character;
    used += bytesIn(character);
  }
  return result;
};

const utc = (moment: string | Date): string => new Date(moment).toISOString().replace(/[-:]|\.\d+/g, '');

const timeLines = (when: CalendarEvent['when']): string[] =>
  'day' in when
    ? [
        `DTSTART;VALUE=DATE:${dayjs(when.day).format('YYYYMMDD')}`,
        `DTEND;VALUE=DATE:${dayjs(when.day).add(1, 'day').format('YYYYMMDD')}`,
      ]
    : [`DTSTART:${utc(when.start)}`, `DTEND:${utc(when.end)}`];

/** The text of an .ics file (RFC 5545) with one event. */
export const calendarFile = ({ id, title, description, when }: CalendarEvent, now = new Date()): string =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Student Career Platform//EN',
    'BEGIN:VEVENT',
    `UID:${escaped(id)}`,
    `DTSTAMP:${utc(now)}`,
    ...timeLines(when),
    `SUMMARY:${escaped(title)}`,
    ...(description ? [`DESCRIPTION:${escaped(description)}`] : []),
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map((line) => `${folded(line)}\r\n`)
    .join('');
