import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { choice, day, flag, id, instant, listOf, typed } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';

export const GOAL_CATEGORIES = ['personal', 'academic', 'career'] as const;
export const MAX_GOALS = 200;
export const MAX_TASKS = 100;
export const MAX_GOAL_DESCRIPTION_LENGTH = 2000;
export const TOO_MANY_GOALS = `You can keep ${MAX_GOALS} goals. Delete one first.`;
export const TOO_MANY_TASKS = `A goal can have ${MAX_TASKS} tasks.`;

export const goalFieldsSchema = object({
  title: typed('Title', 120).required('Give the goal a title'),
  category: choice(GOAL_CATEGORIES),
  description: typed('Description', MAX_GOAL_DESCRIPTION_LENGTH),
  targetDate: day.nullable(),
  status: choice(['active', 'done', 'archived']),
});

export const taskFieldsSchema = object({
  description: typed('The task', 300).required('Describe the task'),
  dueDate: day.nullable(),
  done: flag,
});

export const taskSchema = taskFieldsSchema.shape({ id, goalId: id, doneAt: instant.nullable() });

export const goalSchema = goalFieldsSchema.shape({ id, userId: id, tasks: listOf(taskSchema) });

export type GoalFields = InferType<typeof goalFieldsSchema>;
export type TaskFields = InferType<typeof taskFieldsSchema>;
export type Goal = InferType<typeof goalSchema>;
export type Task = InferType<typeof taskSchema>;

/** When the user made the edit, which for one made offline is before it arrives. Left out, it is now. */
const editedAt = instant.optional();

export const listGoals = endpoint({
  method: 'GET',
  path: '/goals',
  summary: 'Your goals with their tasks, oldest first',
  query: pageQuery,
  response: pageOf(goalSchema),
});

export const createGoal = endpoint({
  method: 'POST',
  path: '/goals',
  summary: 'Add a goal. Sending its `id` again adds nothing',
  body: goalFieldsSchema
    .partial()
    .concat(goalFieldsSchema.pick(['title', 'category']))
    .shape({ id: id.optional() }),
  response: goalSchema,
});

export const updateGoal = endpoint({
  method: 'PATCH',
  path: '/goals/:id',
  summary: 'Change a goal. For each field, the edit that was made last wins',
  body: goalFieldsSchema.partial().shape({ editedAt }),
  response: goalSchema,
});

export const deleteGoal = endpoint({
  method: 'DELETE',
  path: '/goals/:id',
  summary: 'Delete a goal for good',
});

export const createTask = endpoint({
  method: 'POST',
  path: '/goals/:id/tasks',
  summary: 'Add a task to a goal. Sending its `id` again adds nothing',
  body: taskFieldsSchema
    .partial()
    .concat(taskFieldsSchema.pick(['description']))
    .shape({ id: id.optional() }),
  response: taskSchema,
});

export const updateTask = endpoint({
  method: 'PATCH',
  path: '/tasks/:id',
  summary: 'Change a task. For each field, the edit that was made last wins',
  body: taskFieldsSchema.partial().shape({ editedAt }),
  response: taskSchema,
});

export const deleteTask = endpoint({
  method: 'DELETE',
  path: '/tasks/:id',
  summary: 'Delete a task for good',
});
