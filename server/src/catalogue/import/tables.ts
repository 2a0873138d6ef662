import type { SourceRun } from '@student-career/contract/catalogue/sources';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

import type { Json, Timestamp } from '../../platform/database/tables';
import type { Identity } from './matching/identity';
import type { SourceOptions } from './sources/options';

interface SourcesTable {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  /** The operator's sources have a name, and an organisation's own feed has `orgId`. */
  name: string | null;
  orgId: string | null;
  options: Json<SourceOptions>;
  /** The account that `--owner` named. */
  ownerId: string | null;
  endsWithNewline: Generated<boolean>;
  lastRun: Json<SourceRun> | null;
  confirmedAt: Timestamp | null;
  quietAt: Timestamp | null;
}

export type SourceRecord = Selectable<SourcesTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    importedListings: {
      opportunityId: string;
      identity: Json<Identity>;
      digest: string;
      isActive: boolean;
      fingerprint: string | null;
    };
    organisationAliases: { orgId: string; key: string };
    importLeases: { holder: string; scopes: string[]; heldUntil: Timestamp; givesWayUntil: Timestamp | null };
    sources: SourcesTable;
    sourceListings: { sourceId: string; opportunityId: string };
    feedKeys: { orgId: string; userId: string; keyHash: string; createdAt: Timestamp };
  }
}
