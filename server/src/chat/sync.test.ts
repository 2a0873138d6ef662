import { signUpEmployer } from '../../testing/listings';
import { deliveryOf, quoteOf } from '@student-career/contract/chat/rules';
import { blockPerson } from '@student-career/contract/people/relations';
import { history, remove } from './testing/calls';
import { selectBadge, selectInbox, selectRequestCount } from '@student-career/chat-sync/select';
import { MAX_WINDOW } from '@student-career/chat-sync/window';
import {
  getConversation,
  markConversationRead,
  removeMember,
} from '@student-career/contract/chat/conversations';
import {
  deleteMessage,
  editMessage,
  listMessages,
  sendMessage,
} from '@student-career/contract/chat/messages';
import { DAY_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { uploadImage } from './testing/device';
import { useTestServer } from '../../testing/server';
import type { Tester } from '../../testing/server';
import { inTransaction } from '../platform/context';
import { forgetChatAccount } from './forget';
import { say, signUpCircle, startChat } from './testing/device';
import { localFile, localPhoto, Phone } from './testing/phone';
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

const disconnect = async (phone: Phone) => {
  phone.setOnline(false);
  await eventually(() => expect(phone.state.connection).toBe('offline'));
};

/** Mei has a group with Amara open on her phone. */
const openGroup = async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const group = await startChat(amara, [mei], 'Class');
  const phone = await switchOn(mei);
  await open(phone, group);
  return { amara, mei, group, phone };
};

const action = fc.constantFrom(
  ...(Object.keys(ACTIONS) as Step[0][]),
  'send',
  'send',
  'reply',
  'attach',
  'vote',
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
      expect(new Set([...refused, ...world.discarded, ...stored.map(({ clientId }) => clientId)])).toEqual(
        new Set(world.sent),
      );
    } finally {
      await Promise.all(world.phones.map(({ engine }) => engine.stop()));
    }
  });
  await fc.assert(property, { numRuns: Number(process.env.FUZZ_RUNS ?? 3), endOnFailure: true });
}, 3_600_000);

