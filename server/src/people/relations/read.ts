import type { ListedPerson, PersonProfile } from '@student-career/contract/people/relations';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { pageBySeq } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import type { Account } from '../accounts/tables';
import { follows, hasBlocked, isReachableBy, USER } from './conditions';
import { selectContacts, toContact } from './contacts';
import type { ContactRow } from './contacts';

type ListedRow = ContactRow &
  Pick<ListedPerson, 'following' | 'headline' | 'university' | 'fieldOfStudy'> &
  Pick<Account, 'showStudies'>;

export const selectListed = (
  ctx: Context,
  viewerId: string,
): SelectQueryBuilder<Tables, 'users', ListedRow> =>
  selectContacts(ctx)
    .select(follows(viewerId, USER).as('following'))
    .select(['users.headline', 'users.university', 'users.fieldOfStudy', 'users.showStudies'])
    .where('users.suspendedAt', 'is', null);

export const toListed = (ctx: Context, row: ListedRow): ListedPerson => ({
  ...toContact(ctx, row),
  following: row.following,
  headline: row.showStudies ? row.headline : '',
  university: row.showStudies ? row.university : '',
  fieldOfStudy: row.showStudies ? row.fieldOfStudy : '',
});

const LISTS = {
  following: { table: 'follows', viewer: 'follows.followerId', listed: 'follows.followeeId' },
  followers: { table: 'follows', viewer: 'follows.followeeId', listed: 'follows.followerId' },
  blocked: { table: 'blocks', viewer: 'blocks.blockerId', listed: 'blocks.blockedId' },
} as const;

/** Somebody whom the viewer blocked back is listed by name, which is enough to unblock them. */
const WITHHELD = {
  avatarUrl: null,
  orgId: null,
  orgName: null,
  verified: false,
  premiumUntil: null,
  xp: 0,
  showStudies: false,
};

export const listRelated = async (
  ctx: Context,
  viewerId: string,
  list: keyof typeof LISTS,
  query: PageQuery,
): Promise<Page<ListedPerson>> => {
  const { table, viewer, listed } = LISTS[list];
  const related = selectListed(ctx, viewerId)
    .select(hasBlocked(USER, viewerId).as('blocksViewer'))
    .innerJoin(table as 'follows', (join) => join.on(sql.ref(listed), '=', USER))
    .where(sql.ref(viewer), '=', viewerId);
  const { items, nextCursor } = await pageBySeq(related, `${table}.seq`, query);
  return {
    items: items.map((row) => toListed(ctx, row.blocksViewer ? { ...row, ...WITHHELD } : row)),
    nextCursor,
  };
};

/** Somebody who has blocked the viewer is not found. */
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
    .where(sql<boolean>`not ${hasBlocked(USER, viewer.id)}`)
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
