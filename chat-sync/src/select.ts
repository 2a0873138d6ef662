import type { Attention, Conversation, InboxFilter } from '@student-career/contract/chat/conversations';
import { attentionOf, belongsIn } from '@student-career/contract/chat/rules';
import type { ChatState } from './types';

const descending = (a: string, b: string): number => Number(a < b) - Number(a > b);

/** The server's order. */
export const byInboxOrder = (a: Conversation, b: Conversation): number =>
  Number(b.pinned) - Number(a.pinned) || descending(a.activeAt + a.id, b.activeAt + b.id);

/** A new array each time, so memoise it on `state.conversations`. */
export const selectInbox = (conversations: ChatState['conversations'], filter: InboxFilter): Conversation[] =>
  Object.values(conversations)
    .filter((conversation) => belongsIn(filter, conversation))
    .sort(byInboxOrder);

const allAttention = ({ conversations, attention }: ChatState): Attention[] => [
  ...Object.values(conversations).map(attentionOf),
  ...attention.filter(({ id }) => !conversations[id]),
];

export const selectBadge = (state: ChatState): number =>
  allAttention(state).reduce((sum, { badge }) => sum + badge, 0);

export const selectRequestCount = (state: ChatState): number =>
  allAttention(state).filter(({ isRequest }) => isRequest).length;
