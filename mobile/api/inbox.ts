import { selectInbox } from '@student-career/chat-sync/select';
import { getConversation } from '@student-career/contract/chat/conversations';
import type { Conversation, InboxFilter } from '@student-career/contract/chat/conversations';
import { useEffect, useMemo } from 'react';

import { chatEngine, useChat } from '@/api/chatEngine';
import type { ReadState } from '@/api/readState';
import type { List } from '@/api/useList';
import { useRead } from '@/api/useRead';

/** One of the engine's lists, in the shape that PagedList draws. */
export const useInbox = (filter: InboxFilter): List<Conversation> => {
  const conversations = useChat((state) => state.conversations);
  const list = useChat((state) => state.lists[filter]);
  const items = useMemo(() => selectInbox(conversations, filter), [conversations, filter]);
  useEffect(() => void chatEngine().loadInbox(filter), [filter]);

  return {
    items,
    data: list?.loaded || undefined,
    error: (list?.error ?? undefined) as ReadState<unknown>['error'],
    savedAt: undefined,
    outdated: false,
    hasMore: !!list?.nextCursor,
    loadMore: () => void chatEngine().loadMoreInbox(filter),
    refresh: () => chatEngine().loadInbox(filter),
  };
};

/** One conversation, kept in step by the engine. */
export const useConversation = (id: string): ReadState<Conversation> => {
  const conversation = useChat((state) => state.conversations[id]);
  // The engine keeps no error for a conversation that it does not hold, so one is asked for here.
  const fallback = useRead(getConversation, conversation ? null : { params: { id } });
  const found = fallback.data !== undefined;
  useEffect(() => void (found && chatEngine().loadConversation(id)), [found, id]);
  return { ...fallback, data: conversation };
};
