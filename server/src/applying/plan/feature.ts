import { cancelSubscription, getPlan, verifyReceipt } from '@student-career/contract/applying/plan';

import { toUser } from '../../people/accounts/present';
import { inTransaction } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { followPurchases, redeemStoreReceipt } from '../billing/verify';
import { isTestReceipt, takesTestReceipts } from './receipts';
import { markCancelled, readSubscription, redeemTestReceipt } from './subscriptions';

export const plan: Feature = {
  routes: (api) => {
    api.handle(getPlan, async ({ ctx, user }) => ({
      subscription: await readSubscription(ctx, user.id),
      testPurchases: takesTestReceipts(ctx),
    }));
    api.handle(
      verifyReceipt,
      async ({ ctx: root, user, body: { receipt } }) => {
        const account = isTestReceipt(root, receipt)
          ? inTransaction(root, (ctx) => redeemTestReceipt(ctx, user.id, receipt))
          : redeemStoreReceipt(root, user.id, receipt);
        return toUser(root, await account);
      },
      { transaction: false },
    );
    api.handle(cancelSubscription, ({ ctx, user }) => markCancelled(ctx, user.id));
  },
  jobs: [{ name: 'follow-purchases', cron: '*/5 * * * *', run: followPurchases }],
  forgetAccount: markCancelled,
};
