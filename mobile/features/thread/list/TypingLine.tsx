import type { ReactElement } from 'react';

import { useChat } from '@/api/chatEngine';
import AppText from '@/common/text/AppText';
import { useThreadScope } from '@/features/thread/threadContext';
import { typingText } from '@/features/thread/wording';

/** It keeps its height while empty, so that the messages stay still. */
const TypingLine = (): ReactElement => {
  const { conversationId: id } = useThreadScope();
  const text = useChat(({ conversations, typing }) => {
    const conversation = conversations[id];
    return conversation && typingText(conversation, typing[id] ?? []);
  });

  return (
    <AppText variant="caption" color="info" numberOfLines={1} className="min-h-5 px-4 py-0.5">
      {text}
    </AppText>
  );
};

export default TypingLine;
