import type { Line } from '@student-career/contract/chat/messages';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { announce } from '../events';
import { append, linesBy } from '../log';
import type { NewEntry, NewLine } from '../log';

/** A person in a group. */
interface Seat {
  conversationId: string;
  id: string;
  name: string;
  isAdmin: boolean;
}

export const named = (people: Line['people']): Line['people'] => people.map(({ id, name }) => ({ id, name }));

/** Those who accepted come first, and among them the longest-standing. */
export const readSeats = (ctx: Context, groupIds: string[]): Promise<Seat[]> =>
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

export const setAdmins = async (ctx: Context, seats: Seat[], isAdmin: boolean): Promise<void> => {
  if (seats.length === 0) return;
  await ctx.db
    .updateTable('members')
    .set({ isAdmin })
    .where(
      sql<boolean>`(conversation_id, user_id) in (select * from unnest(
        ${seats.map((seat) => seat.conversationId)}::uuid[], ${seats.map((seat) => seat.id)}::uuid[]))`,
    )
    .execute();
};

/**
 * Takes a member out of any number of groups, which the caller holds at `positions`.
 * When the last admin goes, the longest-standing member takes over. The last member takes the group along.
 */
export const unseat = async (
  ctx: Context,
  { actorId, memberId }: { actorId: string; memberId: string },
  positions: Map<string, number>,
): Promise<void> => {
  const groupIds = [...positions.keys()];
  const seatsIn = new Map(groupIds.map((id): [string, Seat[]] => [id, []]));
  for (const seat of await readSeats(ctx, groupIds)) seatsIn.get(seat.conversationId)?.push(seat);

  const [emptied, heirs, entries]: [string[], Seat[], NewEntry[]] = [[], [], []];
  for (const [conversationId, position] of positions) {
    const seats = seatsIn.get(conversationId) ?? [];
    const member = seats.find(({ id }) => id === memberId);
    if (!member) throw notFound('member')();
    const rest = seats.filter((seat) => seat !== member);
    const [heir] = rest;
    if (!heir) {
      emptied.push(conversationId);
      continue;
    }
    const lines: NewLine[] = [
      memberId === actorId ? { event: 'left' } : { event: 'removed', people: named([member]) },
    ];
    if (!rest.some(({ isAdmin }) => isAdmin)) {
      heirs.push(heir);
      lines.push({ event: 'promoted', people: named([heir]) });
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
  await setAdmins(ctx, heirs, true);
  await append(ctx, entries);
};
