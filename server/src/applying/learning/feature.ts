import { createAttempt, getActivity, listActivities } from '@student-career/contract/applying/learning';

import type { Feature } from '../../platform/feature';
import { markAttempt } from './attempts';
import { catalogue } from './catalogue';
import { readProgress } from './progress';

export const learning: Feature = {
  routes: (api) => {
    // Read now, so that a malformed file stops the start and not a student.
    const { standing } = catalogue(api.ctx);

    api.handle(listActivities, async ({ ctx, user }) => {
      const progress = await readProgress(ctx, user);
      const items = [...progress.challenges(), ...standing].map((exercise) => progress.summarise(exercise));
      return { items, nextCursor: null };
    });
    api.handle(getActivity, async ({ ctx, user, params }) => {
      const progress = await readProgress(ctx, user);
      const { exercise } = progress.open(params.slug);
      return {
        ...progress.summarise(exercise),
        reading: exercise.reading,
        questions: exercise.questions.map(({ text, options }) => ({ text, options })),
      };
    });
    api.handle(createAttempt, ({ ctx, user, params, body }) =>
      markAttempt(ctx, user.id, params.slug, body.answers),
    );
  },
};
