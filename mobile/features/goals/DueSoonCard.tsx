import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoals } from '@/api/goals';
import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import { dueItems, dueTag } from '@/features/goals/due';
import { daysUntil } from '@/utils/wording/dates';

const SOON_DAYS = 14;
const SHOWN = 3;

/** Drawn from the device's own copy, so it costs Home no request and includes edits made offline. */
const DueSoonCard = (): ReactElement => {
  const goals = useGoals() ?? [];
  const soon = dueItems(goals).filter(({ day }) => daysUntil(day) <= SOON_DAYS);
  const prompt =
    goals.length > 0
      ? { title: 'Nothing due in the next two weeks', onPress: () => router.push('/goals') }
      : {
          title: 'Set your first goal',
          detail: 'Its next steps will show here.',
          onPress: () => router.push('/goals/edit'),
        };

  return (
    <Card title="Goals due soon" className="pb-2">
      {soon.slice(0, SHOWN).map(({ id, goal, task, day }) => (
        <Row
          key={id}
          bare
          title={task ?? goal.title}
          detail={task && goal.title}
          trailing={<Tag {...dueTag(day)} />}
          onPress={() => router.push(`/goals/${goal.id}`)}
        />
      ))}
      {soon.length === 0 && <Row bare chevron icon="flag-outline" {...prompt} />}
    </Card>
  );
};

export default DueSoonCard;
