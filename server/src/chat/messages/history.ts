import { hasAttachment } from '../content';
import { position } from '@student-career/contract/chat/messages';
import type {
  getHistory,
  History,
  listMessages,
  Message,
  SharedKind,
} from '@student-career/contract/chat/messages';
import type { QueryOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { Condition } from '../../platform/database/conditions';
import { builtOnce } from '../../platform/database/prepared';
import { decodeCursor, pageBySeq, toPage } from '../../platform/paging';
import type { Membership } from '../membership';
import { selectMessages, toMessage } from './select';

// The reader's membership, with its position, is read before the messages. So they are never older than it says.

const selectThread = (
  ctx: Context,
  { userId, conversationId }: Pick<Membership, 'userId' | 'conversationId'>,
) =>
  selectMessages(ctx)
    .where('messages.conversationId', '=', conversationId)
    // Asked again in the same statement, so no removal can fall between the check and the read.
    .where(
      'messages.seq',
      '>=',
      ctx.db
        .selectFrom('members')
        .select('joinedSeq')
        .where('userId', '=', userId)
        .where('conversationId', '=', conversationId),
    );

const logRangeOf = ({ position, joinedSeq }: Membership) => ({ position, joinedSeq });

const findMessage = builtOnce((ctx, userId: string, conversationId: string, seq: number) =>
  selectThread(ctx, { userId, conversationId }).where('messages.seq', '=', seq),
);

export const readMessage = async (
  ctx: Context,
  reader: Membership,
  seq: number,
): Promise<Message | undefined> => {
  const [row] = await findMessage(ctx, reader.userId, reader.conversationId, seq);
  return row && toMessage(row, reader.joinedSeq);
};

export const readAfter = async (
  ctx: Context,
  reader: Membership,
  { after, changes, cursor, limit }: QueryOf<typeof listMessages>,
): Promise<ResponseOf<typeof listMessages>> => {
  const from = decodeCursor(cursor, position) ?? after;
  const thread = selectThread(ctx, reader).limit(limit + 1);
  const arrived = thread.where('messages.seq', '>', from).orderBy('messages.seq');
  // Only changed messages are indexed by version. For the rest, it is their `seq`.
  const logged = ctx.db
    .selectFrom(arrived.whereRef('version', '=', 'seq').as('unchanged'))
    .selectAll()
    .unionAll((eb) =>
      eb.parens(thread.whereRef('version', '>', 'seq').where('version', '>', from).orderBy('version')),
    )
    .orderBy('version')
    .limit(limit + 1);

  const rows = await (changes ? logged : arrived.where('messages.line', 'is', null)).execute();
  const messages = rows.map((row) => toMessage(row, reader.joinedSeq));
  return { ...toPage(messages, limit, (last) => (changes ? last.version : last.seq)), ...logRangeOf(reader) };
};

export const readHistory = async (
  ctx: Context,
  reader: Membership,
  { before, after, around, limit }: QueryOf<typeof getHistory>,
): Promise<History> => {
  // Messages before `split` are the older side. One more than wanted is read on each side, to see if it goes on.
  const split = around ?? before ?? (after ?? reader.position) + 1;
  const newerCount = around !== undefined ? Math.ceil(limit * 0.75) : after !== undefined ? limit : 0;
  const olderCount = around === undefined && after !== undefined ? 0 : limit;
  const side = (comparison: '<' | '>=', order: 'asc' | 'desc', count: number) =>
    selectThread(ctx, reader)
      .where('messages.seq', comparison, sql<number>`${split}::bigint`)
      .where('messages.seq', '<=', reader.position)
      .orderBy('messages.seq', order)
      .limit(count + 1)
      .execute();
  const [older, newer] = await Promise.all([side('<', 'desc', olderCount), side('>=', 'asc', newerCount)]);

  const shownNewer = newer.slice(0, newerCount);
  const shownOlder = older.slice(0, Math.min(olderCount, limit - shownNewer.length)).reverse();
  return {
    items: [...shownOlder, ...shownNewer].map((row) => toMessage(row, reader.joinedSeq)),
    hasOlder: older.length > shownOlder.length,
    hasNewer: newer.length > shownNewer.length,
    ...logRangeOf(reader),
  };
};

const SHARED: Record<SharedKind, Condition> = {
  pinned: sql`messages.pinned`,
  images: hasAttachment('image'),
  files: hasAttachment('file'),
  links: sql`messages.has_links`,
  listings: hasAttachment('listing'),
};

export const readShared = async (
  ctx: Context,
  reader: Membership,
  query: PageQuery & { kind: SharedKind },
): Promise<Page<Message>> => {
  const page = await pageBySeq(selectThread(ctx, reader).where(SHARED[query.kind]), 'messages.seq', query);
  return { ...page, items: page.items.map((row) => toMessage(row, reader.joinedSeq)) };
};
