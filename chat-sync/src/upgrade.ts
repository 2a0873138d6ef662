// Reads the outbox, drafts and cached conversations that releases up to 0.2.0 left on a device.
import type { Attachment } from '@student-career/contract/chat/attachments/kinds';
import { attachListing } from '@student-career/contract/chat/attachments/listing';
import { newMeeting } from '@student-career/contract/chat/attachments/meeting';
import type { Conversation } from '@student-career/contract/chat/conversations';
import type { Message } from '@student-career/contract/chat/messages';

import type { ChatState, Outgoing, PendingMessage } from './types';

type OldPending = Omit<PendingMessage, 'uploaded' | 'mayHaveArrived'> & {
  image?: { uri: string; width: number; height: number };
  imageUrl?: string;
  listing?: Message['listing'];
};

export type StoredPending = PendingMessage | OldPending;
export type StoredDrafts = Record<string, Outgoing | string>;

const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To): Record<string, To> =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

export const upgradePending = (stored: StoredPending): PendingMessage => {
  if ('uploaded' in stored) return stored;
  const { image, imageUrl, listing, ...rest } = stored;
  const attachments: Attachment[] = [];
  const url = imageUrl ?? image?.uri;
  if (url)
    attachments.push({ kind: 'image', url, width: image?.width ?? null, height: image?.height ?? null });
  if (listing) attachments.push(attachListing(listing));
  return { ...rest, attachments, uploaded: {}, mayHaveArrived: true };
};

export const upgradeDrafts = (stored: StoredDrafts = {}): ChatState['drafts'] =>
  mapValues(stored, (draft) => (typeof draft === 'string' ? { text: draft } : draft));

const upgradeMessage = (message: Omit<Message, 'attachments'>): Message => {
  const { imageUrl, imageSize, listing, interview } = message;
  const attachments: Attachment[] = [];
  if (imageUrl) attachments.push({ kind: 'image', url: imageUrl, width: null, height: null, ...imageSize });
  if (listing) attachments.push(attachListing(listing));
  if (interview) {
    const { applicationId: id, orgName, title, picked } = interview;
    attachments.push({ ...newMeeting(interview, { title, application: { id, orgName } }), picked });
  }
  return { ...message, attachments, file: null, poll: null };
};

const upgradeConversation = (stored: Conversation): Conversation => ({
  ...stored,
  mutedUntil: null,
  formerMembers: [],
  blockedIds: [],
  nextMentionSeq: null,
  lastMessage: stored.lastMessage && upgradeMessage(stored.lastMessage),
});

export const upgradeCache = <Cache extends Pick<ChatState, 'conversations' | 'threads'>>(
  stored: Cache,
): Cache => ({
  ...stored,
  conversations: mapValues(stored.conversations, upgradeConversation),
  threads: mapValues(stored.threads, (thread) => ({
    ...thread,
    messages: thread.messages.map(upgradeMessage),
  })),
});
