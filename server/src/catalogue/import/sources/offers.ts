import { DAY_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { inBatches } from '../../../platform/database/batches';
import { toJson } from '../../../platform/database/tables';
import { shifted } from '../../../platform/local-time';
import { undatedExpiry } from '../../listings/expiry';
import type { Run } from '../import-listings';
import type { Change } from '../matching/plan';
import { IS_OWNED } from '../store/status';
import type { Stored } from '../store/stored';

const BATCH_SIZE = 100;
/** A run's time is kept with its source. Writing it on each listing too makes search read them all again. */
const REWRITE_AFTER_MS = 7 * DAY_MS;

/** When any source last offered the listing. */
export const LAST_CONFIRMED = sql<string | null>`greatest(opportunities.confirmed_at, (
  select max(sources.confirmed_at) from source_listings join sources on sources.id = source_id
  where opportunity_id = opportunities.id))`;

/** It also restarts the days for which an ownerless job with no deadline stays in search. */
const confirm = (ctx: Context, ids: string[], at: Date): Promise<unknown> =>
  ctx.db
    .updateTable('opportunities')
    .set({
      confirmedAt: at,
      expiresAt: sql`case when deadline is null and expires_at is not null and not ${IS_OWNED}
        then greatest(expires_at, ${undatedExpiry(at, 'ownerless')}) else expires_at end`,
    })
    .where('id', 'in', ids)
    .execute();

const idsOf = (listings: { id: string }[]): string[] => listings.map(({ id }) => id);

/** Records which stored listings a source now offers. */
export const saveOffers = async (
  { ctx, paced, step }: Run,
  sourceId: string,
  { listed, dropped }: Record<'listed' | 'dropped', Stored[]>,
): Promise<void> => {
  await paced(idsOf(dropped), BATCH_SIZE, (ids) =>
    step(async ({ db }) => {
      await db
        .updateTable('opportunities')
        .set({ confirmedAt: LAST_CONFIRMED })
        .where('id', 'in', ids)
        .execute();
      await db
        .deleteFrom('sourceListings')
        .where('sourceId', '=', sourceId)
        .where('opportunityId', 'in', ids)
        .execute();
    }),
  );

  const limit = shifted(ctx.now(), -REWRITE_AFTER_MS);
  const due = listed.filter(
    ({ isOffered, confirmedAt }) => !isOffered || !confirmedAt || confirmedAt <= limit,
  );
  await paced(idsOf(due), BATCH_SIZE, (ids) =>
    step(async (inside) => {
      await confirm(inside, ids, ctx.now());
      await sql`insert into source_listings select ${sourceId}, id from opportunities where id = any(${ids})
        on conflict do nothing`.execute(inside.db);
    }),
  );
};

/** For rows that were read and proved unchanged, as all are after an upgrade. Other rows' go in with their content. */
export const saveFingerprints = ({ paced, step }: Run, changes: Change[]): Promise<void> => {
  const rows = changes.flatMap(({ outcome, stored, candidate: { digest, fingerprint, identity } }) => {
    const isSame =
      outcome === 'unchanged' && digest === stored.digest && identity.reference === stored.identity.reference;
    return isSame && fingerprint && fingerprint !== stored.fingerprint ? { id: stored.id, fingerprint } : [];
  });
  return paced(rows, BATCH_SIZE, (batch) =>
    step(({ db }) =>
      sql`update imported_listings set fingerprint = given.fingerprint
        from json_to_recordset(${toJson(batch)}) as given(id uuid, fingerprint text)
        where opportunity_id = given.id`.execute(db),
    ),
  );
};

/** Gives a quiet source's listings the time of its last run, from which their days in search count. */
export const settleQuietSources = async (ctx: Context): Promise<void> => {
  const quiet = await ctx.db
    .selectFrom('sources')
    .select(['id', 'confirmedAt'])
    .where('quietAt', '<=', ctx.now().toISOString())
    .$narrowType<{ confirmedAt: string }>()
    .execute();
  for (const { id, confirmedAt } of quiet) {
    const behind = await ctx.db
      .selectFrom('sourceListings')
      .innerJoin('opportunities', 'id', 'opportunityId')
      .select('id')
      .where('sourceId', '=', id)
      .where('confirmedAt', '<', confirmedAt)
      .execute();
    for (const batch of inBatches(behind, BATCH_SIZE))
      await confirm(ctx, idsOf(batch), new Date(confirmedAt));
  }
};
