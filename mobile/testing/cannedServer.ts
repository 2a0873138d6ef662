import type { Endpoint, ResponseOf } from '@student-career/contract/platform/endpoint';
import { ERROR_STATUS } from '@student-career/contract/platform/errors';
import type { ErrorCode } from '@student-career/contract/platform/errors';
import { AxiosError } from 'axios';

import { completeAnswer } from '@/testing/completeAnswer';
import { client } from '@/utils/network/http';

interface Call {
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Answers that fail, for use as `answer(endpoint, refuse('DAILY_LIMIT', '…'))`. */
export const refuse = (code: ErrorCode, message: string) => (): never => {
  throw new Refusal(code, message);
};
export const unreachable = (): never => {
  throw new AxiosError('Network Error', 'ERR_NETWORK');
};

// Thrown during a request, a fault would only look to the app like a lost connection.
const faults = new Set<string>();
afterEach(() => {
  const found = [...faults];
  faults.clear();
  if (found.length > 0) throw new Error(`Canned answers break the contract:\n${found.join('\n')}`);
});

const routes: { endpoint: Endpoint; pattern: RegExp; handler: jest.Mock }[] = [];

/**
 * Cans an endpoint's answer; the latest for an endpoint wins. The mock that it returns records each Call.
 * The app gets exactly the contract's fields, blank where left out. A value that it forbids fails the test.
 */
export const answer = <E extends Endpoint>(
  endpoint: E,
  reply?: ResponseOf<E> | ((call: Call) => ResponseOf<E> | Promise<ResponseOf<E>>),
): jest.Mock<unknown, [Call]> => {
  const handler = jest.fn(typeof reply === 'function' ? reply : () => reply);
  const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  routes.unshift({ endpoint, pattern, handler });
  return handler;
};

export const forgetAnswers = () => void routes.splice(0);

/** A list's only page. */
export const pageWith = <Item>(...items: Item[]) => ({ items, nextCursor: null });

client.defaults.adapter = async (config) => {
  const { url = '', method = '', params: query = {}, data, headers } = config;
  const matches = routes.filter(
    (route) => route.endpoint.method === method.toUpperCase() && route.pattern.test(url),
  );
  // As on the server, /things/recent wins over /things/:id.
  const route = matches.find(({ pattern }) => !pattern.exec(url).groups) ?? matches[0];
  const respond = (status: number, body: unknown) => ({
    status,
    data: body,
    statusText: '',
    headers: {},
    config,
  });
  if (!route) return respond(404, { code: 'NOT_FOUND', message: `No canned answer for ${method} ${url}` });

  try {
    const params = { ...route.pattern.exec(url).groups };
    const canned = await route.handler({ params, query, body: data && JSON.parse(data), headers });
    const { body, problems } = completeAnswer(route.endpoint, canned);
    for (const problem of problems) faults.add(`${route.endpoint.method} ${route.endpoint.path}: ${problem}`);
    return respond(body === undefined ? 204 : 200, body);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return respond(ERROR_STATUS[error.code], { code: error.code, message: error.message });
  }
};
