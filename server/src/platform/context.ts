import { sql } from 'kysely';
import type { Logger } from 'pino';

import type { Bus } from './bus';
import type { Config } from './config';
import { forbiddingPoolQueries } from './database/open-transaction';
import type { Database } from './database/tables';
import type { Feature } from './feature';
import type { Mailer } from './mailer';

/** Everything that logic needs from outside. It is the first argument of every function that has effects. */
export interface Context {
  config: Config;
  /** The pool or, inside `inTransaction`, the transaction. */
  db: Database;
  /** The only clock. SQL's `now()` is never used, so tests can move time. */
  now: () => Date;
  log: Logger;
  mailer: Mailer;
  bus: Bus;
  features: readonly Feature[];
  /** Registers clean-up. The last registered runs first. */
  onClose: (cleanUp: () => unknown) => void;
}

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

export const isDeadlock = (error: unknown): boolean => (error as { code?: string }).code === DEADLOCK;

/**
 * Runs `work` in a transaction, or in the current one. Inside it use only the context that `work` is given:
 * the embedded database has one session, so a query on the pool throws there.
 */
export const inTransaction = async <T>(ctx: Context, work: (ctx: Context) => Promise<T> | T): Promise<T> => {
  if (ctx.db.isTransaction) return work(ctx);
  for (let tries = 1; ; tries++) {
    try {
      return await ctx.db.transaction().execute(async (db) => {
        const run = (): Promise<T> | T => work({ ...ctx, db });
        return ctx.config.databaseUrl ? run() : forbiddingPoolQueries(run);
      });
    } catch (error) {
      if (tries === MAX_TRIES || !isDeadlock(error)) throw error;
    }
  }
};

/** For what has no row to lock: transactions that give the same name run one at a time from here to their end. */
export const lockName = (ctx: Context, name: string): Promise<unknown> =>
  sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(ctx.db);

/**
 * State that lives as long as one server, such as an index or a hub of sockets.
 * Its feature first asks for it in `routes`, so that it is never made from a transaction's context.
 */
export const perServer = <T>(create: (ctx: Context) => T): ((ctx: Context) => T) => {
  const made = new WeakMap<Bus, T>();
  return (ctx) => {
    if (!made.has(ctx.bus)) made.set(ctx.bus, create(ctx));
    return made.get(ctx.bus) as T;
  };
};
