// Writes this version's stored-data fixture: npx tsx server/src/operations/backup/testing/make-fixture.ts
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { version } from '../../../../../package.json';
import { buildServer } from '../../../../../scripts/setup/steps.js';
import { TestServer } from '../../../../testing/server';
import { backUp } from '../backup';
import { populate } from './populate';

const base = join(import.meta.dirname, '../fixtures', version);
if (existsSync(`${base}.tar.gz`)) {
  console.error(`Version ${version} has its fixture, which must stay as it is. Raise the version first.`);
  process.exit(1);
}

await buildServer();
const DATA_DIR = await mkdtemp(join(tmpdir(), 'student-career-fixture-'));
const server = new TestServer({ DATA_DIR, SAMPLE_DATA: '1' });
await server.start();
try {
  const { student, paths } = await populate(server);

  const answers: Record<string, unknown> = {};
  for (const path of paths) {
    const response = await student.fetch(path);
    if (!response.ok) throw new Error(`${path} answered ${response.status}`);
    answers[path] = await response.json();
  }
  await server.ctx.db.deleteFrom('sessions').execute();
  await backUp(server.ctx, `${base}.tar.gz`);
  await writeFile(`${base}.json`, `${JSON.stringify({ userId: student.id, answers }, null, 2)}\n`);
  console.log(`Wrote ${base}.tar.gz and .json`);
} finally {
  await server.stop();
  await rm(DATA_DIR, { recursive: true });
}
