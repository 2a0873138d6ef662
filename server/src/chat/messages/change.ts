import type { Message } from '@student-career/contract/chat/messages';

import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';
import { notify } from '../../platform/notifications/notify';
import { notFound, Refusal } from '../../platform/refusal';
import { discardImage } from '../images';
import { ERASED, rewrite } from '../log';
import { cannotSend, lockMembership } from '../membership';
import { readMessage } from './history';
import { emptyMessage, membersAmong } from './prepare';
import { isReadableBy } from './select';

const ONE_EMOJI = new RegExp(String.raw`^(?:\p{RGI_Emoji}|\p{Extended_Pictographic}\ufe0f?)$`, 'v');

const messageNotFound = notFound('message');

/** Reads a message once its conversation is held, so that changes to it take turns. */
const lockMessage = async (ctx: Context, userId: string, id: string) => {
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
  return { message, canSend: member.canSend };
};

/** Whatever the other side would see is stopped by a block, as a message is. */
const lockForChange = async (ctx: Context, userId: string, id: string): Promise<Message> => {
  const { message, canSend } = await lockMessage(ctx, userId, id);
  if (!canSend) throw cannotSend();
  if (message.deleted) throw new Refusal('CONFLICT', 'That message was deleted.');
  return message;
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
  const message = await lockForChange(ctx, userId, id);
  requireAuthor(message, userId);
  if (!text && !message.imageUrl && !message.listing && !message.interview) throw emptyMessage();
  if (text === message.text) return;
  await rewrite(ctx, message, {
    text,
    mentions: await membersAmong(ctx, message.conversationId, mentions ?? message.mentions),
    editedAt: ctx.now(),
  });
};

export const erase = async (ctx: Context, userId: string, id: string): Promise<void> => {
  const { message } = await lockMessage(ctx, userId, id);
  requireAuthor(message, userId);
  if (message.deleted) return;
  await rewrite(ctx, message, ERASED);
  await discardImage(ctx, message.imageUrl);
};

const withoutReactionOf = (reactions: Message['reactions'], userId: string): Message['reactions'] =>
  reactions
    .map(({ emoji, userIds }) => ({ emoji, userIds: userIds.filter((id) => id !== userId) }))
    .filter(({ userIds }) => userIds.length > 0);

export const react = async (
  ctx: Context,
  userId: string,
  id: string,
  emoji: string | null,
): Promise<void> => {
  if (emoji !== null && !ONE_EMOJI.test(emoji)) throw new Refusal('INVALID_INPUT', 'React with one emoji.');
  const message = await lockForChange(ctx, userId, id);
  if (emoji === (message.reactions.find(({ userIds }) => userIds.includes(userId))?.emoji ?? null)) return;

  const reactions = withoutReactionOf(message.reactions, userId);
  const same = reactions.find((reaction) => reaction.emoji === emoji);
  if (same) same.userIds.push(userId);
  else if (emoji) reactions.push({ emoji, userIds: [userId] });
  await rewrite(ctx, message, { reactions: toJson(reactions) });
};

export const pin = async (ctx: Context, userId: string, id: string, pinned: boolean): Promise<void> => {
  const message = await lockForChange(ctx, userId, id);
  if (message.pinned !== pinned) await rewrite(ctx, message, { pinned });
};

export const pickTime = async (ctx: Context, userId: string, id: string, slot: string): Promise<void> => {
  const message = await lockForChange(ctx, userId, id);
  const { interview, authorId, conversationId } = message;
  if (!interview || !authorId || authorId === userId) {
    throw new Refusal('FORBIDDEN', 'Only the applicant can pick a time.');
  }
  const picked = new Date(slot).toJSON();
  if (picked === interview.picked) return;
  if (!interview.slots.includes(picked)) throw new Refusal('INVALID_INPUT', 'Pick one of the times offered.');
  if (new Date(picked) <= ctx.now()) throw new Refusal('CONFLICT', 'That time has passed. Ask for another.');

  await rewrite(ctx, message, { interview: toJson({ ...interview, picked }) });
  for (const feature of ctx.features) await feature.onInterviewBooked?.(ctx, interview.applicationId);
  const body = `Your applicant ${interview.picked ? 'changed the' : 'picked an'} interview time.`;
  await notify(ctx, [
    { userId: authorId, title: interview.title, body, link: `/conversations/${conversationId}` },
  ]);
};
