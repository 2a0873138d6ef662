import type { Endpoint } from '@student-career/contract/platform/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Account } from '../../people/accounts/tables';
import { findSessionAccount } from '../../people/auth/sessions';
import { isPrivateLocal, LOOPBACK_HOSTS } from '../config';
import type { Config } from '../config';
import type { Context } from '../context';
import { createRateLimit, secondsLeftInMinute } from '../rate-limit';
import { Refusal } from '../refusal';
import { trafficOf } from '../traffic';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    user: Account | null;
  }
}

/** A whole campus may sign in from behind one address. */
const ADDRESS_ALLOWANCE_FACTOR = 10;

export const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Local mode hands out sign-in tokens, so no other site may reach it through the user's browser. */
const refuseOtherSites = (config: Config, { hostname, host, headers: { origin } }: FastifyRequest): void => {
  const foreignHost = isPrivateLocal(config) && !LOOPBACK_HOSTS.has(hostname);
  const foreignOrigin = origin !== undefined && origin !== `http://${host}` && origin !== config.publicUrl;
  if (foreignHost || foreignOrigin)
    throw new Refusal('FORBIDDEN', 'Local mode answers only its own address.');
};

const refuseWithoutAccess = ({ user, is404, routeOptions }: FastifyRequest): void => {
  const { access } = routeOptions.config;
  if (is404 || access === 'anyone') return;
  if (!user) throw new Refusal('UNAUTHENTICATED', 'Please sign in.');
  if (access === 'moderator' && user.role !== 'moderator')
    throw new Refusal('FORBIDDEN', 'This is for moderators.');
};

/** What every request passes first. A route needs a signed-in account unless it says otherwise. */
export const guardRequests = (app: FastifyInstance, ctx: Context): void => {
  const { config } = ctx;
  const perMinute = config.requestsPerMinute;
  const why = 'Too many requests.';
  const countForAccount = createRateLimit(ctx, { name: 'account', perMinute, why });
  const countForAddress = createRateLimit(ctx, {
    name: 'address',
    perMinute: perMinute * ADDRESS_ALLOWANCE_FACTOR,
    why,
  });

  app.decorateRequest('user', null);
  app.addHook('onRequest', async (request, reply) => {
    if (config.mode === 'local') refuseOtherSites(config, request);
    const token = bearerToken(request);
    request.user = token ? await findSessionAccount(ctx, token) : null;
    if (request.user) trafficOf(ctx).actions++;

    try {
      if (request.user) countForAccount(request.user.id);
      else countForAddress(request.ip);
    } catch (refusal) {
      void reply.header('retry-after', secondsLeftInMinute(ctx));
      throw refusal;
    }
    refuseWithoutAccess(request);
  });
};
