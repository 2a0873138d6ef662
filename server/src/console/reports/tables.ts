import type { Report, ReportTargetType } from '@student-career/contract/console/reports';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Json, Timestamp } from '../../platform/database/tables';
import type { Snapshot } from '../../platform/reportable';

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
      status: Generated<Report['status']>;
      createdAt: Timestamp;
    };
  }
}
