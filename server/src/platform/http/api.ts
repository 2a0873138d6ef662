import type {
  BodyOf,
  Endpoint,
  ParamsOf,
  QueryOf,
  ResponseOf,
} from '@student-career/contract/platform/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Account } from '../../people/accounts/tables';
import { inTransaction } from '../context';
import type { Context } from '../context';
import { createRateLimit } from '../rate-limit';
import { oncePerKey } from './idempotency';
import { checkParams, parseInput, queryParser } from './input';
import { createKeyedQueue } from './keyed-queue';
import { describeEndpoint } from './openapi';

/** An account may make one export for each this many of the requests that it is allowed. */
const REQUESTS_PER_EXPORT = 120;

export interface Call<E extends Endpoint> {
  /** For a write, this is inside the request's transaction. */
  ctx: Context;
  user: E['access'] extends 'anyone' ? Account | null : Account;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Handler<E extends Endpoint, Prepared = undefined> = (
  call: Call<E> & { prepared: Prepared },
) => Promise<ResponseOf<E>> | ResponseOf<E>;

export interface RouteOptions<E extends Endpoint, Prepared> {
  /**
   * A write normally runs in one transaction and honours `Idempotency-Key`. Turn that off for one that
   * waits on anything but the database, or that must keep a change although it refuses.
   */
  transaction?: boolean;
  /** Slow work, such as a worker's task, that runs before the transaction opens. The handler gets its result. */
  prepare?: (call: Call<E>) => Promise<Prepared>;
  /** It reads a whole list, where others read a page, and so has a much lower rate limit. */
  isExport?: boolean;
}

export interface Api {
  /** For what an endpoint cannot describe, such as a socket. Sign-in is required there too. */
  app: FastifyInstance;
  ctx: Context;
  handle: <E extends Endpoint, Prepared = undefined>(
    endpoint: E,
    handler: Handler<E, Prepared>,
    options?: RouteOptions<E, Prepared>,
  ) => void;
}

export const createApi = (app: FastifyInstance, root: Context): Api => {
  const inOrder = createKeyedQueue();
  const countExport = createRateLimit(root, {
    name: 'export',
    perMinute: Math.ceil(root.config.requestsPerMinute / REQUESTS_PER_EXPORT),
    why: 'Too many exports.',
  });

  const handle: Api['handle'] = (
    endpoint,
    handler,
    { transaction = endpoint.method !== 'GET', prepare, isExport } = {},
  ) => {
    const parseQuery = endpoint.query && queryParser(endpoint.query);
    const isPlainRead = endpoint.method === 'GET' && endpoint.response && !isExport;
    // On the embedded database writes cannot overlap anyway, and everybody would wait for the whole flood.
    const isQueued = isPlainRead || (transaction && !root.config.databaseUrl);
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { access: endpoint.access, describe: () => describeEndpoint(endpoint) },
      handler: async (request, reply) => {
        if (isExport && request.user) countExport(request.user.id);
        const input = {
          user: request.user,
          params: checkParams(request.params as Record<string, string>),
          query: parseQuery?.(request.query as object),
          body: parseInput<unknown>(endpoint.body, request.body),
          request,
          reply,
        } as Omit<Call<typeof endpoint>, 'ctx'>;
        const call = { ...input, prepared: (prepare && (await prepare({ ...input, ctx: root }))) as never };

        const run = (): unknown =>
          transaction
            ? inTransaction(root, (ctx) => oncePerKey(ctx, request, () => handler({ ...call, ctx })))
            : handler({ ...call, ctx: root });
        // An account's requests to one route run one at a time, so a flood of them cannot fill the database's queue.
        const answer = await (isQueued && request.user
          ? inOrder(request.user.id + endpoint.path, run)
          : run());
        // A handler that sends a file has answered by itself.
        if (reply.sent) return reply;
        return endpoint.response ? answer : reply.code(204).send();
      },
    });
  };
  return { app, ctx: root, handle };
};
