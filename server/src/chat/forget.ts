import { DELETED_USER } from '@student-career/contract/chat/rules';
import { sql } from 'kysely';

import type { Context } from '../platform/context';
import { toJson } from '../platform/database/tables';
import { removeFromGroups } from './conversations/members';
import { announce } from './events';
import { ERASED, markRewritten } from './log';
import { lockConversations, selectMemberships } from './membership';
import { withdrawUnreadMail } from './unread-mail';

const traces = (userId: string) => ({
  written: sql<boolean>`author_id = ${userId}`,
  reacted: sql<boolean>`reactions <> '[]' and reactions @> ${toJson([{ userIds: [userId] }])}`,
  named: sql<boolean>`line is not null and line @> ${toJson({ people: [{ id: userId }] })}`,
  mentioned: sql<boolean>`mentions <> '{}' and mentions @> array[${userId}]::uuid[]`,
  forwarded: sql<boolean>`image_url = any(array(select url from media where owner_id = ${userId}))`,
});

const findTraces = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('messages')
    .select(['id', 'conversationId'])
    .where((eb) => eb.or(Object.values(traces(userId)).map((trace) => eb.parens(trace))))
    .execute();

const eraseTraces = async (ctx: Context, userId: string): Promise<void> => {
  const { written, reacted, named, mentioned, forwarded } = traces(userId);
  const messages = ctx.db.updateTable('messages');
  const unsigned = { authorId: null, clientId: null };
  await messages
    .set({ ...ERASED, ...unsigned })
    .where(written)
    .where('line', 'is', null)
    .execute();
  await messages.set(unsigned).where(written).execute();
  await messages.set({ imageUrl: null, imageSize: null }).where(forwarded).execute();
  await messages
    .set({ mentions: sql`array_remove(mentions, ${userId}::uuid)` })
    .where(mentioned)
    .execute();
  await messages
    .set({
      reactions: sql`(
        select coalesce(jsonb_agg(jsonb_set(reaction, '{userIds}', others)), '[]')
        from jsonb_array_elements(reactions) as reaction, lateral (select (reaction->'userIds') - ${userId}::text as others) as rest
        where others <> '[]')`,
    })
    .where(reacted)
    .execute();
  await messages
    .set({
      line: sql`jsonb_set(line, '{people}', (
        select jsonb_agg(case when person->>'id' = ${userId} then person || ${toJson({ name: DELETED_USER })} else person end)
        from jsonb_array_elements(line->'people') as person))`,
    })
    .where(named)
    .execute();
};

/** Takes an account's text, images, reactions and name out of every conversation, also those that it had left. */
export const forgetChatAccount = async (ctx: Context, userId: string): Promise<void> => {
  const memberships = await selectMemberships(ctx, userId).select('conversationId').execute();
  const touched = [...memberships, ...(await findTraces(ctx, userId))];
  const conversationIds = [...new Set(touched.map(({ conversationId }) => conversationId))];
  await lockConversations(ctx, conversationIds);

  // Read again now that they are held, since an admin may have removed the account meanwhile.
  const groups = await selectMemberships(ctx, userId)
    .select(['conversationId', 'position'])
    .where('isGroup', '=', true)
    .where((eb) => eb('conversationId', '=', eb.fn.any(eb.val(conversationIds))))
    .execute();
  const positions = new Map(groups.map(({ conversationId, position }) => [conversationId, position]));
  await removeFromGroups(ctx, { actorId: userId, memberId: userId }, positions);
  // Looked for again now that the conversations are held, and with the lines that leaving has added.
  await markRewritten(
    ctx,
    (await findTraces(ctx, userId)).map(({ id }) => id),
  );
  await eraseTraces(ctx, userId);

  await withdrawUnreadMail(ctx, conversationIds);
  await ctx.db
    .updateTable('conversations')
    .set({ pair: sql`id::text` })
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(memberships.map(({ conversationId }) => conversationId)))))
    .where('pair', 'is not', null)
    .execute();
  await ctx.db.deleteFrom('members').where('userId', '=', userId).execute();
  await announce(
    ctx,
    conversationIds.map((conversationId) => ({
      conversationId,
      frame: { type: 'conversation_changed', conversationId },
    })),
  );
  await ctx.db
    .deleteFrom('conversations')
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(conversationIds))))
    .where(
      sql<boolean>`(position = 0 or not exists (select from members where conversation_id = conversations.id))`,
    )
    .execute();
};
