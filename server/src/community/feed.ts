import type { Post } from '@student-career/contract/community/posts';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import { number } from 'yup';

import { follows } from '../people/relations/conditions';
import type { Context } from '../platform/context';
import { builtOnce } from '../platform/database/prepared';
import { decodeCursor, toPage } from '../platform/paging';
import { readShownPosts } from './read';
import { isShownTo } from './visibility';

/** A fixed number, so that strangers never crowd out the people whom one follows. */
export const TRENDING_COUNT = 20;

/** So that one author cannot fill a newcomer's feed. */
export const TRENDING_PER_AUTHOR = 2;

/** Reads down the index of heat, and passes over a post whose author has enough hotter ones. */
const HOTTEST = sql`
  select id, seq, author_id, hidden from posts
  where vote_count > 1 and not hidden
    and (select suspended_at is null from users where id = posts.author_id)
    and not exists (
      select from posts hotter
      where hotter.author_id = posts.author_id and hotter.vote_count > 1 and not hotter.hidden
        and (heat(hotter.vote_count, hotter.created_at), hotter.seq) > (heat(posts.vote_count, posts.created_at), posts.seq)
      offset ${sql.lit(TRENDING_PER_AUTHOR - 1)})
  order by heat(vote_count, created_at) desc, seq desc limit ${sql.lit(TRENDING_COUNT)}`;

const seqCursor = number().integer().min(0).max(Number.MAX_SAFE_INTEGER).defined();

/**
 * Every source is merged into the one order of posting, so a post that starts or stops trending between two
 * pages cannot come twice. A page can only hold posts of the authors whose next post is latest, so the rest
 * cost one index probe each, however much anybody has written.
 */
const findNextPosts = builtOnce((_ctx, viewerId: string, before: number, wanted: number) => {
  const nextPosts = sql`
    select id, seq from posts where author_id = author.id and seq < ${before} and not hidden order by seq desc`;

  return sql<{ id: string; seq: number; trending: boolean }>`
    with authors as (
      select followee_id as id from follows where follower_id = ${viewerId}
      union all select ${viewerId}::uuid
    ), latest_authors as (
      select id from (
        select author.id, post.seq from authors author, lateral (${nextPosts} limit 1) post order by seq desc offset 0
      ) as author
      where (select suspended_at is null from users where id = author.id)
      order by seq desc limit ${wanted}
    ), hottest as (${HOTTEST})
    select post.id, post.seq, false as trending
    from latest_authors author, lateral (${nextPosts} limit ${wanted}) post
    union all
    select id, seq, true from hottest posts
    where seq < ${before} and author_id <> ${viewerId} and not ${follows(viewerId, sql.ref('posts.authorId'))}
      and ${isShownTo(viewerId, 'posts')}
    order by seq desc limit ${wanted}`;
});

export const readFeed = async (ctx: Context, viewerId: string, page: PageQuery): Promise<Page<Post>> => {
  const before = decodeCursor(page.cursor, seqCursor) ?? Number.MAX_SAFE_INTEGER;
  const rows = await findNextPosts(ctx, viewerId, before, page.limit + 1);
  const { items, nextCursor } = toPage(rows, page.limit, (row) => row.seq);
  const trending = new Map(items.map((row) => [row.id, row.trending]));
  const posts = await readShownPosts(ctx, viewerId, [...trending.keys()]);
  return { items: posts.map((post) => ({ ...post, trending: !!trending.get(post.id) })), nextCursor };
};
