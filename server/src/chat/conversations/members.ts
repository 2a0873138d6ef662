import type { Line } from '@student-career/contract/chat/messages';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { announce } from '../events';
import { append, linesBy } from '../log';
import type { NewEntry, NewLine } from '../log';

/** A person in a group. */
interface GroupMember {
  conversationId: string;
  id: string;
  name: string;
  isAdmin: boolean;
}

export const named = (people: Line['people']): Line['people'] => people.map(({ id, name }) => ({ id, name }));

/** Those who accepted come first, and among them the longest-standing. */
export const readGroupMembers = (ctx: Context, groupIds: string[]): Promise<GroupMember[]> =>
  ctx.db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['conversationId', 'users.id', 'name', 'isAdmin'])
    .where((eb) => eb('conversationId', '=', eb.fn.any(eb.val(groupIds))))
    .orderBy((eb) => eb('suspendedAt', 'is not', null))
    .orderBy('accepted', 'desc')
    .orderBy('joinedSeq')
    .orderBy('users.id')
    .execute();

export const setAdmins = async (ctx: Context, members: GroupMember[], isAdmin: boolean): Promise<void> => {
  if (members.length === 0) return;
  await ctx.db
    .updateTable('members')
    .set({ isAdmin })
    .where(
      sql<boolean>`(conversation_id, user_id) in (select * from unnest(
        ${members.map((row) => row.conversationId)}::uuid[], ${members.map((row) => row.id)}::uuid[]))`,
    )
    .execute();
};

/**
 * Takes a member out of any number of groups, which the caller has locked at `positions`.
 * When the last admin goes, the longest-standing member takes over. A group with nobody left is deleted.
 */
export const removeFromGroups = async (
  ctx: Context,
  { actorId, memberId }: { actorId: string; memberId: string },
  positions: Map<string, number>,
): Promise<void> => {
  const groupIds = [...positions.keys()];
  const membersOf = new Map(groupIds.map((id): [string, GroupMember[]] => [id, []]));
  for (const row of await readGroupMembers(ctx, groupIds)) membersOf.get(row.conversationId)?.push(row);

  const [emptied, newAdmins, entries]: [string[], GroupMember[], NewEntry[]] = [[], [], []];
  for (const [conversationId, position] of positions) {
    const members = membersOf.get(conversationId) ?? [];
    const member = members.find(({ id }) => id === memberId);
    if (!member) throw notFound('member')();
    const rest = members.filter((row) => row !== member);
    const [successor] = rest;
    if (!successor) {
      emptied.push(conversationId);
      continue;
    }
    const lines: NewLine[] = [
      memberId === actorId ? { event: 'left' } : { event: 'removed', people: named([member]) },
    ];
    if (!rest.some(({ isAdmin }) => isAdmin)) {
      newAdmins.push(successor);
      lines.push({ event: 'promoted', people: named([successor]) });
    }
    entries.push(...linesBy({ userId: actorId, conversationId, position }, lines));
  }

  await ctx.db
    .deleteFrom('members')
    .where('userId', '=', memberId)
    .where((eb) => eb('conversationId', '=', eb.fn.any(eb.val(groupIds))))
    .execute();
  await announce(
    ctx,
    groupIds.map((conversationId) => ({ userId: memberId, frame: { type: 'removed', conversationId } })),
  );
  await ctx.db
    .deleteFrom('conversations')
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(emptied))))
    .execute();
  await setAdmins(ctx, newAdmins, true);
  await append(ctx, entries);
};
