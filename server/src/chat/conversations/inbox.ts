import type { Conversation, getBadge, InboxFilter, listConversations } from '@student-career/contract/chat';
import { attentionOf } from '@student-career/contract/chat-rules';
import type { QueryOf, ResponseOf } from '@student-career/contract/endpoint';
import { flag, id, instant } from '@student-career/contract/fields';
import type { Page } from '@student-career/contract/paging';
import { sql } from 'kysely';
import { tuple } from 'yup';

import type { Context } from '../../platform/context';
import type { Condition } from '../../platform/database/conditions';
import { builtOnce } from '../../platform/database/prepared';
import { decodeCursor, toPage } from '../../platform/paging';
import { conversationNotFound, IS_ACCEPTED, UNREAD_MESSAGES } from '../membership';
import { selectConversations, selectStandings, toConversations } from './present';

/** Null in a direct conversation whose other account is gone. */
export const TITLE = sql<string | null>`coalesce(conversations.name, (
  select users.name from members peer join users on users.id = peer.user_id
  where peer.conversation_id = conversations.id and peer.user_id <> members.user_id))`;

/** Until its first message, a direct conversation shows only to whoever opened it. */
export const IS_LISTED: Condition = sql`(conversations.last_message_seq > 0 or members.invited_by is null)`;

const IS_REQUEST = sql`(not is_group and not ${IS_ACCEPTED})`;
const IN_INBOX: Condition = sql`not archived and not ${IS_REQUEST}`;
const HAS_UNREAD: Condition = sql`(marked_unread
  or (last_message_seq > read_seq and (select true ${UNREAD_MESSAGES} order by messages.seq limit 1) is not null))`;

/** The contract's `belongsIn`, in SQL. */
const FILTERS: Record<InboxFilter, Condition> = {
  all: IN_INBOX,
  unread: sql`${IN_INBOX} and ${HAS_UNREAD}`,
  groups: sql`not archived and is_group`,
  requests: sql`not archived and ${IS_REQUEST}`,
  archived: sql`archived`,
};

/** The join says as much. This makes a member of a thousand look each one up, and not scan everybody's. */
const isAmongOwn = (userId: string): Condition =>
  sql`conversations.id = any(array(select conversation_id from members where user_id = ${userId}))`;

const inboxCursor = tuple([flag, instant, id]).defined();

/** A search by title looks in every list, the archive included. */
export const readInbox = async (
  ctx: Context,
  userId: string,
  { filter, q, cursor, limit }: QueryOf<typeof listConversations>,
): Promise<Page<Conversation>> => {
  const from = decodeCursor(cursor, inboxCursor);
  const rows = await selectConversations(ctx, userId)
    .where(isAmongOwn(userId))
    .where(IS_LISTED)
    .where(q ? sql<boolean>`searchable(${TITLE}) @@ starting_with(${q})` : FILTERS[filter])
    .where(from ? sql<boolean>`(pinned, active_at, conversations.id) < (${sql.join(from)})` : sql.lit(true))
    .orderBy('pinned', 'desc')
    .orderBy('activeAt', 'desc')
    .orderBy('conversations.id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => [row.pinned, row.activeAt, row.id]);
  return { ...page, items: await toConversations(ctx, userId, page.items) };
};

const findConversation = builtOnce((ctx, userId: string, id: string) =>
  selectConversations(ctx, userId).where('conversations.id', '=', id),
);

export const readConversation = async (ctx: Context, userId: string, id: string): Promise<Conversation> => {
  const [conversation] = await toConversations(ctx, userId, await findConversation(ctx, userId, id));
  if (!conversation) throw conversationNotFound();
  return conversation;
};

export const readBadge = async (ctx: Context, userId: string): Promise<ResponseOf<typeof getBadge>> => {
  const standings = await selectStandings(ctx, userId)
    .where(isAmongOwn(userId))
    .where(IS_LISTED)
    .where(sql<boolean>`(marked_unread or last_message_seq > read_seq or not accepted)`)
    .execute();
  const items = standings.map(attentionOf).filter(({ badge, isRequest }) => badge > 0 || isRequest);
  return {
    badge: items.reduce((sum, { badge }) => sum + badge, 0),
    requests: items.filter(({ isRequest }) => isRequest).length,
    items,
  };
};
