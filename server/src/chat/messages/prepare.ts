import { isBallot, rulesOf } from '@student-career/contract/chat/attachments/kinds';
import type { Attachment, AttachmentRequest } from '@student-career/contract/chat/attachments/kinds';
import { fromShorthand } from '@student-career/contract/chat/attachments/shorthand';
import type { NewMessage } from '@student-career/contract/chat/messages';
import { isEmpty } from '@student-career/contract/chat/rules';

import type { Context } from '../../platform/context';
import { notFound, Refusal } from '../../platform/refusal';
import type { Sender } from '../attachments/handler';
import { handlerOf } from '../attachments/kinds';
import { storedContent } from '../content';
import type { Content } from '../content';
import type { EntryFields } from '../log';
import { isReadableBy } from './select';

export type PreparedMessage = Sender & EntryFields;

const prepareAttachments = async (
  ctx: Context,
  sender: Sender,
  requests: AttachmentRequest[],
): Promise<Attachment[]> => {
  const attachments: Attachment[] = [];
  for (const request of requests) {
    const { maxPerMessage } = rulesOf(request);
    if (requests.filter(({ kind }) => kind === request.kind).length > maxPerMessage) {
      throw new Refusal(
        'INVALID_INPUT',
        `A message can have at most ${maxPerMessage} of kind ${request.kind}.`,
      );
    }
    attachments.push(await handlerOf(request).prepare(ctx, sender, request));
  }
  if (attachments.filter(isBallot).length > 1) {
    throw new Refusal('INVALID_INPUT', 'A message can have only one thing to vote on.');
  }
  return attachments;
};

const findOriginal = async (
  ctx: Context,
  { conversationId, authorId }: Sender,
  id: string,
): Promise<number> => {
  const { seq } = await ctx.db
    .selectFrom('messages')
    .select('seq')
    .where((eb) => eb.and({ id, conversationId }))
    .where('line', 'is', null)
    .where(isReadableBy(authorId))
    .executeTakeFirstOrThrow(notFound('message'));
  return seq;
};

export const membersAmong = async (
  ctx: Context,
  conversationId: string,
  ids: string[] = [],
): Promise<string[]> => {
  if (ids.length === 0) return [];
  const members = await ctx.db
    .selectFrom('members')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('userId', 'in', ids)
    .execute();
  return members.map((member) => member.userId);
};

export const requireContent = (content: Content): Content => {
  if (isEmpty(content)) throw new Refusal('INVALID_INPUT', 'Write a message first.');
  return content;
};

/** Checks what a message refers to. Plain text needs no query. Membership is checked when it is stored. */
export const prepareMessage = async (
  ctx: Context,
  sender: Sender,
  given: NewMessage,
): Promise<PreparedMessage> => {
  const { text, replyToId, clientId, forwarded } = given;
  const attachments = await prepareAttachments(ctx, sender, [
    ...fromShorthand(given),
    ...(given.attachments ?? []),
  ]);
  return {
    conversationId: sender.conversationId,
    authorId: sender.authorId,
    clientId,
    forwarded,
    ...storedContent(requireContent({ text: text ?? '', attachments })),
    mentions: await membersAmong(ctx, sender.conversationId, given.mentions),
    ...(replyToId && { replyToSeq: await findOriginal(ctx, sender, replyToId) }),
  };
};
