import { comparePay } from '@student-career/contract/catalogue/pay';
import {
  hideFromSearch,
  listHidden,
  listSimilar,
  searchListings,
  suggestSearches,
  unhideFromSearch,
} from '@student-career/contract/discovery/search';

import { readDetail } from '../../catalogue/listings/detail';
import type { Feature } from '../../platform/feature';
import { fullMatches, visibleTo } from './engine/matches';
import { similarTo } from './engine/similar';
import { compareWithSimilar } from './engine/similar-pay';
import { suggest } from './engine/suggest';
import { findListings } from './find';
import { hide, readHidden, unhide } from './hidden';
import { liveIndex, viewFor } from './live-index';
import { readRows } from './rows';

export const search: Feature = {
  routes: async (api) => {
    await liveIndex(api.ctx);

    api.handle(searchListings, ({ ctx, user, query }) => findListings(ctx, user, query));

    api.handle(suggestSearches, async ({ ctx, user, query: { q = '', kind } }) => {
      const { index, hidden } = await viewFor(ctx, user.id);
      const now = ctx.now().getTime();
      return { items: suggest(index, q, fullMatches(index, { kind }, visibleTo(index, hidden, now), now)) };
    });

    api.handle(listSimilar, async ({ ctx, user, params }) => {
      const model = await readDetail(ctx, user, params.id);
      const { index, hidden } = await viewFor(ctx, user.id);
      const now = ctx.now().getTime();
      const similar = similarTo(index, model, visibleTo(index, hidden, now).difference(index.stale.at(now)));
      return { items: await readRows(ctx, user.id, similar) };
    });

    api.handle(comparePay, async ({ ctx, user, params }) => {
      const listing = await readDetail(ctx, user, params.id);
      const { index } = await viewFor(ctx, user.id);
      return { comparison: compareWithSimilar(index, listing, ctx.now().getTime()) };
    });

    api.handle(listHidden, ({ ctx, user, query }) => readHidden(ctx, user.id, query));
    api.handle(hideFromSearch, ({ ctx, user, params }) => hide(ctx, user.id, params.id));
    api.handle(unhideFromSearch, ({ ctx, user, params }) => unhide(ctx, user.id, params.id));
  },
};
