import Fastify from 'fastify';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Context } from '../../platform/context';
import { listen } from '../../platform/http/listen';

const SECONDS_BUCKETS = [0.005, 0.025, 0.1, 0.25, 1, 5, 15];

const countWaitingMail = async ({ db }: Context): Promise<number> => {
  const { count } = await db
    .selectFrom('outgoingMail')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
};

const measure = (app: FastifyInstance, ctx: Context): Registry => {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const gauge = (name: string, help: string, read: () => number | Promise<number>): void => {
    const collect = async (): Promise<void> => metric.set(await read());
    const metric: Gauge = new Gauge({ name, help, registers: [register], collect });
  };
  gauge('chat_sockets_open', 'Sockets open on this process', () => app.websocketServer.clients.size);
  // The other figures matter most when the database is away, so this one must not fail the scrape.
  gauge('mail_waiting', 'Mails queued by all processes', () => countWaitingMail(ctx).catch(() => NaN));

  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS_BUCKETS,
    registers: [register],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
    // The route's pattern, never its path: labels must be few, and hold no ids.
    durations.observe({ method, route: routeOptions.url ?? 'none', status }, elapsedTime / 1000);
    done();
  });
  return register;
};

/** Serves Prometheus metrics on a port of their own, so that no proxy in front of the app can expose them. */
export const serveMetrics = async (app: FastifyInstance, ctx: Context): Promise<void> => {
  if (!ctx.config.metrics) return;
  const register = measure(app, ctx);
  const server = Fastify({ forceCloseConnections: true });
  server.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  ctx.onClose(() => server.close());
  ctx.log.info({ port: await listen(server, ctx.config.metrics, 'METRICS_PORT') }, 'Serving metrics');
};
