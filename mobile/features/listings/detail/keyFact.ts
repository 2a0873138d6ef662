import type { Fact } from '@student-career/contract/catalogue/facts';
import type { ContentField } from '@student-career/contract/catalogue/listing-fields';
import type { FeePayer } from '@student-career/contract/catalogue/tuition';

import type { ShownListing } from '@/features/listings/detail/shown';

/** What a cell of the grid says. */
export interface Cell {
  /** Empty or null where nothing was found. */
  value: string | null | undefined;
  /** A smaller line under the value. */
  aside?: string | false | null;
  /** The value in full, where the cell cuts it short. */
  full?: string | false;
  /** The source's own words, where they say more than the value or stand in for one. */
  note?: string | null;
  remarks?: (string | false | null | undefined)[];
}

export interface KeyFact {
  label: string;
  /** Its name in the line of what was not found. Left out, its absence is not worth a mention. */
  missing?: string;
  fields: ContentField[];
  topics?: Fact['topic'][];
  /** Its tag says it already, so only a comparison needs it as a cell. */
  isTagged?: true;
  read: (listing: ShownListing, viewer: FeePayer) => Cell;
}
