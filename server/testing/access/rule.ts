import { fillPath } from '@student-career/contract/platform/endpoint';
import type { Endpoint } from '@student-career/contract/platform/endpoint';

import type { Client } from '../client';
import { SIGNED_IN } from './cast';
import type { Actor } from './cast';

export interface Input {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: File;
}

/** One request, and who may make it. Everybody else is refused, and changes nothing. */
export interface Rule extends Input {
  endpoint: Endpoint;
  allowed: readonly Actor[];
  /** What the others get, where that is not 403 or 404. A 2xx must still change nothing. */
  otherwise?: number[];
}

export const rule = (endpoint: Endpoint, allowed: readonly Actor[], rest: Partial<Rule> = {}): Rule => ({
  endpoint,
  allowed,
  ...rest,
});

/** For routes that take no input and answer each account with its own data. */
export const forEveryAccount = (...endpoints: Endpoint[]) =>
  endpoints.map((endpoint) => rule(endpoint, SIGNED_IN));

export const on = (id: string, body?: unknown): Input => ({ params: { id }, body });

export const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;

const asForm = (file: File) => {
  const form = new FormData();
  form.append('file', file);
  return form;
};

/** Sends the input as it is, valid or not. */
export const attempt = async (
  client: Client,
  { method, path }: Endpoint,
  { params, query, body, file }: Input,
) => {
  const pairs = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => [name, typeof item === 'string' ? item : JSON.stringify(item)]),
  );
  const response = await client.fetch(`${fillPath(path, params)}?${new URLSearchParams(pairs)}`, {
    method,
    ...(file
      ? { body: asForm(file) }
      : { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
  });
  return { status: response.status, text: await response.text() };
};
