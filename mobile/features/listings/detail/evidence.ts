import type { Fact } from '@student-career/contract/catalogue/facts';
import { factsOn } from '@student-career/contract/catalogue/fit/rule';
import type { ContentField } from '@student-career/contract/catalogue/listing-fields';
import { createContext } from 'react';

import type { ShownListing } from '@/features/listings/detail/shown';

/** Why the app says something about a listing. */
export interface Evidence {
  title: string;
  /** The fact in full. */
  value?: string;
  /** The posting's own words. */
  quotes: string[];
  /** Where it came from, and how far to trust it. */
  remarks: string[];
}

/** Opens the sheet that shows it. */
export const ShowEvidence = createContext<(evidence: Evidence) => void>(() => undefined);

const READ_FROM_QUOTE = 'Read automatically from the posting. If the two differ, go by its words.';

export const quoting = (title: string, sentence: string): Evidence => ({
  title,
  quotes: [sentence],
  remarks: [READ_FROM_QUOTE],
});

/** Where the values of some fields came from. `topics` are those of the facts that would bear them out. */
export const originOf = (
  listing: ShownListing,
  fields: ContentField[],
  topics: Fact['topic'][],
): Pick<Evidence, 'quotes' | 'remarks'> => {
  const quotes = [...new Set(factsOn(listing, ...topics).flatMap(({ sentence }) => sentence || []))];
  const isRead = fields.map((field) => listing.readFields?.includes(field) ?? false);
  const isGiven = fields.some((field, at) => !isRead[at] && [listing[field] ?? []].flat().length > 0);
  const given = listing.source
    ? `Given by ${listing.source}.`
    : 'Given in the file that this listing was imported from.';
  const read = quotes.length > 0 ? READ_FROM_QUOTE : isRead.includes(true) && 'Worked out from the posting.';
  return { quotes, remarks: [isGiven && given, read].filter((remark) => remark !== false) };
};
