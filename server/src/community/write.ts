import { POST_MEDIA_TYPES } from '@student-career/contract/community/posts';
import type { NewPost } from '@student-career/contract/community/posts';

import type { Context } from '../platform/context';
import { requireOwnMedia } from '../platform/media/access';
import { discardUploads } from '../platform/media/discard';
import { retractActivity } from '../platform/notifications/activity';
import { notFound, Refusal } from '../platform/refusal';
import { notifyAuthor, removeNotificationsAbout } from './notifications';
import { lockShownPost } from './visibility';
import type { LockedPost } from './visibility';

/** Gives the post's files in their stored order. */
const checkFiles = async (
  ctx: Context,
  authorId: string,
  { mediaUrls = [], posterUrl }: NewPost,
): Promise<string[]> => {
  let hasVideo = false;
  for (const url of mediaUrls) {
    const { type } = await requireOwnMedia(ctx, authorId, url, [...POST_MEDIA_TYPES]);
    hasVideo ||= type !== 'image';
  }
  if (hasVideo && mediaUrls.length > 1) {
    throw new Refusal('INVALID_INPUT', 'A post can have images or one video, not more.');
  }
  if (!posterUrl) return mediaUrls;
  if (!hasVideo) throw new Refusal('INVALID_INPUT', 'Only a video takes a poster.');
  await requireOwnMedia(ctx, authorId, posterUrl, ['image']);
  return [...mediaUrls, posterUrl];
};

const attach = async (ctx: Context, postId: string, urls: string[]): Promise<void> => {
  for (const [position, url] of urls.entries()) {
    await ctx.db
      .insertInto('postMedia')
      .values({ url, postId, position })
      .onConflict((conflict) => conflict.doNothing())
      .returning('url')
      .executeTakeFirstOrThrow(() => new Refusal('INVALID_INPUT', 'That file is already in a post.'));
  }
};

/** Sharing a repost shares its original, so reposts never nest. */
const originalOf = async (ctx: Context, viewerId: string, id: string): Promise<LockedPost> => {
  const post = await lockShownPost(ctx, viewerId, id);
  return post.repostOf ? originalOf(ctx, viewerId, post.repostOf) : post;
};

/** Gives the new post's id. Runs in the request's transaction. */
export const addPost = async (ctx: Context, authorId: string, post: NewPost): Promise<string> => {
  const { text = '', mediaUrls = [], repostOf } = post;
  if (repostOf && mediaUrls.length > 0) throw new Refusal('INVALID_INPUT', 'A repost takes only a note.');
  if (!repostOf && !text && mediaUrls.length === 0) {
    throw new Refusal('INVALID_INPUT', 'Write something, or add a photo or video.');
  }
  const original = repostOf ? await originalOf(ctx, authorId, repostOf) : undefined;
  const { id } = await ctx.db
    .insertInto('posts')
    .values({ authorId, text, repostOf: original?.id, createdAt: ctx.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await attach(ctx, id, await checkFiles(ctx, authorId, post));
  if (original)
    await notifyAuthor(ctx, original, 'repost', {
      actorId: authorId,
      sourceId: id,
      actorLink: `/posts/${id}`,
    });
  return id;
};

export const removePost = async (ctx: Context, authorId: string, id: string): Promise<void> => {
  const files = await ctx.db.selectFrom('postMedia').select('url').where('postId', '=', id).execute();
  await ctx.db
    .deleteFrom('posts')
    .where((eb) => eb.and({ id, authorId }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound('post'));
  await removeNotificationsAbout(ctx, authorId, id);
  await retractActivity(ctx, authorId, id);
  await discardUploads(
    ctx,
    files.map(({ url }) => url),
  );
};
