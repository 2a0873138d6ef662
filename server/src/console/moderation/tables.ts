import type { ModerationAction } from '@student-career/contract/console/moderation';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Timestamp } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    moderationLog: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      moderatorId: string | null;
      action: ModerationAction;
      /** The claimant, the author or the suspended account. */
      personId: string | null;
      subject: string | null;
      reason: string | null;
      createdAt: Timestamp;
    };
    takedowns: { reportId: string; seq: GeneratedAlways<number>; targetId: string; createdAt: Timestamp };
  }
}
