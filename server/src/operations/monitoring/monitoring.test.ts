import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { createApplication } from '@student-career/contract/applying/applications';
import { getMe, updateMe } from '@student-career/contract/people/accounts';
import { MINUTE_MS } from '@student-career/contract/platform/time';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { A_PDF, signUpEmployer } from '../../../testing/listings';
import { startMailServer } from '../../../testing/mail';
import { PRODUCTION } from '../../../testing/production';
import { TestServer, useTestServer } from '../../../testing/server';
import { say, startChat, uploadImage } from '../../chat/testing/device';
import { readConfig } from '../../platform/config';
import { createMailer } from '../../platform/mailer';
import { UNUSED_LIFETIME_MS } from '../../platform/media/sweep';
import { deliverQueuedMail, queueMail } from '../../platform/notifications/outbox';
import { createRateLimit } from '../../platform/rate-limit';
import { startScheduler } from '../../platform/scheduler';

const server = useTestServer(PRODUCTION);

test('every wrong setting is named at once, and no value is repeated', () => {
  const wrong = { PORT: 'eighty', SMTP_URL: 'mail:hunter2@example.org', TRUST_PROXY: 'true' };
  expect(() => readConfig(wrong)).toThrow(/^PORT .*\nSMTP_URL .*\nTRUST_PROXY .*$/);
  expect(() => readConfig(wrong)).not.toThrow(/hunter2/);
  expect(() => readConfig({ S3_ACCESS_KEY_ID: 'key' })).toThrow('S3_BUCKET_URL, S3_SECRET_ACCESS_KEY');
});

test('only a trusted proxy may say whose request it is', async () => {
  const seen: string[] = [];
  const { app } = server.running;
  const listening = vi.spyOn(app.log, 'child').mockReturnValue({
    ...server.ctx.log,
    info: ({ req }: { req: { ip: string } }) => seen.push(req.ip),
  } as never);
  const headers = { 'x-forwarded-for': '198.51.100.1, 198.51.100.2' };
  for (const remoteAddress of ['127.0.0.1', '203.0.113.9'])
    await app.inject({ url: '/me', headers, remoteAddress });
  listening.mockRestore();
  expect(seen).toEqual(['198.51.100.2', '203.0.113.9']);
});

test('an upload that nothing uses is removed after a week, and no other', async () => {
  const [student, employer] = [await server.signUp(), await signUpEmployer(server)];
  const [cv, unused] = [await student.upload(A_PDF), await student.upload(A_PDF)];
  const [imageUrl, avatarUrl] = [await uploadImage(student), await uploadImage(student)];
  await student.call(createApplication, {
    body: { opportunityId: await employer.post(), coverNote: 'Hi', cvUrl: cv.url },
  });
  await say(student, await startChat(student, [employer]), { imageUrl });
  await student.call(updateMe, { body: { avatarUrl } });
  server.advance(UNUSED_LIFETIME_MS + 1);
  const recent = await student.upload(A_PDF);

  await server.runJob('discard-unused-uploads');
  const answers = await Promise.all(
    [unused.url, cv.url, imageUrl, avatarUrl, recent.url].map((url) => student.fetch(url)),
  );
  expect(answers.map(({ status }) => status)).toEqual([404, 200, 200, 200, 200]);
});

test('a mail whose acceptance was not recorded comes again with the same Message-ID', async () => {
  let isHeard = false;
  const { url, inbox, close } = await startMailServer(() => (isHeard ? null : new Error('Not heard')));
  onTestFinished(close);
  const ctx = {
    ...server.ctx,
    log: pino({ level: 'silent' }),
    mailer: createMailer({ ...server.ctx.config, smtpUrl: url }),
  };
  const mail = { userId: (await server.signUp()).id, subject: 'Twins', body: 'The same words' };
  await queueMail(ctx, [mail, mail]);
  await deliverQueuedMail(ctx);
  isHeard = true;
  server.advance(2 * MINUTE_MS);
  await deliverQueuedMail(ctx);

  const ids = inbox.map(({ content }) => /^Message-ID:\s+(<\w+@careers\.example\.org>)/m.exec(content)![1]);
  expect(ids).toHaveLength(4);
  expect(ids[0]).not.toBe(ids[1]);
  expect(ids.slice(2).sort()).toEqual(ids.slice(0, 2).sort());
});

test('one click in a mail program stops further mail, and opening the link does not', async () => {
  const { url, inbox, close } = await startMailServer();
  onTestFinished(close);
  const ctx = { ...server.ctx, mailer: createMailer({ ...server.ctx.config, smtpUrl: url }) };
  const mail = { userId: (await server.signUp()).id, subject: 'News', body: 'Hello' };
  const send = () => queueMail(ctx, [mail]).then(() => deliverQueuedMail(ctx));

  await send();
  expect(inbox[0].content).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const link =
    server.url + /^List-Unsubscribe:\s+<https:\/\/careers\.example\.org(\S+)>/m.exec(inbox[0].content)![1];
  expect((await fetch(link, { redirect: 'manual' })).headers.get('location')).toMatch(/\/app\/settings$/);
  await send();
  const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  expect((await fetch(link, { method: 'POST', body })).status).toBe(204);
  await send();
  expect(inbox).toHaveLength(2);
});

describe('a second server, whose way to the database can be cut', () => {
  const second = new TestServer({});
  const connections = new Set<Socket>();
  let isCut = false;
  const relay = createServer((socket) => {
    if (isCut) return socket.destroy();
    connections.add(socket);
    const { hostname, port } = new URL(server.ctx.connectionUrl);
    pipeline(socket, connect(Number(port), hostname), socket, () => socket.destroy());
  });

  beforeAll(async () => {
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(server.ctx.connectionUrl);
    url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
    second.env = { ...server.env, DATABASE_URL: url.href, LOG_LEVEL: 'silent' };
    second.now = server.now;
    await second.start();
  });
  afterAll(() => second.stop().then(() => relay.close()));

  test('what an account uses on one counts on the other, until the minute ends', async () => {
    const limit = { name: 'test', perMinute: 100, why: 'Too many.' };
    const [here, there] = [createRateLimit(server.ctx, limit), createRateLimit(second.ctx, limit)];
    let heard = 0;
    server.ctx.bus.subscribe('rate:test', () => heard++);
    for (let count = 0; count < 62; count++) there('somebody');
    await expect.poll(() => heard).toBe(12);

    for (let count = 0; count < 40; count++) here('somebody');
    expect(() => here('somebody')).toThrow('Too many. Try again in 60 seconds.');
    expect(() => here('somebody else')).not.toThrow();
    server.advance(MINUTE_MS);
    expect(() => here('somebody')).not.toThrow();
  });

  test('it answers 503 while the database is away, and then serves and schedules by itself', async () => {
    const me = second.as((await server.signUp()).token);
    const [failed, started] = [vi.spyOn(second.ctx.log, 'error'), vi.spyOn(second.ctx.log, 'info')];
    isCut = true;
    for (const socket of connections) socket.destroy();
    startScheduler({ ...second.ctx, features: [] }, 50);
    await expect(me.call(getMe)).rejects.toMatchObject({ status: 503, code: 'UNAVAILABLE' });
    expect((await second.nobody.fetch('/health')).status).toBe(503);
    await expect
      .poll(() => failed.mock.calls.flat())
      .toContain('The scheduler could not start, and will try again');

    isCut = false;
    await expect.poll(async () => (await me.fetch('/me')).status).toBe(200);
    await expect.poll(() => started.mock.calls.flat()).toContain('Jobs are scheduled');
  });
});
