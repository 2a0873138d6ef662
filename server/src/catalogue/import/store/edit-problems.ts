import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { editProblem } from '../../listings/rules';
import { contentOf } from '../matching/candidates';
import type { Candidate } from '../matching/candidates';

/** Holds updates of owned listings to the editor's rules. Both maps are by listing id. */
export const editProblems = async (
  ctx: Context,
  updates: Map<string, Candidate>,
): Promise<Map<string, string>> => {
  const problems = new Map<string, string>();
  if (updates.size === 0) return problems;
  const listings = await ctx.db
    .selectFrom('opportunities')
    .select(['id', 'kind', 'basis', 'deadline', 'timeZone', 'status'])
    .select(
      sql<boolean>`(select true from applications where opportunity_id = opportunities.id limit 1) is true`.as(
        'hasApplications',
      ),
    )
    .where((eb) => eb('id', '=', eb.fn.any(eb.val([...updates.keys()]))))
    .execute();
  for (const stored of listings) {
    const candidate = updates.get(stored.id) as Candidate;
    // A row that closes its listing may well give a deadline that has passed.
    const status = candidate.active ? stored.status : 'closed';
    const problem = editProblem({ ...stored, status }, contentOf(candidate), ctx.now());
    if (problem) problems.set(stored.id, problem);
  }
  return problems;
};
