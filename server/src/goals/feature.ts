import {
  createGoal,
  createTask,
  deleteGoal,
  deleteTask,
  listGoals,
  updateGoal,
  updateTask,
} from '@student-career/contract/goals/goals';

import type { Feature } from '../platform/feature';
import { GOALS_EXPORT } from './export';
import { readGoals } from './read';
import { seedGoals } from './samples';
import { addGoal, addTask, changeGoal, changeTask, remove } from './write';

export const goals: Feature = {
  routes: (api) => {
    api.handle(listGoals, ({ ctx, user, query }) => readGoals(ctx, user.id, query));
    api.handle(createGoal, ({ ctx, user, body }) => addGoal(ctx, user.id, body));
    api.handle(updateGoal, ({ ctx, user, params, body }) => changeGoal(ctx, user.id, params.id, body));
    api.handle(deleteGoal, ({ ctx, user, params }) => remove(ctx, 'goals', user.id, params.id));
    api.handle(createTask, ({ ctx, user, params, body }) => addTask(ctx, user.id, params.id, body));
    api.handle(updateTask, ({ ctx, user, params, body }) => changeTask(ctx, user.id, params.id, body));
    api.handle(deleteTask, ({ ctx, user, params }) => remove(ctx, 'tasks', user.id, params.id));
  },
  samples: seedGoals,
  exported: GOALS_EXPORT,
};
