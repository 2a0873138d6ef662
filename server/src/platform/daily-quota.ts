import { DAY_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import type { Context } from './context';
import type { Timestamp } from './database/tables';
import { shifted } from './local-time';
import { Refusal } from './refusal';

declare module './database/tables' {
  interface Tables {
    dailyQuotas: { userId: string; name: string; used: number; resetsAt: Timestamp };
  }
}

export interface DailyQuota {
  /** Stored with the count, and no other quota's. */
  name: string;
  perDay: number;
  /** The refusal's message, which names the limit. */
  why: string;
}

/**
 * Counts one use in the caller's transaction, and refuses past the quota. A day starts with its first use.
 * Undoing the action gives nothing back.
 */
export const spendQuota = async (
  ctx: Context,
  userId: string,
  { name, perDay, why }: DailyQuota,
): Promise<void> => {
  const isOver = sql`daily_quotas.resets_at <= ${ctx.now()}`;
  const { used } = await ctx.db
    .insertInto('dailyQuotas')
    .values({ userId, name, used: 1, resetsAt: shifted(ctx.now(), DAY_MS) })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'name']).doUpdateSet({
        used: sql`case when ${isOver} then 1 else daily_quotas.used + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else daily_quotas.resets_at end`,
      }),
    )
    .returning('used')
    .executeTakeFirstOrThrow();
  if (used > perDay) throw new Refusal('RATE_LIMITED', `${why} Try again tomorrow.`);
};
