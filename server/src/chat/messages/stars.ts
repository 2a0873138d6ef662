import type { MessageHit } from '@student-career/contract/chat/messages';
import { MAX_STARS } from '@student-career/contract/chat/stars';
import type { listStarred } from '@student-career/contract/chat/stars';
import type { QueryOf } from '@student-career/contract/platform/endpoint';
import type { Page } from '@student-career/contract/platform/paging';

import type { Context } from '../../platform/context';
import { pageBySeq } from '../../platform/paging';
import { notFound, Refusal } from '../../platform/refusal';
import { announce, changedFor } from '../events';
import type { Membership } from '../membership';
import { selectHits, toHit } from './hits';
import { isReadableBy } from './select';

/** The account's stars on messages that it can still open. */
const selectStars = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('starredMessages')
    .innerJoin('messages', 'messages.id', 'starredMessages.messageId')
    .where('userId', '=', userId)
    .where('deleted', '=', false)
    .where(isReadableBy(userId));

export const star = async (
  ctx: Context,
  userId: string,
  messageId: string,
  starred: boolean,
): Promise<void> => {
  const { conversationId } = await ctx.db
    .selectFrom('messages')
    .select('conversationId')
    .where('id', '=', messageId)
    .where('line', 'is', null)
    .where(isReadableBy(userId))
    .executeTakeFirstOrThrow(notFound('message'));
  await announce(ctx, [changedFor({ userId, conversationId })]);
  const key = { userId, messageId };
  if (!starred) {
    await ctx.db
      .deleteFrom('starredMessages')
      .where((eb) => eb.and(key))
      .execute();
    return;
  }
  await ctx.db
    .insertInto('starredMessages')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (await selectStars(ctx, userId).select('messageId').offset(MAX_STARS).limit(1).executeTakeFirst()) {
    throw new Refusal(
      'CONFLICT',
      `You can star ${MAX_STARS.toLocaleString('en')} messages. Unstar one first.`,
    );
  }
};

export const readStarIds = async (
  ctx: Context,
  { userId, conversationId }: Membership,
): Promise<string[]> => {
  const stars = await selectStars(ctx, userId)
    .select('messageId')
    .where('conversationId', '=', conversationId)
    .execute();
  return stars.map(({ messageId }) => messageId);
};

export const readStarred = async (
  ctx: Context,
  userId: string,
  { conversationId, ...query }: QueryOf<typeof listStarred>,
): Promise<Page<MessageHit>> => {
  const all = selectHits(ctx, userId)
    .innerJoin('starredMessages', 'starredMessages.messageId', 'messages.id')
    .where('starredMessages.userId', '=', userId)
    .where('deleted', '=', false);
  const starred = conversationId ? all.where('messages.conversationId', '=', conversationId) : all;
  const page = await pageBySeq(starred, 'starredMessages.seq', query);
  return { ...page, items: page.items.map(toHit) };
};
