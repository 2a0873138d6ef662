import { STARTING_COINS } from '@student-career/contract/applying/economy';
import type { Insertable } from 'kysely';

import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { addCoins } from './ledger';
import { readAccount } from './store';
import type { Account } from './tables';

export type NewAccount = Omit<Insertable<Tables['users']>, 'createdAt'>;

/** Creates an account with its starting coins. Returns nothing if its address or Apple id is taken. */
export const createAccount = (root: Context, values: NewAccount): Promise<Account | undefined> =>
  inTransaction(root, async (ctx) => {
    const created = await ctx.db
      .insertInto('users')
      .values({ ...values, createdAt: ctx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) return undefined;
    await addCoins(ctx, {
      userId: created.id,
      amount: STARTING_COINS,
      reason: 'activity',
      label: 'Welcome coins',
    });
    return readAccount(ctx, created.id);
  });

/** The account with this address, which must already be trimmed and in lower case. `values` serve a new one. */
export const accountForEmail = async (
  ctx: Context,
  email: string,
  values: NewAccount = {},
): Promise<Account> =>
  (await createAccount(ctx, { ...values, email })) ??
  ctx.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirstOrThrow();
