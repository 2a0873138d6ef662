import { object } from 'yup';
import type { InferType } from 'yup';

import { listingSummarySchema } from '../catalogue/listings';
import { endpoint } from '../platform/endpoint';
import { choice, flag, id, instant, integer, listOf, repeated, text, typed } from '../platform/fields';
import { MAX_PAGE_SIZE, pageOf, pageQuery } from '../platform/paging';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_CLIENT_ID_LENGTH = 100;
export const MAX_POSITION = 2 ** 31 - 1;
export const MAX_GROUP_MEMBERS = 50;
export const MAX_INTERVIEW_SLOTS = 5;
export const QUICK_REACTIONS = ['👍', '❤️', '😂', '🎉', '😮', '🙏'] as const;
export const SHARED_KINDS = ['pinned', 'images', 'listings'] as const;
const LINE_EVENTS = [
  'created',
  'added',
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

export const proposalSchema = object({
  /** The application that the interview is for. */
  applicationId: id,
  slots: listOf(instant)
    .min(1, 'Offer at least one time')
    .max(MAX_INTERVIEW_SLOTS, `Offer at most ${MAX_INTERVIEW_SLOTS} times`),
  minutes: integer.label('The length').min(5).max(480),
  /** An address, a phone number or a link to a call. */
  place: typed('The place', 300),
});

/** `title` and `orgName` are the listing's. `picked` is one of `slots`. */
export const interviewSchema = proposalSchema.shape({
  title: text,
  orgName: text,
  picked: instant.nullable(),
});

export const messageSchema = object({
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
  /** With an image, its caption. Empty in a line and in a deleted message. */
  text,
  imageUrl: text.nullable(),
  imageSize: object({ width: integer, height: integer }).nullable(),
  /** Enough to show offline. `listListingCards` has its current state. */
  listing: object({ id, title: text, orgName: text }).nullable(),
  interview: interviewSchema.nullable(),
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

/** It needs text, an image, a listing or an interview. */
export const newMessageSchema = object({
  text: messageText.nullable().optional(),
  /** Your own upload, or an image from one of your conversations. */
  imageUrl: text.max(200).nullable().optional(),
  listingId: id.optional(),
  interview: proposalSchema.optional().default(undefined),
  replyToId: id.optional(),
  /** The members whom the text names with @. They are alerted through a mute. */
  mentions,
  forwarded: flag.optional(),
  /** Chosen by the device. Sending it again stores nothing, and answers with the first message. */
  clientId: text.min(1).max(MAX_CLIENT_ID_LENGTH).nullable().optional(),
});

/** `position` is how far the log had come before the answer was read. `joinedSeq` is where yours starts. */
const standing = { position, joinedSeq: position };

export const historySchema = object({
  items: listOf(messageSchema),
  hasOlder: flag,
  hasNewer: flag,
  ...standing,
});

export const messageHitSchema = object({ message: messageSchema, conversationTitle: text, isGroup: flag });

export type Line = InferType<typeof lineSchema>;
export type Quote = InferType<typeof quoteSchema>;
export type Proposal = InferType<typeof proposalSchema>;
export type Interview = InferType<typeof interviewSchema>;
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
  response: pageOf(messageSchema).shape(standing),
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
  summary: "A conversation's pinned messages, or those with an image or a listing, newest first",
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
  summary: 'Pick one of the proposed times, or another of them',
  body: object({ slot: instant }),
});
