import { refundUnreviewed } from '../applications/refunds';
import { inTransaction } from '../platform/context';
import type { Context } from '../platform/context';
import type { ClosedBy } from './tables';

/** The one way to close listings, because it refunds the applications that nobody has reviewed. */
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
    await refundUnreviewed(
      ctx,
      closed.map((listing) => listing.id),
    );
  });
