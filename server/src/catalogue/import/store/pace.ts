// People's requests go first. The embedded database does one thing at a time, so they wait for each batch of an import.
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { inTransaction } from '../../../platform/context';
import type { Context } from '../../../platform/context';
import { shifted } from '../../../platform/local-time';
import { trafficOf } from '../../../platform/traffic';
import { UNFLUSHED } from './lease';
import type { Lease } from './lease';

/** Runs one step of an import in its own short transaction. */
export type Step = (work: (ctx: Context) => Promise<unknown>) => Promise<void>;

/** Works through items in batches of up to `size`. While people are about, batches are small and have rests between. */
export type Paced = <T>(items: T[], size: number, work: (batch: T[]) => Promise<unknown>) => Promise<void>;

const SMALL_BATCH_SHARE = 0.1;
const REST_PER_WORK = 2;
const SIGNAL_EVERY_MS = 500;
const SIGNAL_LASTS_MS = 2000;

export const stepUnder =
  (root: Context, lease: Lease): Step =>
  async (work) => {
    await lease.renew();
    await inTransaction(root, async (ctx) => {
      await sql`select ${UNFLUSHED}`.execute(ctx.db);
      await work(ctx);
    });
  };

export const pacedBy =
  (lease: Lease | undefined): Paced =>
  async (items, size, work) => {
    for (let done = 0; done < items.length;) {
      await lease?.renew();
      const batch = items.slice(
        done,
        done + (lease?.mustGiveWay ? Math.ceil(size * SMALL_BATCH_SHARE) : size),
      );
      const start = performance.now();
      await work(batch);
      done += batch.length;
      if (lease?.mustGiveWay) await sleep(REST_PER_WORK * (performance.now() - start));
    }
  };

/** For as long as this server is in use, it tells the imports of every process to give way. */
export const signalTraffic = (ctx: Context): void => {
  const traffic = trafficOf(ctx);
  let seen = traffic.actions;
  const signal = (): void => {
    if (traffic.actions === seen) return;
    seen = traffic.actions;
    ctx.db
      .updateTable('importLeases')
      .set({ givesWayUntil: shifted(ctx.now(), SIGNAL_LASTS_MS) })
      .where('heldUntil', '>', ctx.now().toISOString())
      .returning(UNFLUSHED.as('unflushed'))
      .execute()
      .catch((err: unknown) => ctx.log.debug({ err }, 'Imports could not be told to give way'));
  };
  const timer = setInterval(signal, SIGNAL_EVERY_MS).unref();
  ctx.onClose(() => clearInterval(timer));
};
