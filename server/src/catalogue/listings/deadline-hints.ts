import { sql } from 'kysely';

import type { Context } from '../../platform/context';

/** For an organisation that gains an owner: a deadline read from the text now waits for them to confirm it. */
export const turnReadDeadlinesIntoHints = async (ctx: Context, orgId: string): Promise<void> => {
  await ctx.db
    .updateTable('opportunities')
    .set({ deadline: null, deadlineRecurs: false, stated: sql`stated - 'deadline' - 'deadlineRecurs'` })
    .where('orgId', '=', orgId)
    .where(sql<boolean>`stated ? 'deadline'`)
    .execute();
};
