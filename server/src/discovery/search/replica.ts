import { HEADLINE_FIELDS } from '@student-career/contract/catalogue/listing-fields';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { namedAs } from '../../catalogue/listings/select-list';
import { STALE_FROM } from '../../catalogue/listings/staleness';
import { HAS_SPONSOR_LICENCE } from '../../catalogue/sponsors/licence';
import type { Context } from '../../platform/context';
import { inBatches } from '../../platform/database/batches';
import { INDEXED_TOPICS, toEntry } from './engine/entry';
import type { SourceListing, Traits } from './engine/entry';
import type { ListingIndex } from './engine/listing-index';

/** Chat shares the event loop, so indexing pauses this often. */
const SLICE_MS = 1;

export interface Pace {
  signal: AbortSignal;
  /** Listings to read at once. */
  batchSize: number;
  /** Awaited after each slice of work. */
  pause: () => Promise<unknown>;
}

const inSlices = async (items: string[], { pause }: Pace, work: (item: string) => void): Promise<void> => {
  let sliceStart = performance.now();
  for (const item of items) {
    work(item);
    if (performance.now() - sliceStart < SLICE_MS) continue;
    await pause();
    sliceStart = performance.now();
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
  postedAt: inMilliseconds(sql`posted_at`),
  expiresAt: inMilliseconds(sql`expires_at`),
  staleFrom: inMilliseconds(STALE_FROM),
  hasSponsorLicence: sql`${HAS_SPONSOR_LICENCE}`,
  textLength: sql`octet_length(opportunities.description) + octet_length(opportunities.requirements)`,
  facts: sql`(select coalesce(json_object_agg(topic, "values"), '{}') from (
    select topic, json_agg(value) as "values" from jsonb_to_recordset(facts) as fact (topic text, value text)
    where topic = any(${INDEXED_TOPICS}) group by topic) as topics)`,
};

export const TRAIT_NAMES = Object.keys(TRAIT_COLUMNS);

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
  await inSlices(lines, pace, (line) => {
    const [id = '', version] = line.split(' ');
    gone.delete(id);
    if (index.traitsOf(id)?.version !== version) stale.push(id);
  });

  const apply = (ids: string[], open: Map<string, SourceListing>): Promise<void> =>
    inSlices(ids, pace, (id) => {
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
