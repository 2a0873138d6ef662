import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { nameKey, unique } from '../import/text';

const MONTH_NAMES =
  'jan(uary)? feb(ruary)? mar(ch)? apr(il)? may june? july? aug(ust)? sep(t|tember)? oct(ober)? nov(ember)? dec(ember)?'
    .split(' ')
    .map((name) => new RegExp(`\\b${name}\\b`, 'i'));

export const intakesIn = (text: string, countries: string[]): number[] => {
  const months = MONTH_NAMES.flatMap((name, at) => (name.test(text) ? [at + 1] : []));
  for (const [, month] of text.matchAll(/\b\d{4}-(0[1-9]|1[0-2])\b/g)) months.push(Number(month));
  // German universities' two semesters are names for October and April.
  if (months.length === 0 && countries.includes('DE')) {
    if (/winter ?semester/i.test(text)) months.push(10);
    if (/s[uo]mmer ?semester/i.test(text)) months.push(4);
  }
  return unique(months).sort((a, b) => a - b);
};

const STUDY_MODE_WORDS = [
  ['fulltime', /full[- ]?time/i],
  ['parttime', /part[- ]?time/i],
  ['campus', /campus|in[- ]person|on[- ]?site|blended/i],
  ['online', /online|distance/i],
] as const;

export const studyModesIn = (text: string): ListingContent['studyModes'] =>
  STUDY_MODE_WORDS.filter(([, words]) => words.test(text)).map(([mode]) => mode);

const POSTGRAD =
  /\b(masters?|m(sc|a|s|ba|res|phil|ph|fa|ed|litt|arch)|llm|pg ?(dip|cert)|phd|dphil|(post ?)?doctora\w+|postdoc|post ?grad\w*|(?<!(school|under) )graduate)\b/;
const UNDERGRAD = /\b(bachelors?|b(sc|a|s|ba|eng|fa)|llb|under ?grad\w*|freshm[ae]n)\b/;

/** Null where the text names both levels or neither. */
export const degreeLevelIn = (text: string): ListingContent['degreeLevel'] => {
  const words = nameKey(text);
  const isUndergrad = UNDERGRAD.test(words);
  const isPostgrad = POSTGRAD.test(words) || (!isUndergrad && /\bmeng\b/.test(words));
  if (isUndergrad === isPostgrad) return null;
  return isPostgrad ? 'postgrad' : 'undergrad';
};

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export const languagesIn = (text: string): string[] =>
  unique(
    text
      .split(/[,;|/&]| and /)
      .map((name) => name.trim())
      .filter((name) => name && name.length <= 40)
      .map(
        (name) =>
          (/^[a-z]{2}$/i.test(name) && languageNames.of(name)) ||
          name.charAt(0).toUpperCase() + name.slice(1).toLowerCase(),
      ),
  ).slice(0, 10);
