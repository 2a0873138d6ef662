import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Selectable } from 'kysely';
import parseRange from 'range-parser';

import type { Context } from '../context';
import type { Tables } from '../database/tables';
import { notFound } from '../refusal';
import { fileStore } from './files/keep';
import { safeName } from './format';

const UNSATISFIABLE = -1;
const DOWNLOADED = ['document', 'file'];

/** Whatever a file holds, a browser must not run it as one of our pages. */
const INERT = {
  'content-security-policy': "sandbox; default-src 'none'",
  'x-content-type-options': 'nosniff',
};

/** Answers with a stored file, or with the one range of it that a video player asks for. */
export const sendMedia = async (
  ctx: Context,
  reply: FastifyReply,
  file: Selectable<Tables['media']>,
): Promise<unknown> => {
  const asked = reply.request.headers;
  // A file never changes, so its id is its version.
  const etag = `"${file.id}"`;
  const caching = { etag, 'cache-control': file.isPublic ? 'private, max-age=86400' : 'private, no-cache' };
  if (asked['if-none-match'] === etag) return reply.code(304).headers(caching).send();

  const ranges = asked.range?.startsWith('bytes=') ? parseRange(file.bytes, asked.range) : [];
  if (ranges === UNSATISFIABLE) {
    return reply
      .code(416)
      .header('content-range', `bytes */${file.bytes}`)
      .send({ code: 'INVALID_INPUT', message: 'That range lies outside the file.' });
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const content = await fileStore(ctx).read(file.id, range);
  if (!content) throw notFound('file')();

  if (range) void reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.bytes}`);
  return reply
    .type(file.mimeType)
    .headers({
      ...INERT,
      ...caching,
      'accept-ranges': 'bytes',
      'content-length': range ? range.end - range.start + 1 : file.bytes,
      ...(DOWNLOADED.includes(file.type) && { 'content-disposition': contentDisposition(safeName(file)) }),
    })
    .send(content);
};
