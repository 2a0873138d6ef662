import { sql } from 'kysely';

import { listingExpiry, undatedExpiry } from '../../catalogue/listings/expiry';
import { deadlineProblem } from '../../catalogue/listings/rules';
import { ownedOrganisations } from '../../catalogue/organisations/ownership';
import type { Context } from '../../platform/context';
import { probe } from '../../platform/database/conditions';
import { Refusal } from '../../platform/refusal';
import { hasApplications, IS_HIDDEN, lockOwnListing } from './read-listings';
import type { OwnListing } from './read-listings';
import { requireEditable } from './workspace';

const refuseHidden = ({ hidden }: OwnListing): void => {
  if (hidden) {
    throw new Refusal('FORBIDDEN', 'A moderator has hidden this listing, and only they can restore it.');
  }
};

const requireVerified = async (ctx: Context, userId: string, orgId: string): Promise<void> => {
  // The lock makes an owner who is leaving wait, and so close what is published with the rest.
  const ownership = await ownedOrganisations(ctx, userId)
    .where('orgId', '=', orgId)
    .forShare()
    .executeTakeFirst();
  if (!ownership) {
    throw new Refusal('NOT_VERIFIED', 'This stays a draft until a moderator has verified your organisation.');
  }
};

export const publish = async (ctx: Context, userId: string, id: string): Promise<void> => {
  const stored = await lockOwnListing(ctx, userId, id);
  await requireVerified(ctx, userId, stored.orgId);
  refuseHidden(stored);
  const problem = deadlineProblem(stored, ctx.now());
  if (problem) throw new Refusal('CONFLICT', problem);
  const expiresAt = listingExpiry(stored, { owned: true, now: ctx.now() });
  await ctx.db
    .updateTable('opportunities')
    .set({ status: 'open', closedBy: null, expiresAt, postedAt: stored.postedAt ?? ctx.now() })
    .where('id', '=', id)
    .execute();
};

/** Opens every draft that could be published by itself, and returns how many that was. */
export const publishAll = async (ctx: Context, userId: string, orgId: string): Promise<number> => {
  await requireEditable(ctx, userId, orgId);
  await requireVerified(ctx, userId, orgId);
  const now = ctx.now();
  // Those that their file marks as filled or closed were drafts only because nothing unverified may be seen.
  await ctx.db
    .updateTable('opportunities')
    .set({ status: 'closed', closedBy: 'source' })
    .where((eb) => eb.and({ orgId, status: 'draft' }))
    .where(probe(sql`from imported_listings where opportunity_id = opportunities.id and not is_active`))
    .where((eb) => eb.not(IS_HIDDEN))
    .execute();
  const { numUpdatedRows } = await ctx.db
    .updateTable('opportunities')
    .set({
      status: 'open',
      postedAt: sql`coalesce(posted_at, ${now})`,
      expiresAt: sql`case when deadline is null then ${undatedExpiry(now, 'owned')} else expires_at end`,
    })
    .where((eb) => eb.and({ orgId, status: 'draft' }))
    .where((eb) => eb('deadline', 'is', null).or('expiresAt', '>', now.toISOString()))
    .where((eb) => eb.not(IS_HIDDEN))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
};

export const unpublish = async (ctx: Context, userId: string, id: string): Promise<void> => {
  refuseHidden(await lockOwnListing(ctx, userId, id));
  if (await hasApplications(ctx, id)) {
    throw new Refusal('CONFLICT', 'People have applied, so this cannot be a draft again. Close it instead.');
  }
  await ctx.db
    .updateTable('opportunities')
    .set({ status: 'draft', closedBy: null, editedAt: ctx.now() })
    .where('id', '=', id)
    .execute();
};

export const removeDraft = async (ctx: Context, userId: string, id: string): Promise<void> => {
  const { status } = await lockOwnListing(ctx, userId, id);
  if (status !== 'draft') throw new Refusal('CONFLICT', 'Only a draft can be deleted.');
  await ctx.db.deleteFrom('opportunities').where('id', '=', id).execute();
};
