import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { ORGANISATION_NAME } from '../catalogue/listings/export-names';
import type { ExportSections } from '../platform/export-section';

const editableBy = (userId: string): RawBuilder<unknown> => sql`array(
  select org_id from organisation_owners where user_id = ${userId}
  union select id from organisations where drafted_by = ${userId})`;

/** A page or a listing can be twenty times as long as a message. */
const LONG_ROWS_PER_PAGE = 50;

export const CONSOLE_EXPORT: ExportSections = {
  claims: { owner: 'user_id', orderBy: ['seq'], add: ORGANISATION_NAME },
  organisation_owners: { owner: 'user_id', orderBy: ['org_id'], add: ORGANISATION_NAME },
  organisations: {
    owner: (userId) => sql`own.id = any(${editableBy(userId)})`,
    orderBy: ['id'],
    rowsPerPage: LONG_ROWS_PER_PAGE,
  },
  opportunities: {
    owner: (userId) => sql`own.org_id = any(${editableBy(userId)})`,
    orderBy: ['org_id', 'seq'],
    add: ORGANISATION_NAME,
    rowsPerPage: LONG_ROWS_PER_PAGE,
  },
  reports: {
    owner: 'reporter_id',
    orderBy: ['seq'],
    // The last two would tell which accounts' reports count.
    omit: ['author_id', 'snapshot', 'can_hide', 'auto_hidden'],
  },
};
