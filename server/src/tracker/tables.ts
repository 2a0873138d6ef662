import type { Entry, Stage, TimelineEvent } from '@student-career/contract/tracker/tracked';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Json, Timestamp } from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    bookedMeetings: {
      messageId: string;
      conversationId: string;
      applicationId: string | null;
      startsAt: Timestamp;
      minutes: number;
      place: string;
    };
    tracked: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      userId: string;
      source: Entry['source'];
      opportunityId: string | null;
      title: string;
      organisation: string;
      url: string | null;
      posting: Generated<string>;
      stage: Stage;
      stageRank: GeneratedAlways<number>;
      timeline: Json<TimelineEvent[]>;
      notes: Generated<string>;
      cvUrl: string | null;
      nextStep: Generated<string>;
      nextStepOn: string | null;
      remind: Generated<boolean>;
      /** Whether its owner has changed it since it was made. */
      edited: Generated<boolean>;
      /** Its listing's mark was taken back, and it stays because it was edited. */
      unmarked: Generated<boolean>;
      appliedAt: Timestamp;
      /** The time of the timeline's last event. */
      activeAt: Timestamp;
    };
  }
}
