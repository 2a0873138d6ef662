import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { ExportSections } from '../platform/export-section';

const authorOfPost = (idColumn: string): RawBuilder<unknown> =>
  sql`(select name from posts join users on users.id = posts.author_id where posts.id = ${sql.id('own', idColumn)})`;

const WRITTEN = { owner: 'author_id', orderBy: ['seq'], omit: ['author_id'] };

export const COMMUNITY_EXPORT: ExportSections = {
  posts: {
    ...WRITTEN,
    add: {
      media_urls: sql`array(select url from post_media where post_id = own.id order by position)`,
      repost_of_author_name: authorOfPost('repost_of'),
    },
  },
  comments: { ...WRITTEN, add: { post_author_name: authorOfPost('post_id') } },
  post_likes: { owner: 'user_id', orderBy: ['post_id'], add: { post_author_name: authorOfPost('post_id') } },
};
