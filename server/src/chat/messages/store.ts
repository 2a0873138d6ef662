import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/database/prepared';
import { toJson } from '../../platform/database/tables';
import type { Refusal } from '../../platform/refusal';
import { announce, changedFor } from '../events';
import type { MessageCopy } from '../events';
import { append } from '../log';
import type { NewEntry } from '../log';
import { CAN_SEND, cannotSend, conversationNotFound, holdConversations } from '../membership';
import type { PreparedMessage } from './prepare';
import { authorName } from './select';

/** `repeated` means that the message was stored before, under the same `clientId`. */
export interface Stored {
  seq: number;
  repeated: boolean;
}

/** What it takes to store and deliver a member's message, besides what they wrote. */
interface Standing extends Pick<
  MessageCopy,
  'authorName' | 'authorAvatarUrl' | 'rosterVersion' | 'createdAt'
> {
  canSend: boolean;
  /** The sender has yet to accept, or some member has archived it. */
  wakes: boolean;
}

/** One row for each sender, in order. It is null for somebody who is not a member. */
const readStandings = builtOnce(
  (ctx, senders: string) => sql<Standing | Record<keyof Standing, null>>`
    select sender.*
    from rows from (json_to_recordset(${senders}) as ("conversationId" uuid, "authorId" uuid))
      with ordinality as given (conversation_id, author_id, turn)
    left join lateral (
      select ${authorName('users')} as author_name, users.avatar_url as author_avatar_url, roster_version,
        greatest(active_at, ${ctx.now()}) as created_at, ${CAN_SEND} as can_send,
        not members.accepted or exists (select from members other where other.conversation_id = given.conversation_id
          and other.archived and (not other.muted or other.user_id = given.author_id)) as wakes
      from members
      join conversations on conversations.id = members.conversation_id
      join users on users.id = members.user_id
      where members.conversation_id = given.conversation_id and members.user_id = given.author_id
      limit 1
    ) as sender on true
    order by turn`,
);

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

/**
 * Commits a batch of messages, for any conversations, in one transaction. Answers come in the same order.
 * One that an earlier batch stored breaks `once_per_client_id`, which is cheaper than looking for each beforehand.
 */
export const storeMessages = (root: Context, messages: PreparedMessage[]): Promise<(Stored | Refusal)[]> =>
  inTransaction(root, async (ctx) => {
    const positions = await holdConversations(
      ctx,
      messages.map((message) => message.conversationId),
    );
    const senders = messages.map(({ conversationId, authorId }) => ({ conversationId, authorId }));
    const standings = await readStandings(ctx, toJson(senders));
    const entries: MessageCopy[] = [];
    const waking: NewEntry[] = [];
    const inThisBatch = new Map<string, number>();

    const outcomes = messages.map((message, index): Stored | Refusal => {
      const { conversationId, authorId, clientId } = message;
      const [standing, position] = [standings[index], positions.get(conversationId)];
      if (!standing?.createdAt || position === undefined) return conversationNotFound();
      const key = conversationId + authorId + clientId;
      const firstSeq = clientId && inThisBatch.get(key);
      if (firstSeq) return { seq: firstSeq, repeated: true };
      const { canSend, wakes, ...stamp } = standing;
      if (!canSend) return cannotSend();

      const entry = { id: randomUUID(), seq: position + 1, ...message, ...stamp };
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
