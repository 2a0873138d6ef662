import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

export const MARKS = ['saved', 'seen', 'applied'] as const;

export type Mark = (typeof MARKS)[number];

/** The listings that the viewer has marked so, as a table with the one column `opportunity_id`. */
export const markedBy = (viewerId: string, mark: Mark): RawBuilder<unknown> => {
  const own = (table: string): RawBuilder<unknown> =>
    sql`select opportunity_id from ${sql.table(table)} where user_id = ${viewerId}`;
  const rows = {
    saved: own('savedListings'),
    seen: own('listingViews'),
    applied: sql`${own('applications')} and status <> 'withdrawn'
      union all ${own('tracked')} and source = 'marked' and not unmarked and opportunity_id is not null`,
  };
  return sql`(${rows[mark]}) as marked`;
};
