import { PREMIUM_GRANT } from '@student-career/contract/applying/economy';
import { TEST_RECEIPT_PREFIX } from '@student-career/contract/applying/plan';
import type { Subscription } from '@student-career/contract/applying/plan';
import dayjs from 'dayjs';

import { addCoins } from '../../people/accounts/ledger';
import { lockAccount, updateAccount } from '../../people/accounts/store';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { sha256 } from '../../platform/secrets';
import { claimReceipt } from './receipts';

export const grantCoins = (ctx: Context, userId: string, amount: number): Promise<void> =>
  addCoins(ctx, { userId, amount, reason: 'premium_grant', label: 'Monthly coins' });

/** A new receipt within a running period undoes a cancellation. It neither lengthens the period nor pays again. */
export const redeemTestReceipt = async (ctx: Context, userId: string, receipt: string): Promise<Account> => {
  const providerCustomerId = TEST_RECEIPT_PREFIX + sha256(receipt);
  const paidUntil = dayjs(ctx.now()).add(1, 'month').toISOString();
  const account = await lockAccount(ctx, userId);
  if (!(await claimReceipt(ctx, userId, receipt))) return account;

  const running = await ctx.db
    .selectFrom('subscriptions')
    .select(['currentPeriodEnd', 'coinsGranted'])
    .where('userId', '=', userId)
    .where('currentPeriodEnd', '>', ctx.now().toISOString())
    .executeTakeFirst();
  const { currentPeriodEnd, coinsGranted } = running ?? { currentPeriodEnd: paidUntil, coinsGranted: 0 };

  const period = { status: 'active', currentPeriodEnd, coinsGranted: PREMIUM_GRANT } as const;
  await ctx.db
    .insertInto('subscriptions')
    .values({ userId, providerCustomerId, ...period })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(period))
    .execute();
  await grantCoins(ctx, userId, PREMIUM_GRANT - coinsGranted);
  return updateAccount(ctx, userId, { premiumUntil: currentPeriodEnd });
};

/** A subscription whose period ran out with no new receipt is past due, with no job to make it so. */
export const readSubscription = async (ctx: Context, userId: string): Promise<Subscription | null> => {
  const stored = await ctx.db
    .selectFrom('subscriptions')
    .select(['status', 'currentPeriodEnd'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!stored) return null;
  const lapsed = stored.status === 'active' && new Date(stored.currentPeriodEnd) <= ctx.now();
  return lapsed ? { ...stored, status: 'past_due' } : stored;
};

export const markCancelled = async (ctx: Context, userId: string): Promise<void> => {
  await ctx.db
    .updateTable('subscriptions')
    .set({ status: 'canceled' })
    .where('userId', '=', userId)
    .execute();
};
