import type { Thread } from '@student-career/chat-sync/types';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { RefObject } from 'react';
import { AppState } from 'react-native';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { chatEngine } from '@/api/chatEngine';
import { AT_END_WITHIN, headingsOf, newestInView, topOf } from '@/features/thread/list/geometry';
import type { Row } from '@/features/thread/list/rows';
import type { Destination } from '@/features/thread/list/useDestination';
import { useThreadScope } from '@/features/thread/threadContext';
import { onForeground } from '@/utils/device/foreground';

/** The share of the view that stays above the row at which a trip ends. */
const ROOM_ABOVE = 0.15;

interface Scrolling {
  scroller: RefObject<ScrollView | null>;
  /** False until the list stands at its first destination. */
  placed: boolean;
  atEnd: boolean;
  /** Whether a view at the end should move on to new rows. */
  follows: boolean;
  onRowHeight: (rowKey: string, height: number) => void;
  handlers: Pick<ScrollViewProps, 'onScroll' | 'onLayout'>;
}

/** What the list has reported. It changes with every scroll event, so it is kept out of React's state. */
const blankView = () => ({
  offset: 0,
  height: 0,
  heights: new Map<string, number>(),
  following: true,
  /** The newest row as of `offset`. */
  bottomKey: undefined as string | undefined,
  frame: 0,
});

const indexOf = ({ to }: Destination, rows: Row[]): number =>
  rows.findIndex(({ message, unread }) =>
    to === 'unread' || to === 'missed' ? unread > 0 : message.seq === to,
  );

/** The offset at which a trip to this row, whose top edge is at `top`, ends. */
const offsetFor = (
  { to, edge }: Destination,
  row: Row,
  top: number,
  view: ReturnType<typeof blankView>,
): number => {
  const nearTop = top - view.height * (1 - ROOM_ABOVE);
  // A few missed messages are simply shown. After more, the view stays, with only the divider peeping in below.
  if (to === 'missed') return top < view.height / 2 ? 0 : top - headingsOf(row);
  return edge === 'bottom' ? Math.max(nearTop, top - (view.heights.get(row.rowKey) ?? 0)) : nearTop;
};

/** Takes the list to its destination, and turns what is in view into paging and read state. */
export const useScrolling = (rows: Row[], thread: Thread, destination: Destination): Scrolling => {
  const { conversationId: id } = useThreadScope();
  const focused = useIsFocused();
  const scroller = useRef<ScrollView>(null);
  const [view] = useState(blankView);
  const reached = useRef<Destination>(null);
  const [placedAt, setPlacedAt] = useState<Destination>();
  const [nearEnd, setNearEnd] = useState(true);

  /** Returns false while it waits for the sizes of rows. */
  const travel = (): boolean => {
    // Somebody who is reading further up is left there.
    if (destination.to === 'missed' && !view.following) {
      reached.current = destination;
      return true;
    }
    const index = indexOf(destination, rows);
    const row = rows[index];
    // A thread that opens from its saved copy may get the row later, and goes there then.
    if (index < 0 && destination.to !== 'end') return thread.loading !== 'window';
    const top = topOf(rows, view.heights, index);
    if (index >= 0 && (Number.isNaN(top) || view.height === 0)) return false;
    view.offset = row ? Math.max(0, offsetFor(destination, row, top, view)) : 0;
    scroller.current?.scrollTo({ y: view.offset, animated: false });
    view.bottomKey = rows[0]?.rowKey;
    reached.current = destination;
    return true;
  };

  const look = (): void => {
    const engine = chatEngine();
    if (!focused || AppState.currentState === 'background') return engine.setView(id, null);
    if (reached.current !== destination && !travel()) return;
    const { offset, height, heights, bottomKey, following } = view;
    // Rows that come in below a view that stays put move its offset, and the scroll event may be yet to come.
    if (!following && rows.findIndex(({ rowKey }) => rowKey === bottomKey) > 0) return;

    const isNearEnd = offset <= AT_END_WITHIN;
    view.following = isNearEnd && !thread.hasNewer;
    view.bottomKey = rows[0]?.rowKey;
    setPlacedAt(destination);
    setNearEnd(isNearEnd);

    const seq = newestInView(rows, heights, isNearEnd ? 0 : offset);
    engine.setView(id, { atEnd: view.following, seq });
    if (seq) engine.markRead(id, seq);

    if (thread.loading || thread.error) return;
    const above = topOf(rows, heights, rows.length - 1) - offset - height;
    if (thread.hasNewer && offset < height) void engine.loadNewer(id);
    else if (thread.hasOlder && above < height) void engine.loadOlder(id);
  };

  // Rows report their sizes one by one, so the list looks once, in the next frame.
  const latestLook = useRef(look);
  const lookSoon = useCallback(() => {
    cancelAnimationFrame(view.frame);
    view.frame = requestAnimationFrame(() => latestLook.current());
  }, [view]);

  useEffect(() => {
    latestLook.current = look;
    lookSoon();
    return () => cancelAnimationFrame(view.frame);
  });
  useEffect(() => onForeground(lookSoon), [lookSoon]);

  const onRowHeight = useCallback(
    (rowKey: string, height: number) => {
      view.heights.set(rowKey, height);
      lookSoon();
    },
    [view, lookSoon],
  );

  return {
    scroller,
    placed: !!placedAt || indexOf(destination, rows) < 0,
    atEnd: nearEnd && !thread.hasNewer,
    follows: !thread.hasNewer && (destination.to !== 'missed' || placedAt === destination),
    onRowHeight,
    handlers: {
      onScroll: ({ nativeEvent }) => {
        view.offset = nativeEvent.contentOffset.y;
        view.bottomKey = rows[0]?.rowKey;
        lookSoon();
      },
      onLayout: ({ nativeEvent }) => {
        view.height = nativeEvent.layout.height;
        lookSoon();
      },
    },
  };
};
