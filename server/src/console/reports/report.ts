import type { Report, ReportTarget } from '@student-career/contract/console/reports';
import { DAY_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import type { Account } from '../../people/accounts/tables';
import { lockName } from '../../platform/context';
import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';
import type { Tables } from '../../platform/database/tables';
import { shifted } from '../../platform/local-time';
import { Refusal } from '../../platform/refusal';
import { reportableOf } from '../../platform/reportable';

export const MAX_REPORTS_A_DAY = 50;

const countOf = async (reports: SelectQueryBuilder<Tables, 'reports', object>): Promise<number> => {
  const counted = reports.select(sql<number>`count(*)::integer`.as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
};

/** Runs in the request's transaction. */
export const fileReport = async (
  ctx: Context,
  reporter: Account,
  { reason, ...target }: ReportTarget & { reason: string },
): Promise<Report> => {
  const reports = ctx.db.selectFrom('reports');
  const today = reports
    .where('reporterId', '=', reporter.id)
    .where('createdAt', '>', shifted(ctx.now(), -DAY_MS));
  if ((await countOf(today)) >= MAX_REPORTS_A_DAY) {
    throw new Refusal('FORBIDDEN', `You can send ${MAX_REPORTS_A_DAY} reports a day. Try again tomorrow.`);
  }

  const { describe, hide, hideAt = Infinity } = reportableOf(ctx, target.targetType);
  const { authorId, ...snapshot } = await describe(ctx, reporter, target.targetId);
  if (authorId === reporter.id) throw new Refusal('INVALID_INPUT', 'You cannot report yourself.');

  // Reports that arrive together would each miss the others in the count.
  await lockName(ctx, `report ${target.targetId}`);
  const report = await ctx.db
    .insertInto('reports')
    .values({
      ...target,
      reason,
      reporterId: reporter.id,
      authorId,
      snapshot: toJson(snapshot),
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

  // Deleted accounts do not count, or one person could report, delete the account and sign up again.
  const open = reports
    .where((eb) => eb.and({ ...target, status: 'open' }))
    .where('reporterId', 'is not', null);
  if ((await countOf(open)) >= hideAt) await hide(ctx, target.targetId);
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
