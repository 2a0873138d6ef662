import { object } from 'yup';
import type { InferType } from 'yup';

import { listingSummarySchema } from '../catalogue/listings';
import { endpoint } from '../platform/endpoint';
import { choice, flag, instant, listOf, text, typed } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_SAVED_LISTINGS = 1000;
export const MAX_SIDE_BY_SIDE = 3;
/** A reminder comes on the morning of the first of these days before the deadline that is still ahead. */
export const REMINDER_DAYS = [3, 1] as const;
export const SAVED_GROUPS = ['all', 'jobs', 'study', 'applied'] as const;

/** What a person keeps with a saved listing. Nobody else ever sees it. */
export const trackingSchema = object({
  note: typed('The note', MAX_NOTE_LENGTH),
  remind: flag,
  /** When it was marked as applied to on the organisation's own site. */
  appliedAt: instant.nullable(),
});

export const savedListingSchema = listingSummarySchema.concat(trackingSchema).shape({
  /** Its owner unpublished it. It does not open, and has only its title, kind and organisation. */
  unlisted: flag,
});

export const reminderSchema = object({ title: text, body: text, link: text, at: instant });

export type Tracking = InferType<typeof trackingSchema>;
export type SavedListing = InferType<typeof savedListingSchema>;
export type SavedGroup = (typeof SAVED_GROUPS)[number];
export type DeadlineReminder = InferType<typeof reminderSchema>;

export const listSaved = endpoint({
  method: 'GET',
  path: '/saved',
  summary:
    'Saved listings: the soonest deadline first, then those with none, then those that ran out or were unpublished',
  query: pageQuery.shape({ group: choice(SAVED_GROUPS).default('all') }),
  response: pageOf(savedListingSchema),
});

export const saveListing = endpoint({
  method: 'PUT',
  path: '/saved/:id',
  summary: 'Save a listing, and change any of what is kept with it',
  body: trackingSchema.partial(),
});

export const unsaveListing = endpoint({
  method: 'DELETE',
  path: '/saved/:id',
  summary: 'Remove a saved listing. The answer has what was kept with it, for Undo',
  response: object({ removed: trackingSchema.nullable() }),
});

export const listReminders = endpoint({
  method: 'GET',
  path: '/saved/reminders',
  summary: 'The next deadline reminders, for the device to schedule',
  response: object({ items: listOf(reminderSchema) }),
});

export const markSeen = endpoint({
  method: 'PUT',
  path: '/opportunities/:id/seen',
  summary: 'Record that a listing was opened',
});
