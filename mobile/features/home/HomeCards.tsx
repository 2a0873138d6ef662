import type { Home } from '@student-career/contract/discovery/home';
import { memo } from 'react';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import Card from '@/common/content/Card';
import MatchingPrompt from '@/features/account/MatchingPrompt';
import WorkCard from '@/features/console/WorkCard';
import DueSoonCard from '@/features/goals/DueSoonCard';
import ForYouCard from '@/features/home/ForYouCard';
import ScholarshipsCard from '@/features/home/ScholarshipsCard';
import Shortcuts from '@/features/home/Shortcuts';
import Standing from '@/features/home/Standing';
import ActivityRow from '@/features/learn/ActivityRow';
import ComingUpCard from '@/features/tracker/ComingUpCard';

interface HomeCardsProps {
  home: Home;
}

const HomeCards = ({ home }: HomeCardsProps): ReactElement => {
  const { role, orgId } = useMe();
  // A professional with no organisation is here to find work.
  const seeksWork = role === 'professional' && !orgId;

  return (
    <>
      {!seeksWork && <WorkCard />}
      <MatchingPrompt />
      <ForYouCard matches={home.matches} />
      <Standing home={home} />
      <Shortcuts />
      <ComingUpCard />
      <Card title="Today's challenge" className="pb-2">
        {home.challenges.map((challenge) => (
          <ActivityRow key={challenge.id} activity={challenge} hidePeriod={challenge.period === 'daily'} />
        ))}
      </Card>
      <DueSoonCard />
      <ScholarshipsCard scholarships={home.scholarships} />
    </>
  );
};

export default memo(HomeCards);
