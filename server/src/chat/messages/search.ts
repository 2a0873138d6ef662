import type { MessageHit, searchMessages } from '@student-career/contract/chat/messages';
import type { QueryOf } from '@student-career/contract/platform/endpoint';
import { integer } from '@student-career/contract/platform/fields';
import type { Page } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/conditions';
import type { Condition } from '../../platform/database/conditions';
import { opaque } from '../../platform/database/prepared';
import { decodeCursor, toPage } from '../../platform/paging';
import { selectOwnMemberships } from '../membership';
import { selectHits, toHit } from './hits';

const serialCursor = integer.min(0).max(Number.MAX_SAFE_INTEGER);

/** How many of the newest messages are scanned before the index is used. */
const RECENT = { perThread: 500, inAll: 3000 };

interface Search {
  userId: string;
  /** Left out, all of the account's conversations. */
  conversationId: string | undefined;
  q: string;
  /** Only messages with a lower `serial` count. */
  before: number;
  count: number;
}

const isIn = (conversationId: string | undefined): Condition =>
  conversationId ? sql`members.conversation_id = ${conversationId}` : sql`true`;

/**
 * The index finds every match before any is ranked, which is slow for a common word. So the newest messages of each
 * thread, back to its `edge`, are scanned first. The answer is undefined if an older message could still belong on
 * the page: because the page has room, or because that message is newer than the page's last hit.
 */
const findInRecent = async (
  ctx: Context,
  { userId, conversationId, q, before, count }: Search,
  { perThread, inAll }: typeof RECENT,
): Promise<string[] | undefined> => {
  const depth = opaque(perThread, 'integer');
  const edges = selectOwnMemberships(ctx, userId)
    .where(isIn(conversationId))
    .select(['conversationId', 'joinedSeq', 'lastMessageSeq'])
    .select(
      sql`last_message_seq - case
        when sum(least(last_message_seq - joined_seq + 1, ${depth})) over (order by active_at desc, id) <= ${inAll}
        then ${depth} else 0 end`.as('edge'),
    );
  const { rows } = await sql<{ ids: string[] }>`
    with threads as ${edges}, hits as (
      select id, serial from threads, lateral (
        select id, serial, words from messages
        where conversation_id = threads.conversation_id and seq > edge and seq >= joined_seq
        order by seq desc limit ${depth}
      ) as messages
      where edge < last_message_seq and serial < ${before}::bigint and words @@ (select starting_with(${q}))
      order by serial desc limit ${opaque(count, 'integer')}
    )
    select array(select id from hits) as ids
    where not exists (
      select from threads
      where edge >= joined_seq and case when (select count(*) from hits) < ${count} then true else (
        select serial from messages where conversation_id = threads.conversation_id and seq <= edge order by seq desc limit 1
      ) > (select min(serial) from hits) end
    )`.execute(ctx.db);
  return rows[0]?.ids;
};

const findByIndex = async (
  ctx: Context,
  { userId, conversationId, q, before, count }: Search,
): Promise<string[]> => {
  const hits = await ctx.db
    .selectFrom('members')
    .innerJoin('messages', 'messages.conversationId', 'members.conversationId')
    .select('messages.id')
    .where('members.userId', '=', userId)
    .where(isIn(conversationId))
    .whereRef('messages.seq', '>=', 'members.joinedSeq')
    .where(sql<boolean>`messages.words @@ starting_with(${q}) and messages.serial < ${before}::bigint`)
    .orderBy('messages.serial', 'desc')
    .limit(count)
    .execute();
  return hits.map(({ id }) => id);
};

export const findMessages = async (
  ctx: Context,
  userId: string,
  { q, conversationId, cursor, limit }: QueryOf<typeof searchMessages>,
  recent = RECENT,
): Promise<Page<MessageHit>> => {
  const before = decodeCursor(cursor, serialCursor) ?? Number.MAX_SAFE_INTEGER;
  const search = { userId, conversationId, q, before, count: limit + 1 };
  const ids = (await findInRecent(ctx, search, recent)) ?? (await findByIndex(ctx, search));
  const rows = await selectHits(ctx, userId)
    .select('messages.serial')
    .where(isAnyOf('messages.id', ids))
    .orderBy('messages.serial', 'desc')
    .execute();
  const page = toPage(rows, limit, ({ serial }) => serial);
  return { ...page, items: page.items.map(({ serial, ...row }) => toHit(row)) };
};
