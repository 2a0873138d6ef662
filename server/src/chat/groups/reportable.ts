import type { Context } from '../../platform/context';
import type { Reportable } from '../../platform/reportable';
import { groupNotFound } from './directory';

const setHidden = (ctx: Context, id: string, hidden: boolean): Promise<unknown> =>
  ctx.db.updateTable('listedGroups').set({ hidden }).where('conversationId', '=', id).execute();

/** A moderator sees what the public does. Hiding takes the group out of the lists, and its members carry on. */
export const reportableGroup: Reportable = {
  describe: async (ctx, _reporter, id) => {
    const entry = await ctx.db
      .selectFrom('listedGroups')
      .innerJoin('conversations', 'conversations.id', 'conversationId')
      .select(['listedBy as authorId', 'name as title', 'description as text'])
      .where((eb) => eb.and({ id, hidden: false, unlisted: false }))
      .$narrowType<{ title: string }>()
      .executeTakeFirstOrThrow(groupNotFound);
    return { ...entry, mediaUrls: [], link: `/groups/${id}` };
  },
  hide: (ctx, id) => setHidden(ctx, id, true),
  restore: (ctx, id) => setHidden(ctx, id, false),
};
