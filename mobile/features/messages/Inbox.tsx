import type { Conversation, InboxFilter } from '@student-career/contract/chat/conversations';
import { router } from 'expo-router';
import { useCallback } from 'react';
import type { ComponentProps, ReactElement } from 'react';

import { useInbox } from '@/api/inbox';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import ConversationRow from '@/features/messages/ConversationRow';
import { openConversation } from '@/features/messages/openConversation';

const EMPTY: Record<InboxFilter, ComponentProps<typeof EmptyState>> = {
  all: {
    icon: 'chatbubbles-outline',
    title: 'No conversations yet',
    message: 'Write to a classmate, or ask an employer about a listing.',
    action: { label: 'Start a conversation', onPress: () => router.push('/messages/new') },
  },
  unread: { icon: 'checkmark-done', title: 'You have read everything' },
  groups: {
    icon: 'people-outline',
    title: 'No groups yet',
    message: 'Practise interviews or compare offers with up to 50 people.',
    action: { label: 'Start a group', onPress: () => router.push('/messages/new-group') },
  },
  requests: {
    icon: 'mail-outline',
    title: 'No requests',
    message: 'Messages from people you do not follow wait here. They cannot see that you have read them.',
  },
  archived: {
    icon: 'archive-outline',
    title: 'Nothing archived',
    message: 'Press and hold a conversation to archive it.',
  },
};

interface InboxProps {
  filter: InboxFilter;
  selectedId?: string;
  onOpen?: (id: string) => void;
}

const Inbox = ({ filter, selectedId, onOpen = openConversation }: InboxProps): ReactElement => {
  const drawRow = useCallback(
    (conversation: Conversation) => (
      <ConversationRow
        conversation={conversation}
        selected={conversation.id === selectedId}
        onOpen={onOpen}
      />
    ),
    [selectedId, onOpen],
  );
  return <PagedList list={useInbox(filter)} renderItem={drawRow} empty={<EmptyState {...EMPTY[filter]} />} />;
};

export default Inbox;
