import { TEST_RECEIPT_PREFIX } from '@student-career/contract/applying/plan';

import { addCoins } from '../../people/accounts/ledger';
import { deleteAccount } from '../../people/privacy/delete-account';
import type { Context } from '../../platform/context';

/** Whatever could sign somebody in, repeat a local answer, or send mail that was only meant to be printed. */
const PASSING_TABLES = [
  'sessions',
  'signInLinks',
  'appleNonces',
  'mediaPasses',
  'idempotencyKeys',
  'outgoingMail',
] as const;

/** An application to a sample was never real, so it is paid back even if it has been answered. */
const dropSampleListings = async (ctx: Context): Promise<void> => {
  const { db } = ctx;
  const organisations = db.selectFrom('organisations').select('id').where('isSample', '=', true);
  const listings = db
    .selectFrom('opportunities')
    .select('id')
    .where((eb) => eb('isSample', '=', true).or('orgId', 'in', organisations));

  const applications = await db
    .deleteFrom('applications')
    .where('opportunityId', 'in', listings)
    .returning(['id', 'userId', 'coinCost', 'refunded'])
    .execute();
  for (const { id, userId, coinCost, refunded } of applications) {
    if (!userId || refunded) continue;
    await addCoins(ctx, { userId, amount: coinCost, reason: 'refund', refId: id, label: 'Sample listing' });
  }
  const links = applications.map(({ id }) => `/applications/${id}`);
  await db
    .deleteFrom('notifications')
    .where((eb) => eb('link', '=', eb.fn.any(eb.val(links))))
    .execute();
  await db.deleteFrom('reports').where('targetId', 'in', listings).execute();
  await db.deleteFrom('opportunities').where('id', 'in', listings).execute();
  await db.deleteFrom('organisations').where('id', 'in', organisations).execute();
  await db
    .updateTable('users')
    .set({ verified: false })
    .where('verified', '=', true)
    .where('id', 'not in', db.selectFrom('organisationOwners').select('userId'))
    .execute();
};

/** Coins that a test purchase granted stay, since they may have been spent. */
const dropTestPurchases = async ({ db }: Context): Promise<void> => {
  await db
    .deleteFrom('subscriptions')
    .where('providerCustomerId', 'like', `${TEST_RECEIPT_PREFIX}%`)
    .execute();
  const subscribers = db.selectFrom('subscriptions').select('userId').where('userId', 'is not', null);
  await db.updateTable('users').set({ premiumUntil: null }).where('id', 'not in', subscribers).execute();
  await db
    .deleteFrom('receipts')
    .where((eb) => eb('userId', 'is', null).or('userId', 'not in', subscribers))
    .execute();
};

/** Turns local data into production data, by removing all that local mode gave without proof. */
export const dropLocalShortcuts = async (ctx: Context): Promise<void> => {
  await dropSampleListings(ctx);
  for (const { id } of await ctx.db.selectFrom('users').select('id').where('isSample', '=', true).execute()) {
    await deleteAccount(ctx, id);
  }
  await dropTestPurchases(ctx);
  for (const table of PASSING_TABLES) await ctx.db.deleteFrom(table).execute();
  await ctx.db.updateTable('installation').set({ mode: 'production' }).execute();
};
