import type { Activity } from '@student-career/contract/applying/learning';

import { sha256 } from '../../platform/secrets';
import type { Questionnaire, Topic, WrittenQuestion } from './content';

export interface Question {
  text: string;
  options: string[];
  correctIndex: number | null;
  /** What to say after each option was chosen. */
  explanations: string[];
}

/** An activity with its answers, as only the server knows it. */
export type Exercise = Omit<Activity, 'questions' | 'questionCount' | 'minutes' | 'locked' | 'completed'> & {
  questions: Question[];
};

export const REWARDS = {
  basic: { module: { coinReward: 10, xpReward: 60 }, quiz: { coinReward: 20, xpReward: 50 } },
  advanced: { module: { coinReward: 20, xpReward: 120 }, quiz: { coinReward: 30, xpReward: 100 } },
  questionnaire: { coinReward: 10, xpReward: 30 },
  daily: { coinReward: 10, xpReward: 25 },
  monthly: { coinReward: 40, xpReward: 150 },
} as const;

/** The same order for the same seed, in every process. It depends on the items' text alone. */
export const shuffled = <T>(items: T[], seed: string, textOf: (item: T) => string): T[] =>
  items
    .map((item) => ({ item, rank: sha256(`${seed}\n${textOf(item)}`) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : 1))
    .map(({ item }) => item);

/** Files list the right answer apart, so an author cannot favour a position. */
export const pose = (activityId: string, written: WrittenQuestion[]): Question[] =>
  written.map(({ ask, right, wrong, why }) => {
    const options = shuffled([right, ...wrong], `${activityId} ${ask}`, String);
    return { text: ask, options, correctIndex: options.indexOf(right), explanations: options.map(() => why) };
  });

const TIMELESS = { period: 'none', startsAt: null, endsAt: null } as const;

export const fromTopic = (topic: Topic): Exercise[] =>
  (['module', 'quiz'] as const).map((type) => {
    const id = `${topic.slug}-${type}`;
    return {
      ...TIMELESS,
      ...REWARDS[topic.tier][type],
      id,
      type,
      tier: topic.tier,
      title: type === 'module' ? topic.title : topic.quizTitle,
      reading: type === 'module' ? topic.reading : null,
      questions: pose(id, topic[type]),
    };
  });

export const fromQuestionnaire = ({ slug, title, questions }: Questionnaire): Exercise => ({
  ...TIMELESS,
  ...REWARDS.questionnaire,
  id: `${slug}-questionnaire`,
  type: 'questionnaire',
  tier: 'basic',
  title,
  reading: null,
  questions: questions.map(({ ask, options }) => ({
    text: ask,
    options: options.map((option) => option.text),
    correctIndex: null,
    explanations: options.map((option) => option.advice),
  })),
});
