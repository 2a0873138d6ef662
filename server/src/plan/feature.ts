import { cancelSubscription, getPlan, verifyReceipt } from '@student-career/contract/plan';

import { toUser } from '../accounts/present';
import type { Feature } from '../platform/feature';
import { takesTestReceipts } from './receipts';
import { markCancelled, readSubscription, subscribe } from './subscriptions';

export const plan: Feature = {
  routes: (api) => {
    api.handle(getPlan, async ({ ctx, user }) => ({
      subscription: await readSubscription(ctx, user.id),
      testPurchases: takesTestReceipts(ctx),
    }));
    api.handle(verifyReceipt, async ({ ctx, user, body }) =>
      toUser(ctx, await subscribe(ctx, user.id, body.receipt)),
    );
    api.handle(cancelSubscription, ({ ctx, user }) => markCancelled(ctx, user.id));
  },
  forgetAccount: markCancelled,
};
