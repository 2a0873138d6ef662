import type { Task } from '@student-career/contract/goals/goals';
import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import IconButton from '@/common/controls/IconButton';
import AppText from '@/common/text/AppText';
import { dueTag } from '@/features/goals/due';
import { changeTask } from '@/features/goals/edits';
import { usePalette } from '@/stores/theme';
import { relativeDay } from '@/utils/wording/dates';

// In a browser the box holds a real input, which `inert` takes out of the tab order.
const DECORATIVE = { 'aria-hidden': true, pointerEvents: 'none', inert: true } as const;

interface TaskRowProps {
  task: Task;
  onEdit: () => void;
}

/** The whole row is the toggle, so the box itself only shows the state. */
const TaskRow = ({ task, onEdit }: TaskRowProps): ReactElement => {
  const { description, done, doneAt, dueDate } = task;
  const { button } = usePalette();

  return (
    <Row
      bare
      whole
      role="checkbox"
      aria-checked={done}
      aria-label={description}
      onPress={() => changeTask(task, { done: !done })}
      leading={
        // In a browser an unticked Checkbox is always filled white, so the outline is ours.
        <View
          {...DECORATIVE}
          className={`h-[22px] w-[22px] items-center justify-center overflow-hidden rounded-md ${done ? '' : 'border-2 border-muted'}`}
        >
          <Checkbox value={done} color={button} style={{ width: 22, height: 22, opacity: done ? 1 : 0 }} />
        </View>
      }
      title={
        done ? (
          <AppText color="muted" className="line-through">
            {description}
          </AppText>
        ) : (
          description
        )
      }
      detail={doneAt && `Done ${relativeDay(doneAt)}`}
      action={
        <IconButton
          icon="create-outline"
          color="muted"
          size={20}
          label={`Edit ${description}`}
          onPress={onEdit}
        />
      }
    >
      {dueDate && !done ? (
        <View className="flex-row">
          <Tag {...dueTag(dueDate)} />
        </View>
      ) : null}
    </Row>
  );
};

export default TaskRow;
