// When a row is a listing that is already stored. In doubt it is not, and both are kept.
import {
  alterations,
  areVariants,
  conflict,
  differences,
  hasIdInLink,
  hasOwnLink,
  hasOwnReference,
  haveOtherReferences,
  haveOtherTerms,
  inOtherPlaces,
  isMarked,
  isTypoApart,
  shareTitleWord,
  siteOf,
  townOf,
} from './evidence';
import type { Identity } from './identity';

export interface Rule {
  /** A row and a listing are compared if they share one of these. */
  keys: (identity: Identity, digest: string | null) => string[];
  agrees: (last: Identity, next: Identity) => boolean;
  /** A key that two rows or two listings have proves nothing. */
  needsUniqueKey?: true;
  /** Of several listings that agree, any will do. Otherwise the row is none of them. */
  takesAny?: true;
  /** Where the descriptions differ, they must be nearly the same. */
  needsLightEdit?: true;
  /** The row is the same posting as shown somewhere else, so it does not speak for the listing. */
  isCopy?: true;
}

const UNCHANGED: Rule = {
  keys: ({ reference }, digest) => [`${digest}|${reference}`],
  agrees: () => true,
  takesAny: true,
};

/** The rows of one vacancy in several towns may share its reference or its link. */
const SAME_MARKS_AND_PLACE: Rule = {
  keys: (each) => (isMarked(each) ? [[each.reference, each.link, each.title, each.places].join('|')] : []),
  agrees: (last, next) => hasOwnReference(next) || !areVariants(last, next),
  needsUniqueKey: true,
};

const keepsTitleOrText = (last: Identity, next: Identity): boolean =>
  last.title === next.title || isTypoApart(last, next) || (last.text !== '' && last.text === next.text);

/** A reference or an address can be used again, for a job that has nothing else in common. */
const isRecognisable = (last: Identity, next: Identity): boolean =>
  shareTitleWord(last, next) || keepsTitleOrText(last, next);

const SAME_REFERENCE: Rule = {
  keys: (each) => (each.reference && (each.isNumbered ?? hasOwnReference(each)) ? [each.reference] : []),
  agrees: (last, next) => {
    if (last.link === next.link && hasOwnLink(next)) return true;
    const isSibling = inOtherPlaces(last, next) || areVariants(last, next);
    const isFirm = hasOwnReference(last) || hasOwnReference(next);
    if (!isRecognisable(last, next)) return false;
    if (conflict(last.link, next.link)) return isFirm && !isSibling && siteOf(last) === siteOf(next);
    return isFirm || (!isSibling && alterations(last, next).length === 1);
  },
  needsUniqueKey: true,
};

/** A link such as /careers/internships only looks like one job's own, so a shared word of the title is not enough. */
const SAME_LINK: Rule = {
  keys: ({ link }) => (link ? [link] : []),
  agrees: (last, next) =>
    hasOwnLink(last) &&
    !haveOtherReferences(last, next) &&
    (hasIdInLink(last) ? isRecognisable(last, next) : keepsTitleOrText(last, next)),
  needsUniqueKey: true,
};

const inEachTown = (key: string, { places }: Identity): string[] =>
  places.length > 0 ? places.map((place) => `${key}|${townOf(place)}`) : [key];

/** Nothing marks the row as another opening, and it has lost neither the listing's link nor its reference. */
const mayBeSame = (last: Identity, next: Identity): boolean =>
  [next.link, ''].includes(last.link) &&
  (next.reference ? !haveOtherReferences(last, next) : !hasOwnReference(last)) &&
  !areVariants(last, next) &&
  !inOtherPlaces(last, next);

const SAME_CONTENT: Rule = {
  keys: (each) => inEachTown([each.title, each.text, each.money, each.deadline].join('|'), each),
  agrees: (last, next) => mayBeSame(last, next) && !differences(last, next).includes('place'),
  takesAny: true,
};

const isCorrection = (last: Identity, next: Identity): boolean =>
  mayBeSame(last, next) && alterations(last, next).length <= 1;

const ONE_CORRECTION: Rule = {
  keys: (each) => inEachTown(each.title, each),
  agrees: isCorrection,
  needsLightEdit: true,
};

const PLACE_FILLED_IN: Rule = {
  keys: ({ title, text }) => [`${title}|${text}`],
  agrees: (last, next) => last.places.length === 0 && isCorrection(last, next),
};

const TYPO_IN_TITLE: Rule = {
  keys: (each) => (each.text ? inEachTown(each.text, each) : []),
  agrees: (last, next) => isCorrection(last, next) && isTypoApart(last, next),
};

const SHOWN_ELSEWHERE: Rule = {
  keys: (each) => (each.text ? inEachTown(`${each.title}|${each.text}`, each) : []),
  agrees: (last, next) =>
    (conflict(siteOf(last), siteOf(next)) ||
      !(conflict(last.link, next.link) || haveOtherReferences(last, next))) &&
    !haveOtherTerms(last, next) &&
    !differences(last, next).includes('place'),
  takesAny: true,
  isCopy: true,
};

/** Surest first. `loadOthers` must read every listing that these can match. */
export const RULES = [
  UNCHANGED,
  SAME_MARKS_AND_PLACE,
  SAME_CONTENT,
  SAME_REFERENCE,
  SAME_LINK,
  ONE_CORRECTION,
  PLACE_FILLED_IN,
  TYPO_IN_TITLE,
  SHOWN_ELSEWHERE,
];
