import type { Conversation } from '@student-career/contract/chat/conversations';
import { peerOf } from '@student-career/contract/chat/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import VerifiedBadge from '@/common/content/VerifiedBadge';
import IconButton from '@/common/controls/IconButton';
import TitleBar from '@/common/frame/TitleBar';
import AppText from '@/common/text/AppText';
import { conversationActions } from '@/features/messages/conversationActions';
import InterviewSheet from '@/features/thread/attachments/meeting/InterviewSheet';
import { interviewable } from '@/features/thread/attachments/meeting/proposalForm';
import { useThreadScope } from '@/features/thread/threadContext';
import { openPerson } from '@/utils/navigation/routes';
import { useMenu } from '@/utils/overlays/useMenu';

interface ThreadHeaderProps {
  conversation: Conversation;
  onLeave: () => void;
}

const ThreadHeader = ({ conversation, onLeave }: ThreadHeaderProps): ReactElement => {
  const { id, title, isGroup, archived } = conversation;
  const { viewerId, show } = useThreadScope();
  const peer = peerOf(conversation, viewerId);
  const showMenu = useMenu();

  const { mute, archive } = conversationActions(conversation, showMenu);

  const openMenu = (): void =>
    showMenu([
      {
        label: isGroup ? 'Group info' : 'Conversation info',
        onPress: () => router.push(`/conversations/${id}/info`),
      },
      peer && { label: 'View profile', onPress: () => openPerson(peer.id) },
      interviewable(conversation, viewerId).length > 0 && {
        label: 'Propose interview times',
        onPress: () => show({ kind: 'form', Sheet: InterviewSheet }),
      },
      mute,
      {
        label: archive.label,
        onPress: () => {
          archive.onPress();
          if (!archived) onLeave();
        },
      },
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
          <AppText
            variant="detail"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="shrink"
          >
            {peer.orgName}
          </AppText>
          <VerifiedBadge />
        </View>
      )}
    </>
  );
};

export default ThreadHeader;
