import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';

import { chatEngine, useChat } from '@/api/chatEngine';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import ErrorState from '@/common/states/ErrorState';
import Skeleton from '@/common/states/Skeleton';
import Undelivered from '@/features/messages/Undelivered';
import { markInView } from '@/features/thread/alerts';
import LoadedThread from '@/features/thread/LoadedThread';
import { goBack } from '@/utils/navigation/routes';

export interface ThreadProps {
  conversationId: string;
  /** The message at which to open. Without it, the first unread one or the end. */
  jumpToSeq?: number;
  /** A listing that waits in the composer, and goes with the next message. */
  aboutListingId?: string;
  /** Replaces going back after the conversation is declined, archived or left, as in a SplitView. */
  onLeave?: () => void;
}

const backToInbox = (): void => goBack('/messages');

/** A whole Screen. */
const Thread = ({ onLeave = backToInbox, ...props }: ThreadProps): ReactElement => {
  const { conversationId: id, jumpToSeq } = props;
  const conversation = useChat((state) => state.conversations[id]);
  const thread = useChat((state) => state.threads[id]);

  // A later `jumpToSeq` moves the open thread, and does not open it again.
  const open = useEffectEvent((opened: string) => chatEngine().openThread(opened, jumpToSeq));
  useEffect(() => open(id), [id]);
  useFocusEffect(useCallback(() => markInView(id), [id]));

  const error = thread?.error;
  if (conversation && thread && error?.code !== 'NOT_FOUND') {
    return <LoadedThread key={id} {...props} conversation={conversation} thread={thread} onLeave={onLeave} />;
  }

  return (
    <Screen header={<TitleBar title={conversation?.title} backTo="/messages" />}>
      <Undelivered conversationId={id} />
      {!error ? (
        <Skeleton />
      ) : error.code === 'NOT_FOUND' ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="You are not in this conversation"
          message="If it is a group, an admin can add you."
          action={{ label: 'Back to Messages', onPress: onLeave }}
        />
      ) : (
        <ErrorState error={error} onRetry={() => chatEngine().jumpTo(id, jumpToSeq)} />
      )}
    </Screen>
  );
};

export default Thread;
