import { object } from 'yup';
import type { InferType } from 'yup';
import { MAX_QUESTIONS, screeningAnswerSchema } from './screening';

import { listingSummarySchema } from '../catalogue/listings';
import type { ListingSummary } from '../catalogue/listings';
import { endpoint } from '../platform/endpoint';
import { choice, flag, id, instant, integer, listOf, text, typed } from '../platform/fields';
import { mediaSchema } from '../platform/media';
import { pageOf, pageQuery } from '../platform/paging';

export const MAX_COVER_NOTE_LENGTH = 2000;

/** The statuses that a listing's owner can set. */
export const ANSWERS = ['reviewed', 'accepted', 'rejected'] as const;
export const APPLICATION_STATUSES = ['submitted', ...ANSWERS, 'withdrawn'] as const;

export type Answer = (typeof ANSWERS)[number];
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

/** The private details that can go with an application. */
export const SHAREABLE = ['email', 'gpa', 'need'] as const;
export type Shareable = (typeof SHAREABLE)[number];

/** What applying to this listing shares, as it stands now. */
export const sharedBy = ({ kind, basis }: Pick<ListingSummary, 'kind' | 'basis'>): Shareable[] =>
  SHAREABLE.filter((detail) => detail !== 'need' || (kind === 'scholarship' && basis === 'need'));

export const applicationSchema = object({
  id,
  userId: id,
  opportunityId: id,
  coverNote: text,
  cvUrl: text.nullable(),
  answers: listOf(screeningAnswerSchema),
  /** All that was paid, the boost included. */
  coinCost: integer,
  boosted: flag,
  status: choice(APPLICATION_STATUSES),
  refunded: flag,
  /** Set while the deadline has passed and the listing has yet to close: the latest that the coins come back. */
  refundDueAt: instant.nullable(),
  /** What the applicant agreed to share. A later change to the listing adds nothing to it. */
  shared: listOf(choice(SHAREABLE)),
  /** Every status so far, oldest first. */
  timeline: listOf(object({ status: choice(APPLICATION_STATUSES), at: instant })),
  createdAt: instant,
  listing: listingSummarySchema,
});

export const applicationFormSchema = object({
  coverNote: typed('The cover note', MAX_COVER_NOTE_LENGTH).optional(),
  cvUrl: text.max(200).nullable().optional(),
  boosted: flag.optional(),
});

/** Today's applications. `limit` includes bought slots; it and `left` are null on the premium plan. */
export const allowanceSchema = object({ used: integer, limit: integer.nullable(), left: integer.nullable() });

export type Application = InferType<typeof applicationSchema>;
export type ApplicationForm = InferType<typeof applicationFormSchema>;
export type Allowance = InferType<typeof allowanceSchema>;

export const createApplication = endpoint({
  method: 'POST',
  path: '/applications',
  summary: 'Apply to a listing, paying in coins',
  body: applicationFormSchema.shape({
    opportunityId: id,
    answers: listOf(screeningAnswerSchema).max(MAX_QUESTIONS).optional(),
    /** False if the applicant was not told that their financial need would be shared. */
    sharesNeed: flag.optional(),
  }),
  response: applicationSchema,
});

export const listApplications = endpoint({
  method: 'GET',
  path: '/applications',
  summary: 'Your applications, newest first',
  query: pageQuery.shape({ boostable: flag.optional() }),
  response: pageOf(applicationSchema),
});

export const getApplication = endpoint({
  method: 'GET',
  path: '/applications/:id',
  summary: 'One of your applications',
  response: applicationSchema,
});

export const getApplyContext = endpoint({
  method: 'GET',
  path: '/applications/context',
  summary: 'What the Apply sheet shows before submitting: the balance, the daily count and the last CV',
  response: object({ coins: integer, allowance: allowanceSchema, lastCv: mediaSchema.nullable() }),
});

export const withdrawApplication = endpoint({
  method: 'POST',
  path: '/applications/:id/withdraw',
  summary: 'Withdraw a submitted application, for a refund',
  response: applicationSchema,
});

export const boostApplication = endpoint({
  method: 'POST',
  path: '/applications/:id/boost',
  summary: 'Redeem coins to boost a submitted application to an open listing',
  response: applicationSchema,
});

export const buyExtraSlot = endpoint({
  method: 'POST',
  path: '/applications/extra-slot',
  summary: 'Redeem coins for one more application today, on the free plan',
  /** The count that the buyer saw. If it has risen since, as it does at midnight, nothing is sold. */
  query: object({ limit: integer.optional(), left: integer.optional() }),
  response: allowanceSchema,
});

export const answerApplications = endpoint({
  method: 'POST',
  path: '/applications/answer',
  summary: "Set the status of applications to your organisation's listings",
  body: object({ ids: listOf(id).min(1).max(100), status: choice(ANSWERS) }),
  /** The applications that were left as they are, because their applicants had withdrawn. */
  response: object({ withdrawn: listOf(id) }),
});
