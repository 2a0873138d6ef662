import type { Subscription } from '@student-career/contract/plan';
import type { Generated } from 'kysely';

import type { Timestamp } from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    subscriptions: {
      id: Generated<string>;
      /** Null once the account has been deleted. */
      userId: string | null;
      /** Begins with `test:` for a test purchase. */
      providerCustomerId: string;
      status: Subscription['status'];
      currentPeriodEnd: Timestamp;
      /** In the current period. */
      coinsGranted: number;
    };
    receipts: { hash: string; userId: string | null };
  }
}
