import { listForYou } from '@student-career/contract/discovery/for-you';

import type { Feature } from '../../platform/feature';
import { recommend } from './recommend';

export const forYou: Feature = {
  routes: (api) => api.handle(listForYou, ({ ctx, user, query }) => recommend(ctx, user, query)),
};
