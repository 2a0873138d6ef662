import {
  acceptConversation,
  createConversation,
  getConversation,
} from '@student-career/contract/chat/conversations';
import { createSocketTicket, SESSION_ENDED } from '@student-career/contract/chat/frames';
import * as groups from '@student-career/contract/chat/groups';
import { createReport } from '@student-career/contract/console/reports';
import { blockPerson } from '@student-career/contract/people/relations';
import { DAY_MS } from '@student-career/contract/platform/time';
import { expect, test } from 'vitest';

import { signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { endSessions } from '../../people/auth/sessions';
import { inTransaction } from '../../platform/context';
import { reportableOf } from '../../platform/reportable';
import { MAX_APPROACHES_PER_DAY } from '../conversations/invite';
import { TICKET_LIFETIME_MS } from '../live/tickets';
import { MAX_MESSAGES_IN_REQUEST } from '../messages/request-limit';
import { add, history, inbox, lines, refused, remove } from '../testing/calls';
import type { Params } from '../testing/calls';
import { connect, say, signUpCircle, startChat } from '../testing/device';

const server = useTestServer();

const strangers = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const invite = (admin: Tester, params: Params, body = {}) =>
  admin.call(groups.createInvite, { params, body });
const join = (person: Tester, { code }: { code: string }) =>
  person.call(groups.joinByInvite, { params: { code } });
const hide = (type: 'group' | 'user', id: string) =>
  inTransaction(server.ctx, (ctx) => reportableOf(ctx, type).hide(ctx, id));

test('a link lets a newcomer in once, from that moment, and never somebody who was removed', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const group = await startChat(amara, [], 'Class');
  await say(amara, group, 'Before');
  const link = await invite(amara, group);
  await Promise.all([join(mei, link), join(mei, link)]);
  expect(await history(mei, group)).toHaveLength(1);
  expect((await lines(amara, group)).at(-1)).toBe('Mei joined');

  await remove(mei, group, mei);
  expect(await join(mei, link)).toMatchObject({ standing: 'member', size: 2 });
  await remove(amara, group, mei);
  await refused(join(mei, link), 'FORBIDDEN');
  await refused(join(mei, await invite(amara, group)), 'FORBIDDEN');
  await add(amara, group, mei);
  await remove(mei, group, mei);
  expect(await join(mei, link)).toMatchObject({ standing: 'member' });
});

test('a link ends when it expires, is revoked or its maker leaves, and does not cross a block', async () => {
  const [amara, mei, ravi, sade] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi', 'Sade');
  const group = await startChat(amara, [sade], 'Class');
  const [brief, revoked, lasting] = [
    await invite(amara, group, { expiresInHours: 24 }),
    await invite(amara, group),
    await invite(amara, group),
  ];
  await amara.call(groups.revokeInvite, { params: { code: revoked.code } });
  server.advance(DAY_MS);
  for (const link of [brief, revoked]) await refused(join(mei, link), 'NOT_FOUND');
  expect((await amara.call(groups.listInvites, { params: group })).items).toEqual([lasting]);
  await amara.call(blockPerson, { params: { userId: ravi.id } });
  await refused(join(ravi, lasting), 'NOT_FOUND');
  await remove(amara, group, amara);
  await refused(join(mei, lasting), 'NOT_FOUND');
});

test('joins at the same moment cannot pass 50 members', async () => {
  const [admin, ...others] = await strangers(56);
  const group = await startChat(admin!, others.slice(10), 'Class');
  const link = await invite(admin!, group);
  const outcomes = await Promise.all(
    others.slice(0, 10).map((person) => join(person, link).catch(({ code }) => code)),
  );
  expect(outcomes.filter((outcome) => outcome === 'GROUP_FULL')).toHaveLength(6);
  expect((await admin!.call(getConversation, { params: group })).members).toHaveLength(50);
});

