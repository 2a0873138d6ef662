import type {
  Fact,
  ListingContent,
  ListingStatus,
  ListingSummary,
} from '@student-career/contract/catalogue/listings';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

import type { Json, Timestamp } from '../../platform/database/tables';

/** `source` is an imported row marked inactive; `time` is a deadline or a renewal that passed. */
export type ClosedBy = 'owner' | 'moderator' | 'source' | 'time';

/** An object, or a list of objects, is a JSON column. */
type ColumnOf<Value> = [Value] extends [string | number | boolean | null | string[] | number[]]
  ? Value
  : Json<NonNullable<Value>> | Extract<Value, null>;

type ContentTable = { [Field in Exclude<keyof ListingContent, 'postedAt'>]: ColumnOf<ListingContent[Field]> };

interface OpportunitiesTable extends ContentTable {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  orgId: string;
  facts: Json<Fact[]>;
  /** For each field whose value was read from the text, what its poster or file had said. */
  stated: Json<Partial<ListingContent>>;
  readingVersion: number;
  postedAt: Timestamp | null;
  status: ListingStatus;
  closedBy: ClosedBy | null;
  /** From this moment an open listing is out of search and takes no applications. */
  expiresAt: Timestamp | null;
  /** When a source last offered it, up to a week behind. Null if none ever has. */
  confirmedAt: Timestamp | null;
  isSample: Generated<boolean>;
  /** When an owner last edited it. Imports leave such a listing alone. */
  editedAt: Timestamp | null;
  createdAt: Timestamp;
}

export type ListingRow = Selectable<OpportunitiesTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    opportunities: OpportunitiesTable;
    savedListings: {
      seq: GeneratedAlways<number>;
      userId: string;
      opportunityId: string;
      note: Generated<string>;
      remind: Generated<boolean>;
      /** When the user marked it as applied to on the organisation's own site. */
      appliedAt: Timestamp | null;
      savedAt: Timestamp;
      /** What it was called when it was last unpublished. A trigger writes it. */
      lastListed: GeneratedAlways<Pick<ListingSummary, 'title' | 'kind' | 'orgId' | 'orgName'> | null>;
    };
    listingViews: { userId: string; opportunityId: string };
  }
}
