import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import { blockedEitherWay, hasBlocked, knows } from '../people/relations/conditions';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import type { Condition } from '../platform/database/conditions';
import { builtOnce } from '../platform/database/prepared';
import type { Tables } from '../platform/database/tables';
import { notFound, Refusal } from '../platform/refusal';

// These conditions read a row of `members` joined to its row of `conversations`.
export const MEMBER = sql.ref('members.userId');

export const IS_ACCEPTED: Condition = sql`(members.accepted or ${knows(MEMBER, sql.ref('members.invitedBy'))})`;

export const CAN_SEND: Condition = sql`(conversations.is_group or exists (
  select from members peer
  where peer.conversation_id = conversations.id and peer.user_id <> members.user_id
    and not ${blockedEitherWay(MEMBER, sql.ref('peer.userId'))}))`;

/** Whether the others may learn that this member is typing, or has received or read something. */
export const GIVES_SIGNALS: Condition = sql`(${IS_ACCEPTED} and ${CAN_SEND})`;

/** Of `members`, or of another name for that table. */
export const isMuted = (ctx: Context, members = 'members'): Condition =>
  sql`(${sql.table(members)}.muted and coalesce(${sql.table(members)}.muted_until > ${ctx.now()}, true))`;

/** The messages that the member has yet to read and can open, as the tail of a subquery. */
export const UNREAD_MESSAGES = sql`from messages
  where messages.conversation_id = members.conversation_id and messages.seq > members.read_seq
    and messages.author_id <> members.user_id and messages.line is null and not messages.deleted
    and not ${hasBlocked(MEMBER, sql.ref('messages.authorId'))}`;

export const NAMES_MEMBER: Condition = sql`(messages.mentions <> '{}' and members.user_id = any(messages.mentions))`;

export const conversationNotFound = notFound('conversation');

export const cannotSend = (): Refusal => new Refusal('BLOCKED', 'You cannot message this person.');

export type MembershipQuery<Row = object> = SelectQueryBuilder<Tables, 'members' | 'conversations', Row>;

export const selectMemberships = (ctx: Context, userId?: string): MembershipQuery => {
  const all = ctx.db
    .selectFrom('members')
    .innerJoin('conversations', 'conversations.id', 'members.conversationId');
  return userId ? all.where('members.userId', '=', userId) : all;
};

/** The same for one account, with each conversation looked up by itself. A prepared plan expects a few, and may meet thousands. */
export const selectOwnMemberships = (ctx: Context, userId: string): MembershipQuery =>
  ctx.db
    .selectFrom('members')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('conversations')
        .selectAll()
        .whereRef('id', '=', 'members.conversationId')
        .offset(sql.lit(0))
        .as('conversations'),
    )
    .where('members.userId', '=', userId);

export interface Membership {
  userId: string;
  conversationId: string;
  isGroup: boolean;
  isAdmin: boolean;
  canSend: boolean;
  joinedSeq: number;
  readSeq: number;
  position: number;
}

const selectMembership = builtOnce((ctx, userId: string, conversationId: string) =>
  selectMemberships(ctx, userId)
    .select(['userId', 'conversationId', 'isGroup', 'isAdmin', 'joinedSeq', 'readSeq', 'position'])
    .select(CAN_SEND.as('canSend'))
    .where('conversationId', '=', conversationId),
);

export const findMembership = async (
  ctx: Context,
  userId: string,
  conversationId: string,
): Promise<Membership | undefined> => (await selectMembership(ctx, userId, conversationId))[0];

/** To anyone but a member, a conversation does not exist. */
export const requireMembership = async (
  ctx: Context,
  userId: string,
  conversationId: string,
): Promise<Membership> => {
  const membership = await findMembership(ctx, userId, conversationId);
  if (!membership) throw conversationNotFound();
  return membership;
};

/** Locks conversations, always in the same order, and reads them as they are once the lock is granted. */
export const selectLocked = (
  ctx: Context,
  ids: string[],
): SelectQueryBuilder<Tables, 'conversations', { id: string; position: number }> =>
  ctx.db
    .selectFrom('conversations')
    .select(['id', 'position', 'rosterVersion', 'activeAt'])
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate();

const takeLocks = builtOnce(selectLocked);

/** Locks conversations until the end of the transaction, and gives their positions. */
export const lockConversations = async (ctx: Context, ids: string[]): Promise<Map<string, number>> => {
  const rows = await takeLocks(ctx, [...new Set(ids)]);
  return new Map(rows.map(({ id, position }) => [id, position]));
};

/** The membership is read after the wait for the lock, so a removal that came first is seen. */
export const lockMembership: typeof requireMembership = async (ctx, userId, conversationId) => {
  await lockConversations(ctx, [conversationId]);
  return requireMembership(ctx, userId, conversationId);
};
