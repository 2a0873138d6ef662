import { ofKind, rulesOf } from './attachments/kinds';
import { inWords } from '../platform/words';
import type { Attention, Conversation, InboxFilter, Member, SharedApplication } from './conversations';
import { withoutMarks } from './formatting';
import type { Line, Message, Quote } from './messages';

export const DELETED_USER = 'Deleted user';

const PREVIEW_LENGTH = 120;

export type Previewable = Pick<Message, 'text' | 'attachments' | 'deleted'>;

export const isEmpty = ({ text, attachments }: { text: string; attachments: unknown[] }): boolean =>
  text === '' && attachments.length === 0;

/** A message in a few words, for the inbox, a quote or an alert. Lines have `describeLine`. */
export const previewOf = ({ text, attachments, deleted }: Previewable): string => {
  if (deleted) return 'Message deleted';
  const [first] = attachments;
  const words =
    withoutMarks(text.slice(0, 4 * PREVIEW_LENGTH)).trim() ||
    text ||
    (first && rulesOf(first).preview(first, ofKind(attachments, first.kind).length));
  return words ? [...words.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('') : 'No longer available';
};

export const quoteOf = (message: Previewable & Omit<Quote, 'preview'>): Quote => ({
  id: message.id,
  seq: message.seq,
  authorId: message.authorId,
  authorName: message.authorName,
  preview: previewOf(message),
});

/** "Mei added you and Ravi". */
export const describeLine = (
  { authorId, authorName }: Pick<Message, 'authorId' | 'authorName'>,
  { event, people, name }: Line,
  viewerId: string,
): string => {
  const actor = authorId === viewerId ? 'You' : authorName;
  const whom = inWords(people.map((person) => (person.id === viewerId ? 'you' : person.name)));
  const subject = whom === 'you' ? 'You are' : `${whom} is`;
  return {
    created: `${actor} created the group “${name}”`,
    added: `${actor} added ${whom}`,
    joined: `${actor} joined`,
    removed: `${actor} removed ${whom}`,
    left: `${actor} left`,
    renamed: `${actor} renamed the group to “${name}”`,
    picture: `${actor} changed the group's picture`,
    promoted: `${subject} now an admin`,
    demoted: `${subject} no longer an admin`,
  }[event];
};

export type InboxState = Pick<
  Conversation,
  | 'id'
  | 'isGroup'
  | 'accepted'
  | 'canSend'
  | 'muted'
  | 'archived'
  | 'markedUnread'
  | 'unread'
  | 'unreadMentions'
>;

/** A group from a stranger is no request: it shows in the inbox at once. A request ends with a block or its sender's account. */
const isRequest = ({ isGroup, accepted, canSend }: InboxState): boolean => !isGroup && !accepted && canSend;

export const attentionOf = (conversation: InboxState): Attention => {
  const { id, accepted, muted, archived, markedUnread, unread, unreadMentions } = conversation;
  return {
    id,
    badge: accepted && !archived ? Math.max(muted ? unreadMentions : unread, Number(markedUnread)) : 0,
    isRequest: isRequest(conversation) && !archived,
  };
};

export const belongsIn = (filter: InboxFilter, conversation: InboxState): boolean => {
  const { archived, isGroup, accepted, unread, markedUnread } = conversation;
  if (archived) return filter === 'archived';
  if (!isGroup && !accepted) return filter === 'requests' && isRequest(conversation);
  if (filter === 'unread') return unread > 0 || markedUnread;
  return filter === 'all' || (filter === 'groups' && isGroup);
};

/** Whether a message is folded away for the viewer, and so raises no alert, badge or mention. */
export const isFromBlocked = (
  { blockedIds }: Pick<Conversation, 'blockedIds'>,
  { authorId, line }: Pick<Message, 'authorId' | 'line'>,
): boolean => !line && authorId !== null && blockedIds.includes(authorId);

/** The other person in a direct conversation, unless their account is gone. */
export const peerOf = ({ isGroup, members }: Conversation, viewerId: string): Member | undefined =>
  isGroup ? undefined : members.find((member) => member.id !== viewerId);

export interface Delivery {
  state: 'sent' | 'delivered' | 'seen';
  /** With those who have since left. */
  seenCount: number;
  seenBy: Member[];
  /** Those who have it and have not been seen to read it. */
  deliveredTo: Member[];
}

export const deliveryOf = (
  { members, formerMembers }: Conversation,
  { seq, authorId }: Message,
): Delivery => {
  const readers = members.filter((member) => member.id !== authorId && member.joinedSeq <= seq);
  const everyone = [...readers, ...formerMembers.filter(({ joinedSeq }) => joinedSeq <= seq)];
  const seenCount = everyone.filter(({ seenSeq }) => seenSeq >= seq).length;
  const isDelivered = everyone.some(({ deliveredSeq }) => deliveredSeq >= seq);
  return {
    state: seenCount > 0 ? 'seen' : isDelivered ? 'delivered' : 'sent',
    seenCount,
    seenBy: readers.filter(({ seenSeq }) => seenSeq >= seq),
    deliveredTo: readers.filter(({ seenSeq, deliveredSeq }) => seenSeq < seq && deliveredSeq >= seq),
  };
};

/** Whether an application can still lead to an interview. */
export const isLiveApplication = ({ status }: Pick<SharedApplication, 'status'>): boolean =>
  status !== 'withdrawn' && status !== 'rejected';
