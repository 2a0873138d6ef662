import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { joinByInvite, useInvite } from '@/api/groups';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import GroupPreview from '@/features/groups/GroupPreview';

const InvitationScreen = (): ReactElement => {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Screen header={<TitleBar title="Invitation" backTo="/messages" />}>
      <ReadView read={useInvite(code)}>
        {(invite) => <GroupPreview {...invite} onJoin={() => joinByInvite(code)} />}
      </ReadView>
    </Screen>
  );
};

export default InvitationScreen;
