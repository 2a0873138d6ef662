import type { Conversation } from '@student-career/contract/chat/conversations';
import { isEmpty, isFromBlocked, previewOf } from '@student-career/contract/chat/rules';
import type { ReactNode } from 'react';

import { useChat } from '@/api/chatEngine';
import AppText from '@/common/text/AppText';
import { firstName, withAuthor } from '@/features/thread/wording';

interface ConversationPreviewProps {
  conversation: Conversation;
  viewerId: string;
}

/** The text of a row's last line: whichever of typing, an unsent message, a draft and the last message matters most. */
const ConversationPreview = ({ conversation, viewerId }: ConversationPreviewProps): ReactNode => {
  const { id, isGroup, members, lastMessage, unread } = conversation;
  const typistId = useChat((state) => state.typing[id]?.[0]);
  const draft = useChat((state) => state.drafts[id]);
  const stuck = useChat((state) =>
    state.outbox.some((sent) => sent.conversationId === id && ['offline', 'failed'].includes(sent.state)),
  );

  const typist = members.find((member) => member.id === typistId);
  if (typist)
    return <AppText color="info">{isGroup ? `${firstName(typist.name)} is typing…` : 'typing…'}</AppText>;
  if (stuck) return <AppText color="danger">Message not sent</AppText>;
  const content = { text: draft?.text?.trim() ?? '', attachments: draft?.attachments ?? [], deleted: false };
  if (!isEmpty(content) && unread === 0) {
    return (
      <>
        <AppText color="danger">Draft</AppText> {previewOf(content)}
      </>
    );
  }
  if (lastMessage && isFromBlocked(conversation, lastMessage)) return 'Message from somebody you blocked';
  return lastMessage ? withAuthor(lastMessage, isGroup, viewerId) : 'No messages yet';
};

export default ConversationPreview;
