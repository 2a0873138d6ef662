import { resolve } from 'node:path';

import { readStoreSettings } from './app-stores/settings';
import type { StoreSettings } from './app-stores/settings';
import { Refusal } from './refusal';
import { readSettings, requireSettings } from './settings';
import type { Settings } from './settings';

export type Mode = 'local' | 'production';

export interface S3Settings {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  mode: Mode;
  /** Local mode, opened to the network for a phone. */
  phone: boolean;
  host: string;
  port: number;
  /** Where people reach the server, for links in mail. */
  publicUrl: string;
  dataDir: string;
  databaseUrl: string | undefined;
  /** Where uploads are kept, if not in the data folder. */
  s3: S3Settings | undefined;
  sampleData: boolean;
  smtpUrl: string | undefined;
  mailFrom: string;
  apple: { audiences: string[]; keysUrl: string };
  stores: StoreSettings;
  operator: { email: string | null; termsUrl: string | null; privacyUrl: string | null };
  requestsPerMinute: number;
  /** The proxies whose `X-Forwarded-For` is believed, as Fastify takes them. */
  trustProxy: string | false;
  metrics: { host: string; port: number } | undefined;
  logLevel: string;
}

export const LOOPBACK_HOSTS: ReadonlySet<string> = new Set(['localhost', '127.0.0.1', '::1', '[::1]']);

const S3_NAMES = ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const readS3 = (settings: Settings): S3Settings | undefined => {
  if (!S3_NAMES.some((name) => settings[name])) return undefined;
  const given = requireSettings(settings, 'An S3 store', [...S3_NAMES]);
  return {
    bucketUrl: given.S3_BUCKET_URL.replace(/\/$/, ''),
    region: settings.S3_REGION,
    accessKeyId: given.S3_ACCESS_KEY_ID,
    secretAccessKey: given.S3_SECRET_ACCESS_KEY,
  };
};

export const readConfig = (env: NodeJS.ProcessEnv, { phone = false } = {}): Config => {
  const settings = readSettings(env);
  const exposed = settings.PUBLIC_URL !== undefined || !LOOPBACK_HOSTS.has(settings.HOST);
  const mode = settings.MODE ?? (exposed && !phone ? 'production' : 'local');
  if (mode === 'production' && phone) throw new Refusal('INVALID_INPUT', '--phone is for local mode only.');
  if (mode === 'production') requireSettings(settings, 'Production', ['PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM']);

  return {
    mode,
    // Whoever else can reach a local server must not be handed sign-in tokens.
    phone: mode === 'local' && (phone || exposed),
    host: phone ? '0.0.0.0' : settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL?.replace(/\/$/, '') ?? `http://localhost:${settings.PORT}`,
    dataDir: resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    s3: readS3(settings),
    sampleData: mode === 'local' && settings.SAMPLE_DATA,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM ?? 'Student Career <no-reply@localhost>',
    apple: {
      audiences: settings.APPLE_CLIENT_IDS.split(/[\s,]+/).filter(Boolean),
      keysUrl: settings.APPLE_KEYS_URL,
    },
    stores: readStoreSettings(env),
    operator: {
      email: settings.OPERATOR_EMAIL,
      termsUrl: settings.TERMS_URL,
      privacyUrl: settings.PRIVACY_URL,
    },
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustProxy: mode === 'production' && (settings.TRUST_PROXY ?? 'loopback'),
    metrics:
      settings.METRICS_PORT === undefined
        ? undefined
        : { host: settings.METRICS_HOST, port: settings.METRICS_PORT },
    logLevel: settings.LOG_LEVEL ?? (mode === 'local' ? 'warn' : 'info'),
  };
};

/** True where only this computer can reach the server, so a route may hand out a sign-in token. */
export const isPrivateLocal = (config: Config): boolean => config.mode === 'local' && !config.phone;
