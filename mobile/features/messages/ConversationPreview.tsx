import type { Conversation } from '@student-career/contract/chat';
import type { Message } from '@student-career/contract/chat-messages';
import { describeLine, previewOf } from '@student-career/contract/chat-rules';
import type { ReactNode } from 'react';

import { useChat } from '@/api/chatEngine';
import AppText from '@/common/AppText';
import { firstName } from '@/features/thread/wording';

/** "You: Thanks", "Mei: Photo", or the bare text in a direct conversation. */
const withAuthor = (message: Message, isGroup: boolean, viewerId: string): string => {
  if (message.line) return describeLine(message, message.line, viewerId);
  if (message.authorId === viewerId) return `You: ${previewOf(message)}`;
  return isGroup && message.authorId
    ? `${firstName(message.authorName)}: ${previewOf(message)}`
    : previewOf(message);
};

interface ConversationPreviewProps {
  conversation: Conversation;
  viewerId: string;
}

/** The text of a row's last line: whichever of typing, an unsent message, a draft and the last message matters most. */
const ConversationPreview = ({ conversation, viewerId }: ConversationPreviewProps): ReactNode => {
  const { id, isGroup, members, lastMessage, unread } = conversation;
  const typistId = useChat((state) => state.typing[id]?.[0]);
  const draft = useChat((state) => state.drafts[id]?.trim());
  const stuck = useChat((state) =>
    state.outbox.some((sent) => sent.conversationId === id && ['offline', 'failed'].includes(sent.state)),
  );

  const typist = members.find((member) => member.id === typistId);
  if (typist)
    return <AppText color="info">{isGroup ? `${firstName(typist.name)} is typing…` : 'typing…'}</AppText>;
  if (stuck) return <AppText color="danger">Message not sent</AppText>;
  if (draft && unread === 0) {
    return (
      <>
        <AppText color="danger">Draft</AppText> {draft}
      </>
    );
  }
  return lastMessage ? withAuthor(lastMessage, isGroup, viewerId) : 'No messages yet';
};

export default ConversationPreview;
