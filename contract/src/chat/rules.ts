import { inWords } from '../platform/words';
import type { Attention, Conversation, InboxFilter, Member } from './conversations';
import type { Line, Message, Quote } from './messages';

export const DELETED_USER = 'Deleted user';

const PREVIEW_LENGTH = 120;

export type Previewable = Pick<Message, 'text' | 'imageUrl' | 'listing' | 'interview' | 'deleted'>;

/** A message in a few words, for the inbox, a quote or an alert. Lines have `describeLine`. */
export const previewOf = ({ text, imageUrl, listing, interview, deleted }: Previewable): string => {
  if (deleted) return 'Message deleted';
  if (text) return [...text.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('');
  if (imageUrl) return 'Photo';
  return interview ? 'Interview times' : (listing?.title ?? 'No longer available');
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
    removed: `${actor} removed ${whom}`,
    left: `${actor} left`,
    renamed: `${actor} renamed the group to “${name}”`,
    picture: `${actor} changed the group's picture`,
    promoted: `${subject} now an admin`,
    demoted: `${subject} no longer an admin`,
  }[event];
};

type Standing = Pick<
  Conversation,
  'id' | 'isGroup' | 'accepted' | 'muted' | 'archived' | 'markedUnread' | 'unread' | 'unreadMentions'
>;

/** A group from a stranger is not one: it shows in the inbox at once. */
const isRequest = ({ isGroup, accepted }: Standing): boolean => !isGroup && !accepted;

export const attentionOf = (conversation: Standing): Attention => {
  const { id, accepted, muted, archived, markedUnread, unread, unreadMentions } = conversation;
  const alerting = muted ? unreadMentions : archived ? 0 : unread;
  return {
    id,
    badge: accepted ? Math.max(alerting, markedUnread && !archived ? 1 : 0) : 0,
    isRequest: isRequest(conversation) && !archived,
  };
};

export const belongsIn = (filter: InboxFilter, conversation: Standing): boolean => {
  if (conversation.archived) return filter === 'archived';
  if (isRequest(conversation)) return filter === 'requests';
  if (filter === 'unread') return conversation.unread > 0 || conversation.markedUnread;
  return filter === 'all' || (filter === 'groups' && conversation.isGroup);
};

/** The other person in a direct conversation, unless their account is gone. */
export const peerOf = ({ isGroup, members }: Conversation, viewerId: string): Member | undefined =>
  isGroup ? undefined : members.find((member) => member.id !== viewerId);

export interface Delivery {
  state: 'sent' | 'delivered' | 'seen';
  seenBy: Member[];
  /** Those who have it and have not been seen to read it. */
  deliveredTo: Member[];
}

export const deliveryOf = ({ members }: Conversation, { seq, authorId }: Message): Delivery => {
  const readers = members.filter((member) => member.id !== authorId && member.joinedSeq <= seq);
  const seenBy = readers.filter((member) => member.seenSeq >= seq);
  const deliveredTo = readers.filter((member) => member.seenSeq < seq && member.deliveredSeq >= seq);
  const state = seenBy.length > 0 ? 'seen' : deliveredTo.length > 0 ? 'delivered' : 'sent';
  return { state, seenBy, deliveredTo };
};
