// Tables are found in the database's own catalogue, so a backup holds a new one without being told.
import { sql } from 'kysely';

import { readForeignKeys } from '../../platform/database/catalogue';
import type { Database } from '../../platform/database/tables';

export interface Table {
  name: string;
  columns: string[];
}

/** Leaves out computed columns, and transaction ids, which mean nothing in another database. */
export const readTables = async (db: Database): Promise<Table[]> => {
  const { rows } = await sql<Table>`
    select relname as name, array_agg(attname::text order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname not like 'kysely%'
      and attnum > 0 and not attisdropped and attgenerated = '' and atttypid <> 'xid8'::regtype
    group by relname order by relname`.execute(db);
  return rows;
};

export const columnList = ({ columns }: Table): ReturnType<typeof sql.join> =>
  sql.join(columns.map((column) => sql.id(column)));

/** Drops all that migrations made. The schema itself stays, since it often belongs to another role. */
export const dropEverything = async (db: Database): Promise<void> => {
  for (const { name } of await readTables(db)) await sql`drop table ${sql.id(name)} cascade`.execute(db);
  const { rows: functions } = await sql<{ signature: string }>`
    select oid::regprocedure::text as signature from pg_proc
    where pronamespace = current_schema()::regnamespace
      and not exists (select from pg_depend where objid = pg_proc.oid and deptype = 'e')`.execute(db);
  for (const { signature } of functions) {
    await sql`drop function if exists ${sql.raw(signature)} cascade`.execute(db);
  }
  await sql`delete from kysely_migration`.execute(db);
};

/**
 * Lets `load` fill the emptied tables in any order, without triggers posting coins or counting likes again.
 * The foreign keys are checked when they come back. Unlike `session_replication_role`, this needs no superuser.
 */
export const withBareTables = async (
  db: Database,
  load: (tables: Table[]) => Promise<void>,
): Promise<void> => {
  const tables = await readTables(db);
  const keys = await readForeignKeys(db);
  const alter = (table: string, change: ReturnType<typeof sql>): Promise<unknown> =>
    sql`alter table ${sql.id(table)} ${change}`.execute(db);

  for (const { table, name } of keys) await alter(table, sql`drop constraint ${sql.id(name)}`);
  for (const { name } of tables) {
    await alter(name, sql`disable trigger user`);
    await sql`delete from ${sql.id(name)}`.execute(db);
  }
  await load(tables);
  for (const { name } of tables) await alter(name, sql`enable trigger user`);
  for (const { table, name, definition } of keys) {
    await alter(table, sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
  }
};
