import { isBallot, isUpload, withVote } from '@student-career/contract/chat/attachments/kinds';
import { contentColumns } from './content';
import { cancelMeetings } from './meetings/settle';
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
  attached: sql<boolean>`attachments <> '[]' and attachments @> ${toJson([{ options: [{ userIds: [userId] }] }])}
    or id = any(array(select message_id from message_uploads join media using (url) where owner_id = ${userId}))`,
});

const findTraces = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('messages')
    .select(['id', 'conversationId'])
    .where((eb) => eb.or(Object.values(traces(userId)).map((trace) => eb.parens(trace))))
    .execute();

/** Takes the account's uploads, which others may have forwarded, and its votes out of other people's messages. */
const eraseFromAttachments = async (ctx: Context, userId: string): Promise<void> => {
  const uploads = await ctx.db.selectFrom('media').select('url').where('ownerId', '=', userId).execute();
  const ownUrls = new Set(uploads.map(({ url }) => url));
  const messages = await ctx.db
    .selectFrom('messages')
    .select(['id', 'text', 'attachments'])
    .where(traces(userId).attached)
    .execute();
  for (const { id, text, attachments } of messages) {
    const rest = attachments
      .filter((attachment) => !isUpload(attachment) || !ownUrls.has(attachment.url))
      .map((attachment) => (isBallot(attachment) ? withVote(attachment, userId, []) : attachment));
    await ctx.db
      .updateTable('messages')
      .set(contentColumns({ text, attachments: rest }))
      .where('id', '=', id)
      .execute();
  }
};

const eraseTraces = async (ctx: Context, userId: string): Promise<void> => {
  const { written, reacted, named, mentioned } = traces(userId);
  const messages = ctx.db.updateTable('messages');
  const unsigned = { authorId: null, clientId: null };
  await messages
    .set({ ...ERASED, ...unsigned })
    .where(written)
    .where('line', 'is', null)
    .execute();
  await messages.set(unsigned).where(written).execute();
  await eraseFromAttachments(ctx, userId);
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

/** Takes an account's text, uploads, reactions, votes and name out of every conversation, also those that it had left. */
export const forgetChatAccount = async (ctx: Context, userId: string): Promise<void> => {
  const memberships = await selectMemberships(ctx, userId).select('conversationId').execute();
  const touched = [...memberships, ...(await findTraces(ctx, userId))];
  const conversationIds = [...new Set(touched.map(({ conversationId }) => conversationId))];
  await lockConversations(ctx, conversationIds);

  await cancelMeetings(
    ctx,
    sql`conversation_id = any(${conversationIds})
      and (author_id = ${userId} or not (select is_group from conversations where id = conversation_id))`,
  );
  // Read again under the lock, since an admin may have removed the account meanwhile.
  const groups = await selectMemberships(ctx, userId)
    .select(['conversationId', 'position'])
    .where('isGroup', '=', true)
    .where((eb) => eb('conversationId', '=', eb.fn.any(eb.val(conversationIds))))
    .execute();
  const positions = new Map(groups.map(({ conversationId, position }) => [conversationId, position]));
  await removeFromGroups(ctx, { actorId: userId, memberId: userId }, positions);
  // Looked for again under the lock, and with the lines that leaving has added.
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
