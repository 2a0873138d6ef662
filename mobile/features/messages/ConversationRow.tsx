import type { Conversation } from '@student-career/contract/chat/conversations';
import { peerOf } from '@student-career/contract/chat/rules';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import VerifiedBadge from '@/common/content/VerifiedBadge';
import AppText from '@/common/text/AppText';
import { STATUS_TAGS } from '@/features/applications/wording';
import { conversationActions } from '@/features/messages/conversationActions';
import ConversationMarks from '@/features/messages/ConversationMarks';
import ConversationPreview from '@/features/messages/ConversationPreview';
import { useLargeText } from '@/utils/device/largeText';
import { useMenu } from '@/utils/overlays/useMenu';

interface ConversationRowProps {
  conversation: Conversation;
  selected?: boolean;
  onOpen: (id: string) => void;
}

const ConversationRow = ({ conversation, selected, onOpen }: ConversationRowProps): ReactElement => {
  const largeText = useLargeText();
  const { id, title, pictureUrl, isGroup, members, applications } = conversation;
  const [application] = applications;
  const me = useMe();
  const showMenu = useMenu();

  return (
    <Row
      selected={selected}
      leading={<Avatar name={title} url={pictureUrl} size={48} />}
      title={
        <>
          {title}{' '}
          {isGroup && (
            <AppText variant="detail" color="muted">
              {members.length}
            </AppText>
          )}
          {peerOf(conversation, me.id)?.verified && <VerifiedBadge />}
        </>
      }
      trailing={<ConversationMarks conversation={conversation} viewerId={me.id} />}
      onPress={() => onOpen(id)}
      onLongPress={() => showMenu(Object.values(conversationActions(conversation, showMenu)), title)}
    >
      {application && (
        <View className={largeText ? '' : 'flex-row'}>
          <AppText variant="detail" color="info" numberOfLines={1} className="shrink">
            {application.title}
          </AppText>
          <AppText variant="detail" color="info" className="shrink-0">
            {' '}
            · {STATUS_TAGS[application.status].label}
          </AppText>
        </View>
      )}
      <AppText variant="detail" color="muted" numberOfLines={1}>
        <ConversationPreview conversation={conversation} viewerId={me.id} />
      </AppText>
    </Row>
  );
};

export default memo(ConversationRow);
