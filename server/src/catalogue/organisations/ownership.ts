import type { SelectQueryBuilder } from 'kysely';

import { updateAccount } from '../../people/accounts/store';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { closeListings } from '../listings/close';
import { turnReadDeadlinesIntoHints } from '../listings/deadline-hints';
import { undatedExpiry } from '../listings/expiry';

/** A subquery for the organisations that an account is a verified owner of. */
export const ownedOrganisations = (
  ctx: Context,
  userId: string,
): SelectQueryBuilder<Tables, 'organisationOwners', { orgId: string }> =>
  ctx.db
    .selectFrom('organisationOwners')
    .select('organisationOwners.orgId')
    .where('organisationOwners.userId', '=', userId);

/** The same, with the account's own draft pages: all that it may edit. */
export const editableOrganisations: typeof ownedOrganisations = (ctx, userId) =>
  ownedOrganisations(ctx, userId).union(
    ctx.db.selectFrom('organisations').select('id as orgId').where('draftedBy', '=', userId),
  );

export const ownsOrganisation = async (ctx: Context, userId: string, orgId: string): Promise<boolean> =>
  (await ownedOrganisations(ctx, userId).where('orgId', '=', orgId).executeTakeFirst()) !== undefined;

/** For listings that gain an owner, and so begin to take applications here. */
export const adoptListings = async (ctx: Context, orgId: string): Promise<void> => {
  await turnReadDeadlinesIntoHints(ctx, orgId);
  await ctx.db
    .updateTable('opportunities')
    .set({ expiresAt: undatedExpiry(ctx.now(), 'owned') })
    .where((eb) => eb.and({ orgId, status: 'open' }))
    .where('deadline', 'is', null)
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', ctx.now().toISOString()))
    .execute();
};

/** Makes the account a verified owner. The page goes public, and its listings take applications here. */
export const addOwner = async (ctx: Context, userId: string, orgId: string): Promise<void> => {
  const added = await ctx.db
    .insertInto('organisationOwners')
    .values({ orgId, userId, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('orgId')
    .executeTakeFirst();
  if (!added) return;

  await ctx.db
    .updateTable('organisations')
    .set({ status: 'published', draftedBy: null })
    .where('id', '=', orgId)
    .execute();
  await adoptListings(ctx, orgId);
  await updateAccount(ctx, userId, { verified: true, orgId });
};

/**
 * Ends an account's ownerships, claims and drafts, when it changes role, is suspended or is deleted.
 * Listings left with nobody to read their applications close, which refunds those.
 */
export const giveUpOrganisations = async (ctx: Context, userId: string): Promise<void> => {
  // First, so that an approval under way finishes before the ownerships are read.
  await ctx.db
    .deleteFrom('claims')
    .where((eb) => eb.and({ userId, status: 'pending' }))
    .execute();
  // Two owners who leave at once must not each count on the other.
  const owned = await ctx.db
    .selectFrom('organisations')
    .select('id')
    .where('id', 'in', ownedOrganisations(ctx, userId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await ctx.db.deleteFrom('organisationOwners').where('userId', '=', userId).execute();

  const orphans = await ctx.db
    .selectFrom('opportunities')
    .select('id')
    .where((eb) => eb('orgId', '=', eb.fn.any(eb.val(owned.map((org) => org.id)))))
    .where('orgId', 'not in', (eb) => eb.selectFrom('organisationOwners').select('orgId'))
    .execute();
  await closeListings(
    ctx,
    orphans.map((listing) => listing.id),
    'owner',
  );

  await ctx.db.deleteFrom('organisations').where('draftedBy', '=', userId).execute();
  await updateAccount(ctx, userId, { verified: false, orgId: null });
};
