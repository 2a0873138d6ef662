import PgBoss from 'pg-boss';

import { embeddedUpkeepJobs } from './database/embedded/upkeep';
import type { OpenContext } from './open-context';

const POLL_SECONDS = 15;

/** Runs every feature's jobs on their timetables. pg-boss gives each run to one process. */
export const startScheduler = async (ctx: OpenContext): Promise<void> => {
  const jobs = ctx.features.flatMap((feature) => feature.jobs ?? []);
  if (!ctx.config.databaseUrl) jobs.push(...embeddedUpkeepJobs);

  const boss = new PgBoss({ connectionString: ctx.connectionUrl, max: 2, deleteAfterDays: 1 });
  boss.on('error', (err) => ctx.log.warn({ err }, 'The scheduler could not reach the database'));
  await boss.start();
  ctx.onClose(() => boss.stop());

  for (const { name, cron, run } of jobs) {
    await boss.createQueue(name, { name, policy: 'stately' });
    await boss.schedule(name, cron);
    await boss.work(name, { pollingIntervalSeconds: POLL_SECONDS }, async () => {
      await run(ctx).catch((err: unknown) => ctx.log.error({ err, job: name }, 'A job failed'));
    });
  }
};
