import { sharedBy } from '@student-career/contract/applying/applications';
import type { Application, createApplication } from '@student-career/contract/applying/applications';
import { applicationCost, APPLY_COST, BOOST_COST } from '@student-career/contract/applying/economy';
import type { BodyOf } from '@student-career/contract/platform/endpoint';

import { isOpenAt } from '../../catalogue/listings/expiry';
import type { ListingRow } from '../../catalogue/listings/tables';
import { spendCoins } from '../../people/accounts/ledger';
import { lockAccount } from '../../people/accounts/store';
import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';
import { requireOwnMedia } from '../../platform/media/access';
import { spendQuota } from '../../platform/daily-quota';
import type { DailyQuota } from '../../platform/daily-quota';
import { notFound, Refusal } from '../../platform/refusal';
import { requireFreeSlot } from './allowance';
import { readApplication } from './read';
import { checkAnswers } from './screening';
import { announceStatusChange, timelineStep } from './status';

/** Withdrawing gives back the coins and the slot, so nothing else stops a script that applies and withdraws. */
const SUBMISSIONS: DailyQuota = {
  name: 'applications',
  perDay: 500,
  why: 'You have sent 500 applications in a day.',
};

/** Holds the listing open to the end of the transaction, so that closing it cannot miss coins paid meanwhile. */
export const holdOpenListing = async (
  ctx: Context,
  id: string,
): Promise<Pick<ListingRow, 'title' | 'orgId' | 'kind' | 'basis'>> => {
  const { open, ...listing } = await ctx.db
    .selectFrom('opportunities')
    .select(['title', 'orgId', 'kind', 'basis'])
    .select((eb) => eb.and([isOpenAt(ctx.now())(eb)]).as('open'))
    .where('id', '=', id)
    .forShare()
    .executeTakeFirstOrThrow(notFound('listing'));
  if (!open) throw new Refusal('NOT_OPEN', 'This listing is not taking applications.');
  return listing;
};

const requireReader = async (ctx: Context, orgId: string, applicantId: string): Promise<void> => {
  const owners = await ctx.db
    .selectFrom('organisationOwners')
    .select('userId')
    .where('orgId', '=', orgId)
    .execute();
  if (owners.length === 0) {
    throw new Refusal(
      'APPLY_ELSEWHERE',
      'This organisation takes applications on its own site. That costs no coins.',
    );
  }
  if (owners.some((owner) => owner.userId === applicantId)) {
    throw new Refusal('FORBIDDEN', "You cannot apply to your own organisation's listing.");
  }
};

const refuseSecondApplication = async (
  ctx: Context,
  userId: string,
  opportunityId: string,
): Promise<void> => {
  const live = await ctx.db
    .selectFrom('applications')
    .select('id')
    .where((eb) => eb.and({ userId, opportunityId }))
    .where('status', '<>', 'withdrawn')
    .executeTakeFirst();
  if (live) throw new Refusal('ALREADY_APPLIED', 'You have already applied to this listing.');
};

/** Call inside a transaction: a refusal at any step must undo the ones before it. */
export const apply = async (
  ctx: Context,
  userId: string,
  {
    opportunityId,
    coverNote = '',
    cvUrl,
    answers = [],
    boosted = false,
    sharesNeed = true,
  }: BodyOf<typeof createApplication>,
): Promise<Application> => {
  const { title, orgId, ...terms } = await holdOpenListing(ctx, opportunityId);
  await requireReader(ctx, orgId, userId);
  if (cvUrl) await requireOwnMedia(ctx, userId, cvUrl, ['document', 'image']);

  const account = await lockAccount(ctx, userId);
  await refuseSecondApplication(ctx, userId, opportunityId);
  await requireFreeSlot(ctx, account);
  await spendQuota(ctx, userId, SUBMISSIONS);

  const { id } = await ctx.db
    .insertInto('applications')
    .values({
      userId,
      opportunityId,
      coverNote,
      cvUrl: cvUrl || null,
      answers: toJson(await checkAnswers(ctx, opportunityId, answers)),
      boosted,
      shared: sharedBy(terms).filter((detail) => sharesNeed || detail !== 'need'),
      coinCost: applicationCost(boosted),
      status: 'submitted',
      timeline: timelineStep(ctx, 'submitted'),
      createdAt: ctx.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await spendCoins(
    ctx,
    userId,
    { reason: 'apply', amount: APPLY_COST, refId: id, label: title },
    { reason: 'boost', amount: boosted ? BOOST_COST : 0, refId: id, label: title },
  );
  await announceStatusChange(ctx, [id]);
  return readApplication(ctx, userId, id);
};
