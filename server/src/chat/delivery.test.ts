import { once } from 'node:events';

import {
  acceptConversation,
  getBadge,
  getConversation,
  listConversations,
  markConversationRead,
} from '@student-career/contract/chat/conversations';
import { SESSION_ENDED } from '@student-career/contract/chat/frames';
import { listMessages, MAX_MESSAGE_LENGTH } from '@student-career/contract/chat/messages';
import { updatePreferences } from '@student-career/contract/people/accounts';
import { signOut } from '@student-career/contract/people/auth';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';

import { POSTGRES_URL } from '../../testing/database';
import { TestServer, useTestServer } from '../../testing/server';
import { readAccount } from '../people/accounts/store';
import { openSession } from '../people/auth/sessions';
import { inTransaction } from '../platform/context';
import { notify } from '../platform/notifications/notify';
import { removeFromGroup } from './conversations/groups';
import { encode } from './live/connection';
import { socketHub } from './live/hub';
import { sendQueue } from './messages/send';
import { connect, follow, say, signUpCircle, socketUrl, startChat, uploadImage } from './testing/device';

const server = useTestServer();

test('a new group and its first message reach both followed people', async () => {
  const [amara, mei, ravi] = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  const devices = await Promise.all([amara, mei, ravi].map((person) => connect(server, person)));
  await Promise.all([follow(amara, mei), follow(amara, ravi)]);
  const { id: conversationId } = await startChat(amara, [mei, ravi], 'Interview practice');

  devices[0]!.send({ type: 'send', conversationId, text: 'Hello both', clientId: 'first' });
  for (const device of devices) {
    expect(await device.receives('message')).toMatchObject({
      id: expect.any(String),
      conversationId,
      seq: 2,
      authorId: amara.id,
      text: 'Hello both',
      clientId: 'first',
      createdAt: server.now.toISOString(),
    });
    await device.receives('member_added', { conversationId, userId: mei.id });
  }
  expect((await ravi.call(listConversations)).items).toMatchObject([
    { title: 'Interview practice', unread: 1 },
  ]);
  const missed = await mei.call(listMessages, { params: { id: conversationId }, query: { after: 0 } });
  expect(missed.items.map(({ text }) => text)).toEqual(['Hello both']);
});

test('a message resent after a lost reply and a restart is stored once, and the same text again is a second', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const params = await startChat(amara, [mei]);
  const frame = { type: 'send', conversationId: params.id, text: 'Thursday?', clientId: 'once' };
  const [lost, watcher] = await Promise.all([connect(server, amara), connect(server, mei)]);
  lost.socket.send(JSON.stringify(frame), () => lost.socket.terminate());
  const { id } = await watcher.receives('message');
  await server.restart();

  const [sender, reader] = await Promise.all([connect(server, amara), connect(server, mei)]);
  sender.send(frame);
  expect(await sender.receives('message')).toMatchObject({ id, clientId: 'once' });
  sender.send({ ...frame, clientId: 'twice' });
  sender.send({ ...frame, clientId: 'twice' });
  await expect.poll(() => sender.all('message')).toHaveLength(3);
  expect((await reader.drained()).all('message').map(({ clientId }) => clientId)).toEqual(['twice']);
  expect((await mei.call(listMessages, { params })).items).toHaveLength(2);
});

test("people who write at once are seen in one order by all, which keeps each one's own", async () => {
  const people = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
  const params = await startChat(people[0], people.slice(1), 'Busy');
  const { id: replyToId } = await say(people[0], params, 'Start');
  const devices = await Promise.all(people.map((person) => connect(server, person)));
  const counts = Array.from({ length: 100 }, (_, index) => String(index));
  for (const text of counts) {
    // A reply takes a query to check, which plain text must not overtake.
    const reply = text.endsWith('5') && { replyToId };
    for (const device of devices) device.send({ type: 'send', conversationId: params.id, text, ...reply });
  }

  for (const device of devices) await device.receives('message', { seq: 302 });
  const [first, ...rest] = devices.map((device) => device.all('message').filter(({ seq }) => seq > 2));
  expect(first!.map(({ position }) => position)).toEqual(first!.map((_, index) => index + 3));
  for (const other of rest) expect(other).toEqual(first);
  for (const { id } of people) {
    expect(first!.filter(({ authorId }) => authorId === id).map(({ text }) => text)).toEqual(counts);
  }
});

