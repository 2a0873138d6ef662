import type { Likes } from '@student-career/contract/community/posts';
import { sql } from 'kysely';

import { mailboxOf } from '../people/relations/mailbox';
import type { Context } from '../platform/context';
import { retractActivity } from '../platform/notifications/activity';
import { notifyAuthor } from './notifications';
import { lockShownPost } from './visibility';
import type { LockedPost } from './visibility';

/** Towards Trending, a mailbox counts once however many accounts it has, and the author's does not count. */
const voteFor = (ctx: Context, userId: string, post: LockedPost): Promise<unknown> =>
  sql`
    insert into trending_votes (user_id, post_id, mailbox)
    select ${userId}, ${post.id}, mailbox from (select ${mailboxOf(userId)} as mailbox) as voter
    where mailbox <> ${mailboxOf(post.authorId)}
    on conflict do nothing`.execute(ctx.db);

const addLike = async (ctx: Context, userId: string, post: LockedPost): Promise<void> => {
  const added = await ctx.db
    .insertInto('postLikes')
    .values({ userId, postId: post.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('postId')
    .executeTakeFirst();
  if (!added) return;
  await voteFor(ctx, userId, post);
  await notifyAuthor(ctx, post, 'like', { actorId: userId, sourceId: post.id });
};

const removeLike = async (ctx: Context, userId: string, post: LockedPost): Promise<void> => {
  await ctx.db
    .deleteFrom('postLikes')
    .where((eb) => eb.and({ userId, postId: post.id }))
    .execute();
  // For the author of a repost, this source stands for the reposting.
  if (userId !== post.authorId) await retractActivity(ctx, userId, post.id);
};

export const setLiked = async (
  ctx: Context,
  userId: string,
  postId: string,
  liked: boolean,
): Promise<Likes> => {
  await (liked ? addLike : removeLike)(ctx, userId, await lockShownPost(ctx, userId, postId));
  const counted = ctx.db.selectFrom('posts').select('likeCount').where('id', '=', postId);
  return { liked, ...(await counted.executeTakeFirstOrThrow()) };
};
