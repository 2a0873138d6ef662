import { describeLine } from '@student-career/contract/chat/rules';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';
import MessageBlock from '@/features/thread/bubble/MessageBlock';
import type { Row } from '@/features/thread/list/rows';
import { useThreadScope } from '@/features/thread/threadContext';
import { dayHeading } from '@/utils/wording/dates';

interface MessageRowProps extends Row {
  highlighted: boolean;
}

const MessageRow = ({ highlighted, ...row }: MessageRowProps): ReactElement => {
  const { message, startsDay, unread } = row;
  const { viewerId } = useThreadScope();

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
      ) : (
        <MessageBlock row={row} highlighted={highlighted} />
      )}
    </View>
  );
};

export default memo(MessageRow);
