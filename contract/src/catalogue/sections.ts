import { object } from 'yup';
import type { InferType } from 'yup';

import { choice, integer } from '../platform/fields';

/** The sections of a sorted description, in the order shown. */
export const SECTION_TITLES = {
  overview: 'Overview',
  duties: "What you'll do",
  required: 'What you need',
  preferred: 'Nice to have',
  benefits: 'What you get',
  details: 'Good to know',
  about: 'About',
  legal: 'Legal notices',
} as const;

export type SectionName = keyof typeof SECTION_TITLES;

export const SECTION_NAMES = Object.keys(SECTION_TITLES) as SectionName[];

/** A stretch of a listing's text, as arguments for `slice`. Since it holds no words, sorting cannot change any. */
export const passageSchema = object({
  section: choice(SECTION_NAMES),
  field: choice(['description', 'requirements']),
  start: integer,
  end: integer,
});

export type Passage = InferType<typeof passageSchema>;

export interface SortedSection {
  name: SectionName;
  /** Markdown, each in the order posted. */
  passages: string[];
}

export const sortedSections = (
  listing: Record<Passage['field'], string>,
  outline: Passage[],
): SortedSection[] =>
  SECTION_NAMES.map((name) => ({
    name,
    passages: outline
      .filter(({ section }) => section === name)
      .map(({ field, start, end }) => listing[field].slice(start, end)),
  })).filter(({ passages }) => passages.length > 0);
