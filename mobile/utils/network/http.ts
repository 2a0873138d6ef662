import { fillPath } from '@student-career/contract/platform/endpoint';
import type { Endpoint, InputOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import { errorSchema } from '@student-career/contract/platform/errors';
import axios, { isAxiosError } from 'axios';
import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';

import { setOnline } from '@/stores/connection';
import { currentSession, endSession } from '@/stores/session';
import { ApiError, isRetryable, OFFLINE_MESSAGE } from '@/utils/network/errors';
import { SERVER_URL } from '@/utils/network/serverUrl';
import { onAccountChange } from '@/utils/storage/accountStorage';

const TIMEOUT_MS = 15_000;

export interface Answer {
  status: number;
  data: unknown;
}

export interface LooseInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** The input may be left out where the endpoint needs nothing. */
type InputArgs<E extends Endpoint> = object extends InputOf<E> ? [input?: InputOf<E>] : [input: InputOf<E>];

export const client = axios.create({
  baseURL: SERVER_URL,
  paramsSerializer: { indexes: null },
  validateStatus: null,
  // The app has no cookies, and each request would wait for the browser to look one up.
  withXSRFToken: false,
});

export const bearerHeader = (): Record<string, string> => {
  const session = currentSession();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
};

/** Timed here, since Android reports its own time-out as a lost network. */
const sendTimed = async (config: AxiosRequestConfig): Promise<Answer> => {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    return await client.request({ ...config, signal: timeout.signal });
  } catch (error) {
    throw timeout.signal.aborted ? new ApiError('TIMEOUT', 'The server took too long to answer') : error;
  } finally {
    clearTimeout(timer);
  }
};

/** Fails when the server cannot be reached. */
export const pingServer = (): Promise<Answer> => sendTimed({ url: '/health' });

/** Only a lost network means offline, which closes the chat socket and later fetches every read again. */
const explainFailure = (cause: unknown): never => {
  if (cause instanceof ApiError) throw cause;
  if (!isAxiosError(cause) || cause.code !== 'ERR_NETWORK')
    throw new ApiError('INTERNAL', 'Something went wrong. Try again.');
  setOnline(false);
  throw new ApiError('OFFLINE', OFFLINE_MESSAGE);
};

/** Runs one exchange with the server, and turns every way in which it can fail into an ApiError. */
export const exchange = async (send: () => Promise<Answer>): Promise<unknown> => {
  const token = currentSession()?.token;
  const { status, data } = await send().catch(explainFailure);
  // A late answer must neither show under the next account nor sign it out.
  if (token && token !== currentSession()?.token)
    throw new ApiError('UNAUTHENTICATED', 'You were signed out');
  if (status < 300) return status === 204 ? undefined : data;
  if (status === 401) await endSession();
  throw errorSchema.required().isValidSync(data, { strict: true })
    ? new ApiError(data.code, data.message)
    : new ApiError('UNAVAILABLE', 'The server is not answering. Try again in a moment.');
};

/**
 * The last unanswered POST to each address. Repeating it uses the same key, so Retry never pays or posts twice.
 * A different request to that address shows that the user has moved on. For drafts, see `requestOnce`.
 */
const unanswered = new Map<string, { input: string; key: string }>();
onAccountChange(() => unanswered.clear());

const withRetryKey = async (
  url: string,
  input: string,
  send: (key: string) => Promise<unknown>,
): Promise<unknown> => {
  const last = unanswered.get(url);
  const write = last?.input === input ? last : { input, key: randomUUID() };
  const forget = (): void => void (unanswered.get(url) === write && unanswered.delete(url));
  unanswered.set(url, write);
  try {
    const result = await send(write.key);
    forget();
    return result;
  } catch (error) {
    if (!isRetryable(error)) forget();
    throw error;
  }
};

export const requestLoosely = (
  { method, path }: Endpoint,
  input: LooseInput = {},
  idempotencyKey?: string,
): Promise<unknown> => {
  const url = fillPath(path, input.params);
  const send = (key?: string): Promise<unknown> =>
    exchange(() =>
      sendTimed({
        method,
        url,
        params: input.query,
        data: input.body,
        // Without a body, axios would still announce a form on phones.
        headers: {
          ...bearerHeader(),
          ...(key && { 'Idempotency-Key': key }),
          'Content-Type': input.body ? 'application/json' : false,
        },
      }),
    );
  return method === 'POST' && !idempotencyKey
    ? withRetryKey(url, JSON.stringify(input), send)
    : send(idempotencyKey);
};

export const request = <E extends Endpoint>(endpoint: E, ...[input]: InputArgs<E>): Promise<ResponseOf<E>> =>
  requestLoosely(endpoint, input) as Promise<ResponseOf<E>>;
