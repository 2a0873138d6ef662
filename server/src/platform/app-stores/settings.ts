import { createPrivateKey, X509Certificate } from 'node:crypto';
import type { KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { text } from '@student-career/contract/platform/fields';
import { object } from 'yup';

import { Refusal } from '../refusal';

export interface AppleKey {
  issuer: string;
  id: string;
  key: KeyObject;
}

export interface AppStoreSettings {
  bundleId: string;
  productId: string;
  signer: AppleKey;
  root: X509Certificate;
  url: string;
  sandboxUrl: string;
}

export interface PlaySettings {
  packageName: string;
  productId: string;
  account: { email: string; key: KeyObject; tokenUrl: string };
  url: string;
}

/** Each service is off, and is never called, until its key file is set. */
export interface StoreSettings {
  appStore?: AppStoreSettings;
  play?: PlaySettings;
  appleId?: { signer: AppleKey; url: string };
  /** Whether purchases that a store made without taking money count. */
  sandbox: boolean;
}

const serviceAccountSchema = object({ client_email: text, private_key: text, token_uri: text });

const readServiceAccount = (file: Buffer): PlaySettings['account'] => {
  const account = serviceAccountSchema.validateSync(JSON.parse(file.toString()));
  return {
    email: account.client_email,
    key: createPrivateKey(account.private_key),
    tokenUrl: account.token_uri,
  };
};

export const readStoreSettings = (env: NodeJS.ProcessEnv): StoreSettings => {
  const needed = (name: string): string => {
    if (!env[name]) throw new Refusal('INVALID_INPUT', `The store settings also need ${name}.`);
    return env[name];
  };
  const fromFile = <T>(name: string, read: (file: Buffer) => T): T => {
    const path = needed(name);
    try {
      return read(readFileSync(path));
    } catch {
      // A parser's own message could quote the key.
      throw new Refusal('INVALID_INPUT', `${name} does not name a readable file of the right kind.`);
    }
  };
  const appleKey = (prefix: string, issuer: string): AppleKey => ({
    issuer: needed(issuer),
    id: needed(`${prefix}_KEY_ID`),
    key: fromFile(`${prefix}_KEY_FILE`, createPrivateKey),
  });

  return {
    sandbox: env.STORE_SANDBOX === '1',
    ...(env.APP_STORE_KEY_FILE && {
      appStore: {
        bundleId: needed('APP_STORE_BUNDLE_ID'),
        productId: needed('STORE_PRODUCT_ID'),
        signer: appleKey('APP_STORE', 'APP_STORE_ISSUER_ID'),
        root: fromFile('APP_STORE_ROOT_FILE', (file) => new X509Certificate(file)),
        url: env.APP_STORE_URL || 'https://api.storekit.apple.com',
        sandboxUrl: env.APP_STORE_SANDBOX_URL || 'https://api.storekit-sandbox.apple.com',
      },
    }),
    ...(env.PLAY_KEY_FILE && {
      play: {
        packageName: needed('PLAY_PACKAGE_NAME'),
        productId: needed('STORE_PRODUCT_ID'),
        account: fromFile('PLAY_KEY_FILE', readServiceAccount),
        url: env.PLAY_URL || 'https://androidpublisher.googleapis.com',
      },
    }),
    ...(env.APPLE_KEY_FILE && {
      appleId: {
        signer: appleKey('APPLE', 'APPLE_TEAM_ID'),
        url: env.APPLE_ID_URL || 'https://appleid.apple.com',
      },
    }),
  };
};
