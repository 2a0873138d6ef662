import type { Attempt } from '@student-career/contract/applying/learning';
import type { Generated } from 'kysely';

import type { Timestamp } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    activityAttempts: Pick<Attempt, 'userId' | 'activityId' | 'score' | 'isRetake' | 'coinsAwarded'> & {
      id: Generated<string>;
      countsUntil: Timestamp | null;
      completedAt: Timestamp;
    };
  }
}
