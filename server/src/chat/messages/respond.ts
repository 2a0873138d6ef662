// What members add to somebody's message: reactions and votes.
import { isBallot, ofKind, withVote } from '@student-career/contract/chat/attachments/kinds';
import type { Message } from '@student-career/contract/chat/messages';

import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';
import { Refusal } from '../../platform/refusal';
import { handlerOf } from '../attachments/kinds';
import { rewrite } from '../log';
import { lockForChange, replaceAttachment } from './change';

const ONE_EMOJI = new RegExp(String.raw`^(?:\p{RGI_Emoji}|\p{Extended_Pictographic}\ufe0f?)$`, 'v');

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
  const { message } = await lockForChange(ctx, userId, id);
  if (emoji === (message.reactions.find(({ userIds }) => userIds.includes(userId))?.emoji ?? null)) return;

  const reactions = withoutReactionOf(message.reactions, userId);
  const same = reactions.find((reaction) => reaction.emoji === emoji);
  if (same) same.userIds.push(userId);
  else if (emoji) reactions.push({ emoji, userIds: [userId] });
  await rewrite(ctx, message, { reactions: toJson(reactions) });
};

export const vote = async (ctx: Context, userId: string, id: string, chosen: number[]): Promise<void> => {
  const { message } = await lockForChange(ctx, userId, id);
  const ballot = message.attachments.find(isBallot);
  if (!ballot) throw new Refusal('INVALID_INPUT', 'That message has nothing to vote on.');
  if (chosen.some((index) => index >= ballot.options.length)) {
    throw new Refusal('INVALID_INPUT', 'Choose among the options offered.');
  }
  const voted = withVote(ballot, userId, chosen);
  if (voted.options.every((option, index) => option === ballot.options[index])) return;
  handlerOf(ballot).checkVote?.(ballot, [...new Set(chosen)]);
  await replaceAttachment(ctx, message, voted);
};

export const endPoll = async (ctx: Context, userId: string, id: string): Promise<void> => {
  const { message, member } = await lockForChange(ctx, userId, id);
  const [poll] = ofKind(message.attachments, 'poll');
  if (!poll) throw new Refusal('INVALID_INPUT', 'That message has no poll.');
  if (message.authorId !== userId && !member.isAdmin) {
    throw new Refusal('FORBIDDEN', 'Only whoever asked, or an admin, can close a poll.');
  }
  if (!poll.closed) await replaceAttachment(ctx, message, { ...poll, closed: true });
};
