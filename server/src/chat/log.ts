// The only writer of positions. Callers hold the conversation, which gives its log one order.
import { randomUUID } from 'node:crypto';

import type { Line, Message } from '@student-career/contract/chat-messages';
import { sql } from 'kysely';
import type { Updateable } from 'kysely';

import type { Context } from '../platform/context';
import { toJson } from '../platform/database/tables';
import type { Tables } from '../platform/database/tables';
import { announce } from './events';
import type { LogEntry } from './events';
import type { Membership } from './membership';

export type Content = Partial<
  Pick<
    Message,
    | 'clientId'
    | 'text'
    | 'imageUrl'
    | 'imageSize'
    | 'listing'
    | 'interview'
    | 'line'
    | 'mentions'
    | 'forwarded'
  > & { replyToSeq: number }
>;

export type NewEntry = Content & { conversationId: string; authorId: string; seq: number };

/** Stores any number of messages in one statement. Each `seq` must be its conversation's next position. */
export const append = async (ctx: Context, entries: NewEntry[]): Promise<void> => {
  if (entries.length === 0) return;
  const now = ctx.now();
  await sql`
    with stored as (
      insert into messages (id, conversation_id, seq, version, author_id, client_id, text, image_url, image_size,
        listing, interview, line, reply_to_seq, mentions, forwarded, created_at)
      select given.id, "conversationId", seq, seq, "authorId", "clientId", coalesce(text, ''), "imageUrl", "imageSize",
        listing, interview, line, "replyToSeq", coalesce(mentions, '{}'), coalesce(forwarded, false),
        (select greatest(active_at, ${now}) from conversations where id = "conversationId")
      from json_to_recordset(${toJson(entries.map((entry) => ({ ...entry, id: randomUUID() })))}) as given (
        id uuid, "conversationId" uuid, seq integer, "authorId" uuid, "clientId" text, text text, "imageUrl" text,
        "imageSize" jsonb, listing jsonb, interview jsonb, line jsonb, "replyToSeq" integer, mentions uuid[],
        forwarded boolean)
      returning conversation_id, seq
    )
    update conversations set position = latest.seq, last_message_seq = latest.seq, active_at = greatest(active_at, ${now})
    from (select conversation_id, max(seq) as seq from stored group by conversation_id) as latest
    where conversations.id = latest.conversation_id
      and conversations.id = any(${[...new Set(entries.map((entry) => entry.conversationId))]})
  `.execute(ctx.db);
  await announce(
    ctx,
    entries.map(({ conversationId, seq }): LogEntry => [conversationId, seq, seq]),
  );
};

/** Shows a member's changes to a group in its thread, from the position after `actor.position`. */
export const appendLines = (
  ctx: Context,
  actor: Pick<Membership, 'userId' | 'conversationId' | 'position'>,
  lines: (Partial<Line> & Pick<Line, 'event'>)[],
): Promise<void> =>
  append(
    ctx,
    lines.map((line, index) => ({
      conversationId: actor.conversationId,
      authorId: actor.userId,
      seq: actor.position + 1 + index,
      line: { people: [], name: null, ...line },
    })),
  );

export type MessageChanges = Updateable<Tables['messages']>;

/** Overwrites a message, so that what it said before is gone, and gives the change the next position. */
export const rewrite = async (
  ctx: Context,
  { conversationId, seq }: Pick<Message, 'conversationId' | 'seq'>,
  changes: MessageChanges,
): Promise<void> => {
  const { position } = await ctx.db
    .updateTable('conversations')
    .set((eb) => ({ position: eb('position', '+', 1) }))
    .where('id', '=', conversationId)
    .returning('position')
    .executeTakeFirstOrThrow();
  await ctx.db
    .updateTable('messages')
    .set({ ...changes, version: position })
    .where((eb) => eb.and({ conversationId, seq }))
    .execute();
  await announce(ctx, [[conversationId, seq, position]]);
};

/** Gives each of many messages a new position at once. Members find the changes by catching up. */
export const markRewritten = async (ctx: Context, messageIds: string[]): Promise<void> => {
  await sql`
    with numbered as (
      select messages.id, conversation_id, position + row_number() over (partition by conversation_id order by seq) as version
      from messages join conversations on conversations.id = conversation_id
      where messages.id = any(${messageIds})
    ), moved as (
      update messages set version = numbered.version from numbered where messages.id = numbered.id
    )
    update conversations set position = latest.version
    from (select conversation_id, max(version) as version from numbered group by conversation_id) as latest
    where conversations.id = latest.conversation_id
  `.execute(ctx.db);
};

/** What is left of a deleted message. */
export const ERASED: MessageChanges = {
  deleted: true,
  text: '',
  imageUrl: null,
  imageSize: null,
  listing: null,
  interview: null,
  replyToSeq: null,
  mentions: [],
  reactions: toJson([]),
  forwarded: false,
  pinned: false,
  editedAt: null,
};
