import { TEST_RECEIPT_PREFIX } from '@student-career/contract/applying/plan';

import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { sha256 } from '../../platform/secrets';

export const takesTestReceipts = (ctx: Context): boolean => ctx.config.mode === 'local';

export const isTestReceipt = (ctx: Context, receipt: string): boolean =>
  takesTestReceipts(ctx) && receipt.startsWith(TEST_RECEIPT_PREFIX) && receipt !== TEST_RECEIPT_PREFIX;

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
