import { useCallback, useEffect, useRef, useState } from 'react';

import { chatEngine } from '@/api/chatEngine';
import { showToast } from '@/utils/overlays/toast';

/** Where the list should scroll. Each new object is one more trip. */
export interface Destination {
  to: number | 'unread' | 'end';
}

interface Travel {
  destination: Destination;
  reveal: (seq?: number) => void;
}

export const useDestination = (conversationId: string, jumpToSeq: number | undefined): Travel => {
  const [destination, setDestination] = useState<Destination>({ to: jumpToSeq ?? 'unread' });

  const reveal = useCallback(
    (seq?: number) => {
      const engine = chatEngine();
      void engine.jumpTo(conversationId, seq).then(() => {
        const { messages = [], error } = engine.getSnapshot().threads[conversationId] ?? {};
        if (seq === undefined || messages.some((message) => message.seq === seq)) {
          setDestination({ to: seq ?? 'end' });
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
