import {
  createComment,
  createPost,
  deleteComment,
  deletePost,
  getPost,
  likePost,
  listComments,
  listFeed,
  listPostsBy,
  unlikePost,
} from '@student-career/contract/community/posts';
import type { Comment, NewPost, Post } from '@student-career/contract/community/posts';

import { requestOnce } from '@/api/intents';
import { invalidate, patchReads } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { hasCode } from '@/utils/network/errors';
import { request } from '@/utils/network/http';

export type PagedPosts = ListOf<typeof listFeed>;

const POST_LISTS = [listFeed, listPostsBy];

export const useFeed = (): PagedPosts => useList(listFeed, {}, { offline: true });

export const usePostsBy = (id: string): PagedPosts => useList(listPostsBy, { params: { id } });

export const usePost = (id: string): ReadState<Post> => useRead(getPost, { params: { id } });

export const useComments = (id: string): ListOf<typeof listComments> =>
  useList(listComments, { params: { id } });

const markPost = (id: string, change: Partial<Post>): void => {
  const marked = (post: Post): Post => (post.id === id ? { ...post, ...change } : post);
  patchReads(getPost, marked);
  for (const list of POST_LISTS) patchReads(list, (page) => ({ ...page, items: page.items.map(marked) }));
};

export const refreshPosts = (): void => invalidate(getPost, listComments, ...POST_LISTS);

const isPostDeleted = ({ id }: Post): Promise<boolean> =>
  request(getPost, { params: { id } }).then(
    () => false,
    (error: unknown) => hasCode(error, 'NOT_FOUND'),
  );

/** Also after a failure, the posts are read again: it may be only the answer that was lost. */
export const publishPost = (draftKey: string, body: NewPost): Promise<Post> =>
  requestOnce(draftKey, createPost, { body }, { wasUndone: isPostDeleted }).finally(refreshPosts);

export const removePost = async (id: string): Promise<void> => {
  await request(deletePost, { params: { id } });
  refreshPosts();
};

/** Shows at once wherever the post is on screen, and is put back if the server does not take it. */
export const toggleLike = async ({ id, liked, likeCount }: Post): Promise<void> => {
  markPost(id, { liked: !liked, likeCount: likeCount + (liked ? -1 : 1) });
  try {
    markPost(id, await request(liked ? unlikePost : likePost, { params: { id } }));
  } catch (error) {
    markPost(id, { liked, likeCount });
    throw error;
  }
};

/** A comment that is older than the latest hundred is taken to be there still. */
const isCommentDeleted = async ({ id, postId, createdAt }: Comment): Promise<boolean> => {
  const { items, nextCursor } = await request(listComments, {
    params: { id: postId },
    query: { limit: 100 },
  });
  const reachesIt = !nextCursor || items.some((other) => other.createdAt < createdAt);
  return reachesIt && !items.some((other) => other.id === id);
};

export const addComment = (draftKey: string, id: string, text: string): Promise<Comment> =>
  requestOnce(
    draftKey,
    createComment,
    { params: { id }, body: { text } },
    { wasUndone: isCommentDeleted },
  ).finally(refreshPosts);

export const removeComment = async (id: string): Promise<void> => {
  await request(deleteComment, { params: { id } });
  refreshPosts();
};
