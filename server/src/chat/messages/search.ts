import type { MessageHit, searchMessages } from '@student-career/contract/chat/messages';
import { DELETED_USER } from '@student-career/contract/chat/rules';
import type { QueryOf } from '@student-career/contract/platform/endpoint';
import { integer } from '@student-career/contract/platform/fields';
import type { Page } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/conditions';
import type { Condition } from '../../platform/database/conditions';
import { builtOnce, opaque } from '../../platform/database/prepared';
import { decodeCursor, toPage } from '../../platform/paging';
import { titleFor } from '../conversations/inbox';
import { selectOwnMemberships } from '../membership';
import { isReadableBy, joinedSeqOf, selectMessages, toMessage } from './select';

type Query = QueryOf<typeof searchMessages>;

const serialCursor = integer.min(0).max(Number.MAX_SAFE_INTEGER);

/** How many of the newest messages are read through before the index is asked. */
const RECENT = { perThread: 500, inAll: 3000 };

/** Where to look: in one conversation, or with null in all. Only messages older than `before` count. */
type Scope = [userId: string, conversationId: string | null, q: string, before: number, count: number];

const isIn = (conversationId: string | null): Condition =>
  sql`(${conversationId}::uuid is null or members.conversation_id = ${conversationId})`;

/**
 * The index lists every match in the table before any is ranked, which is slow for a common word. But a common word
 * fills a page from the newest messages alone. Each thread is read back to its `edge`. This gives no row
 * if a message left unread may belong on the page: the page has room, or the message is newer than its last hit.
 */
const findInRecent = builtOnce(
  (
    ctx,
    perThread: number,
    inAll: number,
    userId: string,
    conversationId: string | null,
    q: string,
    before: number,
    count: number,
  ) => {
    const depth = opaque(perThread, 'integer');
    const edges = selectOwnMemberships(ctx, userId)
      .where(isIn(conversationId))
      .select(['conversationId', 'joinedSeq', 'lastMessageSeq'])
      .select(
        sql`last_message_seq - case
        when sum(least(last_message_seq - joined_seq + 1, ${depth})) over (order by active_at desc, id) <= ${inAll}
        then ${depth} else 0 end`.as('edge'),
      );
    return sql<{ ids: string[] }>`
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
      )`;
  },
);

/** Planned each time, since the best way depends on how common the words are. */
const findByIndex = async (
  ctx: Context,
  ...[userId, conversationId, q, before, count]: Scope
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

/** Membership is asked again in the statement that reads the text, so no removal can fall in between. */
const readHits = builtOnce((ctx, userId: string, ids: string[]) => {
  const ofThread = <T>(value: RawBuilder<T>) =>
    sql<T>`(select ${value} from conversations where id = messages.conversation_id)`;
  return selectMessages(ctx)
    .select([
      'messages.serial',
      joinedSeqOf(userId).as('joinedSeq'),
      ofThread(sql<boolean>`is_group`).as('isGroup'),
      ofThread(titleFor(userId)).as('title'),
    ])
    .where(isAnyOf('messages.id', ids))
    .where(isReadableBy(userId))
    .orderBy('messages.serial', 'desc');
});

export const findMessages = async (
  ctx: Context,
  userId: string,
  query: Query,
  { perThread, inAll } = RECENT,
): Promise<Page<MessageHit>> => {
  const before = decodeCursor(query.cursor, serialCursor) ?? Number.MAX_SAFE_INTEGER;
  const count = query.limit + 1;
  const scope: Scope = [userId, query.conversationId ?? null, query.q, before, count];
  const [recent] = await findInRecent(ctx, perThread, inAll, ...scope);
  const rows = await readHits(ctx, userId, recent?.ids ?? (await findByIndex(ctx, ...scope)));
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
