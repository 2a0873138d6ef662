import { MAX_GROUP_MEMBERS } from '@student-career/contract/chat/messages';
import type { InboxState } from '@student-career/contract/chat/rules';
import { MAX_UNREAD_COUNT } from '@student-career/contract/chat/conversations';
import type { Conversation } from '@student-career/contract/chat/conversations';
import { DELETED_USER } from '@student-career/contract/chat/rules';
import { sql } from 'kysely';

import { hasBlocked } from '../../people/relations/conditions';
import { selectContacts, toContact } from '../../people/relations/contacts';
import type { Context } from '../../platform/context';
import { isAnyOf, probe } from '../../platform/database/conditions';
import type { Condition } from '../../platform/database/conditions';
import { builtOnce } from '../../platform/database/prepared';
import {
  CAN_SEND,
  IS_ACCEPTED,
  isMuted,
  MEMBER,
  NAMES_MEMBER,
  selectOwnMemberships,
  UNREAD_MESSAGES,
} from '../membership';
import type { MembershipQuery } from '../membership';
import { isAmong, isReadableBy, selectMessages, toMessage } from '../messages/select';
import { readSharedApplications } from './applications';

type InboxRow = InboxState & Pick<Conversation, 'pinned'>;

type ConversationRow = InboxRow & { lastMessageSeq: number } & Pick<
    Conversation,
    | 'name'
    | 'pictureUrl'
    | 'mutedUntil'
    | 'blocked'
    | 'blockedIds'
    | 'formerMembers'
    | 'nextMentionSeq'
    | 'readSeq'
    | 'joinedSeq'
    | 'position'
    | 'activeAt'
  >;

const BLOCKED_IDS = sql<string[]>`array(
  select blocked_id from blocks
  where is_group and blocker_id = members.user_id
    and (${probe(sql`from members other where other.conversation_id = conversations.id and other.user_id = blocked_id`)}
      or ${probe(sql`from messages where author_id = blocked_id and messages.conversation_id = conversations.id`)})
  order by blocked_id)`;

const FORMER_MEMBERS = sql<Conversation['formerMembers']>`to_json(array(
  select json_build_object('joinedSeq', joined_seq, 'deliveredSeq', delivered_seq, 'seenSeq', seen_seq)
  from former_members former where former.conversation_id = conversations.id
  order by delivered_seq desc, seen_seq, joined_seq limit ${sql.lit(MAX_GROUP_MEMBERS)}))`;

const countUnread = (condition: Condition) =>
  sql<number>`(select count(*) from (
    select ${UNREAD_MESSAGES} and ${condition} order by messages.seq limit ${sql.lit(MAX_UNREAD_COUNT)}) as counted)`;

/** What decides where a conversation is listed, and what it adds to the badge. */
export const selectInboxStates = (ctx: Context, userId: string): MembershipQuery<InboxRow> =>
  selectOwnMemberships(ctx, userId).select([
    'conversations.id',
    'isGroup',
    'pinned',
    isMuted(ctx).as('muted'),
    CAN_SEND.as('canSend'),
    'archived',
    'markedUnread',
    IS_ACCEPTED.as('accepted'),
    countUnread(sql`true`).as('unread'),
    countUnread(NAMES_MEMBER).as('unreadMentions'),
  ]);

export const selectConversations = (ctx: Context, userId: string): MembershipQuery<ConversationRow> =>
  selectInboxStates(ctx, userId).select([
    'name',
    'pictureUrl',
    'readSeq',
    'joinedSeq',
    'position',
    'lastMessageSeq',
    'activeAt',
    sql<string | null>`case when ${isMuted(ctx)} then muted_until end`.as('mutedUntil'),
    sql<
      number | null
    >`(select messages.seq ${UNREAD_MESSAGES} and ${NAMES_MEMBER} order by messages.seq limit 1)`.as(
      'nextMentionSeq',
    ),
    BLOCKED_IDS.as('blockedIds'),
    FORMER_MEMBERS.as('formerMembers'),
    sql<boolean>`not is_group and exists (select from members peer
      where peer.conversation_id = conversations.id and ${hasBlocked(MEMBER, sql.ref('peer.userId'))})`.as(
      'blocked',
    ),
  ]);

const readMembers = builtOnce((ctx, ids: string[]) =>
  selectContacts(ctx)
    .innerJoin('members', 'members.userId', 'users.id')
    .select(['conversationId', 'isAdmin', 'joinedSeq', 'deliveredSeq', 'seenSeq'])
    .where(isAnyOf('conversationId', ids))
    .orderBy('joinedSeq')
    .orderBy('users.name')
    .orderBy('users.id'),
);

const readPreviews = builtOnce((ctx, userId: string, ids: string[], seqs: number[]) =>
  selectMessages(ctx).where(isAmong(ids, seqs)).where(isReadableBy(userId)),
);

/** Fills in members, previews and applications with three queries, however many rows there are. */
export const toConversations = async (
  ctx: Context,
  userId: string,
  rows: ConversationRow[],
): Promise<Conversation[]> => {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const [everyone, lastMessages, applications] = await Promise.all([
    readMembers(ctx, ids),
    readPreviews(
      ctx,
      userId,
      ids,
      rows.map((row) => row.lastMessageSeq),
    ),
    readSharedApplications(ctx, userId, ids),
  ]);

  return rows.map(({ lastMessageSeq, ...row }) => {
    const isHere = ({ conversationId }: { conversationId: string }): boolean => conversationId === row.id;
    const members = everyone.filter(isHere).map((member) => {
      const { isAdmin, joinedSeq, deliveredSeq, seenSeq } = member;
      return { ...toContact(ctx, member), isAdmin, joinedSeq, deliveredSeq, seenSeq };
    });
    const peer = row.isGroup ? undefined : members.find((member) => member.id !== userId);
    const last = lastMessages.find(isHere);
    return {
      ...row,
      chatServiceId: row.id,
      title: row.name ?? peer?.name ?? DELETED_USER,
      pictureUrl: row.pictureUrl ?? peer?.avatarUrl ?? null,
      members,
      memberIds: members.map((member) => member.id),
      applications: applications.filter(isHere).map(({ conversationId, ...application }) => application),
      lastMessage: last ? toMessage(last, row.joinedSeq) : null,
    };
  });
};
