import { createClaim, listClaims } from '@student-career/contract/console/claims';

import type { Feature } from '../../platform/feature';
import { pageBySeq } from '../../platform/paging';
import { claimOrganisation, selectClaims } from './claim';

export const claims: Feature = {
  routes: (api) => {
    api.handle(createClaim, ({ ctx, user, body }) => claimOrganisation(ctx, user.id, body));
    api.handle(listClaims, ({ ctx, user, query }) =>
      pageBySeq(selectClaims(ctx).where('userId', '=', user.id), 'claims.seq', query),
    );
  },
  sharesMedia: async (ctx, userId, url) => {
    const evidence = await ctx.db
      .selectFrom(['claims', 'users as reader'])
      .select('claims.id')
      .where((eb) => eb.and({ evidenceUrl: url, 'reader.id': userId, 'reader.role': 'moderator' }))
      .executeTakeFirst();
    return evidence !== undefined;
  },
};
