import type { Allowance, Application, buyExtraSlot } from '@student-career/contract/applying/applications';
import { BOOST_COST, EXTRA_SLOT_COST } from '@student-career/contract/applying/economy';
import type { QueryOf } from '@student-career/contract/platform/endpoint';

import { spendCoins } from '../../people/accounts/ledger';
import { isPremium } from '../../people/accounts/present';
import { lockAccount } from '../../people/accounts/store';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { addExtraSlot, readAllowance } from './allowance';
import { holdOpenListing } from './apply';
import { readApplication } from './read';

/** The boost joins the application's cost, so a refund returns it too. */
export const redeemBoost = async (ctx: Context, userId: string, id: string): Promise<Application> => {
  const { opportunityId } = await readApplication(ctx, userId, id);
  const { title } = await holdOpenListing(ctx, opportunityId);
  await ctx.db
    .updateTable('applications')
    .set((eb) => ({ boosted: true, coinCost: eb('coinCost', '+', BOOST_COST) }))
    .where((eb) => eb.and({ id, status: 'submitted', boosted: false, refunded: false }))
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Refusal('CONFLICT', 'An application can be boosted once, while it waits for review.'),
    );
  await spendCoins(ctx, userId, { reason: 'boost', amount: BOOST_COST, refId: id, label: title });
  return readApplication(ctx, userId, id);
};

export const redeemExtraSlot = async (
  ctx: Context,
  userId: string,
  seen: QueryOf<typeof buyExtraSlot>,
): Promise<Allowance> => {
  const account = await lockAccount(ctx, userId);
  if (isPremium(ctx, account)) throw new Refusal('CONFLICT', 'Premium has no daily limit to raise.');
  const { limit, left } = await readAllowance(ctx, account);
  if ((seen.limit ?? limit) !== limit || (left ?? 0) > (seen.left ?? Infinity)) {
    throw new Refusal(
      'CONFLICT',
      `No slot was bought, since your count has changed: ${left} of ${limit} left today.`,
    );
  }
  await spendCoins(ctx, userId, {
    reason: 'redeem',
    amount: EXTRA_SLOT_COST,
    label: 'Extra application slot',
  });
  await addExtraSlot(ctx, account);
  return readAllowance(ctx, account);
};
