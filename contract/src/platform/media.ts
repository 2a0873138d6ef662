import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from './endpoint';
import { choice, integer, text } from './fields';

const MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_SIDE = 1600;
export const MAX_VIDEO_SECONDS = 180;
export const MAX_CLIP_SECONDS = 60;
export const MAX_UPLOAD_BYTES = {
  image: 20 * MEGABYTE,
  document: 10 * MEGABYTE,
  video: 100 * MEGABYTE,
} as const;

export const DOCUMENT_MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.oasis.opendocument.text',
];

export const mediaSchema = object({
  /** A path on this server, such as /media/ID. */
  url: text,
  /** A video of at most 60 seconds is a clip. */
  type: choice(['image', 'video', 'clip', 'document']),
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
