import type { ResponseOf } from '@student-career/contract/platform/endpoint';
import { HOUR_MS } from '@student-career/contract/platform/time';
import type { getComingUp } from '@student-career/contract/tracker/coming-up';
import { ENDED_STAGES } from '@student-career/contract/tracker/tracked';
import type { InferResult } from 'kysely';

import { inTransaction } from '../platform/context';
import type { Context } from '../platform/context';
import { addToDay, endOfDay, localDay, shifted } from '../platform/local-time';
import { notify } from '../platform/notifications/notify';

type Reminder = ResponseOf<typeof getComingUp>['reminders'][number];

const REMINDER_HOUR = 9;
/** As many as a phone can schedule. */
const MOST_UPCOMING = 64;

const utcDay = (ctx: Context, daysAhead: number): string => addToDay(localDay(ctx.now(), 'UTC'), daysAhead);

/** Steps with a reminder, from the earliest day that it is anywhere on Earth. */
const selectSteps = (ctx: Context) =>
  ctx.db
    .selectFrom('tracked')
    .innerJoin('users', 'users.id', 'tracked.userId')
    .select(['tracked.id', 'userId', 'title', 'organisation', 'nextStep', 'nextStepOn', 'timeZone'])
    .where('remind', '=', true)
    .where('stage', 'not in', ENDED_STAGES)
    .where('nextStepOn', '>=', utcDay(ctx, -1))
    .$narrowType<{ nextStepOn: string }>();

type Step = InferResult<ReturnType<typeof selectSteps>>[number];

const reminderOf = ({ id, title, organisation, nextStep, nextStepOn, timeZone }: Step): Reminder => ({
  title: `Today: ${nextStep || 'your next step'}`,
  body: `${title} at ${organisation}`,
  link: `/applications/${id}`,
  at: shifted(endOfDay(addToDay(nextStepOn, -1), timeZone), REMINDER_HOUR * HOUR_MS),
});

export const upcomingReminders = async (ctx: Context, userId: string): Promise<Reminder[]> => {
  const steps = await selectSteps(ctx)
    .where('userId', '=', userId)
    .orderBy('nextStepOn')
    .limit(MOST_UPCOMING)
    .execute();
  return steps.map(reminderOf).filter(({ at }) => at > ctx.now().toISOString());
};

/** One notice on the morning of each step's day, so a step that is moved is announced again. */
export const sendStepReminders = async (ctx: Context): Promise<void> => {
  const steps = await selectSteps(ctx).where('nextStepOn', '<=', utcDay(ctx, 1)).execute();
  const notices = steps.flatMap((step) => {
    const { at, ...notice } = reminderOf(step);
    const isDue = at <= ctx.now().toISOString() && localDay(ctx.now(), step.timeZone) === step.nextStepOn;
    return isDue ? { ...notice, userId: step.userId, onceKey: `step ${step.id} ${step.nextStepOn}` } : [];
  });
  await inTransaction(ctx, (inside) => notify(inside, notices));
};
