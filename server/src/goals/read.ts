import type { Goal, Task } from '@student-career/contract/goals/goals';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';

import type { Context } from '../platform/context';
import { pageBySeq } from '../platform/paging';
import { notFound } from '../platform/refusal';

const selectGoals = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('goals')
    .select(['id', 'userId', 'category', 'title', 'description', 'targetDate', 'status'])
    .where('userId', '=', userId);

const selectTasks = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('tasks')
    .select(['id', 'goalId', 'description', 'dueDate', 'done', 'doneAt'])
    .where('userId', '=', userId)
    .orderBy('seq');

export const readGoals = async (ctx: Context, userId: string, query: PageQuery): Promise<Page<Goal>> => {
  const page = await pageBySeq(selectGoals(ctx, userId), 'seq', query, 'asc');
  const tasks = await selectTasks(ctx, userId)
    .where((eb) => eb('goalId', '=', eb.fn.any(eb.val(page.items.map((goal) => goal.id)))))
    .execute();
  const items = page.items.map((goal) => ({
    ...goal,
    tasks: tasks.filter((task) => task.goalId === goal.id),
  }));
  return { ...page, items };
};

export const readGoal = async (ctx: Context, userId: string, id: string): Promise<Goal> => ({
  ...(await selectGoals(ctx, userId).where('id', '=', id).executeTakeFirstOrThrow(notFound('goal'))),
  tasks: await selectTasks(ctx, userId).where('goalId', '=', id).execute(),
});

export const readTask = (ctx: Context, userId: string, id: string): Promise<Task> =>
  selectTasks(ctx, userId).where('id', '=', id).executeTakeFirstOrThrow(notFound('task'));
