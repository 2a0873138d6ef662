import type { Fact } from '@student-career/contract/catalogue/facts';
import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { readListing } from './read';
import type { Reading } from './read';

export const read = (description: string, stated: Partial<ListingContent> = {}): Reading =>
  readListing({ ...BLANK_LISTING, title: 'Assistant', description, ...stated });

export const valuesOf = (
  topic: Fact['topic'],
  description: string,
  stated?: Partial<ListingContent>,
): string[] =>
  read(description, stated)
    .facts.filter((fact) => fact.topic === topic)
    .map(({ value }) => value);
