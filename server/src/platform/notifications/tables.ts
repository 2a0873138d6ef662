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
      /** Set where the title follows the names in `notificationActors`. */
      batchKey: string | null;
      read: Generated<boolean>;
      createdAt: Timestamp;
    };
    notificationActors: {
      seq: GeneratedAlways<number>;
      notificationId: string;
      actorId: string;
      sourceId: string;
      link: string | null;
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
