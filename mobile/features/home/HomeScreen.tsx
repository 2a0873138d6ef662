import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { useHome } from '@/api/home';
import BellButton from '@/common/BellButton';
import LargeTitleBar from '@/common/LargeTitleBar';
import ReadView from '@/common/ReadView';
import Screen from '@/common/Screen';
import Skeleton from '@/common/Skeleton';
import HomeCards from '@/features/home/HomeCards';
import { usePreloadedTabs } from '@/features/home/usePreloadedTabs';

const HomeScreen = (): ReactElement => {
  const [firstName] = useMe().name.split(' ');
  const read = useHome();
  usePreloadedTabs(!!read.data);

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<LargeTitleBar title={`Hi, ${firstName}`} actions={<BellButton />} />}
      onRefresh={read.refresh}
    >
      <ReadView read={read} skeleton={<Skeleton bare shape="cards" />}>
        {(home) => <HomeCards home={home} />}
      </ReadView>
    </Screen>
  );
};

export default HomeScreen;
