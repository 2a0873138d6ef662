import type { Generated, GeneratedAlways } from 'kysely';

import type { Timestamp } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    sessions: { tokenHash: string; userId: string; lastUsedAt: Timestamp };
    signInLinks: {
      seq: GeneratedAlways<number>;
      tokenHash: string;
      codeHash: string;
      email: string;
      wrongTries: Generated<number>;
      spent: Generated<boolean>;
      createdAt: Timestamp;
    };
    appleNonces: { nonceHash: string; createdAt: Timestamp };
  }
}
