import type { ListingKind } from '@student-career/contract/catalogue/listings';
import { STAGE_MODULES } from '@student-career/contract/tracker/coming-up';
import type { ModuleId, Upcoming } from '@student-career/contract/tracker/coming-up';
import { DAYS_BEFORE_FOLLOW_UP, ENDED_STAGES } from '@student-career/contract/tracker/tracked';
import { sql } from 'kysely';

import { isOpenAt } from '../catalogue/listings/expiry';
import { markedBy } from '../catalogue/listings/marks';
import type { Account } from '../people/accounts/tables';
import type { Context } from '../platform/context';
import { probe } from '../platform/database/conditions';
import { addToDay, localDay } from '../platform/local-time';
import { needsFollowUp } from './follow-up';

const MOST_OF_A_KIND = 20;
const MOST_FOLLOW_UPS = 3;
const DEADLINE_DAYS_AHEAD = 14;
/** An overdue step stays until a follow-up is suggested in its place. */
const OVERDUE_DAYS = DAYS_BEFORE_FOLLOW_UP;

const DEADLINE_MODULES: Record<ListingKind, ModuleId> = {
  job: 'cover-notes-module',
  internship: 'cover-notes-module',
  program: 'programs-module',
  scholarship: 'funding-module',
};

const selectEntries = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('tracked')
    .select(['tracked.id', 'tracked.title', 'organisation'])
    .where('tracked.userId', '=', userId);

const readInterviews = async (ctx: Context, { id, timeZone }: Account): Promise<Upcoming[]> => {
  const rows = await selectEntries(ctx, id)
    .innerJoin('bookedMeetings as meetings', 'meetings.applicationId', 'tracked.id')
    .select('startsAt')
    .where(sql<boolean>`starts_at + make_interval(mins => minutes) > ${ctx.now()}`)
    .where('stage', 'not in', ENDED_STAGES)
    .orderBy('startsAt')
    .limit(MOST_OF_A_KIND)
    .execute();
  return rows.map((row) => ({
    ...row,
    kind: 'interview',
    action: 'Interview',
    day: localDay(new Date(row.startsAt), timeZone),
    remind: null,
    module: STAGE_MODULES.interview,
  }));
};

const readSteps = async (ctx: Context, userId: string, today: string): Promise<Upcoming[]> => {
  const rows = await selectEntries(ctx, userId)
    .select(['nextStep', 'nextStepOn as day', 'stage', 'remind'])
    .where('nextStepOn', '>=', addToDay(today, -OVERDUE_DAYS))
    .where('stage', 'not in', ENDED_STAGES)
    .orderBy('nextStepOn')
    .limit(MOST_OF_A_KIND)
    .execute();
  return rows.map(({ nextStep, stage, ...row }) => ({
    ...row,
    kind: 'step',
    action: nextStep || 'Next step',
    startsAt: null,
    module: STAGE_MODULES[stage],
  }));
};

const readDeadlines = async (ctx: Context, userId: string, today: string): Promise<Upcoming[]> => {
  const rows = await ctx.db
    .selectFrom('savedListings as saved')
    .innerJoin('opportunities', 'opportunities.id', 'saved.opportunityId')
    .select(['opportunities.id', 'title', 'kind', 'deadline as day', 'deadlineRecurs', 'remind'])
    .select(sql<string>`(select name from organisations where id = opportunities.org_id)`.as('organisation'))
    .where('saved.userId', '=', userId)
    .where(isOpenAt(ctx.now()))
    .where('deadline', '<=', addToDay(today, DEADLINE_DAYS_AHEAD))
    .where((eb) =>
      eb.not(probe(sql`from ${markedBy(userId, 'applied')} where opportunity_id = opportunities.id`)),
    )
    .orderBy('deadline')
    .limit(MOST_OF_A_KIND)
    .execute();
  return rows.map(({ kind, deadlineRecurs, ...row }) => ({
    ...row,
    kind: 'deadline',
    action: deadlineRecurs ? 'Usual deadline' : 'Deadline',
    startsAt: null,
    module: DEADLINE_MODULES[kind],
  }));
};

const readFollowUps = async (ctx: Context, userId: string): Promise<Upcoming[]> => {
  const rows = await selectEntries(ctx, userId)
    .where(needsFollowUp(ctx))
    .orderBy('activeAt', 'desc')
    .limit(MOST_FOLLOW_UPS)
    .execute();
  return rows.map((row) => ({
    ...row,
    kind: 'followUp',
    action: 'Follow up',
    day: null,
    startsAt: null,
    remind: null,
    module: 'cover-notes-module',
  }));
};

export const readComingUp = async (ctx: Context, account: Account): Promise<Upcoming[]> => {
  const today = localDay(ctx.now(), account.timeZone);
  const [followUps, ...dated] = await Promise.all([
    readFollowUps(ctx, account.id),
    readInterviews(ctx, account),
    readSteps(ctx, account.id, today),
    readDeadlines(ctx, account.id, today),
  ]);
  return [...dated.flat().sort((a, b) => String(a.day).localeCompare(String(b.day))), ...followUps];
};
