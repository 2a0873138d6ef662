import type { WaitingClaim } from '@student-career/contract/console/moderation';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import { addOwner } from '../../catalogue/organisations/ownership';
import { PERSON_COLUMNS, toPerson } from '../../people/accounts/present';
import { lockName } from '../../platform/context';
import type { Context } from '../../platform/context';
import { notify } from '../../platform/notifications/notify';
import { pageBySeq } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { DRAFT_OF_CLAIM, mergeDraft } from '../claims/merge';
import { record } from './log';

/** A draft whose name has been published since it was started gives way to that page, and so makes no twin. */
const GRANTED = sql<string>`coalesce((
  select namesake.id from organisations as namesake
  where claimed.status = 'draft' and namesake.status = 'published' and namesake.name_key = claimed.name_key
  order by namesake.country is distinct from claimed.country, namesake.id
  limit 1
), claimed.id)`;

const selectPending = (ctx: Context) =>
  ctx.db
    .selectFrom('claims')
    .innerJoin('organisations as claimed', 'claimed.id', 'claims.orgId')
    .where('claims.status', '=', 'pending');

export const readWaitingClaims = async (ctx: Context, page: PageQuery): Promise<Page<WaitingClaim>> => {
  const waiting = selectPending(ctx)
    .innerJoin('users', 'users.id', 'claims.userId')
    .select([...PERSON_COLUMNS, 'email', 'claims.id as claimId', 'evidenceUrl', 'claims.createdAt'])
    .select(
      sql<WaitingClaim['organisation']>`(
        select jsonb_build_object(
          'id', id, 'name', name, 'country', country, 'website', website, 'isNew', status = 'draft',
          'owners', (select count(*) from organisation_owners where org_id = organisations.id))
        from organisations where id = ${GRANTED})`.as('organisation'),
    );
  const { items, nextCursor } = await pageBySeq(waiting, 'claims.seq', page, 'asc');
  return {
    nextCursor,
    items: items.map(({ claimId, email, evidenceUrl, createdAt, organisation, ...claimant }) => ({
      id: claimId,
      claimant: toPerson(ctx, claimant),
      email,
      evidenceUrl,
      createdAt,
      organisation,
    })),
  };
};

const lockPending = (ctx: Context, id: string) =>
  selectPending(ctx)
    .select(['userId', 'orgId', 'name', 'nameKey', DRAFT_OF_CLAIM.as('draftId')])
    .where('claims.id', '=', id)
    .forUpdate('claims')
    .executeTakeFirstOrThrow(() => new Refusal('CONFLICT', 'This request is no longer waiting.'));

/** `shownOrgId` is the organisation that the moderator was looking at. Nobody is given another. */
export const approve = async (
  ctx: Context,
  moderatorId: string,
  id: string,
  shownOrgId: string,
): Promise<void> => {
  const { userId, orgId, draftId, name, nameKey } = await lockPending(ctx, id);
  // Two drafts of one name that are approved together would each miss the other.
  await lockName(ctx, `organisation ${nameKey}`);
  const { grantedId } = await selectPending(ctx)
    .select(GRANTED.as('grantedId'))
    .where('claims.id', '=', id)
    .executeTakeFirstOrThrow();
  if (grantedId !== shownOrgId) {
    throw new Refusal('CONFLICT', `${name} has been published meanwhile. Look at the request again.`);
  }

  await ctx.db.updateTable('claims').set({ status: 'approved' }).where('id', '=', id).execute();
  if (grantedId !== orgId) await mergeDraft(ctx, orgId, grantedId);
  if (draftId && draftId !== orgId) await mergeDraft(ctx, draftId, grantedId);
  await addOwner(ctx, userId, grantedId);
  await record(ctx, { moderatorId, action: 'approve', personId: userId, subject: name });
  const body = 'You can now publish its listings and read their applicants.';
  await notify(ctx, [{ userId, title: `You are verified for ${name}`, body, link: '/console', email: true }]);
};

export const reject = async (
  ctx: Context,
  moderatorId: string,
  id: string,
  reason: string,
): Promise<void> => {
  const { userId, name } = await lockPending(ctx, id);
  await ctx.db.updateTable('claims').set({ status: 'rejected', reason }).where('id', '=', id).execute();
  await record(ctx, { moderatorId, action: 'reject', personId: userId, subject: name, reason });
  const title = `Your claim to ${name} was not approved`;
  await notify(ctx, [{ userId, title, body: reason, link: '/console', email: true }]);
};
