import type { Endpoint, InputOf } from '../platform/endpoint';
import { createGoal, createTask, deleteGoal, deleteTask, updateGoal, updateTask } from './goals';
import type { Goal, GoalFields, Task, TaskFields } from './goals';

/** One change, as a device queues it. Applying or sending it twice is the same as once. */
export type GoalEdit =
  | { type: 'addGoal'; goal: Goal }
  | { type: 'changeGoal'; id: string; fields: Partial<GoalFields>; editedAt: string }
  | { type: 'deleteGoal'; id: string }
  | { type: 'addTask'; task: Task }
  | { type: 'changeTask'; id: string; fields: Partial<TaskFields>; editedAt: string }
  | { type: 'deleteTask'; id: string };

const added = <Item extends { id: string }>(items: Item[], item: Item): Item[] =>
  items.some(({ id }) => id === item.id) ? items : [...items, item];

const changed = <Item extends { id: string }>(
  items: Item[],
  id: string,
  change: (item: Item) => Item,
): Item[] => items.map((item) => (item.id === id ? change(item) : item));

const without = <Item extends { id: string }>(items: Item[], id: string): Item[] =>
  items.filter((item) => item.id !== id);

/** The columns that a change to a task sets: ticking it also notes when. */
export const withDoneAt = (fields: Partial<TaskFields>, editedAt: string): Partial<Task> =>
  fields.done === undefined ? fields : { ...fields, doneAt: fields.done ? editedAt : null };

/** What the goals look like on the device, before the server has heard of the edit. */
export const applyEdit = (goals: Goal[], edit: GoalEdit): Goal[] => {
  const withTasks = (change: (tasks: Task[]) => Task[]): Goal[] =>
    goals.map((goal) => ({ ...goal, tasks: change(goal.tasks) }));

  switch (edit.type) {
    case 'addGoal':
      return added(goals, edit.goal);
    case 'changeGoal':
      return changed(goals, edit.id, (goal) => ({ ...goal, ...edit.fields }));
    case 'deleteGoal':
      return without(goals, edit.id);
    case 'addTask':
      return changed(goals, edit.task.goalId, (goal) => ({ ...goal, tasks: added(goal.tasks, edit.task) }));
    case 'changeTask':
      return withTasks((tasks) =>
        changed(tasks, edit.id, (task) => ({ ...task, ...withDoneAt(edit.fields, edit.editedAt) })),
      );
    case 'deleteTask':
      return withTasks((tasks) => without(tasks, edit.id));
  }
};

export const sendEdit = (
  request: <E extends Endpoint>(endpoint: E, input: InputOf<E>) => Promise<unknown>,
  edit: GoalEdit,
): Promise<unknown> => {
  switch (edit.type) {
    case 'addGoal':
      return request(createGoal, { body: edit.goal });
    case 'changeGoal':
      return request(updateGoal, {
        params: { id: edit.id },
        body: { ...edit.fields, editedAt: edit.editedAt },
      });
    case 'deleteGoal':
      return request(deleteGoal, { params: { id: edit.id } });
    case 'addTask':
      return request(createTask, { params: { id: edit.task.goalId }, body: edit.task });
    case 'changeTask':
      return request(updateTask, {
        params: { id: edit.id },
        body: { ...edit.fields, editedAt: edit.editedAt },
      });
    case 'deleteTask':
      return request(deleteTask, { params: { id: edit.id } });
  }
};
