import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';

import { AwsClient } from 'aws4fetch';

import type { S3Settings } from '../../config';
import { Refusal } from '../../refusal';
import type { FileStore } from './file-store';

const NOT_FOUND = 404;

/** aws4fetch only signs requests: it has no search for credentials, so it talks to the given address alone. */
export const s3Store = ({ bucketUrl, ...credentials }: S3Settings): FileStore => {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  const call = async (path: string, init: RequestInit, alsoAccepted?: number): Promise<Response> => {
    const unavailable = (why: unknown): Refusal =>
      Object.assign(new Refusal('UNAVAILABLE', 'Files cannot be reached right now. Please try again.'), {
        cause: why,
      });
    const response = await client.fetch(bucketUrl + path, { ...init, redirect: 'error' }).catch((error) => {
      throw unavailable(error);
    });
    if (response.ok && init.method === 'GET') return response;
    await response.body?.cancel();
    if (response.ok || response.status === alsoAccepted) return response;
    throw unavailable(new Error(`The store answered ${init.method} with ${response.status}`));
  };

  return {
    put: async (id, path) => void (await call(`/${id}`, { method: 'PUT', body: await openAsBlob(path) })),
    read: async (id, range) => {
      const headers = range && { range: `bytes=${range.start}-${range.end}` };
      const { ok, body } = await call(`/${id}`, { method: 'GET', headers }, NOT_FOUND);
      return ok && body ? Readable.fromWeb(body as ReadableStream) : null;
    },
    remove: async (id) => void (await call(`/${id}`, { method: 'DELETE' }, NOT_FOUND)),
    check: async () => {
      await call('', { method: 'HEAD' }).catch(({ cause }: { cause: Error }) => {
        throw new Refusal('UNAVAILABLE', `The bucket at S3_BUCKET_URL cannot be used: ${cause.message}.`);
      });
    },
  };
};
