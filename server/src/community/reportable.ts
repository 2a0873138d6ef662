import { retractActivity } from '../platform/notifications/activity';
import { notFound } from '../platform/refusal';
import type { Reportable } from '../platform/reportable';
import { readPost } from './read';
import { canOpenPost, isShownTo } from './visibility';

const REPORTERS_TO_HIDE = 3;

const hiding = (table: 'posts' | 'comments'): Pick<Reportable, 'hide' | 'restore'> => ({
  hide: async (ctx, id) => {
    const hidden = ctx.db.updateTable(table).set({ hidden: true }).where('id', '=', id).returning('authorId');
    for (const { authorId } of await hidden.execute()) await retractActivity(ctx, authorId, id);
  },
  restore: ({ db }, id) => db.updateTable(table).set({ hidden: false }).where('id', '=', id).execute(),
});

export const reportablePost: Reportable = {
  ...hiding('posts'),
  hideAt: REPORTERS_TO_HIDE,
  describe: async (ctx, reporter, id) => {
    const { author, text, media, repostOf } = await readPost(ctx, reporter, id);
    return {
      authorId: author.id,
      title: `${repostOf ? 'Repost' : 'Post'} by ${author.name}`,
      text,
      mediaUrls: media.flatMap(({ url, posterUrl }) => (posterUrl ? [url, posterUrl] : url)),
      link: `/posts/${id}`,
    };
  },
};

export const reportableComment: Reportable = {
  ...hiding('comments'),
  describe: async (ctx, reporter, id) => {
    const { authorId, name, text, postId } = await ctx.db
      .selectFrom('comments')
      .innerJoin('posts', 'posts.id', 'comments.postId')
      .innerJoin('users', 'users.id', 'comments.authorId')
      .select(['comments.authorId', 'users.name', 'comments.text', 'postId'])
      .where('comments.id', '=', id)
      .where(isShownTo(reporter.id, 'comments'))
      .where(canOpenPost(reporter))
      .executeTakeFirstOrThrow(notFound('comment'));
    return { authorId, title: `Comment by ${name}`, text, mediaUrls: [], link: `/posts/${postId}` };
  },
};
