import { object } from 'yup';
import type { InferType } from 'yup';

import { applicationSchema } from '../applying/applications';
import { previousValues } from '../platform/changes';
import { endpoint } from '../platform/endpoint';
import { choice, day, flag, id, instant, integer, listOf, text, typed, webAddress } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';

export const MAX_ENTRIES = 5000;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_POSTING_LENGTH = 20_000;
export const DAYS_BEFORE_FOLLOW_UP = 14;

export const STAGES = [
  'applied',
  'assessment',
  'interview',
  'offer',
  'accepted',
  'rejected',
  'withdrawn',
] as const;
export type Stage = (typeof STAGES)[number];
/** Nothing is coming up for an entry at one of these. */
export const ENDED_STAGES: readonly Stage[] = ['rejected', 'withdrawn'];

/** `reviewed` is the organisation's status, which changes no stage. */
const EVENTS = [...STAGES, 'reviewed', 'followedUp'] as const;

export const timelineEventSchema = object({ event: choice(EVENTS), at: instant, byOrganisation: flag });

/** People leave out the scheme, as in "www.example.org/jobs". */
const toAddress = (value: unknown): unknown =>
  typeof value === 'string' && /^[\w-]+(\.[\w-]+)+(\/|$)/.test(value)
    ? `https://${value}`
    : value === ''
      ? null
      : value;

/** What describes a job found elsewhere. Other entries take it from their listing. */
export const ownEntrySchema = object({
  title: typed('The title', 200).required('Enter the title'),
  organisation: typed('The organisation', 200).required('Enter the organisation'),
  url: webAddress('The link').transform(toAddress).nullable().optional(),
  posting: typed('The posting', MAX_POSTING_LENGTH).optional(),
});

/** What its owner keeps with an entry of any sort. */
export const progressSchema = object({
  stage: choice(STAGES),
  notes: typed('The notes', MAX_NOTES_LENGTH),
  /** Fixed for an application made here. */
  cvUrl: text.max(200).nullable(),
  nextStep: typed('The next step', 200),
  nextStepOn: day.nullable(),
  /** Of the next step, on the morning of its day. */
  remind: flag,
});

export const interviewSchema = object({
  id,
  conversationId: id,
  startsAt: instant,
  minutes: integer,
  place: text,
});

export const entrySchema = progressSchema.shape({
  /** For an application made here, the application's id. */
  id,
  /** Applied to here, a listing marked as applied, or an entry of one's own. */
  source: choice(['here', 'marked', 'own']),
  listingId: id.nullable(),
  title: text,
  organisation: text,
  logoUrl: text.nullable(),
  url: text.nullable(),
  appliedAt: instant,
  /** Oldest first. */
  timeline: listOf(timelineEventSchema),
  /** Booked in chat, soonest first. */
  interviews: listOf(interviewSchema),
  /** Nothing has happened for two weeks, and nothing is planned. */
  needsFollowUp: flag,
  application: applicationSchema
    .pick(['status', 'boosted', 'coinCost', 'refunded', 'refundDueAt'])
    .nullable()
    .defined(),
});

/** The posting is Markdown from a listing, and plain text in an entry of one's own. */
export const fullEntrySchema = entrySchema.shape({ posting: text });

export type TimelineEvent = InferType<typeof timelineEventSchema>;
export type BookedInterview = InferType<typeof interviewSchema>;
export type Entry = InferType<typeof entrySchema>;
export type FullEntry = InferType<typeof fullEntrySchema>;

export const listTracked = endpoint({
  method: 'GET',
  path: '/tracked',
  summary: 'Every application of yours, wherever it was made: by stage, offers first, then the newest',
  query: pageQuery.shape({ stage: choice(STAGES).optional() }),
  response: pageOf(entrySchema).shape({ counts: listOf(object({ stage: choice(STAGES), count: integer })) }),
});

export const getTracked = endpoint({
  method: 'GET',
  path: '/tracked/:id',
  summary: "One entry, with its posting's text",
  response: fullEntrySchema,
});

export const createTracked = endpoint({
  method: 'POST',
  path: '/tracked',
  summary: 'Add an application that was made elsewhere. It is private, and costs no coins',
  body: ownEntrySchema.concat(progressSchema.partial()).shape({ appliedOn: day.nullable().optional() }),
  response: fullEntrySchema,
});

export const updateTracked = endpoint({
  method: 'PATCH',
  path: '/tracked/:id',
  summary: 'Change what is given. A change of stage never withdraws or refunds an application',
  body: ownEntrySchema.concat(progressSchema).partial().shape({
    /** True adds a follow-up to the timeline, which starts the two weeks again. */
    followedUp: flag.optional(),
    previous: previousValues,
  }),
  response: fullEntrySchema,
});

export const deleteTracked = endpoint({
  method: 'DELETE',
  path: '/tracked/:id',
  summary: 'Remove an entry. An application made here must have been withdrawn',
});

export const exportTracked = endpoint({
  method: 'GET',
  path: '/tracked/export',
  summary: 'Every entry as CSV, in which no cell can run as a formula',
  response: object({ csv: text }),
});
