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

import type { Feature } from '../platform/feature';
import { addComment, readComments, removeComment } from './comments';
import { COMMUNITY_EXPORT } from './export';
import { readFeed } from './feed';
import { setLiked } from './likes';
import { readPost, readPostsBy } from './read';
import { reportableComment, reportablePost } from './reportable';
import { seedPosts } from './samples';
import { isInShownPost } from './visibility';
import { addPost, removePost } from './write';

export const community: Feature = {
  routes: (api) => {
    api.handle(listFeed, ({ ctx, user, query }) => readFeed(ctx, user.id, query));
    api.handle(listPostsBy, ({ ctx, user, params, query }) => readPostsBy(ctx, user, params.id, query));
    api.handle(getPost, ({ ctx, user, params }) => readPost(ctx, user, params.id));
    api.handle(createPost, async ({ ctx, user, body }) =>
      readPost(ctx, user, await addPost(ctx, user.id, body)),
    );
    api.handle(deletePost, ({ ctx, user, params }) => removePost(ctx, user.id, params.id));
    api.handle(likePost, ({ ctx, user, params }) => setLiked(ctx, user.id, params.id, true));
    api.handle(unlikePost, ({ ctx, user, params }) => setLiked(ctx, user.id, params.id, false));
    api.handle(listComments, ({ ctx, user, params, query }) => readComments(ctx, user, params.id, query));
    api.handle(createComment, ({ ctx, user, params, body }) => addComment(ctx, user, params.id, body.text));
    api.handle(deleteComment, ({ ctx, user, params }) => removeComment(ctx, user.id, params.id));
  },
  samples: seedPosts,
  sharesMedia: isInShownPost,
  reportable: { post: reportablePost, comment: reportableComment },
  exported: COMMUNITY_EXPORT,
};
