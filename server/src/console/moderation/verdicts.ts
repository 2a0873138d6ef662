import type { Verdict } from '@student-career/contract/console/moderation';

import type { Context } from '../../platform/context';
import { notify } from '../../platform/notifications/notify';
import type { Notice } from '../../platform/notifications/notify';
import { notFound, Refusal } from '../../platform/refusal';
import { reportableOf } from '../../platform/reportable';
import { lockCase, undoAutoHide } from '../reports/auto-hide';
import { noticeAbout } from '../reports/notices';
import { ANSWERABLE_IDS, authorAmong } from './answerable';
import { record } from './log';
import { suspend } from './suspensions';

const readReport = async (ctx: Context, id: string) => {
  const report = await ctx.db
    .selectFrom('reports')
    .select(['id', 'targetType', 'targetId', 'authorId', 'snapshot', ANSWERABLE_IDS])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound('report'));
  return { ...report, personId: authorAmong(report.answerableIds) };
};

type Report = Awaited<ReturnType<typeof readReport>>;

const tell = (ctx: Context, { answerableIds }: Report, notice: Omit<Notice, 'userId'>): Promise<void> =>
  notify(
    ctx,
    answerableIds.map((userId) => ({ ...notice, userId })),
  );

/** Resolves every open report about the same thing. Of two moderators who decide at once, one is refused. */
const resolveCase = async (
  ctx: Context,
  { id, targetType, targetId }: Report,
): Promise<{ autoHidden: boolean }> => {
  await lockCase(ctx, targetId);
  const resolved = await ctx.db
    .updateTable('reports')
    .set({ status: 'resolved' })
    .where((eb) => eb.and({ targetType, targetId, status: 'open' }))
    .returning(['id', 'autoHidden'])
    .execute();
  if (!resolved.some((row) => row.id === id)) throw new Refusal('CONFLICT', 'This has been decided already.');
  return { autoHidden: resolved.some((row) => row.autoHidden) };
};

const takeDown = async (ctx: Context, moderatorId: string, report: Report, reason: string): Promise<void> => {
  const { targetType, targetId, personId } = report;
  await reportableOf(ctx, targetType).hide(ctx, targetId);
  await ctx.db
    .insertInto('takedowns')
    .values({ reportId: report.id, targetId, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await record(ctx, { moderatorId, action: 'hide', personId, subject: targetType, reason });
  await tell(
    ctx,
    report,
    noticeAbout(report, `A moderator has hidden your ${targetType}`, `Reason: ${reason}`),
  );
};

export const decide = async (
  ctx: Context,
  moderatorId: string,
  id: string,
  { verdict, reason = '' }: { verdict: Verdict; reason?: string },
): Promise<void> => {
  const report = await readReport(ctx, id);
  const { autoHidden } = await resolveCase(ctx, report);
  if (verdict === 'dismiss') {
    if (autoHidden) await undoAutoHide(ctx, report);
    const { personId, targetType } = report;
    return record(ctx, { moderatorId, action: 'dismiss', personId, subject: targetType });
  }

  // To hide an account is to suspend it.
  const isAccount = report.targetType === 'user';
  if (!isAccount) await takeDown(ctx, moderatorId, report, reason);
  if (verdict === 'hide' && !isAccount) return;
  if (!report.personId) throw new Refusal('CONFLICT', 'This has no single author to suspend.');
  await suspend(ctx, moderatorId, report.personId, reason);
};

export const restoreHidden = async (ctx: Context, moderatorId: string, reportId: string): Promise<void> => {
  const report = await readReport(ctx, reportId);
  const { targetType, targetId, personId } = report;
  await ctx.db
    .deleteFrom('takedowns')
    .where('reportId', '=', reportId)
    .returning('seq')
    .executeTakeFirstOrThrow(() => new Refusal('CONFLICT', 'This is no longer hidden.'));
  await reportableOf(ctx, targetType).restore(ctx, targetId);
  await record(ctx, { moderatorId, action: 'restore', personId, subject: targetType });
  const detail = targetType === 'listing' ? 'You can reopen it.' : undefined;
  await tell(ctx, report, noticeAbout(report, `A moderator has restored your ${targetType}`, detail));
};
