import type { Message } from '@student-career/contract/chat/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useChat } from '@/api/chatEngine';
import VerifiedBadge from '@/common/content/VerifiedBadge';
import AppText from '@/common/text/AppText';
import { clockTime } from '@/utils/wording/dates';

interface AuthorLineProps {
  message: Message;
}

const AuthorLine = ({ message }: AuthorLineProps): ReactElement => {
  const { conversationId, authorId, authorName, createdAt } = message;
  const verified = useChat((state) =>
    state.conversations[conversationId]?.members.some((member) => member.id === authorId && member.verified),
  );

  return (
    <View className="max-w-full flex-row items-center gap-1">
      <AppText variant="detail" color="muted" numberOfLines={1} className="shrink">
        {authorName}
      </AppText>
      {verified && <VerifiedBadge />}
      <AppText variant="detail" color="muted" className="shrink-0">
        · {clockTime(createdAt)}
      </AppText>
    </View>
  );
};

export default AuthorLine;
