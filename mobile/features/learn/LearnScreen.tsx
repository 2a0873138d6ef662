import type { ActivitySummary } from '@student-career/contract/applying/learning';
import type { ReactElement } from 'react';

import { useActivities } from '@/api/learning';
import Card from '@/common/content/Card';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import ActivityRow from '@/features/learn/ActivityRow';
import LevelCard from '@/features/learn/LevelCard';

const SECTIONS: Record<ActivitySummary['type'], string> = {
  challenge: 'Challenges',
  module: 'Modules',
  quiz: 'Quizzes',
  questionnaire: 'Questionnaires',
};

const LearnScreen = (): ReactElement => {
  const read = useActivities();

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<TitleBar title="Learn" backTo="/more" />}
      onRefresh={read.refresh}
    >
      <LevelCard />
      <ReadView read={read} skeleton={<Skeleton bare shape="cards" count={4} />}>
        {({ items }) =>
          Object.entries(SECTIONS).map(([type, title]) => (
            <Card key={type} title={title} className="pb-2">
              {items
                .filter((activity) => activity.type === type)
                .map((activity) => (
                  <ActivityRow key={activity.id} activity={activity} />
                ))}
            </Card>
          ))
        }
      </ReadView>
    </Screen>
  );
};

export default LearnScreen;
