import {
  deleteSavedSearch,
  listSavedSearches,
  markSearchSeen,
  saveSearch,
} from '@student-career/contract/discovery/saved-searches';

import type { Feature } from '../../platform/feature';
import { alertNewMatches } from './alerts';
import { listWithCounts, markSeen, save } from './store';

/** These writes wait on the index, and are safe to repeat. */
const OUTSIDE_TRANSACTION = { transaction: false };

export const savedSearches: Feature = {
  routes: (api) => {
    api.handle(listSavedSearches, async ({ ctx, user }) => ({
      items: await listWithCounts(ctx, user),
      nextCursor: null,
    }));
    api.handle(saveSearch, ({ ctx, user, body }) => save(ctx, user, body), OUTSIDE_TRANSACTION);
    api.handle(
      markSearchSeen,
      ({ ctx, user, params, query }) => markSeen(ctx, user.id, params.id, query.upTo),
      OUTSIDE_TRANSACTION,
    );
    api.handle(deleteSavedSearch, async ({ ctx, user, params: { id } }) => {
      await ctx.db
        .deleteFrom('savedSearches')
        .where((eb) => eb.and({ id, userId: user.id }))
        .execute();
    });
  },
  jobs: [{ name: 'alert-saved-searches', cron: '20 */6 * * *', run: alertNewMatches }],
};
