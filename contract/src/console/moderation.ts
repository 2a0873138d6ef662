import { object } from 'yup';
import type { InferType } from 'yup';

import { personSchema } from '../people/accounts';
import { endpoint } from '../platform/endpoint';
import { choice, flag, id, instant, integer, listOf, text, typed } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';
import { claimSchema } from './claims';
import { MAX_REASON_LENGTH, REPORT_TARGETS } from './reports';

/** `suspend` also hides what was reported. `dismiss` brings back what reports alone had hidden. */
export const VERDICTS = ['hide', 'dismiss', 'suspend'] as const;
export const MODERATION_ACTIONS = [
  'approve',
  'reject',
  ...VERDICTS,
  'restore',
  'unsuspend',
  'merge',
] as const;

export type Verdict = (typeof VERDICTS)[number];
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** The person concerned is told the reason. */
export const reasonFormSchema = object({
  reason: typed('The reason', MAX_REASON_LENGTH).required('Give a reason'),
});

export const waitingClaimSchema = claimSchema.pick(['id', 'evidenceUrl', 'createdAt']).shape({
  claimant: personSchema,
  email: text.nullable(),
  /** What approving hands over: the claimed page or, where its name was published meanwhile, that one. */
  organisation: object({
    id,
    name: text,
    country: text.nullable(),
    website: text.nullable(),
    isNew: flag,
    owners: integer,
  }),
});

const snapshotSchema = object({ title: text, text, mediaUrls: listOf(text), link: text.nullable() });

const reportedSchema = object({
  /** Of its first report. */
  id,
  targetType: choice(REPORT_TARGETS),
  author: personSchema.nullable(),
  createdAt: instant,
});

/** All the open reports about one thing. */
export const reportCaseSchema = reportedSchema.shape({
  count: integer,
  reasons: listOf(text),
  /** What the reporters saw. There are several if it was edited between their reports. */
  versions: listOf(snapshotSchema),
  /** Enough people have reported it to hide it until this is decided. */
  autoHidden: flag,
});

export const takedownSchema = reportedSchema.shape({ title: text, text });

export const suspensionSchema = personSchema.shape({ suspendedAt: instant });

export const logEntrySchema = object({
  id,
  action: choice(MODERATION_ACTIONS),
  /** Either name is null once that account is deleted, and the second also where nobody was concerned. */
  moderatorName: text.nullable(),
  personName: text.nullable(),
  /** The organisation's name, or the type of what was reported. */
  subject: text.nullable(),
  reason: text.nullable(),
  createdAt: instant,
});

export type WaitingClaim = InferType<typeof waitingClaimSchema>;
export type ReportCase = InferType<typeof reportCaseSchema>;
export type Takedown = InferType<typeof takedownSchema>;
export type Suspension = InferType<typeof suspensionSchema>;
export type LogEntry = InferType<typeof logEntrySchema>;

const READ = { method: 'GET', access: 'moderator', query: pageQuery } as const;
const DECIDE = { method: 'POST', access: 'moderator' } as const;

export const listWaitingClaims = endpoint({
  ...READ,
  path: '/moderation/verification-requests',
  summary: 'Claims that wait for a decision, oldest first',
  response: pageOf(waitingClaimSchema),
});

export const approveClaim = endpoint({
  ...DECIDE,
  path: '/moderation/verification-requests/:id/approve',
  summary: 'Make the claimant a verified owner of the organisation that the queue showed',
  body: object({ orgId: id }),
});

export const rejectClaim = endpoint({
  ...DECIDE,
  path: '/moderation/verification-requests/:id/reject',
  summary: 'Reject a claim. The claimant keeps their drafts and can claim again',
  body: reasonFormSchema,
});

export const listReportCases = endpoint({
  ...READ,
  path: '/moderation/reports',
  summary: 'What has open reports, oldest first',
  response: pageOf(reportCaseSchema),
});

export const decideReport = endpoint({
  ...DECIDE,
  path: '/moderation/reports/:id/decide',
  summary: 'Resolve every open report about the thing that this one names',
  body: object({
    verdict: choice(VERDICTS),
    reason: typed('The reason', MAX_REASON_LENGTH)
      .optional()
      .when('verdict', ([verdict], reason) =>
        verdict === 'dismiss' ? reason : reason.required('Give a reason'),
      ),
  }),
});

export const listTakedowns = endpoint({
  ...READ,
  path: '/moderation/hidden',
  summary: 'What moderators have hidden, newest first',
  response: pageOf(takedownSchema),
});

export const restoreTakedown = endpoint({
  ...DECIDE,
  path: '/moderation/hidden/:id/restore',
  summary: 'Show it again',
});

export const listSuspensions = endpoint({
  ...READ,
  path: '/moderation/suspensions',
  summary: 'Suspended accounts, newest first',
  response: pageOf(suspensionSchema),
});

export const liftSuspension = endpoint({
  ...DECIDE,
  path: '/moderation/suspensions/:userId/lift',
  summary: 'Let an account sign in again. It must claim its organisations anew',
});

export const mergeOrganisation = endpoint({
  ...DECIDE,
  path: '/moderation/organisations/:id/merge',
  summary: "Merge a duplicate page into a university's, which gets its listings and owners",
  body: object({ intoId: id }),
});

export const listModerationLog = endpoint({
  ...READ,
  path: '/moderation/log',
  summary: 'Who decided what, newest first',
  response: pageOf(logEntrySchema),
});
