import { GOAL_CATEGORIES } from '@student-career/contract/goals/goals';
import type { Goal } from '@student-career/contract/goals/goals';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import ListHeading from '@/common/content/ListHeading';
import Row from '@/common/content/Row';
import IconButton from '@/common/controls/IconButton';
import { optionsFrom } from '@/common/controls/options';
import UnderlineTabs from '@/common/controls/UnderlineTabs';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import { useRefreshControl } from '@/common/states/useRefreshControl';
import GoalProgress from '@/features/goals/GoalProgress';
import { CATEGORY_LABELS } from '@/features/goals/labels';
import UnsentNote from '@/features/goals/UnsentNote';
import { useSyncedGoals } from '@/features/goals/useSyncedGoals';

const TABS = optionsFrom<Goal['status']>({ active: 'Active', done: 'Reached', archived: 'Archived' });

const NEW_GOAL = { label: 'New goal', onPress: () => router.push('/goals/edit') };

const EMPTY = {
  active: {
    title: 'No goals yet',
    message: 'Name one thing to reach, then break it into tasks.',
    action: NEW_GOAL,
  },
  done: { title: 'None reached yet', message: 'Mark a goal as reached from its menu.' },
  archived: { title: 'Nothing archived', message: 'Archive a goal to put it aside with its tasks.' },
};

const NONE_ACTIVE = {
  title: 'No active goals',
  message: 'All your goals are reached or archived. What comes next?',
  action: NEW_GOAL,
};

const drawCategory = (category: Goal['category'], goals: Goal[]): ReactElement => (
  <Fragment key={category}>
    {goals.length > 0 && <ListHeading title={CATEGORY_LABELS[category]} />}
    {goals.map((goal) => (
      <Row key={goal.id} title={goal.title} onPress={() => router.push(`/goals/${goal.id}`)}>
        <GoalProgress goal={goal} />
      </Row>
    ))}
  </Fragment>
);

const GoalsScreen = (): ReactElement => {
  const read = useSyncedGoals();
  const refreshControl = useRefreshControl(read.refresh);
  const [status, setStatus] = useState<Goal['status']>('active');

  const drawGoals = (all: Goal[]): ReactElement | ReactElement[] => {
    const goals = all.filter((goal) => goal.status === status);
    const empty = status === 'active' && all.length > 0 ? NONE_ACTIVE : EMPTY[status];
    if (goals.length === 0) return <EmptyState icon="flag-outline" {...empty} />;
    return GOAL_CATEGORIES.map((category) =>
      drawCategory(
        category,
        goals.filter((goal) => goal.category === category),
      ),
    );
  };

  return (
    <Screen
      header={<TitleBar title="Goals" backTo="/more" actions={<IconButton icon="add" {...NEW_GOAL} />} />}
    >
      <UnderlineTabs options={TABS} value={status} onChange={setStatus} />
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow pb-6">
        <View className="px-5 pt-2">
          <UnsentNote />
        </View>
        <ReadView read={read} skeleton={<Skeleton />}>
          {drawGoals}
        </ReadView>
      </ScrollView>
    </Screen>
  );
};

export default GoalsScreen;
