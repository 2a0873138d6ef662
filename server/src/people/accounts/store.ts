import type { Updateable } from 'kysely';

import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { Account } from './tables';

export type AccountChanges = Updateable<Tables['users']>;

const selectAccount = (ctx: Context, id: string) =>
  ctx.db.selectFrom('users').selectAll().where('id', '=', id);

export const readAccount = (ctx: Context, id: string): Promise<Account> =>
  selectAccount(ctx, id).executeTakeFirstOrThrow(notFound('account'));

/**
 * Reads an account afresh and holds it to the end of the transaction, so that one person's writes take turns.
 * To keep clear of deadlocks, lock a listing before its applications, and those before an account.
 */
export const lockAccount = (ctx: Context, id: string): Promise<Account> =>
  selectAccount(ctx, id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound('account'));

export const updateAccount = (ctx: Context, id: string, changes: AccountChanges): Promise<Account> =>
  Object.values(changes).every((value) => value === undefined)
    ? readAccount(ctx, id)
    : ctx.db
        .updateTable('users')
        .set(changes)
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow(notFound('account'));
