import { attachListing } from '@student-career/contract/chat/attachments/listing';
import { previewOf } from '@student-career/contract/chat/rules';
import { useLocalSearchParams } from 'expo-router';

import { chatEngine, useChat } from '@/api/chatEngine';
import { useListing } from '@/api/listings';

interface Shared {
  /** What is being sent, in a few words. */
  summary: string;
  sendTo: (conversationIds: string[]) => void;
}

/** What the route asks to share: `listing`, or `message` from the open thread `from`. */
export const useShared = (): Shared | undefined => {
  const params = useLocalSearchParams<{ listing?: string; from?: string; message?: string }>();
  const listing = useListing(params.listing).data;
  const message = useChat(({ threads }) =>
    threads[params.from ?? '']?.messages.find(({ id }) => id === params.message),
  );

  if (message) return { summary: previewOf(message), sendTo: (ids) => chatEngine().forward(message, ids) };
  if (!listing) return undefined;
  return {
    summary: listing.title,
    sendTo: (ids) => ids.forEach((id) => chatEngine().send(id, { attachments: [attachListing(listing)] })),
  };
};
