import { DAY_MS } from '@student-career/contract/platform/time';

import { addToDay } from '../../platform/local-time';
import { QUESTIONS_PER_SET } from './content';
import type { Topic, WrittenQuestion } from './content';
import { pose, REWARDS, shuffled } from './exercises';
import type { Exercise, Question } from './exercises';

export type Period = 'daily' | 'monthly';

const MONTHLY_QUESTIONS = 2 * QUESTIONS_PER_SET;
const MONTH_NAME = new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' });

const draw = (id: string, topics: Topic[], count: number): Question[] => {
  const pool: WrittenQuestion[] = topics.flatMap((topic) => [...topic.module, ...topic.quiz, ...topic.spare]);
  return pose(id, shuffled(pool, id, (question) => question.ask).slice(0, count));
};

/** `daily-2027-01-06` or `monthly-2027-01`. */
export const challengeId = (period: Period, day: string): string =>
  `${period}-${period === 'daily' ? day : day.slice(0, 7)}`;

/** A challenge follows from its id, so they rotate for ever and everybody gets the same one on a date. */
export const buildChallenge = (id: string, topics: Topic[]): Exercise => {
  const date = id.slice(id.indexOf('-') + 1);
  const shared = { id, type: 'challenge', tier: 'basic', reading: null } as const;

  if (id.startsWith('daily')) {
    const topic = topics[(Date.parse(date) / DAY_MS) % topics.length] as Topic;
    return {
      ...shared,
      ...REWARDS.daily,
      period: 'daily',
      title: topic.title,
      startsAt: date,
      endsAt: date,
      questions: draw(id, [topic], QUESTIONS_PER_SET),
    };
  }

  const startsAt = `${date}-01`;
  return {
    ...shared,
    ...REWARDS.monthly,
    period: 'monthly',
    title: `${MONTH_NAME.format(new Date(startsAt))} all-round challenge`,
    startsAt,
    endsAt: addToDay(addToDay(startsAt, 1, 'month'), -1),
    questions: draw(id, topics, MONTHLY_QUESTIONS),
  };
};
