import type { Application } from '@student-career/contract/applying/applications';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Json, Timestamp } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    applications: Pick<
      Application,
      'opportunityId' | 'coverNote' | 'cvUrl' | 'coinCost' | 'boosted' | 'status'
    > & {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      /** Null once the applicant has deleted their account. */
      userId: string | null;
      /** The listing's organisation, filled by a trigger. */
      receivedBy: GeneratedAlways<string>;
      shared: Generated<Application['shared']>;
      answers: Json<Application['answers']>;
      refunded: Generated<boolean>;
      timeline: Json<Application['timeline']>;
      /** When the organisation first set a status. */
      answeredAt: Timestamp | null;
      createdAt: Timestamp;
    };
    screeningQuestions: { opportunityId: string; questions: string[] };
    allowanceDays: { userId: string; startsAt: Timestamp; endsAt: Timestamp; extraSlots: Generated<number> };
  }
}
