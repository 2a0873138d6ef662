import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { flag, id, instant, integer, text } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';
import { importReportSchema, uploadQuery } from './imports';

export const FEED_LIMITS = { bytes: 25 * 1024 * 1024, rows: 5000 } as const;
/** How many of a run's refused rows are kept with it. */
export const KEPT_REFUSALS = 50;

const runSchema = importReportSchema
  .pick(['created', 'updated', 'unchanged', 'duplicates', 'closed', 'refused'])
  .shape({
    at: instant,
    refusedCount: integer,
    /** Why it failed. */
    problem: text.nullable(),
  });

const sourceSchema = object({
  id,
  /** The operator's name for it, or that of the organisation whose own feed it is. */
  name: text,
  orgId: id.nullable(),
  /** How many listings it offers. */
  listings: integer,
  lastRun: runSchema.nullable(),
  /** When a run last succeeded. */
  confirmedAt: instant.nullable(),
  isQuiet: flag,
});

const feedSchema = object({ keyCreatedAt: instant.nullable(), source: sourceSchema.nullable() });

export type SourceRun = InferType<typeof runSchema>;
export type Source = InferType<typeof sourceSchema>;
export type Feed = InferType<typeof feedSchema>;

export const listSources = endpoint({
  method: 'GET',
  path: '/sources',
  summary: 'Every source of listings, with its last run',
  access: 'moderator',
  query: pageQuery,
  response: pageOf(sourceSchema),
});

export const getFeed = endpoint({
  method: 'GET',
  path: '/organisations/:id/feed',
  summary: "Your organisation's feed: whether it has a key, and its last run",
  response: feedSchema,
});

export const createFeedKey = endpoint({
  method: 'POST',
  path: '/organisations/:id/feed/key',
  summary: 'Make the key with which your own system pushes its feed. It is given once, and ends the last one',
  response: object({ key: text, createdAt: instant }),
});

export const revokeFeedKey = endpoint({
  method: 'DELETE',
  path: '/organisations/:id/feed/key',
  summary: "Revoke your organisation's key. Its listings stay",
});

export const pushFeed = endpoint({
  method: 'POST',
  path: '/feed',
  summary:
    'Send all that your organisation offers as one file (multipart/form-data), with its feed key as the bearer token',
  access: 'anyone',
  query: uploadQuery.shape({
    /** Takes the file although it looks cut, or closes most of the feed. */
    confirm: flag.optional(),
  }),
  response: importReportSchema,
});
