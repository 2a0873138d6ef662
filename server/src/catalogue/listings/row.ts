import { CONTENT_FIELDS, NESTED_FIELDS } from '@student-career/contract/catalogue/listing-fields';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import type { Insertable } from 'kysely';

import { toJson } from '../../platform/database/tables';
import type { Tables } from '../../platform/database/tables';
import { listingExpiry } from './expiry';
import { interpret } from './interpret';
import type { Provenance } from './interpret';
import { READING_VERSION } from './reading-version';
import type { ListingRow } from './tables';

/** The columns that follow from a listing's content. */
export const STORED_FIELDS = [...CONTENT_FIELDS, 'facts', 'stated', 'readingVersion', 'expiresAt'] as const;

const JSON_FIELDS = new Set<string>([...NESTED_FIELDS, 'facts', 'stated']);

export type ContentValues = Pick<ListingRow, (typeof STORED_FIELDS)[number]>;
export type ContentColumns = Pick<Insertable<Tables['opportunities']>, keyof ContentValues>;

/** What is stored for a listing's content. Every writer goes through this: imports, owners and samples. */
export const contentValues = (content: ListingContent, provenance: Provenance): ContentValues => {
  const listing = interpret(content, provenance);
  return { ...listing, readingVersion: READING_VERSION, expiresAt: listingExpiry(listing, provenance) };
};

/** Values as the parameters of a statement. */
export const toColumns = (values: Partial<ContentValues>): Partial<ContentColumns> =>
  Object.fromEntries(
    Object.entries(values).map(([field, value]) => [
      field,
      JSON_FIELDS.has(field) ? toJson(value as object | null) : value,
    ]),
  );

export const contentColumns = (content: ListingContent, provenance: Provenance): ContentColumns =>
  toColumns(contentValues(content, provenance)) as ContentColumns;
