import { randomUUID } from 'node:crypto';

import { withDoneAt } from '@student-career/contract/goals/edits';
import { MAX_GOALS, MAX_TASKS, TOO_MANY_GOALS, TOO_MANY_TASKS } from '@student-career/contract/goals/goals';
import type {
  createGoal,
  createTask,
  Goal,
  Task,
  updateGoal,
  updateTask,
} from '@student-career/contract/goals/goals';
import type { BodyOf } from '@student-career/contract/platform/endpoint';

import { lockAccount } from '../people/accounts/store';
import type { Context } from '../platform/context';
import { toJson } from '../platform/database/tables';
import { notFound, Refusal } from '../platform/refusal';
import { clampToNow, winningFields } from './last-write';
import { readGoal, readTask } from './read';

type Table = 'goals' | 'tasks';

const NOUNS = { goals: 'goal', tasks: 'task' } as const;

// Each write takes the account's lock first, so that two devices' edits never interleave.

const refuseDeletedId = async (ctx: Context, table: Table, userId: string, id: string): Promise<void> => {
  const deleted = ctx.db
    .selectFrom('deletedGoalItems')
    .select('id')
    .where((eb) => eb.and({ userId, id }));
  if (await deleted.executeTakeFirst()) throw notFound(NOUNS[table])();
};

export const addGoal = async (
  ctx: Context,
  userId: string,
  { id = randomUUID(), ...fields }: BodyOf<typeof createGoal>,
): Promise<Goal> => {
  await lockAccount(ctx, userId);
  await refuseDeletedId(ctx, 'goals', userId, id);
  await ctx.db
    .insertInto('goals')
    .values({ ...fields, id, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const kept = await ctx.db.selectFrom('goals').select('id').where('userId', '=', userId).execute();
  if (kept.length > MAX_GOALS) throw new Refusal('CONFLICT', TOO_MANY_GOALS);
  return readGoal(ctx, userId, id);
};

export const addTask = async (
  ctx: Context,
  userId: string,
  goalId: string,
  { id = randomUUID(), ...fields }: BodyOf<typeof createTask>,
): Promise<Task> => {
  await lockAccount(ctx, userId);
  await refuseDeletedId(ctx, 'tasks', userId, id);
  const { tasks } = await readGoal(ctx, userId, goalId);
  if (tasks.filter((task) => task.id !== id).length >= MAX_TASKS)
    throw new Refusal('CONFLICT', TOO_MANY_TASKS);
  await ctx.db
    .insertInto('tasks')
    .values({ ...fields, doneAt: fields.done ? ctx.now() : null, id, goalId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readTask(ctx, userId, id);
};

/** Settles an edit against those that came before it. */
const settle = async <Fields extends object>(
  ctx: Context,
  table: Table,
  owned: { id: string; userId: string },
  { editedAt, ...fields }: Fields & { editedAt?: string },
) => {
  await lockAccount(ctx, owned.userId);
  const stored = await ctx.db
    .selectFrom(table)
    .select('editTimes')
    .where((eb) => eb.and(owned))
    .executeTakeFirstOrThrow(notFound(NOUNS[table]));
  const at = clampToNow(editedAt, ctx.now());
  const { won, editTimes } = winningFields(fields, at, stored.editTimes);
  return { won, at, editTimes: toJson(editTimes) };
};

export const changeGoal = async (
  ctx: Context,
  userId: string,
  id: string,
  edit: BodyOf<typeof updateGoal>,
): Promise<Goal> => {
  const { won, editTimes } = await settle(ctx, 'goals', { id, userId }, edit);
  await ctx.db
    .updateTable('goals')
    .set({ ...won, editTimes })
    .where('id', '=', id)
    .execute();
  return readGoal(ctx, userId, id);
};

export const changeTask = async (
  ctx: Context,
  userId: string,
  id: string,
  edit: BodyOf<typeof updateTask>,
): Promise<Task> => {
  const { won, at, editTimes } = await settle(ctx, 'tasks', { id, userId }, edit);
  await ctx.db
    .updateTable('tasks')
    .set({ ...withDoneAt(won, at), editTimes })
    .where('id', '=', id)
    .execute();
  return readTask(ctx, userId, id);
};

/** Deleting what is gone already is no error. */
export const remove = async (ctx: Context, table: Table, userId: string, id: string): Promise<void> => {
  await lockAccount(ctx, userId);
  const deleted = await ctx.db
    .deleteFrom(table)
    .where((eb) => eb.and({ id, userId }))
    .returning('id')
    .executeTakeFirst();
  if (deleted)
    await ctx.db
      .insertInto('deletedGoalItems')
      .values({ userId, id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
};
