import { getHome } from '@student-career/contract/discovery/home';

import { readAllowance } from '../../applying/applications/allowance';
import { readChallenges } from '../../applying/learning/progress';
import type { Feature } from '../../platform/feature';
import { newForYou } from '../saved-searches/new-matches';
import { matchScholarships } from '../scholarships/matches';

const ROWS_PER_CARD = 2;

export const home: Feature = {
  routes: (api) =>
    api.handle(getHome, async ({ ctx, user }) => {
      const [allowance, challenges, matches, scholarships] = await Promise.all([
        readAllowance(ctx, user),
        readChallenges(ctx, user),
        newForYou(ctx, user, ROWS_PER_CARD),
        matchScholarships(ctx, user, { limit: ROWS_PER_CARD }),
      ]);
      return {
        coins: user.coins,
        xp: user.xp,
        allowance,
        challenges,
        matches,
        scholarships: scholarships.items,
      };
    }),
};
