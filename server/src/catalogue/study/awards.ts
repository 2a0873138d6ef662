import type { ListingContent, Qualification } from '@student-career/contract/catalogue/listings';

/** Highest first. Diplomas and certificates are one qualification, but have different lengths. */
const AWARDS = [
  { qualification: 'doctorate', words: /ph\.? ?d|dphil|doctora(?:te|l)|doctor of|dba|edd|engd/ },
  {
    qualification: 'master',
    words:
      /master(?:s|[’']s)?(?! ?class)|m\.? ?sc|m\.?a|m\.?s|mba|mres|mphil|mph|mfa|m\.ed|mlitt|m\.? ?eng|ll\.? ?m/,
  },
  {
    qualification: 'bachelor',
    words: /bachelor(?:s|[’']s)?|b\.? ?sc|b\.?a|b\.?s|bba|b\.? ?eng|bfa|ll\.? ?b/,
  },
  { qualification: 'certificate', words: /pg ?dip\w*|diploma|grad ?dip/ },
  { qualification: 'certificate', words: /pg ?cert\w*|pgce|certificate|grad ?cert/ },
] as const;

const PATTERNS = AWARDS.map(({ words }) => new RegExp(`\\b(?:${words.source})(?![\\w-])`, 'i'));

export const ANY_AWARD = new RegExp(PATTERNS.map(({ source }) => source).join('|'), 'gi');

/** A course that leads up to a degree, or that only names one as its subject. */
const NOT_THE_AWARD =
  /pre-? ?(?:master|bachelor|doctora)\S*|post-? ?doctoral|prepar(?:ation|atory) (?:\w+ ){0,2}for.*/gi;

/** The rank of the highest award that a text names, 0 being the highest, or -1. */
export const awardRankIn = (text: string): number => {
  const words = text.replace(NOT_THE_AWARD, '');
  return PATTERNS.findIndex((pattern) => pattern.test(words));
};

/** "MSc/PGDip/PGCert" is a master's, with the others as ways to leave early. */
export const qualificationIn = (text: string): Qualification | null =>
  AWARDS[awardRankIn(text)]?.qualification ?? null;

export const DEGREE_LEVEL_OF: Record<Qualification, ListingContent['degreeLevel']> = {
  bachelor: 'undergrad',
  master: 'postgrad',
  doctorate: 'postgrad',
  certificate: null,
};
