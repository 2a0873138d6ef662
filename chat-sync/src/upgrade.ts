// Reads the outbox and the drafts that releases up to 0.2.0 left on a device.
import type { Attachment } from '@student-career/contract/chat/attachments/kinds';
import { attachListing } from '@student-career/contract/chat/attachments/listing';
import type { Message } from '@student-career/contract/chat/messages';
import type { ChatState, Outgoing, PendingMessage } from './types';

type OldPending = Omit<PendingMessage, 'uploaded' | 'mayHaveArrived'> & {
  image?: { uri: string; width: number; height: number };
  imageUrl?: string;
  listing?: Message['listing'];
};

export type StoredPending = PendingMessage | OldPending;
export type StoredDrafts = Record<string, Outgoing | string>;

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
  Object.fromEntries(
    Object.entries(stored).map(([id, draft]) => [id, typeof draft === 'string' ? { text: draft } : draft]),
  );
