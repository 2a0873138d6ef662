import type { ListingContent } from '@student-career/contract/listings';
import type { Insertable } from 'kysely';

import { readListing } from '../facts/read';
import { toJson } from '../platform/database/tables';
import type { Tables } from '../platform/database/tables';
import { listingExpiry } from './expiry';
import type { Standing } from './expiry';

export type ContentColumns = Pick<
  Insertable<Tables['opportunities']>,
  keyof ListingContent | 'facts' | 'expiresAt'
>;

/** The columns that follow from a listing's content. Every writer goes through this: imports, owners and samples. */
export const contentColumns = (content: ListingContent, standing: Standing): ContentColumns => {
  const { facts, ...read } = readListing(content);
  return {
    ...content,
    ...read,
    locations: toJson(content.locations),
    pay: toJson(content.pay),
    tuition: toJson(content.tuition),
    award: toJson(content.award),
    facts: toJson(facts),
    expiresAt: listingExpiry(content, standing),
  };
};
