import { DAY_MS } from '@student-career/contract/platform/time';
import { DAYS_BEFORE_FOLLOW_UP } from '@student-career/contract/tracker/tracked';
import { sql } from 'kysely';

import type { Context } from '../platform/context';
import { probe } from '../platform/database/conditions';
import type { Condition } from '../platform/database/conditions';
import { shifted } from '../platform/local-time';

/**
 * Whether a row of `tracked` is waiting, with no step planned, and has been silent for two weeks. For an
 * application made here, an interview or a message to or from the organisation also breaks the silence.
 */
export const needsFollowUp = (ctx: Context): Condition => {
  const since = shifted(ctx.now(), -DAYS_BEFORE_FOLLOW_UP * DAY_MS);
  const interviews = sql`from booked_meetings where booked_meetings.application_id = tracked.id and starts_at > ${since}`;
  const messages = sql`from applications
    join organisation_owners as owners on owners.org_id = received_by
    join conversations on pair = least(owners.user_id, tracked.user_id) || ' ' || greatest(owners.user_id, tracked.user_id)
    where applications.id = tracked.id and position > 0 and conversations.active_at > ${since}`;
  const closedUnread = sql`from applications where applications.id = tracked.id and refunded`;
  return sql`(stage in ('applied', 'assessment', 'interview') and tracked.active_at <= ${since}
    and (next_step_on is null or next_step_on < ${since.slice(0, 10)})
    and (source <> 'here' or not (${probe(closedUnread)} or ${probe(interviews)} or ${probe(messages)})))`;
};
