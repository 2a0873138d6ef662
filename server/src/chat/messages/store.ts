import { sql } from 'kysely';

import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import type { Refusal } from '../../platform/refusal';
import { announce, changedFor } from '../events';
import { append } from '../log';
import type { NewEntry } from '../log';
import { CAN_SEND, cannotSend, conversationNotFound, holdConversations } from '../membership';
import type { PreparedMessage } from './prepare';

/** `repeated` means that the message was stored before, under the same `clientId`. */
export interface Stored {
  seq: number;
  repeated: boolean;
}

interface Standing {
  /** Null for somebody who is not a member. */
  canSend: boolean | null;
  storedSeq: number | null;
  /** The sender has yet to accept, or some member has archived it. */
  wakes: boolean;
}

const readStandings = async (ctx: Context, messages: PreparedMessage[]): Promise<Standing[]> => {
  const { rows } = await sql<Standing>`
    select sender.*, (
      select seq from messages
      where author_id = given.author_id and conversation_id = given.conversation_id and client_id = given.client_id
    ) as stored_seq
    from unnest(
      ${messages.map((message) => message.conversationId)}::uuid[],
      ${messages.map((message) => message.authorId)}::uuid[],
      ${messages.map((message) => message.clientId ?? null)}::text[]
    ) with ordinality as given (conversation_id, author_id, client_id, turn)
    left join lateral (
      select ${CAN_SEND} as can_send,
        not members.accepted or exists (select from members other where other.conversation_id = given.conversation_id
          and other.archived and (not other.muted or other.user_id = given.author_id)) as wakes
      from members join conversations on conversations.id = members.conversation_id
      where members.conversation_id = given.conversation_id and members.user_id = given.author_id
      limit 1
    ) as sender on true
    order by turn
  `.execute(ctx.db);
  return rows;
};

/** Replying accepts a conversation, and a new message brings it out of the archive. */
const wakeMembers = async (ctx: Context, entries: NewEntry[]): Promise<void> => {
  if (entries.length === 0) return;
  const conversationIds = entries.map((entry) => entry.conversationId);
  const isSender = sql<boolean>`(conversation_id, user_id) in (
    select * from unnest(${conversationIds}::uuid[], ${entries.map((entry) => entry.authorId)}::uuid[]))`;
  const woken = await ctx.db
    .updateTable('members')
    .set({ accepted: true, archived: false })
    .where('conversationId', 'in', conversationIds)
    .where(
      sql<boolean>`case when ${isSender} then archived or not accepted else archived and accepted and not muted end`,
    )
    .returning(['userId', 'conversationId'])
    .execute();
  await announce(ctx, woken.map(changedFor));
};

/** Commits a batch of messages, for any conversations, in one transaction. Answers come in the same order. */
export const storeMessages = (root: Context, messages: PreparedMessage[]): Promise<(Stored | Refusal)[]> =>
  inTransaction(root, async (ctx) => {
    const positions = await holdConversations(
      ctx,
      messages.map((message) => message.conversationId),
    );
    const standings = await readStandings(ctx, messages);
    const entries: NewEntry[] = [];
    const waking: NewEntry[] = [];
    const inThisBatch = new Map<string, number>();

    const outcomes = messages.map((message, index): Stored | Refusal => {
      const { conversationId, authorId, clientId } = message;
      const { canSend = null, storedSeq, wakes } = standings[index] ?? {};
      const position = positions.get(conversationId);
      if (canSend === null || position === undefined) return conversationNotFound();
      const key = conversationId + authorId + clientId;
      const firstSeq = storedSeq ?? inThisBatch.get(key);
      if (clientId && firstSeq) return { seq: firstSeq, repeated: true };
      if (!canSend) return cannotSend();

      const entry = { ...message, seq: position + 1 };
      positions.set(conversationId, entry.seq);
      if (clientId) inThisBatch.set(key, entry.seq);
      entries.push(entry);
      if (wakes) waking.push(entry);
      return { seq: entry.seq, repeated: false };
    });
    await append(ctx, entries);
    await wakeMembers(ctx, waking);
    return outcomes;
  });
