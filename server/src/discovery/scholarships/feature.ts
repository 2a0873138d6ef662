import { listScholarshipMatches } from '@student-career/contract/discovery/scholarships';

import type { Feature } from '../../platform/feature';
import { matchScholarships } from './matches';

export const scholarships: Feature = {
  routes: (api) =>
    api.handle(listScholarshipMatches, ({ ctx, user, query }) => matchScholarships(ctx, user, query)),
};
