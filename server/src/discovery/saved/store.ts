import { MAX_SAVED_LISTINGS } from '@student-career/contract/discovery/saved';
import type { Tracking } from '@student-career/contract/discovery/saved';
import { sql } from 'kysely';

import { requireVisible } from '../../catalogue/listings/detail';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';

/** Saves the listing if it is not saved, and changes only what is given. Runs in the request's transaction. */
export const save = async (
  ctx: Context,
  user: Account,
  id: string,
  change: Partial<Tracking>,
): Promise<void> => {
  const key = { userId: user.id, opportunityId: id };
  if (change.appliedAt === undefined) {
    // Its note can still be changed after the listing is unpublished.
    const { numUpdatedRows } = await ctx.db
      .updateTable('savedListings')
      .set({ ...key, ...change })
      .where((eb) => eb.and(key))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) return;
  }
  await requireVisible(ctx, user, id);
  // A mark outlives unsaving, in the tracker.
  const appliedAt = sql<string | null>`(select applied_at from tracked
    where user_id = ${user.id} and opportunity_id = ${id} and source = 'marked' and not unmarked)`;
  await ctx.db
    .insertInto('savedListings')
    .values({ ...key, appliedAt, ...change, savedAt: ctx.now() })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'opportunityId']).doUpdateSet({ ...key, ...change }),
    )
    .execute();

  if (change.appliedAt !== undefined) {
    for (const feature of ctx.features) await feature.onAppliedElsewhere?.(ctx, user.id, id);
  }

  const oneTooMany = ctx.db.selectFrom('savedListings').select('seq').where('userId', '=', user.id);
  if (await oneTooMany.offset(MAX_SAVED_LISTINGS).limit(1).executeTakeFirst()) {
    const limit = MAX_SAVED_LISTINGS.toLocaleString('en');
    throw new Refusal('CONFLICT', `Saved holds ${limit} listings. Remove some to save more.`);
  }
};

export const unsave = async (ctx: Context, userId: string, id: string): Promise<Tracking | null> =>
  (await ctx.db
    .deleteFrom('savedListings')
    .where((eb) => eb.and({ userId, opportunityId: id }))
    .returning(['note', 'remind', 'appliedAt'])
    .executeTakeFirst()) ?? null;

export const recordView = async (ctx: Context, user: Account, id: string): Promise<void> => {
  await requireVisible(ctx, user, id);
  await ctx.db
    .insertInto('listingViews')
    .values({ userId: user.id, opportunityId: id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};
