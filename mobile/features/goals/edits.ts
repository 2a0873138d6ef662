import { MAX_GOALS, MAX_TASKS, TOO_MANY_GOALS, TOO_MANY_TASKS } from '@student-career/contract/goals/goals';
import type { Goal, GoalFields, Task, TaskFields } from '@student-career/contract/goals/goals';
import { randomUUID } from 'expo-crypto';

import { editGoals } from '@/api/goals';
import { askToNotify } from '@/utils/device/notifications';

/** Only what differs is sent, so that an edit to another field on another device stands. */
const changesTo = <Fields extends object>(
  before: Fields,
  after: Partial<Fields>,
): { fields: Partial<Fields>; editedAt: string } => {
  const changed = Object.entries(after).filter(([name, value]) => before[name as keyof Fields] !== value);
  return { fields: Object.fromEntries(changed) as Partial<Fields>, editedAt: new Date().toISOString() };
};

/** Giving something a date is the moment at which a reminder makes sense. */
const offerReminder = (day: string | null | undefined): void => void (day && askToNotify());

// The limits are checked here too, since an edit that is refused later would lose its text.

export const addGoal = (userId: string, existing: Goal[], fields: GoalFields): string => {
  if (existing.length >= MAX_GOALS) throw new Error(TOO_MANY_GOALS);
  const id = randomUUID();
  editGoals({ type: 'addGoal', goal: { ...fields, id, userId, tasks: [] } });
  offerReminder(fields.targetDate);
  return id;
};

export const changeGoal = (goal: Goal, fields: Partial<GoalFields>): void => {
  editGoals({ type: 'changeGoal', id: goal.id, ...changesTo<GoalFields>(goal, fields) });
  offerReminder(fields.targetDate);
};

export const addTask = (goal: Goal, fields: Omit<TaskFields, 'done'>): void => {
  if (goal.tasks.length >= MAX_TASKS) throw new Error(TOO_MANY_TASKS);
  editGoals({
    type: 'addTask',
    task: { ...fields, id: randomUUID(), goalId: goal.id, done: false, doneAt: null },
  });
  offerReminder(fields.dueDate);
};

export const changeTask = (task: Task, fields: Partial<TaskFields>): void => {
  editGoals({ type: 'changeTask', id: task.id, ...changesTo<TaskFields>(task, fields) });
  offerReminder(fields.dueDate);
};
