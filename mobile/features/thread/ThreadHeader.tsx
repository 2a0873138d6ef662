import type { Conversation, ConversationSettings } from '@student-career/contract/chat';
import { peerOf } from '@student-career/contract/chat-rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { chatEngine } from '@/api/chatEngine';
import AppText from '@/common/AppText';
import IconButton from '@/common/IconButton';
import TitleBar from '@/common/TitleBar';
import VerifiedBadge from '@/common/VerifiedBadge';
import { interviewable } from '@/features/thread/interview/proposalForm';
import { useThreadScope } from '@/features/thread/threadContext';
import { showToast } from '@/utils/toast';
import { attempt } from '@/utils/useAction';
import { useMenu } from '@/utils/useMenu';

interface ThreadHeaderProps {
  conversation: Conversation;
  onLeave: () => void;
}

const ThreadHeader = ({ conversation, onLeave }: ThreadHeaderProps): ReactElement => {
  const { id, title, isGroup, muted, archived } = conversation;
  const { viewerId, show } = useThreadScope();
  const peer = peerOf(conversation, viewerId);
  const showMenu = useMenu();

  const change = (settings: Partial<ConversationSettings>, done: string): void =>
    attempt(async () => {
      await chatEngine().updateSettings(id, settings);
      if (settings.archived) onLeave();
      showToast(done);
    });

  const openMenu = (): void =>
    showMenu([
      {
        label: isGroup ? 'Group info' : 'Conversation info',
        onPress: () => router.push(`/conversations/${id}/info`),
      },
      peer && { label: 'View profile', onPress: () => router.push(`/people/${peer.id}`) },
      interviewable(conversation, viewerId).length > 0 && {
        label: 'Propose interview times',
        onPress: () => show({ kind: 'interview' }),
      },
      muted
        ? { label: 'Unmute', onPress: () => change({ muted: false }, 'Unmuted') }
        : { label: 'Mute', onPress: () => change({ muted: true }, 'Muted. Mentions still reach you') },
      archived
        ? { label: 'Unarchive', onPress: () => change({ archived: false }, 'Back in your inbox') }
        : { label: 'Archive', onPress: () => change({ archived: true }, 'Archived') },
    ]);

  return (
    <>
      <TitleBar
        title={title}
        backTo="/messages"
        actions={<IconButton icon="ellipsis-horizontal" label="Conversation options" onPress={openMenu} />}
      />
      {peer?.verified && (
        <View className="-mt-3 flex-row items-center justify-center gap-1 px-14 pb-2 pointer-events-none">
          <AppText variant="detail" color="muted" numberOfLines={1} className="shrink">
            {peer.orgName}
          </AppText>
          <VerifiedBadge />
        </View>
      )}
    </>
  );
};

export default ThreadHeader;
