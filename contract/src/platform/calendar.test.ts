import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calendarFile } from './calendar';

const NOW = new Date('2027-01-06T12:00:00.123Z');
const linesOf = (file: string) => file.replaceAll('\r\n ', '').split('\r\n');

test('a deadline is a whole day, which ends on the next', () => {
  const file = calendarFile(
    { id: 'a', title: 'R&D; data, C:\\x\nEND:VEVENT', when: { day: '2027-12-31' } },
    NOW,
  );
  expect(linesOf(file)).toEqual(
    expect.arrayContaining([
      'UID:a',
      'DTSTAMP:20270106T120000Z',
      'DTSTART;VALUE=DATE:20271231',
      'DTEND;VALUE=DATE:20280101',
      String.raw`SUMMARY:R&D\; data\, C:\\x\nEND:VEVENT`,
    ]),
  );
});

test('a moved event has its place and a higher sequence number', () => {
  const event = {
    id: 'a',
    sequence: 2,
    title: 'Interview',
    location: 'Hall 4, Leeds',
    when: { day: '2027-01-09' },
  };
  expect(linesOf(calendarFile(event))).toEqual(
    expect.arrayContaining(['SEQUENCE:2', String.raw`LOCATION:Hall 4\, Leeds`]),
  );
});

test('times are written in UTC', () => {
  const when = { start: '2027-01-07T17:00:00+01:00', end: '2027-01-07T17:30:00+01:00' };
  expect(calendarFile({ id: 'a', title: 'Interview', when })).toContain(
    'DTSTART:20270107T160000Z\r\nDTEND:20270107T163000Z',
  );
});

test('any text stays one property, in lines of 75 bytes that split no character', () => {
  const unit = fc.constantFrom('a', 'é', '語', '🎓', '\r', '\n', '\\', ';', ' ', '\u0000');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (title) => {
      const file = calendarFile({ id: 'a', title, when: { day: '2027-01-09' } });
      for (const line of file.split('\r\n')) {
        expect(encodeURIComponent(line).replace(/%../g, '.').length).toBeLessThanOrEqual(75);
        expect(line).not.toMatch(/\p{Cc}/u);
      }
      expect(linesOf(file)).toHaveLength(
        linesOf(calendarFile({ id: 'a', title: 'A', when: { day: '2027-01-09' } })).length,
      );
    }),
  );
});
