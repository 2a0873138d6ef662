import type { ListingContent, ListingStatus } from '@student-career/contract/listings';

import type { ClosedBy } from '../../listings/tables';
import type { Context } from '../../platform/context';
import { identityOf, titleOf } from '../matching/identity';
import type { Identity } from '../matching/identity';

/** A listing in the database, as much of it as matching needs. */
export interface Stored extends Pick<ListingContent, 'kind' | 'locations' | 'countries'> {
  id: string;
  orgId: string;
  status: ListingStatus;
  closedBy: ClosedBy | null;
  editedAt: string | null;
  identity: Identity;
  /** Of the posting as last imported. Null for a listing that its owner wrote. */
  digest: string | null;
}

const PAGE_SIZE = 2000;

const storedAfter = (ctx: Context, orgIds: string[], seq: number) =>
  ctx.db
    .selectFrom('opportunities')
    .leftJoin('importedListings', 'opportunityId', 'id')
    .select([
      'id',
      'seq',
      'orgId',
      'kind',
      'title',
      'applyUrl',
      'locations',
      'countries',
      'status',
      'closedBy',
      'editedAt',
      'identity',
      'digest',
    ])
    .where((eb) => eb('orgId', '=', eb.fn.any(eb.val(orgIds))))
    .where('isSample', '=', false)
    .where('seq', '>', seq)
    .orderBy('seq')
    .limit(PAGE_SIZE)
    .execute();

const identitiesOf = async (ctx: Context, ids: string[]): Promise<Map<string, Identity>> => {
  if (ids.length === 0) return new Map();
  const rows = await ctx.db.selectFrom('opportunities').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, identityOf(row, '', '')]));
};

/** A listing that its owner wrote has no stored identity. Only one that shares a title, or has a link, can match. */
export const loadStored = async (ctx: Context, orgIds: string[], titles: string[]): Promise<Stored[]> => {
  const titleKeys = new Set(titles);
  const stored: Stored[] = [];
  for (let after: number | undefined = 0; after !== undefined;) {
    const page = await storedAfter(ctx, orgIds, after);
    const written = await identitiesOf(
      ctx,
      page
        .filter((row) => !row.identity && (row.applyUrl || titleKeys.has(titleOf(row))))
        .map(({ id }) => id),
    );
    for (const row of page) {
      const identity = row.identity ?? written.get(row.id);
      if (identity) stored.push({ ...row, identity });
    }
    after = page[PAGE_SIZE - 1]?.seq;
  }
  return stored;
};
