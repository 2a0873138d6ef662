import type { SearchCriteria } from '@student-career/contract/discovery/search';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

import type { Json, Timestamp } from '../../platform/database/tables';

interface SavedSearchesTable {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  userId: string;
  name: string;
  criteria: Json<SearchCriteria>;
  /** The arrival of the latest listing there was when the search was last opened. */
  seenUpTo: number;
  /** The same, for when the alert job last looked. */
  alertedUpTo: number;
  createdAt: Timestamp;
}

export type SavedSearchRow = Selectable<SavedSearchesTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    savedSearches: SavedSearchesTable;
  }
}
