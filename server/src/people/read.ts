import { flag, id, text } from '@student-career/contract/fields';
import type { Page, PageQuery } from '@student-career/contract/paging';
import type { ListedPerson, PersonProfile } from '@student-career/contract/people';
import { sql } from 'kysely';
import { tuple } from 'yup';

import type { Account } from '../accounts/tables';
import type { Context } from '../platform/context';
import { hasWordsStarting } from '../platform/database/conditions';
import { decodeCursor, pageBySeq, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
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

/** With nothing typed it gives the people whom the viewer follows, so that nobody can list every account. */
export const findPeople = async (
  ctx: Context,
  viewer: Account,
  { q, cursor, limit }: PageQuery & { q: string },
): Promise<Page<ListedPerson>> => {
  const order = sql`not ${follows(viewer.id, USER)}, users.name, users.id`;
  const from = decodeCursor(cursor, searchCursor);
  // A letter matches thousands, so only the page that is chosen gets its details.
  const chosen = ctx.db
    .selectFrom('users')
    .select('id')
    .where(q ? hasWordsStarting('users.name', q) : follows(viewer.id, USER))
    .where(isReachableBy(viewer))
    .where(from ? sql<boolean>`(${order}) > (${sql.join(from)})` : sql.lit(true))
    .orderBy(order)
    .limit(limit + 1);
  const rows = await selectListed(ctx, viewer.id).where('users.id', 'in', chosen).orderBy(order).execute();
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
      sql<number>`(select count(*) from follows where followee_id = users.id)`.as('followerCount'),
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
