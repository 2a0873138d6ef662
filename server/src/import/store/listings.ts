import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@student-career/contract/time';

import { closeListings } from '../../listings/close';
import { undatedExpiry } from '../../listings/expiry';
import { contentColumns } from '../../listings/row';
import type { ContentColumns } from '../../listings/row';
import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';
import { shifted } from '../../platform/local-time';
import { withPlaces } from '../matching/merge';
import { isProtected } from '../matching/plan';
import type { Change } from '../matching/plan';
import { placeKey } from '../places/parse';
import { inTurns } from '../report';

export interface Destination {
  isOwned: (orgId: string) => boolean;
  asDrafts: boolean;
}

export const statusOf = (active: boolean, asDrafts: boolean): 'open' | 'draft' | 'closed' =>
  (asDrafts && 'draft') || (active ? 'open' : 'closed');

/** A change that writes content, with its columns worked out. */
type Entry = Change & { id: string; columns: ContentColumns };

export interface Batch {
  changes: Change[];
  entries: Entry[];
}

/** Reading the facts out of each text is slow, so it is done outside the transaction. */
export const prepareBatch = async (changes: Change[], to: Destination, now: Date): Promise<Batch> => {
  const entries: Entry[] = [];
  await inTurns(changes, (change) => {
    if (change.outcome !== 'created' && change.outcome !== 'updated') return;
    const { content, orgId } = change.candidate;
    const columns = contentColumns(content, { owned: to.isOwned(orgId), now });
    entries.push({ ...change, id: change.stored?.id ?? randomUUID(), columns });
  });
  return { changes, entries };
};

/** Inserts or rewrites content, and returns the ids written. An edit made since planning wins. */
const writeContent = async (ctx: Context, entries: Entry[], to: Destination): Promise<Set<string>> => {
  const names = Object.keys(entries[0]?.columns ?? {}) as (keyof ContentColumns)[];
  if (names.length === 0) return new Set();

  const rows = await ctx.db
    .insertInto('opportunities')
    .values(
      entries.map(({ id, columns, candidate: { orgId, active } }) => ({
        ...columns,
        id,
        orgId,
        status: statusOf(active, to.asDrafts),
        closedBy: active || to.asDrafts ? null : ('source' as const),
        createdAt: ctx.now(),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => Object.fromEntries(names.map((name) => [name, eb.ref(`excluded.${name}`)])))
        .where('opportunities.editedAt', 'is', null),
    )
    .returning('id')
    .execute();

  await ctx.db
    .insertInto('importedListings')
    .values(
      entries.map(({ id, candidate, digest }) => ({
        opportunityId: id,
        identity: toJson(candidate.identity),
        digest,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .column('opportunityId')
        .doUpdateSet((eb) => ({ identity: eb.ref('excluded.identity'), digest: eb.ref('excluded.digest') })),
    )
    .execute();
  return new Set(rows.map(({ id }) => id));
};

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
  { changes, entries }: Batch,
  to: Destination,
): Promise<void> => {
  const idsOf = (wanted: (change: Change) => boolean): string[] =>
    changes.filter(wanted).flatMap(({ stored }) => stored?.id ?? []);

  const written = await writeContent(ctx, entries, to);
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
