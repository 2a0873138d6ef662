import { selectBadge, selectInbox } from '@student-career/chat-sync/select';
import { MAX_WINDOW } from '@student-career/chat-sync/window';
import { removeMember } from '@student-career/contract/chat/conversations';
import { deleteMessage, editMessage, listMessages } from '@student-career/contract/chat/messages';
import { DAY_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { useTestServer } from '../../testing/server';
import type { Tester } from '../../testing/server';
import { inTransaction } from '../platform/context';
import { forgetChatAccount } from './forget';
import { say, signUpCircle, startChat } from './testing/device';
import { Phone } from './testing/phone';
import { ACTIONS, World } from './testing/world';
import type { Step } from './testing/world';

const server = useTestServer();

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000, interval: 20 });

const switchOn = async (owner: Tester, clockOffsetMs = 0): Promise<Phone> => {
  const phone = await new Phone(server, owner, clockOffsetMs).start();
  onTestFinished(() => phone.engine.stop());
  await eventually(() => expect(phone.state.lists.all?.loaded).toBe(true));
  return phone;
};

const open = async (phone: Phone, { id }: { id: string }, seq?: number) => {
  phone.engine.openThread(id, seq);
  await eventually(() => expect(phone.state.threads[id]?.loaded).toBe(true));
};

const textsOn = (phone: Phone, { id }: { id: string }) =>
  phone.state.threads[id]?.messages.map(({ text }) => text);

const action = fc.constantFrom(
  ...(Object.keys(ACTIONS) as Step[0][]),
  'send',
  'send',
  'reply',
  'add',
  'reconnect',
);
const steps = fc.array(fc.tuple(action, fc.nat(4), fc.nat(2), fc.nat(999)), {
  minLength: 80,
  maxLength: 120,
});

test('under random sends, edits, joins, removals, drops and restarts, each phone ends as a fresh fetch would', async () => {
  let runs = 0;
  const property = fc.asyncProperty(fc.noBias(steps), async (script) => {
    const world = new World(server);
    await world.create();
    // Starting the embedded database takes a second, so only some runs restart the server.
    const restartAt = runs++ % 3 === 0 ? script.length >> 1 : -1;
    try {
      for (const [index, step] of script.entries()) {
        if (index === restartAt) await server.restart();
        await world.play(step);
      }
      for (const phone of world.phones) phone.setOnline(true);
      for (const phone of world.phones) {
        await eventually(() => {
          for (const { engine } of world.phones) engine.wake();
          return world.checkInStep(phone);
        });
      }

      const refused = world.phones.flatMap(({ state }) => state.outbox.map(({ clientId }) => clientId));
      const stored = await server.ctx.db
        .selectFrom('messages')
        .select('clientId')
        .where('clientId', 'in', world.sent)
        .execute();
      expect(new Set([...refused, ...stored.map(({ clientId }) => clientId)])).toEqual(new Set(world.sent));
    } finally {
      await Promise.all(world.phones.map(({ engine }) => engine.stop()));
    }
  });
  await fc.assert(property, { numRuns: Number(process.env.FUZZ_RUNS ?? 3), endOnFailure: true });
}, 3_600_000);

test('messages written offline survive a restart with the thread and the draft, and go once', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const chat = await startChat(amara, [mei]);
  await say(mei, chat, 'Thursday?');
  const phone = await switchOn(amara);
  await open(phone, chat);

  phone.deaf = true;
  phone.engine.send(chat.id, { text: 'Stored, and never confirmed' });
  await expect.poll(async () => (await mei.call(listMessages, { params: chat })).items).toHaveLength(2);
  phone.setOnline(false);
  await expect.poll(() => phone.state.connection).toBe('offline');
  phone.engine.send(chat.id, { text: 'A photo', image: { uri: 'file:///photo.png', width: 40, height: 30 } });
  phone.engine.setDraft(chat.id, 'Half a thought');
  phone.engine.markRead(chat.id);
  await phone.restart();

  phone.engine.openThread(chat.id);
  await expect.poll(() => phone.state.outbox.map(({ state }) => state)).toEqual(['offline', 'offline']);
  expect(textsOn(phone, chat)).toEqual(['Thursday?']);
  expect(phone.state.drafts).toEqual({ [chat.id]: 'Half a thought' });

  phone.setOnline(true);
  await expect
    .poll(() => textsOn(phone, chat))
    .toEqual(['Thursday?', 'Stored, and never confirmed', 'A photo']);
  expect(phone.state.outbox).toEqual([]);
  const laptop = await switchOn(amara);
  await expect.poll(() => laptop.state.conversations[chat.id]).toMatchObject({ unread: 0, position: 3 });
});

