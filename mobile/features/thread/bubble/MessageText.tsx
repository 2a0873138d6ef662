import type { Message } from '@student-career/contract/chat/messages';
import type { ReactElement } from 'react';

import { useChat } from '@/api/chatEngine';
import LinkedText from '@/features/thread/bubble/LinkedText';

interface MessageTextProps {
  message: Message;
  mine: boolean;
}

const MessageText = ({
  message: { conversationId, text, mentions },
  mine,
}: MessageTextProps): ReactElement => {
  // Members change with every receipt, so only a text that names somebody follows them.
  const members = useChat((state) =>
    mentions.length > 0 ? state.conversations[conversationId]?.members : undefined,
  );
  return (
    <LinkedText text={text} onBlue={mine} mentioned={members?.filter(({ id }) => mentions.includes(id))} />
  );
};

export default MessageText;
