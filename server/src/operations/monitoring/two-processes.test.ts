import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';

import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import { listMessages } from '@student-career/contract/chat/messages';
import { createListing, publishListing } from '@student-career/contract/console/listings';
import { searchListings } from '@student-career/contract/discovery/search';
import { getMe, updateMe } from '@student-career/contract/people/accounts';
import { requestEmailLink, signOut, verifySignIn } from '@student-career/contract/people/auth';
import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createTestData, POSTGRES_URL } from '../../../testing/database';
import { A_PDF, addOrganisation } from '../../../testing/listings';
import { startMailServer } from '../../../testing/mail';
import type { MailServer } from '../../../testing/mail';
import { startProcess } from '../../../testing/process';
import type { ServerProcess } from '../../../testing/process';
import { PRODUCTION, S3 } from '../../../testing/production';
import type { Tester, TestServer } from '../../../testing/server';
import type { ThrowawayData } from '../../../testing/throwaway';
import { addOwner } from '../../catalogue/organisations/ownership';
import { connect, say, startChat } from '../../chat/testing/device';
import { readConfig } from '../../platform/config';
import { queueMail } from '../../platform/notifications/outbox';
import { openContext } from '../../platform/open-context';
import type { OpenContext } from '../../platform/open-context';

describe.runIf(POSTGRES_URL)('two server processes in production mode', () => {
  const reminders = Array.from({ length: 10 }, (_, number) => `Reminder ${number}`);
  const secrets: string[] = [];
  let mail: MailServer;
  let data: ThrowawayData;
  let ctx: OpenContext;
  let [one, two]: ServerProcess[] = [];
  let [student, employer]: Tester[] = [];

  const at = (process: ServerProcess, { id, email, token }: Pick<Tester, 'id' | 'email' | 'token'>): Tester =>
    Object.assign(process.as(token), { id, email, token });
  const socketAt = ({ url }: ServerProcess, person: Tester) =>
    connect({ url, ctx } as unknown as TestServer, person);

  /** Asks `one` for the mail, and gives its code to `two`. */
  const signIn = async (email: string) => {
    expect(await one.as().call(requestEmailLink, { body: { email } })).toEqual({});
    const code = /code: (\d{6})/.exec(mail.inbox.findLast(({ to }) => to === email)!.content)![1];
    const { token, user } = await two.as().call(verifySignIn, { body: { email, code } });
    secrets.push(token, email);
    return at(one, { id: user.id, email, token });
  };

  const publishAndFind = async (title: string) => {
    const orgId = await addOrganisation(ctx);
    await addOwner(ctx, employer.id, orgId);
    const body = { ...BLANK_LISTING, title, description: 'Work by hand.' };
    const { id } = await employer.call(createListing, { params: { id: orgId }, body });
    await employer.call(publishListing, { params: { id } });
    const found = await at(two, student).call(searchListings, { query: { q: title } });
    expect(found.items).toMatchObject([{ id }]);
  };

  beforeAll(async () => {
    mail = await startMailServer();
    data = await createTestData();
    const env = { ...data.env, ...PRODUCTION, ...S3, SMTP_URL: mail.url, METRICS_PORT: '0' };
    // With a bucket they share no folder, as on two hosts.
    const apart = S3.S3_BUCKET_URL && { DATA_DIR: join(data.env.DATA_DIR, 'second') };
    [one, two] = await Promise.all([startProcess(env), startProcess({ ...env, ...apart })]);
    ctx = await openContext(readConfig({ ...env, LOG_LEVEL: 'silent' }), { features: [], role: 'command' });
  });

  afterAll(async () => {
    await Promise.all([one?.stop('SIGKILL'), two?.stop('SIGKILL'), ctx?.close()]);
    await mail.close();
    await data.remove();
  });

  test('a mail from one signs in on the other, and the session works on both', async () => {
    [student, employer] = [await signIn('student@example.org'), await signIn('employer@example.org')];
    await student.call(updateMe, { body: { name: 'Test Student', country: 'DE' } });
    await employer.call(updateMe, { body: { name: 'Test Employer', role: 'professional' } });
    expect((await at(two, student).call(getMe)).name).toBe('Test Student');

    // Queued now, so that the workers' next poll comes during the tests in between.
    await queueMail(
      ctx,
      reminders.map((subject) => ({ userId: student.id, subject, body: 'Soon' })),
    );
    await Promise.all([one.logs('Jobs are scheduled'), two.logs('Jobs are scheduled')]);
    const boss = await new PgBoss({
      connectionString: ctx.connectionUrl,
      schedule: false,
      supervise: false,
    }).start();
    await boss.send('deliver-mail', {}).finally(() => boss.stop({ graceful: false }));
  });

  test('what one publishes, the other finds at once', () => publishAndFind('Glassblower'));

  test('what is uploaded to one, the other serves, and only to its owner', async () => {
    const { url } = await student.upload(A_PDF);
    expect(await (await at(two, student).fetch(url)).text()).toBe(A_PDF);
    expect((await at(two, employer).fetch(url)).status).toBe(404);
  });

  test('chat, search and sessions stay right when their LISTEN connections are cut', async () => {
    const params = await startChat(employer, [student]);
    const device = await socketAt(two, student);
    await say(employer, params, 'Before');
    await device.receives('message', { text: 'Before' });
    // A session that ends unannounced, as one does whose notice falls into the gap.
    const leaver = await signIn('leaver@example.org');
    const left = await socketAt(two, leaver);
    await ctx.db.deleteFrom('sessions').where('userId', '=', leaver.id).execute();

    const { rows } = await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and query like 'LISTEN %'`.execute(ctx.db);
    expect(rows.length).toBeGreaterThanOrEqual(2);
    await say(employer, params, 'During');
    await publishAndFind('Bookbinder');
    await left.closed;

    // A server that may have missed something tells its sockets, and the app catches up.
    await device.receives('resync');
    await say(employer, params, 'After');
    await device.receives('message', { text: 'After' });
    const { items } = await at(two, student).call(listMessages, { params, query: { after: 0 } });
    expect(items.map((message) => message.text)).toEqual(['Before', 'During', 'After']);
  });

  test('signing out on one closes the socket on the other', async () => {
    const again = await signIn(employer.email);
    const device = await socketAt(two, again);
    await again.call(signOut);
    await device.closed;
    await expect(at(two, again).call(getMe)).rejects.toMatchObject({ status: 401 });
  });

  test('a job sends each mail once', async () => {
    const waiting = () => ctx.db.selectFrom('outgoingMail').select('id').execute();
    await expect.poll(waiting, { timeout: 100_000, interval: 250 }).toEqual([]);
    const subjects = mail.inbox.flatMap(
      ({ content }) => /^Subject: (Reminder \d+)/m.exec(content)?.[1] ?? [],
    );
    expect(subjects.sort()).toEqual(reminders);
  });

  test('metrics are on their own port only', async () => {
    const { port } = await one.logs('Serving metrics');
    const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
    expect(metrics).toContain('_count{method="POST",route="/conversations/:id/messages",status="200"} 3');
    expect((await student.fetch('/metrics')).status).toBe(404);
  });

  test('on SIGTERM a request under way finishes, and sockets are told to come back', async () => {
    const device = await socketAt(one, student);
    const headers = { authorization: `Bearer ${student.token}`, 'content-type': 'application/json' };
    const slow = request(`${one.url}/me`, {
      method: 'PATCH',
      headers: { ...headers, expect: '100-continue' },
    });
    await once(slow, 'continue');
    const exited = one.stop('SIGTERM');
    expect(await device.closed).toBe(1012);

    const [response] = await once(slow.end('{"name":"Just in time"}'), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exited).toBe(0);
    expect((await at(two, student).call(getMe)).name).toBe('Just in time');
  });

  test('the logs are JSON, and hold no token or email address', () => {
    const lines = [...one.log, ...two.log];
    expect(lines.map((line) => JSON.parse(line).msg)).toContain('Answered');
    expect(lines.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
  });
});
