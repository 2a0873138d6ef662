import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { choice, day, flag, id, instant, listOf, text } from '../platform/fields';
import type { Stage } from './tracked';

/** The ids of the Learn modules that the tracker leads to. */
export const MODULES = [
  'cv-module',
  'cover-notes-module',
  'interviews-module',
  'offers-module',
  'funding-module',
  'programs-module',
] as const;
export type ModuleId = (typeof MODULES)[number];

export const upcomingSchema = object({
  kind: choice(['interview', 'step', 'deadline', 'followUp']),
  /** The entry's id or, for a deadline, the saved listing's. */
  id,
  /** What is to be done. */
  action: text,
  title: text,
  organisation: text,
  /** In the account's time zone. Null for a follow-up, and past for a step that is overdue. */
  day: day.nullable(),
  /** When an interview starts. */
  startsAt: instant.nullable(),
  /** Null where there is no reminder to switch. An interview's is part of its conversation. */
  remind: flag.nullable(),
  module: choice(MODULES),
});

export type Upcoming = InferType<typeof upcomingSchema>;

/** The Learn module that helps with what comes next at each stage. */
export const STAGE_MODULES: Record<Stage, ModuleId> = {
  applied: 'interviews-module',
  assessment: 'interviews-module',
  interview: 'interviews-module',
  offer: 'offers-module',
  accepted: 'offers-module',
  rejected: 'cv-module',
  withdrawn: 'cv-module',
};

export const getComingUp = endpoint({
  method: 'GET',
  path: '/tracked/coming-up',
  summary: 'Interviews, next steps and saved deadlines by date, then suggested follow-ups',
  response: object({
    items: listOf(upcomingSchema),
    /** For the device to schedule. Those of deadlines are at /saved/reminders. */
    reminders: listOf(object({ title: text, body: text, link: text, at: instant })),
  }),
});
