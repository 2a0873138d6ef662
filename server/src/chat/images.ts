import { sql } from 'kysely';

import type { Context } from '../platform/context';
import { toJson } from '../platform/database/tables';
import { discardUploads } from '../platform/media/discard';
import { isReadableBy } from './messages/select';

/** Whether the private upload at `url` is in a message that the account can read, or is its group's picture. */
export const sharesImage = async (ctx: Context, userId: string, url: string): Promise<boolean> => {
  const { shared } = await ctx.db
    .selectNoFrom(
      sql<boolean>`exists (select from messages where image_url = ${url} and ${isReadableBy(userId)})
        or exists (select from conversations join members on conversation_id = conversations.id
          where picture_url = ${url} and user_id = ${userId})`.as('shared'),
    )
    .executeTakeFirstOrThrow();
  return shared;
};

/** Deletes an upload that a message or a group no longer shows, unless something else has a use for it. */
export const discardImage = async (ctx: Context, url: string | null): Promise<void> => {
  if (!url) return;
  const reported = sql`select from reports where status = 'open' and snapshot @> ${toJson({ mediaUrls: [url] })}`;
  await discardUploads(ctx, [url], sql`not exists (${reported})`);
};
