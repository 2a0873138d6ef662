import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

/** The condition that a column holds the typed text, in any letter case. With no text, every row does. */
export const mentions = (column: string, typed: string | undefined): RawBuilder<boolean> =>
  typed ? sql`strpos(lower(${sql.ref(column)}), lower(${typed})) > 0` : sql`true`;
