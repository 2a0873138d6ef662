import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import { neighboursOf } from '../../catalogue/roles/neighbours';
import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/database/prepared';
import type { SavedSearchRow } from '../saved-searches/tables';

/** Only the latest count, so that the list follows a change of mind. */
const LATEST_OF_EACH = 15;
const LEAST_CLOSENESS = 0.7;

/** What an account has done that says what it wants. */
export interface History {
  /** The ids of listings that it has saved or applied to. */
  known: string[];
  savedRoles: (string | null)[];
  appliedRoles: (string | null)[];
  searches: Pick<SavedSearchRow, 'criteria' | 'seenUpTo'>[];
}

const selectHistory = builtOnce((ctx, userId: string, until: string) => {
  const saved = sql`from saved_listings where user_id = ${userId} and saved_at <= ${until}`;
  const applied = sql`from tracked where user_id = ${userId} and opportunity_id is not null and applied_at <= ${until}`;
  const role = sql`(select role from opportunities where id = opportunity_id)`;
  const latest = sql`order by seq desc limit ${sql.lit(LATEST_OF_EACH)}`;
  const history = jsonBuildObject({
    known: sql`array(select opportunity_id ${saved} union all select opportunity_id ${applied})`,
    savedRoles: sql`array(select ${role} ${saved} ${latest})`,
    appliedRoles: sql`array(select ${role} ${applied} and stage <> 'withdrawn' ${latest})`,
    searches: sql`array(select json_build_object('criteria', criteria, 'seenUpTo', seen_up_to)
      from saved_searches where user_id = ${userId})`,
  });
  return ctx.db.selectNoFrom(history.as('history'));
});

/** What was saved or applied to after `until` is left out, so that acting on one page does not reorder the next. */
export const readHistory = async (ctx: Context, userId: string, until: string): Promise<History> =>
  (await selectHistory(ctx, userId, until))[0]?.history as History;

/** By what each role's rank is multiplied. Applying counts twice as much as saving, and hiding counts against. */
export const roleWeights = (
  { savedRoles, appliedRoles }: History,
  hiddenRoles: string[],
): Map<string, number> => {
  const points = new Map<string, number>();
  const add = (role: string, more: number): unknown => points.set(role, (points.get(role) ?? 0) + more);
  for (const role of [...savedRoles, ...appliedRoles, ...appliedRoles]) if (role) add(role, 1);
  for (const role of [...points.keys()]) {
    for (const [neighbour, closeness] of neighboursOf(role)) {
      if (closeness >= LEAST_CLOSENESS && !points.has(neighbour)) add(neighbour, 0.3);
    }
  }
  for (const role of hiddenRoles) add(role, -1);
  return new Map([...points].map(([role, sum]) => [role, 1.4 ** Math.min(3, Math.max(-6, sum))]));
};
