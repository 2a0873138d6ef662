import { listTracked } from '@student-career/contract/tracker/tracked';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { searchListings } from '@student-career/contract/discovery/search';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createTestData } from '../../../testing/database';
import { A_PDF } from '../../../testing/listings';
import { PRODUCTION } from '../../../testing/production';
import { TestServer, useTestServer } from '../../../testing/server';
import type { ThrowawayData } from '../../../testing/throwaway';
import { say } from '../../chat/testing/device';
import { FEATURES } from '../../features';
import { openSession } from '../../people/auth/sessions';
import { readConfig } from '../../platform/config';
import type { Context } from '../../platform/context';
import { migrate } from '../../platform/database/migrate';
import { openContext } from '../../platform/open-context';
import type { OpenContext } from '../../platform/open-context';
import { FORMAT, inspectArchive, readArchive, writeArchive } from './archive';
import { backUp } from './backup';
import { restore } from './restore';
import { columnList, readTables } from './schema';
import { populate } from './testing/populate';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const source = useTestServer({ SAMPLE_DATA: '1' });
let people: Awaited<ReturnType<typeof populate>>;
let folder = '';
let file = '';
let original: Awaited<ReturnType<typeof dump>>;

const dump = async ({ db }: Context) => {
  const tables: Record<string, string[]> = {};
  for (const table of await readTables(db)) {
    const { rows } = await sql<{ line: string }>`
      select json_build_array(${columnList(table)})::text as line from ${sql.id(table.name)}`.execute(db);
    tables[table.name] = rows.map(({ line }) => line).sort();
  }
  return tables;
};

/** Returns where the earlier data was saved. */
const restoreInto = async (ctx: Context, path: string) => {
  let saved: string | undefined;
  await restore(ctx, path, await inspectArchive(path), (copy) => (saved = copy));
  return saved;
};

/** Data that a command has open, and that a server can be started on. */
const useTarget = (env = {}, options = {}) => {
  const target = {} as { data: ThrowawayData; ctx: OpenContext; serve: typeof serve };
  const open = async () => {
    target.ctx = await openContext(readConfig({ ...target.data.env, ...env }), {
      features: FEATURES,
      role: 'command',
    });
  };
  const serve = async (use: (server: TestServer) => Promise<void>) => {
    await target.ctx.close();
    const server = new TestServer({ ...target.data.env, ...env });
    await server.start();
    await use(server).finally(() => server.stop().then(open));
  };
  beforeAll(async () => {
    Object.assign(target, { data: await createTestData(options), serve });
    await open();
  });
  afterAll(() => target.ctx.close().then(target.data.remove));
  return target;
};

const signedInAs = async (server: TestServer, id: string) => {
  const account = await server.ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return server.as((await openSession(server.ctx, account)).token);
};

const handMade = async (name: string, migrations: string[], tables: Record<string, object[]>) => {
  const manifest = { format: FORMAT, createdAt: '2026-01-01', mode: 'local', migrations, sequences: [] };
  await writeArchive(join(folder, name), async ({ addText }) => {
    await addText('manifest.json', JSON.stringify(manifest));
    for (const [table, rows] of Object.entries(tables))
      await addText(`tables/${table}/0.json`, JSON.stringify(rows));
    await addText('end.json', '{"deletedUploads":[]}');
  });
  return join(folder, name);
};

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'student-career-backups-'));
  file = join(folder, 'all.tar.gz');
  people = await populate(source);
  await writeFile(
    join(source.ctx.config.dataDir, 'rates.json'),
    await readFile(join(FIXTURES, '../../../catalogue/money/reference-rates.json')),
  );
  await backUp(source.ctx, file);
  original = await dump(source.ctx);
});

afterAll(() => rm(folder, { recursive: true }));

