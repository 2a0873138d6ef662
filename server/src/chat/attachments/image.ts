import { Refusal } from '../../platform/refusal';
import { findSendable } from '../uploads';
import type { AttachmentHandler } from './handler';

export const image: AttachmentHandler<'image'> = {
  prepare: async (ctx, { authorId }, { kind, url }) => {
    const upload = await findSendable(ctx, authorId, url);
    if (upload?.type !== 'image') {
      throw new Refusal('INVALID_INPUT', 'Attach an image that you have uploaded or were sent.');
    }
    return { kind, url, width: upload.width, height: upload.height };
  },
};
