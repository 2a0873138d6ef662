import type { Insertable } from 'kysely';

import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';

export const setStanding = async (ctx: Context, row: Insertable<Tables['groupStandings']>): Promise<void> => {
  await ctx.db
    .insertInto('groupStandings')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['conversationId', 'userId']).doUpdateSet({ standing: row.standing }),
    )
    .execute();
};

/** For people who have just become members. */
export const clearStandings = async (
  ctx: Context,
  conversationId: string,
  userIds: string[],
): Promise<void> => {
  await ctx.db
    .deleteFrom('groupStandings')
    .where('conversationId', '=', conversationId)
    .where('userId', 'in', userIds)
    .execute();
};
