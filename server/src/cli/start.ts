import { Command } from 'commander';

import { readConfig } from '../platform/config';

export const startCommand = new Command('start')
  .description('serve the API and the web app')
  .option('--phone', 'open local mode to your network; signing in then needs the code printed here')
  .action(async (options: { phone?: boolean }) => {
    const config = readConfig(process.env, options);
    console.error(`Opening ${config.databaseUrl ? 'PostgreSQL' : config.dataDir}…`);
    const { startServer } = await import('../server');
    const { startScheduler } = await import('../platform/scheduler');

    const { ctx } = await startServer(config);
    const scheduling = startScheduler(ctx).catch((err: unknown) =>
      ctx.log.error({ err }, 'Jobs will not run'),
    );

    // npm passes on a Ctrl-C that this process has had already, so a second signal must not cut the first short.
    const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    console.log(`Student Career is running in ${config.mode} mode. Open ${config.publicUrl}/app/`);
    await stopped;
    await scheduling;
    await ctx.close();
  });
