import type { Thread } from '@student-career/chat-sync/types';
import { memo, useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import EmptyState from '@/common/states/EmptyState';
import ChatFrame, { CellContext } from '@/features/thread/list/ChatFrame';
import JumpToEnd from '@/features/thread/list/JumpToEnd';
import JumpToMention from '@/features/thread/list/JumpToMention';
import PageEdge from '@/features/thread/list/PageEdge';
import type { Row } from '@/features/thread/list/rows';
import TypingLine from '@/features/thread/list/TypingLine';
import type { Destination } from '@/features/thread/list/useDestination';
import { useKeepPlace } from '@/features/thread/list/useKeepPlace';
import { useScrolling } from '@/features/thread/list/useScrolling';

const HIGHLIGHT_MS = 2000;

interface MessageListProps {
  rows: Row[];
  thread: Thread;
  destination: Destination;
}

const MessageList = ({ rows, thread, destination }: MessageListProps): ReactElement => {
  const { scroller, placed, atEnd, follows, onRowHeight, handlers } = useScrolling(rows, thread, destination);
  const keepPlace = useKeepPlace(scroller, follows);

  const [faded, setFaded] = useState<Destination>();
  useEffect(() => {
    if (typeof destination.to !== 'number') return;
    const timer = setTimeout(() => setFaded(destination), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [destination]);
  const highlightedSeq =
    destination !== faded && typeof destination.to === 'number' ? destination.to : undefined;
  const cellScope = useMemo(() => ({ highlightedSeq, onRowHeight }), [highlightedSeq, onRowHeight]);

  return (
    <View className="flex-1" style={{ opacity: placed ? 1 : 0 }}>
      <CellContext value={cellScope}>
        <ChatFrame
          rows={rows}
          scroller={scroller}
          listProps={{
            ...handlers,
            ...keepPlace,
            'aria-label': 'Messages in this conversation',
            scrollEventThrottle: 16,
            showsVerticalScrollIndicator: true,
            keyboardShouldPersistTaps: 'handled',
            removeClippedSubviews: false,
            contentContainerStyle: { flexGrow: 1 },
            ListHeaderComponentStyle: undefined,
            ListHeaderComponent: thread.hasNewer ? <PageEdge thread={thread} side="newer" /> : <TypingLine />,
            ListFooterComponent: thread.hasOlder ? <PageEdge thread={thread} side="older" /> : null,
          }}
        />
      </CellContext>
      {rows.length === 0 && (
        <View className="absolute inset-0">
          <EmptyState icon="chatbubble-outline" title="No messages yet" message="Say hello below." />
        </View>
      )}
      {!atEnd && <JumpToMention />}
      {!atEnd && <JumpToEnd />}
    </View>
  );
};

export default memo(MessageList);
