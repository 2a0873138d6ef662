import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chmod, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { describe, expect, onTestFinished, test } from 'vitest';

import { POSTGRES_URL } from '../../../testing/database';
import { freePort } from '../../../testing/free-port';
import { createThrowawayData } from '../../../testing/throwaway';
import { readConfig } from '../../platform/config';
import { openContext } from '../../platform/open-context';

const PGBOUNCER = process.env.TEST_PGBOUNCER ?? '/usr/sbin/pgbouncer';

const openBehindPooler = async (poolMode: 'session' | 'transaction') => {
  const { env, remove } = await createThrowawayData(POSTGRES_URL);
  onTestFinished(remove);
  const { hostname, port, username, password, pathname } = new URL(env.DATABASE_URL ?? '');
  const poolerPort = await freePort();
  const settings = join(env.DATA_DIR, 'pgbouncer.ini');
  const lines = [
    '[databases]',
    `* = host=${hostname} port=${port || 5432} user=${username} ${password && `password=${password}`}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${poolerPort}`,
    'unix_socket_dir =',
    'auth_type = any',
    `pool_mode = ${poolMode}`,
  ];
  await writeFile(settings, lines.join('\n'));
  await chmod(env.DATA_DIR, 0o755);

  // PgBouncer refuses to run as root.
  const pooler = spawn(PGBOUNCER, [...(process.getuid?.() === 0 ? ['--user=nobody'] : []), settings]);
  onTestFinished(() => void pooler.kill('SIGKILL'));
  for await (const line of createInterface(pooler.stderr)) if (line.includes('process up')) break;
  pooler.stderr.resume();

  const DATABASE_URL = `postgres://${username}@127.0.0.1:${poolerPort}${pathname}`;
  return openContext(readConfig({ ...env, DATABASE_URL }), { features: [], role: 'server' });
};

describe.runIf(POSTGRES_URL && existsSync(PGBOUNCER))('behind PgBouncer', () => {
  test('session mode is migrated and served', async () => {
    const ctx = await openBehindPooler('session');
    onTestFinished(ctx.close);
    expect(await ctx.db.selectFrom('users').select('id').execute()).toEqual([]);
  });

  test('transaction mode, which would deliver no chat, is refused at the start', async () => {
    await expect(openBehindPooler('transaction')).rejects.toThrow(/NOTIFY.*session mode/);
  });
});
