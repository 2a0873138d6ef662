import type { createConversation } from '@student-career/contract/chat/conversations';
import type { BodyOf } from '@student-career/contract/platform/endpoint';

import { lockAccount } from '../../people/accounts/store';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { requireOwnMedia } from '../../platform/media/access';
import { Refusal } from '../../platform/refusal';
import { announce, changedFor } from '../events';
import { list } from '../groups/directory';
import { appendLines } from '../log';
import { announceAdded, requireRoomFor } from './groups';
import { checkInvitees, addInvitees } from './invite';

const addFounder = (ctx: Context, founder: { userId: string; conversationId: string }, isAdmin: boolean) =>
  ctx.db
    .insertInto('members')
    .values({ ...founder, isAdmin, accepted: true, joinedSeq: 1, readSeq: 0 })
    .execute();

const openDirect = async (ctx: Context, user: Account, otherId: string): Promise<string> => {
  const pair = [user.id, otherId].sort().join(' ');
  // If both people open it at once, the second waits here for the first, and then finds their row.
  const created = await ctx.db
    .insertInto('conversations')
    .values({ pair, activeAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'position'])
    .executeTakeFirst();
  const { id, position } =
    created ??
    (await ctx.db
      .selectFrom('conversations')
      .select(['id', 'position'])
      .where('pair', '=', pair)
      .executeTakeFirstOrThrow());
  // Opening a request is not accepting it.
  if (position > 0) return id;

  const opener = { userId: user.id, conversationId: id };
  if (created) {
    await addFounder(ctx, opener, false);
    await addInvitees(ctx, opener, await checkInvitees(ctx, user, [otherId], 'direct'), 1);
  } else {
    await ctx.db
      .updateTable('members')
      .set({ invitedBy: null, accepted: true })
      .where((eb) => eb.and(opener))
      .execute();
  }
  await announce(ctx, [changedFor(opener)]);
  return id;
};

const startGroup = async (
  ctx: Context,
  user: Account,
  otherIds: string[],
  group: { name: string; pictureUrl: string | null },
): Promise<string> => {
  requireRoomFor(otherIds.length + 1);
  if (group.pictureUrl) await requireOwnMedia(ctx, user.id, group.pictureUrl, ['image']);
  const invitees = await checkInvitees(ctx, user, otherIds, 'group');
  const { id } = await ctx.db
    .insertInto('conversations')
    .values({ ...group, activeAt: ctx.now() })
    .returning('id')
    .executeTakeFirstOrThrow();

  const founder = { userId: user.id, conversationId: id };
  await addFounder(ctx, founder, true);
  await addInvitees(ctx, founder, invitees, 1);
  await announceAdded(ctx, founder, invitees);
  await appendLines(ctx, { ...founder, position: 0 }, [{ event: 'created', name: group.name }]);
  return id;
};

/** Call inside a transaction. Returns the conversation's id. */
export const startConversation = async (
  ctx: Context,
  userId: string,
  { memberIds, name, pictureUrl, listed }: BodyOf<typeof createConversation>,
): Promise<string> => {
  const otherIds = [...new Set(memberIds)].filter((id) => id !== userId);
  const user = await lockAccount(ctx, userId);
  if (name) {
    const id = await startGroup(ctx, user, otherIds, { name, pictureUrl: pictureUrl || null });
    if (listed) await list(ctx, userId, id, listed);
    return id;
  }
  const [otherId] = otherIds;
  if (otherIds.length > 1 || listed) throw new Refusal('INVALID_INPUT', 'Give the group a name.');
  if (!otherId) throw new Refusal('INVALID_INPUT', 'Choose somebody other than yourself.');
  return openDirect(ctx, user, otherId);
};
