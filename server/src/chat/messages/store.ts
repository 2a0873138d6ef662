import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { hasBlocked } from '../../people/relations/conditions';
import { inTransaction, isDeadlock } from '../../platform/context';
import type { Context } from '../../platform/context';
import { probe } from '../../platform/database/conditions';
import type { Condition } from '../../platform/database/conditions';
import { builtOnce, opaque } from '../../platform/database/prepared';
import { toJson } from '../../platform/database/tables';
import type { Refusal } from '../../platform/refusal';
import { announce, changedFor } from '../events';
import { storingEntries } from '../log';
import {
  CAN_SEND,
  cannotSend,
  conversationNotFound,
  isMuted,
  lockConversations,
  selectLocked,
} from '../membership';
import type { PreparedMessage } from './prepare';
import { findOverRequestLimit, requestIsFull } from './request-limit';

/** `repeated` means that the message was stored before, under the same `clientId`. */
export interface Stored {
  seq: number;
  repeated: boolean;
}

interface StoreResult {
  /** Null for somebody who is not a member. */
  canSend: boolean | null;
  /** The message accepts the conversation for its sender, or takes it out of somebody's archive. */
  reopens: boolean | null;
  seq: number;
}

const AUTHOR = sql`(message->>'authorId')::uuid`;

/** Whether `message`, in JSON, takes its conversation out of the archive of the member `other`. */
const unarchives = (ctx: Context): Condition =>
  sql`(other.archived and (other.user_id = ${AUTHOR} or (other.accepted
    and (not ${isMuted(ctx, 'other')} or message->'mentions' ? other.user_id::text)
    and not ${hasBlocked(sql.ref('other.userId'), AUTHOR)})))`;

/**
 * One statement that locks the conversations, checks each sender, and numbers, stores and announces the messages.
 * It returns one result for each message, in order. In two cases it stores nothing and returns no rows:
 * - members joined or left while it waited for the lock, so that its view of them is out of date;
 * - a message reopens its conversation or may be part of a request, and the caller does not hold the locks.
 *   A caller that does (`isLocked`) deals with both.
 */
const tryStoring = builtOnce(
  (ctx, messages: string, conversationIds: string[], isLocked: boolean) => sql<StoreResult>`
    with locked as materialized ${selectLocked(ctx, conversationIds)}, checked as (
      select place, message, sender.*,
        position + count(*) filter (where can_send) over (partition by sender.id order by place) as seq
      from jsonb_array_elements(${opaque(messages, 'jsonb')}) with ordinality as given (message, place)
      left join locked on locked.id = (message->>'conversationId')::uuid
      left join lateral (
        select locked.id, conversations.roster_version <> locked.roster_version as is_outdated, ${CAN_SEND} as can_send,
          not members.accepted
            or ${probe(sql`from members other where other.conversation_id = locked.id and ${unarchives(ctx)}`)} as reopens,
          not conversations.is_group
            and ${probe(sql`from members other where other.conversation_id = locked.id and not other.accepted`)} as is_unanswered,
          (select jsonb_build_object('authorName', name, 'authorAvatarUrl', avatar_url, 'rosterVersion', locked.roster_version,
            'createdAt', to_char(greatest(locked.active_at, ${ctx.now()}) at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
            from users where id = members.user_id) as stamp
        from members join conversations on conversations.id = members.conversation_id
        where members.conversation_id = locked.id and members.user_id = ${AUTHOR}
        limit 1
      ) as sender on true
    ), results as (
      select * from checked
      where not exists (
        select from checked where is_outdated or (can_send and (reopens or is_unanswered) and not ${opaque(isLocked, 'boolean')}))
    ), entries as (
      select message || stamp || jsonb_build_object('seq', seq) as entry from results where can_send order by place
    ), ${storingEntries(ctx)}
    select can_send, reopens, seq from results, announced order by place`,
);

/** Replying accepts a conversation, and a new message brings it out of the archive. */
const reopenConversations = async (ctx: Context, messages: PreparedMessage[]): Promise<void> => {
  if (messages.length === 0) return;
  const { rows } = await sql<{ userId: string; conversationId: string }>`
    update members other set accepted = true, archived = false
    from jsonb_array_elements(${toJson(messages)}::jsonb) as message
    where other.conversation_id = (message->>'conversationId')::uuid
      and (${unarchives(ctx)} or (other.user_id = ${AUTHOR} and not other.accepted))
    returning other.user_id, other.conversation_id`.execute(ctx.db);
  await announce(ctx, rows.map(changedFor));
};

/** A message's `seq`, or why it has none. */
type Outcome = number | Refusal;

const toOutcome = ({ canSend, seq }: StoreResult): Outcome =>
  canSend ? seq : canSend === false ? cannotSend() : conversationNotFound();

const conversationsOf = (messages: PreparedMessage[]): string[] => [
  ...new Set(messages.map((message) => message.conversationId)),
];

const withIds = (messages: PreparedMessage[]): string =>
  toJson(messages.map((message) => ({ id: randomUUID(), ...message })));

const storeUnderLock = async (
  ctx: Context,
  messages: PreparedMessage[],
): Promise<(Outcome | undefined)[]> => {
  const conversationIds = conversationsOf(messages);
  await lockConversations(ctx, conversationIds);
  const refused = await findOverRequestLimit(ctx, messages);
  const allowed = messages.filter((message) => !refused.has(message));
  const results = await tryStoring(ctx, withIds(allowed), conversationIds, true);
  await reopenConversations(
    ctx,
    allowed.filter((_, at) => results[at]?.canSend && results[at].reopens),
  );
  const outcomes = results.map(toOutcome);
  return messages.map((message) => (refused.has(message) ? requestIsFull() : outcomes.shift()));
};

/** Nearly always one statement does it all. Otherwise it is tried again in a transaction that locks first. */
const storeDistinct = async (
  root: Context,
  messages: PreparedMessage[],
): Promise<(Outcome | undefined)[]> => {
  try {
    const results = await tryStoring(root, withIds(messages), conversationsOf(messages), false);
    if (results.length > 0) return results.map(toOutcome);
  } catch (error) {
    if (!isDeadlock(error)) throw error;
  }
  return inTransaction(root, (ctx) => storeUnderLock(ctx, messages));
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

  const outcomes = await storeDistinct(ctx, distinct);
  return places.map(({ at, repeated }) => {
    const outcome = outcomes[at] ?? conversationNotFound();
    return typeof outcome === 'number' ? { seq: outcome, repeated } : outcome;
  });
};
