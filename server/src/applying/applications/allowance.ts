import type { Allowance } from '@student-career/contract/applying/applications';
import { EXTRA_SLOT_COST, FREE_DAILY_APPLICATIONS } from '@student-career/contract/applying/economy';
import { sql } from 'kysely';

import { isPremium } from '../../people/accounts/present';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { nextDayEnd } from '../../platform/counted-day';
import { Refusal } from '../../platform/refusal';

const findCountedDay = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('allowanceDays')
    .select(['endsAt', 'extraSlots'])
    .select((eb) =>
      eb
        .selectFrom('applications')
        .select(eb.fn.countAll<number>().as('count'))
        .where('applications.userId', '=', userId)
        .whereRef('createdAt', '>=', 'startsAt')
        .where('status', '<>', sql.lit('withdrawn'))
        .as('used'),
    )
    .where('userId', '=', userId)
    .executeTakeFirst();

const lastCountedDay = async (ctx: Context, userId: string) => {
  const day = await findCountedDay(ctx, userId);
  return { endsAt: day?.endsAt, today: day && new Date(day.endsAt) > ctx.now() ? day : undefined };
};

type Count = { used: number | null; extraSlots: number } | undefined;

const toAllowance = (ctx: Context, account: Account, count: Count): Allowance => {
  const used = count?.used ?? 0;
  if (isPremium(ctx, account)) return { used, limit: null, left: null };
  const limit = FREE_DAILY_APPLICATIONS + (count?.extraSlots ?? 0);
  return { used, limit, left: Math.max(0, limit - used) };
};

export const readAllowance = async (ctx: Context, account: Account): Promise<Allowance> =>
  toAllowance(ctx, account, (await lastCountedDay(ctx, account.id)).today);

/** Begins today's count if the last one has ended. The caller holds the account's lock. */
const startCountedDay = async (ctx: Context, account: Account): Promise<Allowance> => {
  const { endsAt, today } = await lastCountedDay(ctx, account.id);
  if (!today) {
    const day = {
      startsAt: ctx.now(),
      endsAt: nextDayEnd(ctx.now(), account.timeZone, endsAt),
      extraSlots: 0,
    };
    await ctx.db
      .insertInto('allowanceDays')
      .values({ userId: account.id, ...day })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(day))
      .execute();
  }
  return toAllowance(ctx, account, today);
};

export const requireFreeSlot = async (ctx: Context, account: Account): Promise<void> => {
  if ((await startCountedDay(ctx, account)).left === 0) {
    throw new Refusal(
      'DAILY_LIMIT',
      `Daily limit reached. Upgrade, or redeem an extra slot for ${EXTRA_SLOT_COST} coins.`,
    );
  }
};

/** One more application until today's count ends. The caller holds the account's lock, and takes the coins. */
export const addExtraSlot = async (ctx: Context, account: Account): Promise<void> => {
  await startCountedDay(ctx, account);
  await ctx.db
    .updateTable('allowanceDays')
    .set((eb) => ({ extraSlots: eb('extraSlots', '+', 1) }))
    .where('userId', '=', account.id)
    .execute();
};
