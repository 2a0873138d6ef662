import type { Fact, ListingContent, ListingStatus, Place } from '@student-career/contract/catalogue/listings';
import type { Fee, Pay } from '@student-career/contract/catalogue/money';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

import type { Json, Timestamp } from '../../platform/database/tables';

/** `source` is an imported row marked inactive; `time` is a deadline or a renewal that passed. */
export type ClosedBy = 'owner' | 'moderator' | 'source' | 'time';

interface OpportunitiesTable extends Omit<
  ListingContent,
  'locations' | 'pay' | 'tuition' | 'award' | 'postedAt'
> {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  orgId: string;
  locations: Json<Place[]>;
  pay: Json<Pay> | null;
  tuition: Json<Fee> | null;
  award: Json<Fee> | null;
  facts: Json<Fact[]>;
  postedAt: Timestamp | null;
  status: ListingStatus;
  closedBy: ClosedBy | null;
  /** From this moment an open listing is out of search and takes no applications. */
  expiresAt: Timestamp | null;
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
    };
    listingViews: { userId: string; opportunityId: string };
  }
}
