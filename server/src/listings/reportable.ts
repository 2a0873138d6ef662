import type { Reportable } from '../reports/reportable';
import { closeListings } from './close';
import { readListing } from './detail';

export const reportableListing: Reportable = {
  describe: async (ctx, reporter, id) => {
    const { title, orgName, description, requirements, applyUrl } = await readListing(ctx, reporter, id);
    return {
      // A listing is its organisation's, and outlives the account that posted it.
      authorId: null,
      title: `${title} · ${orgName}`,
      text: [description, requirements, applyUrl].filter(Boolean).join('\n\n'),
      mediaUrls: [],
      link: `/opportunities/${id}`,
    };
  },
  hide: (ctx, id) => closeListings(ctx, [id], 'moderator'),
  // It may have been closed before it was hidden, so it comes back closed, for its owner or source to reopen.
  restore: (ctx, id) =>
    ctx.db
      .updateTable('opportunities')
      .set((eb) => ({
        closedBy: eb
          .case()
          .when('orgId', 'in', eb.selectFrom('organisationOwners as owners').select('owners.orgId'))
          .then('owner' as const)
          .else('source' as const)
          .end(),
      }))
      .where((eb) => eb.and({ id, closedBy: 'moderator' }))
      .execute(),
};
