import { Command } from 'commander';

import { readConfig } from '../../platform/config';

/** Under the 30 seconds after which orchestrators usually kill a process. */
const LONGEST_STOP_MS = 28_000;

export const startCommand = new Command('start')
  .description('serve the API and the web app')
  .option('--phone', 'open local mode to your network; signing in then needs the code printed here')
  .action(async (options: { phone?: boolean }) => {
    const config = readConfig(process.env, options);
    if (config.mode === 'local')
      console.error(`Opening ${config.databaseUrl ? 'PostgreSQL' : config.dataDir}…`);
    const { startServer } = await import('../../server');
    const { startScheduler } = await import('../../platform/scheduler');
    const { checkMailServer } = await import('../../platform/mailer');

    const { ctx, port } = await startServer(config);
    startScheduler(ctx);
    // Mail waits in its queue, so a mail server that is away does not keep this one from starting.
    checkMailServer(config).catch((err: unknown) => ctx.log.error({ err }, 'SMTP_URL does not work'));

    // npm passes on a Ctrl-C that this process has had already, so a second signal must not cut the first short.
    const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    console.log(`Student Career is running in ${config.mode} mode. Open ${config.publicUrl}/app/`);
    ctx.log.info({ port }, 'Serving');
    await stopped;
    ctx.log.info('Draining');
    setTimeout(() => process.exit(1), LONGEST_STOP_MS).unref();
    await ctx.close();
  });
