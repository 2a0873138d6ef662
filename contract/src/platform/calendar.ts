import ical from 'ical-generator';

import { DAY_MS } from './time';

export const CALENDAR_MIME_TYPE = 'text/calendar';

export interface CalendarEvent {
  /** The same id replaces the event when its file is opened again. */
  id: string;
  /** Rises with each change. A calendar ignores a copy that is no newer than the one it has. */
  sequence?: number;
  title: string;
  description?: string;
  location?: string;
  /** A whole day as YYYY-MM-DD, or two moments in ISO 8601. */
  when: { day: string } | { start: string; end: string };
}

/** The format allows no control character but the line break. */
const printable = (text = ''): string => text.replace(/\r\n?/g, '\n').replace(/[^\n\P{Cc}]/gu, ' ');

const timesOf = (when: CalendarEvent['when']): { start: Date; end: Date; allDay: boolean } =>
  'day' in when
    ? { start: new Date(when.day), end: new Date(Date.parse(when.day) + DAY_MS), allDay: true }
    : { start: new Date(when.start), end: new Date(when.end), allDay: false };

/** The text of an .ics file (RFC 5545) with one event. */
export const calendarFile = (event: CalendarEvent, now = new Date()): string => {
  const calendar = ical({ prodId: { company: 'Student Career', product: 'App', language: 'EN' } });
  calendar.createEvent({
    ...timesOf(event.when),
    id: event.id,
    sequence: event.sequence ?? 0,
    stamp: now,
    summary: printable(event.title),
    description: printable(event.description) || null,
    location: printable(event.location) || null,
  });
  return `${calendar.toString()}\r\n`;
};