test('a listed group shows its name, description and size, and an owner who asks is marked and can be declined', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const owner = await signUpEmployer(server);
  const [listingId, otherId] = [await owner.post(), await owner.post()];
  const listed = { listingId, description: 'Zürich candidates' };
  const { id } = await amara.call(createConversation, { body: { name: 'Prep', memberIds: [], listed } });
  const params = { id };
  const found = async (query: object) => (await mei.call(groups.searchGroups, { query })).items;
  const [card] = await found({ listingId });
  expect(card).toEqual({
    id,
    name: 'Prep',
    size: 1,
    standing: 'none',
    listed: expect.objectContaining(listed),
  });
  for (const query of [{ orgId: card!.listed!.orgId }, { q: 'zurich prep analyst' }])
    expect(await found(query)).toEqual([card]);
  for (const query of [{ listingId: otherId }, { q: 'geneva' }]) expect(await found(query)).toEqual([]);

  for (const person of [mei, owner]) await person.call(groups.askToJoin, { params });
  await refused(history(owner, params), 'NOT_FOUND');
  expect((await amara.call(groups.listJoinRequests, { params })).items).toMatchObject([
    { id: mei.id, ownerOf: null },
    { id: owner.id, ownerOf: card!.listed!.orgName },
  ]);
  for (const person of [mei, mei, owner]) {
    await amara.call(groups.answerJoinRequest, {
      params: { id, userId: person.id },
      body: { approved: person === mei },
    });
  }
  expect(await inbox(mei)).toEqual(['Prep']);
  await owner.call(groups.cancelJoinRequest, { params });
  await refused(owner.call(groups.askToJoin, { params }), 'FORBIDDEN');

  await owner.call(createReport, { body: { targetType: 'group', targetId: id, reason: 'Spam' } });
  await amara.call(groups.unlistGroup, { params });
  expect(await found({ listingId })).toEqual([]);
  await hide('group', id);
  await refused(amara.call(groups.listGroup, { params, body: listed }), 'FORBIDDEN');

  await reportableOf(server.ctx, 'group').restore(server.ctx, id);
  await amara.call(groups.listGroup, { params, body: listed });
  expect(await found({ listingId })).toHaveLength(1);
  await hide('group', id);
  expect(await found({ listingId })).toEqual([]);
});

test('a link that needs approval admits nobody by itself, and nobody is admitted who took the request back', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const params = await startChat(amara, [], 'Class');
  expect(await join(mei, await invite(amara, params, { needsApproval: true }))).toMatchObject({
    standing: 'asked',
    size: 1,
  });
  await mei.call(groups.cancelJoinRequest, { params });
  await refused(
    amara.call(groups.answerJoinRequest, { params: { ...params, userId: mei.id }, body: { approved: true } }),
    'NOT_FOUND',
  );
});

test('each stranger in a group counts as an approach, and can leave at once or is freed by a suspension', async () => {
  const [pest, mei, ravi, sade] = (await strangers(4)) as [Tester, Tester, Tester, Tester];
  const earlier = Array(MAX_APPROACHES_PER_DAY - 7).fill({ userId: pest.id, createdAt: server.now });
  await server.ctx.db.insertInto('approaches').values(earlier).execute();
  await sade.call(acceptConversation, { params: await startChat(pest, [mei, ravi, sade], 'One') });
  await startChat(pest, [mei, ravi, sade], 'Two');
  await refused(startChat(pest, [mei, ravi], 'Three'), 'RATE_LIMITED');
  await startChat(sade, [mei, pest], 'Wanted');

  const params = { userId: pest.id };
  expect(await mei.call(groups.countGroupsAddedBy, { params })).toEqual({ count: 2 });
  await mei.call(groups.leaveGroupsAddedBy, { params });
  expect(await inbox(mei)).toEqual(['Wanted']);
  await hide('user', pest.id);
  expect([await inbox(ravi), (await inbox(sade)).sort()]).toEqual([[], ['One', 'Wanted']]);
});

test('a request takes a few messages, and more once it is accepted', async () => {
  const [pest, mei] = (await strangers(2)) as [Tester, Tester];
  const params = await startChat(pest, [mei]);
  const outcomes = await Promise.allSettled(
    Array.from({ length: MAX_MESSAGES_IN_REQUEST + 3 }, () => say(pest, params, 'Hello')),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject(
    Array(3).fill({ reason: { code: 'FORBIDDEN' } }),
  );
  await mei.call(acceptConversation, { params });
  await say(pest, params, 'Thanks');
  expect(await history(mei, params)).toHaveLength(MAX_MESSAGES_IN_REQUEST + 1);
});

test('a ticket opens one socket, for a short while, which still closes when its session ends', async () => {
  const mei = await server.signUp();
  const withTicket = async () => ({ id: mei.id, token: (await mei.call(createSocketTicket)).ticket });
  const [used, late] = [await withTicket(), await withTicket()];
  const device = await connect(server, used);
  await expect(connect(server, used)).rejects.toThrow('401');
  server.advance(TICKET_LIFETIME_MS);
  await expect(connect(server, late)).rejects.toThrow('401');
  await endSessions(server.ctx, mei.id, mei.token);
  expect(await device.closed).toBe(SESSION_ENDED);
});
