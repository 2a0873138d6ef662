import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import type { ClosedBy } from './tables';

/** The one way to close listings, so that the applications that nobody has reviewed are always refunded. */
export const closeListings = (root: Context, ids: readonly string[], closedBy: ClosedBy): Promise<void> =>
  inTransaction(root, async (ctx) => {
    if (ids.length === 0) return;
    const closed = await ctx.db
      .updateTable('opportunities')
      .set({ status: 'closed', closedBy })
      .where((eb) => eb('id', '=', eb.fn.any(eb.val([...ids]))))
      // A moderator can also hide what is closed already.
      .where('status', 'in', closedBy === 'moderator' ? ['open', 'closed'] : ['open'])
      .returning('id')
      .execute();
    const closedIds = closed.map((listing) => listing.id);
    for (const feature of ctx.features) await feature.onListingsClosed?.(ctx, closedIds);
  });
