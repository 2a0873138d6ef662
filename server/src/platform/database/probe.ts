import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

/**
 * `exists`, as one index lookup for each row. Without the offset, PostgreSQL may hash the whole table instead:
 * it chooses by the number of matching rows, although a page needs the answer for only twenty.
 */
export const probe = (rows: RawBuilder<unknown>): RawBuilder<boolean> =>
  sql`exists (select ${rows} offset 0)`;
