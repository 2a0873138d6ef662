// The only writer of positions. Callers lock the conversation, which gives its log one order.
import { contentColumns } from './content';
import type { StoredContent } from './content';
import type { Line, Message } from '@student-career/contract/chat/messages';
import { sql } from 'kysely';
import type { RawBuilder, Updateable } from 'kysely';

import { MAX_PAYLOAD_BYTES, notifying } from '../platform/bus';
import type { Context } from '../platform/context';
import { toJson } from '../platform/database/tables';
import type { Tables } from '../platform/database/tables';
import { announce, chatEvents } from './events';
import type { Membership } from './membership';

export type EntryFields = Partial<
  StoredContent & Pick<Message, 'clientId' | 'line' | 'mentions' | 'forwarded'> & { replyToSeq: number }
>;

export type NewEntry = EntryFields & { conversationId: string; authorId: string; seq: number };

/**
 * The bus notice for a new entry: one `LogEntry`. It carries a copy of the message unless that is too long or has a
 * quote, which differs from reader to reader. Without a copy, the relay reads the message back.
 */
const ARRIVAL = sql`jsonb_build_array(
  jsonb_build_array(entry->'conversationId', entry->'seq', entry->'seq') || case
    when entry ? 'rosterVersion' and not entry ? 'replyToSeq' and octet_length(entry::text) <= ${sql.lit(MAX_PAYLOAD_BYTES)}
    then entry else '[]' end)`;

/**
 * `with` clauses that store and announce any number of messages. They read a table `entries` of `NewEntry` or
 * `MessageCopy` values in JSON. The statement must select from `announced`, or the notices are not sent.
 * A thread's times never run backwards, whatever the servers' clocks say.
 */
export const storingEntries = (ctx: Context): RawBuilder<unknown> => sql`
  stored as (
    insert into messages (id, conversation_id, seq, version, author_id, client_id, text, attachments,
      attachment_text, has_links, line, reply_to_seq, mentions, forwarded, created_at)
    select coalesce(given.id, gen_random_uuid()), "conversationId", seq, seq, "authorId", "clientId",
      coalesce(text, ''), coalesce(attachments, '[]'), coalesce("attachmentText", ''), coalesce("hasLinks", false),
      line, "replyToSeq", coalesce(mentions, '{}'), coalesce(forwarded, false),
      coalesce("createdAt", (select greatest(active_at, ${ctx.now()}) from conversations where id = "conversationId"))
    from entries, jsonb_to_record(entry) as given (
      id uuid, "conversationId" uuid, seq integer, "authorId" uuid, "clientId" text, text text, attachments jsonb,
      "attachmentText" text, "hasLinks" boolean, line jsonb, "replyToSeq" integer, mentions uuid[],
      forwarded boolean, "createdAt" timestamptz)
    returning conversation_id, seq, created_at
  ), moved as (
    update conversations set position = latest.seq, last_message_seq = latest.seq, active_at = latest.created_at
    from (select conversation_id, max(seq) as seq, max(created_at) as created_at from stored group by 1) as latest
    where conversations.id = latest.conversation_id and conversations.id = any(array(select conversation_id from stored))
  ), announced as (
    select count(${notifying(chatEvents, ARRIVAL)}) from entries
  )`;

/** Each `seq` must be its conversation's next position. */
export const append = async (ctx: Context, entries: NewEntry[]): Promise<void> => {
  if (entries.length === 0) return;
  await sql`
    with entries as (select jsonb_array_elements(${toJson(entries)}::jsonb) as entry), ${storingEntries(ctx)}
    select from announced`.execute(ctx.db);
};

export type NewLine = Partial<Line> & Pick<Line, 'event'>;

type Actor = Pick<Membership, 'userId' | 'conversationId' | 'position'>;

/** The entries that show a member's changes to a group in its thread, from the position after `actor.position`. */
export const linesBy = (actor: Actor, lines: NewLine[]): NewEntry[] =>
  lines.map((line, index) => ({
    conversationId: actor.conversationId,
    authorId: actor.userId,
    seq: actor.position + 1 + index,
    line: { people: [], name: null, ...line },
  }));

export const appendLines = (ctx: Context, actor: Actor, lines: NewLine[]): Promise<void> =>
  append(ctx, linesBy(actor, lines));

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
  ...contentColumns({ text: '', attachments: [] }),
  replyToSeq: null,
  mentions: [],
  reactions: toJson([]),
  forwarded: false,
  pinned: false,
  editedAt: null,
};
