import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Condition } from './database/conditions';

/** One list in "Download my data". In its SQL the row is called `own`, and columns have their names in the database. */
export interface ExportSection {
  /** Left out, it is the section's name. */
  table?: string;
  /** The column that holds the account's id, or the condition for a row to be the account's. */
  owner: string | ((userId: string) => Condition);
  /** Columns that are never null and that tell the account's rows apart. The rows are read in pages, in this order. */
  orderBy: string[];
  /** Other people's words and doings, and what only the server has a use for. */
  omit?: string[] | 'all';
  /** Further fields, such as the name of whatever an id stands for. */
  add?: Record<string, RawBuilder<unknown> | ((userId: string) => RawBuilder<unknown>)>;
  /** For rows that can be longer than a message. */
  rowsPerPage?: number;
}

export type ExportSections = Record<string, ExportSection>;

/** A column of the row of `table` whose id the exported row holds in `idColumn`. */
export const lookUp = (table: string, column: string, idColumn: string): RawBuilder<unknown> =>
  sql`(select ${sql.id(column)} from ${sql.id(table)} where id = ${sql.id('own', idColumn)})`;
