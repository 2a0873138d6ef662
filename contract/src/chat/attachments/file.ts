import { object } from 'yup';
import type { InferType } from 'yup';

import { choice, flag, integer, text } from '../../platform/fields';
import type { Media } from '../../platform/media';
import type { AttachmentRules } from './rules';

const requestSchema = object({ kind: choice(['file']), url: text.max(200) });
const schema = requestSchema.shape({
  name: text,
  /** In bytes. */
  size: integer,
  isVideo: flag,
  durationSec: integer.nullable(),
});

export type FileAttachment = InferType<typeof schema>;

export const attachFile = ({ url, name, bytes, type, durationSec }: Media): FileAttachment => ({
  kind: 'file',
  url,
  name,
  size: bytes,
  isVideo: type === 'video' || type === 'clip',
  durationSec,
});

export const file: AttachmentRules<FileAttachment, InferType<typeof requestSchema>> = {
  schema,
  requestSchema,
  maxPerMessage: 1,
  toRequest: ({ kind, url }) => ({ kind, url }),
  preview: ({ name, isVideo }) => (isVideo ? 'Video' : name),
  texts: ({ name }) => [name],
};
