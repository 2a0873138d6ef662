import { REMINDER_DAYS } from '@student-career/contract/discovery/saved';
import type { DeadlineReminder } from '@student-career/contract/discovery/saved';
import { DAY_MS, HOUR_MS } from '@student-career/contract/platform/time';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { InferResult } from 'kysely';

import { isOpenAt } from '../../catalogue/listings/expiry';
import { isProbablyClosed } from '../../catalogue/listings/staleness';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { addToDay, endOfDay, shifted } from '../../platform/local-time';
import { notify } from '../../platform/notifications/notify';

const REMINDER_HOUR = 9;
/** As many as a phone can schedule. */
const MOST_UPCOMING = 64;
/** The longest notice, the deadline's own day, and the 26 hours between the first time zone and the last. */
const HORIZON_MS = (REMINDER_DAYS[0] + 2) * DAY_MS;

/** Saved listings that are open, have a deadline and a reminder, and have not been applied to. */
const selectWaiting = (ctx: Context) =>
  ctx.db
    .selectFrom('savedListings as saved')
    .innerJoin('opportunities', 'opportunities.id', 'saved.opportunityId')
    .innerJoin('users', 'users.id', 'saved.userId')
    .select(['opportunities.id', 'title', 'deadline', 'deadlineRecurs'])
    .select(['saved.userId', 'savedAt', 'users.timeZone'])
    .select(sql<string>`(select name from organisations where id = opportunities.org_id)`.as('orgName'))
    .where(isOpenAt(ctx.now()))
    .where(sql<boolean>`not ${isProbablyClosed(ctx.now())}`)
    .where('remind', '=', true)
    .where('appliedAt', 'is', null)
    .where('deadline', 'is not', null)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('applications')
            .whereRef('applications.userId', '=', 'saved.userId')
            .whereRef('applications.opportunityId', '=', 'saved.opportunityId')
            .where('applications.status', '<>', 'withdrawn'),
        ),
      ),
    )
    .$narrowType<{ deadline: string }>();

type Waiting = InferResult<ReturnType<typeof selectWaiting>>[number];

/** Undefined for a listing that was saved after the last morning on which it could come. */
const reminderFor = (listing: Waiting): DeadlineReminder | undefined => {
  const { id, title, orgName, deadline, deadlineRecurs, savedAt, timeZone } = listing;
  for (const days of REMINDER_DAYS) {
    const at = shifted(endOfDay(addToDay(deadline, -days - 1), timeZone), REMINDER_HOUR * HOUR_MS);
    if (at <= savedAt) continue;
    const closes = `${deadlineRecurs ? 'Usually closes' : 'Closes'} on ${dayjs(deadline).format('dddd D MMMM')}`;
    return {
      title: `${title} at ${orgName}`,
      body: `${closes}. You have not applied yet.`,
      link: `/opportunities/${id}`,
      at,
    };
  }
  return undefined;
};

export const upcomingReminders = async (ctx: Context, userId: string): Promise<DeadlineReminder[]> => {
  const waiting = await selectWaiting(ctx)
    .where('saved.userId', '=', userId)
    .orderBy('deadline')
    .limit(MOST_UPCOMING)
    .execute();
  return waiting
    .flatMap((listing) => reminderFor(listing) ?? [])
    .filter(({ at }) => at > ctx.now().toISOString());
};

/** One notice for each deadline, so one that is moved is announced again. */
export const sendDueReminders = async (ctx: Context): Promise<void> => {
  const closing = await selectWaiting(ctx).where('expiresAt', '<=', shifted(ctx.now(), HORIZON_MS)).execute();
  const notices = closing.flatMap((listing) => {
    const reminder = reminderFor(listing);
    if (!reminder || reminder.at > ctx.now().toISOString()) return [];
    const { at, ...notice } = reminder;
    return { ...notice, userId: listing.userId, onceKey: `deadline ${listing.id} ${listing.deadline}` };
  });
  await inTransaction(ctx, (inside) => notify(inside, notices));
};
