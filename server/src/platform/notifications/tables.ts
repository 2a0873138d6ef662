import type { Generated, GeneratedAlways } from 'kysely';

import type { Timestamp } from '../database/tables';

declare module '../database/tables' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      userId: string;
      title: string;
      body: string;
      link: string | null;
      onceKey: string | null;
      read: Generated<boolean>;
      createdAt: Timestamp;
    };
    outgoingMail: {
      id: GeneratedAlways<number>;
      userId: string;
      subject: string;
      body: string;
      tries: Generated<number>;
      dueAt: Timestamp;
    };
  }
}
