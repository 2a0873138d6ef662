import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { useHome } from '@/api/home';
import BellButton from '@/common/BellButton';
import Card from '@/common/Card';
import LargeTitleBar from '@/common/LargeTitleBar';
import ReadView from '@/common/ReadView';
import Screen from '@/common/Screen';
import Skeleton from '@/common/Skeleton';
import DueSoonCard from '@/features/goals/DueSoonCard';
import MatchesCard from '@/features/home/MatchesCard';
import ScholarshipsCard from '@/features/home/ScholarshipsCard';
import Shortcuts from '@/features/home/Shortcuts';
import Standing from '@/features/home/Standing';
import ActivityRow from '@/features/learn/ActivityRow';

const HomeScreen = (): ReactElement => {
  const [firstName] = useMe().name.split(' ');
  const read = useHome();

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<LargeTitleBar title={`Hi, ${firstName}`} actions={<BellButton />} />}
      onRefresh={read.refresh}
    >
      <ReadView read={read} skeleton={<Skeleton bare shape="cards" />}>
        {(home) => (
          <>
            <Standing home={home} />
            <Shortcuts />
            <MatchesCard matches={home.matches} />
            <Card title="Today's challenge" className="pb-2">
              {home.challenges.map((challenge) => (
                <ActivityRow
                  key={challenge.id}
                  activity={challenge}
                  hidePeriod={challenge.period === 'daily'}
                />
              ))}
            </Card>
            <DueSoonCard />
            <ScholarshipsCard scholarships={home.scholarships} />
          </>
        )}
      </ReadView>
    </Screen>
  );
};

export default HomeScreen;
