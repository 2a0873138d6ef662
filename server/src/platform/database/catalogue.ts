import { sql } from 'kysely';

import type { Database } from './tables';

export interface ForeignKey {
  name: string;
  table: string;
  /** The first, where there are several. */
  column: string;
  /** Such as `media.url`. */
  target: string;
  definition: string;
}

/** Asks the database itself, so that no list has to follow the migrations. */
export const readForeignKeys = async (db: Database): Promise<ForeignKey[]> => {
  const { rows } = await sql<ForeignKey>`
    select conname as name, conrelid::regclass::text as table, here.attname as column,
      confrelid::regclass || '.' || there.attname as target, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint
    join pg_attribute here on (here.attrelid, here.attnum) = (conrelid, conkey[1])
    join pg_attribute there on (there.attrelid, there.attnum) = (confrelid, confkey[1])
    where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  return rows;
};