test('messages written offline survive a restart with the thread and the draft, and go once', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const chat = await startChat(amara, [mei]);
  const question = await say(mei, chat, 'Thursday?');
  const phone = await switchOn(amara);
  await open(phone, chat);

  phone.deaf = true;
  phone.engine.send(chat.id, { text: 'Stored, and never confirmed' });
  await expect.poll(async () => (await mei.call(listMessages, { params: chat })).items).toHaveLength(2);
  phone.setOnline(false);
  await expect.poll(() => phone.state.connection).toBe('offline');
  phone.engine.send(chat.id, { text: 'A photo', attachments: [localPhoto()] });
  const draft = { text: 'Half a thought', attachments: [localPhoto()], replyTo: quoteOf(question) };
  phone.engine.setDraft(chat.id, draft);
  phone.engine.markRead(chat.id);
  await phone.restart();

  phone.engine.openThread(chat.id);
  await expect.poll(() => phone.state.outbox.map(({ state }) => state)).toEqual(['offline', 'offline']);
  expect(textsOn(phone, chat)).toEqual(['Thursday?']);
  expect(phone.state.drafts).toEqual({ [chat.id]: draft });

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

test('messages go in the order written, past a file that is lost and one that is cancelled', async () => {
  const { group, phone } = await openGroup();
  await disconnect(phone);
  const [album, lost] = [[localPhoto(), localPhoto(), localPhoto()], localPhoto()];
  phone.lostFiles.add(lost.url);
  phone.engine.send(group.id, { text: 'One' });
  phone.engine.send(group.id, { text: 'Two', attachments: album });
  phone.engine.send(group.id, { text: 'Lost', attachments: [lost] });
  phone.engine.send(group.id, { text: 'Three' });
  phone.setOnline(true);
  await eventually(() => expect(textsOn(phone, group)).toEqual(['', 'One', 'Two', 'Three']));
  expect(phone.state.outbox).toMatchObject([{ text: 'Lost', state: 'failed' }]);
  expect(album.filter(({ url }) => !phone.lostFiles.has(url))).toEqual([]);

  const cancelled = phone.engine.send(group.id, { attachments: [localFile()] });
  phone.engine.send(group.id, { text: 'Four' });
  phone.engine.discard(cancelled);
  await eventually(() => expect(textsOn(phone, group)).toEqual(['', 'One', 'Two', 'Three', 'Four']));
});

test('deleting an unsent message that had in fact arrived deletes it for everyone', async () => {
  const { amara, group, phone } = await openGroup();
  phone.deaf = true;
  const clientId = phone.engine.send(group.id, { text: 'Oops' });
  await eventually(async () => expect(await history(amara, group)).toHaveLength(2));
  await disconnect(phone);
  expect(phone.state.outbox).toMatchObject([{ mayHaveArrived: true }]);
  phone.engine.discard(clientId);
  await phone.restart();
  phone.setOnline(true);
  await eventually(() => expect(phone.state.outbox).toEqual([]));
  expect((await history(amara, group))[1]).toMatchObject({ deleted: true });
});

test('after missing 300 messages, an open thread keeps its place under a divider', async () => {
  const { amara, group, phone } = await openGroup();
  await disconnect(phone);
  await new World(server).flood(amara, group.id, 300);
  phone.setOnline(true);
  await eventually(() =>
    expect(phone.state.threads[group.id]).toMatchObject({
      divider: { afterSeq: 1, count: 300, missed: true },
      hasOlder: false,
      hasNewer: true,
    }),
  );

  await disconnect(phone);
  phone.engine.send(group.id, { text: 'From far back' });
  await eventually(() => expect(phone.state.threads[group.id]?.error).not.toBeNull());
  phone.setOnline(true);
  await eventually(() => expect(textsOn(phone, group)?.at(-1)).toBe('From far back'));
});

test("a removed member's unsent message stays with its reason, and what she had seen stays seen", async () => {
  const { amara, mei, group, phone } = await openGroup();
  const seen = await say(amara, group, 'Hello');
  await mei.call(markConversationRead, { params: group, body: {} });
  await disconnect(phone);
  phone.engine.send(group.id, { text: 'Too late' });
  await remove(amara, group, mei);
  phone.setOnline(true);
  await eventually(() =>
    expect(phone.state.outbox).toMatchObject([
      { state: 'failed', conversationTitle: 'Class', mayHaveArrived: false },
    ]),
  );
  expect(deliveryOf(await amara.call(getConversation, { params: group }), seen).seenCount).toBe(1);
});

test("a blocked person's mention raises nothing, and their request goes", async () => {
  const [amara, mei, ravi] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
  const group = await startChat(amara, [mei, ravi], 'Class');
  await say(ravi, await startChat(ravi, [mei]), 'Hello');
  const phone = await switchOn(mei);
  expect(selectRequestCount(phone.state)).toBe(1);
  await mei.call(blockPerson, { params: { userId: ravi.id } });
  await eventually(() => expect(selectRequestCount(phone.state)).toBe(0));
  await say(ravi, group, { text: '@Mei', mentions: [mei.id] });
  await say(amara, group, 'Loud');
  await eventually(() => expect(phone.alerts).toEqual(['Loud']));
  expect(phone.state.conversations[group.id]).toMatchObject({ unread: 1, unreadMentions: 0 });
});

test('a mention brings a muted group out of the archive, and a mute for a while ends by itself', async () => {
  const { amara, mei, group, phone } = await openGroup();
  const mutedUntil = new Date(server.now.getTime() + 4000).toISOString();
  await phone.engine.updateSettings(group.id, { muted: true, mutedUntil, archived: true });
  const { seq } = await say(amara, group, { text: '@Mei', mentions: [mei.id] });
  const held = () => phone.state.conversations[group.id];
  await eventually(() => expect(held()).toMatchObject({ archived: false, muted: true, nextMentionSeq: seq }));
  server.advance(5000);
  await eventually(() => expect(held()?.muted).toBe(false));
  expect(await mei.call(getConversation, { params: group })).toMatchObject({
    muted: false,
    mutedUntil: null,
  });
});

test('the outbox and drafts that release 0.2.0 stored are sent and kept', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const chat = await startChat(amara, [mei]);
  const listing = { id: await (await signUpEmployer(server)).post(), title: 'Junior Analyst', orgName: '' };
  const image = { uri: 'file:///photo.png', width: 40, height: 30 };
  const unsent = {
    clientId: 'a',
    conversationId: chat.id,
    text: 'Look',
    image,
    listing,
    state: 'offline',
    error: null,
  };
  const phone = new Phone(server, amara);
  phone.disk.set('chat-outbox', JSON.stringify([unsent]));
  phone.disk.set('chat-drafts', JSON.stringify({ [chat.id]: 'Half' }));
  await phone.start();
  onTestFinished(() => phone.engine.stop());

  expect(phone.state.drafts).toEqual({ [chat.id]: { text: 'Half' } });
  await eventually(async () =>
    expect(await history(mei, chat)).toMatchObject([
      { text: 'Look', attachments: [{ kind: 'image' }, { id: listing.id }] },
    ]),
  );
});

test('the conversations that release 0.2.0 cached open offline', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const { id } = await startChat(amara, [mei]);
  const listingId = await (await signUpEmployer(server)).post();
  const body = { imageUrl: await uploadImage(mei), listingId };
  const message = await mei.call(sendMessage, { params: { id }, body });
  const conversation = await amara.call(getConversation, { params: { id } });
  const cache = {
    attention: [],
    conversations: { [id]: conversation },
    threads: { [id]: { messages: [message] } },
  };
  const added = [
    'attachments',
    'file',
    'poll',
    'mutedUntil',
    'formerMembers',
    'blockedIds',
    'nextMentionSeq',
  ];

  const phone = new Phone(server, amara);
  phone.disk.set(
    'chat-cache',
    JSON.stringify(cache, (key, value) => (added.includes(key) ? undefined : value)),
  );
  phone.setOnline(false);
  await phone.start();
  onTestFinished(() => phone.engine.stop());
  expect(phone.state.conversations[id]).toEqual(conversation);
  expect(phone.state.threads[id]?.messages).toEqual([message]);
});
