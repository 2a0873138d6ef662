import { uploadUrls } from '@student-career/contract/chat/attachments/kinds';
import type { Attachment } from '@student-career/contract/chat/attachments/kinds';
import type { Message } from '@student-career/contract/chat/messages';

import type { Context } from '../../platform/context';
import { notFound, Refusal } from '../../platform/refusal';
import { handlerOf } from '../attachments/kinds';
import { contentColumns } from '../content';
import type { Content } from '../content';
import { ERASED, rewrite } from '../log';
import { cannotSend, lockMembership } from '../membership';
import type { Membership } from '../membership';
import { discardChatUploads } from '../uploads';
import { readMessage } from './history';
import { membersAmong, requireContent } from './prepare';
import { isReadableBy } from './select';

const messageNotFound = notFound('message');

interface Locked {
  message: Message;
  member: Membership;
}

/** Locks the conversation and then reads the message, so that two changes cannot overwrite each other. */
const lockMessage = async (ctx: Context, userId: string, id: string): Promise<Locked> => {
  const { conversationId, seq } = await ctx.db
    .selectFrom('messages')
    .select(['conversationId', 'seq'])
    .where('id', '=', id)
    .where('line', 'is', null)
    .where(isReadableBy(userId))
    .executeTakeFirstOrThrow(messageNotFound);
  const member = await lockMembership(ctx, userId, conversationId);
  const message = await readMessage(ctx, member, seq);
  if (!message) throw messageNotFound();
  return { message, member };
};

/** Whatever the other side would see is stopped by a block, as a message is. */
export const lockForChange = async (ctx: Context, userId: string, id: string): Promise<Locked> => {
  const locked = await lockMessage(ctx, userId, id);
  if (!locked.member.canSend) throw cannotSend();
  if (locked.message.deleted) throw new Refusal('CONFLICT', 'That message was deleted.');
  return locked;
};

/** For a kind of which a message has only one. */
export const replaceAttachment = (
  ctx: Context,
  message: Content & Pick<Message, 'conversationId' | 'seq'>,
  changed: Attachment,
): Promise<void> => {
  const attachments = message.attachments.map((held) => (held.kind === changed.kind ? changed : held));
  return rewrite(ctx, message, contentColumns({ ...message, attachments }));
};

const requireAuthor = (message: Message, userId: string): void => {
  if (message.authorId !== userId) throw new Refusal('FORBIDDEN', 'That is not your message.');
};

export const edit = async (
  ctx: Context,
  userId: string,
  id: string,
  { text, mentions }: { text: string; mentions?: string[] },
): Promise<void> => {
  const { message } = await lockForChange(ctx, userId, id);
  requireAuthor(message, userId);
  if (text === message.text) return;
  await rewrite(ctx, message, {
    ...contentColumns(requireContent({ ...message, text })),
    mentions: await membersAmong(ctx, message.conversationId, mentions ?? message.mentions),
    editedAt: ctx.now(),
  });
};

/** Deletes a message for everyone. Its conversation must be locked. */
export const eraseMessage = async (
  ctx: Context,
  message: Pick<Message, 'conversationId' | 'seq' | 'authorId' | 'attachments'>,
  deletedBy: string | null,
): Promise<void> => {
  await rewrite(ctx, message, ERASED);
  for (const attachment of message.attachments)
    await handlerOf(attachment).onDelete?.(ctx, message, attachment, deletedBy);
  await discardChatUploads(ctx, uploadUrls(message.attachments));
};

export const erase = async (ctx: Context, userId: string, id: string): Promise<void> => {
  const { message } = await lockMessage(ctx, userId, id);
  requireAuthor(message, userId);
  if (!message.deleted) await eraseMessage(ctx, message, userId);
};

/** For a device that does not know whether its message arrived. */
export const withdraw = async (
  ctx: Context,
  authorId: string,
  conversationId: string,
  clientId: string,
): Promise<void> => {
  await lockMembership(ctx, authorId, conversationId);
  const stored = await ctx.db
    .selectFrom('messages')
    .select('id')
    .where((eb) => eb.and({ authorId, conversationId, clientId }))
    .executeTakeFirst();
  if (stored) await erase(ctx, authorId, stored.id);
};

export const pin = async (ctx: Context, userId: string, id: string, pinned: boolean): Promise<void> => {
  const { message } = await lockForChange(ctx, userId, id);
  if (message.pinned !== pinned) await rewrite(ctx, message, { pinned });
};
