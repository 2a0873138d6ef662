import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { sql } from 'kysely';

import { isAnyServerRunning } from '../../platform/bus';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { knownMigrations, replayMigrations } from '../../platform/database/migrate';
import { fileStore, withLocalCopy } from '../../platform/media/files/keep';
import { Refusal } from '../../platform/refusal';
import { readArchive } from './archive';
import type { End, Manifest } from './archive';
import { backUp, RATES_FILE } from './backup';
import { columnList, dropEverything, withBareTables } from './schema';
import type { Table } from './schema';
import { dropLocalShortcuts } from './to-production';

const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json$/;
const UPLOAD_ENTRY = /^media\/([0-9a-f-]{36})$/;

const refusal = (why: string): Refusal => new Refusal('CONFLICT', `${why} Nothing was changed.`);

const checkRestorable = async (ctx: Context, backup: Manifest, known: string[]): Promise<void> => {
  if (await isAnyServerRunning(ctx.db))
    throw refusal('A server is running on this data. Stop it, then restore.');
  if (backup.migrations.some((name) => !known.includes(name))) {
    throw refusal('This backup was made by a newer version. Upgrade, then restore.');
  }
  if (backup.mode === 'production' && ctx.config.mode === 'local') {
    throw refusal(
      'This is production data, and local mode lets anyone sign in. Give the production settings.',
    );
  }
};

/** Returns where the present data went, unless there is none. */
const setAside = async (ctx: Context): Promise<string | undefined> => {
  const { rows } = await sql`select from users union all select from organisations limit 1`.execute(ctx.db);
  if (rows.length === 0) return undefined;
  const moment = new Date().toISOString().replace(/[:.]/g, '-');
  const path = join(ctx.config.dataDir, `before-restore-${moment}.tar.gz`);
  await backUp(ctx, path);
  return path;
};

const insertRows = (ctx: Context, table: Table, rows: string): Promise<unknown> =>
  sql`
    insert into ${sql.id(table.name)} (${columnList(table)}) overriding system value
    select ${columnList(table)} from json_populate_recordset(null::${sql.id(table.name)}, ${rows})
  `.execute(ctx.db);

/** Returns the operator's table of rates, if the backup has one. A file cannot be rolled back, so it waits. */
const load = async (ctx: Context, path: string): Promise<string | undefined> => {
  let rates: string | undefined;
  await withBareTables(ctx.db, (tables) =>
    readArchive(path, async (name, content) => {
      const [, tableName] = TABLE_ENTRY.exec(name) ?? [];
      const [, uploadId] = UPLOAD_ENTRY.exec(name) ?? [];
      if (tableName) {
        const table = tables.find((found) => found.name === tableName);
        if (!table) throw refusal(`The backup has a table, ${tableName}, that no migration makes.`);
        await insertRows(ctx, table, await text(content));
      }
      // An id always names the same bytes, so storing one harms nothing that is there.
      if (uploadId) await withLocalCopy(ctx, content, (copy) => fileStore(ctx).put(uploadId, copy));
      if (name === RATES_FILE) rates = await text(content);
    }),
  );
  return rates;
};

/** Builds the schema that the backup was made with, fills it, and migrates it as an upgrade would have. */
const replaceData = async (ctx: Context, path: string, backup: Manifest & End, known: string[]) => {
  const { db } = ctx;
  await dropEverything(db);
  await replayMigrations(db, backup.migrations);
  const rates = await load(ctx, path);
  for (const { name, value } of backup.sequences) await sql`select setval(${name}, ${value})`.execute(db);
  await replayMigrations(
    db,
    known.filter((name) => !backup.migrations.includes(name)),
  );
  await sql`delete from media where id = any(${backup.deletedUploads})`.execute(db);
  if (backup.mode !== ctx.config.mode) await dropLocalShortcuts(ctx);
  return rates;
};

/**
 * Replaces the data with a backup that `inspectArchive` has read, in one transaction: whatever fails,
 * the present data stays. `onSetAside` hears where a copy of the present data was saved first.
 */
export const restore = async (
  root: Context,
  path: string,
  backup: Manifest & End,
  onSetAside: (path: string) => void,
): Promise<void> => {
  const known = await knownMigrations();
  await checkRestorable(root, backup, known);
  await fileStore(root).check();
  await mkdir(root.config.dataDir, { recursive: true, mode: 0o700 });
  const earlier = await setAside(root);
  if (earlier) onSetAside(earlier);

  const rates = await inTransaction(root, async (ctx) => {
    const before = await ctx.db
      .selectFrom('media')
      .select('id')
      .unionAll(ctx.db.selectFrom('discardedFiles').select('id'))
      .execute();
    const restoredRates = await replaceData(ctx, path, backup, known);
    await sql`
      insert into discarded_files select unnest(${before.map(({ id }) => id)}::uuid[]) except select id from media
      on conflict do nothing`.execute(ctx.db);
    return restoredRates;
  });
  if (rates !== undefined) await writeFile(join(root.config.dataDir, RATES_FILE), rates);
  await sql`analyze`.execute(root.db);
};
