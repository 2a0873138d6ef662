import { HOUR_MS } from '@student-career/contract/platform/time';

import type { Context } from '../../../platform/context';
import { toJson } from '../../../platform/database/tables';
import { shifted } from '../../../platform/local-time';
import { closeListings } from '../../listings/close';
import { undatedExpiry } from '../../listings/expiry';
import { placeKey } from '../../places/lists';
import { withPlaces } from '../matching/merge';
import { isProtected } from '../matching/plan';
import type { Change } from '../matching/plan';
import { statusOf, writeContent } from './content';
import type { Destination } from './content';
import type { Rows } from './rows';

export interface Batch {
  changes: Change[];
  rows: Rows | null;
}

/** Only what a source or a date closed can come back. */
const reopen = async (ctx: Context, ids: string[], { asDrafts }: Destination): Promise<void> => {
  if (ids.length === 0) return;
  await ctx.db
    .updateTable('opportunities')
    .set({ status: statusOf(true, asDrafts), closedBy: null })
    .where('id', 'in', ids)
    .where('closedBy', 'in', ['source', 'time'])
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', ctx.now().toISOString()))
    .execute();
};

/** An ownerless job with no deadline stays in search for as long as some file still lists it. */
const restartClocks = async (ctx: Context, ids: string[]): Promise<void> => {
  if (ids.length === 0) return;
  const expiresAt = undatedExpiry(ctx.now(), 'ownerless');
  await ctx.db
    .updateTable('opportunities')
    .set({ expiresAt })
    .where('id', 'in', ids)
    .where('status', '=', 'open')
    .where('deadline', 'is', null)
    // Every write makes the search index read the listing again, which an hour's gain is not worth.
    .where('expiresAt', '<', shifted(expiresAt, -HOUR_MS))
    .execute();
};

/** A copy from another file may name cities that the listing lacks. */
const addPlaces = async (ctx: Context, { candidate, stored }: Change): Promise<void> => {
  if (!stored || isProtected(stored) || !candidate.active) return;
  const { locations, countries } = withPlaces(stored, candidate.content.locations);
  if (locations.length === stored.locations.length) return;
  await ctx.db
    .updateTable('opportunities')
    .set({ locations: toJson(locations), countries })
    .where('id', '=', stored.id)
    .where('editedAt', 'is', null)
    .execute();
  await ctx.db
    .updateTable('importedListings')
    .set({ identity: toJson({ ...stored.identity, places: locations.map(placeKey) }) })
    .where('opportunityId', '=', stored.id)
    .execute();
};

/** Stores one batch of changes, inside one transaction. */
export const saveListings = async (
  ctx: Context,
  { changes, rows }: Batch,
  to: Destination,
): Promise<void> => {
  const idsOf = (wanted: (change: Change) => boolean): string[] =>
    changes.filter(wanted).flatMap(({ stored }) => stored?.id ?? []);

  const written = new Set(rows && (await writeContent(ctx, rows.listings, rows.sources)).map(({ id }) => id));
  const isRevised = ({ stored }: Change): boolean => written.has(stored?.id ?? '');
  await closeListings(
    ctx,
    idsOf((change) => isRevised(change) && !change.candidate.active),
    'source',
  );
  await reopen(
    ctx,
    idsOf((change) => isRevised(change) && change.candidate.active),
    to,
  );
  await restartClocks(
    ctx,
    idsOf((change) => !isRevised(change) && change.candidate.active && !to.isOwned(change.candidate.orgId)),
  );
  for (const change of changes) if (change.outcome === 'duplicates') await addPlaces(ctx, change);
};
