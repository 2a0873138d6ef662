import type { Comment } from '@student-career/contract/community/posts';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';

import { PERSON_COLUMNS, toPerson } from '../people/accounts/present';
import type { Account } from '../people/accounts/tables';
import type { Context } from '../platform/context';
import { pageBySeq } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { canOpenPost, holdShownPost, isShownTo } from './visibility';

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
  await holdShownPost(ctx, author.id, postId);
  const comment = await ctx.db
    .insertInto('comments')
    .values({ postId, authorId: author.id, text, createdAt: ctx.now() })
    .returning(['id', 'postId', 'authorId', 'text', 'createdAt'])
    .executeTakeFirstOrThrow();
  return { ...comment, author: toPerson(ctx, author) };
};

export const removeComment = async (ctx: Context, authorId: string, id: string): Promise<void> => {
  await ctx.db
    .deleteFrom('comments')
    .where((eb) => eb.and({ id, authorId }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound('comment'));
};
