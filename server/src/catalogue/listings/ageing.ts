import { DAY_MS } from '@student-career/contract/platform/time';

import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { inBatches } from '../../platform/database/batches';
import { addToDay, shifted } from '../../platform/local-time';
import { notify } from '../../platform/notifications/notify';
import { closeListings } from './close';
import { listingExpiry, UNDATED_DAYS } from './expiry';

export const DAYS_TO_REVIEW = 30;
export const DAYS_OF_WARNING = 7;
const BATCH_SIZE = 500;

const openUntil = (ctx: Context, moment: string) =>
  ctx.db
    .selectFrom('opportunities')
    .select('opportunities.id')
    .where('opportunities.status', '=', 'open')
    .where('expiresAt', '<=', moment);

const ownedOrgIds = (ctx: Context) => ctx.db.selectFrom('organisationOwners').select('orgId');

/** "Usually 31 December" moves on to next year. An owned listing's does not, since coins wait on it. */
const rollRecurringDeadlines = async (ctx: Context): Promise<void> => {
  const passed = await openUntil(ctx, ctx.now().toISOString())
    .select(['kind', 'deadline', 'timeZone'])
    .where('deadlineRecurs', '=', true)
    .where('orgId', 'not in', ownedOrgIds(ctx))
    .execute();
  for (const { id, ...listing } of passed) {
    const deadline = listing.deadline && addToDay(listing.deadline, 1, 'year');
    const expiresAt = listingExpiry({ ...listing, deadline }, { owned: false, now: ctx.now() });
    await ctx.db.updateTable('opportunities').set({ deadline, expiresAt }).where('id', '=', id).execute();
  }
};

const askOwnersToRenew = async (ctx: Context): Promise<void> => {
  const ending = await openUntil(ctx, shifted(ctx.now(), DAYS_OF_WARNING * DAY_MS))
    .innerJoin('organisationOwners as owners', 'owners.orgId', 'opportunities.orgId')
    .select(['title', 'expiresAt', 'owners.userId'])
    .where('deadline', 'is', null)
    .where('expiresAt', '>', ctx.now().toISOString())
    .orderBy('opportunities.seq')
    .execute();

  // One notice per owner and closing day, so that an import of 500 listings does not send 500 mails.
  const groups = new Map<string, { userId: string; closesOn: string; titles: string[] }>();
  for (const { userId, expiresAt, title } of ending) {
    const closesOn = String(expiresAt).slice(0, 10);
    const group = groups.get(userId + closesOn) ?? { userId, closesOn, titles: [] };
    group.titles.push(title);
    groups.set(userId + closesOn, group);
  }
  const notices = [...groups.values()].map(({ userId, closesOn, titles: [first, ...others] }) => ({
    userId,
    title:
      others.length > 0 ? `Are ${others.length + 1} of your listings still open?` : `Is ${first} still open?`,
    body: `A listing with no deadline closes after ${UNDATED_DAYS.owned} days. Renew before ${closesOn} to stay open.`,
    link: '/console',
    onceKey: `renew ${closesOn}`,
    email: true,
  }));
  await inTransaction(ctx, (inside) => notify(inside, notices));
};

const closeOverdue = async (ctx: Context): Promise<void> => {
  const overdue = await openUntil(ctx, ctx.now().toISOString())
    .where((eb) =>
      eb.or([
        eb('deadline', 'is not', null).and('expiresAt', '<=', shifted(ctx.now(), -DAYS_TO_REVIEW * DAY_MS)),
        eb('deadline', 'is', null).and('orgId', 'in', ownedOrgIds(ctx)),
      ]),
    )
    .execute();
  for (const batch of inBatches(overdue, BATCH_SIZE)) {
    await closeListings(
      ctx,
      batch.map((listing) => listing.id),
      'time',
    );
  }
};

/** What time does to listings. It makes sure that no application's coins wait for ever. */
export const ageListings = async (ctx: Context): Promise<void> => {
  await rollRecurringDeadlines(ctx);
  await askOwnersToRenew(ctx);
  await closeOverdue(ctx);
};
