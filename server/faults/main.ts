import { equal, rejects } from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { updateMe } from '@student-career/contract/people/accounts';

import { deadMail } from './dead-mail';
import { fullDatabaseDisk } from './full-database-disk';
import { until, withInstallation } from './installation';
import type { Installation } from './installation';
import { OUTAGE_MS, underLoad } from './load';
import { IS_ROOT, run, withPostgres } from './postgres';
import type { Postgres } from './postgres';

const SMALL_DISK = '160m';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { count: { type: 'string', default: '50' }, database: { type: 'string' } },
});
const count = Number(values.count);

const kill = (installation: Installation): Promise<string> =>
  underLoad(installation, async (load) => {
    for (let kills = 1; kills <= count; kills++) {
      installation.kill();
      await until('the server to start again', () => installation.exits === kills && installation.url);
      await load.advances();
    }
  });

/** With a size limit of zero, the system refuses every write that the server makes to a file. */
const disk = (installation: Installation): Promise<string> =>
  underLoad(installation, async (load) => {
    const server = installation.process;
    const limitFiles = (bytes: string): Promise<unknown> =>
      run('prlimit', [`--pid=${server?.pid}`, `--fsize=${bytes}:`]);
    await limitFiles('0');
    await until('a write to fail', () => load.retries > 0);
    await sleep(OUTAGE_MS);
    // The students may all be stuck on an upload, which never reaches the database.
    const commit = installation.call(load.people.owner, updateMe, { body: { name: 'Renamed' } });
    if (installation.env.DATABASE_URL) {
      await commit;
      await limitFiles('unlimited');
    } else {
      await rejects(commit);
      await until('the server to end with its database', () => installation.exits === 1);
    }
    await load.advances();
  });

const restart = (installation: Installation, postgres: Postgres): Promise<string> =>
  underLoad(installation, async (load) => {
    for (const mode of ['fast', 'immediate'] as const) {
      await postgres.stop(mode);
      await sleep(OUTAGE_MS);
      await postgres.start();
      await load.advances();
    }
    equal(installation.exits, 0, 'The server must outlive its database.');
  });

const ON_EITHER = { kill, disk, mail: deadMail };
const FAULTS = [...Object.keys(ON_EITHER), 'restart', 'database-disk'];
const DATABASES = ['embedded', 'postgres'];

const databases = values.database ? [values.database] : DATABASES;
const known =
  positionals.every((name) => FAULTS.includes(name)) && databases.every((name) => DATABASES.includes(name));
if (!known || !Number.isInteger(count) || count < 1) {
  console.error(
    `Usage: npm run faults -- [${FAULTS.join('|')}]… [--count KILLS] [--database ${DATABASES.join('|')}]`,
  );
  process.exit(2);
}

const isChosen = (fault: string): boolean => positionals.length === 0 || positionals.includes(fault);

const runFaults = async (
  faults: Record<string, (installation: Installation) => Promise<string>>,
  DATABASE_URL?: string,
): Promise<void> => {
  for (const [name, fault] of Object.entries(faults)) {
    if (!isChosen(name)) continue;
    const title = `${name} on ${DATABASE_URL ? 'PostgreSQL' : 'the embedded database'}`;
    await withInstallation({ DATABASE_URL }, async (installation) =>
      console.log(`ok      ${title}: ${await fault(installation)}`),
    ).catch((error: unknown) => {
      console.log(`FAILED  ${title}:`, error);
      process.exitCode = 1;
    });
  }
};

if (databases.includes('embedded')) await runFaults(ON_EITHER);
if (databases.includes('postgres')) {
  await withPostgres((postgres) =>
    runFaults({ restart: (installation) => restart(installation, postgres), ...ON_EITHER }, postgres.url),
  );
}
if (databases.includes('postgres') && isChosen('database-disk')) {
  const fill = (postgres: Postgres): Promise<void> =>
    runFaults({ 'database-disk': (installation) => fullDatabaseDisk(installation, postgres) }, postgres.url);
  if (IS_ROOT) await withPostgres(fill, SMALL_DISK);
  else console.log('skipped database-disk on PostgreSQL: only root can mount the small disk that it fills');
}
