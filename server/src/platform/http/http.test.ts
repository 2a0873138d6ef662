import { once } from 'node:events';
import { get } from 'node:http';

import { getMe } from '@student-career/contract/people/accounts';
import { requestEmailLink } from '@student-career/contract/people/auth';
import { exportMe } from '@student-career/contract/people/privacy';
import { MINUTE_MS } from '@student-career/contract/platform/time';
import { exportTracked } from '@student-career/contract/tracker/tracked';
import { describe, expect, test } from 'vitest';

import { useTestServer } from '../../../testing/server';
import { createKeyedQueue } from './keyed-queue';

const server = useTestServer();

const patchMe = async (body: string) => {
  const headers = { 'content-type': 'application/json' };
  const response = await (await server.signUp()).fetch('/me', { method: 'PATCH', headers, body });
  return { status: response.status, ...((await response.json()) as object) };
};

test('work under one key waits for the last, even if that fails, and holds up no other key', async () => {
  const inOrder = createKeyedQueue();
  const started: string[] = [];
  let fail;
  const first = inOrder('a', () => new Promise((_resolve, reject) => (fail = reject)));
  const second = inOrder('a', () => started.push('a'));
  await inOrder('b', () => started.push('b'));
  expect(started).toEqual(['b']);
  fail(new Error('Refused'));
  await expect(first).rejects.toThrow('Refused');
  await second;
  expect(started).toEqual(['b', 'a']);
});

describe('every route', () => {
  test.each([
    ['broken JSON', '{"name":'],
    ['a list for an object', '[]'],
    ['a key named constructor', '{"constructor":1}'],
    ['a NUL character', '{"name":"a\\u0000"}'],
    ['half a surrogate pair', '{"name":"\\ud800"}'],
    ['deep nesting', `{"name":${'['.repeat(5000)}${']'.repeat(5000)}}`],
  ])('refuses %s in the one error shape', async (_name, body) => {
    expect(await patchMe(body)).toEqual({ status: 400, code: 'INVALID_INPUT', message: expect.any(String) });
  });

  test('refuses a body over a megabyte', async () => {
    expect(await patchMe(JSON.stringify({ name: 'a'.repeat(2 ** 20) }))).toMatchObject({ code: 'TOO_LARGE' });
  });

  test.each([
    ['/nowhere', 'NOT_FOUND'],
    ['/opportunities/not-an-id', 'NOT_FOUND'],
    ['/opportunities/%E0%A4%A', 'INVALID_INPUT'],
    ['/wallet?cursor=rubbish', 'INVALID_INPUT'],
    ['/wallet?limit=101', 'INVALID_INPUT'],
  ])('answers GET %s with %s', async (path, code) => {
    expect(await (await (await server.signUp()).fetch(path)).json()).toEqual({
      code,
      message: expect.any(String),
    });
  });

  test('needs a session unless the OpenAPI document says that it is open', async () => {
    const { paths } = (await (await server.nobody.fetch('/openapi.json')).json()) as { paths: object };
    const open: string[] = [];
    for (const [path, methods] of Object.entries(paths)) {
      for (const [method, { security }] of Object.entries<{ security: object[] }>(methods)) {
        if (security.length === 0) open.push(path);
        else
          expect(
            (await server.nobody.fetch(path.replace(/{\w+}/g, 'x'), { method: method.toUpperCase() })).status,
            path,
          ).toBe(401);
      }
    }
    expect(open.filter((path) => !path.startsWith('/auth/')).sort()).toEqual([
      '/feed',
      '/health',
      '/me/export/archive',
      '/media/{id}',
      '/unsubscribe',
    ]);
  });

  test('is described in the OpenAPI document from its schemas', async () => {
    const { paths } = (await (await server.nobody.fetch('/openapi.json')).json()) as {
      paths: Record<string, object>;
    };
    const json = (schema: object) => ({ content: { 'application/json': { schema } } });
    expect(paths['/applications']).toMatchObject({
      post: {
        requestBody: json({ required: ['opportunityId'], properties: { coverNote: { maxLength: 2000 } } }),
        responses: {
          200: json({ properties: { cvUrl: { type: ['string', 'null'] }, coinCost: { type: 'integer' } } }),
        },
      },
    });
  });
});

describe('modes', () => {
  test('local mode answers only its own host names and origin', async () => {
    expect((await server.nobody.fetch('/health', { headers: { origin: server.url } })).status).toBe(200);
    expect(
      (await server.nobody.fetch('/health', { headers: { origin: 'https://other.example' } })).status,
    ).toBe(403);
    const [response] = await once(
      get(`${server.url}/health`, { headers: { host: 'other.example' } }),
      'response',
    );
    expect(response.resume().statusCode).toBe(403);
  });

  test('a local server that others can reach returns no sign-in token, and limits requests by account', async () => {
    await server.restart({
      MODE: 'local',
      PUBLIC_URL: 'http://laptop.example:3000',
      REQUESTS_PER_MINUTE: '600',
    });
    expect(await server.nobody.call(requestEmailLink, { body: { email: 'phone@example.org' } })).toEqual({});
    expect(server.mail.at(-1)?.text).toContain('http://laptop.example:3000/app/sign-in?token=');

    const [busy, other] = [await server.signUp(), await server.signUp()];
    const ask = () =>
      server.running.app.inject({ url: '/me', headers: { authorization: `Bearer ${busy.token}` } });
    const answers = await Promise.all(Array.from({ length: 601 }, ask));
    expect(answers.filter((answer) => answer.statusCode !== 200).map((answer) => answer.json().code)).toEqual(
      ['RATE_LIMITED'],
    );
    expect((await other.call(getMe)).id).toBe(other.id);
  });

  test('exports share a lower limit, which leaves other requests alone', async () => {
    await server.restart({ REQUESTS_PER_MINUTE: '600' });
    const student = await server.signUp();
    for (let count = 0; count < 4; count++) await student.call(exportTracked);
    await student.call(exportMe);
    await expect(student.call(exportTracked)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
    expect((await student.call(getMe)).id).toBe(student.id);
    server.advance(MINUTE_MS);
    expect(await student.call(exportTracked)).toHaveProperty('csv');
  });

  test('one network address cannot have sign-in mail sent to any number of people', async () => {
    await server.restart({
      MODE: 'local',
      PUBLIC_URL: 'http://laptop.example:3000',
      REQUESTS_PER_MINUTE: '600',
    });
    const ask = (name) => server.nobody.call(requestEmailLink, { body: { email: `${name}@example.org` } });
    for (let person = 1; person <= 150; person++) await ask(person);
    await expect(ask(151)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
    expect(server.mail.at(-1)?.to).toBe('150@example.org');
    server.advance(MINUTE_MS);
    expect(await ask(151)).toEqual({});
  });

  test('production names the settings that it lacks, and will not open local data', async () => {
    await expect(server.restart({ MODE: 'production' })).rejects.toThrow('SMTP_URL, MAIL_FROM');
    await expect(
      server.restart({ SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'a@example.org' }),
    ).rejects.toThrow('belongs to local mode');
  });
});
