import type { Goal } from '@student-career/contract/goals';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/AppText';
import ProgressBar from '@/common/ProgressBar';
import Tag from '@/common/Tag';
import { dueTag } from '@/features/goals/due';
import { plural } from '@/utils/words';

interface GoalProgressProps {
  goal: Goal;
}

const GoalProgress = ({ goal: { tasks, status, targetDate } }: GoalProgressProps): ReactElement => {
  const done = tasks.filter((task) => task.done).length;
  return (
    <View className="gap-2 pt-1">
      <ProgressBar label="Tasks done" value={done / tasks.length} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="detail" color="muted">
          {tasks.length > 0 ? `${done} of ${plural(tasks.length, 'task')} done` : 'No tasks yet'}
        </AppText>
        {status === 'done' && <Tag tone="good" label="Reached" />}
        {status === 'archived' && <Tag label="Archived" />}
        {status === 'active' && targetDate && <Tag {...dueTag(targetDate)} />}
      </View>
    </View>
  );
};

export default GoalProgress;
