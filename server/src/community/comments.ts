import type { Comment } from '@student-career/contract/community/posts';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';

import { PERSON_COLUMNS, toPerson } from '../people/accounts/present';
import type { Account } from '../people/accounts/tables';
import type { Context } from '../platform/context';
import { spendQuota } from '../platform/daily-quota';
import type { DailyQuota } from '../platform/daily-quota';
import { retractActivity } from '../platform/notifications/activity';
import { pageBySeq } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { notifyAuthor } from './notifications';
import { canOpenPost, isShownTo, lockShownPost } from './visibility';

export const MAX_COMMENTS_A_DAY = 200;

const COMMENTS: DailyQuota = {
  name: 'comments',
  perDay: MAX_COMMENTS_A_DAY,
  why: `You can write ${MAX_COMMENTS_A_DAY} comments a day.`,
};

export const readComments = async (
  ctx: Context,
  viewer: Account,
  postId: string,
  page: PageQuery,
): Promise<Page<Comment>> => {
  const post = ctx.db.selectFrom('posts').select('id').where('id', '=', postId).where(canOpenPost(viewer));
  await post.executeTakeFirstOrThrow(notFound('post'));

  const shown = ctx.db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select([...PERSON_COLUMNS, 'comments.id as commentId', 'text', 'comments.createdAt'])
    .where('postId', '=', postId)
    .where(isShownTo(viewer.id, 'comments'));
  const { items, nextCursor } = await pageBySeq(shown, 'comments.seq', page);
  const comments = items.map(({ commentId, text, createdAt, ...author }) => ({
    id: commentId,
    postId,
    authorId: author.id,
    author: toPerson(ctx, author),
    text,
    createdAt,
  }));
  return { items: comments, nextCursor };
};

export const addComment = async (
  ctx: Context,
  author: Account,
  postId: string,
  text: string,
): Promise<Comment> => {
  const post = await lockShownPost(ctx, author.id, postId);
  await spendQuota(ctx, author.id, COMMENTS);
  const comment = await ctx.db
    .insertInto('comments')
    .values({ postId, authorId: author.id, text, createdAt: ctx.now() })
    .returning(['id', 'postId', 'authorId', 'text', 'createdAt'])
    .executeTakeFirstOrThrow();
  await notifyAuthor(ctx, post, 'comment', { actorId: author.id, sourceId: comment.id });
  return { ...comment, author: toPerson(ctx, author) };
};

/** Its writer may remove a comment, and so may the author of the post. */
export const removeComment = async (ctx: Context, userId: string, id: string): Promise<void> => {
  const { authorId } = await ctx.db
    .deleteFrom('comments')
    .using('posts')
    .whereRef('posts.id', '=', 'comments.postId')
    .where('comments.id', '=', id)
    .where((eb) => eb.or({ 'comments.authorId': userId, 'posts.authorId': userId }))
    .returning('comments.authorId')
    .executeTakeFirstOrThrow(notFound('comment'));
  await retractActivity(ctx, authorId, id);
};
