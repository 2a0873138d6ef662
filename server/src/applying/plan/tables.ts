import type { Subscription } from '@student-career/contract/applying/plan';
import type { Generated } from 'kysely';

import type { Timestamp } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    subscriptions: {
      id: Generated<string>;
      /** Null once the account has been deleted. */
      userId: string | null;
      /** The store's name or, for a test purchase, `test:` and a hash. */
      providerCustomerId: string;
      status: Subscription['status'];
      currentPeriodEnd: Timestamp;
      /** In the current period. */
      coinsGranted: number;
      /** The end of the last period at a store that paid its coins. */
      grantedUntil: Timestamp | null;
    };
    receipts: { hash: string; userId: string | null };
  }
}
