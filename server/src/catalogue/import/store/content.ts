import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { builtOnce } from '../../../platform/database/prepared';
import type { Change } from '../matching/plan';
import { inThread } from '../threads/pool';
import { CONTENT_COLUMNS, INSERTED_COLUMNS } from './rows';
import type { Rows } from './rows';

export interface Destination {
  isOwned: (orgId: string) => boolean;
  asDrafts: boolean;
}

export const statusOf = (active: boolean, asDrafts: boolean): 'open' | 'draft' | 'closed' =>
  (asDrafts && 'draft') || (active ? 'open' : 'closed');

/** The rows of those changes that write content, if any does. */
export const rowsToWrite = async (changes: Change[], to: Destination, now: Date): Promise<Rows | null> => {
  const entries = changes
    .filter(({ outcome }) => outcome === 'created' || outcome === 'updated')
    .map(({ candidate: { content, orgId, active, identity, digest }, stored }) => ({
      id: stored?.id ?? randomUUID(),
      orgId,
      status: statusOf(active, to.asDrafts),
      owned: to.isOwned(orgId),
      now,
      content,
      identity,
      digest,
    }));
  return entries.length > 0 ? inThread('rowsOf', entries) : null;
};

const ALL = sql.raw(INSERTED_COLUMNS.join());
const REWRITTEN = sql.raw(CONTENT_COLUMNS.map((column) => `${column} = excluded.${column}`).join());

/** Inserts or rewrites content, and returns the ids written. An edit made since planning wins. */
export const writeContent = builtOnce(
  (_ctx, listings: Uint8Array, sources: Uint8Array) => sql<{ id: string }>`
    with noted as (
      insert into imported_listings
      select * from json_populate_recordset(null::imported_listings, ${sources})
      on conflict (opportunity_id) do update set identity = excluded.identity, digest = excluded.digest
    )
    insert into opportunities (${ALL})
    select ${ALL} from json_populate_recordset(null::opportunities, ${listings})
    on conflict (id) do update set ${REWRITTEN} where opportunities.edited_at is null
    returning id`,
);
