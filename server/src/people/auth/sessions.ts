import type { Session } from '@student-career/contract/people/auth';
import { DAY_MS } from '@student-career/contract/platform/time';

import { publish } from '../../platform/bus';
import type { Topic } from '../../platform/bus';
import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/database/prepared';
import { shifted } from '../../platform/local-time';
import { Refusal } from '../../platform/refusal';
import { newToken, sha256 } from '../../platform/secrets';
import { toUser } from '../accounts/present';
import type { Account } from '../accounts/tables';

export const SESSION_IDLE_LIMIT_MS = 180 * DAY_MS;

/** One session ended or, with no `tokenHash`, all of an account's did. Their sockets must close. */
export const sessionsEnded: Topic<{ userId: string; tokenHash?: string }> = 'sessions-ended';

export const openSession = async (ctx: Context, account: Account): Promise<Session> => {
  if (account.suspendedAt) throw new Refusal('FORBIDDEN', 'This account is suspended.');
  const token = newToken();
  await ctx.db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId: account.id, lastUsedAt: ctx.now() })
    .execute();
  return { token, user: toUser(ctx, account) };
};

const readSession = builtOnce((ctx, tokenHash: string, usedSince: string) =>
  ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('lastUsedAt')
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', usedSince)
    .where('suspendedAt', 'is', null),
);

export const findSessionAccount = async (ctx: Context, token: string): Promise<Account | null> => {
  const tokenHash = sha256(token);
  const now = ctx.now();
  const [found] = await readSession(ctx, tokenHash, shifted(now, -SESSION_IDLE_LIMIT_MS));
  if (!found) return null;

  const { lastUsedAt, ...account } = found;
  // Once a day is enough, and keeps reads from writing.
  if (shifted(lastUsedAt, DAY_MS) < now.toISOString()) {
    await ctx.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return account;
};

/** Ends the session that has `token` or, without one, every session of the account. */
export const endSessions = async (ctx: Context, userId: string, token?: string): Promise<void> => {
  const ended = { userId, ...(token && { tokenHash: sha256(token) }) };
  await ctx.db
    .deleteFrom('sessions')
    .where((eb) => eb.and(ended))
    .execute();
  await publish(ctx.db, sessionsEnded, ended);
};
