import type { Claim, ClaimForm } from '@student-career/contract/console/claims';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import { ownsOrganisation } from '../../catalogue/organisations/ownership';
import { lockAccount, updateAccount } from '../../people/accounts/store';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { requireOwnMedia } from '../../platform/media/access';
import { Refusal } from '../../platform/refusal';
import { DRAFT_OF_CLAIM, mergeDraft } from './merge';
import { settleTarget } from './target';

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
      DRAFT_OF_CLAIM.as('draftId'),
    ]);

/** An owner needs no moderator to bring their own drafts in. */
const mergeIntoOwn = async (ctx: Context, userId: string, draftId: string, orgId: string): Promise<Claim> => {
  await mergeDraft(ctx, draftId, orgId);
  await updateAccount(ctx, userId, { orgId });
  const { id } = await ctx.db
    .insertInto('claims')
    .values({ userId, orgId, status: 'approved', createdAt: ctx.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return selectClaims(ctx).where('claims.id', '=', id).executeTakeFirstOrThrow();
};

/** Opens a verification request. Claiming again while one is pending replaces its evidence. */
export const claimOrganisation = async (ctx: Context, userId: string, form: ClaimForm): Promise<Claim> => {
  const account = await lockAccount(ctx, userId);
  if (account.role !== 'educator' && account.role !== 'professional') {
    throw new Refusal('FORBIDDEN', 'Only educators and professionals can claim an organisation.');
  }
  const evidenceUrl = form.evidenceUrl || null;
  if (evidenceUrl) await requireOwnMedia(ctx, userId, evidenceUrl, ['document', 'image']);

  const { orgId, draftId } = await settleTarget(ctx, account, form);
  if (await ownsOrganisation(ctx, userId, orgId)) {
    if (!draftId) throw new Refusal('CONFLICT', 'You already manage this organisation.');
    return mergeIntoOwn(ctx, userId, draftId, orgId);
  }

  const { id } = await ctx.db
    .insertInto('claims')
    .values({ userId, orgId, draftId, evidenceUrl, createdAt: ctx.now() })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'orgId'])
        .where('status', '=', sql.lit('pending'))
        .doUpdateSet((eb) => ({
          evidenceUrl: eb.fn.coalesce('excluded.evidenceUrl', 'claims.evidenceUrl'),
          draftId: eb.fn.coalesce('excluded.draftId', 'claims.draftId'),
        })),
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
