import type { ApplicantFilter } from '@student-career/contract/console/applicants';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { ownedOrganisations } from '../../catalogue/organisations/ownership';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/conditions';
import type { Condition } from '../../platform/database/conditions';
import type { Order, Position } from './order';
import { spellingsOf } from './skills';

export interface Selection extends ApplicantFilter {
  ids?: string[];
  undecided?: boolean;
  after?: Position;
}

/** The owner's organisations that the filter leaves, as the table `owned`. */
export const ownedWithin = (
  ctx: Context,
  ownerId: string,
  { orgId, listingId }: ApplicantFilter,
): RawBuilder<unknown> => {
  const listed = ctx.db
    .selectFrom('opportunities')
    .select('orgId')
    .where('id', '=', listingId ?? null);
  const owned = ownedOrganisations(ctx, ownerId)
    .where((eb) => eb.and({ orgId }))
    .$if(!!listingId, (all) => all.where('orgId', '=', listed));
  return sql`${owned} as owned`;
};

/** Rows of `applicants` that belong to a row of `owned`. */
export const belongsToOwned = ({ listingId }: ApplicantFilter): Condition =>
  listingId ? sql`opportunity_id = ${listingId}` : sql`org_id = owned.org_id`;

const conditionsOf = (selection: Selection, { keys, descending }: Order): Condition[] => {
  const { ids, status, undecided, q, skill, year, shortlisted, after } = selection;
  const conditions: (Condition | undefined | false | '')[] = [
    belongsToOwned(selection),
    ids && isAnyOf('id', ids),
    status && sql`status = ${status}`,
    undecided && sql`status in ('submitted', 'reviewed')`,
    q && sql`words @@ starting_with(${q})`,
    skill && sql`skills && ${spellingsOf(skill)}`,
    year !== undefined && sql`sort_year = ${year}`,
    shortlisted !== undefined && (shortlisted ? sql`shortlisted` : sql`not shortlisted`),
    after && sql`(${sql.join(keys)}) ${descending ? sql`<` : sql`>`} (${sql.join(after)})`,
  ];
  return conditions.filter((condition) => !!condition);
};

/**
 * Every read of applicants starts here, so none can reach past the organisations that the reader owns.
 * Each of those gives its first `count`, and only these are sorted together.
 */
export const findApplicants = async (
  ctx: Context,
  ownerId: string,
  selection: Selection,
  order: Order,
  count: number,
): Promise<{ id: string; position: Position }[]> => {
  const direction = order.descending ? sql`desc` : sql`asc`;
  const names = order.keys.map((_key, index) => sql.raw(`key${index}`));
  const inOrder = sql.join(names.map((name) => sql`${name} ${direction}`));
  const { rows } = await sql<{ id: string; position: Position }>`
    select id, json_build_array(${sql.join(names)}) as position
    from ${ownedWithin(ctx, ownerId, selection)} cross join lateral (
      select id, ${sql.join(order.keys.map((key, index) => sql`${key} as ${names[index]}`))} from applicants
      where ${sql.join(conditionsOf(selection, order), sql` and `)}
      order by ${inOrder} limit ${count}
    ) as found
    order by ${inOrder} limit ${count}`.execute(ctx.db);
  return rows;
};
