import { HEADLINE_FIELDS } from '@student-career/contract/catalogue/listing-fields';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { namedAs } from '../../catalogue/listings/select-list';
import type { Context } from '../../platform/context';
import { inBatches } from '../../platform/database/batches';
import { toEntry } from './engine/entry';
import type { SourceListing, Traits } from './engine/entry';
import type { ListingIndex } from './engine/listing-index';

/** Chat shares the event loop, so indexing gives way this often. */
const TURN_MS = 1;

export interface Pace {
  signal: AbortSignal;
  /** Listings to read at once. */
  batchSize: number;
  /** Awaited after each turn. */
  giveWay: () => Promise<unknown>;
}

const inTurns = async (items: string[], { giveWay }: Pace, work: (item: string) => void): Promise<void> => {
  let turnStart = performance.now();
  for (const item of items) {
    work(item);
    if (performance.now() - turnStart < TURN_MS) continue;
    await giveWay();
    turnStart = performance.now();
  }
};

/** An index, and how much of the change log it holds. */
export interface Replica {
  index: ListingIndex;
  /** PostgreSQL's snapshot at the last reading: exactly the transactions that had committed. Null before the first. */
  position: string | null;
}

/** The condition for rows of the log that `position` could not see. The two bounds let it use the index. */
export const loggedSince = (position: string | null): RawBuilder<boolean> =>
  position === null
    ? sql`is_open`
    : sql`xid >= pg_snapshot_xmin(${position}::pg_snapshot) and xid < pg_snapshot_xmax(pg_current_snapshot())
        and not pg_visible_in_snapshot(xid, ${position}::pg_snapshot)`;

/** One statement, so the rows and the position agree. One string, because 100,000 rows would stall the driver. */
const readLog = async (
  ctx: Context,
  since: string | null,
): Promise<{ position: string; lines: string[] }> => {
  const { position, lines } = await ctx.db
    .selectFrom('searchChanges')
    .select([
      sql<string>`pg_current_snapshot()::text`.as('position'),
      sql<string | null>`string_agg(opportunity_id || ' ' || version, ',' order by arrival)`.as('lines'),
    ])
    .where(loggedSince(since))
    .executeTakeFirstOrThrow();
  return { position, lines: lines?.split(',') ?? [] };
};

const inMilliseconds = (time: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`floor(extract(epoch from ${time}) * 1000)`;

const TRAIT_COLUMNS: Record<keyof Traits, RawBuilder<unknown>> = {
  ...(Object.fromEntries(
    HEADLINE_FIELDS.map((field) => [field, sql.ref(`opportunities.${field}`)]),
  ) as Record<(typeof HEADLINE_FIELDS)[number], RawBuilder<unknown>>),
  id: sql`opportunities.id`,
  version: sql`version`,
  arrival: sql`arrival`,
  orgId: sql`org_id`,
  orgName: sql`organisations.name`,
  isSample: sql`opportunities.is_sample`,
  createdAt: inMilliseconds(sql`opportunities.created_at`),
  postedAt: inMilliseconds(sql`coalesce(posted_at, opportunities.created_at)`),
  isDated: sql`posted_at is not null`,
  expiresAt: inMilliseconds(sql`expires_at`),
};

/** Parsed from JSON, the traits take far less memory than a row's object does. */
const traitsAsJson = sql<Traits>`(select to_json(traits) from (select ${namedAs(TRAIT_COLUMNS)}) as traits)`;

const readOpenListings = async (ctx: Context, ids: string[]): Promise<Map<string, SourceListing>> => {
  const rows = await ctx.db
    .selectFrom('opportunities')
    .innerJoin('searchChanges', 'opportunityId', 'opportunities.id')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .select([traitsAsJson.as('traits'), 'opportunities.description', 'opportunities.requirements', 'modules'])
    .where((eb) => eb('opportunities.id', '=', eb.fn.any(eb.val(ids))))
    .where('isOpen', '=', true)
    .execute();
  return new Map(rows.map((row) => [row.traits.id, row]));
};

/**
 * Brings the index up to the database, and returns how many listings that changed. The first reading
 * compares every listing's version, so it is right from any start: an empty index or an old snapshot.
 */
export const catchUp = async (ctx: Context, replica: Replica, pace: Pace): Promise<number> => {
  const { index } = replica;
  const { position, lines } = await readLog(ctx, replica.position);
  const gone = new Set(replica.position === null ? index.slotsById.keys() : []);
  const stale: string[] = [];
  await inTurns(lines, pace, (line) => {
    const [id = '', version] = line.split(' ');
    gone.delete(id);
    if (index.traitsOf(id)?.version !== version) stale.push(id);
  });

  const apply = (ids: string[], open: Map<string, SourceListing>): Promise<void> =>
    inTurns(ids, pace, (id) => {
      const listing = open.get(id);
      if (listing) index.put(toEntry(index.vocabulary, listing));
      else index.remove(id);
    });
  // The database reads the next batch while this one is indexed.
  let applying = Promise.resolve();
  try {
    for (const ids of inBatches([...gone, ...stale], pace.batchSize)) {
      pace.signal.throwIfAborted();
      const [open] = await Promise.all([readOpenListings(ctx, ids), applying]);
      applying = apply(ids, open);
    }
  } finally {
    await applying;
  }

  replica.position = position;
  return gone.size + stale.length;
};
