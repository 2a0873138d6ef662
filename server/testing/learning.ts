import { createAttempt } from '@student-career/contract/applying/learning';
import type { Attempt } from '@student-career/contract/applying/learning';

import { catalogue } from '../src/applying/learning/catalogue';
import type { Tester, TestServer } from './server';

/** Hands in an activity with its first `right` answers right, or all of them. */
export const play = (
  server: TestServer,
  student: Tester,
  slug: string,
  right = Infinity,
): Promise<Attempt> => {
  const { standing, challenge } = catalogue(server.ctx);
  const { questions } = standing.find(({ id }) => id === slug) ?? challenge(slug);
  const answers = questions.map(
    ({ correctIndex, options }, index) => ((correctIndex ?? 0) + (index < right ? 0 : 1)) % options.length,
  );
  return student.call(createAttempt, { params: { slug }, body: { answers } });
};
