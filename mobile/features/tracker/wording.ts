import type { ModuleId } from '@student-career/contract/tracker/coming-up';
import type { Stage, TimelineEvent } from '@student-career/contract/tracker/tracked';
import dayjs from 'dayjs';

import { clockTime, daysUntil, shortDate } from '@/utils/wording/dates';

export const STAGE_LABELS: Record<Stage, string> = {
  applied: 'Applied',
  assessment: 'Assessment',
  interview: 'Interview',
  offer: 'Offer',
  accepted: 'Accepted',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
};

export const MODULE_LABELS: Record<ModuleId, string> = {
  'cv-module': 'Learn to sharpen your CV',
  'cover-notes-module': 'Learn to write a good note',
  'interviews-module': 'Learn to prepare for interviews',
  'offers-module': 'Learn to read an offer',
  'funding-module': 'Learn about paying for your studies',
  'programs-module': 'Learn to choose a program',
};

const EVENT_LABELS: Record<TimelineEvent['event'], string> = {
  ...STAGE_LABELS,
  accepted: 'You accepted the offer',
  reviewed: 'Reviewed',
  followedUp: 'You followed up',
};

export const eventLabel = ({ event, byOrganisation }: TimelineEvent, organisation: string): string =>
  byOrganisation
    ? `${EVENT_LABELS[event]} ${event === 'offer' ? 'from' : 'by'} ${organisation}`
    : EVENT_LABELS[event];

/** "Today", "Tomorrow" or "Mon 4 Jan". */
export const nearDay = (date: string): string =>
  ['Today', 'Tomorrow'][daysUntil(date)] ?? `${dayjs(date).format('ddd')} ${shortDate(date)}`;

/** "Mon 4 Jan, 14:00". */
export const dayAndTime = (moment: string): string => `${nearDay(moment)}, ${clockTime(moment)}`;

export const interviewLabel = (startsAt: string): string =>
  daysUntil(startsAt) < 0 ? `Interview was on ${shortDate(startsAt)}` : `Interview: ${dayAndTime(startsAt)}`;
