import * as chat from '@student-career/contract/chat/conversations';
import * as messages from '@student-career/contract/chat/messages';
import { updatePreferences } from '@student-career/contract/people/accounts';
import { MINUTE_MS } from '@student-career/contract/platform/time';
import { describe, expect, test } from 'vitest';

import { useTestServer } from '../../testing/server';
import type { Tester } from '../../testing/server';
import { inTransaction } from '../platform/context';
import { readInbox } from './conversations/inbox';
import { forgetChatAccount } from './forget';
import { add, inbox, lines, refused, remove } from './testing/calls';
import type { Params } from './testing/calls';
import { follow, say, signUpCircle, startChat, uploadImage } from './testing/device';
import { UNREAD_WAIT_MS } from './unread-mail';

const server = useTestServer();

describe('groups', () => {
  test('two admins who add at once cannot pass 50 members', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const rows = Array(49).fill({ name: 'Classmate', createdAt: server.now });
    const crowd = (await server.ctx.db
      .insertInto('users')
      .values(rows)
      .returning('id')
      .execute()) as Tester[];
    await refused(startChat(amara, [mei, ...crowd], 'Too many'), 'GROUP_FULL');
    const params = await startChat(amara, [mei, ...crowd.slice(2)], 'Class');
    await amara.call(chat.updateMember, { params: { ...params, userId: mei.id }, body: { isAdmin: true } });

    const outcomes = await Promise.allSettled([add(amara, params, crowd[0]!), add(mei, params, crowd[1]!)]);
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'GROUP_FULL' } },
    ]);
    expect((await mei.call(chat.getConversation, { params })).memberIds).toHaveLength(50);
  });

  test('only admins change a group, it always keeps one, and each change is a line', async () => {
    const [amara, mei, ravi] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
    const params = await startChat(amara, [mei], 'Class');
    await refused(add(mei, params, ravi), 'FORBIDDEN');
    await refused(remove(mei, params, amara), 'FORBIDDEN');
    await refused(mei.call(chat.updateGroup, { params, body: { name: 'Mine' } }), 'FORBIDDEN');
    await refused(
      amara.call(chat.updateMember, { params: { ...params, userId: amara.id }, body: { isAdmin: false } }),
      'CONFLICT',
    );
    await add(amara, params, ravi, mei);
    await remove(amara, params, amara);
    await mei.call(chat.updateGroup, { params, body: { name: 'Ours' } });
    await remove(mei, params, ravi);
    expect(await lines(mei, params)).toEqual([
      'Amara created the group “Class”',
      'Amara added Ravi',
      'Amara left',
      'You are now an admin',
      'You renamed the group to “Ours”',
      'You removed Ravi',
    ]);
    await remove(mei, params, mei);
    expect(
      await server.ctx.db
        .selectFrom('messages')
        .select('id')
        .where('conversationId', '=', params.id)
        .execute(),
    ).toEqual([]);
  });

  test('a setting limits who may add you, and a group from a stranger shows at once but adds no badge', async () => {
    const [amara, mei] = [await server.signUp(), await server.signUp()];
    await say(amara, await startChat(amara, [mei], 'Cold'), 'Hello');
    expect([await inbox(mei), (await mei.call(chat.getBadge)).badge]).toEqual([['Cold'], 0]);
    await mei.call(updatePreferences, { body: { groupInvites: 'following' } });
    await refused(startChat(amara, [mei], 'Again'), 'FORBIDDEN');
    await follow(mei, amara);
    expect(await mei.call(chat.getBadge)).toMatchObject({ badge: 1 });
    await startChat(amara, [mei], 'Again');
    await mei.call(updatePreferences, { body: { groupInvites: 'nobody' } });
    await refused(startChat(amara, [mei], 'Once more'), 'FORBIDDEN');
  });

  test('a deleted account leaves all its groups at once, handing over or ending each as leaving would', async () => {
    const [amara, mei, ravi] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
    const [first, second, shared, alone] = await Promise.all(
      [mei, ravi, mei, mei].map((other) => startChat(amara, [other], 'Class')),
    );
    await amara.call(chat.updateMember, { params: { ...shared!, userId: mei.id }, body: { isAdmin: true } });
    await remove(mei, alone!, mei);
    await inTransaction(server.ctx, (ctx) => forgetChatAccount(ctx, amara.id));

    const handedOver = ['Deleted user left', 'You are now an admin'];
    expect((await lines(mei, first!)).slice(1)).toEqual(handedOver);
    expect((await lines(ravi, second!)).slice(1)).toEqual(handedOver);
    expect((await lines(mei, shared!)).at(-1)).toBe('Deleted user left');
    await ravi.call(chat.updateGroup, { params: second!, body: { name: 'Mine' } });
    const left = server.ctx.db.selectFrom('conversations').select('id').where('id', '=', alone!.id);
    expect(await left.execute()).toEqual([]);
  });

  test('a deleted account leaves no text, image, reaction or name, also where it had left', async () => {
    const [amara, mei, ravi] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
    const [led, left] = [await startChat(amara, [mei], 'Led'), await startChat(mei, [ravi], 'Left')];
    const imageUrl = await uploadImage(amara);
    await add(mei, left, amara);
    await say(amara, left, { text: 'Mine', imageUrl });
    const params = await say(mei, left, { imageUrl, forwarded: true });
    for (const person of [amara, ravi])
      await person.call(messages.reactToMessage, { params, body: { emoji: '👍' } });
    await remove(mei, left, amara);
    const { position } = await ravi.call(chat.getConversation, { params: left });
    await inTransaction(server.ctx, (ctx) => forgetChatAccount(ctx, amara.id));

    const { items } = await ravi.call(messages.listMessages, {
      params: left,
      query: { after: position, changes: true },
    });
    expect(items).toMatchObject([
      { line: { people: [{ name: 'Deleted user' }] } },
      { text: '', imageUrl: null, authorName: 'Deleted user' },
      { imageUrl: null, reactions: [{ emoji: '👍', userIds: [ravi.id] }] },
      { line: { people: [{ name: 'Deleted user' }] } },
    ]);
    expect((await lines(mei, led)).slice(1)).toEqual(['Deleted user left', 'You are now an admin']);
  });
});

