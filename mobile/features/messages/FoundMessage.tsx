import type { Message } from '@student-career/contract/chat/messages';
import type { ReactElement } from 'react';

import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import AppText from '@/common/text/AppText';
import { openConversation } from '@/features/messages/openConversation';
import { rowTime } from '@/utils/wording/dates';

interface FoundMessageProps {
  message: Message;
  title: string;
  detail: string;
}

/** A message away from its thread, to which it jumps. */
const FoundMessage = ({ message, title, detail }: FoundMessageProps): ReactElement => (
  <Row
    leading={
      message.imageUrl ? (
        <Avatar square name="" url={message.imageUrl} size={72} />
      ) : (
        <Avatar name={message.authorName} url={message.authorAvatarUrl} />
      )
    }
    title={title}
    detail={detail}
    trailing={
      <AppText variant="detail" color="muted">
        {rowTime(message.createdAt)}
      </AppText>
    }
    onPress={() => openConversation(message.conversationId, message.seq)}
  />
);

export default FoundMessage;
