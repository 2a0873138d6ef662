import { getHome } from '@student-career/contract/discovery/home';
import type {
  listScholarshipMatches,
  ScholarshipMatch,
} from '@student-career/contract/discovery/scholarships';
import type { ResponseOf } from '@student-career/contract/platform/endpoint';

import { readAllowance } from '../../applying/applications/allowance';
import { readChallenges } from '../../applying/learning/progress';
import type { Feature } from '../../platform/feature';
import { recommend } from '../for-you/recommend';
import { matchScholarships } from '../scholarships/matches';

const [RECOMMENDATIONS, SCHOLARSHIPS] = [3, 2];

/** Those that fit. Where none does, other matches stand in, unless something speaks against them. */
const worthShowing = ({ items, fitting }: ResponseOf<typeof listScholarshipMatches>): ScholarshipMatch[] =>
  items.filter(({ fits, caution, probablyClosed }) => (fitting > 0 ? fits : !caution && !probablyClosed));

export const home: Feature = {
  routes: (api) =>
    api.handle(getHome, async ({ ctx, user }) => {
      const [allowance, challenges, matches, scholarships] = await Promise.all([
        readAllowance(ctx, user),
        readChallenges(ctx, user),
        recommend(ctx, user, { limit: RECOMMENDATIONS }),
        matchScholarships(ctx, user, { grouped: true, limit: SCHOLARSHIPS }),
      ]);
      return {
        coins: user.coins,
        xp: user.xp,
        allowance,
        challenges,
        matches: matches.items,
        scholarships: worthShowing(scholarships),
      };
    }),
};
