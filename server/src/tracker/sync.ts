// Keeps entries in step with what happens elsewhere in the app.
import { ANSWERS } from '@student-career/contract/applying/applications';
import type { ApplicationStatus } from '@student-career/contract/applying/applications';
import type { Stage, TimelineEvent } from '@student-career/contract/tracker/tracked';
import { sql } from 'kysely';

import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { refuseTooMany } from './limit';
import { eventNow, startingAt, withEvent } from './timeline';

/** What an entry keeps of its listing, which can later change, close or be hidden. */
const copyOfListing = (ctx: Context, id: string) =>
  ctx.db
    .selectFrom('opportunities')
    .innerJoin('organisations', 'organisations.id', 'opportunities.orgId')
    .select(['opportunities.id as opportunityId', 'title', 'name as organisation', 'applyUrl as url'])
    .select(
      sql<string>`concat_ws(E'\\n\\n', nullif(description, ''), nullif(opportunities.requirements, ''))`.as(
        'posting',
      ),
    )
    .where('opportunities.id', '=', id)
    .executeTakeFirstOrThrow();

const STATUS_EVENTS: Record<ApplicationStatus, Stage | 'reviewed'> = {
  submitted: 'applied',
  reviewed: 'reviewed',
  // The organisation's yes is an offer. Accepting it is the student's step.
  accepted: 'offer',
  rejected: 'rejected',
  withdrawn: 'withdrawn',
};

const stageAfter = (event: Stage | 'reviewed', stage: Stage, timeline: TimelineEvent[]): Stage => {
  if (event === 'offer' && stage === 'accepted') return stage;
  if (event !== 'reviewed') return event;
  const undoesDecision =
    ['offer', 'rejected'].includes(stage) &&
    timeline.findLast((past) => past.event === stage)?.byOrganisation;
  return undoesDecision ? 'applied' : stage;
};

export const followApplications = async (ctx: Context, ids: string[]): Promise<void> => {
  const entries = await ctx.db
    .selectFrom('tracked')
    .select(['id', 'stage', 'timeline'])
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const applications = await ctx.db
    .selectFrom('applications')
    .select(['id', 'userId', 'opportunityId', 'status', 'cvUrl', 'createdAt'])
    .where(isAnyOf('id', ids))
    .execute();

  for (const { id, userId, opportunityId, status, cvUrl, createdAt } of applications) {
    const entry = entries.find((stored) => stored.id === id);
    if (entry) {
      const event = STATUS_EVENTS[status];
      const isAnswer = ANSWERS.some((answer) => answer === status);
      await ctx.db
        .updateTable('tracked')
        .set({
          stage: stageAfter(event, entry.stage, entry.timeline),
          ...withEvent(entry.timeline, eventNow(ctx, event, isAnswer)),
        })
        .where('id', '=', id)
        .execute();
    } else if (userId && status !== 'withdrawn') {
      const listing = await copyOfListing(ctx, opportunityId);
      await ctx.db
        .insertInto('tracked')
        .values({ id, userId, source: 'here', cvUrl, ...listing, ...startingAt(createdAt) })
        .execute();
      await refuseTooMany(ctx, userId);
    }
  }
};

export const followInterview = async (ctx: Context, applicationId: string): Promise<void> => {
  const entry = await ctx.db
    .selectFrom('tracked')
    .select('timeline')
    .where('id', '=', applicationId)
    .where('stage', 'in', ['applied', 'assessment'])
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!entry) return;
  await ctx.db
    .updateTable('tracked')
    .set({ stage: 'interview', ...withEvent(entry.timeline, eventNow(ctx, 'interview')) })
    .where('id', '=', applicationId)
    .execute();
};

/** Taking the mark back removes the entry, unless its owner has added to it. */
export const followMark = async (ctx: Context, userId: string, listingId: string): Promise<void> => {
  const key = { userId, opportunityId: listingId };
  const { appliedAt, note } = await ctx.db
    .selectFrom('savedListings')
    .select(['appliedAt', 'note'])
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  await ctx.db
    .updateTable('tracked')
    .set({ unmarked: !appliedAt })
    .where((eb) => eb.and({ ...key, source: 'marked' }))
    .execute();
  if (!appliedAt) {
    await ctx.db
      .deleteFrom('tracked')
      .where((eb) => eb.and({ ...key, source: 'marked', edited: false }))
      .execute();
    return;
  }
  const listing = await copyOfListing(ctx, listingId);
  await ctx.db
    .insertInto('tracked')
    .values({ userId, source: 'marked', notes: note, ...listing, ...startingAt(appliedAt) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await refuseTooMany(ctx, userId);
};
