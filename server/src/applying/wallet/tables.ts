import type { CoinTransaction } from '@student-career/contract/applying/wallet';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Timestamp } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    coinTransactions: Omit<CoinTransaction, 'id' | 'createdAt'> & {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      createdAt: Timestamp;
    };
  }
}
