import { object } from 'yup';
import type { InferType } from 'yup';

import { personSchema } from '../people/accounts';
import { endpoint } from '../platform/endpoint';
import { choice, flag, id, instant, integer, listOf, text, typed } from '../platform/fields';
import { mediaSchema } from '../platform/media';
import { pageOf, pageQuery } from '../platform/paging';

export const MAX_POST_LENGTH = 3000;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_POST_IMAGES = 4;
export const POST_MEDIA_TYPES = ['image', 'video', 'clip'] as const;

const postMediaSchema = mediaSchema.pick(['url', 'width', 'height', 'durationSec']).shape({
  type: choice(POST_MEDIA_TYPES),
  /** A picture that stands for a video until it plays. */
  posterUrl: text.nullable(),
});

const writingSchema = object({ id, authorId: id, author: personSchema, text, createdAt: instant });

const originalSchema = writingSchema.shape({ media: listOf(postMediaSchema), repostCount: integer });

const likesSchema = object({ liked: flag, likeCount: integer });

export const postSchema = originalSchema.concat(likesSchema).shape({
  repostOf: id.nullable(),
  /** What `repostOf` names, or null once you can no longer see it. */
  original: originalSchema.nullable(),
  /** Of the comments that you can see. */
  commentCount: integer,
  /** Only its author and moderators are given a hidden post. */
  hidden: flag,
  /** It is in your feed although you do not follow its author. */
  trending: flag,
});

export const commentSchema = writingSchema.shape({ postId: id });

export const postTextSchema = object({ text: typed('A post', MAX_POST_LENGTH) });

export const newCommentSchema = object({
  text: typed('A comment', MAX_COMMENT_LENGTH).required('Write a comment'),
});

const newPostSchema = postTextSchema.partial().shape({
  mediaUrls: listOf(text.max(100))
    .max(MAX_POST_IMAGES, `A post can have at most ${MAX_POST_IMAGES} images`)
    .optional(),
  /** With a video: an image to show until it plays. */
  posterUrl: text.max(100).optional(),
  repostOf: id.nullable().optional(),
});

export type PostMedia = InferType<typeof postMediaSchema>;
/** What posts and comments have in common. */
export type Writing = InferType<typeof writingSchema>;
export type Original = InferType<typeof originalSchema>;
export type Likes = InferType<typeof likesSchema>;
export type Post = InferType<typeof postSchema>;
export type Comment = InferType<typeof commentSchema>;
export type NewPost = InferType<typeof newPostSchema>;

export const listFeed = endpoint({
  method: 'GET',
  path: '/posts',
  summary: 'Your own posts, those of people whom you follow and trending ones, latest first',
  query: pageQuery,
  response: pageOf(postSchema),
});

export const listPostsBy = endpoint({
  method: 'GET',
  path: '/people/:id/posts',
  summary: "A person's posts, latest first",
  query: pageQuery,
  response: pageOf(postSchema),
});

export const createPost = endpoint({
  method: 'POST',
  path: '/posts',
  summary: 'Post text with up to four images or one video, or repost with a note',
  body: newPostSchema,
  response: postSchema,
});

export const getPost = endpoint({
  method: 'GET',
  path: '/posts/:id',
  summary: 'One post',
  response: postSchema,
});

export const deletePost = endpoint({
  method: 'DELETE',
  path: '/posts/:id',
  summary: 'Delete your post, with its files, likes and comments',
});

export const likePost = endpoint({
  method: 'PUT',
  path: '/posts/:id/like',
  summary: 'Like a post',
  response: likesSchema,
});

export const unlikePost = endpoint({
  method: 'DELETE',
  path: '/posts/:id/like',
  summary: 'Take back your like',
  response: likesSchema,
});

export const listComments = endpoint({
  method: 'GET',
  path: '/posts/:id/comments',
  summary: "A post's comments, latest first",
  query: pageQuery,
  response: pageOf(commentSchema),
});

export const createComment = endpoint({
  method: 'POST',
  path: '/posts/:id/comments',
  summary: 'Comment on a post',
  body: newCommentSchema,
  response: commentSchema,
});

export const deleteComment = endpoint({
  method: 'DELETE',
  path: '/comments/:id',
  summary: 'Delete your comment, or any comment on your post',
});
