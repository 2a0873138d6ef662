import { PREMIUM_GRANT } from '@student-career/contract/applying/economy';
import { DAY_MS } from '@student-career/contract/platform/time';

import { lockAccount, updateAccount } from '../../people/accounts/store';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { shifted } from '../../platform/local-time';
import type { PurchaseKey, Standing } from '../billing/purchase';
import { grantCoins } from './subscriptions';

/** An end this much later than the last one that paid coins is a new month, and not a moved billing date. */
const NEW_PERIOD_MS = 20 * DAY_MS;

/** Coins follow the account's periods and not the store's orders, since resubscribing makes a new order for free. */
const grantOncePerPeriod = async (ctx: Context, userId: string, paidUntil: Date): Promise<void> => {
  const isNewPeriod = await ctx.db
    .updateTable('subscriptions')
    .set({ grantedUntil: paidUntil, coinsGranted: PREMIUM_GRANT })
    .where('userId', '=', userId)
    .where((eb) => eb('grantedUntil', 'is', null).or('grantedUntil', '<', shifted(paidUntil, -NEW_PERIOD_MS)))
    .returning('id')
    .executeTakeFirst();
  if (isNewPeriod) await grantCoins(ctx, userId, PREMIUM_GRANT);
};

/** Stores what a store said. The plan follows whichever of the account's purchases lasts longest. */
export const recordStanding = async (
  ctx: Context,
  key: PurchaseKey & { userId: string },
  { status, premiumUntil, paid }: Standing,
  checkAt: string | null,
): Promise<Account> => {
  const { userId } = key;
  await lockAccount(ctx, userId);
  const latest = { status, premiumUntil, checkAt };
  await ctx.db
    .insertInto('storePurchases')
    .values({ ...key, ...latest })
    .onConflict((conflict) => conflict.columns(['userId', 'store', 'reference']).doUpdateSet(latest))
    .execute();

  const longest = await ctx.db
    .selectFrom('storePurchases')
    .select(['store as providerCustomerId', 'status', 'premiumUntil as currentPeriodEnd'])
    .where('userId', '=', userId)
    .orderBy('premiumUntil', 'desc')
    .orderBy('status')
    .executeTakeFirstOrThrow();
  await ctx.db
    .insertInto('subscriptions')
    .values({ userId, coinsGranted: 0, ...longest })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(longest))
    .execute();
  if (paid && premiumUntil > ctx.now()) await grantOncePerPeriod(ctx, userId, premiumUntil);
  return updateAccount(ctx, userId, { premiumUntil: longest.currentPeriodEnd });
};