describe('the inbox', () => {
  test('two people who open their conversation at once get the same one', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const [first, second] = await Promise.all([startChat(amara, [mei]), startChat(mei, [amara])]);
    expect(second).toEqual(first);
    await refused(startChat(amara, [amara]), 'INVALID_INPUT');
  });

  test('pins come first, and a message brings back what was archived unless it is muted', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const settings = {
      Pinned: { pinned: true },
      Muted: { archived: true, muted: true },
      Archived: { archived: true },
      Plain: {},
    };
    for (const [name, body] of Object.entries(settings)) {
      const params = await startChat(amara, [mei], name);
      await mei.call(chat.updateConversationSettings, { params, body });
      server.advance(1000);
      await say(amara, params, 'News');
    }
    expect(await inbox(mei)).toEqual(['Pinned', 'Plain', 'Archived']);
    expect([await inbox(mei, { filter: 'archived' }), await inbox(mei, { q: 'mut' })]).toEqual([
      ['Muted'],
      ['Muted'],
    ]);
    const { nextCursor: cursor } = await mei.call(chat.listConversations, { query: { limit: 2 } });
    expect(await inbox(mei, { cursor })).toEqual(['Archived']);
  });

  test('it takes four queries, however many conversations there are', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const countQueries = async () => {
      let count = 0;
      const db = server.ctx.db.withPlugin({
        transformQuery: ({ node }) => node,
        transformResult: async ({ result }) => (count++, result),
      });
      const { items } = await readInbox({ ...server.ctx, db }, mei.id, { filter: 'all', limit: 100 });
      return [items.length, count];
    };
    await say(amara, await startChat(amara, [mei]), 'Hello');
    expect(await countQueries()).toEqual([1, 4]);
    for (let index = 0; index < 10; index++) await startChat(amara, [mei], 'Group');
    expect(await countQueries()).toEqual([11, 4]);
  });

  test('messages left unread bring one mail, without their text, and none once that is turned off', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const [direct, group, muted] = [
      await startChat(amara, [mei]),
      await startChat(amara, [mei], 'Class'),
      await startChat(amara, [mei], 'Muted'),
    ];
    await mei.call(chat.updateConversationSettings, { params: muted, body: { muted: true } });
    const stranger = await server.signUp({ name: 'Stranger' });
    await say(stranger, await startChat(stranger, [mei]), 'Private');
    const mailsAfter = async (wait: number, ...conversations: Params[]) => {
      for (const params of conversations) await say(amara, params, 'Private');
      server.advance(wait);
      await server.runJob('mail-about-unread-messages');
      const mails = await server.ctx.db
        .deleteFrom('outgoingMail')
        .where('userId', '=', mei.id)
        .returning('body')
        .execute();
      return mails.map(({ body }) => body.split('\n\n')[0]);
    };
    expect(await mailsAfter(MINUTE_MS, direct, group, muted)).toEqual([]);
    expect(await mailsAfter(UNREAD_WAIT_MS)).toEqual(['Messages are waiting for you in:\n- Amara\n- Class']);
    expect(await mailsAfter(UNREAD_WAIT_MS, direct)).toEqual([]);
    for (const params of [direct, group]) await mei.call(chat.markConversationRead, { params, body: {} });
    expect(await mailsAfter(UNREAD_WAIT_MS, direct)).toHaveLength(1);
    await mei.call(updatePreferences, { body: { emailUnreadMessages: false } });
    expect(await mailsAfter(UNREAD_WAIT_MS, group)).toEqual([]);
  });
});
