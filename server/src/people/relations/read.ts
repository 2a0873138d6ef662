import type { ListedPerson, PersonProfile } from '@student-career/contract/people/relations';
import { flag, id, text } from '@student-career/contract/platform/fields';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { tuple } from 'yup';

import type { Context } from '../../platform/context';
import { hasWordsStarting, scanForWords } from '../../platform/database/conditions';
import { decodeCursor, pageBySeq, toPage } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import type { Account } from '../accounts/tables';
import { follows, hasBlocked, isReachableBy, USER } from './conditions';
import { selectContacts, toContact } from './contacts';
import type { ContactRow } from './contacts';

type ListedRow = ContactRow & { following: boolean };

const selectListed = (ctx: Context, viewerId: string) =>
  selectContacts(ctx).select(follows(viewerId, USER).as('following')).where('users.suspendedAt', 'is', null);

const toListed = (ctx: Context, row: ListedRow): ListedPerson => ({
  ...toContact(ctx, row),
  following: row.following,
});

const present = (ctx: Context, page: Page<ListedRow>): Page<ListedPerson> => ({
  ...page,
  items: page.items.map((row) => toListed(ctx, row)),
});

const searchCursor = tuple([flag, text, id]).defined();

/** How many people, by name, are read through for one letter before the index is asked. */
const FIRST_BY_NAME = 600;

type Position = [isStranger: boolean, name: string, id: string];

/** Whom a search can draw from, as rows of `users` that say whether they are strangers to the viewer. */
const sourcesOf = (viewerId: string, q: string, from: Position | undefined, firstByName: number) => {
  const columns = sql`users.id, name, role, suspended_at, open_to_universities`;
  const isStranger = sql`id not in (select followee_id from follows where follower_id = ${viewerId})`;
  const followed = sql`select ${columns}, false as stranger
    from follows join users on users.id = followee_id where follower_id = ${viewerId}`;
  return {
    followed,
    first: sql`${followed} union all (
      select ${columns}, true from users
      where name <> '' and ${isStranger} and ${from?.[0] ? sql`(name, id) > (${from[1]}, ${from[2]})` : sql`true`}
      order by name, id limit ${firstByName})`,
    matching: sql`select ${columns}, ${isStranger} as stranger from users where ${hasWordsStarting('name', q)}`,
  };
};

/** With nothing typed it gives the people whom the viewer follows, so that nobody can list every account. */
export const findPeople = async (
  ctx: Context,
  viewer: Account,
  { q, cursor, limit }: PageQuery & { q: string },
  firstByName = FIRST_BY_NAME,
): Promise<Page<ListedPerson>> => {
  const from = decodeCursor<Position>(cursor, searchCursor);
  const { followed, first, matching } = sourcesOf(viewer.id, q, from, firstByName);
  const inOrder = (source: RawBuilder<unknown>) => sql`
    select * from (${source}) as users
    where ${isReachableBy(viewer)} and ${from ? sql`(stranger, name, id) > (${sql.join(from)})` : sql`true`}
    order by stranger, name, id`;
  // Only the page that is chosen gets its details.
  const readPage = (ordered: RawBuilder<unknown>): Promise<ListedRow[]> =>
    selectListed(ctx, viewer.id)
      .where(sql<boolean>`users.id = any(array(select id from (${ordered} limit ${limit + 1}) as page))`)
      .orderBy(sql`following desc, users.name, users.id`)
      .execute();

  // The index lists every match before any is ranked, and a letter matches thousands. But then the first few fill a page.
  const early =
    q.length === 1
      ? await readPage(sql`select id from (${inOrder(first)} offset 0) as users
    where ${scanForWords(sql`name`, q)} order by stranger, name, id`)
      : [];
  const rows = early.length > limit ? early : await readPage(inOrder(q ? matching : followed));
  return present(
    ctx,
    toPage(rows, limit, (row) => [!row.following, row.name, row.id]),
  );
};

const LISTS = {
  following: { table: 'follows', viewer: 'follows.followerId', listed: 'follows.followeeId' },
  followers: { table: 'follows', viewer: 'follows.followeeId', listed: 'follows.followerId' },
  blocked: { table: 'blocks', viewer: 'blocks.blockerId', listed: 'blocks.blockedId' },
} as const;

export const listRelated = async (
  ctx: Context,
  viewerId: string,
  list: keyof typeof LISTS,
  query: PageQuery,
): Promise<Page<ListedPerson>> => {
  const { table, viewer, listed } = LISTS[list];
  const related = selectListed(ctx, viewerId)
    .innerJoin(table as 'follows', (join) => join.on(sql.ref(listed), '=', USER))
    .where(sql.ref(viewer), '=', viewerId);
  return present(ctx, await pageBySeq(related, `${table}.seq`, query));
};

/** Somebody who has blocked the viewer is not found, unless the viewer has a block of their own to lift. */
export const readProfile = async (
  ctx: Context,
  viewer: Account,
  personId: string,
): Promise<PersonProfile> => {
  const row = await selectListed(ctx, viewer.id)
    .select([
      'users.country',
      'users.interests',
      follows(USER, viewer.id).as('followsYou'),
      hasBlocked(viewer.id, USER).as('blocked'),
      isReachableBy(viewer).as('canMessage'),
      sql<number>`coalesce((select followers from follower_counts where user_id = users.id), 0)`.as(
        'followerCount',
      ),
      sql<number>`(select count(*) from follows where follower_id = users.id)`.as('followingCount'),
    ])
    .where('users.id', '=', personId)
    .where(sql<boolean>`(not ${hasBlocked(USER, viewer.id)} or ${hasBlocked(viewer.id, USER)})`)
    .executeTakeFirstOrThrow(notFound('person'));
  const { country, interests, followsYou, blocked, canMessage, followerCount, followingCount } = row;
  return {
    ...toListed(ctx, row),
    country,
    interests,
    followsYou,
    blocked,
    canMessage,
    followerCount,
    followingCount,
  };
};