// With TEST_DATABASE_URL this moves from PostgreSQL to the embedded database, and the production tests move back.
describe('into an embedded database', () => {
  const target = useTarget({}, { embedded: true });

  test('every row and upload comes back, and the data takes new writes', async () => {
    expect(await restoreInto(target.ctx, file)).toBeUndefined();
    expect(await dump(target.ctx)).toEqual(original);
    expect(await readdir(target.data.env.DATA_DIR)).toContain('rates.json');
    await backUp(target.ctx, join(folder, 'embedded.tar.gz'));

    await target.serve(async (server) => {
      const student = Object.assign(server.as(people.student.token), {
        id: '',
        email: '',
        token: people.student.token,
      });
      expect(await (await student.fetch(people.cv.url)).text()).toBe(A_PDF);
      expect((await student.call(searchListings, { query: { q: 'glassblower' } })).items[0].title).toBe(
        'Glassblower',
      );
      expect((await say(student, people.chat, 'Back again')).seq).toBeGreaterThan(2);
      await expect(restoreInto(server.ctx, file)).rejects.toThrow('A server is running');
    });
  });

  test('a bad file changes nothing', async () => {
    const before = await dump(target.ctx);
    const whole = await readFile(file);
    const flipped = Buffer.from(whole);
    flipped[whole.length >> 1] ^= 1;
    for (const bytes of [
      '',
      'not a backup',
      whole.subarray(0, whole.length >> 1),
      whole.subarray(0, -1),
      flipped,
    ]) {
      await writeFile(join(folder, 'bad'), bytes);
      await expect(restoreInto(target.ctx, join(folder, 'bad'))).rejects.toThrow('is damaged');
    }
    await expect(restoreInto(target.ctx, join(folder, 'absent'))).rejects.toThrow('cannot be read');
    await expect(restoreInto(target.ctx, await handMade('newer', ['9999_future'], {}))).rejects.toThrow(
      'newer version',
    );

    const orphan = { token_hash: 'x', user_id: people.student.id, last_used_at: '2026-01-01' };
    const inconsistent = await handMade('inconsistent', ['0001_accounts'], { sessions: [orphan] });
    await expect(restoreInto(target.ctx, inconsistent)).rejects.toThrow('foreign key');
    expect(await dump(target.ctx)).toEqual(before);
  });

  test('data that a newer version has upgraded is refused in plain words', async () => {
    const { db } = target.ctx;
    await sql`insert into kysely_migration values ('9999_future', '2099-01-01')`.execute(db);
    await expect(migrate(db, 'local')).rejects.toThrow('A newer version has upgraded this data');
    await sql`delete from kysely_migration where name = '9999_future'`.execute(db);
  });

  test('an older backup is migrated, and the data that it replaces is saved first', async () => {
    const before = await dump(target.ctx);
    const saved = await restoreInto(
      target.ctx,
      await handMade('old', ['0001_accounts'], { installation: [{ only_row: true, mode: 'local' }] }),
    );
    const after = await dump(target.ctx);
    expect(Object.keys(after)).toEqual(Object.keys(before));
    expect([after.users.length, after.discarded_files.length]).toEqual([0, before.media.length]);

    await restoreInto(target.ctx, saved!);
    expect(await dump(target.ctx)).toEqual(before);
  });

  test('a backup made during writes is of one moment', async () => {
    const busy = join(folder, 'busy.tar.gz');
    let done = false;
    const backingUp = backUp(source.ctx, busy).finally(() => (done = true));
    while (!done) await source.signUp({ coins: 20 });
    await backingUp;
    await restoreInto(target.ctx, busy);
    const { rows } = await sql`
      select id from users
      where coins <> (select coalesce(sum(amount), 0) from coin_transactions where user_id = users.id)`.execute(
      target.ctx.db,
    );
    expect(rows).toEqual([]);
  });

  test('the stored data of every released version opens whole', async () => {
    const archives = (await readdir(FIXTURES)).filter((name) => name.endsWith('.tar.gz'));
    expect(archives).not.toEqual([]);
    for (const path of archives.map((name) => join(FIXTURES, name))) {
      await restoreInto(target.ctx, path);
      const counts: Record<string, number> = {};
      await readArchive(path, async (name, content) => {
        const [kind, table] = name.split('/');
        if (kind === 'tables') counts[table] = (counts[table] ?? 0) + ((await json(content)) as []).length;
      });
      const restored = Object.entries(await dump(target.ctx)).map(([table, rows]) => [table, rows.length]);
      expect(Object.fromEntries(restored)).toMatchObject(counts);

      const { userId, answers } = JSON.parse(await readFile(path.replace('.tar.gz', '.json'), 'utf8'));
      await target.serve(async (server) => {
        const student = await signedInAs(server, userId);
        for (const [route, answer] of Object.entries<object>(answers)) {
          expect(await (await student.fetch(route)).json(), route).toMatchObject(answer);
        }
        const marked = answers['/saved'].items.filter(({ appliedAt }: { appliedAt: unknown }) => appliedAt);
        const { items: entries } = await student.call(listTracked);
        expect(entries).toHaveLength(answers['/applications'].items.length + marked.length);
        for (const { ownerId, url, bytes } of await server.ctx.db.selectFrom('media').selectAll().execute()) {
          const download = await (await signedInAs(server, ownerId)).fetch(url);
          expect((await download.arrayBuffer()).byteLength).toBe(bytes);
        }
      });
    }
  });
});

describe('into production', () => {
  const target = useTarget(PRODUCTION);

  test('samples, sessions and test purchases are dropped, and real accounts are refunded', async () => {
    await restoreInto(target.ctx, join(folder, 'embedded.tar.gz'));
    const { db } = target.ctx;
    const tables = await dump(target.ctx);
    const expected = {
      users: 2,
      organisations: 3,
      opportunities: 2,
      applications: 1,
      posts: 1,
      conversations: 1,
      media: 3,
    };
    const none = { sessions: 0, subscriptions: 0, receipts: 0, outgoing_mail: 0, reports: 0, claims: 0 };
    const counts = Object.entries(tables).map(([table, rows]) => [table, rows.length]);
    expect(Object.fromEntries(counts)).toMatchObject({ ...expected, ...none });
    // 15 to start with, two applications, the plan's 50, and the sample's 5 back.
    expect(
      await db
        .selectFrom('users')
        .select(['coins', 'premiumUntil'])
        .where('id', '=', people.student.id)
        .execute(),
    ).toEqual([{ coins: 60, premiumUntil: null }]);
    expect(await readdir(join(target.data.env.DATA_DIR, 'media'))).toHaveLength(3);
    expect(await db.selectFrom('installation').select('mode').execute()).toEqual([{ mode: 'production' }]);
  });

  test('production data is not restored into local mode', async () => {
    await backUp(target.ctx, join(folder, 'production.tar.gz'));
    const local = { ...target.ctx, config: { ...target.ctx.config, mode: 'local' as const } };
    await expect(restoreInto(local, join(folder, 'production.tar.gz'))).rejects.toThrow(
      'This is production data',
    );
  });
});
