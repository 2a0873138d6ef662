import { randomUUID } from 'node:crypto';

import { applyEdit, sendEdit } from '@student-career/contract/goals/edits';
import type { GoalEdit } from '@student-career/contract/goals/edits';
import {
  createGoal,
  createTask,
  deleteGoal,
  deleteTask,
  listGoals,
  updateGoal,
  updateTask,
} from '@student-career/contract/goals/goals';
import { DAY_MS, MINUTE_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { useTestServer } from '../../testing/server';
import { shifted } from '../platform/local-time';

const server = useTestServer();

const withTask = async () => {
  const me = await server.signUp();
  const goal = await me.call(createGoal, { body: { title: 'Graduate', category: 'academic' } });
  const task = await me.call(createTask, {
    params: { id: goal.id },
    body: { description: 'Write the thesis' },
  });
  return { me, goal, task };
};

const minutesAgo = (minutes: number) => shifted(server.now, -minutes * MINUTE_MS);

test('the last edit wins field by field, whichever arrives first', async () => {
  const { me, task } = await withTask();
  const params = { id: task.id };
  await me.call(updateTask, { params, body: { description: 'Newer', editedAt: minutesAgo(1) } });
  expect(
    await me.call(updateTask, {
      params,
      body: { description: 'Older', done: true, editedAt: minutesAgo(5) },
    }),
  ).toMatchObject({
    description: 'Newer',
    done: true,
    doneAt: minutesAgo(5),
  });
});

test('a clock that runs ahead does not win for ever', async () => {
  const { me, goal } = await withTask();
  const params = { id: goal.id };
  await me.call(updateGoal, {
    params,
    body: { title: 'From the future', editedAt: shifted(server.now, DAY_MS) },
  });
  server.advance(MINUTE_MS);
  expect((await me.call(updateGoal, { params, body: { title: 'Really later' } })).title).toBe('Really later');
});

test('what was deleted stays deleted, whatever arrives late', async () => {
  const { me, goal, task } = await withTask();
  await me.call(deleteTask, { params: { id: task.id } });
  await expect(me.call(updateTask, { params: { id: task.id }, body: { done: true } })).rejects.toMatchObject({
    status: 404,
  });
  await expect(me.call(createTask, { params: { id: goal.id }, body: task })).rejects.toMatchObject({
    status: 404,
  });
  await me.call(deleteGoal, { params: { id: goal.id } });
  await expect(me.call(createGoal, { body: goal })).rejects.toMatchObject({ status: 404 });
  expect((await me.call(listGoals)).items).toEqual([]);
});

test('knowing its id gives nobody else a goal or a task', async () => {
  const { me, goal, task } = await withTask();
  const { me: other, goal: theirs } = await withTask();
  const tries = await Promise.allSettled([
    other.call(createGoal, { body: goal }),
    other.call(updateGoal, { params: { id: goal.id }, body: { title: 'Mine' } }),
    other.call(createTask, { params: { id: goal.id }, body: { description: 'Mine' } }),
    other.call(createTask, { params: { id: theirs.id }, body: task }),
    other.call(updateTask, { params: { id: task.id }, body: { done: true } }),
  ]);
  expect(tries).toMatchObject(tries.map(() => ({ reason: { status: 404 } })));
  await other.call(deleteGoal, { params: { id: goal.id } });
  await other.call(deleteTask, { params: { id: task.id } });
  expect((await me.call(listGoals)).items).toEqual([{ ...goal, tasks: [task] }]);
});

test('a queue that is sent with repeats leaves on the server what the device showed', async () => {
  const step = fc.record({
    kind: fc.nat(7),
    pick: fc.nat(),
    text: fc.stringMatching(/^[a-z]{1,6}$/),
    twice: fc.boolean(),
  });
  const run = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (steps) => {
    const me = await server.signUp();
    let shown: ReturnType<typeof applyEdit> = [];
    for (const { kind, pick, text, twice } of steps) {
      const goal = shown[pick % shown.length];
      const task = goal?.tasks[pick % goal.tasks.length];
      const [id, editedAt] = [randomUUID(), server.now.toISOString()];
      const blank = {
        category: 'career',
        description: '',
        targetDate: null,
        status: 'active',
        tasks: [],
      } as const;
      const addTask = goal && {
        type: 'addTask',
        task: { id, goalId: goal.id, description: text, dueDate: null, done: false, doneAt: null },
      };
      const edit = ([
        undefined,
        goal && { type: 'changeGoal', id: goal.id, fields: { title: text, status: 'archived' }, editedAt },
        goal && { type: 'deleteGoal', id: goal.id },
        addTask,
        addTask,
        task && { type: 'changeTask', id: task.id, fields: { done: !task.done }, editedAt },
        task && { type: 'changeTask', id: task.id, fields: { dueDate: '2027-02-01' }, editedAt },
        task && { type: 'deleteTask', id: task.id },
      ][kind] ??
        addTask ?? { type: 'addGoal', goal: { ...blank, id, userId: me.id, title: text } }) as GoalEdit;

      for (let sent = 0; sent < (twice ? 2 : 1); sent++) {
        shown = applyEdit(shown, edit);
        await sendEdit(me.call.bind(me), edit);
      }
    }
    expect((await me.call(listGoals)).items).toEqual(shown);
  });
  await fc.assert(run, { numRuns: 8 });
});
