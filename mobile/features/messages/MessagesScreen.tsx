import type { ReactElement } from 'react';

import BellButton from '@/common/BellButton';
import LargeTitleBar from '@/common/LargeTitleBar';
import Screen from '@/common/Screen';

const MessagesScreen = (): ReactElement => (
  <Screen header={<LargeTitleBar title="Messages" actions={<BellButton />} />} />
);

export default MessagesScreen;
