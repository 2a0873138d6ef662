import type { Stage, TimelineEvent } from '@student-career/contract/tracker/tracked';

import type { Context } from '../platform/context';
import { toJson } from '../platform/database/tables';

const MAX_EVENTS = 100;

interface TimelineColumns {
  timeline: string;
  activeAt: string;
}

export const eventNow = (
  ctx: Context,
  event: TimelineEvent['event'],
  byOrganisation = false,
): TimelineEvent => ({
  event,
  at: ctx.now().toISOString(),
  byOrganisation,
});

/** The columns to set for one more event. Past the limit, the oldest after the first is dropped. */
export const withEvent = (timeline: TimelineEvent[], added: TimelineEvent): TimelineColumns => ({
  timeline: toJson([...timeline.slice(0, 1), ...timeline.slice(1).slice(2 - MAX_EVENTS), added]),
  activeAt: added.at,
});

/** The columns of an entry that has just been applied to. */
export const startingAt = (at: string): TimelineColumns & { stage: Stage; appliedAt: string } => ({
  ...withEvent([], { event: 'applied', at, byOrganisation: false }),
  stage: 'applied',
  appliedAt: at,
});
