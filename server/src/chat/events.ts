import type { ServerFrame } from '@student-career/contract/chat-frames';

import { publish } from '../platform/bus';
import type { Topic } from '../platform/bus';
import type { Context } from '../platform/context';

/** A position in a log was taken by the message at `seq`: by its arrival, if the two are equal. */
export type LogEntry = [conversationId: string, seq: number, position: number];

/** A frame for one person's devices, or for those of a conversation's members. It holds no message text. */
export type Signal = { frame: ServerFrame } & ({ userId: string } | { conversationId: string });

export type ChatEvent = LogEntry | Signal;

export const chatEvents: Topic<ChatEvent[]> = 'chat';

/** Under the bus's limit. Events are ASCII, so characters are bytes. */
const MAX_PAYLOAD_BYTES = 7500;

/** Tells every process, once the transaction commits. Events arrive in the order of their commits. */
export const announce = async (ctx: Context, events: ChatEvent[]): Promise<void> => {
  let payload: ChatEvent[] = [];
  let bytes = 0;
  for (const event of events) {
    const size = JSON.stringify(event).length + 1;
    if (bytes + size > MAX_PAYLOAD_BYTES) {
      await publish(ctx.db, chatEvents, payload);
      [payload, bytes] = [[], 0];
    }
    payload.push(event);
    bytes += size;
  }
  if (payload.length > 0) await publish(ctx.db, chatEvents, payload);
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
