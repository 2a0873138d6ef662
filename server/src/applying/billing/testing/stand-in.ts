import { generateKeyPairSync } from 'node:crypto';
import type { KeyObject } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Fastify from 'fastify';
import { exportJWK, jwtVerify, SignJWT } from 'jose';
import { afterAll } from 'vitest';

import { createSigners } from './certificates';

export const APP = 'org.example.app';
export const APPLE = 'https://appleid.apple.com';

type Fields = Record<string, string>;

const pem = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' }).toString();

/** Apple's and Google's servers as their documents describe them, on loopback, with keys made for the run. */
export const startStandIn = async (now: () => Date) => {
  const folder = mkdtempSync(join(tmpdir(), 'student-career-stores-'));
  const signers = createSigners(folder);
  const ec = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rsa = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const state = {
    down: false,
    appStore: new Map<string, { status: number; transaction: object; renewal: object }>(),
    play: new Map<string, object>(),
    revoked: [] as string[],
  };
  const identityToken = (claims: object) =>
    new SignJWT({ iss: APPLE, aud: APP, exp: now().getTime() / 1000 + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(rsa.privateKey);
  const check = async (token = '', key: KeyObject, issuer: string, audience: string) =>
    (await jwtVerify(token.replace('Bearer ', ''), key, { issuer, audience, currentDate: now() })).payload;

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body as string))),
  );
  app.addHook('onRequest', async ({ url, headers }, reply) => {
    if (state.down) return reply.code(503).send();
    if (url.startsWith('/androidpublisher') && headers.authorization !== 'Bearer access')
      return reply.code(401).send();
  });

  app.get<{ Params: Fields }>('/inApps/v1/subscriptions/:id', async ({ params, headers }, reply) => {
    const { bid } = await check(headers.authorization, ec.publicKey, 'issuer', 'appstoreconnect-v1');
    const found = state.appStore.get(params.id!);
    if (!found || bid !== APP) return reply.code(404).send();
    const latest = {
      originalTransactionId: params.id,
      status: found.status,
      signedTransactionInfo: await signers.apple(found.transaction),
      signedRenewalInfo: await signers.apple(found.renewal),
    };
    return { data: [{ lastTransactions: [latest] }] };
  });

  const purchases = `/androidpublisher/v3/applications/${APP}/purchases`;
  app.post<{ Body: Fields }>('/token', async ({ body }) => {
    await check(body.assertion, rsa.publicKey, 'service@example.org', `${url}/token`);
    return { access_token: 'access', expires_in: 3599 };
  });
  app.get<{ Params: Fields }>(
    `${purchases}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => state.play.get(params.token!) ?? reply.code(400).send(),
  );
  app.post<{ Params: Fields }>(`${purchases}/subscriptions/premium/tokens/:call`, async ({ params }) => {
    const token = params.call!.replace(/:acknowledge$/, '');
    Object.assign(state.play.get(token)!, { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });
    return {};
  });

  app.get('/auth/keys', async () => ({ keys: [await exportJWK(rsa.publicKey)] }));
  app.post<{ Body: Fields }>('/auth/token', async ({ body }) => {
    await check(body.client_secret, ec.publicKey, 'team', APPLE);
    return { refresh_token: `refresh-${body.code}`, id_token: await identityToken({ sub: body.code }) };
  });
  app.post<{ Body: Fields }>('/auth/revoke', async ({ body }) => {
    const { sub } = await check(body.client_secret, ec.publicKey, 'team', APPLE);
    if (sub === APP && body.client_id === APP) state.revoked.push(body.token!);
    return '';
  });

  const url: string = await app.listen({ host: '127.0.0.1', port: 0 });
  afterAll(async () => {
    await app.close();
    rmSync(folder, { recursive: true });
  });

  const account = {
    client_email: 'service@example.org',
    private_key: pem(rsa.privateKey),
    token_uri: `${url}/token`,
  };
  writeFileSync(join(folder, 'play.json'), JSON.stringify(account));
  writeFileSync(join(folder, 'apple.p8'), pem(ec.privateKey));
  const env = {
    STORE_PRODUCT_ID: 'premium',
    APP_STORE_KEY_FILE: join(folder, 'apple.p8'),
    APP_STORE_KEY_ID: 'key',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_BUNDLE_ID: APP,
    APP_STORE_ROOT_FILE: join(folder, 'root.pem'),
    APP_STORE_URL: url,
    APP_STORE_SANDBOX_URL: url,
    PLAY_KEY_FILE: join(folder, 'play.json'),
    PLAY_PACKAGE_NAME: APP,
    PLAY_URL: url,
    APPLE_CLIENT_IDS: APP,
    APPLE_KEYS_URL: `${url}/auth/keys`,
    APPLE_KEY_FILE: join(folder, 'apple.p8'),
    APPLE_KEY_ID: 'key',
    APPLE_TEAM_ID: 'team',
    APPLE_ID_URL: url,
  };
  return Object.assign(state, { env, url, signers, identityToken });
};
