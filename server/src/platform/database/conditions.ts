import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { opaque } from './prepared';

export type Condition = RawBuilder<boolean>;

/**
 * `exists`, as one index lookup for each row. Without the offset, PostgreSQL may hash the whole table instead:
 * it chooses by the number of matching rows, although a page needs the answer for only twenty.
 */
export const probe = (rows: RawBuilder<unknown>): Condition => sql`exists (select ${rows} offset 0)`;

/** Whether each typed word starts a word of `column`, without regard to case or accents. With none, every row passes. */
export const hasWordsStarting = (column: string, typed: string | undefined): Condition =>
  typed ? sql`searchable(${sql.ref(column)}) @@ starting_with(${typed})` : sql`true`;

/**
 * The same answer for rows that no index finds. Reading a text's words is slow, so plain ASCII must first hold
 * each typed word somewhere.
 */
export const scanForWords = (text: RawBuilder<unknown>, typed: string): Condition => sql`(
  select (octet_length(text) > char_length(text)
      or lower(text) like all(array(select '%' || lexeme || '%' from unnest(searchable(${typed})))))
    and searchable(text) @@ (select starting_with(${typed}))
  from (select ${text} as text offset 0) as scanned)`;

export const isAnyOf = (column: string, ids: readonly string[]): Condition =>
  sql`${sql.ref(column)} = any(${opaque(ids, 'uuid[]')})`;
