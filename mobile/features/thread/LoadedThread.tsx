import type { Thread } from '@student-career/chat-sync/types';
import type { Conversation } from '@student-career/contract/chat/conversations';
import { quoteOf } from '@student-career/contract/chat/rules';
import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useMe } from '@/api/account';
import { chatEngine, useChat } from '@/api/chatEngine';
import { useStarredIds } from '@/api/messages';
import Screen from '@/common/frame/Screen';
import ErrorState from '@/common/states/ErrorState';
import Skeleton from '@/common/states/Skeleton';
import AdminBar from '@/features/groups/AdminBar';
import Overlays from '@/features/thread/actions/Overlays';
import { LiveListings, useLiveListings } from '@/features/thread/attachments/liveListings';
import Composer from '@/features/thread/composer/Composer';
import SendingStopped from '@/features/thread/composer/SendingStopped';
import MessageList from '@/features/thread/list/MessageList';
import { buildRows } from '@/features/thread/list/rows';
import { useDestination } from '@/features/thread/list/useDestination';
import PinnedBar from '@/features/thread/PinnedBar';
import RequestBanner from '@/features/thread/RequestBanner';
import SharedApplications from '@/features/thread/SharedApplications';
import { StarredIds } from '@/features/thread/stars';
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
  const [subject, setSubject] = useState<Subject | null>(null);
  const { destination, reveal } = useDestination(conversationId, jumpToSeq);

  const compose = useCallback(
    (next: Subject | null) => {
      if (next?.kind === 'reply') chatEngine().setDraft(conversationId, { replyTo: quoteOf(next.message) });
      setSubject(next);
    },
    [conversationId],
  );
  const scope = useMemo(
    () => ({ conversationId, viewerId, isGroup, show, compose, reveal }),
    [conversationId, viewerId, isGroup, compose, reveal],
  );
  const rows = useMemo(() => {
    const unsent = outbox.filter(
      (pending) => pending.conversationId === conversationId && pending.state !== 'withdrawn',
    );
    return buildRows(thread, unsent, viewerId);
  }, [thread, outbox, conversationId, viewerId]);
  const listings = useLiveListings(rows, aboutListingId);
  const starredIds = useStarredIds(conversationId);

  return (
    <ThreadContext value={scope}>
      <LiveListings value={listings}>
        <StarredIds value={starredIds}>
          <Screen header={<ThreadHeader conversation={conversation} onLeave={onLeave} />}>
            <SharedApplications applications={conversation.applications} />
            {isGroup && <AdminBar conversation={conversation} />}
            <PinnedBar />
            <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
              {!thread.loaded && (
                <View className="flex-1 overflow-hidden">
                  {thread.error ? (
                    <ErrorState error={thread.error} onRetry={() => chatEngine().catchUp(conversationId)} />
                  ) : (
                    <Skeleton />
                  )}
                </View>
              )}
              {(thread.loaded || rows.length > 0) && (
                <MessageList
                  key={String(thread.loaded)}
                  rows={rows}
                  thread={thread}
                  destination={destination}
                />
              )}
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
        </StarredIds>
      </LiveListings>
    </ThreadContext>
  );
};

export default LoadedThread;
