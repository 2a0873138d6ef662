import type { GroupCard, JoinRequest } from '@student-career/contract/chat/groups';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import { lockAccount } from '../../people/accounts/store';
import { blockedEitherWay, USER } from '../../people/relations/conditions';
import { selectContacts, toContact } from '../../people/relations/contacts';
import type { Context } from '../../platform/context';
import { spendQuota } from '../../platform/daily-quota';
import type { DailyQuota } from '../../platform/daily-quota';
import { localDay } from '../../platform/local-time';
import { notify } from '../../platform/notifications/notify';
import { pageBySeq } from '../../platform/paging';
import { notFound, Refusal } from '../../platform/refusal';
import { sha256 } from '../../platform/secrets';
import { announceAdded, lockGroup, requireAdmin, requireRoomFor } from '../conversations/groups';
import { clearStandings, setStanding } from '../conversations/standings';
import { appendLines } from '../log';
import { lockConversations, MEMBER, requireMembership } from '../membership';
import { readCard } from './directory';

const JOINS: DailyQuota = {
  name: 'joined groups',
  perDay: 30,
  why: 'You can join or ask to join 30 groups a day.',
};

/** The group must have been locked, at `position`, before its card was read. So joins at once cannot overfill it. */
const admit = async (
  ctx: Context,
  userId: string,
  { id: conversationId, size }: GroupCard,
  position: number,
): Promise<void> => {
  requireRoomFor(size + 1);
  const member = { userId, conversationId };
  await ctx.db
    .insertInto('members')
    .values({ ...member, accepted: true, joinedSeq: position + 1, readSeq: position })
    .execute();
  await clearStandings(ctx, conversationId, [userId]);
  await announceAdded(ctx, member, [{ id: userId }]);
  await appendLines(ctx, { ...member, position }, [{ event: 'joined' }]);
};

/** The notice names nobody, since it outlives the request. Asking again on the same day sends no other. */
const ask = async (ctx: Context, userId: string, { id, name }: GroupCard): Promise<void> => {
  await setStanding(ctx, { conversationId: id, userId, standing: 'asked' });
  const admins = await ctx.db
    .selectFrom('members')
    .select('userId')
    .where((eb) => eb.and({ conversationId: id, isAdmin: true }))
    .where(sql<boolean>`not ${blockedEitherWay(MEMBER, userId)}`)
    .execute();
  const notice = {
    title: name,
    body: 'Somebody asks to join.',
    link: `/conversations/${id}/requests`,
    onceKey: sha256(`join ${id} ${userId} ${localDay(ctx.now(), 'UTC')}`),
  };
  await notify(
    ctx,
    admins.map((admin) => ({ ...admin, ...notice })),
  );
};

/** Joins a group, or asks to. The caller has checked the invitation, or that the group is listed. */
export const join = async (
  ctx: Context,
  userId: string,
  { conversationId: id, needsApproval }: { conversationId: string; needsApproval: boolean },
): Promise<GroupCard> => {
  await lockAccount(ctx, userId);
  const position = (await lockConversations(ctx, [id])).get(id) ?? 0;
  const group = await readCard(ctx, userId, id);
  const { standing, size } = group;
  if (standing === 'member' || (standing === 'asked' && needsApproval)) return group;
  if (standing === 'removed')
    throw new Refusal('FORBIDDEN', 'You were removed from this group. Only an admin can add you again.');
  if (standing === 'declined' && needsApproval)
    throw new Refusal('FORBIDDEN', 'Your request to join was declined.');
  requireRoomFor(size + 1);
  await spendQuota(ctx, userId, JOINS);
  await (needsApproval ? ask(ctx, userId, group) : admit(ctx, userId, group, position));
  return readCard(ctx, userId, id);
};

export const cancelRequest = async (ctx: Context, userId: string, conversationId: string): Promise<void> => {
  await ctx.db
    .deleteFrom('groupStandings')
    .where((eb) => eb.and({ userId, conversationId, standing: 'asked' }))
    .execute();
};

const selectRequests = (ctx: Context, adminId: string, conversationId: string) =>
  selectContacts(ctx)
    .innerJoin('groupStandings', 'groupStandings.userId', 'users.id')
    .where((eb) => eb.and({ conversationId, standing: 'asked' }))
    .where('suspendedAt', 'is', null)
    .where(sql<boolean>`not ${blockedEitherWay(adminId, USER)}`);

export const readRequests = async (
  ctx: Context,
  adminId: string,
  id: string,
  query: PageQuery,
): Promise<Page<JoinRequest>> => {
  requireAdmin(await requireMembership(ctx, adminId, id));
  const ownerOf = sql<string | null>`(
    select page.name from listed_groups join organisation_owners using (org_id) join organisations page on page.id = org_id
    where listed_groups.conversation_id = ${id} and organisation_owners.user_id = users.id)`;
  const page = await pageBySeq(
    selectRequests(ctx, adminId, id).select(ownerOf.as('ownerOf')),
    'groupStandings.seq',
    query,
    'asc',
  );
  return { ...page, items: page.items.map((row) => ({ ...toContact(ctx, row), ownerOf: row.ownerOf })) };
};

export const answerRequest = async (
  ctx: Context,
  adminId: string,
  { id, userId }: { id: string; userId: string },
  approved: boolean,
): Promise<void> => {
  const { position } = await lockGroup(ctx, adminId, id, 'admin');
  const group = await readCard(ctx, userId, id);
  if (group.standing === (approved ? 'member' : 'declined')) return;
  await selectRequests(ctx, adminId, id)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(notFound('request'));
  if (!approved) return setStanding(ctx, { conversationId: id, userId, standing: 'declined' });
  await admit(ctx, userId, group, position);
  await notify(ctx, [
    { userId, title: group.name, body: 'Your request to join was accepted.', link: `/conversations/${id}` },
  ]);
};
