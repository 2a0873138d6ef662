import type { ReactElement } from 'react';

import BellButton from '@/common/BellButton';
import LargeTitleBar from '@/common/LargeTitleBar';
import Screen from '@/common/Screen';

const CommunityScreen = (): ReactElement => (
  <Screen header={<LargeTitleBar title="Community" actions={<BellButton />} />} />
);

export default CommunityScreen;
