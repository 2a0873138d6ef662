import type { Contact } from '@student-career/contract/people/relations';
import type { SelectQueryBuilder } from 'kysely';

import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { PERSON_COLUMNS, toPerson } from '../accounts/present';
import type { PersonRow } from '../accounts/present';

export type ContactRow = PersonRow & Pick<Contact, 'orgId' | 'orgName'>;

/** An organisation shows only beside a verified owner, since anyone can claim any name. */
export const selectContacts = (ctx: Context): SelectQueryBuilder<Tables, 'users', ContactRow> =>
  ctx.db
    .selectFrom('users')
    .leftJoin('organisationOwners as owner', (join) =>
      join.onRef('owner.userId', '=', 'users.id').onRef('owner.orgId', '=', 'users.orgId'),
    )
    .leftJoin('organisations', 'organisations.id', 'owner.orgId')
    .select([...PERSON_COLUMNS, 'owner.orgId', 'organisations.name as orgName']);

export const toContact = (ctx: Context, row: ContactRow): Contact => ({
  ...toPerson(ctx, row),
  orgId: row.orgId,
  orgName: row.orgName,
});
