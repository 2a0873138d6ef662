import type { ReactElement } from 'react';

import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import Inbox from '@/features/messages/Inbox';

const ArchivedScreen = (): ReactElement => (
  <Screen header={<TitleBar title="Archived" backTo="/messages" />}>
    <Inbox filter="archived" />
  </Screen>
);

export default ArchivedScreen;
