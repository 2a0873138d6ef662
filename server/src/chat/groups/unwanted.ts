// Undoes what somebody did by adding people to groups.
import type { Context } from '../../platform/context';
import { removeFromGroups } from '../conversations/members';
import { IS_ACCEPTED, lockConversations, selectMemberships } from '../membership';
import type { MembershipQuery } from '../membership';

const selectAddedBy = (ctx: Context, inviterId: string, userId?: string): MembershipQuery =>
  selectMemberships(ctx, userId).where('invitedBy', '=', inviterId).where('isGroup', '=', true);

const leaveAll = async (ctx: Context, memberships: MembershipQuery): Promise<void> => {
  const selected = memberships.select(['userId', 'conversationId', 'position']);
  const found = await selected.execute();
  const ids = found.map(({ conversationId }) => conversationId);
  await lockConversations(ctx, ids);
  for (const userId of new Set(found.map((row) => row.userId))) {
    // Read again, since each departure moves the group's log on.
    const groups = await selected.where('userId', '=', userId).execute();
    const positions = new Map(
      groups
        .filter((row) => ids.includes(row.conversationId))
        .map((row) => [row.conversationId, row.position]),
    );
    await removeFromGroups(ctx, { actorId: userId, memberId: userId }, positions);
  }
};

export const countAddedBy = (ctx: Context, userId: string, inviterId: string): Promise<{ count: number }> =>
  selectAddedBy(ctx, inviterId, userId)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();

export const leaveAddedBy = (ctx: Context, userId: string, inviterId: string): Promise<void> =>
  leaveAll(ctx, selectAddedBy(ctx, inviterId, userId));

/** Takes people out of the groups to which a suspended stranger added them, unless they have accepted. */
export const withdrawAdditions = (ctx: Context, inviterId: string): Promise<void> =>
  leaveAll(
    ctx,
    selectAddedBy(ctx, inviterId).where((eb) => eb.not(IS_ACCEPTED)),
  );
