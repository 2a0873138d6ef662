import {
  answerApplications,
  createApplication,
  withdrawApplication,
} from '@student-career/contract/applying/applications';
import * as chat from '@student-career/contract/chat/conversations';
import * as messages from '@student-career/contract/chat/messages';
import { createReport } from '@student-career/contract/console/reports';
import { blockPerson, unblockPerson } from '@student-career/contract/people/relations';
import type { Endpoint } from '@student-career/contract/platform/endpoint';
import { listNotifications } from '@student-career/contract/platform/notifications';
import { DAY_MS } from '@student-career/contract/platform/time';
import { describe, expect, test } from 'vitest';

import { signUpEmployer } from '../../testing/listings';
import { useTestServer } from '../../testing/server';
import type { Tester } from '../../testing/server';
import { inTransaction } from '../platform/context';
import { shifted } from '../platform/local-time';
import { add, found, history, inbox, refused, remove } from './testing/calls';
import { connect, say, signUpCircle, startChat, uploadImage } from './testing/device';

const server = useTestServer();

describe('who may read', () => {
  test('a stranger gets nothing of a conversation or its images by any route, and changes nothing', async () => {
    const [amara, mei, stranger] = await signUpCircle(server, 'Amara', 'Mei', 'Stranger');
    const params = await startChat(amara, [mei], 'Secret');
    const [imageUrl, pictureUrl] = [await uploadImage(amara), await uploadImage(amara)];
    const device = await connect(server, stranger);
    await amara.call(chat.updateGroup, { params, body: { pictureUrl } });
    const message = await say(amara, params, { text: 'Secret plan', imageUrl });
    const before = await amara.call(chat.getConversation, { params });

    const routes = (Object.values({ ...chat, ...messages }) as Endpoint[]).filter(({ path }) =>
      path?.includes('/:id'),
    );
    expect(routes).toHaveLength(19);
    const body = {
      text: 'x',
      options: [0],
      name: 'x',
      memberIds: [stranger.id],
      isAdmin: true,
      emoji: '👍',
      pinned: true,
      slot: server.now,
    };
    for (const route of routes) {
      const id = route.path.startsWith('/messages') ? message.id : params.id;
      const input = { params: { id, userId: mei.id }, query: { kind: 'images' }, body: route.body && body };
      await refused(stranger.call(route, input as never), 'NOT_FOUND');
    }
    for (const url of [imageUrl, pictureUrl]) {
      const readers = [mei, stranger, server.nobody];
      expect(await Promise.all(readers.map(async (reader) => (await reader.fetch(url)).status))).toEqual([
        200, 404, 404,
      ]);
    }

    const own = await startChat(stranger, [amara]);
    await refused(say(stranger, own, { imageUrl }), 'INVALID_INPUT');
    await refused(say(stranger, own, { text: 'x', replyToId: message.id }), 'NOT_FOUND');
    const report = { targetType: 'message', targetId: message.id, reason: 'Spam' } as const;
    await refused(stranger.call(createReport, { body: report }), 'NOT_FOUND');
    expect([await found(stranger, 'secret'), await inbox(stranger, { q: 'secret' })]).toEqual([[], []]);
    for (const type of ['typing', 'read', 'delivered', 'send'])
      device.send({ type, conversationId: params.id, seq: 3, text: 'x' });
    await device.receives('error', { code: 'NOT_FOUND' });
    expect(JSON.stringify((await device.drained()).frames)).not.toContain(params.id);
    expect(await amara.call(chat.getConversation, { params })).toEqual(before);
  });

  test('a member with two open devices who is removed gets nothing newer, and cannot send', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const params = await startChat(amara, [mei], 'Class');
    const devices = [await connect(server, mei), await connect(server, mei)];
    const { id } = await say(amara, params, 'Earlier');
    await devices[0]!.receives('message');
    await remove(amara, params, mei);
    await say(amara, params, 'Newer');
    await amara.call(messages.editMessage, { params: { id }, body: { text: 'Newer still' } });

    for (const device of devices) {
      await device.receives('removed', { conversationId: params.id });
      device.send({ type: 'send', conversationId: params.id, text: 'Hello?', clientId: 'late' });
      await device.receives('error', { code: 'NOT_FOUND', clientId: 'late' });
      expect(JSON.stringify((await device.drained()).frames)).not.toContain('Newer');
    }
    await refused(mei.call(messages.listMessages, { params }), 'NOT_FOUND');
    expect([await found(mei, 'newer'), await inbox(mei)]).toEqual([[], []]);
  });

  test('a member reads from the moment of joining: no earlier text, quote, edit, pin or image', async () => {
    const [amara, mei, late] = await signUpCircle(server, 'Amara', 'Mei', 'Late');
    const params = await startChat(amara, [mei], 'Class');
    const imageUrl = await uploadImage(amara);
    const { id } = await say(amara, params, { text: 'Early', imageUrl });
    await add(amara, params, late);
    const device = await connect(server, late);
    await amara.call(messages.editMessage, { params: { id }, body: { text: 'Early, edited' } });
    await amara.call(messages.pinMessage, { params: { id }, body: { pinned: true } });
    expect((await say(mei, params, { text: 'Yes', replyToId: id })).replyTo).toMatchObject({
      preview: 'Early, edited',
    });

    const seen = [
      (await device.drained()).frames,
      await history(late, params, { around: 0 }),
      await late.call(messages.listMessages, { params, query: { changes: true } }),
      await late.call(messages.listShared, { params, query: { kind: 'pinned' } }),
      await late.call(chat.listConversations),
      await late.call(messages.searchMessages, { query: { q: 'y' } }),
      await found(late, 'early'),
    ];
    expect(JSON.stringify(seen)).not.toContain('Early');
    expect((await late.fetch(imageUrl)).status).toBe(404);
    await say(mei, params, { imageUrl, forwarded: true });
    expect((await late.fetch(imageUrl)).status).toBe(200);
  });

  test('a block stops messages, edits, reactions and invitations both ways, until it is lifted', async () => {
    const [amara, mei, ravi] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
    const params = await startChat(amara, [mei]);
    const { id } = await say(amara, params, 'Hello');
    await mei.call(blockPerson, { params: { userId: amara.id } });
    await ravi.call(blockPerson, { params: { userId: amara.id } });
    await refused(say(amara, params, 'Hello?'), 'BLOCKED');
    await refused(say(mei, params, 'Bye'), 'BLOCKED');
    await refused(amara.call(messages.editMessage, { params: { id }, body: { text: 'Rude' } }), 'BLOCKED');
    await refused(amara.call(messages.reactToMessage, { params: { id }, body: { emoji: '👍' } }), 'BLOCKED');
    await refused(startChat(amara, [ravi]), 'BLOCKED');
    await refused(startChat(mei, [amara], 'Group'), 'BLOCKED');
    expect(await mei.call(chat.getConversation, { params })).toMatchObject({ blocked: true, canSend: false });
    expect(await amara.call(chat.getConversation, { params })).toMatchObject({
      blocked: false,
      canSend: false,
    });

    await mei.call(unblockPerson, { params: { userId: amara.id } });
    await say(amara, params, 'Hello again');
  });

  test('a report keeps the one message for a moderator, whose hiding deletes it', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const params = await startChat(amara, [mei]);
    const quoted = await say(mei, params, 'Private');
    const { id: targetId } = await say(amara, params, { text: 'Rude', replyToId: quoted.id });
    await mei.call(createReport, { body: { targetType: 'message', targetId, reason: 'Abuse' } });
    const report = server.ctx.db.selectFrom('reports').select('snapshot').where('targetId', '=', targetId);
    expect(await report.execute()).toEqual([
      { snapshot: { title: 'Message', text: 'Rude', mediaUrls: [], link: null } },
    ]);

    const { hide } = server.ctx.features.find((feature) => feature.reportable?.message)!.reportable!.message!;
    await inTransaction(server.ctx, (ctx) => hide(ctx, targetId));
    expect((await history(mei, params)).map(({ deleted }) => deleted)).toEqual([false, true]);
  });
});

