import type { Goal, Task } from '@student-career/contract/goals/goals';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { editGoals } from '@/api/goals';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import IconButton from '@/common/controls/IconButton';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import ReadView from '@/common/states/ReadView';
import AppText from '@/common/text/AppText';
import { changeGoal } from '@/features/goals/edits';
import GoalProgress from '@/features/goals/GoalProgress';
import { CATEGORY_LABELS } from '@/features/goals/labels';
import TaskRow from '@/features/goals/TaskRow';
import TaskSheet from '@/features/goals/TaskSheet';
import UnsentNote from '@/features/goals/UnsentNote';
import { useSyncedGoals } from '@/features/goals/useSyncedGoals';
import { goBack } from '@/utils/navigation/routes';
import { confirm } from '@/utils/overlays/confirm';
import { useMenu } from '@/utils/overlays/useMenu';
import type { MenuItem } from '@/utils/overlays/useMenu';

const confirmDelete = async ({ id, title }: Goal): Promise<void> => {
  const question = { title: `Delete “${title}”?`, message: 'Its tasks go with it, on every device.' };
  if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
  goBack('/goals');
  editGoals({ type: 'deleteGoal', id });
};

const menuFor = (goal: Goal): (MenuItem | false)[] => {
  const moveTo = (status: Goal['status'], label: string): MenuItem | false =>
    goal.status !== status && { label, onPress: () => changeGoal(goal, { status }) };
  return [
    { label: 'Edit goal', onPress: () => router.push(`/goals/edit?id=${goal.id}`) },
    moveTo('active', 'Make active again'),
    moveTo('done', 'Mark as reached'),
    moveTo('archived', 'Archive'),
    { label: 'Delete', destructive: true, onPress: () => confirmDelete(goal) },
  ];
};

const isReadyToClose = ({ status, tasks }: Goal): boolean =>
  status === 'active' && tasks.length > 0 && tasks.every(({ done }) => done);

const GoalScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useSyncedGoals();
  const goal = read.data?.find((candidate) => candidate.id === id);
  const [editing, setEditing] = useState<{ task?: Task }>();
  const showMenu = useMenu();

  const menu = goal && (
    <IconButton icon="ellipsis-horizontal" label="Goal options" onPress={() => showMenu(menuFor(goal))} />
  );

  return (
    <Screen
      scroll
      className="gap-3"
      onRefresh={read.refresh}
      header={<TitleBar title={goal && CATEGORY_LABELS[goal.category]} backTo="/goals" actions={menu} />}
      footer={goal && <Button icon="add" label="Add a task" onPress={() => setEditing({})} />}
    >
      <UnsentNote />
      <ReadView read={read}>
        {() =>
          goal ? (
            <>
              <AppText role="heading" variant="title">
                {goal.title}
              </AppText>
              {goal.description ? <AppText selectable>{goal.description}</AppText> : null}
              <GoalProgress goal={goal} />
              <View>
                {goal.tasks.map((task) => (
                  <TaskRow key={task.id} task={task} onEdit={() => setEditing({ task })} />
                ))}
              </View>
              {isReadyToClose(goal) && (
                <Notice
                  tone="good"
                  action={{ label: 'Mark as reached', onPress: () => changeGoal(goal, { status: 'done' }) }}
                >
                  Every task is done.
                </Notice>
              )}
              {editing && <TaskSheet goal={goal} task={editing.task} onClose={() => setEditing(undefined)} />}
            </>
          ) : (
            <EmptyState
              icon="flag-outline"
              title="This goal is gone"
              message="It may have been deleted on another device."
              action={{ label: 'See your goals', onPress: () => router.dismissTo('/goals') }}
            />
          )
        }
      </ReadView>
    </Screen>
  );
};

export default GoalScreen;
