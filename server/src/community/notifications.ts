import type { Context } from '../platform/context';
import { notifyOfActivity, removeBatches } from '../platform/notifications/activity';
import type { Activity } from '../platform/notifications/activity';
import { quote } from '../platform/notifications/quote';
import type { LockedPost } from './visibility';

const TITLES = { like: 'liked your post', comment: 'commented on your post', repost: 'reposted your post' };

const batchKeyOf = (kind: string, postId: string): string => `${kind} ${postId}`;

export const notifyAuthor = (
  ctx: Context,
  post: LockedPost,
  kind: keyof typeof TITLES,
  activity: Pick<Activity, 'actorId' | 'sourceId' | 'actorLink'>,
): Promise<void> =>
  notifyOfActivity(ctx, {
    ...activity,
    userId: post.authorId,
    batchKey: batchKeyOf(kind, post.id),
    title: TITLES[kind],
    body: quote(post.text) ?? '',
    link: `/posts/${post.id}`,
  });

export const removeNotificationsAbout = (ctx: Context, authorId: string, postId: string): Promise<void> =>
  removeBatches(
    ctx,
    authorId,
    Object.keys(TITLES).map((kind) => batchKeyOf(kind, postId)),
  );
