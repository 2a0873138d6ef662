import type { ClaimForm } from '@student-career/contract/console/claims';

import { isNamed } from '../../catalogue/organisations/conditions';
import { organisationKey } from '../../catalogue/organisations/key';
import { updateAccount } from '../../people/accounts/store';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/refusal';

interface Target {
  orgId: string;
  /** A draft page under another name, to be merged into it. */
  draftId: string | null;
}

/** Without an id: of namesakes, the claimant's own draft is meant, and then the one in their country. */
const findOrganisation = async (
  ctx: Context,
  account: Account,
  { orgId, orgName }: ClaimForm,
): Promise<{ id: string } | undefined> => {
  const claimable = ctx.db
    .selectFrom('organisations')
    .select('id')
    .where((eb) => eb('status', '=', 'published').or('draftedBy', '=', account.id));
  if (orgId) return claimable.where('id', '=', orgId).executeTakeFirstOrThrow(notFound('organisation'));
  return claimable
    .where(isNamed(orgName))
    .orderBy((eb) => eb('status', '=', 'published'))
    .orderBy((eb) => eb('country', 'is distinct from', account.country))
    .orderBy((eb) => eb('nameKey', '!=', organisationKey(orgName)))
    .executeTakeFirst();
};

const startDraft = async (ctx: Context, account: Account, name: string): Promise<string> => {
  const { id } = await ctx.db
    .insertInto('organisations')
    .values({
      type: account.role === 'educator' ? 'university' : 'company',
      name,
      nameKey: organisationKey(name),
      country: account.country,
      status: 'draft',
      draftedBy: account.id,
      createdAt: ctx.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await updateAccount(ctx, account.id, { orgId: id });
  return id;
};

/** What a claim is to. A new name starts a draft page, or renames the one that the claim brings along. */
export const settleTarget = async (ctx: Context, account: Account, form: ClaimForm): Promise<Target> => {
  const { orgName: name, draftId } = form;
  const found = await findOrganisation(ctx, account, form);
  if (!draftId) return { orgId: found?.id ?? (await startDraft(ctx, account, name)), draftId: null };

  const draft = await ctx.db
    .selectFrom('organisations')
    .select('name')
    .where((eb) => eb.and({ id: draftId, draftedBy: account.id }))
    .executeTakeFirstOrThrow(notFound('draft page'));
  const orgId = found?.id ?? draftId;
  const renames = orgId === draftId && !form.orgId && name !== draft.name;
  const ofDraft = ctx.db
    .selectFrom('claims')
    .select('id')
    .where('userId', '=', account.id)
    .where((eb) => eb.or({ orgId: draftId, draftId }));

  // A moderator who is looking at the old name must not be able to approve the new one.
  await ctx.db
    .deleteFrom('claims')
    .where('id', 'in', ofDraft)
    .where('status', '=', 'pending')
    .$if(!renames, (pending) => pending.where('orgId', '<>', orgId))
    .execute();
  // Its rejected claims become this one's history, and so leave the console.
  await ctx.db
    .updateTable('claims')
    .set({ orgId, draftId: null })
    .where('id', 'in', ofDraft)
    .where('status', '=', 'rejected')
    .execute();
  if (renames) {
    await ctx.db
      .updateTable('organisations')
      .set({ name, nameKey: organisationKey(name) })
      .where((eb) => eb.and({ id: draftId, draftedBy: account.id }))
      .execute();
  }
  return { orgId, draftId: orgId === draftId ? null : draftId };
};
