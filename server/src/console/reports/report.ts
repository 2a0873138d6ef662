import type { Report, ReportTarget } from '@student-career/contract/console/reports';
import { DAY_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import type { Account } from '../../people/accounts/tables';
import { MAILBOX } from '../../people/relations/mailbox';
import { lockName } from '../../platform/context';
import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';
import { shifted } from '../../platform/local-time';
import { Refusal } from '../../platform/refusal';
import { reportableOf } from '../../platform/reportable';
import { hideIfReportedEnough, lockCase } from './auto-hide';

export const MAX_REPORTS_A_DAY = 50;
export const NEW_ACCOUNT_MS = 7 * DAY_MS;
/** A new account's further reports reach the moderators, but hide nothing. */
export const NEW_ACCOUNT_HIDES_A_DAY = 5;

/** What all the accounts of the reporter's mailbox have reported in the last day, apart from a report that this one repeats. */
const countRecentReports = async (
  ctx: Context,
  reporterId: string,
  { targetType, targetId }: ReportTarget,
): Promise<{ all: number; hiding: number }> => {
  const reporter = ctx.db.selectFrom('users').select(MAILBOX.as('mailbox')).where('id', '=', reporterId);
  const { mailbox } = await reporter.executeTakeFirstOrThrow();
  await lockName(ctx, `reporter ${mailbox}`);
  return ctx.db
    .selectFrom('users')
    .innerJoin('reports', 'reports.reporterId', 'users.id')
    .select([
      sql<number>`count(*)`.as('all'),
      sql<number>`count(*) filter (where can_hide and target_type = ${targetType})`.as('hiding'),
    ])
    .where(MAILBOX, '=', mailbox)
    .where('reports.createdAt', '>', shifted(ctx.now(), -DAY_MS))
    .where(sql<boolean>`(reporter_id, target_id, status) <> (${reporterId}, ${targetId}, 'open')`)
    .executeTakeFirstOrThrow();
};

/** Runs in the request's transaction. */
export const fileReport = async (
  ctx: Context,
  reporter: Account,
  { reason, ...target }: ReportTarget & { reason: string },
): Promise<Report> => {
  const recent = await countRecentReports(ctx, reporter.id, target);
  if (recent.all >= MAX_REPORTS_A_DAY) {
    throw new Refusal('FORBIDDEN', `You can send ${MAX_REPORTS_A_DAY} reports a day. Try again tomorrow.`);
  }
  const isNew = reporter.createdAt > shifted(ctx.now(), -NEW_ACCOUNT_MS);

  const { describe } = reportableOf(ctx, target.targetType);
  const { authorId, ...snapshot } = await describe(ctx, reporter, target.targetId);
  if (authorId === reporter.id) throw new Refusal('INVALID_INPUT', 'You cannot report yourself.');

  await lockCase(ctx, target.targetId);
  const report = await ctx.db
    .insertInto('reports')
    .values({
      ...target,
      reason,
      reporterId: reporter.id,
      authorId,
      snapshot: toJson(snapshot),
      canHide: !isNew || recent.hiding < NEW_ACCOUNT_HIDES_A_DAY,
      createdAt: ctx.now(),
    })
    .onConflict((conflict) =>
      conflict
        .columns(['targetType', 'targetId', 'reporterId'])
        .where('status', '=', sql.lit('open'))
        .doUpdateSet({ reason }),
    )
    .returning(['id', 'targetType', 'targetId', 'reason', 'status', 'createdAt'])
    .executeTakeFirstOrThrow();
  await hideIfReportedEnough(ctx, { ...target, authorId, snapshot });
  return report;
};

export const isReportedMedia = async (ctx: Context, userId: string, url: string): Promise<boolean> => {
  const found = await ctx.db
    .selectFrom('users')
    .innerJoin('reports', (join) => join.on('reports.status', '=', 'open'))
    .select('reports.id')
    .where((eb) => eb.and({ 'users.id': userId, 'users.role': 'moderator' }))
    .where(sql<boolean>`snapshot @> ${toJson({ mediaUrls: [url] })}`)
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
};
