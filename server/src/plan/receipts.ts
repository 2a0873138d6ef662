import { TEST_RECEIPT_PREFIX } from '@student-career/contract/plan';
import dayjs from 'dayjs';

import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { sha256 } from '../platform/secrets';

/** What a receipt proves. */
export interface Purchase {
  providerCustomerId: string;
  paidUntil: string;
}

export const takesTestReceipts = (ctx: Context): boolean => ctx.config.mode === 'local';

/** The place to check a store's receipts, once the app is built with that store's billing. */
export const readReceipt = (ctx: Context, receipt: string): Purchase => {
  const isTest = receipt.startsWith(TEST_RECEIPT_PREFIX) && receipt !== TEST_RECEIPT_PREFIX;
  if (!isTest || !takesTestReceipts(ctx)) {
    throw new Refusal('INVALID_RECEIPT', 'This server cannot confirm that purchase.');
  }
  return {
    providerCustomerId: TEST_RECEIPT_PREFIX + sha256(receipt),
    paidUntil: dayjs(ctx.now()).add(1, 'month').toISOString(),
  };
};

/** Ties a receipt to its first sender for good. False if they have sent it before. */
export const claimReceipt = async (ctx: Context, userId: string, receipt: string): Promise<boolean> => {
  const hash = sha256(receipt);
  const fresh = await ctx.db
    .insertInto('receipts')
    .values({ hash, userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('hash')
    .executeTakeFirst();
  if (fresh) return true;

  await ctx.db
    .selectFrom('receipts')
    .select('hash')
    .where((eb) => eb.and({ hash, userId }))
    .executeTakeFirstOrThrow(
      () => new Refusal('INVALID_RECEIPT', 'That purchase belongs to another account.'),
    );
  return false;
};
