import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/tables';
import { nullIfMissing } from '../../platform/media/files/disk';
import { fileStore } from '../../platform/media/files/keep';
import { FORMAT, writeArchive } from './archive';
import type { ArchiveWriter, End, Manifest } from './archive';
import { columnList, readTables } from './schema';
import type { Table } from './schema';

export const RATES_FILE = 'rates.json';
const ROWS_PER_ENTRY = 1000;

export interface BackupReport {
  rows: number;
  uploads: number;
  /** Uploads that have a row, and no file in the store. */
  lostUploads: string[];
}

const describe = async ({ db, config, now }: Context): Promise<Manifest> => {
  const migrations = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  const sequences = await sql<{ name: string; value: number }>`
    select sequencename as name, last_value as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return {
    format: FORMAT,
    createdAt: now().toISOString(),
    mode: config.mode,
    migrations: migrations.rows.map(({ name }) => name),
    sequences: sequences.rows,
  };
};

/** The database writes the JSON and later reads it, so no value passes through a JavaScript type. */
const copyTable = async (db: Database, table: Table, archive: ArchiveWriter): Promise<number> => {
  await sql`
    declare backup no scroll cursor for
    select row_to_json(source.*)::text as line from (select ${columnList(table)} from ${sql.id(table.name)}) source
  `.execute(db);
  for (let copied = 0; ;) {
    const { rows } = await sql<{ line: string }>`fetch ${sql.lit(ROWS_PER_ENTRY)} from backup`.execute(db);
    if (rows.length === 0) return sql`close backup`.execute(db).then(() => copied);
    await archive.addText(
      `tables/${table.name}/${copied}.json`,
      `[${rows.map(({ line }) => line).join(',\n')}]`,
    );
    copied += rows.length;
  }
};

/** Every table as of one moment. Writers on PostgreSQL carry on; on the embedded database they wait. */
const copySnapshot = (ctx: Context, archive: ArchiveWriter) =>
  ctx.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      await archive.addText('manifest.json', JSON.stringify(await describe({ ...ctx, db })));
      let rows = 0;
      for (const table of await readTables(db)) rows += await copyTable(db, table, archive);
      return { rows, uploads: await db.selectFrom('media').select(['id', 'bytes']).execute() };
    });

/** Writes the data and the uploads to one file. Uploads never change, so they are copied after the snapshot ends. */
export const backUp = (ctx: Context, path: string): Promise<BackupReport> =>
  writeArchive(path, async (archive) => {
    const { rows, uploads } = await copySnapshot(ctx, archive);
    const rates = await readFile(join(ctx.config.dataDir, RATES_FILE), 'utf8').catch(nullIfMissing);
    if (rates !== null) await archive.addText(RATES_FILE, rates);

    const report: BackupReport = { rows, uploads: 0, lostUploads: [] };
    const end: End = { deletedUploads: [] };
    for (const { id, bytes } of uploads) {
      const content = await fileStore(ctx).read(id);
      if (content) {
        await archive.addStream(`media/${id}`, bytes, content);
        report.uploads++;
      } else {
        const wanted = await ctx.db.selectFrom('media').select('id').where('id', '=', id).executeTakeFirst();
        (wanted ? report.lostUploads : end.deletedUploads).push(id);
      }
    }
    await archive.addText('end.json', JSON.stringify(end));
    return report;
  });
