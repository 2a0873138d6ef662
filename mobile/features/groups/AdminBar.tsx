import type { Conversation } from '@student-career/contract/chat/conversations';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { useJoinRequests } from '@/api/groups';
import Row from '@/common/content/Row';
import { plural } from '@/utils/wording/words';

interface AdminBarProps {
  conversation: Conversation;
}

/** Above a group's thread, for its admins: who is waiting to join or, while they are alone, the way to invite. */
const AdminBar = ({ conversation: { id, members } }: AdminBarProps): ReactElement | null => {
  const myId = useMe().id;
  const isAdmin = members.some((member) => member.id === myId && member.isAdmin);
  const { items, hasMore } = useJoinRequests(isAdmin ? id : null);

  if (items.length > 0) {
    const title = `${hasMore ? 'Over ' : ''}${plural(items.length, 'person asks', 'people ask')} to join`;
    return (
      <Row
        chevron
        icon="person-add-outline"
        title={title}
        onPress={() => router.push(`/conversations/${id}/requests`)}
      />
    );
  }
  if (!isAdmin || members.length > 1) return null;
  return (
    <Row
      chevron
      icon="qr-code-outline"
      title="Invite people by link"
      onPress={() => router.push(`/conversations/${id}/invite`)}
    />
  );
};

export default AdminBar;
