import { randomBytes } from 'node:crypto';

import type { createInvite, Invite } from '@student-career/contract/chat/groups';
import type { BodyOf } from '@student-career/contract/platform/endpoint';
import { MINUTE_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import { blockedEitherWay, USER } from '../../people/relations/conditions';
import type { Context } from '../../platform/context';
import { shifted } from '../../platform/local-time';
import { Refusal } from '../../platform/refusal';
import { lockGroup, requireAdmin } from '../conversations/groups';
import { requireMembership } from '../membership';

const MAX_INVITES = 20;
const CODE_BYTES = 12;

const inviteNotFound = (): Refusal =>
  new Refusal('NOT_FOUND', 'This invitation has expired or was revoked. Ask for a new one.');

/** An invitation works only while whoever made it is an admin of the group, and not suspended. */
const selectWorking = (ctx: Context) =>
  ctx.db
    .selectFrom('groupInvites as invite')
    .innerJoin('users', 'users.id', 'invite.createdBy')
    .innerJoin('members', (join) =>
      join
        .onRef('members.conversationId', '=', 'invite.conversationId')
        .onRef('members.userId', '=', 'users.id'),
    )
    .select(['code', 'needsApproval', 'expiresAt'])
    .where(sql<boolean>`is_admin and suspended_at is null and coalesce(expires_at > ${ctx.now()}, true)`);

export const readInvites = async (ctx: Context, userId: string, id: string): Promise<Invite[]> => {
  requireAdmin(await requireMembership(ctx, userId, id));
  return selectWorking(ctx).where('invite.conversationId', '=', id).orderBy('invite.seq', 'desc').execute();
};

export const makeInvite = async (
  ctx: Context,
  userId: string,
  conversationId: string,
  { needsApproval = false, expiresInHours }: BodyOf<typeof createInvite>,
): Promise<Invite> => {
  await lockGroup(ctx, userId, conversationId, 'admin');
  const codes = (await readInvites(ctx, userId, conversationId)).map(({ code }) => code);
  if (codes.length >= MAX_INVITES)
    throw new Refusal('CONFLICT', `A group can have ${MAX_INVITES} invitations. Revoke one first.`);
  await ctx.db
    .deleteFrom('groupInvites')
    .where('conversationId', '=', conversationId)
    .where(sql<boolean>`code <> all(${codes}::text[])`)
    .execute();

  const invite = {
    code: randomBytes(CODE_BYTES).toString('hex'),
    needsApproval,
    expiresAt: expiresInHours ? shifted(ctx.now(), expiresInHours * 60 * MINUTE_MS) : null,
  };
  await ctx.db
    .insertInto('groupInvites')
    .values({ ...invite, conversationId, createdBy: userId })
    .execute();
  return invite;
};

/** A block between the holder and whoever made it stops it, and is not given away. */
export const findInvite = (
  ctx: Context,
  holderId: string,
  code: string,
): Promise<Invite & { conversationId: string }> =>
  selectWorking(ctx)
    .select('invite.conversationId')
    .where('code', '=', code)
    .where(sql<boolean>`not ${blockedEitherWay(holderId, USER)}`)
    .executeTakeFirstOrThrow(inviteNotFound);

export const revoke = async (ctx: Context, userId: string, code: string): Promise<void> => {
  const { conversationId } = await ctx.db
    .selectFrom('groupInvites')
    .select('conversationId')
    .where('code', '=', code)
    .executeTakeFirstOrThrow(inviteNotFound);
  await lockGroup(ctx, userId, conversationId, 'admin');
  await ctx.db.deleteFrom('groupInvites').where('code', '=', code).execute();
};