test('a refused frame is answered with its client id, and the socket stays open', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const { id: conversationId } = await startChat(amara, [mei]);
  const device = await connect(server, amara);
  const refused = {
    empty: { text: '  ' },
    long: { text: 'x'.repeat(MAX_MESSAGE_LENGTH + 1) },
    nul: { text: 'a\0b' },
    nowhere: { text: 'Hi', conversationId: 'nowhere' },
    foreign: { imageUrl: 'https://example.org/a.png' },
    unknown: { type: 'constructor' },
    nested: { text: { constructor: 1 } },
  };
  for (const [clientId, values] of Object.entries(refused)) {
    device.send({ type: 'send', conversationId, clientId, ...values });
    expect(await device.receives('error', { clientId })).toMatchObject({ code: 'INVALID_INPUT' });
  }
  for (const text of ['{', 'null', '[]', '7']) device.socket.send(text);
  device.send({ type: 'send', conversationId, text: 'x'.repeat(MAX_MESSAGE_LENGTH) });
  await device.receives('message');
  expect(device.all('error').filter(({ clientId }) => clientId === null)).toHaveLength(4);
});

test('a message arrives as a fetch gives it, whether its notice holds a copy or it is too long for one', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const params = await startChat(amara, [mei]);
  const device = await connect(server, mei);
  const contents = [
    { text: 'Two\nlines, "quoted" \\ \u2028 🎉', mentions: [mei.id], clientId: 'a' },
    { imageUrl: await uploadImage(amara), forwarded: true },
    ...[2300, 2400, MAX_MESSAGE_LENGTH].map((length) => ({ text: '面'.repeat(length) })),
  ];
  for (const content of contents) {
    const stored = await say(amara, params, content);
    expect(await device.receives('message', { id: stored.id })).toEqual({
      type: 'message',
      position: stored.seq,
      ...stored,
    });
    // Another server's clock may be behind.
    server.advance(-1);
  }
  server.advance(contents.length);
});

test('repeats in a batch are answered with their first copies, and the rest of it is stored in order', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const { id: conversationId } = await startChat(amara, [mei]);
  const send = (clientId?: string) =>
    sendQueue(server.ctx).send({ conversationId, authorId: amara.id }, { text: 'Hi', clientId });
  await send('old');
  expect(await Promise.all(['undefined', 'old', undefined, 'undefined', 'new'].map(send))).toEqual([
    { seq: 2, repeated: false },
    { seq: 1, repeated: true },
    { seq: 3, repeated: false },
    { seq: 2, repeated: true },
    { seq: 4, repeated: false },
  ]);
});

test('a message that cannot be stored fails alone', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const { id: conversationId } = await startChat(amara, [mei]);
  const queue = sendQueue(server.ctx);
  const outcomes = await Promise.allSettled([
    queue.send({ conversationId, authorId: amara.id }, { text: 'a\0b' }),
    queue.send({ conversationId, authorId: mei.id }, { text: 'Fine' }),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a frame that is too long closes its socket, and is no error of the server', async () => {
  const error = vi.fn();
  const logging = vi
    .spyOn(server.running.app.log, 'child')
    .mockReturnValue({ ...server.ctx.log, info: vi.fn(), debug: vi.fn(), error } as never);
  onTestFinished(() => logging.mockRestore());
  const device = await connect(server, await server.signUp());
  device.send({ type: 'ping', padding: 'x'.repeat(70_000) });
  expect(await device.closed).toBe(1009);
  expect(error).not.toHaveBeenCalled();
});

test('a socket needs a session, and closes with its own', async () => {
  const [error] = await once(new WebSocket(socketUrl(server, 'wrong')), 'error');
  expect(error.message).toContain('401');

  const amara = await server.signUp();
  const { token } = await openSession(server.ctx, await readAccount(server.ctx, amara.id));
  const [phone, laptop] = await Promise.all([connect(server, amara), connect(server, { ...amara, token })]);
  await amara.call(signOut);
  expect(await phone.closed).toBe(SESSION_ENDED);
  await notify(server.ctx, [{ userId: amara.id, title: 'Still here', body: '' }]);
  await laptop.receives('notified');
});

test('a socket that reads nothing, or answers no ping, is dropped, and others go on', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const hub = socketHub(server.ctx);
  const [slow, silent] = await Promise.all([connect(server, mei), connect(server, amara)]);
  slow.socket.pause();
  const [connection] = hub.of(mei.id);
  for (let megabytes = 0; connection!.isOpen; megabytes++) {
    expect(megabytes).toBeLessThan(100);
    connection!.send(encode({ type: 'removed', conversationId: 'x'.repeat(2 ** 20) }));
    await new Promise(setImmediate);
  }

  silent.send({ type: 'ping' });
  await silent.receives('pong');
  silent.socket.pause();
  for (let beat = 0; beat < 2; beat++) hub.of(amara.id)[0]!.checkAlive();
  await expect.poll(() => [...hub.of(amara.id), ...hub.of(mei.id)]).toEqual([]);
});