test('a clock that is two days behind changes neither the order nor the preview', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const [chat, other] = [await startChat(amara, [mei]), await startChat(amara, [mei], 'Other')];
  const phones = [await switchOn(amara), await switchOn(mei, -2 * DAY_MS)];
  for (const [index, phone] of phones.entries()) {
    await open(phone, chat);
    server.advance(1000);
    phone.engine.send(chat.id, { text: `Turn ${index}` });
    await expect.poll(() => phone.state.outbox).toEqual([]);
  }
  for (const phone of phones) {
    await expect.poll(() => textsOn(phone, chat)).toEqual(['Turn 0', 'Turn 1']);
    expect(selectInbox(phone.state.conversations, 'all')).toMatchObject([
      { ...chat, lastMessage: { text: 'Turn 1' } },
      other,
    ]);
  }
});

test('the badge reaches zero on every device when the sender deletes the messages, or the account', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const chat = await startChat(amara, [mei]);
  const phones = [await switchOn(mei), await switchOn(mei)];
  const badges = () => phones.map(({ state }) => selectBadge(state));
  await open(phones[0]!, chat);

  const unread = [await say(amara, chat, 'One'), await say(amara, chat, 'Two')];
  await expect.poll(badges).toEqual([2, 2]);
  for (const { id } of unread) await amara.call(deleteMessage, { params: { id } });
  await expect.poll(badges).toEqual([0, 0]);

  await say(amara, chat, 'Three');
  await expect.poll(badges).toEqual([1, 1]);
  await inTransaction(server.ctx, async (ctx) => {
    await forgetChatAccount(ctx, amara.id);
    await ctx.db.deleteFrom('users').where('id', '=', amara.id).execute();
  });
  await expect.poll(badges).toEqual([0, 0]);
  const gone = { text: '', deleted: true, authorId: null, authorName: 'Deleted user' };
  await expect.poll(() => phones[0]!.state.threads[chat.id]?.messages).toMatchObject([gone, gone, gone]);
  expect(phones[1]!.state.conversations[chat.id]).toMatchObject({ title: 'Deleted user', canSend: false });
});

test('a thread opens at the first unread, holds still for a reader, and keeps unchanged messages as they are', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const chat = await startChat(amara, [mei]);
  await new World(server).flood(amara, chat.id, 60);
  const phone = await switchOn(mei);
  const thread = () => phone.state.threads[chat.id]!;
  await open(phone, chat);
  expect(thread()).toMatchObject({ divider: { afterSeq: 0, count: 60 }, hasOlder: false, hasNewer: true });

  await phone.engine.loadNewer(chat.id);
  const before = thread().messages;
  await amara.call(editMessage, { params: { id: before[1]!.id }, body: { text: 'Edited' } });
  await new World(server).flood(amara, chat.id, MAX_WINDOW);
  await expect.poll(() => thread().position).toBe(61 + MAX_WINDOW);
  expect(thread()).toMatchObject({ hasOlder: false, hasNewer: true, messages: { length: MAX_WINDOW } });
  expect(before.filter((message, index) => message !== thread().messages[index])).toEqual([before[1]]);
});

test('only a mention alerts through a mute, and a removal takes the conversation off the phone', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const phone = await switchOn(mei);
  const group = await startChat(amara, [mei], 'Class');
  await say(amara, group, 'Loud');
  await expect.poll(() => phone.alerts).toEqual(['Loud']);
  await phone.engine.updateSettings(group.id, { muted: true });
  await say(amara, group, 'Quiet');
  await say(amara, group, { text: '@Mei', mentions: [mei.id] });
  await expect.poll(() => phone.alerts).toEqual(['Loud', '@Mei']);
  await expect.poll(() => selectBadge(phone.state)).toBe(1);

  await open(phone, group);
  await amara.call(removeMember, { params: { ...group, userId: mei.id } });
  await expect.poll(() => phone.state.conversations).toEqual({});
  await phone.engine.stop();
  expect([...phone.disk.values()].join()).not.toContain('Loud');
});
