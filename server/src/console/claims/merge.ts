import { sql } from 'kysely';

import { fillGaps } from '../../catalogue/organisations/merge';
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
  await fillGaps(ctx, orgId, draftId);
  await ctx.db.deleteFrom('organisations').where('id', '=', draftId).execute();
};
