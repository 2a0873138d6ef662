import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import PgBoss from 'pg-boss';

import { embeddedUpkeepJobs } from './database/embedded/upkeep';
import type { OpenContext } from './open-context';

const POLL_SECONDS = 15;
const RETRY_MS = 5000;
/** A job that is cut short by a shutdown runs again at its next time. */
const STOP_WAIT_MS = 5000;

const schedule = async (ctx: OpenContext, boss: PgBoss): Promise<void> => {
  const jobs = ctx.features.flatMap((feature) => feature.jobs ?? []);
  if (!ctx.config.databaseUrl) jobs.push(...embeddedUpkeepJobs);

  await boss.start();
  for (const { name, cron, run } of jobs) {
    await boss.createQueue(name, { name, policy: 'stately' });
    await boss.schedule(name, cron);
    await boss.work(name, { pollingIntervalSeconds: POLL_SECONDS }, async () => {
      await run(ctx).catch((err: unknown) => ctx.log.error({ err, job: name }, 'A job failed'));
    });
  }
};

const runUntil = async (ctx: OpenContext, stopped: Promise<unknown>): Promise<void> => {
  const boss = new PgBoss({ connectionString: ctx.connectionUrl, max: 2, deleteAfterDays: 1 });
  boss.on('error', (err) => ctx.log.warn({ err }, 'The scheduler could not reach the database'));
  try {
    await schedule(ctx, boss);
    ctx.log.info('Jobs are scheduled');
    await stopped;
  } finally {
    await boss.stop({ timeout: STOP_WAIT_MS }).catch(() => undefined);
  }
};

/**
 * Runs every feature's jobs on their timetables until the context closes, and keeps trying if it cannot start.
 * pg-boss gives each run to one process.
 */
export const startScheduler = (ctx: OpenContext, retryMs = RETRY_MS): void => {
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');
  const keepRunning = async (): Promise<void> => {
    while (!stopping.signal.aborted) {
      await runUntil(ctx, stopped).catch(async (err: unknown) => {
        ctx.log.error({ err }, 'The scheduler could not start, and will try again');
        await Promise.race([stopped, sleep(retryMs, null, { ref: false })]);
      });
    }
  };
  const running = keepRunning();
  ctx.onClose(() => {
    stopping.abort();
    return running;
  });
};
