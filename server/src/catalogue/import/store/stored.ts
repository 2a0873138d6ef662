import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Context } from '../../../platform/context';
import { isAnyOf, probe } from '../../../platform/database/conditions';
import type { Condition } from '../../../platform/database/conditions';
import { statedContent } from '../../listings/interpret';
import type { ListingRow } from '../../listings/tables';
import type { Run } from '../import-listings';
import { identityOf, linkKey, titleOf, titleWordsOf } from '../matching/identity';
import type { Identity } from '../matching/identity';

const COLUMNS = [
  'id',
  'orgId',
  'kind',
  'title',
  'status',
  'closedBy',
  'editedAt',
  'deadline',
  'expiresAt',
  'confirmedAt',
] as const;

/** A listing in the database, as much of it as matching needs. */
export interface Stored extends Pick<ListingRow, (typeof COLUMNS)[number]> {
  identity: Identity;
  /** Of the posting as last imported. Null for a listing that its owner wrote. */
  digest: string | null;
  fingerprint: string | null;
  /** Of its place, if it has only one. */
  country: string | null;
  /** No file has marked it inactive, and no source has dropped it. */
  isActive: boolean;
  /** The source that is being imported offered it last time. */
  isOffered: boolean;
  hasOtherSource: boolean;
}

const PAGE_SIZE = 1000;
const ORGANISATIONS_AT_ONCE = 500;
/** For more postings than this, it is quicker to read every listing than to ask each about them all. */
export const FEW_POSTINGS = 50;

/** The longest word that any ASCII title with this key must hold. "And" may be written "&". */
const tellingWordOf = (identity: Identity): string =>
  titleWordsOf(identity)
    .filter((word) => word !== 'and')
    .sort((a, b) => b.length - a.length)[0] ?? '';

/** Passes at least the listings that can match: every rule needs the same title, wording, reference or link. */
const mayMatch = (wanted: Identity[]): Condition => {
  if (wanted.length > FEW_POSTINGS) return sql`true`;
  const shared = (['title', 'text', 'reference', 'link'] as const).map(
    (field) => sql`identity->>${sql.lit(field)} = any(${wanted.flatMap((each) => each[field] || [])})`,
  );
  return sql`case when identity is null
    then (apply_url is not null and ${wanted.some(({ link }) => link)}) or octet_length(title) > char_length(title)
      or translate(lower(title collate "C"), '''.', '') like any(${wanted.map((each) => `%${tellingWordOf(each)}%`)})
    else ${sql.join(shared, sql` or `)} end`;
};

/** As one string, because 100,000 rows would stall the driver. */
const idsOf = async (ctx: Context, rows: RawBuilder<unknown>): Promise<string[]> => {
  const found = await sql<{
    ids: string | null;
  }>`select string_agg(id::text, ',') as ids from (${rows}) as found`.execute(ctx.db);
  return found.rows[0]?.ids?.split(',') ?? [];
};

const readPage = ({ ctx, source }: Run, ids: string[]) => {
  const offeredBy = (which: RawBuilder<unknown>): Condition =>
    source
      ? probe(
          sql`from source_listings where opportunity_id = opportunities.id and source_id ${which} ${source.id}`,
        )
      : sql`false`;
  return ctx.db
    .selectFrom('opportunities')
    .leftJoin('importedListings', 'opportunityId', 'id')
    .select([...COLUMNS, 'applyUrl', 'identity', 'digest', 'fingerprint'])
    .select(
      sql<string | null>`case when jsonb_array_length(locations) = 1 then locations->0->>'country' end`.as(
        'country',
      ),
    )
    .select(sql<boolean>`is_active is not false`.as('isActive'))
    .select([offeredBy(sql`=`).as('isOffered'), offeredBy(sql`<>`).as('hasOtherSource')])
    .where(isAnyOf('id', ids))
    .execute();
};

const identitiesOf = async (ctx: Context, ids: string[]): Promise<Map<string, Identity>> => {
  if (ids.length === 0) return new Map();
  const rows = await ctx.db.selectFrom('opportunities').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, identityOf(statedContent(row))]));
};

const loadListings = async (run: Run, ids: string[], wanted: Identity[]): Promise<Stored[]> => {
  const { ctx, paced } = run;
  const titlesAndLinks = new Set(wanted.flatMap(({ title, link }) => [title, link || title]));
  const stored: Stored[] = [];
  await paced(ids, PAGE_SIZE, async (batch) => {
    const page = await readPage(run, batch);
    // A listing that its owner wrote has no stored identity, and must share a title or a link to be compared.
    const written = await identitiesOf(
      ctx,
      page
        .filter((row) => !row.identity)
        .filter((row) => titlesAndLinks.has(titleOf(row)) || titlesAndLinks.has(linkKey(row.applyUrl)))
        .map(({ id }) => id),
    );
    for (const { applyUrl, ...row } of page) {
      const identity = row.identity ?? written.get(row.id);
      if (identity) stored.push({ ...row, identity });
    }
  });
  return stored;
};

/** All that the source offered last time. */
export const loadOffered = async (run: Run, sourceId: string): Promise<Stored[]> => {
  const offered = sql`select opportunity_id as id from source_listings where source_id = ${sourceId}`;
  return loadListings(run, await idsOf(run.ctx, offered), []);
};

/** The further listings of these organisations that the postings may be. */
export const loadOthers = async (
  run: Run,
  orgIds: string[],
  wanted: Identity[],
  loaded: Stored[],
): Promise<Stored[]> => {
  const skipped = new Set(loaded.map(({ id }) => id));
  const ids: string[] = [];
  await run.paced(orgIds, ORGANISATIONS_AT_ONCE, async (batch) => {
    const rows = sql`select id from opportunities left join imported_listings on opportunity_id = id
      where ${isAnyOf('orgId', batch)} and not is_sample and ${mayMatch(wanted)}`;
    for (const id of await idsOf(run.ctx, rows)) if (!skipped.has(id)) ids.push(id);
  });
  return ids.length > 0 ? loadListings(run, ids, wanted) : [];
};

export const loadFingerprints = async (ctx: Context, sourceId: string): Promise<Set<string>> =>
  new Set(
    await idsOf(
      ctx,
      sql`select fingerprint as id from source_listings join imported_listings using (opportunity_id)
        where source_id = ${sourceId}`,
    ),
  );

export const readStoredText = async (ctx: Context, { id }: Stored): Promise<string> => {
  const row = await ctx.db
    .selectFrom('opportunities')
    .select(['description', 'requirements'])
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? `${row.description} ${row.requirements}` : '';
};
