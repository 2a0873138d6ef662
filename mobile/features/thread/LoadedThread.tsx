import type { Thread } from '@student-career/chat-sync/types';
import type { Conversation } from '@student-career/contract/chat/conversations';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useMe } from '@/api/account';
import { useChat } from '@/api/chatEngine';
import Screen from '@/common/frame/Screen';
import Overlays from '@/features/thread/actions/Overlays';
import { LiveListings, useLiveListings } from '@/features/thread/bubble/liveListings';
import Composer from '@/features/thread/composer/Composer';
import SendingStopped from '@/features/thread/composer/SendingStopped';
import MessageList from '@/features/thread/list/MessageList';
import { buildRows } from '@/features/thread/list/rows';
import { useDestination } from '@/features/thread/list/useDestination';
import PinnedBar from '@/features/thread/PinnedBar';
import RequestBanner from '@/features/thread/RequestBanner';
import SharedApplications from '@/features/thread/SharedApplications';
import { ThreadContext } from '@/features/thread/threadContext';
import type { Overlay, Subject } from '@/features/thread/threadContext';
import ThreadHeader from '@/features/thread/ThreadHeader';

interface LoadedThreadProps {
  conversation: Conversation;
  thread: Thread;
  jumpToSeq?: number;
  aboutListingId?: string;
  onLeave: () => void;
}

const LoadedThread = (props: LoadedThreadProps): ReactElement => {
  const { conversation, thread, jumpToSeq, aboutListingId, onLeave } = props;
  const { id: conversationId, isGroup } = conversation;
  const viewerId = useMe().id;
  const outbox = useChat((state) => state.outbox);
  const [overlay, show] = useState<Overlay | null>(null);
  const [subject, compose] = useState<Subject | null>(null);
  const { destination, reveal } = useDestination(conversationId, jumpToSeq);

  const scope = useMemo(
    () => ({ conversationId, viewerId, isGroup, show, compose, reveal }),
    [conversationId, viewerId, isGroup, reveal],
  );
  const rows = useMemo(() => {
    const unsent = outbox.filter((pending) => pending.conversationId === conversationId);
    return buildRows(thread, unsent, viewerId);
  }, [thread, outbox, conversationId, viewerId]);
  const listings = useLiveListings(rows, aboutListingId);

  return (
    <ThreadContext value={scope}>
      <LiveListings value={listings}>
        <Screen header={<ThreadHeader conversation={conversation} onLeave={onLeave} />}>
          <SharedApplications applications={conversation.applications} />
          <PinnedBar />
          <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
            <MessageList rows={rows} thread={thread} destination={destination} />
            {!conversation.accepted && conversation.canSend && (
              <RequestBanner conversation={conversation} onLeave={onLeave} />
            )}
            {conversation.canSend ? (
              <Composer conversation={conversation} subject={subject} aboutListingId={aboutListingId} />
            ) : (
              <SendingStopped conversation={conversation} />
            )}
          </KeyboardAvoidingView>
        </Screen>
        {overlay && <Overlays overlay={overlay} rows={rows} conversation={conversation} />}
      </LiveListings>
    </ThreadContext>
  );
};

export default LoadedThread;
