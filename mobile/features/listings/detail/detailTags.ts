import type { Fact } from '@student-career/contract/catalogue/listings';

import type { ShownListing } from '@/features/listings/detail/shown';
import { closingTag, VISA_TAGS, yearsTag } from '@/features/listings/tags';
import type { ToneTag } from '@/features/listings/tags';
import { daysUntil, relativeDay, shortDate } from '@/utils/wording/dates';

/** A tag that was read from the text has the sentence that says it. */
export type SourcedTag = ToneTag & { sentence?: string };

const DEGREE_NAMES: Record<string, string> = {
  bachelor: "Bachelor's degree",
  master: "Master's degree",
  doctorate: 'Doctorate',
};

const factsOn = ({ facts = [] }: ShownListing, topic: Fact['topic']): Fact[] =>
  facts.filter((fact) => fact.topic === topic);

const tagsOn = (
  listing: ShownListing,
  topic: Fact['topic'],
  label = (value: string) => value,
): SourcedTag[] =>
  factsOn(listing, topic).map(({ value, sentence }) => ({ label: label(value), tone: 'neutral', sentence }));

const RECENT_DAYS = 14;
const STALE_DAYS = 90;

/** With no deadline to go by, an old posting may well be filled. */
const postedTag = ({ postedAt, deadline, status }: ShownListing): SourcedTag | null => {
  if (!postedAt) return null;
  const age = -daysUntil(postedAt);
  return {
    label: `Posted ${age <= RECENT_DAYS ? relativeDay(postedAt) : shortDate(postedAt)}`,
    tone: age > STALE_DAYS && !deadline && status === 'open' ? 'warn' : 'neutral',
  };
};

export const headlineTags = (listing: ShownListing): SourcedTag[] => {
  const { visa, minYears, isSample } = listing;
  const tags: (SourcedTag | false | null)[] = [
    closingTag(listing),
    visa && { ...VISA_TAGS[visa], sentence: factsOn(listing, 'visa')[0]?.sentence },
    minYears !== null && { ...yearsTag(minYears), sentence: factsOn(listing, 'years')[0]?.sentence },
    ...tagsOn(listing, 'degree', (degree) => DEGREE_NAMES[degree] ?? degree),
    ...tagsOn(listing, 'graduation', (years) => `Graduating ${years.replace('-', '–')}`),
    postedTag(listing),
    isSample && { label: 'Sample', tone: 'neutral' },
  ];
  return tags.filter((tag) => !!tag);
};

export const skillTags = (listing: ShownListing): SourcedTag[] => tagsOn(listing, 'skill');
