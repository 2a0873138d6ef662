import { LRUCache } from 'lru-cache';

import { perServer } from '../../platform/context';
import { shippedFile } from '../../platform/files';
import { buildChallenge } from './challenges';
import { readContent } from './content';
import { fromQuestionnaire, fromTopic } from './exercises';
import type { Exercise } from './exercises';

/** More than the dates and months that are current somewhere on Earth. */
const CHALLENGES_KEPT = 16;

interface Catalogue {
  /** Modules, quizzes and questionnaires. */
  standing: Exercise[];
  challenge: (id: string) => Exercise;
}

export const catalogue = perServer((): Catalogue => {
  const { topics, questionnaires } = readContent(shippedFile('learning'));
  const freeTopics = topics.filter((topic) => topic.tier === 'basic');
  const challenges = new LRUCache<string, Exercise>({
    max: CHALLENGES_KEPT,
    memoMethod: (id) => buildChallenge(id, freeTopics),
  });
  return {
    standing: [...topics.flatMap(fromTopic), ...questionnaires.map(fromQuestionnaire)],
    challenge: (id) => challenges.memo(id),
  };
});
