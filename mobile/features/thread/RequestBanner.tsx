import type { Conversation } from '@student-career/contract/chat/conversations';
import { peerOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { chatEngine } from '@/api/chatEngine';
import { acceptConversation, removeMember } from '@/api/conversations';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import { toggleBlock } from '@/features/people/toggleBlock';
import { useThreadScope } from '@/features/thread/threadContext';
import { attempt, useAction } from '@/utils/input/useAction';

interface RequestBannerProps {
  conversation: Conversation;
  onLeave: () => void;
}

const RequestBanner = ({ conversation, onLeave }: RequestBannerProps): ReactElement => {
  const { id, title, isGroup } = conversation;
  const { viewerId } = useThreadScope();
  const peer = peerOf(conversation, viewerId);
  const accept = useAction(() => acceptConversation(id));

  const decline = async (): Promise<void> => {
    await (isGroup ? removeMember(id, viewerId) : chatEngine().updateSettings(id, { archived: true }));
    onLeave();
  };

  return (
    <View className="gap-3 border-t border-line px-4 py-3">
      <AppText variant="detail" color="muted" className="text-center">
        {isGroup ? 'Somebody you do not follow added you to this group.' : `${title} wants to message you.`}{' '}
        Nobody sees that you have read this until you accept or reply.
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {peer && (
          <Button
            small
            className="grow"
            variant="danger"
            label="Block"
            onPress={() => void toggleBlock(peer, false)}
          />
        )}
        <Button
          small
          className="grow"
          variant="secondary"
          label={isGroup ? 'Leave' : 'Decline'}
          onPress={() => attempt(decline)}
        />
        <Button small className="grow" label="Accept" busy={accept.busy} onPress={accept.run} />
      </View>
    </View>
  );
};

export default RequestBanner;
