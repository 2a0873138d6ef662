import type { Conversation } from '@student-career/contract/chat/conversations';
import { deliveryOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import CountBadge from '@/common/content/CountBadge';
import Icon from '@/common/content/Icon';
import AppText from '@/common/text/AppText';
import { rowTime } from '@/utils/wording/dates';

const TICKS = {
  sent: { name: 'checkmark', color: 'muted', label: 'Sent' },
  delivered: { name: 'checkmark-done', color: 'muted', label: 'Delivered' },
  seen: { name: 'checkmark-done', color: 'accent', label: 'Seen' },
} as const;

interface ConversationMarksProps {
  conversation: Conversation;
  viewerId: string;
}

/** The right edge of a row: its time, and under that what is unread, pinned, muted or delivered. */
const ConversationMarks = ({ conversation, viewerId }: ConversationMarksProps): ReactElement => {
  const { activeAt, lastMessage: last, unread, unreadMentions, markedUnread, pinned, muted } = conversation;
  const lastIsMine = last?.authorId === viewerId && !last.line && !last.deleted;

  return (
    <View className="items-end gap-1.5">
      <AppText variant="detail" color="muted">
        {rowTime(activeAt)}
      </AppText>
      <View className="flex-row items-center gap-1">
        {pinned && <Icon name="pin" size={16} color="muted" label="Pinned" />}
        {muted && <Icon name="notifications-off" size={16} color="muted" label="Muted" />}
        {unreadMentions > 0 && <Icon name="at" size={18} color="info" label="Mentions you" />}
        {lastIsMine && <Icon size={18} {...TICKS[deliveryOf(conversation, last).state]} />}
        {(unread > 0 || markedUnread) && (
          <View role="img" aria-label={unread > 0 ? `${unread} unread` : 'Marked as unread'}>
            {unread > 0 ? <CountBadge count={unread} /> : <View className="h-3 w-3 rounded-full bg-button" />}
          </View>
        )}
      </View>
    </View>
  );
};

export default ConversationMarks;
