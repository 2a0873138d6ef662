import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { id, instant, integer, text } from '../platform/fields';
import { pageOf } from '../platform/paging';
import { MINUTE_MS } from '../platform/time';
import { position } from './messages';

export const REMINDER_LEAD_MS = 60 * MINUTE_MS;

/** A meeting whose time is settled. `id` and `seq` are its message's. */
export const bookedMeetingSchema = object({
  id,
  conversationId: id,
  seq: position,
  /** Set for an interview. */
  applicationId: id.nullable(),
  title: text,
  startsAt: instant,
  minutes: integer,
  place: text,
});

export type BookedMeeting = InferType<typeof bookedMeetingSchema>;

export const listMeetings = endpoint({
  method: 'GET',
  path: '/meetings',
  summary: 'Your next 100 booked meetings and interviews, soonest first',
  response: pageOf(bookedMeetingSchema),
});

export const settleMeeting = endpoint({
  method: 'PUT',
  path: '/messages/:id/meeting',
  summary: 'Book one of the proposed times, or another of them. Null calls the booking off',
  body: object({ slot: instant.nullable() }),
});
