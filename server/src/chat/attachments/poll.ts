import { newPoll } from '@student-career/contract/chat/attachments/poll';

import { Refusal } from '../../platform/refusal';
import type { AttachmentHandler } from './handler';

export const poll: AttachmentHandler<'poll'> = {
  prepare: (_ctx, _sender, request) => Promise.resolve(newPoll(request)),
  checkVote: ({ closed, multiple }, chosen) => {
    if (closed) throw new Refusal('CONFLICT', 'This poll is closed.');
    if (chosen.length > 1 && !multiple) throw new Refusal('INVALID_INPUT', 'Choose one option.');
  },
};
