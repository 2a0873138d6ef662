import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import type { ErrorBody } from '../platform/errors';
import { choice, id, text } from '../platform/fields';
import type { Member } from './conversations';
import { newMessageSchema, position } from './messages';
import type { Message } from './messages';

export const CHAT_PATH = '/chat';

export const createSocketTicket = endpoint({
  method: 'POST',
  path: '/socket-tickets',
  summary: 'A ticket that opens `/chat?token=` once, within 30 seconds, in place of the session token',
  response: object({ ticket: text }),
});

/** A device repeats `typing` this often. Others show it for twice as long. */
export const TYPING_INTERVAL_MS = 3000;

/** The close code of a socket whose session has ended. */
export const SESSION_ENDED = 4401;

export const CLIENT_FRAMES = {
  send: newMessageSchema.shape({ type: choice(['send']), conversationId: id }),
  typing: object({ type: choice(['typing']), conversationId: id }),
  delivered: object({ type: choice(['delivered']), conversationId: id, seq: position }),
  read: object({ type: choice(['read']), conversationId: id, seq: position }),
  ping: object({ type: choice(['ping']) }),
};

export type ClientFrame = InferType<(typeof CLIENT_FRAMES)[keyof typeof CLIENT_FRAMES]>;

/** One entry of a conversation's log. Positions count up by one, so a gap shows that something was missed. */
export type LogFrame = Message & { type: 'message' | 'line' | 'message_changed'; position: number };

export type Receipt = Pick<Member, 'id' | 'deliveredSeq' | 'seenSeq'>;

export type ServerFrame =
  | LogFrame
  /** This position changed a message from before you joined. */
  | { type: 'skipped'; conversationId: string; position: number }
  | { type: 'member_added'; conversationId: string; userId: string; addedBy: string | null }
  /** You left or were removed. Nothing more of the conversation follows. */
  | { type: 'removed'; conversationId: string }
  /** Something outside the log changed, such as your settings or a block. Fetch the conversation again. */
  | { type: 'conversation_changed'; conversationId: string }
  /** You have read this far, on one of your devices. */
  | { type: 'read'; conversationId: string; seq: number }
  | { type: 'receipts'; conversationId: string; members: Receipt[] }
  | { type: 'typing'; conversationId: string; userId: string }
  /** The notification inbox has something new. */
  | { type: 'notified' }
  /** The server may have missed frames for you. Catch up as after a reconnection. */
  | { type: 'resync' }
  | { type: 'pong' }
  | (ErrorBody & { type: 'error'; clientId: string | null });
