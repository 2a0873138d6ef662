import type { Answer } from '@student-career/contract/applying/applications';
import { APPLY_COST } from '@student-career/contract/applying/economy';

import { answer, refreshAnswerRecords } from '../../applying/applications/answers';
import { apply } from '../../applying/applications/apply';
import { closeListings } from '../../catalogue/listings/close';
import { addCoins } from '../../people/accounts/ledger';
import { sampleAccount } from '../../people/accounts/samples';
import type { SamplePerson } from '../../people/accounts/samples';
import { daysEarlier } from '../../platform/backdate';
import type { Context } from '../../platform/context';
import { seedListings } from './listings';
import type { StoredSample } from './listings';

/** How long before the first start the sample accounts joined and the earlier round opened. */
export const HISTORY_DAYS = 90;
const ROUND_DAYS = 30;
const LISTINGS_PER_ROUND = 2;

const APPLICANTS: SamplePerson[] = ['mei', 'ravi', 'sade', 'tomas', 'zofia'];

/** Of a round's ten applications, the last is never answered, and is refunded when its listing closes. */
const ANSWERS: { status: Answer; afterDays: number; count: number }[] = [
  { status: 'reviewed', afterDays: 2, count: 2 },
  { status: 'rejected', afterDays: 4, count: 6 },
  { status: 'accepted', afterDays: 9, count: 1 },
];

const seedRound = async (
  ctx: Context,
  organisation: StoredSample,
  ownerId: string,
  applicantIds: string[],
): Promise<void> => {
  const opening = daysEarlier(ctx, HISTORY_DAYS);
  const closing = daysEarlier(ctx, HISTORY_DAYS - ROUND_DAYS);
  const listings = organisation.listings.slice(0, LISTINGS_PER_ROUND).map((content) => ({
    ...content,
    title: `${content.title} (earlier round)`,
    postedAt: opening.now().toISOString(),
    deadline: closing.now().toISOString().slice(0, 10),
    startsOn: null,
  }));
  const listingIds = await seedListings(opening, [{ ...organisation, listings }]);

  const amount = APPLY_COST * listings.length;
  await addCoins(
    opening,
    ...applicantIds.map((userId) => ({ userId, amount, reason: 'activity' as const, label: 'Sample coins' })),
  );
  const waiting: string[] = [];
  for (const opportunityId of listingIds) {
    for (const userId of applicantIds) waiting.push((await apply(opening, userId, { opportunityId })).id);
  }

  for (const { status, afterDays, count } of ANSWERS) {
    await answer(daysEarlier(ctx, HISTORY_DAYS - afterDays), ownerId, waiting.splice(0, count), status);
  }
  await closeListings(closing, listingIds, 'owner');
};

/** Plays an earlier round through the real rules, so that answer rates and ledgers are what use would leave. */
export const seedHistory = async (ctx: Context, organisations: StoredSample[]): Promise<void> => {
  const applicantIds: string[] = [];
  for (const person of APPLICANTS) applicantIds.push((await sampleAccount(ctx, person)).id);

  for (const organisation of organisations) {
    if (!organisation.hasHistory || organisation.owner === 'nobody') continue;
    const owner = await sampleAccount(ctx, organisation.owner);
    await seedRound(ctx, organisation, owner.id, applicantIds);
  }
  await refreshAnswerRecords(ctx);
};
