import { equal, rejects } from 'node:assert/strict';
import { rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import { until } from './installation';
import type { Installation } from './installation';
import { OUTAGE_MS, underLoad } from './load';
import type { Postgres } from './postgres';

const MAX_LOG_FILES = 20;

/** PostgreSQL makes each file of its log at full size, so it runs out of room only when it begins another. */
const exhaustLog = async (client: pg.Client): Promise<void> => {
  for (let file = 0; file < MAX_LOG_FILES; file++) {
    await client.query(`select pg_logical_emit_message(true, 'faults', ''), pg_switch_wal()`);
  }
};

/** First PostgreSQL's tables cannot grow, which fails some writes. Then its log cannot, which crashes it. */
export const fullDatabaseDisk = (installation: Installation, postgres: Postgres): Promise<string> =>
  underLoad(installation, async (load) => {
    const ballast = join(postgres.folder, 'ballast');
    const whileFull = async (happens: () => Promise<void>): Promise<void> => {
      const { blocks, bsize } = await statfs(postgres.folder);
      await rejects(writeFile(ballast, Buffer.alloc(blocks * bsize)), { code: 'ENOSPC' });
      await happens();
      await sleep(OUTAGE_MS);
      await rm(ballast);
    };

    await whileFull(() => until('a write to fail', () => load.retries > 0));
    await load.advances();

    const client = new pg.Client(postgres.url).on('error', () => undefined);
    await client.connect();
    await whileFull(() => rejects(exhaustLog(client), { severity: 'PANIC' }));
    // Its own recovery needs room too, so by now it has usually given up.
    await postgres.stop('immediate').catch(() => undefined);
    await postgres.start();
    await load.advances();

    equal(installation.exits, 0, 'The server must outlive its database.');
    equal(load.internalErrors, 0, 'A full disk must be answered with 503.');
  });
