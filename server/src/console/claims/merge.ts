import { sql } from 'kysely';

import type { Context } from '../../platform/context';

/** The page that a claim started or brought along, for as long as that is the claimant's own draft. */
export const DRAFT_OF_CLAIM = sql<string | null>`(
  select draft.id from organisations as draft
  where draft.id = coalesce(claims.draft_id, claims.org_id) and draft.drafted_by = claims.user_id
)`;

/** Moves a draft's listings and claims to the page that it was meant for, and fills only that page's gaps. */
export const mergeDraft = async (ctx: Context, draftId: string, orgId: string): Promise<void> => {
  await ctx.db.updateTable('opportunities').set({ orgId }).where('orgId', '=', draftId).execute();
  await ctx.db.updateTable('claims').set({ orgId }).where('orgId', '=', draftId).execute();

  // The two costs share one currency, so they come together or not at all.
  const statesNoCosts = sql`num_nonnulls(page.tuition_per_year, page.living_cost_per_year) = 0`;
  const gaps = ['logo_url', 'cover_url', 'country', 'city', 'website', 'ranking', 'edited_at'].map(
    (name) => sql`${sql.ref(name)} = coalesce(page.${sql.ref(name)}, draft.${sql.ref(name)})`,
  );
  const texts = ['about', 'requirements'].map(
    (name) => sql`${sql.ref(name)} = coalesce(nullif(page.${sql.ref(name)}, ''), draft.${sql.ref(name)})`,
  );
  const costs = ['tuition_per_year', 'living_cost_per_year', 'currency'].map(
    (name) =>
      sql`${sql.ref(name)} = case when ${statesNoCosts} then draft.${sql.ref(name)} else page.${sql.ref(name)} end`,
  );
  await sql`
    update organisations as page set ${sql.join([...gaps, ...texts, ...costs])}
    from organisations as draft
    where page.id = ${orgId} and draft.id = ${draftId}
  `.execute(ctx.db);
  await ctx.db.deleteFrom('organisations').where('id', '=', draftId).execute();
};
