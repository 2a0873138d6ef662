import { deepStrictEqual } from 'node:assert';

import { fillPath } from '@student-career/contract/platform/endpoint';
import type { Endpoint, InputOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import type { ErrorBody } from '@student-career/contract/platform/errors';
import { mediaSchema } from '@student-career/contract/platform/media';
import type { Media } from '@student-career/contract/platform/media';

export class Refused extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    { code, message }: ErrorBody,
  ) {
    super(message);
    this.code = code;
  }
}

/** Calls the real server over HTTP as one person, or as nobody. */
export class Client {
  constructor(
    private readonly baseUrl: () => string,
    readonly token?: string,
  ) {}

  fetch(path: string, { headers, ...init }: RequestInit = {}): Promise<Response> {
    const authorization = this.token && { authorization: `Bearer ${this.token}` };
    return fetch(this.baseUrl() + path, { ...init, headers: { ...authorization, ...headers } });
  }

  /** Throws `Refused` for a refusal. An answer must be exactly what the contract says, with no field more. */
  async call<E extends Endpoint>(endpoint: E, input?: InputOf<E>, headers = {}): Promise<ResponseOf<E>> {
    const query = Object.entries(input?.query ?? {}).flatMap(([name, value]) =>
      [value ?? []].flat().map((item): [string, string] => [name, String(item)]),
    );
    const response = await this.fetch(
      `${fillPath(endpoint.path, input?.params)}?${new URLSearchParams(query)}`,
      {
        method: endpoint.method,
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(input?.body),
      },
    );
    return Client.read(response, endpoint.response) as ResponseOf<E>;
  }

  async upload(content: Uint8Array | string, name = 'file'): Promise<Media> {
    const body = new FormData();
    body.append('file', new Blob([content]), name);
    return (await Client.read(await this.fetch('/media', { method: 'POST', body }), mediaSchema)) as Media;
  }

  private static async read(response: Response, schema: Endpoint['response']): Promise<unknown> {
    if (!response.ok) throw new Refused(response.status, (await response.json()) as ErrorBody);
    if (!schema) return undefined;
    const answer: unknown = await response.json();
    schema.validateSync(answer, { strict: true });
    deepStrictEqual(answer, schema.cast(answer, { stripUnknown: true }));
    return answer;
  }
}
