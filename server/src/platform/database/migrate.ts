import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { Migrator, sql } from 'kysely';
import type { Migration } from 'kysely';

import type { Mode } from '../config';
import { shippedFile } from '../files';
import { Refusal } from '../refusal';
import type { Database } from './tables';

const FOLDER = shippedFile('migrations');

/** The names of the migrations that this version has, in order. */
export const knownMigrations = async (): Promise<string[]> =>
  (await readdir(FOLDER))
    .filter((file) => file.endsWith('.sql'))
    .map((file) => basename(file, '.sql'))
    .sort();

const runFile = async (db: Database, name: string): Promise<void> =>
  void (await sql.raw(await readFile(join(FOLDER, `${name}.sql`), 'utf8')).execute(db));

const getMigrations = async (): Promise<Record<string, Migration>> =>
  Object.fromEntries(
    (await knownMigrations()).map((name) => [name, { up: (db: Database) => runFile(db, name) }]),
  );

/** For a restore, which builds an older schema inside its own transaction. Kysely's migrator cannot run in one. */
export const replayMigrations = async (db: Database, names: string[]): Promise<void> => {
  for (const name of names) {
    await runFile(db, name);
    await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(db);
  }
};

/** Local accounts and purchases prove nothing, so the two modes never share a database. */
const claimForMode = async (db: Database, mode: Mode): Promise<void> => {
  await db
    .insertInto('installation')
    .values({ mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await db.selectFrom('installation').select('mode').executeTakeFirstOrThrow();
  if (stored.mode !== mode) {
    throw new Refusal(
      'CONFLICT',
      `This database belongs to ${stored.mode} mode, and ${mode} mode will not open it.`,
    );
  }
};

/** Applies the numbered SQL files that are new, under a lock and in one transaction. */
export const migrate = async (db: Database, mode: Mode): Promise<void> => {
  const migrator = new Migrator({ db, provider: { getMigrations }, allowUnorderedMigrations: true });
  const { error } = await migrator.migrateToLatest();
  if (/executed migration \S+ is missing/.test(String(error))) {
    throw new Refusal(
      'CONFLICT',
      'A newer version has upgraded this data. Use that version, or restore an earlier backup into an empty database.',
    );
  }
  if (error) throw error as Error;
  await claimForMode(db, mode);
};
