import { object } from 'yup';
import type { InferType } from 'yup';

import { choice, integer, text } from '../../platform/fields';
import type { AttachmentRules } from './rules';

export const MAX_ALBUM_SIZE = 10;

const requestSchema = object({ kind: choice(['image']), url: text.max(200) });
const schema = requestSchema.shape({ width: integer.nullable(), height: integer.nullable() });

export type ImageAttachment = InferType<typeof schema>;

export const image: AttachmentRules<ImageAttachment, InferType<typeof requestSchema>> = {
  schema,
  requestSchema,
  maxPerMessage: MAX_ALBUM_SIZE,
  toRequest: ({ kind, url }) => ({ kind, url }),
  preview: (_, count) => (count > 1 ? `${count} photos` : 'Photo'),
  texts: () => [],
};
