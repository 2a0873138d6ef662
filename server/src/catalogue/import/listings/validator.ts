import { BLANK_LISTING, listingContentSchema } from '@student-career/contract/catalogue/listings';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import { ValidationError } from 'yup';

import { RowProblem } from '../problems';

const FIELDS = Object.keys(BLANK_LISTING) as (keyof ListingContent)[];
const SELDOM_REPEATED = new Set<keyof ListingContent>(['description', 'requirements', 'applyUrl']);

const check = (field: keyof ListingContent, content: ListingContent): void => {
  try {
    listingContentSchema.validateSyncAt(field, content, { strict: true });
  } catch (error) {
    throw error instanceof ValidationError ? new RowProblem(`${error.message}.`) : error;
  }
};

/** Holds one file's listings to the contract. The schema is slow, so each distinct value meets it once. */
export const newValidator = (): ((content: ListingContent) => ListingContent) => {
  const passed = new Set<string>();
  return (content) => {
    for (const field of FIELDS) {
      if (content[field] === BLANK_LISTING[field]) continue;
      const key = SELDOM_REPEATED.has(field) ? undefined : field + JSON.stringify(content[field]);
      if (key && passed.has(key)) continue;
      check(field, content);
      if (key) passed.add(key);
    }
    return content;
  };
};
