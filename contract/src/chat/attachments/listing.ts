import { object } from 'yup';
import type { InferType } from 'yup';

import { choice, id, text } from '../../platform/fields';
import type { AttachmentRules } from './rules';

const requestSchema = object({ kind: choice(['listing']), id });
/** Enough to show offline. `listListingCards` has its current state. */
const schema = requestSchema.shape({ title: text, orgName: text });

export type ListingAttachment = InferType<typeof schema>;

export const listing: AttachmentRules<ListingAttachment, InferType<typeof requestSchema>> = {
  schema,
  requestSchema,
  maxPerMessage: 1,
  toRequest: ({ kind, id }) => ({ kind, id }),
  preview: ({ title }) => title,
  texts: ({ title, orgName }) => [title, orgName],
};

export const attachListing = ({
  id,
  title,
  orgName,
}: Omit<ListingAttachment, 'kind'>): ListingAttachment => ({
  kind: 'listing',
  id,
  title,
  orgName,
});
