import type { Application } from '@student-career/contract/applying/applications';

import { addCoins } from '../../people/accounts/ledger';
import type { Context } from '../../platform/context';
import { inBatches } from '../../platform/database/batches';
import { notify } from '../../platform/notifications/notify';
import { Refusal } from '../../platform/refusal';
import { readApplication } from './read';
import { announceStatusChange, statusChange } from './status';

const BATCH_SIZE = 1000;

/** Pays back the matching applications that are still submitted. The flag makes that happen once. */
const refund = async (ctx: Context, column: 'applications.id' | 'opportunityId', ids: string[]) => {
  const refunded = await ctx.db
    .updateTable('applications')
    .from('opportunities')
    .set({ refunded: true })
    .whereRef('opportunities.id', '=', 'opportunityId')
    .where((eb) => eb(column, '=', eb.fn.any(eb.val(ids))))
    .where((eb) => eb.and({ 'applications.status': 'submitted', refunded: false }))
    .where('userId', 'is not', null)
    .returning(['userId', 'applications.id as refId', 'coinCost as amount', 'title as label'])
    .$narrowType<{ userId: string }>()
    .execute();
  // Balances are locked in one order everywhere.
  refunded.sort((a, b) => a.userId.localeCompare(b.userId));
  for (const batch of inBatches(refunded, BATCH_SIZE)) {
    await addCoins(ctx, ...batch.map((entry) => ({ ...entry, reason: 'refund' as const })));
  }
  return refunded;
};

export const refundUnreviewed = async (ctx: Context, closedListingIds: string[]): Promise<void> => {
  const refunded = await refund(ctx, 'opportunityId', closedListingIds);
  await notify(
    ctx,
    refunded.map(({ userId, refId, amount, label }) => ({
      userId,
      title: `${label} has closed`,
      body: `Your application was not reviewed, so your ${amount} coins are back.`,
      link: `/applications/${refId}`,
    })),
  );
};

/** Withdrawing twice changes nothing more. */
export const withdraw = async (ctx: Context, userId: string, id: string): Promise<Application> => {
  await ctx.db
    .selectFrom('applications')
    .select('id')
    .where((eb) => eb.and({ id, userId }))
    .forNoKeyUpdate()
    .execute();
  const { status } = await readApplication(ctx, userId, id);
  if (status === 'submitted') {
    await refund(ctx, 'applications.id', [id]);
    await ctx.db
      .updateTable('applications')
      .set(statusChange(ctx, 'withdrawn'))
      .where('id', '=', id)
      .execute();
    await announceStatusChange(ctx, [id]);
  } else if (status !== 'withdrawn') {
    throw new Refusal('CONFLICT', 'This application has been reviewed, so it can no longer be withdrawn.');
  }
  return readApplication(ctx, userId, id);
};
