import type { Goal } from '@student-career/contract/goals/goals';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import ProgressBar from '@/common/content/ProgressBar';
import Tag from '@/common/content/Tag';
import AppText from '@/common/text/AppText';
import { dueTag } from '@/features/goals/due';
import { plural } from '@/utils/wording/words';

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
