import { isDeepStrictEqual } from 'node:util';

import type { Fact } from '@student-career/contract/catalogue/facts';
import { CONTENT_FIELDS, pickFields, withoutBlanks } from '@student-career/contract/catalogue/listing-fields';
import { isEntryLevel } from '@student-career/contract/catalogue/listings';
import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { readListing } from '../facts/read';
import { readProgram } from '../study/read';

export interface Provenance {
  /** Whether the organisation has a verified owner. */
  owned: boolean;
  /** Whether an owner wrote or edited it. Then the text never overrules a field. */
  typed?: boolean;
  /** When it is, or was, first stored. */
  now: Date;
}

/** A listing as it is stored and shown: what was stated, filled in from its text. */
export interface Interpreted extends ListingContent {
  facts: Fact[];
  /** For each field that the reading changed, what had been stated. */
  stated: Partial<ListingContent>;
}

/** The content as its poster or file gave it. */
export const statedContent = (listing: Omit<Interpreted, 'facts'>): ListingContent => ({
  ...pickFields(listing, CONTENT_FIELDS),
  ...listing.stated,
});

const typedValues = (content: ListingContent): Partial<ListingContent> => ({
  ...(content.entryLevel && { level: content.kind === 'internship' ? 'student' : 'entry' }),
  ...withoutBlanks(content),
});

/** The one way from stated content to a listing: for the editor, imports, previews and reading again. */
export const interpret = (given: ListingContent, { owned, typed }: Provenance): Interpreted => {
  const { facts, ...read } = readListing(given);
  const { facts: programFacts, ...program } = given.kind === 'program' ? readProgram(given) : { facts: [] };
  const content = {
    ...given,
    ...read,
    ...program,
    ...(typed && typedValues(given)),
    // Coins wait on an owned listing's deadline, so one from the text is only a hint until the owner confirms it.
    ...(owned && pickFields(given, ['deadline', 'deadlineRecurs'])),
  };
  if (content.level) content.entryLevel = isEntryLevel(content.level);

  const changed = CONTENT_FIELDS.filter((field) => !isDeepStrictEqual(content[field], given[field]));
  return {
    ...content,
    facts: [...facts, ...programFacts].filter(
      ({ topic, value }) => topic !== 'level' || value === content.level,
    ),
    stated: pickFields(given, changed),
  };
};
