import type { Context } from '../../platform/context';
import type { Reportable } from '../../platform/reportable';
import { closeListings } from './close';
import { readDetail } from './detail';

const hide = async (ctx: Context, id: string): Promise<void> => {
  // Hiding forgets who had closed it, so its time is ended too, and restoring does not reopen it.
  await ctx.db
    .updateTable('opportunities')
    .set({ expiresAt: ctx.now() })
    .where('id', '=', id)
    .where('closedBy', '<>', 'moderator')
    .execute();
  await closeListings(ctx, [id], 'moderator');
};

/** An owner reopens their own listing. One that never had an owner reopens here, if its time has not run out. */
const restore = async (ctx: Context, id: string): Promise<void> => {
  const hidden = ctx.db.updateTable('opportunities').where((eb) => eb.and({ id, closedBy: 'moderator' }));
  await hidden
    .set({ closedBy: 'owner' })
    .where('orgId', 'in', ctx.db.selectFrom('organisationOwners').select('orgId'))
    .execute();
  await hidden
    .set({ status: 'open', closedBy: null })
    .where('editedAt', 'is', null)
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', ctx.now().toISOString()))
    .execute();
  await hidden.set({ closedBy: 'source' }).execute();
};

export const reportableListing: Reportable = {
  describe: async (ctx, reporter, id) => {
    const { title, orgName, description, requirements, applyUrl } = await readDetail(ctx, reporter, id);
    return {
      // A listing is its organisation's, and outlives the account that posted it.
      authorId: null,
      title: `${title} · ${orgName}`,
      text: [description, requirements, applyUrl].filter(Boolean).join('\n\n'),
      mediaUrls: [],
      link: `/opportunities/${id}`,
    };
  },
  hide,
  restore,
};
