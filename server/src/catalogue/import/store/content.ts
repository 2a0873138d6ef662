import { randomUUID } from 'node:crypto';

import type { ListingStatus } from '@student-career/contract/catalogue/listings';
import { sql } from 'kysely';

import { inBatches } from '../../../platform/database/batches';
import { builtOnce } from '../../../platform/database/prepared';
import type { Run } from '../import-listings';
import type { Change } from '../matching/plan';
import { inOrder } from '../threads/in-order';
import { inThread } from '../threads/pool';
import { UNFLUSHED } from './lease';
import { CONTENT_COLUMNS, INSERTED_COLUMNS } from './rows';
import type { Entry, Rows } from './rows';

const BATCH_SIZE = 50;
const BATCHES_AHEAD = 3;

const ALL = sql.raw(INSERTED_COLUMNS.join());
const REWRITTEN = sql.raw(CONTENT_COLUMNS.map((column) => `${column} = excluded.${column}`).join());
/** What a date closed comes back with a later one. */
const IS_RENEWED = sql`opportunities.closed_by = 'time' and excluded.status = 'open'
  and coalesce(excluded.expires_at > excluded.created_at, true)`;

/** One statement, so that nobody waits while this process thinks. An edit made since planning wins. */
const writeRows = builtOnce(
  (_ctx, listings: string, imported: string, sourceId: string | null) => sql`
    with noted as (
      insert into imported_listings
      select * from json_populate_recordset(null::imported_listings, ${imported})
      on conflict (opportunity_id) do update
      set identity = excluded.identity, digest = excluded.digest, fingerprint = excluded.fingerprint
      returning opportunity_id, is_active
    ), offered as (
      insert into source_listings
      select id, opportunity_id from noted, sources where id = ${sourceId} and is_active
      on conflict do nothing
    ), written as (
      insert into opportunities (${ALL})
      select ${ALL} from json_populate_recordset(null::opportunities, ${listings})
      on conflict (id) do update set ${REWRITTEN},
        confirmed_at = coalesce(excluded.confirmed_at, opportunities.confirmed_at),
        status = case when ${IS_RENEWED} then 'open' else opportunities.status end,
        closed_by = case when ${IS_RENEWED} then null else opportunities.closed_by end
      where opportunities.edited_at is null
    )
    select ${UNFLUSHED}`,
);

export const entryOf = ({ ctx, only, source }: Run, { candidate, stored }: Change, owned: boolean): Entry => {
  const status: ListingStatus = (only?.asDrafts && 'draft') || (candidate.active ? 'open' : 'closed');
  const isConfirmed = source !== undefined && candidate.active;
  return { id: stored?.id ?? randomUUID(), candidate, status, owned, isConfirmed, now: ctx.now() };
};

/** Creates and rewrites listings. While the database writes one batch, threads read the facts of the next ones. */
export const saveContent = async (
  run: Run,
  changes: Change[],
  isOwned: (orgId: string) => boolean,
): Promise<void> => {
  const { ctx, paced, source, accountId, progress } = run;
  const written = changes.filter(({ outcome }) => outcome === 'created' || outcome === 'updated');
  const prepare = (batch: Change[]): Promise<Rows[]> => {
    const entries = batch.map((change) => entryOf(run, change, isOwned(change.candidate.orgId)));
    return inThread('rowsOf', entries, { accountId });
  };
  const write = (rows: Rows[]): Promise<unknown> => {
    const list = (table: keyof Rows): string => `[${rows.map((row) => row[table]).join()}]`;
    return writeRows(ctx, list('listing'), list('imported'), source?.id ?? null);
  };
  let done = 0;
  for await (const rows of inOrder(inBatches(written, BATCH_SIZE), BATCHES_AHEAD, prepare)) {
    await paced(rows, BATCH_SIZE, write);
    progress?.('Storing', (done += rows.length), written.length);
  }
};
