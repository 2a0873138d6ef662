import type { ListingForm } from '@student-career/contract/console-listings';
import type { ListingContent } from '@student-career/contract/listings';

import type { Account } from '../accounts/tables';
import { listingExpiry } from '../listings/expiry';
import { contentColumns } from '../listings/row';
import type { ListingRow } from '../listings/tables';
import { ownedOrganisations } from '../organisations/ownership';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { contentOfForm } from './listing-form';
import { hasApplications, lockOwnListing } from './read-listings';
import { requireEditable } from './workspace';

const ownedNow = (ctx: Context) => ({ owned: true, now: ctx.now() });

/** When it would leave search if it opened now, which must lie ahead. */
const futureExpiry = (ctx: Context, content: ListingContent): string | null => {
  const expiresAt = listingExpiry(content, ownedNow(ctx));
  if (expiresAt !== null && new Date(expiresAt) <= ctx.now()) {
    throw new Refusal('CONFLICT', 'The deadline has passed. Choose a later one, or remove it.');
  }
  return expiresAt;
};

const refuseHidden = ({ closedBy }: ListingRow): void => {
  if (closedBy === 'moderator') {
    throw new Refusal('FORBIDDEN', 'A moderator has hidden this listing, and only they can restore it.');
  }
};

/** Returns its id. */
export const addDraft = async (
  ctx: Context,
  poster: Account,
  orgId: string,
  form: ListingForm,
): Promise<string> => {
  await requireEditable(ctx, poster.id, orgId);
  const content = contentOfForm(form, { timeZone: poster.timeZone, postedAt: null });
  const now = ctx.now();
  const { id } = await ctx.db
    .insertInto('opportunities')
    .values({
      ...contentColumns(content, ownedNow(ctx)),
      orgId,
      status: 'draft',
      editedAt: now,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
};

export const editListing = async (
  ctx: Context,
  poster: Account,
  id: string,
  form: ListingForm,
): Promise<void> => {
  const stored = await lockOwnListing(ctx, poster.id, id);
  // Turning need-based would show the need flag of people who never agreed to share it.
  const changesTerms = form.kind !== stored.kind || (form.basis === 'need' && stored.basis !== 'need');
  if (changesTerms && (await hasApplications(ctx, id))) {
    throw new Refusal(
      'CONFLICT',
      'People have applied, so this listing cannot change kind or become need-based. Post a new one.',
    );
  }

  // A colleague in another zone who mends a typo must not move the deadline.
  const movesDeadline = form.deadline !== stored.deadline;
  const timeZone = movesDeadline ? poster.timeZone : stored.timeZone;
  const content = contentOfForm(form, { timeZone, postedAt: stored.postedAt });
  if (movesDeadline && stored.status === 'open') futureExpiry(ctx, content);
  await ctx.db
    .updateTable('opportunities')
    .set({ ...contentColumns(content, ownedNow(ctx)), editedAt: ctx.now() })
    .where('id', '=', id)
    .execute();
};

export const publish = async (ctx: Context, userId: string, id: string): Promise<void> => {
  const stored = await lockOwnListing(ctx, userId, id);
  // The lock makes an owner who is leaving wait, and so close this listing with the rest.
  const ownership = await ownedOrganisations(ctx, userId)
    .where('orgId', '=', stored.orgId)
    .forShare()
    .executeTakeFirst();
  if (!ownership) {
    throw new Refusal('NOT_VERIFIED', 'This stays a draft until a moderator has verified your organisation.');
  }
  refuseHidden(stored);
  const expiresAt = futureExpiry(ctx, stored);
  await ctx.db
    .updateTable('opportunities')
    .set({ status: 'open', closedBy: null, expiresAt, postedAt: stored.postedAt ?? ctx.now() })
    .where('id', '=', id)
    .execute();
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
