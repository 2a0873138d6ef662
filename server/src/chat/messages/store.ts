import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { inTransaction, isDeadlock } from '../../platform/context';
import type { Context } from '../../platform/context';
import { probe } from '../../platform/database/conditions';
import { builtOnce, opaque } from '../../platform/database/prepared';
import { toJson } from '../../platform/database/tables';
import type { Refusal } from '../../platform/refusal';
import { announce, changedFor } from '../events';
import { storingEntries } from '../log';
import { CAN_SEND, cannotSend, conversationNotFound, lockConversations, selectLocked } from '../membership';
import type { PreparedMessage, Sender } from './prepare';

/** `repeated` means that the message was stored before, under the same `clientId`. */
export interface Stored {
  seq: number;
  repeated: boolean;
}

interface StoreResult {
  /** Null for somebody who is not a member. */
  canSend: boolean | null;
  /** The sender has yet to accept, or some member has archived it. */
  wakes: boolean | null;
  seq: number;
}

/**
 * Holds the conversations, and numbers, stores and announces what their members may send. It gives a result on each
 * message, in order. It stores nothing and gives none if members have come or gone while it waited, since it sees them
 * as they were before, or if somebody must be woken and it is not told that the caller will.
 */
const tryStoring = builtOnce(
  (ctx, messages: string, conversationIds: string[], willWake: boolean) => sql<StoreResult>`
    with held as materialized ${selectLocked(ctx, conversationIds)}, judged as (
      select turn, message, sender.*,
        position + count(*) filter (where can_send) over (partition by sender.id order by turn) as seq
      from jsonb_array_elements(${opaque(messages, 'jsonb')}) with ordinality as given (message, turn)
      left join held on held.id = (message->>'conversationId')::uuid
      left join lateral (
        select held.id, conversations.roster_version <> held.roster_version as is_outdated, ${CAN_SEND} as can_send,
          not members.accepted or ${probe(sql`from members other where other.conversation_id = held.id
            and other.archived and (not other.muted or other.user_id = members.user_id)`)} as wakes,
          (select jsonb_build_object('authorName', name, 'authorAvatarUrl', avatar_url, 'rosterVersion', held.roster_version,
            'createdAt', to_char(greatest(held.active_at, ${ctx.now()}) at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
            from users where id = members.user_id) as stamp
        from members join conversations on conversations.id = members.conversation_id
        where members.conversation_id = held.id and members.user_id = (message->>'authorId')::uuid
        limit 1
      ) as sender on true
    ), settled as (
      select * from judged
      where not exists (select from judged where is_outdated or (can_send and wakes and not ${opaque(willWake, 'boolean')}))
    ), entries as (
      select message || stamp || jsonb_build_object('seq', seq) as entry from settled where can_send order by turn
    ), ${storingEntries(ctx)}
    select can_send, wakes, seq from settled, announced order by turn`,
);

/** Replying accepts a conversation, and a new message brings it out of the archive. */
const wakeMembers = async (ctx: Context, entries: Sender[]): Promise<void> => {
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

/** Nearly always one statement does it all. Otherwise it is tried again in a transaction that holds first. */
const storeDistinct = async (root: Context, messages: PreparedMessage[]): Promise<StoreResult[]> => {
  const given = toJson(messages.map((message) => ({ id: randomUUID(), ...message })));
  const conversationIds = [...new Set(messages.map((message) => message.conversationId))];
  try {
    const results = await tryStoring(root, given, conversationIds, false);
    if (results.length > 0) return results;
  } catch (error) {
    if (!isDeadlock(error)) throw error;
  }
  return inTransaction(root, async (ctx) => {
    await lockConversations(ctx, conversationIds);
    const results = await tryStoring(ctx, given, conversationIds, true);
    await wakeMembers(
      ctx,
      messages.filter((_, at) => results[at]?.canSend && results[at].wakes),
    );
    return results;
  });
};

/**
 * Commits a batch of messages, for any conversations, all or none. Answers come in the same order.
 * One that an earlier batch stored breaks `once_per_client_id`, which is cheaper than looking for each beforehand.
 */
export const storeMessages = async (
  ctx: Context,
  messages: PreparedMessage[],
): Promise<(Stored | Refusal)[]> => {
  const distinct: PreparedMessage[] = [];
  const placeOfFirst = new Map<string, number>();
  const places = messages.map((message) => {
    const key = message.conversationId + message.authorId + (message.clientId ?? '');
    const first = message.clientId ? placeOfFirst.get(key) : undefined;
    if (first !== undefined) return { at: first, repeated: true };
    placeOfFirst.set(key, distinct.length);
    return { at: distinct.push(message) - 1, repeated: false };
  });

  const results = await storeDistinct(ctx, distinct);
  return places.map(({ at, repeated }) => {
    const result = results[at];
    if (result?.canSend) return { seq: result.seq, repeated };
    return result?.canSend === false ? cannotSend() : conversationNotFound();
  });
};
