import type { Conversation } from '@student-career/contract/chat/conversations';
import { peerOf } from '@student-career/contract/chat/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { removeMember } from '@/api/conversations';
import ListHeading from '@/common/content/ListHeading';
import Row from '@/common/content/Row';
import { conversationActions } from '@/features/messages/conversationActions';
import { toggleBlock } from '@/features/people/toggleBlock';
import { attempt } from '@/utils/input/useAction';
import { confirm } from '@/utils/overlays/confirm';
import { useMenu } from '@/utils/overlays/useMenu';
import { clockTime, shortDate } from '@/utils/wording/dates';

const toInbox = (): void => router.dismissTo('/messages');

const leave = async ({ id, title }: Conversation, myId: string): Promise<void> => {
  const question = { title: `Leave ${title}?`, message: 'You will no longer see its messages.' };
  if (!(await confirm({ ...question, confirmLabel: 'Leave', destructive: true }))) return;
  attempt(() => removeMember(id, myId).then(toInbox));
};

interface ConversationActionsProps {
  conversation: Conversation;
}

const ConversationActions = ({ conversation }: ConversationActionsProps): ReactElement => {
  const { id, isGroup, blocked, mutedUntil } = conversation;
  const myId = useMe().id;
  const peer = peerOf(conversation, myId);
  const { pin, mute, read, archive } = conversationActions(conversation, useMenu());

  // Going back to the thread would read it again.
  const markAndLeave = (): void => {
    toInbox();
    read.onPress();
  };

  return (
    <>
      <ListHeading title="For you" />
      <Row
        icon="search"
        title="Search this conversation"
        onPress={() => router.push(`/messages/search?in=${id}`)}
      />
      <Row
        icon="star-outline"
        title="Starred messages"
        onPress={() => router.push(`/messages/starred?in=${id}`)}
      />
      {[pin, mute, { ...read, onPress: markAndLeave }, archive].map(({ icon, label, onPress }, place) => (
        <Row
          key={place}
          icon={icon}
          title={label}
          detail={
            label === mute.label &&
            mutedUntil &&
            `Muted until ${shortDate(mutedUntil)}, ${clockTime(mutedUntil)}`
          }
          onPress={onPress}
        />
      ))}
      {peer && (
        <Row
          destructive
          icon="ban-outline"
          title={`${blocked ? 'Unblock' : 'Block'} ${peer.name}`}
          onPress={() => void toggleBlock(peer, blocked)}
        />
      )}
      {isGroup && (
        <Row
          destructive
          icon="exit-outline"
          title="Leave group"
          onPress={() => void leave(conversation, myId)}
        />
      )}
    </>
  );
};

export default ConversationActions;
