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
import { conversationNotFound, IS_ACCEPTED, selectOwnMemberships, UNREAD_MESSAGES } from '../membership';
import { selectConversations, selectStandings, toConversations } from './present';

/** Of a row of `conversations`. Null in a direct conversation whose other account is gone. */
export const titleFor = (viewer: Who): RawBuilder<string | null> => sql`coalesce(conversations.name, (
  select name from users where id = trim(replace(conversations.pair, ${viewer}::uuid::text, ''))::uuid))`;

/** Until its first message, a direct conversation shows only to whoever opened it. */
export const IS_LISTED: Condition = sql`(conversations.last_message_seq > 0 or members.invited_by is null)`;

const IS_REQUEST = sql`(not is_group and not ${IS_ACCEPTED})`;
const IN_INBOX: Condition = sql`not archived and not ${IS_REQUEST}`;
const HAS_UNREAD: Condition = sql`(marked_unread
  or (last_message_seq > read_seq and (select true ${UNREAD_MESSAGES} order by messages.seq limit 1) is not null))`;

const inboxCursor = tuple([flag, instant, id]).defined();
const BEFORE_ALL: [boolean, string, string] = [true, 'infinity', '00000000-0000-0000-0000-000000000000'];
const IN_ORDER = sql`pinned desc, active_at desc, conversations.id desc`;

/** A page of one list. `passes` is asked in the list's order, and no further than the page reaches. */
const pageOf = (list: Condition, passes?: (userId: string, q: string) => Condition) =>
  builtOnce((ctx, userId: string, q: string, count: number, pinned: boolean, at: string, lastId: string) => {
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
          select id from ${listed} as conversations where ${passes?.(userId, q) ?? sql`true`}
          order by ${IN_ORDER} limit ${opaque(count, 'integer')}))`,
      )
      .orderBy(IN_ORDER);
  });

/** The contract's `belongsIn`, in SQL. */
const LISTS: Record<InboxFilter, ReturnType<typeof pageOf>> = {
  all: pageOf(IN_INBOX),
  unread: pageOf(sql`${IN_INBOX} and ${HAS_UNREAD}`),
  groups: pageOf(sql`not archived and is_group`),
  requests: pageOf(sql`not archived and ${IS_REQUEST}`),
  archived: pageOf(sql`archived`),
};

/** It looks in every list, the archive included. */
const findByTitle = pageOf(sql`true`, (userId, q) => scanForWords(titleFor(userId), q));

export const readInbox = async (
  ctx: Context,
  userId: string,
  { filter, q = '', cursor, limit }: QueryOf<typeof listConversations>,
): Promise<Page<Conversation>> => {
  const from = decodeCursor(cursor, inboxCursor) ?? BEFORE_ALL;
  const rows = await (q ? findByTitle : LISTS[filter])(ctx, userId, q, limit + 1, ...from);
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
  selectStandings(ctx, userId)
    .where(IS_LISTED)
    .where(sql<boolean>`(marked_unread or last_message_seq > read_seq or not accepted)`),
);

export const readBadge = async (ctx: Context, userId: string): Promise<ResponseOf<typeof getBadge>> => {
  const standings = await findWaiting(ctx, userId);
  const items = standings.map(attentionOf).filter(({ badge, isRequest }) => badge > 0 || isRequest);
  return {
    badge: items.reduce((sum, { badge }) => sum + badge, 0),
    requests: items.filter(({ isRequest }) => isRequest).length,
    items,
  };
};
