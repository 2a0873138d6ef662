import { useCallback, useEffect, useRef, useState } from 'react';

import { chatEngine, useChat } from '@/api/chatEngine';
import type { ThreadScope } from '@/features/thread/threadContext';
import { showToast } from '@/utils/overlays/toast';

/** Where the list should scroll. Each new object is one more trip. */
export interface Destination {
  /** `missed` is the divider above what came while the open thread was offline or out of sight. */
  to: number | 'unread' | 'missed' | 'end';
  /** Where in the view the row should stand. At the bottom, nothing after it is read. */
  edge?: 'top' | 'bottom';
}

interface Travel {
  destination: Destination;
  reveal: ThreadScope['reveal'];
}

export const useDestination = (conversationId: string, jumpToSeq: number | undefined): Travel => {
  const [destination, setDestination] = useState<Destination>({ to: jumpToSeq ?? 'unread' });

  const missedAfter = useChat(({ threads }) => {
    const divider = threads[conversationId]?.divider;
    return divider?.missed ? divider.afterSeq : undefined;
  });
  const [handled, setHandled] = useState(missedAfter);
  // During rendering, so that the list never draws the missed rows while it still follows the end.
  if (missedAfter !== handled) {
    setHandled(missedAfter);
    if (missedAfter !== undefined) setDestination({ to: 'missed' });
  }

  const reveal = useCallback(
    (seq?: number, edge?: Destination['edge']) => {
      const engine = chatEngine();
      void engine.jumpTo(conversationId, seq).then(() => {
        const { messages = [], error } = engine.getSnapshot().threads[conversationId] ?? {};
        if (seq === undefined || messages.some((message) => message.seq === seq)) {
          setDestination({ to: seq ?? 'end', edge });
        } else showToast(error?.message ?? 'That message is no longer here');
      });
    },
    [conversationId],
  );

  const lastJump = useRef(jumpToSeq);
  useEffect(() => {
    if (jumpToSeq && jumpToSeq !== lastJump.current) reveal(jumpToSeq);
    lastJump.current = jumpToSeq;
  }, [jumpToSeq, reveal]);

  return { destination, reveal };
};
