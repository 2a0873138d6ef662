import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { exportJWK, generateKeyPair } from 'jose';

/** Publishes a new key on loopback, as Apple does its own. `env` makes a server trust it. */
export const serveAppleKeys = async () => {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const published = { keys: [{ ...(await exportJWK(publicKey)), kid: 'current', alg: 'RS256' }] };
  const server = createServer((_request, response) => response.end(JSON.stringify(published)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const env = {
    APPLE_CLIENT_IDS: 'org.example.app',
    APPLE_KEYS_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/keys`,
  };
  return { env, privateKey, close: () => void server.close() };
};
