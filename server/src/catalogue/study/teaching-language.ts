import type { Fact } from '@student-career/contract/catalogue/facts';
import type { Place } from '@student-career/contract/catalogue/listings';

import { factFrom } from '../facts/sentences';
import type { Sentence } from '../facts/sentences';

const LANGUAGE =
  '(?:English|German|French|Spanish|Italian|Dutch|Portuguese|Swedish|Danish|Norwegian|Finnish|Polish|Czech|Hungarian|Greek|Turkish|Russian|Arabic|Chinese|Mandarin|Japanese|Korean|Welsh|Irish|Catalan)';
const LANGUAGES = `(${LANGUAGE}(?:(?:, | and | or |/)(?:in )?${LANGUAGE}){0,3})(?! (?:[a-z]*schools|universit|law|literature|history|studies))`;
const TAUGHT_IN = [
  `(?<!not )(?:[Tt]aught|[Dd]elivered|[Cc]onducted|[Oo]ffered|[Hh]eld|[Tt]eaching is)(?: \\w+ly| 100%)? (?:in|through the medium of) ${LANGUAGES}`,
  `(?:(?:[Ll]anguage|[Mm]edium)s? of (?:instruction|teaching)|(?:[Tt]eaching|[Cc]ourse) languages?)(?: is| are|:) ${LANGUAGES}`,
  // In the plural it is about the university's programs in general.
  `\\b(${LANGUAGE})-(?:taught|language|medium) (?:[\\w’'-]+ ){0,2}(?:program(?:me)?|course|degree|[Mm]aster(?:[’']s)?)\\b(?! program)`,
].map((pattern) => new RegExp(pattern));

const ENGLISH_SPEAKING = new Set('GB IE US CA AU NZ SG JM TT BB BS GY BZ IM JE GG'.split(' '));
const QUEBEC = /^(?:QC|Qu[eé]bec|Montr[eé]al|Sherbrooke|Laval|Gatineau|Trois-Rivi)/i;

const speaksEnglish = ({ country, region = '', city }: Place): boolean =>
  ENGLISH_SPEAKING.has(country ?? '') && !QUEBEC.test(region) && !QUEBEC.test(city ?? '');

export const readTeachingLanguages = (sentences: Sentence[]): Fact[] => {
  for (const { text } of sentences) {
    const match = TAUGHT_IN.map((pattern) => pattern.exec(text)).find(Boolean);
    const names = match?.[1]?.match(new RegExp(LANGUAGE, 'g'));
    if (match && names) return names.map((name) => factFrom('teachingLanguage', name, text, match.index));
  }
  return [];
};

/** English, for a program that names no language and lies wholly in mainly English-speaking countries. */
export const usualLanguageOf = (locations: Place[]): Fact | undefined =>
  locations.length > 0 && locations.every(speaksEnglish)
    ? { topic: 'usualLanguage', value: 'English', sentence: '' }
    : undefined;
