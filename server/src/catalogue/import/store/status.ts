// Whether a listing is on offer follows its file, even where an owner's edit keeps its content.
import { HOUR_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { probe } from '../../../platform/database/conditions';
import { shifted } from '../../../platform/local-time';
import { closeListings } from '../../listings/close';
import { undatedExpiry } from '../../listings/expiry';
import type { Stored } from './stored';

export const IS_OWNED = probe(sql`from organisation_owners where org_id = opportunities.org_id`);

const markActive = (ctx: Context, ids: string[], isActive: boolean): Promise<unknown> =>
  ctx.db.updateTable('importedListings').set({ isActive }).where('opportunityId', 'in', ids).execute();

/** A draft stays private, and publishing all drafts closes it. */
export const withdraw = async (ctx: Context, ids: string[]): Promise<void> => {
  await closeListings(ctx, ids, 'source');
  await markActive(ctx, ids, false);
};

/** Only what its source closed comes back. */
export const restore = async (ctx: Context, ids: string[]): Promise<void> => {
  const [owned, ownerless] = [undatedExpiry(ctx.now(), 'owned'), undatedExpiry(ctx.now(), 'ownerless')];
  const expiresAt = sql<string>`case when deadline is not null then expires_at
    when ${IS_OWNED} then ${owned} when expires_at is not null then ${ownerless} end`;
  await ctx.db
    .updateTable('opportunities')
    .set({ status: 'open', closedBy: null, expiresAt })
    .where('id', 'in', ids)
    .where('closedBy', '=', 'source')
    .execute();
  await markActive(ctx, ids, true);
};

/** Every write makes the search index read the listing again, which an hour's gain is not worth. */
export const needsNewClock = (ctx: Context): ((listing: Stored) => boolean) => {
  const limit = shifted(undatedExpiry(ctx.now(), 'ownerless'), -HOUR_MS);
  return ({ status, deadline, expiresAt }) =>
    status === 'open' && deadline === null && expiresAt !== null && expiresAt < limit;
};

/** An ownerless job with no deadline stays in search for as long as some file still lists it. */
export const restartClocks = (ctx: Context, ids: string[]): Promise<unknown> =>
  ctx.db
    .updateTable('opportunities')
    .set({ expiresAt: undatedExpiry(ctx.now(), 'ownerless') })
    .where('id', 'in', ids)
    .where('deadline', 'is', null)
    .execute();
