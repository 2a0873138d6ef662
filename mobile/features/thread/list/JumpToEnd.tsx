import { MAX_UNREAD_COUNT } from '@student-career/contract/chat/conversations';
import type { ReactElement } from 'react';

import { useChat } from '@/api/chatEngine';
import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { useThreadScope } from '@/features/thread/threadContext';

/** Shows while the view is away from the end, with the number of unread messages below it. */
const JumpToEnd = (): ReactElement => {
  const { conversationId, reveal } = useThreadScope();
  const unread = useChat((state) => state.conversations[conversationId]?.unread ?? 0);
  const news = unread > 0 && `${unread}${unread >= MAX_UNREAD_COUNT ? '+' : ''} new`;

  return (
    <Touchable
      aria-label={news ? `${news}, go to the latest` : 'Go to the latest'}
      onPress={() => reveal()}
      className={`absolute bottom-3 right-4 min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border ${news ? 'border-button bg-button px-4' : 'border-line bg-surface'}`}
      style={{ boxShadow: '0 2px 10px rgba(0, 0, 0, 0.16)' }}
    >
      {news && (
        <AppText variant="small" weight="semibold" color="white">
          {news}
        </AppText>
      )}
      <Icon name="arrow-down" size={18} color={news ? 'white' : 'ink'} />
    </Touchable>
  );
};

export default JumpToEnd;
