import { describeLine, isFromBlocked } from '@student-career/contract/chat/rules';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useChat } from '@/api/chatEngine';
import AppText from '@/common/text/AppText';
import MessageBlock from '@/features/thread/bubble/MessageBlock';
import BlockedMessage from '@/features/thread/list/BlockedMessage';
import type { Row } from '@/features/thread/list/rows';
import { useThreadScope } from '@/features/thread/threadContext';
import { dayHeading } from '@/utils/wording/dates';

interface MessageRowProps extends Row {
  highlighted: boolean;
}

const MessageRow = ({ highlighted, ...row }: MessageRowProps): ReactElement => {
  const { message, startsDay, unread } = row;
  const { viewerId } = useThreadScope();
  const blocked = useChat(({ conversations }) => {
    const conversation = conversations[message.conversationId];
    return !!conversation && isFromBlocked(conversation, message);
  });
  const block = <MessageBlock row={row} highlighted={highlighted} />;

  return (
    <View>
      {startsDay && (
        <AppText
          role="heading"
          variant="caption"
          weight="regular"
          color="muted"
          className="pb-1 pt-4 text-center"
        >
          {dayHeading(message.createdAt)}
        </AppText>
      )}
      {unread > 0 && (
        <View className="flex-row items-center gap-2.5 px-4 pb-1 pt-3.5">
          <View className="h-px flex-1 bg-info-ground" />
          <AppText variant="caption" weight="semibold" color="info">
            {unread} unread
          </AppText>
          <View className="h-px flex-1 bg-info-ground" />
        </View>
      )}
      {message.line ? (
        <AppText variant="detail" color="muted" className="px-8 pt-2.5 text-center">
          {describeLine(message, message.line, viewerId)}
        </AppText>
      ) : blocked ? (
        <BlockedMessage>{block}</BlockedMessage>
      ) : (
        block
      )}
    </View>
  );
};

export default memo(MessageRow);
