import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useInvites } from '@/api/groups';
import { useConversation } from '@/api/inbox';
import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import ReadView from '@/common/states/ReadView';
import InviteCard from '@/features/groups/InviteCard';
import NewInviteSheet from '@/features/groups/NewInviteSheet';

const EMPTY = (
  <EmptyState
    icon="qr-code-outline"
    title="No links yet"
    message="A link or its QR code brings people into the group, also those who have no account yet."
  />
);

const InvitesScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useConversation(id).data?.title;
  const [making, setMaking] = useState(false);

  return (
    <Screen
      header={<TitleBar title="Invite by link" subtitle={name} backTo={`/conversations/${id}/info`} />}
      footer={<Button label="New link" onPress={() => setMaking(true)} />}
    >
      <ReadView read={useInvites(id)}>
        {({ items }) =>
          items.length === 0 ? (
            EMPTY
          ) : (
            <ScrollView contentContainerClassName="gap-3 p-5">
              {items.map((invite) => (
                <InviteCard key={invite.code} invite={invite} groupName={name ?? 'our group'} />
              ))}
            </ScrollView>
          )
        }
      </ReadView>
      {making && <NewInviteSheet conversationId={id} onClose={() => setMaking(false)} />}
    </Screen>
  );
};

export default InvitesScreen;
