import { attachmentRequestSchema, attachmentSchema } from './attachments/kinds';
import { shorthandRequestSchema, shorthandSchema } from './attachments/shorthand';
import { object } from 'yup';
import type { InferType } from 'yup';

import { listingSummarySchema } from '../catalogue/listings';
import { endpoint } from '../platform/endpoint';
import { choice, flag, id, instant, integer, listOf, repeated, text, typed } from '../platform/fields';
import { MAX_PAGE_SIZE, pageOf, pageQuery } from '../platform/paging';

export const MAX_MESSAGE_LENGTH = 4000;
const MAX_CLIENT_ID_LENGTH = 100;
const MAX_POSITION = 2 ** 31 - 1;
export const MAX_GROUP_MEMBERS = 50;
const MAX_ATTACHMENTS = 15;
export const QUICK_REACTIONS = ['👍', '❤️', '😂', '🎉', '😮', '🙏'] as const;
export const SHARED_KINDS = ['pinned', 'images', 'files', 'links', 'listings'] as const;
const LINE_EVENTS = [
  'created',
  'added',
  'joined',
  'removed',
  'left',
  'renamed',
  'picture',
  'promoted',
  'demoted',
] as const;

/** A place in a conversation's log. The first entry has 1. */
export const position = integer.min(0).max(MAX_POSITION);

/** A change to a group, shown between the messages. The message's author made it. */
export const lineSchema = object({
  event: choice(LINE_EVENTS),
  people: listOf(object({ id, name: text })),
  /** The group's name, for `created` and `renamed`. */
  name: text.nullable(),
});

export const quoteSchema = object({
  id,
  seq: position,
  authorId: id.nullable(),
  authorName: text,
  preview: text,
});

export const messageSchema = shorthandSchema.shape({
  id,
  conversationId: id,
  /** Where it stands in the thread. It never changes. */
  seq: position,
  /** The position of its latest change. Of two copies, the higher is the newer. */
  version: position,
  /** Null once the account is deleted. */
  authorId: id.nullable(),
  authorName: text,
  authorAvatarUrl: text.nullable(),
  clientId: text.nullable(),
  /** Empty in a line and in a deleted message. */
  text,
  attachments: listOf(attachmentSchema),
  line: lineSchema.nullable(),
  /** Null too where the original was sent before you joined. */
  replyTo: quoteSchema.nullable(),
  mentions: listOf(id),
  reactions: listOf(object({ emoji: text, userIds: listOf(id) })),
  forwarded: flag,
  pinned: flag,
  deleted: flag,
  editedAt: instant.nullable(),
  createdAt: instant,
});

const messageText = typed('A message', MAX_MESSAGE_LENGTH);
const mentions = listOf(id).max(MAX_GROUP_MEMBERS).optional();

/** It needs text or an attachment. An attachment's `url` is your own upload, or one from a message that you can read. */
export const newMessageSchema = shorthandRequestSchema.shape({
  text: messageText.nullable().optional(),
  attachments: listOf(attachmentRequestSchema).max(MAX_ATTACHMENTS).optional(),
  replyToId: id.optional(),
  /** The members whom the text names with @. They are alerted through a mute. */
  mentions,
  forwarded: flag.optional(),
  /** Chosen by the device. Sending it again stores nothing, and answers with the first message. */
  clientId: text.min(1).max(MAX_CLIENT_ID_LENGTH).nullable().optional(),
});

/** `position` is how far the log had come before the answer was read. `joinedSeq` is where yours starts. */
const logRange = { position, joinedSeq: position };

export const historySchema = object({
  items: listOf(messageSchema),
  hasOlder: flag,
  hasNewer: flag,
  ...logRange,
});

export const messageHitSchema = object({ message: messageSchema, conversationTitle: text, isGroup: flag });

export type Line = InferType<typeof lineSchema>;
export type Quote = InferType<typeof quoteSchema>;
export type Message = InferType<typeof messageSchema>;
export type NewMessage = InferType<typeof newMessageSchema>;
export type History = InferType<typeof historySchema>;
export type MessageHit = InferType<typeof messageHitSchema>;
export type SharedKind = (typeof SHARED_KINDS)[number];

export const listMessages = endpoint({
  method: 'GET',
  path: '/conversations/:id/messages',
  summary:
    'Messages after a position, oldest first. With `changes`, lines and changed messages too, in log order',
  query: pageQuery.shape({
    after: position.default(0),
    changes: flag.default(false),
    limit: integer.min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
  }),
  response: pageOf(messageSchema).shape(logRange),
});

export const getHistory = endpoint({
  method: 'GET',
  path: '/conversations/:id/history',
  summary: 'A stretch of a thread, oldest first: before, after or around a `seq`, or else its end',
  query: object({
    before: position.optional(),
    after: position.optional(),
    around: position.optional(),
    limit: integer.min(2).max(MAX_PAGE_SIZE).default(40),
  }),
  response: historySchema,
});

export const listShared = endpoint({
  method: 'GET',
  path: '/conversations/:id/shared',
  summary:
    "A conversation's pinned messages, or those with an image, a file, a link or a listing, newest first",
  query: pageQuery.shape({ kind: choice(SHARED_KINDS) }),
  response: pageOf(messageSchema),
});

export const searchMessages = endpoint({
  method: 'GET',
  path: '/messages',
  summary: 'Your messages that have words starting as those of `q` do, newest first',
  query: pageQuery.shape({ q: typed('The search', 100).default(''), conversationId: id.optional() }),
  response: pageOf(messageHitSchema),
});

export const listListingCards = endpoint({
  method: 'GET',
  path: '/listing-cards',
  summary: 'The current state of listings that were shared in messages',
  query: object({ id: repeated(id) }),
  response: pageOf(listingSummarySchema),
});

export const sendMessage = endpoint({
  method: 'POST',
  path: '/conversations/:id/messages',
  summary: "Send a message, as the socket's `send` frame does",
  body: newMessageSchema,
  response: messageSchema,
});

export const editMessage = endpoint({
  method: 'PATCH',
  path: '/messages/:id',
  summary: 'Change the text of your message',
  body: object({ text: messageText, mentions }),
});

export const deleteMessage = endpoint({
  method: 'DELETE',
  path: '/messages/:id',
  summary: 'Delete your message for everyone',
});

export const withdrawMessage = endpoint({
  method: 'DELETE',
  path: '/conversations/:id/outbox/:clientId',
  summary: 'Delete the message that you sent under this `clientId`, if it was stored',
});

export const voteOnMessage = endpoint({
  method: 'PUT',
  path: '/messages/:id/vote',
  summary: 'Replace your vote with these options of a poll or times of a meeting, counted from 0',
  body: object({ options: listOf(integer.min(0)).max(100) }),
});

export const reactToMessage = endpoint({
  method: 'PUT',
  path: '/messages/:id/reaction',
  summary: 'Set your one reaction to a message. Null takes it back',
  body: object({ emoji: text.max(32).nullable() }),
});

export const pinMessage = endpoint({
  method: 'PUT',
  path: '/messages/:id/pin',
  summary: 'Pin or unpin a message for everyone',
  body: object({ pinned: flag }),
});

export const pickInterviewTime = endpoint({
  method: 'PUT',
  path: '/messages/:id/interview',
  summary: 'The same as `PUT /messages/:id/meeting`',
  body: object({ slot: instant }),
});
