import type { Original, Post, PostMedia } from '@student-career/contract/community/posts';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { PERSON_COLUMNS, toPerson } from '../people/accounts/present';
import type { Account } from '../people/accounts/tables';
import { blockedIdsOf } from '../people/relations/conditions';
import type { Context } from '../platform/context';
import { isAnyOf, probe } from '../platform/database/conditions';
import { builtOnce } from '../platform/database/prepared';
import { pageBySeq } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { canOpenPost, isShownTo } from './visibility';

type AttachedFile = Omit<PostMedia, 'posterUrl'>;

const ATTACHED = sql<AttachedFile[]>`(
  select coalesce(json_agg(json_build_object(
    'url', m.url, 'type', m.type, 'width', m.width, 'height', m.height, 'durationSec', m.duration_sec
  ) order by a.position), '[]')
  from post_media a join media m using (url) where a.post_id = posts.id)`;

/** The stored count leaves out what nobody sees. Blocks differ by viewer, so they are taken off here. */
const commentsShownTo = (viewerId: string): RawBuilder<number> => sql`comment_count - (
  select count(*) from comments c
  where posts.comment_count > 0 and c.post_id = posts.id and c.author_id = any(${blockedIdsOf(viewerId)})
    and not c.hidden and not c.author_suspended)`;

const selectPosts = (ctx: Context, viewerId: string) =>
  ctx.db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .select(PERSON_COLUMNS)
    .select(['posts.id as postId', 'text', 'repostOf', 'likeCount', 'repostCount', 'hidden'])
    .select([
      'posts.createdAt',
      ATTACHED.as('media'),
      commentsShownTo(viewerId).as('commentCount'),
      probe(sql`from post_likes l where l.post_id = posts.id and l.user_id = ${viewerId}`).as('liked'),
    ]);

type PostRow = Awaited<ReturnType<ReturnType<typeof selectPosts>['executeTakeFirstOrThrow']>>;

/** A video's poster is stored as the file after it, so that it is shown, hidden and deleted with the post. */
const toMedia = (files: AttachedFile[]): PostMedia[] => {
  const [first, poster] = files;
  if (first && first.type !== 'image') return [{ ...first, posterUrl: poster?.url ?? null }];
  return files.map((image) => ({ ...image, posterUrl: null }));
};

const toOriginal = (ctx: Context, row: PostRow): Original => ({
  id: row.postId,
  authorId: row.id,
  author: toPerson(ctx, row),
  text: row.text,
  media: toMedia(row.media),
  repostCount: row.repostCount,
  createdAt: row.createdAt,
});

const findShown = builtOnce((ctx, viewerId: string, ids: string[]) =>
  selectPosts(ctx, viewerId)
    .where(isAnyOf('posts.id', ids))
    .where(isShownTo(viewerId, 'posts'))
    .orderBy('posts.seq', 'desc'),
);

const shownRows = async (ctx: Context, viewerId: string, ids: string[]): Promise<PostRow[]> =>
  ids.length === 0 ? [] : findShown(ctx, viewerId, ids);

const toPosts = async (ctx: Context, viewerId: string, rows: PostRow[]): Promise<Post[]> => {
  const repostedIds = rows.flatMap((row) => row.repostOf ?? []);
  const originals = (await shownRows(ctx, viewerId, repostedIds)).map((row) => toOriginal(ctx, row));
  return rows.map((row) => ({
    ...toOriginal(ctx, row),
    repostOf: row.repostOf,
    original: originals.find(({ id }) => id === row.repostOf) ?? null,
    liked: row.liked,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    hidden: row.hidden,
    trending: false,
  }));
};

/** Those among `ids` that are on show to the viewer, latest first. */
export const readShownPosts = async (ctx: Context, viewerId: string, ids: string[]): Promise<Post[]> =>
  toPosts(ctx, viewerId, await shownRows(ctx, viewerId, ids));

export const readPost = async (ctx: Context, viewer: Account, id: string): Promise<Post> => {
  const found = selectPosts(ctx, viewer.id).where('posts.id', '=', id).where(canOpenPost(viewer));
  const [post] = await toPosts(ctx, viewer.id, await found.execute());
  if (!post) throw notFound('post')();
  return post;
};

export const readPostsBy = async (
  ctx: Context,
  viewer: Account,
  authorId: string,
  page: PageQuery,
): Promise<Page<Post>> => {
  const theirs = selectPosts(ctx, viewer.id).where('authorId', '=', authorId).where(canOpenPost(viewer));
  const { items, nextCursor } = await pageBySeq(theirs, 'posts.seq', page);
  return { items: await toPosts(ctx, viewer.id, items), nextCursor };
};
