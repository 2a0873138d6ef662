import { NESTED_FIELDS } from '@student-career/contract/catalogue/listing-fields';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import type { Insertable } from 'kysely';

import { toJson } from '../../platform/database/tables';
import type { Tables } from '../../platform/database/tables';
import { readListing } from '../facts/read';
import type { Reading } from '../facts/read';
import { listingExpiry } from './expiry';
import type { Standing } from './expiry';

export type ContentColumns = Pick<
  Insertable<Tables['opportunities']>,
  keyof ListingContent | 'facts' | 'expiresAt'
>;

type ContentValues = ListingContent & Reading & { expiresAt: string | null };

/** What is stored for a listing's content. Every writer goes through this: imports, owners and samples. */
export const contentValues = (content: ListingContent, standing: Standing): ContentValues => ({
  ...content,
  ...readListing(content),
  expiresAt: listingExpiry(content, standing),
});

/** The same, as the parameters of a statement. */
export const contentColumns = (content: ListingContent, standing: Standing): ContentColumns => {
  const values = contentValues(content, standing);
  const nested = [...NESTED_FIELDS, 'facts' as const].map((field) => [
    field,
    toJson(values[field] as object | null),
  ]);
  return { ...values, ...Object.fromEntries(nested) } as ContentColumns;
};
