import type { FastifyInstance } from 'fastify';

import { buildApp } from './app';
import { FEATURES } from './features';
import type { Config } from './platform/config';
import { inTransaction } from './platform/context';
import type { Context } from './platform/context';
import { listen } from './platform/http/listen';
import { fileStore } from './platform/media/files/keep';
import { openContext } from './platform/open-context';
import type { ContextOptions, OpenContext } from './platform/open-context';

export interface Server {
  ctx: OpenContext;
  app: FastifyInstance;
  port: number;
}

const seedIfEmpty = (root: Context): Promise<void> =>
  inTransaction(root, async (ctx) => {
    // Two processes that start together seed once.
    await ctx.db.selectFrom('installation').select('mode').forUpdate().execute();
    for (const table of ['users', 'organisations'] as const) {
      if (await ctx.db.selectFrom(table).select('id').limit(1).executeTakeFirst()) return;
    }
    for (const feature of ctx.features) await feature.samples?.(ctx);
  });

const DRAIN_MS = 20_000;
const IDLE_CHECK_MS = 50;

/** Takes no new connections, and lets the requests under way finish. */
const drain = async (app: FastifyInstance): Promise<void> => {
  // A kept-alive connection that was busy at the start would otherwise stay open until it timed out.
  const idle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const overdue = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(overdue);
};

/** Opens the data and listens. `ctx.close()` stops it all. */
export const startServer = async (
  config: Config,
  parts: Pick<ContextOptions, 'now' | 'mailer'> = {},
): Promise<Server> => {
  const ctx = await openContext(config, { ...parts, features: FEATURES, role: 'server' });
  try {
    await fileStore(ctx).check();
    if (config.sampleData) await seedIfEmpty(ctx);
    const app = await buildApp(ctx);
    ctx.onClose(() => drain(app));
    const port = await listen(app, config, 'PORT');
    // With PORT=0 the address is known only now.
    config.publicUrl = config.publicUrl.replace(/:0$/, `:${port}`);
    return { ctx, app, port };
  } catch (error) {
    await ctx.close();
    throw error;
  }
};
