import type { Conversation } from '@student-career/contract/chat/conversations';
import { peerOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Notice from '@/common/content/Notice';
import { toggleBlock } from '@/features/people/toggleBlock';
import { useThreadScope } from '@/features/thread/threadContext';

interface SendingStoppedProps {
  conversation: Conversation;
}

/** Stands in for the composer after a block, or once the other account is gone. */
const SendingStopped = ({ conversation }: SendingStoppedProps): ReactElement => {
  const peer = peerOf(conversation, useThreadScope().viewerId);
  return (
    <View className="px-4 py-3">
      {conversation.blocked && peer ? (
        <Notice action={{ label: 'Unblock', onPress: () => void toggleBlock(peer, true) }}>
          You blocked {peer.name}.
        </Notice>
      ) : (
        <Notice>You can no longer send messages here.</Notice>
      )}
    </View>
  );
};

export default SendingStopped;
