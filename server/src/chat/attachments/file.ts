import { attachFile } from '@student-career/contract/chat/attachments/file';

import { Refusal } from '../../platform/refusal';
import { findSendable } from '../uploads';
import type { AttachmentHandler } from './handler';

export const file: AttachmentHandler<'file'> = {
  prepare: async (ctx, { authorId }, { url }) => {
    const upload = await findSendable(ctx, authorId, url);
    if (!upload) throw new Refusal('INVALID_INPUT', 'Attach a file that you have uploaded or were sent.');
    return attachFile(upload);
  },
};
