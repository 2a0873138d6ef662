// What a frame does to a conversation. Nothing here has effects.
import { MAX_UNREAD_COUNT } from '@student-career/contract/chat/conversations';
import type { Conversation } from '@student-career/contract/chat/conversations';
import type { Receipt, ServerFrame } from '@student-career/contract/chat/frames';
import { isFromBlocked } from '@student-career/contract/chat/rules';
import { messageIn, revised } from './window';

/** `stale` means that the frame does not say enough, and the conversation must be fetched. */
export interface Outcome {
  conversation: Conversation;
  stale: boolean;
}

const plusOne = (count: number, counts: boolean): number =>
  Math.min(count + Number(counts), MAX_UNREAD_COUNT);

const afterEntry = (
  held: Conversation,
  frame: Extract<ServerFrame, { position: number }>,
  userId: string,
): Outcome => {
  if (frame.position <= held.position) return { conversation: held, stale: false };
  const moved = { ...held, position: frame.position };
  const missedSome = frame.position > held.position + 1;
  if (frame.type === 'skipped') return { conversation: moved, stale: missedSome };

  const message = messageIn(frame);
  const isUnread = message.seq > held.readSeq && message.authorId !== userId;

  if (frame.type === 'message_changed') {
    return {
      conversation: { ...moved, lastMessage: held.lastMessage && revised(held.lastMessage, message) },
      stale: missedSome || (isUnread && (message.deleted || message.editedAt !== null)),
    };
  }
  const counts = isUnread && !message.line && !message.deleted && !isFromBlocked(held, message);
  const mentionsUser = counts && message.mentions.includes(userId);
  return {
    conversation: {
      ...moved,
      lastMessage: message,
      activeAt: message.createdAt,
      unread: plusOne(held.unread, counts),
      unreadMentions: plusOne(held.unreadMentions, mentionsUser),
      nextMentionSeq: held.nextMentionSeq ?? (mentionsUser ? message.seq : null),
    },
    stale: missedSome || frame.type === 'line',
  };
};

/** Only the server can count what is left after reading part of the way. */
export const afterReading = (held: Conversation, seq: number): Outcome => {
  if (seq <= held.readSeq) return { conversation: held, stale: false };
  if (held.unread > 0 && seq < (held.lastMessage?.seq ?? 0)) return { conversation: held, stale: true };
  return {
    conversation: { ...held, readSeq: seq, unread: 0, unreadMentions: 0, nextMentionSeq: null },
    stale: false,
  };
};

const afterReceipts = (held: Conversation, receipts: Receipt[]): Conversation => ({
  ...held,
  members: held.members.map((member) => {
    const receipt = receipts.find(({ id }) => id === member.id);
    // One from before the member left and came back no longer holds.
    if (!receipt || receipt.deliveredSeq < member.joinedSeq) return member;
    return {
      ...member,
      deliveredSeq: Math.max(member.deliveredSeq, receipt.deliveredSeq),
      seenSeq: Math.max(member.seenSeq, receipt.seenSeq),
    };
  }),
});

export const afterFrame = (held: Conversation, frame: ServerFrame, userId: string): Outcome => {
  if ('position' in frame) return afterEntry(held, frame, userId);
  if (frame.type === 'read') return afterReading(held, frame.seq);
  if (frame.type === 'receipts') return { conversation: afterReceipts(held, frame.members), stale: false };
  return { conversation: held, stale: frame.type === 'conversation_changed' };
};
