import { findsStrangers, MAX_STRANGERS_FOUND } from '@student-career/contract/people/relations';
import type { ListedPerson } from '@student-career/contract/people/relations';
import { flag, id, text } from '@student-career/contract/platform/fields';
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

type Position = [isStranger: boolean, name: string, id: string];

const searchCursor = tuple([flag, text, id]).defined();

/** Everybody whom the search may give, as rows of (stranger, name, id). */
const selectMatches = (viewer: Account, q: string): RawBuilder<unknown> => {
  const followedIds = sql`select followee_id from follows where follower_id = ${viewer.id}`;
  if (!findsStrangers(q)) {
    return sql`
      select false as stranger, name, id
      from (select * from users where id = any(array(${followedIds})) offset 0) as users
      where ${isReachableBy(viewer)} and ${q ? scanForWords(sql`name`, q) : sql`true`}`;
  }
  return sql`
    with named as materialized (
      select id not in (${followedIds}) as stranger, name, id
      from users where ${hasWordsStarting('name', q)} and ${isReachableBy(viewer)}
    )
    select * from named where not stranger
    union all
    (select * from named where stranger order by name, id limit ${MAX_STRANGERS_FOUND})`;
};

export const findPeople = async (
  ctx: Context,
  viewer: Account,
  { q, cursor, limit }: PageQuery & { q: string },
): Promise<Page<ListedPerson>> => {
  const from = decodeCursor<Position>(cursor, searchCursor);
  const pageIds = sql`
    select id from (${selectMatches(viewer, q)}) as matches
    where ${from ? sql`(stranger, name, id) > (${sql.join(from)})` : sql`true`}
    order by stranger, name, id limit ${limit + 1}`;
  // Details are read for the page's rows alone.
  const rows = await selectListed(ctx, viewer.id)
    .where(sql<boolean>`users.id = any(array(${pageIds}))`)
    .orderBy(sql`following desc, users.name, users.id`)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => [!row.following, row.name, row.id]);
  return { items: items.map((row) => toListed(ctx, row)), nextCursor };
};