describe('careers', () => {
  test('an employer reaches an applicant directly, sees their application, and proposes times to pick from', async () => {
    const [employer, amara] = [await signUpEmployer(server, { name: 'Northwind' }), await server.signUp()];
    const listingId = await employer.post({ title: 'Analyst' });
    const { id: applicationId } = await amara.call(createApplication, { body: { opportunityId: listingId } });
    await employer.call(answerApplications, { body: { ids: [applicationId], status: 'reviewed' } });
    const conversation = await startChat(employer, [amara]);
    const slots = [shifted(server.now, DAY_MS), shifted(server.now, 2 * DAY_MS)];
    const interview = { applicationId, slots, minutes: 30, place: 'Call' };
    await refused(say(amara, conversation, { interview }), 'FORBIDDEN');
    await refused(say(employer, await startChat(employer, [amara], 'Group'), { interview }), 'FORBIDDEN');
    await refused(
      say(employer, conversation, { interview: { ...interview, slots: [shifted(server.now, -1)] } }),
      'INVALID_INPUT',
    );
    const params = await say(employer, conversation, { interview, listingId });

    const pick = (person: Tester, slot: string) =>
      person.call(messages.pickInterviewTime, { params, body: { slot } });
    await refused(pick(employer, slots[1]!), 'FORBIDDEN');
    await refused(pick(amara, shifted(server.now, 5 * DAY_MS)), 'INVALID_INPUT');
    await pick(amara, slots[1]!);
    expect(await amara.call(chat.getConversation, { params: conversation })).toMatchObject({
      accepted: true,
      applications: [{ id: applicationId, title: 'Analyst', status: 'reviewed' }],
      members: [{ verified: true, orgName: 'Northwind' }, { orgName: null }],
      lastMessage: { interview: { picked: slots[1], title: 'Analyst' }, listing: { id: listingId } },
    });
    expect((await employer.call(listNotifications)).items[0]).toMatchObject({
      link: `/conversations/${conversation.id}?seq=1`,
    });

    const draftId = await employer.post({ status: 'draft' });
    await refused(say(employer, conversation, { listingId: draftId }), 'NOT_FOUND');
    const cards = await amara.call(messages.listListingCards, { query: { id: [listingId, draftId] } });
    expect(cards.items).toMatchObject([{ id: listingId, applied: true }]);
  });

  test('an educator reaches only applicants and students who asked for it, and may answer anyone', async () => {
    const educator = await signUpEmployer(server, { type: 'university' });
    const [shy, applicant, open] = [
      await server.signUp(),
      await server.signUp(),
      await server.signUp({ openToUniversities: true }),
    ];
    const body = { opportunityId: await educator.post({ kind: 'program' }) };
    await applicant.call(createApplication, { body });
    await shy.call(withdrawApplication, { params: await shy.call(createApplication, { body }) });
    await refused(startChat(educator, [shy]), 'FORBIDDEN');
    await refused(startChat(educator, [shy], 'Open day'), 'FORBIDDEN');
    await refused(startChat(await server.signUp({ role: 'educator' }), [open]), 'FORBIDDEN');
    await startChat(educator, [applicant, open], 'Open day');

    await say(shy, await startChat(shy, [educator]), 'A question');
    await say(educator, await startChat(educator, [shy]), 'An answer');
  });
});
