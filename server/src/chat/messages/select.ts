import { toShorthand } from '@student-career/contract/chat/attachments/shorthand';
import type { Message, Quote } from '@student-career/contract/chat/messages';
import { DELETED_USER, quoteOf } from '@student-career/contract/chat/rules';
import type { Previewable } from '@student-career/contract/chat/rules';
import { sql } from 'kysely';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';

import type { Context } from '../../platform/context';
import type { Condition } from '../../platform/database/conditions';
import { opaque } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';

export type MessageRow = Omit<Message, 'replyTo' | keyof ReturnType<typeof toShorthand>> & {
  original: (Previewable & Omit<Quote, 'preview'>) | null;
};

const authorName = (table: string): RawBuilder<string> =>
  sql<string>`coalesce(${sql.table(table)}.name, ${sql.lit(DELETED_USER)})`;

/** A quote is read from its original each time, so it holds nothing that was edited away or deleted. */
const ORIGINAL = sql<MessageRow['original']>`(
  select json_build_object('id', o.id, 'seq', o.seq, 'authorId', o.author_id, 'authorName', ${authorName('u')},
    'text', o.text, 'attachments', o.attachments, 'deleted', o.deleted)
  from messages o left join users u on u.id = o.author_id
  where o.conversation_id = messages.conversation_id and o.seq = messages.reply_to_seq)`;

/** It checks no access. */
export const selectMessages = (ctx: Context): SelectQueryBuilder<Tables, 'messages', MessageRow> =>
  ctx.db
    .selectFrom('messages')
    .leftJoin('users as author', 'author.id', 'messages.authorId')
    .select([
      'messages.id',
      'messages.conversationId',
      'messages.seq',
      'messages.version',
      'messages.authorId',
      authorName('author').as('authorName'),
      'author.avatarUrl as authorAvatarUrl',
      'messages.clientId',
      'messages.text',
      'messages.attachments',
      'messages.line',
      'messages.mentions',
      'messages.reactions',
      'messages.forwarded',
      'messages.pinned',
      'messages.deleted',
      'messages.editedAt',
      'messages.createdAt',
      ORIGINAL.as('original'),
    ]);

/** A member reads from the moment of joining, and that goes for quotes too. */
export const toMessage = ({ original, ...row }: MessageRow, joinedSeq: number): Message => ({
  ...row,
  ...toShorthand(row.attachments),
  replyTo: original && original.seq >= joinedSeq ? quoteOf(original) : null,
});

/** Where the account joined a message's conversation. Null for anyone but a member. */
export const joinedSeqOf = (userId: string): RawBuilder<number> =>
  sql`(select joined_seq from members reader
    where reader.conversation_id = messages.conversation_id and reader.user_id = ${userId})`;

/** Part of the statement that reads the messages, so no removal can fall between the check and the read. */
export const isReadableBy = (userId: string): Condition => sql`messages.seq >= ${joinedSeqOf(userId)}`;

/** Each key is looked up by itself. As a join, a planner with old statistics would scan the whole table. */
export const isAmong = (conversationIds: string[], seqs: number[]): Condition =>
  sql`messages.id = any(array(
    select (select id from messages m where m.conversation_id = key.conversation_id and m.seq = key.seq)
    from unnest(${opaque(conversationIds, 'uuid[]')}, ${opaque(seqs, 'integer[]')}) as key (conversation_id, seq)))`;
