import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import type { Generated, Selectable } from 'kysely';

import type { Json, Timestamp } from '../../platform/database/tables';

interface OrganisationsTable {
  id: Generated<string>;
  type: 'university' | 'company';
  name: string;
  /** From `organisationKey`. */
  nameKey: string;
  country: string | null;
  city: string | null;
  website: string | null;
  /** How many people it employs, such as "51–200". */
  size: string | null;
  logoUrl: string | null;
  coverUrl: string | null;
  about: Generated<string>;
  requirements: Generated<string>;
  ranking: number | null;
  rankingBand: string | null;
  tuitionPerYear: number | null;
  livingCostPerYear: number | null;
  /** Of the two costs. */
  currency: string | null;
  /** A draft is seen only by the account in `draftedBy`, until a moderator approves its claim. */
  status: Generated<'draft' | 'published'>;
  draftedBy: string | null;
  answers: Json<NonNullable<ListingSummary['answers']>> | null;
  isSample: Generated<boolean>;
  /** When an owner last edited the page. Imports leave such a page alone. */
  editedAt: Timestamp | null;
  createdAt: Timestamp;
}

export type OrganisationRow = Selectable<OrganisationsTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    organisations: OrganisationsTable;
    /** What imported files call it besides `name`, each from `organisationKey`. */
    organisationNames: { orgId: string; nameKey: string };
    /** The ids of pages that were merged into `orgId`. */
    mergedOrganisations: { id: string; orgId: string };
    /** Verified owners only. */
    organisationOwners: { orgId: string; userId: string; createdAt: Timestamp };
  }
}
