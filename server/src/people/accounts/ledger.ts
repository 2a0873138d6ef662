import { coinsShortMessage } from '@student-career/contract/applying/economy';
import type { CoinTransaction } from '@student-career/contract/applying/wallet';

import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { lockAccount } from './store';

export type LedgerEntry = Pick<CoinTransaction, 'userId' | 'amount' | 'reason' | 'label'> & {
  refId?: string;
};

/** Writes to the ledger. The database moves the balance with it, and never below zero. */
export const addCoins = async (ctx: Context, ...entries: LedgerEntry[]): Promise<void> => {
  const rows = entries
    .filter((entry) => entry.amount !== 0)
    .map((entry) => ({ ...entry, createdAt: ctx.now() }));
  if (rows.length > 0) await ctx.db.insertInto('coinTransactions').values(rows).execute();
};

/** Takes the charges, given as positive amounts, or refuses with how many coins are missing. */
export const spendCoins = async (
  ctx: Context,
  userId: string,
  ...charges: Omit<LedgerEntry, 'userId'>[]
): Promise<void> => {
  const { coins } = await lockAccount(ctx, userId);
  const missing = charges.reduce((sum, charge) => sum + charge.amount, 0) - coins;
  if (missing > 0)
    throw new Refusal('INSUFFICIENT_COINS', `${coinsShortMessage(missing)}. Earn more in Learn.`);
  await addCoins(ctx, ...charges.map((charge) => ({ ...charge, userId, amount: -charge.amount })));
};

/** The accounts whose balance is not the sum of their ledger. Only a change made around the server can cause one. */
export const findUnbalancedAccounts = async (ctx: Context): Promise<string[]> => {
  const rows = await ctx.db
    .selectFrom('users')
    .leftJoin('coinTransactions', 'coinTransactions.userId', 'users.id')
    .select('users.id')
    .groupBy('users.id')
    .having((eb) => eb('users.coins', '<>', eb.fn.coalesce(eb.fn.sum<number>('amount'), eb.lit(0))))
    .execute();
  return rows.map((row) => row.id);
};
