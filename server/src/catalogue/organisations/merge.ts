import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { probe } from '../../platform/database/conditions';
import { notFound, Refusal } from '../../platform/refusal';
import { orgKey, otherKeys } from '../import/universities/names';
import { adoptListings } from './ownership';
import type { OrganisationRow } from './tables';

/** Each set of columns comes whole from one page or the other: the two costs, for one, share a currency. */
const COLUMN_SETS = [
  ...[
    'logo_url',
    'cover_url',
    'about',
    'requirements',
    'country',
    'city',
    'website',
    'size',
    'edited_at',
  ].map((name) => [name]),
  ['ranking', 'ranking_band'],
  ['tuition_per_year', 'living_cost_per_year', 'currency'],
];

const lacks = (table: 'page' | 'other', columns: string[]): RawBuilder<boolean> => {
  const values = columns.filter((name) => name !== 'currency').map((name) => sql.ref(`${table}.${name}`));
  return sql`concat(${sql.join(values)}) = ''`;
};

/** Gives a page what it lacks and another page has. With `otherWins`, it takes all that the other has. */
export const fillGaps = async (
  ctx: Context,
  orgId: string,
  otherId: string,
  otherWins = false,
): Promise<void> => {
  const changes = COLUMN_SETS.flatMap((columns) => {
    const takes = otherWins ? sql`not ${lacks('other', columns)}` : lacks('page', columns);
    return columns
      .map((name) => sql.ref(name))
      .map((name) => sql`${name} = case when ${takes} then other.${name} else page.${name} end`);
  });
  await sql`
    update organisations as page set ${sql.join(changes)}
    from organisations as other
    where page.id = ${orgId} and other.id = ${otherId}
  `.execute(ctx.db);
};

/** Search, claims and later imports know the page by this name too. */
const addName = async (
  ctx: Context,
  orgId: string,
  page: Pick<OrganisationRow, 'name' | 'nameKey' | 'country'>,
): Promise<void> => {
  const keys = [orgKey(page.name), ...otherKeys(page.name, page.country)];
  await ctx.db
    .insertInto('organisationNames')
    .values({ orgId, nameKey: page.nameKey })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await ctx.db
    .insertInto('organisationAliases')
    .values(keys.map((key) => ({ orgId, key })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};

/** The copies of an organisation's id that no foreign key declares. */
const moveCopies = async (ctx: Context, fromId: string, orgId: string): Promise<void> => {
  await sql`update applicant_counts set org_id = ${orgId} where org_id = ${fromId}`.execute(ctx.db);
  await sql`update applicants set org_id = ${orgId} where org_id = ${fromId}`.execute(ctx.db);
  await sql`update applications set received_by = ${orgId} where received_by = ${fromId}`.execute(ctx.db);
  await sql`update saved_searches set criteria = criteria || ${JSON.stringify({ orgId })}::jsonb
    where criteria ->> 'orgId' = ${fromId}`.execute(ctx.db);
};

/** Gives a university all that its duplicate has, owners included, and removes the duplicate. Returns both names. */
export const mergeUniversity = (
  root: Context,
  duplicateId: string,
  orgId: string,
): Promise<{ duplicate: string; kept: string }> =>
  inTransaction(root, async (ctx) => {
    if (duplicateId === orgId) throw new Refusal('INVALID_INPUT', 'Choose two different pages.');
    const pages = await ctx.db
      .selectFrom('organisations')
      .select(['id', 'type', 'name', 'nameKey', 'country', 'isSample', 'editedAt'])
      .select(probe(sql`from organisation_owners where org_id = organisations.id`).as('owned'))
      .where('id', 'in', [duplicateId, orgId])
      .where('status', '=', 'published')
      .orderBy('id')
      .forUpdate()
      .execute();
    const [duplicate, kept] = [duplicateId, orgId].map((id) => pages.find((page) => page.id === id));
    if (!duplicate || kept?.type !== 'university') throw notFound('university')();
    if (duplicate.isSample !== kept.isSample)
      throw new Refusal('CONFLICT', 'A sample cannot be merged with a real page.');
    if (duplicate.country && kept.country && duplicate.country !== kept.country)
      throw new Refusal('CONFLICT', 'These pages are in different countries, so they stay apart.');

    if (duplicate.owned !== kept.owned) await adoptListings(ctx, duplicate.owned ? orgId : duplicateId);
    await fillGaps(ctx, orgId, duplicateId, duplicate.editedAt !== null && kept.editedAt === null);
    await addName(ctx, orgId, duplicate);
    // A page has one feed key, and a second would keep its maker's ownership from moving.
    await sql`delete from feed_keys
      where org_id = ${duplicateId} and exists (select from feed_keys where org_id = ${orgId})`.execute(
      ctx.db,
    );
    await sql`select move_to_organisation(${duplicateId}, ${orgId})`.execute(ctx.db);
    await moveCopies(ctx, duplicateId, orgId);
    await ctx.db.deleteFrom('organisations').where('id', '=', duplicateId).execute();
    await ctx.db.insertInto('mergedOrganisations').values({ id: duplicateId, orgId }).execute();
    return { duplicate: duplicate.name, kept: kept.name };
  });
