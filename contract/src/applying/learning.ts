import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { choice, day, flag, id, instant, integer, listOf, text } from '../platform/fields';
import { pageOf } from '../platform/paging';

const ACTIVITY_TYPES = ['module', 'quiz', 'questionnaire', 'challenge'] as const;
export const ACTIVITY_TIERS = ['basic', 'advanced'] as const;

export const activitySummarySchema = object({
  /** A slug, such as `cv-quiz` or `daily-2027-01-06`. */
  id: text,
  type: choice(ACTIVITY_TYPES),
  tier: choice(ACTIVITY_TIERS),
  period: choice(['none', 'daily', 'monthly']),
  title: text,
  coinReward: integer,
  xpReward: integer,
  startsAt: day.nullable(),
  endsAt: day.nullable(),
  questionCount: integer,
  minutes: integer,
  /** Advanced, and the account is on the free plan. */
  locked: flag,
  /** The first attempt, which is the one that paid. */
  completed: object({ score: integer, coinsAwarded: integer }).nullable(),
});

/** The right answers are missing on purpose: they come with the attempt. */
export const activitySchema = activitySummarySchema.shape({
  /** A module's text, in Markdown. */
  reading: text.nullable(),
  questions: listOf(object({ text, options: listOf(text) })),
});

export const attemptSchema = object({
  id,
  userId: id,
  activityId: text,
  /** In percent. A questionnaire always scores 100. */
  score: integer,
  coinsAwarded: integer,
  xpAwarded: integer,
  isRetake: flag,
  /** The level that this attempt reached, if it reached a new one. */
  newLevel: integer.nullable(),
  completedAt: instant,
  /** One for each question. A questionnaire has no right answer, and gives advice on the chosen one. */
  review: listOf(object({ correctIndex: integer.nullable(), explanation: text })),
});

export type ActivitySummary = InferType<typeof activitySummarySchema>;
export type Activity = InferType<typeof activitySchema>;
export type Attempt = InferType<typeof attemptSchema>;

export const listActivities = endpoint({
  method: 'GET',
  path: '/activities',
  summary: 'The current challenges and every module, quiz and questionnaire, on one page',
  response: pageOf(activitySummarySchema),
});

export const getActivity = endpoint({
  method: 'GET',
  path: '/activities/:slug',
  summary: 'An activity with its text and questions',
  response: activitySchema,
});

export const createAttempt = endpoint({
  method: 'POST',
  path: '/activities/:slug/attempts',
  summary: 'Have answers marked, each given as the index of an option. The first attempt pays',
  body: object({ answers: listOf(integer.min(0)).max(100) }),
  response: attemptSchema,
});
