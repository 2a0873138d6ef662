import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import Fastify, { LogController } from 'fastify';
import type { FastifyBaseLogger, FastifyInstance, FastifyRequest } from 'fastify';

import { serveMetrics } from './operations/monitoring/metrics';
import type { Context } from './platform/context';
import { createApi } from './platform/http/api';
import { sendError } from './platform/http/errors';
import { guardRequests } from './platform/http/guards';
import { serveOpenApi } from './platform/http/openapi';
import { serveWebApp } from './platform/http/web-app';
import { Refusal } from './platform/refusal';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_FRAME_BYTES = 64 * 1024;
/** The close code that tells a socket's client to come back. */
const SERVICE_RESTART = 1012;

/** The query is left out, because sign-in links and sockets carry tokens in theirs. */
const describeRequest = ({ method, url, ip }: FastifyRequest): object => ({
  method,
  path: url.split('?')[0],
  ip,
});

/** One line a request. Health checks that pass would drown the rest. */
const logRequests = (app: FastifyInstance): void =>
  void app.addHook('onResponse', (req, { statusCode: status, elapsedTime }, done) => {
    const level = req.url === '/health' && status === 200 ? 'debug' : 'info';
    req.log[level]({ req, status, ms: Math.round(elapsedTime), userId: req.user?.id }, 'Answered');
    done();
  });

/** Clients often name JSON as the type of a request that has no body. */
const allowEmptyJsonBodies = (app: FastifyInstance): void => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null),
  );
};

/** Puts the HTTP server together. Listening is left to the caller. */
export const buildApp = async (ctx: Context): Promise<FastifyInstance> => {
  const loggerInstance: FastifyBaseLogger = ctx.log.child({}, { serializers: { req: describeRequest } });
  const app = Fastify({
    loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
    trustProxy: ctx.config.trustProxy,
    // A request that is already on its way when draining starts is served like any other.
    return503OnClosing: false,
    logController: new LogController({ disableRequestLogging: true }),
  });
  logRequests(app);
  allowEmptyJsonBodies(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('NOT_FOUND', 'There is no such route.');
  });

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    errorHandler: (err: NodeJS.ErrnoException, socket, request) => {
      // With these codes `ws` refuses what a client sent, such as a frame that is too long.
      request.log[err.code?.startsWith('WS_ERR_') ? 'info' : 'error']({ err }, 'A socket was closed');
      socket.terminate();
    },
    preClose: () => {
      for (const socket of app.websocketServer.clients) socket.close(SERVICE_RESTART);
    },
  });
  await serveMetrics(app, ctx);
  await app.register(multipart);
  guardRequests(app, ctx);
  await serveOpenApi(app);
  await app.register(serveWebApp);

  const api = createApi(app, ctx);
  for (const feature of ctx.features) await feature.routes?.(api);
  return app;
};
