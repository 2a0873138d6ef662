// What two postings of one organisation have in common, and what sets them apart.
import type { ImportChange } from '@student-career/contract/catalogue/imports';
import editDistance from 'damerau-levenshtein';

import { nameKey } from '../text';
import { titleWordsOf } from './identity';
import type { Identity } from './identity';

export type Aspect = ImportChange['aspects'][number];

/** Both say something, and not the same. */
export const conflict = (one?: string, other?: string): boolean => Boolean(one && other && one !== other);

export const siteOf = ({ link }: Identity): string => link.split(/[/?]/, 1)[0] ?? '';

/** Neither a row's number, nor a word such as "TBC". */
export const hasOwnReference = ({ reference, isNumbered }: Identity): boolean =>
  !isNumbered && /\d|^(?!(tb[acd]|none|new|various|pending)$)\S+$/i.test(reference);

/** A careers page may be the link of every posting. One's own has a number in it, or a word of its title. */
export const hasOwnLink = (identity: Identity): boolean => {
  const path = identity.link.slice(siteOf(identity).length).toLowerCase();
  return /\d/.test(path) || titleWordsOf(identity).some((word) => word.length > 3 && path.includes(word));
};

/** Any number but a year. */
export const hasIdInLink = (identity: Identity): boolean =>
  /(?<!\d)(?!20\d\d(?!\d))\d/.test(identity.link.slice(siteOf(identity).length));

export const isMarked = (identity: Identity): boolean => hasOwnReference(identity) || hasOwnLink(identity);

export const haveOtherReferences = (a: Identity, b: Identity): boolean =>
  !(a.isNumbered && b.isNumbered) && conflict(a.reference, b.reference);

export const areVariants = (a: Identity, b: Identity): boolean =>
  Object.keys(a.variant).some((field) => conflict(a.variant[field], b.variant[field]));

export const haveOtherTerms = (a: Identity, b: Identity): boolean =>
  areVariants(a, b) || conflict(a.money, b.money) || conflict(a.deadline, b.deadline);

export const townOf = (place: string): string => place.replace(/\/[A-Z]+$/, '');

/** Sources often leave the state out. */
const isAmong = (place: string, { places }: Identity): boolean =>
  places.some((other) => other === place || other === townOf(place) || townOf(other) === place);

export const inOtherPlaces = (a: Identity, b: Identity): boolean =>
  a.places.length > 0 && b.places.length > 0 && !a.places.some((place) => isAmong(place, b));

const inSamePlaces = (a: Identity, b: Identity): boolean =>
  a.places.length === b.places.length && a.places.every((place) => isAmong(place, b));

const FIELD_OF = {
  title: 'title',
  description: 'text',
  pay: 'money',
  deadline: 'deadline',
  link: 'link',
} as const;
const PLAIN_ASPECTS = Object.keys(FIELD_OF) as (keyof typeof FIELD_OF)[];

export const differences = (last: Identity, next: Identity): Aspect[] => [
  ...PLAIN_ASPECTS.filter((aspect) => last[FIELD_OF[aspect]] !== next[FIELD_OF[aspect]]),
  ...(inSamePlaces(last, next) ? [] : (['place'] as const)),
];

/** The differences that do more than fill a gap. */
export const alterations = (last: Identity, next: Identity): Aspect[] =>
  differences(last, next).filter((aspect) => aspect === 'place' || last[FIELD_OF[aspect]] !== '');

export const shareTitleWord = (a: Identity, b: Identity): boolean =>
  a.title === b.title || titleWordsOf(a).some((word) => word.length > 3 && titleWordsOf(b).includes(word));

/** One slip in one long word. "Engineer II", "Summer 2028" and "Senior" for "Junior" are other titles. */
export const isTypoApart = (a: Identity, b: Identity): boolean => {
  const [words, others] = [titleWordsOf(a), titleWordsOf(b)];
  const changed = [
    ...words.filter((word, at) => word !== others[at]),
    ...others.filter((word, at) => word !== words[at]),
  ];
  return changed.every((word) => /^\p{L}{5,}$/u.test(word)) && editDistance(a.title, b.title).steps === 1;
};

const KEPT_WORDS = 0.9;

/** Nearly all the words of the shorter text are in the other, so it was added to, trimmed or touched up. */
export const isLightEdit = (last: string, next: string): boolean => {
  const [words, others] = [new Set(nameKey(last).split(' ')), new Set(nameKey(next).split(' '))];
  return (
    [...words].filter((word) => others.has(word)).length >= KEPT_WORDS * Math.min(words.size, others.size)
  );
};
