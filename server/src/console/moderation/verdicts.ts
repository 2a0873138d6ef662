import type { Verdict } from '@student-career/contract/console/moderation';

import type { Context } from '../../platform/context';
import { notify } from '../../platform/notifications/notify';
import type { Notice } from '../../platform/notifications/notify';
import { notFound, Refusal } from '../../platform/refusal';
import { reportableOf } from '../../platform/reportable';
import { ANSWERABLE_IDS, authorAmong } from './answerable';
import { record } from './log';
import { suspend } from './suspensions';

const readReport = async (ctx: Context, id: string) => {
  const report = await ctx.db
    .selectFrom('reports')
    .select(['id', 'targetType', 'targetId', 'snapshot', ANSWERABLE_IDS])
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
const resolveCase = async (ctx: Context, { id, targetType, targetId }: Report): Promise<void> => {
  const resolved = await ctx.db
    .updateTable('reports')
    .set({ status: 'resolved' })
    .where((eb) => eb.and({ targetType, targetId, status: 'open' }))
    .returning('id')
    .execute();
  if (!resolved.some((row) => row.id === id)) throw new Refusal('CONFLICT', 'This has been decided already.');
};

const takeDown = async (ctx: Context, moderatorId: string, report: Report, reason: string): Promise<void> => {
  const { targetType, targetId, personId, snapshot } = report;
  await reportableOf(ctx, targetType).hide(ctx, targetId);
  await ctx.db
    .insertInto('takedowns')
    .values({ reportId: report.id, targetId, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await record(ctx, { moderatorId, action: 'hide', personId, subject: targetType, reason });
  const title = `A moderator has hidden your ${targetType}`;
  await tell(ctx, report, { title, body: `${snapshot.title}: ${reason}` });
};

const dismiss = async (ctx: Context, moderatorId: string, report: Report): Promise<void> => {
  const { targetType, targetId, personId } = report;
  const { hideAt, restore } = reportableOf(ctx, targetType);
  const takedown = ctx.db.selectFrom('takedowns').select('seq').where('targetId', '=', targetId);
  // It undoes what the reports did, and never what a moderator decided.
  if (hideAt !== undefined && !(await takedown.executeTakeFirst())) await restore(ctx, targetId);
  await record(ctx, { moderatorId, action: 'dismiss', personId, subject: targetType });
};

export const decide = async (
  ctx: Context,
  moderatorId: string,
  id: string,
  { verdict, reason = '' }: { verdict: Verdict; reason?: string },
): Promise<void> => {
  const report = await readReport(ctx, id);
  await resolveCase(ctx, report);
  if (verdict === 'dismiss') return dismiss(ctx, moderatorId, report);

  // To hide an account is to suspend it.
  const isAccount = report.targetType === 'user';
  if (!isAccount) await takeDown(ctx, moderatorId, report, reason);
  if (verdict === 'hide' && !isAccount) return;
  if (!report.personId) throw new Refusal('CONFLICT', 'This has no single author to suspend.');
  await suspend(ctx, moderatorId, report.personId, reason);
};

export const restoreHidden = async (ctx: Context, moderatorId: string, reportId: string): Promise<void> => {
  const report = await readReport(ctx, reportId);
  const { targetType, targetId, personId, snapshot } = report;
  await ctx.db
    .deleteFrom('takedowns')
    .where('reportId', '=', reportId)
    .returning('seq')
    .executeTakeFirstOrThrow(() => new Refusal('CONFLICT', 'This is no longer hidden.'));
  await reportableOf(ctx, targetType).restore(ctx, targetId);
  await record(ctx, { moderatorId, action: 'restore', personId, subject: targetType });
  const body = targetType === 'listing' ? `${snapshot.title} can be reopened.` : snapshot.title;
  await tell(ctx, report, { title: `A moderator has restored your ${targetType}`, body });
};
