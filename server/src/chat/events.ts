import type { ServerFrame } from '@student-career/contract/chat/frames';
import type { Message } from '@student-career/contract/chat/messages';

import { MAX_PAYLOAD_BYTES, publishing, toNotices } from '../platform/bus';
import type { Topic } from '../platform/bus';
import type { Context } from '../platform/context';
import type { NewEntry } from './log';

/** All that it takes to deliver a new message without reading it back. */
export type MessageCopy = NewEntry &
  Pick<Message, 'id' | 'createdAt' | 'authorName' | 'authorAvatarUrl'> & { rosterVersion: number };

/** A position in a log was taken by the message at `seq`: by its arrival, if the two are equal. */
export type LogEntry = [conversationId: string, seq: number, position: number, copy?: MessageCopy];

/** A frame for one person's devices, or for those of a conversation's members. It holds no message text. */
export type Signal = { frame: ServerFrame } & (
  { userId: string } | { conversationId: string; rosterVersion?: number }
);

export type ChatEvent = LogEntry | Signal;

export const chatEvents: Topic<ChatEvent[]> = 'chat';

export const isEntry = (event: ChatEvent): event is LogEntry => Array.isArray(event);

/** Packs events into as few notices as hold them. */
const noticesOf = (events: ChatEvent[]): string => {
  const payloads: ChatEvent[][] = [];
  let room = 0;
  for (const event of events) {
    const size = Buffer.byteLength(JSON.stringify(event)) + 1;
    if (size > room) {
      payloads.push([]);
      room = MAX_PAYLOAD_BYTES;
    }
    payloads.at(-1)?.push(event);
    room -= size;
  }
  return toNotices(chatEvents, payloads);
};

/** Tells every process, once the transaction commits. Events arrive in the order of their commits. */
export const announce = async (ctx: Context, events: ChatEvent[]): Promise<void> => {
  if (events.length > 0) await publishing(noticesOf(events)).execute(ctx.db);
};

export const changedFor = ({
  userId,
  conversationId,
}: {
  userId: string;
  conversationId: string;
}): Signal => ({
  userId,
  frame: { type: 'conversation_changed', conversationId },
});
