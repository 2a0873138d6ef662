import type {
  searchUniversities,
  UniversityResult,
  UniversitySort,
} from '@student-career/contract/discovery/organisations';
import type { QueryOf } from '@student-career/contract/platform/endpoint';
import { amount, id, text } from '@student-career/contract/platform/fields';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { tuple } from 'yup';
import type { Schema } from 'yup';

import { ratesOf, requireRate } from '../../catalogue/money/rates';
import {
  allOf,
  IS_LISTED,
  isNamed,
  nameMatches,
  tuitionInDollars,
  withinLimits,
} from '../../catalogue/organisations/conditions';
import type { Scale } from '../../catalogue/organisations/conditions';
import type { Context } from '../../platform/context';
import { decodeCursor, toPage } from '../../platform/paging';
import { countUniversities } from './counts';
import { selectOrganisations } from './read';
import { withoutTypos } from './typos';

const positionSchema: Schema<[number, string, string]> = tuple([amount, text, id]).defined();

/** What comes before the name in the order. Whatever is not stated comes last. */
const leadOf = (sort: UniversitySort, q: string | undefined, { dollars }: Scale): RawBuilder<number> => {
  if (sort === 'name') return sql`0::int`;
  if (sort === 'tuition') return sql`coalesce(${dollars}, 1e18)`;
  const ranking = sql<number>`coalesce(ranking::float8, 1e18)`;
  return q ? sql`case when ${isNamed(q)} then 0 else ${ranking} end` : ranking;
};

type Query = QueryOf<typeof searchUniversities>;

const findAsTyped = async (
  ctx: Context,
  viewerId: string,
  { cursor, limit, sort, ...criteria }: Query,
): Promise<Omit<UniversityResult, 'correctedQuery'>> => {
  const { q, country = [], currency = 'USD' } = criteria;
  const rates = await ratesOf(ctx);
  requireRate(rates, currency);
  const scale = { rates, currency, dollars: tuitionInDollars(rates) };
  const lead = leadOf(sort, q, scale);

  const conditions = [IS_LISTED, nameMatches(q), ...withinLimits(scale, criteria)];
  if (country.length > 0) conditions.push(sql`country = any(${country})`);
  const after = decodeCursor(cursor, positionSchema);
  if (after) conditions.push(sql`(${lead}, name_key, id) > (${after[0]}::float8, ${after[1]}, ${after[2]})`);

  const page = selectOrganisations(ctx, viewerId)
    .select(['nameKey', lead.as('lead')])
    .where(allOf(conditions))
    .orderBy('lead')
    .orderBy('nameKey')
    .orderBy('id')
    .limit(limit + 1);
  const [rows, tallies] = await Promise.all([
    page.execute(),
    after ? { total: null, counts: null, dropFilter: null } : countUniversities(ctx, criteria, scale),
  ]);
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.lead, row.nameKey, row.id]);

  return {
    items: items.map(({ lead, nameKey, ...university }) => university),
    nextCursor,
    ...tallies,
  };
};

/** Typos are mended only where the query as typed finds nothing. */
export const findUniversities = async (
  ctx: Context,
  viewerId: string,
  query: Query,
): Promise<UniversityResult> => {
  const found = await findAsTyped(ctx, viewerId, query);
  const correctedQuery = query.q && found.items.length === 0 ? await withoutTypos(ctx, query.q) : null;
  if (!correctedQuery) return { ...found, correctedQuery };
  return { ...(await findAsTyped(ctx, viewerId, { ...query, q: correctedQuery })), correctedQuery };
};
