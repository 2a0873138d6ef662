import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { buildApp } from './app';
import { FEATURES } from './features';
import type { Config } from './platform/config';
import { inTransaction } from './platform/context';
import type { Context } from './platform/context';
import { openContext } from './platform/open-context';
import type { ContextOptions, OpenContext } from './platform/open-context';
import { Refusal } from './platform/refusal';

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

const listen = async (app: FastifyInstance, { host, port }: Config): Promise<number> => {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Refusal('CONFLICT', `Port ${port} is in use. Set PORT to another one.`);
  });
  return (app.server.address() as AddressInfo).port;
};

/** Opens the data and listens. `ctx.close()` stops it all. */
export const startServer = async (
  config: Config,
  parts: Pick<ContextOptions, 'now' | 'mailer'> = {},
): Promise<Server> => {
  const ctx = await openContext(config, { ...parts, features: FEATURES, role: 'server' });
  try {
    if (config.sampleData) await seedIfEmpty(ctx);
    const app = await buildApp(ctx);
    ctx.onClose(() => app.close());
    const port = await listen(app, config);
    // With PORT=0 the address is known only now.
    config.publicUrl = config.publicUrl.replace(/:0$/, `:${port}`);
    return { ctx, app, port };
  } catch (error) {
    await ctx.close();
    throw error;
  }
};
