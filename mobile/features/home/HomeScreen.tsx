import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { useHome } from '@/api/home';
import BellButton from '@/common/frame/BellButton';
import LargeTitleBar from '@/common/frame/LargeTitleBar';
import Screen from '@/common/frame/Screen';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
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
