import type { ReactElement } from 'react';

import BellButton from '@/common/BellButton';
import LargeTitleBar from '@/common/LargeTitleBar';
import Screen from '@/common/Screen';

const SearchScreen = (): ReactElement => (
  <Screen header={<LargeTitleBar title="Search" actions={<BellButton />} />} />
);

export default SearchScreen;
