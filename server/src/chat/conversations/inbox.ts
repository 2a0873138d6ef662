import type {
  Conversation,
  getBadge,
  InboxFilter,
  listConversations,
} from '@student-career/contract/chat/conversations';
import { attentionOf } from '@student-career/contract/chat/rules';
import type { QueryOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import { flag, id, instant } from '@student-career/contract/platform/fields';
import type { Page } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { tuple } from 'yup';

import type { Who } from '../../people/relations/conditions';
import type { Context } from '../../platform/context';
import { scanForWords } from '../../platform/database/conditions';
import type { Condition } from '../../platform/database/conditions';
import { builtOnce, opaque } from '../../platform/database/prepared';
import { decodeCursor, toPage } from '../../platform/paging';
import {
  CAN_SEND,
  conversationNotFound,
  IS_ACCEPTED,
  selectOwnMemberships,
  UNREAD_MESSAGES,
} from '../membership';
import { selectConversations, selectInboxStates, toConversations } from './present';

/** Of a row of `conversations`. Null in a direct conversation whose other account is gone. */
export const titleFor = (viewer: Who): RawBuilder<string | null> => sql`coalesce(conversations.name, (
  select name from users where id = trim(replace(conversations.pair, ${viewer}::uuid::text, ''))::uuid))`;

/** Until its first message, a direct conversation shows only to whoever opened it. */
export const IS_LISTED: Condition = sql`(conversations.last_message_seq > 0 or members.invited_by is null)`;

const IS_UNANSWERED = sql`(not is_group and not ${IS_ACCEPTED})`;
const IN_INBOX: Condition = sql`not archived and not ${IS_UNANSWERED}`;
const HAS_UNREAD: Condition = sql`(marked_unread
  or (last_message_seq > read_seq and (select true ${UNREAD_MESSAGES} order by messages.seq limit 1) is not null))`;

const inboxCursor = tuple([flag, instant, id]).defined();
const BEFORE_ALL: [boolean, string, string] = [true, 'infinity', '00000000-0000-0000-0000-000000000000'];
const IN_ORDER = sql`pinned desc, active_at desc, conversations.id desc`;

/** A page of one list. `passes` is checked in the list's order, and no further than the page reaches. */
const selectPage = (
  ctx: Context,
  userId: string,
  { list, passes = sql`true` }: { list: Condition; passes?: Condition },
  count: number,
  [pinned, at, lastId]: typeof BEFORE_ALL,
) => {
  const listed = selectOwnMemberships(ctx, userId)
    .select(['conversations.id', 'name', 'pair', 'pinned', 'activeAt'])
    .where(IS_LISTED)
    .where(list)
    .where(
      sql<boolean>`(pinned, active_at, conversations.id)
        < (${opaque(pinned, 'boolean')}, ${opaque(at, 'timestamptz')}, ${opaque(lastId, 'uuid')})`,
    )
    .orderBy(IN_ORDER)
    .offset(sql.lit(0));
  return selectConversations(ctx, userId)
    .where(
      sql<boolean>`members.conversation_id = any(array(
        select id from ${listed} as conversations where ${passes}
        order by ${IN_ORDER} limit ${opaque(count, 'integer')}))`,
    )
    .orderBy(IN_ORDER);
};

/** The contract's `belongsIn`, in SQL. */
const LISTS: Record<InboxFilter, Condition> = {
  all: IN_INBOX,
  unread: sql`${IN_INBOX} and ${HAS_UNREAD}`,
  groups: sql`not archived and is_group`,
  requests: sql`not archived and ${IS_UNANSWERED} and ${CAN_SEND}`,
  archived: sql`archived`,
};

/** Every device reads this list each time that it connects. */
const readMainList = builtOnce(
  (ctx, userId: string, count: number, pinned: boolean, at: string, lastId: string) =>
    selectPage(ctx, userId, { list: LISTS.all }, count, [pinned, at, lastId]),
);

export const readInbox = async (
  ctx: Context,
  userId: string,
  { filter, q, cursor, limit }: QueryOf<typeof listConversations>,
): Promise<Page<Conversation>> => {
  const from = decodeCursor(cursor, inboxCursor) ?? BEFORE_ALL;
  // A search by title looks in every list, the archive included.
  const scope = q
    ? { list: sql<boolean>`true`, passes: scanForWords(titleFor(userId), q) }
    : { list: LISTS[filter] };
  const rows = await (scope.list === LISTS.all
    ? readMainList(ctx, userId, limit + 1, ...from)
    : selectPage(ctx, userId, scope, limit + 1, from).execute());
  const page = toPage(rows, limit, (row) => [row.pinned, row.activeAt, row.id]);
  return { ...page, items: await toConversations(ctx, userId, page.items) };
};

const findConversation = builtOnce((ctx, userId: string, id: string) =>
  selectConversations(ctx, userId).where('members.conversationId', '=', id),
);

export const readConversation = async (ctx: Context, userId: string, id: string): Promise<Conversation> => {
  const [conversation] = await toConversations(ctx, userId, await findConversation(ctx, userId, id));
  if (!conversation) throw conversationNotFound();
  return conversation;
};

const findWaiting = builtOnce((ctx, userId: string) =>
  selectInboxStates(ctx, userId)
    .where(IS_LISTED)
    .where(sql<boolean>`(marked_unread or last_message_seq > read_seq or not accepted)`),
);

export const readBadge = async (ctx: Context, userId: string): Promise<ResponseOf<typeof getBadge>> => {
  const states = await findWaiting(ctx, userId);
  const items = states.map(attentionOf).filter(({ badge, isRequest }) => badge > 0 || isRequest);
  return {
    badge: items.reduce((sum, { badge }) => sum + badge, 0),
    requests: items.filter(({ isRequest }) => isRequest).length,
    items,
  };
};
