import { findsStrangers, MAX_STRANGERS_FOUND } from '@student-career/contract/people/relations';
import type { ListedPerson } from '@student-career/contract/people/relations';
import { id, integer, text } from '@student-career/contract/platform/fields';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { tuple } from 'yup';

import type { Context } from '../../platform/context';
import { hasWordsStarting, scanForWords } from '../../platform/database/conditions';
import { decodeCursor, toPage } from '../../platform/paging';
import type { Account } from '../accounts/tables';
import { isReachableBy } from './conditions';
import { selectListed, toListed } from './read';
import { countStrangersFound } from './search-quota';

/** The groups of a search's results, in order. */
const [FOLLOWED, BY_NAME, BY_DETAILS] = [sql.lit(0), sql.lit(1), sql.lit(2)];

type Position = [tier: number, name: string, id: string];

const searchCursor = tuple([integer.min(0).max(2), text, id]).defined();

/** The expression of the index. */
const PUBLIC_TEXT = sql`public_text(users.name, show_studies, university, field_of_study, headline)`;

const selectMatchingIds = (q: string): RawBuilder<unknown> => sql`
  select id from users where searchable(${PUBLIC_TEXT}) @@ starting_with(${q})
  union all
  select users.id from organisation_owners as owner
    join users on users.id = owner.user_id and users.org_id = owner.org_id
    join organisations on organisations.id = owner.org_id
  where ${scanForWords(sql`organisations.name || ' ' || ${PUBLIC_TEXT}`, q)}`;

/** Everybody whom the search may give, as rows of (tier, name, id). */
const selectMatches = (viewer: Account, q: string): RawBuilder<unknown> => {
  const followedIds = sql`select followee_id from follows where follower_id = ${viewer.id}`;
  if (!findsStrangers(q)) {
    return sql`
      select ${FOLLOWED} as tier, name, id
      from (select * from users where id = any(array(${followedIds})) offset 0) as users
      where ${isReachableBy(viewer)} and ${q ? scanForWords(sql`name`, q) : sql`true`}`;
  }
  return sql`
    with found as materialized (
      select case when id in (${followedIds}) then ${FOLLOWED}
        when id in (select id from users where ${hasWordsStarting('name', q)}) then ${BY_NAME}
        else ${BY_DETAILS} end as tier, name, id
      from users where id = any(array(${selectMatchingIds(q)})) and ${isReachableBy(viewer)}
    )
    select * from found where tier = ${FOLLOWED}
    union all
    (select * from found where tier <> ${FOLLOWED} order by tier, name, id limit ${MAX_STRANGERS_FOUND})`;
};

export const findPeople = async (
  ctx: Context,
  viewer: Account,
  { q, cursor, limit }: PageQuery & { q: string },
): Promise<Page<ListedPerson>> => {
  const from = decodeCursor<Position>(cursor, searchCursor);
  const page = sql<{ id: string; tier: number }>`(
    select id, tier from (${selectMatches(viewer, q)}) as matches
    where ${from ? sql`(tier, name, id) > (${sql.join(from)})` : sql`true`}
    order by tier, name, id limit ${limit + 1})`;
  // Details are read for the page's rows alone.
  const rows = await selectListed(ctx, viewer.id)
    .innerJoin(page.as('page'), 'page.id', 'users.id')
    .select('page.tier')
    .orderBy(sql`page.tier, users.name, users.id`)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.tier, row.name, row.id]);
  countStrangersFound(
    ctx,
    viewer.id,
    items.filter(({ following }) => !following),
  );
  return { items: items.map((row) => toListed(ctx, row)), nextCursor };
};
