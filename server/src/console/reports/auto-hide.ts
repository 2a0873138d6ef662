import type { ReportTarget } from '@student-career/contract/console/reports';
import { sql } from 'kysely';

import { MAILBOX } from '../../people/relations/mailbox';
import { lockName } from '../../platform/context';
import type { Context } from '../../platform/context';
import { notify } from '../../platform/notifications/notify';
import { reportableOf } from '../../platform/reportable';
import { noticeAbout } from './notices';
import type { ReportRow } from './tables';

type Case = Pick<ReportRow, 'targetType' | 'targetId' | 'authorId' | 'snapshot'>;

/** Changes to one thing's reports run one at a time, or each would miss the others in its count. */
export const lockCase = (ctx: Context, targetId: string): Promise<unknown> =>
  lockName(ctx, `report ${targetId}`);

/** People are counted by mailbox. A deleted account has none, so signing up again adds nobody. */
const hasEnoughReporters = async (ctx: Context, { targetType, targetId }: ReportTarget): Promise<boolean> => {
  const { hideAt } = reportableOf(ctx, targetType);
  if (hideAt === undefined) return false;
  const { people } = await ctx.db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .select(sql<number>`count(distinct ${MAILBOX})`.as('people'))
    .where((eb) => eb.and({ targetType, targetId, status: 'open', canHide: true }))
    .where('suspendedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return people >= hideAt;
};

const hasBeenDecided = async (ctx: Context, targetId: string): Promise<boolean> => {
  const resolved = ctx.db
    .selectFrom('reports')
    .select('id')
    .where('targetId', '=', targetId)
    .where('status', '=', sql.lit('resolved'));
  return (await resolved.limit(1).executeTakeFirst()) !== undefined;
};

/** Marks the open reports, and says whether the target was hidden already. */
const markCase = async (
  ctx: Context,
  { targetType, targetId }: Case,
  autoHidden: boolean,
): Promise<boolean> => {
  const open = ctx.db.selectFrom('reports').where((eb) => eb.and({ targetType, targetId, status: 'open' }));
  const marked = await open.select('id').where('autoHidden', '=', true).limit(1).executeTakeFirst();
  await ctx.db.updateTable('reports').set({ autoHidden }).where('id', 'in', open.select('id')).execute();
  return marked !== undefined;
};

const tellAuthor = async (ctx: Context, about: Case, title: string, detail?: string): Promise<void> => {
  if (about.authorId) await notify(ctx, [{ userId: about.authorId, ...noticeAbout(about, title, detail) }]);
};

/** Once a moderator has decided about a thing, reports no longer hide it by themselves. */
export const hideIfReportedEnough = async (ctx: Context, about: Case): Promise<void> => {
  const { targetType, targetId } = about;
  if (!(await hasEnoughReporters(ctx, about)) || (await hasBeenDecided(ctx, targetId))) return;
  if (await markCase(ctx, about, true)) return;
  await reportableOf(ctx, targetType).hide(ctx, targetId);
  const detail = 'Several people reported it. A moderator will review it.';
  await tellAuthor(ctx, about, `Your ${targetType} is hidden for now`, detail);
};

export const undoAutoHide = async (ctx: Context, about: Case): Promise<void> => {
  await reportableOf(ctx, about.targetType).restore(ctx, about.targetId);
  await tellAuthor(ctx, about, `Your ${about.targetType} is visible again`);
};

/** Deletes an account's open reports, and brings back what would not have been hidden without them. */
export const dropReportsBy = async (ctx: Context, reporterId: string): Promise<void> => {
  const theirs = ctx.db.selectFrom('reports').where((eb) => eb.and({ reporterId, status: 'open' }));
  for (const { id, targetId } of await theirs.select(['id', 'targetId']).orderBy('targetId').execute()) {
    await lockCase(ctx, targetId);
    const dropped = await ctx.db
      .deleteFrom('reports')
      .where((eb) => eb.and({ id, status: 'open' }))
      .returningAll()
      .executeTakeFirst();
    if (!dropped?.autoHidden || (await hasEnoughReporters(ctx, dropped))) continue;
    await markCase(ctx, dropped, false);
    await undoAutoHide(ctx, dropped);
  }
};
