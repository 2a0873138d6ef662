import type { Conversation } from '@student-career/contract/chat/conversations';
import { fold } from '@student-career/contract/platform/fold';

import { useConversationSearch } from '@/api/conversations';
import { useInbox } from '@/api/inbox';
import type { List } from '@/api/useList';

/** The conversations that can be sent to. Until the server answers, and offline, they are those on the device. */
export const useRecipients = (query: string): List<Conversation> => {
  const inbox = useInbox('all');
  const found = useConversationSearch(query);
  const held = { ...inbox, items: inbox.items.filter(({ title }) => fold(title).includes(fold(query))) };
  const list = query && found.data && !found.error ? found : held;
  return { ...list, items: list.items.filter(({ canSend }) => canSend) };
};
