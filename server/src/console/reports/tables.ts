import type { Report, ReportTargetType } from '@student-career/contract/console/reports';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

import type { Json, Tables, Timestamp } from '../../platform/database/tables';
import type { Snapshot } from '../../platform/reportable';

export type ReportRow = Selectable<Tables['reports']>;

declare module '../../platform/database/tables' {
  interface Tables {
    reports: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      targetType: ReportTargetType;
      targetId: string;
      /** Null once that account is deleted. */
      reporterId: string | null;
      authorId: string | null;
      snapshot: Json<Snapshot>;
      reason: string;
      /** False where a new account had used up its reports that count towards hiding. */
      canHide: Generated<boolean>;
      /** The open reports have hidden the target, and no moderator has. */
      autoHidden: Generated<boolean>;
      status: Generated<Report['status']>;
      createdAt: Timestamp;
    };
  }
}
