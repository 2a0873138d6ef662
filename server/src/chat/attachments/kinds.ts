import type { AttachmentKind } from '@student-career/contract/chat/attachments/kinds';

import { file } from './file';
import type { AttachmentHandler } from './handler';
import { image } from './image';
import { listing } from './listing';
import { meeting } from './meeting';
import { poll } from './poll';

const HANDLERS: { [Kind in AttachmentKind]: AttachmentHandler<Kind> } = {
  image,
  listing,
  file,
  meeting,
  poll,
};

export const handlerOf = ({ kind }: { kind: AttachmentKind }): AttachmentHandler<AttachmentKind> =>
  HANDLERS[kind];
