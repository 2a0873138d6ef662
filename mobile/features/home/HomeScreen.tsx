import type { ReactElement } from 'react';

import BellButton from '@/common/BellButton';
import LargeTitleBar from '@/common/LargeTitleBar';
import Screen from '@/common/Screen';

const HomeScreen = (): ReactElement => (
  <Screen header={<LargeTitleBar title="Home" actions={<BellButton />} />} />
);

export default HomeScreen;
