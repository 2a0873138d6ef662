import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import type { ChatProps, MessageType } from '@flyerhq/react-native-chat-ui';
import { createContext, memo, use } from 'react';
import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';
import type { CellRendererProps, FlatListProps, ScrollView, ScrollViewProps } from 'react-native';
import { shallow } from 'zustand/shallow';

import MessageRow from '@/features/thread/list/MessageRow';
import type { Row } from '@/features/thread/list/rows';
import RowScroller from '@/features/thread/list/RowScroller';

const THEME = { ...defaultTheme, colors: { ...defaultTheme.colors, background: 'transparent' } };

// The library scrolls to the end whenever the newest row is its user's, also while paging, so no row is.
const USER = { id: 'viewer' };
const AUTHOR = { id: 'author' };

interface CellScope {
  highlightedSeq: number | undefined;
  onRowHeight: (rowKey: string, height: number) => void;
}

export const CellContext = createContext<CellScope>({ highlightedSeq: undefined, onRowHeight: () => {} });

/** Stands in for the library's row, which is one narrow button and so cannot hold links, cards or dividers. */
const Cell = ({ item, style, onLayout }: CellRendererProps<MessageType.Custom>): ReactElement => {
  const row = item.metadata as Row;
  const { highlightedSeq, onRowHeight } = use(CellContext);
  return (
    <View
      style={style}
      onLayout={(event) => {
        onLayout?.(event);
        onRowHeight(row.rowKey, event.nativeEvent.layout.height);
      }}
    >
      <MessageRow {...row} highlighted={row.message.seq === highlightedSeq} />
    </View>
  );
};

// The library wraps every row anew on each render.
const MemoCell = memo(Cell, (before, after) => shallow(before.item.metadata, after.item.metadata));

interface ChatFrameProps {
  rows: Row[];
  scroller: RefObject<ScrollView | null>;
  listProps: Partial<FlatListProps<unknown>>;
}

/** Everything that knows the chat library. Its messages get no dates, so it adds no headers of its own. */
const ChatFrame = ({ rows, scroller, listProps }: ChatFrameProps): ReactElement => {
  const flatListProps = {
    ...listProps,
    CellRendererComponent: MemoCell,
    // Its own would be mirrored on Android, where the list is flipped both ways.
    ListEmptyComponent: null,
    renderScrollComponent: (props: ScrollViewProps) => <RowScroller {...props} shared={scroller} />,
    // The engine bounds the rows, and a jump needs all of them measured.
    initialNumToRender: Math.max(rows.length, 1),
  };

  return (
    <Chat
      user={USER}
      theme={THEME}
      messages={rows.map((row) => ({ id: row.rowKey, type: 'custom', author: AUTHOR, metadata: row }))}
      flatListProps={flatListProps as unknown as ChatProps['flatListProps']}
      customBottomComponent={() => null}
      onSendPress={() => {}}
      usePreviewData={false}
    />
  );
};

export default ChatFrame;
