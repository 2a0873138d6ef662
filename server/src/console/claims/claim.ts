import type { Claim, ClaimForm } from '@student-career/contract/console/claims';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import { isNamed } from '../../catalogue/organisations/conditions';
import { organisationKey } from '../../catalogue/organisations/key';
import { ownsOrganisation } from '../../catalogue/organisations/ownership';
import { lockAccount, updateAccount } from '../../people/accounts/store';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { requireOwnMedia } from '../../platform/media/access';
import { Refusal } from '../../platform/refusal';

const MAX_PENDING_CLAIMS = 5;

export const selectClaims = (ctx: Context): SelectQueryBuilder<Tables, 'claims' | 'organisations', Claim> =>
  ctx.db
    .selectFrom('claims')
    .innerJoin('organisations', 'organisations.id', 'claims.orgId')
    .select([
      'claims.id',
      'userId',
      'orgId',
      'name as orgName',
      'evidenceUrl',
      'claims.status',
      'reason',
      'claims.createdAt',
    ]);

/** Of namesakes, the claimant's own draft is meant, and then the one in their country. */
const findOrganisation = (ctx: Context, account: Account, name: string) =>
  ctx.db
    .selectFrom('organisations')
    .select('id')
    .where(isNamed(name))
    .where((eb) => eb('status', '=', 'published').or('draftedBy', '=', account.id))
    .orderBy((eb) => eb('status', '=', 'published'))
    .orderBy((eb) => eb('country', 'is distinct from', account.country))
    .orderBy((eb) => eb('nameKey', '!=', organisationKey(name)))
    .executeTakeFirst();

const draftOrganisation = async (ctx: Context, account: Account, name: string): Promise<{ id: string }> => {
  const draft = await ctx.db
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
  await updateAccount(ctx, account.id, { orgId: draft.id });
  return draft;
};

/** Opens a verification request. Claiming again while one is pending replaces its evidence. */
export const claimOrganisation = async (ctx: Context, userId: string, form: ClaimForm): Promise<Claim> => {
  const account = await lockAccount(ctx, userId);
  if (account.role !== 'educator' && account.role !== 'professional') {
    throw new Refusal('FORBIDDEN', 'Only educators and professionals can claim an organisation.');
  }
  const evidenceUrl = form.evidenceUrl || null;
  if (evidenceUrl) await requireOwnMedia(ctx, userId, evidenceUrl, ['document', 'image']);

  const org =
    (await findOrganisation(ctx, account, form.orgName)) ??
    (await draftOrganisation(ctx, account, form.orgName));
  if (await ownsOrganisation(ctx, userId, org.id))
    throw new Refusal('CONFLICT', 'You already manage this organisation.');

  const { id } = await ctx.db
    .insertInto('claims')
    .values({ userId, orgId: org.id, evidenceUrl, createdAt: ctx.now() })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'orgId'])
        .where('status', '=', sql.lit('pending'))
        .doUpdateSet((eb) => ({ evidenceUrl: eb.fn.coalesce('excluded.evidenceUrl', 'claims.evidenceUrl') })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();

  const pending = await selectClaims(ctx)
    .where('userId', '=', userId)
    .where('claims.status', '=', 'pending')
    .execute();
  const claim = pending.find((candidate) => candidate.id === id);
  if (!claim || pending.length > MAX_PENDING_CLAIMS) {
    throw new Refusal('RATE_LIMITED', `You can have ${MAX_PENDING_CLAIMS} claims waiting at a time.`);
  }
  return claim;
};
