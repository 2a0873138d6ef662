import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { interpret } from './interpret';
import type { Interpreted, Provenance } from './interpret';

export const interpretAll = (listings: [ListingContent, Provenance][]): Interpreted[] =>
  listings.map(([content, provenance]) => interpret(content, provenance));