test("reading on one device clears the other's count, and gives a receipt unless that is turned off", async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const params = await startChat(amara, [mei]);
  const conversationId = params.id;
  const [sender, phone, laptop] = await Promise.all(
    [amara, mei, mei].map((person) => connect(server, person)),
  );
  const marks = async () =>
    (await amara.call(getConversation, { params })).members.find(({ id }) => id === mei.id);
  await say(amara, params, 'One');
  await say(amara, params, 'Two');

  phone!.send({ type: 'delivered', conversationId, seq: 2 });
  expect((await sender!.receives('receipts')).members).toEqual([{ id: mei.id, deliveredSeq: 2, seenSeq: 0 }]);
  phone!.send({ type: 'read', conversationId, seq: 1 });
  await laptop!.receives('read', { seq: 1 });
  expect(await mei.call(getBadge)).toMatchObject({ badge: 1 });
  expect(await marks()).toMatchObject({ seenSeq: 1 });

  await mei.call(updatePreferences, { body: { readReceipts: false } });
  await mei.call(markConversationRead, { params, body: { seq: 1_000_000 } });
  await laptop!.receives('read', { seq: 2 });
  expect(await mei.call(getBadge)).toMatchObject({ badge: 0 });
  expect(await marks()).toMatchObject({ seenSeq: 1 });
});

test('a request arrives live, and gives no receipt, typing signal or badge until it is accepted', async () => {
  const [stranger, mei] = await Promise.all([server.signUp(), server.signUp()]);
  const params = await startChat(stranger, [mei]);
  const conversationId = params.id;
  expect(await mei.call(getBadge)).toMatchObject({ requests: 0 });
  const [sender, reader] = await Promise.all([connect(server, stranger), connect(server, mei)]);
  await say(stranger, params, 'Hello');
  await reader.receives('message');
  expect(await mei.call(getBadge)).toMatchObject({ badge: 0, requests: 1 });

  reader.send({ type: 'typing', conversationId });
  reader.send({ type: 'read', conversationId, seq: 1 });
  await reader.receives('read');
  await startChat(mei, [stranger]);
  expect((await sender.drained()).frames.filter(({ type }) => /typing|receipts/.test(type))).toEqual([]);
  expect((await mei.call(listConversations)).items).toEqual([]);
  expect((await mei.call(listConversations, { query: { filter: 'requests' } })).items).toHaveLength(1);

  await mei.call(acceptConversation, { params });
  expect((await sender.receives('receipts')).members).toEqual([{ id: mei.id, deliveredSeq: 1, seenSeq: 1 }]);
  reader.send({ type: 'typing', conversationId });
  await sender.receives('typing', { userId: mei.id });
  expect((await reader.drained()).all('typing')).toEqual([]);
});

test.runIf(POSTGRES_URL)(
  'a message that waited for its conversation is judged by who is in it afterwards',
  async () => {
    const [amara, mei, ravi] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
    const { id: conversationId } = await startChat(amara, [mei, ravi], 'Club');
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    const { outcomes } = await inTransaction(server.ctx, async (ctx) => {
      await removeFromGroup(ctx, amara.id, { id: conversationId, userId: mei.id });
      const sends = [mei, ravi].map(({ id }) =>
        sendQueue(server.ctx).send({ conversationId, authorId: id }, { text: 'Hi' }),
      );
      const outcomes = Promise.allSettled(sends);
      await expect.poll(async () => (await waiting.execute(server.ctx.db)).rows).toHaveLength(1);
      return { outcomes };
    });
    expect(await outcomes).toMatchObject([{ reason: { code: 'NOT_FOUND' } }, { value: { seq: 3 } }]);
  },
);

describe.runIf(POSTGRES_URL)('with two servers on one PostgreSQL', () => {
  const startSecond = async () => {
    const second = new TestServer(server.env);
    await second.start();
    onTestFinished(() => second.stop());
    return second;
  };

  test('messages sent through either reach both in one order, and a repeat through both is stored once', async () => {
    const second = await startSecond();
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const { id: conversationId } = await startChat(amara, [mei]);
    const devices = await Promise.all([connect(server, amara), connect(second, amara)]);
    const readers = await Promise.all([connect(server, mei), connect(second, mei)]);
    for (let index = 0; index < 50; index++) {
      devices.forEach((device, number) => {
        device.send({ type: 'send', conversationId, text: 'Own', clientId: `${number} ${index}` });
        device.send({ type: 'send', conversationId, text: 'Shared', clientId: `both ${index}` });
      });
    }
    for (const device of devices)
      await expect
        .poll(() => device.all('message'))
        .toSatisfy(
          (frames: { clientId: string }[]) => new Set(frames.map(({ clientId }) => clientId)).size === 150,
        );
    const [here, there] = await Promise.all(
      readers.map(async (reader) => (await reader.drained()).all('message')),
    );
    expect(here!.map(({ seq }) => seq)).toEqual(Array.from({ length: 150 }, (_, index) => index + 1));
    expect(there).toEqual(here);

    await mei.call(signOut);
    expect(await readers[1].closed).toBe(SESSION_ENDED);
  });

  test('a server that lost its LISTEN connection tells its sockets to catch up', async () => {
    const device = await connect(server, await server.signUp());
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'LISTEN%'`.execute(server.ctx.db);
    await device.receives('resync');
  });
});
