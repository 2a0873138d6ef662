import type { Media } from '@student-career/contract/platform/media';
import { sql } from 'kysely';

import type { Context } from '../platform/context';
import type { Condition } from '../platform/database/conditions';
import { builtOnce } from '../platform/database/prepared';
import { toJson } from '../platform/database/tables';
import { MEDIA_COLUMNS } from '../platform/media/access';
import { discardUploads } from '../platform/media/discard';
import { isReadableBy } from './messages/select';

const wasSentTo = (userId: string, url: string): Condition =>
  sql`exists (select from message_uploads join messages on messages.id = message_id
    where message_uploads.url = ${url} and ${isReadableBy(userId)})`;

/** Whether the private upload at `url` is in a message that the account can read, or is its group's picture. */
export const sharesUpload = async (ctx: Context, userId: string, url: string): Promise<boolean> => {
  const { shared } = await ctx.db
    .selectNoFrom(
      sql<boolean>`${wasSentTo(userId, url)}
        or exists (select from conversations join members on conversation_id = conversations.id
          where picture_url = ${url} and user_id = ${userId})`.as('shared'),
    )
    .executeTakeFirstOrThrow();
  return shared;
};

const selectSendable = builtOnce((ctx, userId: string, url: string) =>
  ctx.db
    .selectFrom('media')
    .select(MEDIA_COLUMNS)
    .where('url', '=', url)
    .where(sql<boolean>`(owner_id = ${userId} or ${wasSentTo(userId, url)})`),
);

/** The account's own upload, or one from a message. An applicant's CV can be read, but is neither. */
export const findSendable = async (ctx: Context, userId: string, url: string): Promise<Media | undefined> =>
  (await selectSendable(ctx, userId, url))[0];

/** Deletes uploads that a message or a group no longer shows, unless something else still uses them. */
export const discardChatUploads = async (ctx: Context, urls: string[]): Promise<void> => {
  for (const url of urls) {
    const reported = sql`select from reports where status = 'open' and snapshot @> ${toJson({ mediaUrls: [url] })}`;
    await discardUploads(ctx, [url], sql`not exists (${reported})`);
  }
};
