import type { ReactElement } from 'react';

import { useChat } from '@/api/chatEngine';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { useThreadScope } from '@/features/thread/threadContext';

/** Shows while an unread message below the view mentions the viewer. */
const JumpToMention = (): ReactElement | null => {
  const { conversationId: id, reveal } = useThreadScope();
  const seq = useChat((state) => state.conversations[id]?.nextMentionSeq);
  const count = useChat((state) => state.conversations[id]?.unreadMentions);
  if (!seq) return null;

  return (
    <Touchable
      aria-label={`Go to the next mention of you, ${count} left`}
      onPress={() => reveal(seq, 'bottom')}
      className="absolute bottom-16 right-4 min-h-11 min-w-11 items-center justify-center rounded-full border border-accent bg-info-ground px-3"
    >
      <AppText variant="small" weight="bold" color="info">
        @ {count}
      </AppText>
    </Touchable>
  );
};

export default JumpToMention;
