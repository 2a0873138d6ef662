import { sql } from 'kysely';
import type { Expression, RawBuilder } from 'kysely';

/** A select list whose names keep their capitals, as they must to become JSON keys. */
export const namedAs = (columns: Record<string, Expression<unknown>>): RawBuilder<unknown> =>
  sql.join(Object.entries(columns).map(([name, value]) => sql`${value} as ${sql.raw(`"${name}"`)}`));
