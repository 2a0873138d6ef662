import type { Claim } from '@student-career/contract/console/claims';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Timestamp } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    claims: Pick<Claim, 'userId' | 'orgId' | 'evidenceUrl' | 'reason'> & {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      /** Another page, drafted under a wrong name, that is merged into this one on approval. */
      draftId: string | null;
      status: Generated<Claim['status']>;
      createdAt: Timestamp;
    };
  }
}
