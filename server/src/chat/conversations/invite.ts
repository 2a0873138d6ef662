import { DAY_MS } from '@student-career/contract/platform/time';

import type { Account } from '../../people/accounts/tables';
import { blockedEitherWay, follows, isOpenTo, knows, USER } from '../../people/relations/conditions';
import type { Context } from '../../platform/context';
import { shifted } from '../../platform/local-time';
import { notFound, Refusal } from '../../platform/refusal';

export const MAX_APPROACHES_PER_DAY = 100;

export interface Invitee {
  id: string;
  name: string;
  knowsInviter: boolean;
}

/** Counts each stranger who is approached. Among people who know each other there is no limit. */
const countApproaches = async (ctx: Context, userId: string, strangers: Invitee[]): Promise<void> => {
  const own = ctx.db.selectFrom('approaches').where('userId', '=', userId);
  await ctx.db
    .deleteFrom('approaches')
    .where('userId', '=', userId)
    .where('createdAt', '<=', shifted(ctx.now(), -DAY_MS))
    .execute();
  const { count } = await own.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  if (count + strangers.length > MAX_APPROACHES_PER_DAY) {
    throw new Refusal(
      'RATE_LIMITED',
      `You can message or add ${MAX_APPROACHES_PER_DAY} people a day who do not follow you.`,
    );
  }
  await ctx.db
    .insertInto('approaches')
    .values(strangers.map(() => ({ userId, createdAt: ctx.now() })))
    .execute();
};

/** The people whom the inviter may bring into a conversation, or a refusal. The inviter's account must be locked. */
export const checkInvitees = async (
  ctx: Context,
  inviter: Account,
  ids: string[],
  into: 'direct' | 'group',
): Promise<Invitee[]> => {
  if (ids.length === 0) return [];
  const people = await ctx.db
    .selectFrom('users')
    .select(['id', 'name', 'groupInvites'])
    .select([
      blockedEitherWay(inviter.id, USER).as('blocked'),
      isOpenTo(inviter).as('open'),
      follows(USER, inviter.id).as('followsInviter'),
      knows(USER, inviter.id).as('knowsInviter'),
    ])
    .where('id', 'in', ids)
    .where('suspendedAt', 'is', null)
    .orderBy('name')
    .execute();
  if (people.length < ids.length) throw notFound('person')();

  for (const { name, blocked, open, groupInvites, followsInviter } of people) {
    const refusal =
      into === 'direct' ? 'You cannot message this person.' : `You cannot add ${name} to a group.`;
    if (blocked) throw new Refusal('BLOCKED', refusal);
    if (!open) {
      throw new Refusal('FORBIDDEN', `${name} has not applied to you or asked to hear from universities.`);
    }
    const welcome = groupInvites === 'anyone' || (groupInvites === 'following' && followsInviter);
    if (into === 'group' && !welcome) throw new Refusal('FORBIDDEN', refusal);
  }
  const strangers = people.filter((person) => !person.knowsInviter);
  if (strangers.length > 0) await countApproaches(ctx, inviter.id, strangers);
  return people;
};

/** Makes them members who read from `joinedSeq` on. */
export const addInvitees = async (
  ctx: Context,
  { userId: invitedBy, conversationId }: { userId: string; conversationId: string },
  invitees: Invitee[],
  joinedSeq: number,
): Promise<void> => {
  if (invitees.length === 0) return;
  const row = { conversationId, invitedBy, joinedSeq, readSeq: joinedSeq - 1 };
  await ctx.db
    .insertInto('members')
    .values(invitees.map(({ id, knowsInviter }) => ({ ...row, userId: id, accepted: knowsInviter })))
    .execute();
};
