import { sql } from 'kysely';

import type { Account } from '../people/accounts/tables';
import { blockedEitherWay } from '../people/relations/conditions';
import type { Context } from '../platform/context';
import type { Condition } from '../platform/database/conditions';
import { notFound } from '../platform/refusal';

/** Whether the row of `table` is on show to the viewer: not hidden, and by nobody suspended or blocked. */
export const isShownTo = (viewerId: string, table: 'posts' | 'comments'): Condition => {
  const author = sql.ref(`${table}.authorId`);
  return sql`(not ${sql.ref(`${table}.hidden`)}
    and (select u.suspended_at is null from users u where u.id = ${author})
    and not ${blockedEitherWay(viewerId, author)})`;
};

/** Beyond what is on show, authors can open their hidden posts, and moderators any. */
export const canOpenPost = (viewer: Account): Condition =>
  viewer.role === 'moderator'
    ? sql`true`
    : sql`(posts.author_id = ${viewer.id} or ${isShownTo(viewer.id, 'posts')})`;

export interface LockedPost {
  id: string;
  authorId: string;
  text: string;
  repostOf: string | null;
}

/** For adding to a post. The lock makes its deletion wait until the like or comment is stored. */
export const lockShownPost = (ctx: Context, viewerId: string, id: string): Promise<LockedPost> =>
  ctx.db
    .selectFrom('posts')
    .select(['id', 'authorId', 'text', 'repostOf'])
    .where('id', '=', id)
    .where(isShownTo(viewerId, 'posts'))
    .forKeyShare()
    .executeTakeFirstOrThrow(notFound('post'));

/** A post's files stay private and follow the post, so whatever takes it out of view takes them too. */
export const isInShownPost = async (ctx: Context, viewerId: string, url: string): Promise<boolean> => {
  const found = await ctx.db
    .selectFrom('postMedia')
    .innerJoin('posts', 'posts.id', 'postMedia.postId')
    .select('posts.id')
    .where('url', '=', url)
    .where(isShownTo(viewerId, 'posts'))
    .executeTakeFirst();
  return found !== undefined;
};
