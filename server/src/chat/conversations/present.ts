import { MAX_UNREAD_COUNT } from '@student-career/contract/chat/conversations';
import type { Conversation, ConversationSettings } from '@student-career/contract/chat/conversations';
import { DELETED_USER } from '@student-career/contract/chat/rules';
import { sql } from 'kysely';

import { hasBlocked } from '../../people/relations/conditions';
import { selectContacts, toContact } from '../../people/relations/contacts';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/conditions';
import type { Condition } from '../../platform/database/conditions';
import { builtOnce } from '../../platform/database/prepared';
import {
  CAN_SEND,
  IS_ACCEPTED,
  MEMBER,
  NAMES_MEMBER,
  selectOwnMemberships,
  UNREAD_MESSAGES,
} from '../membership';
import type { MembershipQuery } from '../membership';
import { isAmong, isReadableBy, selectMessages, toMessage } from '../messages/select';
import { readSharedApplications } from './applications';

type Standing = ConversationSettings &
  Pick<Conversation, 'id' | 'isGroup' | 'accepted' | 'unread' | 'unreadMentions'>;

type ConversationRow = Standing & { lastMessageSeq: number } & Pick<
    Conversation,
    'name' | 'pictureUrl' | 'blocked' | 'canSend' | 'readSeq' | 'joinedSeq' | 'position' | 'activeAt'
  >;

const countUnread = (condition: Condition) =>
  sql<number>`(select count(*) from (
    select ${UNREAD_MESSAGES} and ${condition} order by messages.seq limit ${sql.lit(MAX_UNREAD_COUNT)}) as counted)`;

/** What decides where a conversation is listed, and what it adds to the badge. */
export const selectStandings = (ctx: Context, userId: string): MembershipQuery<Standing> =>
  selectOwnMemberships(ctx, userId).select([
    'conversations.id',
    'isGroup',
    'pinned',
    'muted',
    'archived',
    'markedUnread',
    IS_ACCEPTED.as('accepted'),
    countUnread(sql`true`).as('unread'),
    countUnread(NAMES_MEMBER).as('unreadMentions'),
  ]);

export const selectConversations = (ctx: Context, userId: string): MembershipQuery<ConversationRow> =>
  selectStandings(ctx, userId).select([
    'name',
    'pictureUrl',
    'readSeq',
    'joinedSeq',
    'position',
    'lastMessageSeq',
    'activeAt',
    CAN_SEND.as('canSend'),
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
