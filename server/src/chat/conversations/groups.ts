import { MAX_GROUP_MEMBERS } from '@student-career/contract/chat/messages';

import { lockAccount } from '../../people/accounts/store';
import type { Context } from '../../platform/context';
import { requireOwnMedia } from '../../platform/media/access';
import { notFound, Refusal } from '../../platform/refusal';
import { announce } from '../events';
import { discardChatUploads } from '../uploads';
import { appendLines } from '../log';
import type { NewLine } from '../log';
import { lockMembership } from '../membership';
import type { Membership } from '../membership';
import { checkInvitees, addInvitees } from './invite';
import { named, readGroupMembers, setAdmins, removeFromGroups } from './members';
import { clearStandings, setStanding } from './standings';

export const requireRoomFor = (memberCount: number): void => {
  if (memberCount > MAX_GROUP_MEMBERS) {
    throw new Refusal('GROUP_FULL', `A group can have at most ${MAX_GROUP_MEMBERS} members.`);
  }
};

export const announceAdded = (
  ctx: Context,
  { userId: addedBy, conversationId }: { userId: string; conversationId: string },
  added: { id: string }[],
): Promise<void> =>
  announce(
    ctx,
    added.map(({ id }) => ({
      conversationId,
      frame: { type: 'member_added', conversationId, userId: id, addedBy },
    })),
  );

export const requireAdmin = ({ isAdmin }: Membership): void => {
  if (!isAdmin) throw new Refusal('FORBIDDEN', 'Only an admin can do that.');
};

export const lockGroup = async (
  ctx: Context,
  userId: string,
  id: string,
  as: 'admin' | 'member',
): Promise<Membership> => {
  const actor = await lockMembership(ctx, userId, id);
  if (!actor.isGroup) throw new Refusal('INVALID_INPUT', 'That can be done only in a group.');
  if (as === 'admin') requireAdmin(actor);
  return actor;
};

export const changeGroup = async (
  ctx: Context,
  userId: string,
  id: string,
  changes: { name?: string; pictureUrl?: string | null },
): Promise<void> => {
  const actor = await lockGroup(ctx, userId, id, 'admin');
  const stored = await ctx.db
    .selectFrom('conversations')
    .select(['name', 'pictureUrl'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const name = changes.name ?? stored.name;
  const pictureUrl = changes.pictureUrl === undefined ? stored.pictureUrl : changes.pictureUrl || null;

  const lines: NewLine[] = [];
  if (name !== stored.name) {
    lines.push({ event: 'renamed', name });
    await ctx.db
      .updateTable('listedGroups')
      .set({ listedBy: userId })
      .where('conversationId', '=', id)
      .execute();
  }
  if (pictureUrl !== stored.pictureUrl) {
    if (pictureUrl) await requireOwnMedia(ctx, userId, pictureUrl, ['image']);
    lines.push({ event: 'picture' });
  }
  await ctx.db.updateTable('conversations').set({ name, pictureUrl }).where('id', '=', id).execute();
  await appendLines(ctx, actor, lines);
  if (stored.pictureUrl) await discardChatUploads(ctx, [stored.pictureUrl]);
};

/** The group is locked while its members are counted, so two admins who add at once cannot overfill it. */
export const addToGroup = async (
  ctx: Context,
  userId: string,
  id: string,
  memberIds: string[],
): Promise<void> => {
  const inviter = await lockAccount(ctx, userId);
  const actor = await lockGroup(ctx, userId, id, 'admin');
  const present = new Set((await readGroupMembers(ctx, [id])).map((member) => member.id));
  const newIds = [...new Set(memberIds)].filter((memberId) => !present.has(memberId));
  if (newIds.length === 0) return;
  requireRoomFor(present.size + newIds.length);

  const invitees = await checkInvitees(ctx, inviter, newIds, 'group');
  await addInvitees(ctx, actor, invitees, actor.position + 1);
  await clearStandings(ctx, id, newIds);
  await announceAdded(ctx, actor, invitees);
  await appendLines(ctx, actor, [{ event: 'added', people: named(invitees) }]);
};

export const changeAdmin = async (
  ctx: Context,
  userId: string,
  { id, userId: memberId }: { id: string; userId: string },
  isAdmin: boolean,
): Promise<void> => {
  const actor = await lockGroup(ctx, userId, id, 'admin');
  const roster = await readGroupMembers(ctx, [id]);
  const member = roster.find((found) => found.id === memberId);
  if (!member) throw notFound('member')();
  if (member.isAdmin === isAdmin) return;
  if (!isAdmin && !roster.some((other) => other.isAdmin && other !== member)) {
    throw new Refusal('CONFLICT', 'Make somebody else an admin first.');
  }
  await setAdmins(ctx, [member], isAdmin);
  await appendLines(ctx, actor, [{ event: isAdmin ? 'promoted' : 'demoted', people: named([member]) }]);
};

export const removeFromGroup = async (
  ctx: Context,
  userId: string,
  { id, userId: memberId }: { id: string; userId: string },
): Promise<void> => {
  const { position } = await lockGroup(ctx, userId, id, memberId === userId ? 'member' : 'admin');
  await removeFromGroups(ctx, { actorId: userId, memberId }, new Map([[id, position]]));
  if (memberId !== userId)
    await setStanding(ctx, { conversationId: id, userId: memberId, standing: 'removed' });
};
