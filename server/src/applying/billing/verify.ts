import { DAY_MS, MINUTE_MS } from '@student-career/contract/platform/time';

import type { Account } from '../../people/accounts/tables';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { shifted } from '../../platform/local-time';
import { Refusal } from '../../platform/refusal';
import { recordStanding } from '../plan/store-plan';
import { askAppStore, readAppStoreReceipt } from './app-store';
import { askPlay, readPlayReceipt } from './play';
import { notConfirmed } from './purchase';
import type { PurchaseKey, Standing } from './purchase';

const SOONEST_CHECK_MS = 5 * MINUTE_MS;
const RETRY_MS = 30 * MINUTE_MS;
/** Both stores give up on a failed payment within this time. */
const PAYMENT_RECOVERY_MS = 60 * DAY_MS;
/** Google Play lets a subscriber pause for three months, and takes the next payment after that. */
const LONGEST_PAUSE_MS = 93 * DAY_MS;

/** Daily, and ever more often towards the end of the period, where a renewal is due. */
const nextCheck = ({ store }: PurchaseKey, now: Date, end: Date | string): string | null => {
  const left = new Date(end).getTime() - now.getTime();
  const followFor = PAYMENT_RECOVERY_MS + (store === 'play' ? LONGEST_PAUSE_MS : 0);
  if (left < -followFor) return null;
  return shifted(now, Math.min(Math.max(Math.abs(left) / 2, SOONEST_CHECK_MS), DAY_MS));
};

const askStore = (ctx: Context, key: PurchaseKey): Promise<Standing> =>
  (key.store === 'play' ? askPlay : askAppStore)(ctx, key);

const settle = async (
  root: Context,
  key: PurchaseKey & { userId: string },
  standing: Standing,
): Promise<Account> => {
  const now = root.now();
  // A soon check sends the acknowledgement again if it fails here.
  const checkAt = nextCheck(key, now, standing.acknowledge ? now : standing.premiumUntil);
  const account = await inTransaction(root, (ctx) => recordStanding(ctx, key, standing, checkAt));
  await standing
    .acknowledge?.()
    .catch((err: unknown) => root.log.warn({ err }, 'A purchase was not acknowledged'));
  return account;
};

const readReceipt = async (ctx: Context, receipt: string): Promise<PurchaseKey> => {
  const [, store, proof = ''] = /^(apple|google):(.+)$/.exec(receipt) ?? [];
  if (!store) throw notConfirmed();
  return store === 'apple' ? readAppStoreReceipt(ctx, proof) : readPlayReceipt(proof);
};

/** Call outside a transaction: it waits on the store. */
export const redeemStoreReceipt = async (ctx: Context, userId: string, receipt: string): Promise<Account> => {
  const key = await readReceipt(ctx, receipt);
  const standing = await askStore(ctx, key).catch((err: unknown) => {
    if (err instanceof Refusal) throw err;
    ctx.log.error({ err }, 'A store could not be asked about a purchase');
    throw new Refusal('UNAVAILABLE', 'The store cannot be reached. Restore your purchase in a moment.');
  });
  if (standing.userId !== userId)
    throw new Refusal('INVALID_RECEIPT', 'That purchase belongs to another account.');
  return settle(ctx, { ...key, userId }, standing);
};

/** Learns of renewals, cancellations and refunds, with no need for the app to be opened. */
export const followPurchases = async (ctx: Context): Promise<void> => {
  const due = await ctx.db
    .selectFrom('storePurchases')
    .select(['userId', 'store', 'reference', 'premiumUntil'])
    .where('checkAt', '<=', ctx.now().toISOString())
    .orderBy('checkAt')
    .execute();
  for (const { premiumUntil, ...key } of due) {
    const postpone = (checkAt: string | null): Promise<unknown> =>
      ctx.db
        .updateTable('storePurchases')
        .set({ checkAt })
        .where((eb) => eb.and(key))
        .execute();
    try {
      const standing = await askStore(ctx, key);
      // One Apple ID that subscribes again for another account keeps its original transaction id.
      const hasMoved = standing.userId !== undefined && standing.userId !== key.userId;
      await (hasMoved ? postpone(null) : settle(ctx, key, standing));
    } catch (err) {
      ctx.log.warn({ err, userId: key.userId }, 'A purchase could not be checked');
      const next = nextCheck(key, ctx.now(), premiumUntil);
      // A store that refuses the purchase will say the same in half an hour.
      await postpone(err instanceof Refusal ? next : next && shifted(ctx.now(), RETRY_MS));
    }
  }
};
