import type { GoalFields } from '@student-career/contract/goals/goals';

import { sampleAccount } from '../people/accounts/samples';
import type { Context } from '../platform/context';
import { addToDay, localDay } from '../platform/local-time';
import { addGoal, addTask } from './write';

/** Dates are in days from the first start. A task whose day has passed is done. */
const SAMPLE_GOALS: (Pick<GoalFields, 'title' | 'category'> & { due: number; tasks: [string, number][] })[] =
  [
    {
      title: 'Land a summer data internship',
      category: 'career',
      due: 60,
      tasks: [
        ['Cut my CV down to one page', -6],
        ['Put the bike-share project online', -2],
        ['Do a practice SQL interview', 2],
        ['Apply to five internships', 12],
      ],
    },
    {
      title: 'Pass Statistics II',
      category: 'academic',
      due: 30,
      tasks: [
        ['Redo the regression problem set', -1],
        ['Sit last year’s paper against the clock', 20],
      ],
    },
  ];

export const seedGoals = async (ctx: Context): Promise<void> => {
  const { id: userId, timeZone } = await sampleAccount(ctx, 'student');
  const inDays = (count: number): string => addToDay(localDay(ctx.now(), timeZone), count);
  for (const { due, tasks, ...fields } of SAMPLE_GOALS) {
    const goal = await addGoal(ctx, userId, {
      ...fields,
      description: 'A sample goal.',
      targetDate: inDays(due),
    });
    for (const [description, day] of tasks) {
      await addTask(ctx, userId, goal.id, { description, dueDate: inDays(day), done: day < 0 });
    }
  }
};
