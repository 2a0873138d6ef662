import { attachListing } from '@student-career/contract/chat/attachments/listing';

import { readSummaries } from '../../catalogue/listings/summaries';
import { notFound } from '../../platform/refusal';
import type { AttachmentHandler } from './handler';

export const listing: AttachmentHandler<'listing'> = {
  prepare: async (ctx, { authorId }, { id }) => {
    const summary = (await readSummaries(ctx, authorId, [id])).get(id);
    if (!summary) throw notFound('listing')();
    return attachListing(summary);
  },
};
