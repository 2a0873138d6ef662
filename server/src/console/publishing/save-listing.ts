import { isDeepStrictEqual } from 'node:util';

import { pickFields } from '@student-career/contract/catalogue/listing-fields';
import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import { listingFormSchema } from '@student-career/contract/console/listings';
import type { ListingForm, ManagedListing } from '@student-career/contract/console/listings';
import type { Changes } from '@student-career/contract/platform/changes';

import { STORED_FIELDS, toColumns } from '../../catalogue/listings/row';
import type { ContentColumns } from '../../catalogue/listings/row';
import { editProblem } from '../../catalogue/listings/rules';
import type { Account } from '../../people/accounts/tables';
import { applyChanges } from '../../platform/changes';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { spendQuota } from '../../platform/daily-quota';
import type { DailyQuota } from '../../platform/daily-quota';
import { Refusal } from '../../platform/refusal';
import type { ReadForm } from './editor.tasks';
import { findOwnListing, hasApplications, inEditorThread, lockOwnListing, withRow } from './read-listings';
import { requireEditable } from './workspace';

const DRAFTS: DailyQuota = { name: 'drafts', perDay: 1000, why: 'You can write 1,000 listings a day.' };

export const readNewListing = async (
  ctx: Context,
  poster: Account,
  orgId: string,
  form: ListingForm,
): Promise<ReadForm> => {
  await requireEditable(ctx, poster.id, orgId);
  const before = { ...BLANK_LISTING, timeZone: poster.timeZone };
  return inEditorThread('readForm', { form, before, now: ctx.now() }, { accountId: poster.id });
};

export const addDraft = async (
  ctx: Context,
  posterId: string,
  orgId: string,
  { values, view }: ReadForm,
): Promise<ManagedListing> => {
  await spendQuota(ctx, posterId, DRAFTS);
  const now = ctx.now();
  const { id } = await ctx.db
    .insertInto('opportunities')
    .values({
      ...(toColumns(values) as ContentColumns),
      orgId,
      status: 'draft',
      editedAt: now,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return withRow(ctx, posterId, id, view);
};

/** The text is read before the listing is locked. If somebody else saves meanwhile, the edit starts again from theirs. */
export const editListing = async (
  root: Context,
  poster: Account,
  id: string,
  changes: Changes<ListingForm>,
): Promise<ManagedListing> => {
  const cost = { accountId: poster.id };
  const base = await findOwnListing(root, poster.id, id);
  const shown = await inEditorThread('viewListing', base, cost);
  const form = applyChanges(listingFormSchema, shown.form, changes);
  // A colleague in another zone who mends a typo must not move the deadline.
  const timeZone = form.deadline === base.deadline ? base.timeZone : poster.timeZone;
  const input = { form, before: { ...base, timeZone }, now: root.now() };
  const { content, values, view } = await inEditorThread('readForm', input, cost);

  const saved = await inTransaction(root, async (ctx) => {
    const stored = await lockOwnListing(ctx, poster.id, id);
    if (!isDeepStrictEqual(pickFields(stored, STORED_FIELDS), pickFields(base, STORED_FIELDS))) return null;
    const problem = editProblem(
      { ...stored, hasApplications: await hasApplications(ctx, id) },
      content,
      ctx.now(),
    );
    if (problem) throw new Refusal('CONFLICT', problem);
    await ctx.db
      .updateTable('opportunities')
      .set({ ...toColumns(values), editedAt: ctx.now() })
      .where('id', '=', id)
      .execute();
    return withRow(ctx, poster.id, id, view);
  });
  return saved ?? editListing(root, poster, id, changes);
};
