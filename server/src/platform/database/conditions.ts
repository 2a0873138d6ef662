import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

export type Condition = RawBuilder<boolean>;

/**
 * `exists`, as one index lookup for each row. Without the offset, PostgreSQL may hash the whole table instead:
 * it chooses by the number of matching rows, although a page needs the answer for only twenty.
 */
export const probe = (rows: RawBuilder<unknown>): Condition => sql`exists (select ${rows} offset 0)`;

/** Whether each typed word starts a word of `column`, without regard to case or accents. With none, every row passes. */
export const hasWordsStarting = (column: string, typed: string | undefined): Condition =>
  typed ? sql`searchable(${sql.ref(column)}) @@ starting_with(${typed})` : sql`true`;
