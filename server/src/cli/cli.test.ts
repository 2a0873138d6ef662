import { execFile, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { getMe, updateMe } from '@student-career/contract/accounts';
import { requestEmailLink, verifySignIn } from '@student-career/contract/auth';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { shippedFile } from '../platform/files';
import { Client } from '../testing/client';
import { createTestData, POSTGRES_URL } from '../testing/database';
import type { TestData } from '../testing/database';

const CLI = shippedFile('dist/cli.js');
let data: TestData;
let serving: ChildProcess;
let url = '';

const env = () => ({ ...data.env, PORT: '0', SAMPLE_DATA: '0' });
const command = (...args: string[]) => promisify(execFile)(process.execPath, [CLI, ...args], { env: env() });

const start = async () => {
  serving = spawn(process.execPath, [CLI, 'start'], { env: env(), stdio: ['ignore', 'pipe', 'ignore'] });
  const [line] = await once(createInterface(serving.stdout!), 'line');
  url = `http://127.0.0.1:${/:(\d+)\/app\//.exec(line)![1]}`;
};

const stop = async (signal: NodeJS.Signals) => {
  serving.kill(signal);
  return (await once(serving, 'exit'))[0];
};

const signIn = async (email: string) => {
  const nobody = new Client(() => url);
  const link = await nobody.call(requestEmailLink, { body: { email } });
  return new Client(() => url, (await nobody.call(verifySignIn, { body: link })).token);
};

beforeAll(async () => {
  data = await createTestData();
  await start();
});

afterAll(async () => {
  serving.kill('SIGKILL');
  await data.remove();
});

test('a command works on the data of a running server', async () => {
  const me = await signIn('staff@example.org');
  expect((await command('grant-moderator', 'Staff@example.org')).stdout).toBe(
    'staff@example.org is a moderator.\n',
  );
  expect((await me.call(updateMe, { body: { role: 'student' } })).role).toBe('moderator');
});

test('bad input to a command gets one clear line', async () => {
  await expect(command('grant-moderator', 'nobody')).rejects.toMatchObject({
    code: 1,
    stderr: 'Enter an email address such as you@example.com\n',
  });
});

test.skipIf(POSTGRES_URL)('a second server is kept out of the data folder', async () => {
  await expect(command('start')).rejects.toMatchObject({
    stderr: expect.stringContaining('Another process is using'),
  });
});

test('after kill -9, a command and a new server find every acknowledged write', async () => {
  const me = await signIn('durable@example.org');
  await me.call(updateMe, { body: { name: 'Written just in time' } });
  await stop('SIGKILL');

  await command('grant-moderator', 'durable@example.org');
  await start();
  expect(await me.call(getMe)).toMatchObject({ name: 'Written just in time', role: 'moderator' });
  expect(await stop('SIGTERM')).toBe(0);
});
