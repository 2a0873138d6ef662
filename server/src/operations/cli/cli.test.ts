import { join } from 'node:path';

import { getMe, updateMe } from '@student-career/contract/people/accounts';
import { requestEmailLink, verifySignIn } from '@student-career/contract/people/auth';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { Client } from '../../../testing/client';
import { createTestData, POSTGRES_URL } from '../../../testing/database';
import { runCommand, startProcess } from '../../../testing/process';
import type { ServerProcess } from '../../../testing/process';
import type { ThrowawayData } from '../../../testing/throwaway';

let data: ThrowawayData;
let serving: ServerProcess;

const env = () => ({ ...data.env, PORT: '0', SAMPLE_DATA: '0' });
const command = (...args: string[]) => runCommand(env(), ...args);
const start = async () => (serving = await startProcess(env()));

const signIn = async (email: string) => {
  const nobody = new Client(() => serving.url);
  const link = await nobody.call(requestEmailLink, { body: { email } });
  return new Client(() => serving.url, (await nobody.call(verifySignIn, { body: link })).token);
};

beforeAll(async () => {
  data = await createTestData();
  await start();
});

afterAll(async () => {
  await serving.stop('SIGKILL');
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

test('a source is read from standard input, and a run that stores nothing fails and is shown', async () => {
  const push = (file: string, ...options: string[]) => {
    const running = command('import', '-', '--source', 'board', ...options);
    running.child.stdin?.end(file);
    return running;
  };
  const { stdout } = await push('title\nCook\n', '--org', 'Acme', '--json');
  expect(JSON.parse(stdout)).toMatchObject({ created: 1, closed: 0 });
  await expect(push('title,deadline\nCook,soon\n')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Every row was refused. Row 2: The deadline'),
  });
  expect((await command('sources')).stdout).toContain('board [FAILED]');
});

test.skipIf(POSTGRES_URL)('a second server is kept out of the data folder', async () => {
  await expect(command('start')).rejects.toMatchObject({
    stderr: expect.stringContaining('Another process is using'),
  });
});

test('backup works beside a running server, and restore says that it cannot', async () => {
  const file = join(data.env.DATA_DIR, 'backup.tar.gz');
  expect((await command('backup', file)).stdout).toContain(`Wrote ${file}`);
  await expect(command('restore', file)).rejects.toMatchObject({
    code: 1,
    stderr: 'A server is running on this data. Stop it, then restore. Nothing was changed.\n',
  });
});

test('after kill -9, a command and a new server find every acknowledged write', async () => {
  const me = await signIn('durable@example.org');
  await me.call(updateMe, { body: { name: 'Written just in time' } });
  await serving.stop('SIGKILL');

  await command('grant-moderator', 'durable@example.org');
  await start();
  expect(await me.call(getMe)).toMatchObject({ name: 'Written just in time', role: 'moderator' });
  expect(await serving.stop('SIGTERM')).toBe(0);
});
