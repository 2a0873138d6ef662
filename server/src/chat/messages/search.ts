import type { MessageHit, searchMessages } from '@student-career/contract/chat-messages';
import { DELETED_USER } from '@student-career/contract/chat-rules';
import type { QueryOf } from '@student-career/contract/endpoint';
import { integer } from '@student-career/contract/fields';
import type { Page } from '@student-career/contract/paging';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { decodeCursor, toPage } from '../../platform/paging';
import { TITLE } from '../conversations/inbox';
import { selectMemberships } from '../membership';
import { selectMessages, toMessage } from './select';

type Query = QueryOf<typeof searchMessages>;

const serialCursor = integer.min(0).max(Number.MAX_SAFE_INTEGER);

/** How many of the newest messages are read through before the index is asked. */
const RECENT = { perThread: 500, inAll: 3000 };

/** Where to look, and what for. The condition reads a row of `messages`. */
const scopeOf = (ctx: Context, userId: string, { q, conversationId, cursor }: Query) => ({
  threads: selectMemberships(ctx, userId).where((eb) => eb.and({ 'members.conversationId': conversationId })),
  isHit: sql<boolean>`messages.words @@ starting_with(${q})
    and messages.serial < ${decodeCursor(cursor, serialCursor) ?? Number.MAX_SAFE_INTEGER}::bigint`,
});

type Scope = ReturnType<typeof scopeOf>;

/**
 * The index lists every match in the table before any is ranked, which is slow for a common word. But a common word
 * fills a page from the newest messages alone. Each thread is read back to its `edge`, and a hit counts if it is newer
 * than the `horizon`: the newest message left unread. Gives nothing if older hits may belong on the page.
 */
const findInRecent = async (
  ctx: Context,
  { threads, isHit }: Scope,
  count: number,
  { perThread, inAll }: typeof RECENT,
): Promise<string[] | undefined> => {
  const edges = threads.select(['conversationId', 'joinedSeq', 'lastMessageSeq']).select(
    sql`last_message_seq - case
      when sum(least(last_message_seq - joined_seq + 1, ${perThread})) over (order by active_at desc, id) <= ${inAll}
      then ${perThread}::integer else 0 end`.as('edge'),
  );
  const { rows } = await sql<{ horizon: number | null; ids: string[] }>`
    with threads as ${edges}, unread as materialized (
      select max((
        select serial from messages where conversation_id = threads.conversation_id and seq <= edge order by seq desc limit 1
      )) as horizon from threads where edge >= joined_seq
    )
    select horizon, array(
      select id from threads, lateral (
        select id, serial, words from messages
        where conversation_id = threads.conversation_id and seq > edge and seq >= joined_seq
        order by seq desc limit ${perThread}
      ) as messages
      where edge < last_message_seq and serial > coalesce(horizon, 0) and ${isHit}
      order by serial desc limit ${count}
    ) as ids from unread
  `.execute(ctx.db);
  return rows.find(({ horizon, ids }) => horizon === null || ids.length === count)?.ids;
};

const findByIndex = async ({ threads, isHit }: Scope, count: number): Promise<string[]> => {
  const hits = await threads
    .innerJoin('messages', 'messages.conversationId', 'members.conversationId')
    .select('messages.id')
    .whereRef('messages.seq', '>=', 'members.joinedSeq')
    .where(isHit)
    .orderBy('messages.serial', 'desc')
    .limit(count)
    .execute();
  return hits.map(({ id }) => id);
};

export const findMessages = async (
  ctx: Context,
  userId: string,
  query: Query,
  recent = RECENT,
): Promise<Page<MessageHit>> => {
  const [scope, count] = [scopeOf(ctx, userId, query), query.limit + 1];
  const ids = (await findInRecent(ctx, scope, count, recent)) ?? (await findByIndex(scope, count));
  // Membership is asked again in the statement that reads the text, so no removal can fall in between.
  const rows = await selectMessages(ctx)
    .innerJoin('members', 'members.conversationId', 'messages.conversationId')
    .innerJoin('conversations', 'conversations.id', 'members.conversationId')
    .select(['messages.serial', 'members.joinedSeq', 'conversations.isGroup', TITLE.as('title')])
    .where((eb) => eb('messages.id', '=', eb.fn.any(eb.val(ids))))
    .where('members.userId', '=', userId)
    .whereRef('messages.seq', '>=', 'members.joinedSeq')
    .orderBy('messages.serial', 'desc')
    .execute();
  const { items, nextCursor } = toPage(rows, query.limit, ({ serial }) => serial);
  return {
    items: items.map(({ serial, joinedSeq, isGroup, title, ...row }) => ({
      message: toMessage(row, joinedSeq),
      conversationTitle: title ?? DELETED_USER,
      isGroup,
    })),
    nextCursor,
  };
};
