import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from './endpoint';
import { choice, integer, text } from './fields';
import { formatsOf, UPLOAD_KINDS } from './media-formats';
import type { UploadKind } from './media-formats';

export const MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_SIDE = 1600;
export const MAX_VIDEO_SECONDS = 180;
export const MAX_CLIP_SECONDS = 60;
export const MAX_UPLOAD_BYTES: Record<UploadKind, number> = {
  image: 20 * MEGABYTE,
  document: 10 * MEGABYTE,
  file: 25 * MEGABYTE,
  video: 100 * MEGABYTE,
};

export const DOCUMENT_MIME_TYPES = formatsOf('document').map(({ mimeType }) => mimeType);
export const FILE_MIME_TYPES = formatsOf('file').map(({ mimeType }) => mimeType);

export const mediaSchema = object({
  /** A path on this server, such as /media/ID. */
  url: text,
  /** A video of at most 60 seconds is a clip. A PDF, DOCX or ODT of at most 10 MB is a document, and any other a file. */
  type: choice(['image', 'video', 'clip', 'document', 'file']),
  name: text,
  bytes: integer,
  width: integer.nullable(),
  height: integer.nullable(),
  durationSec: integer.nullable(),
});

export type Media = InferType<typeof mediaSchema>;

export const uploadMedia = endpoint({
  method: 'POST',
  path: '/media',
  summary: 'Upload one file as multipart/form-data. It is private until it is sent or published',
  /** With `kind`, a file of another kind is refused. */
  query: object({ kind: choice(UPLOAD_KINDS).optional() }),
  response: mediaSchema,
});

export const readMedia = endpoint({
  method: 'GET',
  path: '/media/:id',
  summary: 'The bytes of a file. A private one needs the bearer token of a reader, or a pass',
  access: 'anyone',
  query: object({ pass: text.max(100).optional() }),
});

export const createMediaLink = endpoint({
  method: 'POST',
  path: '/media/:id/link',
  summary: 'An address at which a browser can open a private file for the next five minutes',
  response: object({ url: text }),
});
