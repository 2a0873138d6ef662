import type { Fact } from '@student-career/contract/catalogue/facts';

import { isDenied, isQuestion, isWished } from '../clauses';
import { distinct, factAt } from '../prose';
import type { Mention, Prose } from '../prose';

const CODES =
  'en de fr es it pt nl pl cs sk hu ro bg el tr ru uk sv da no fi ar he hi ur bn zh ja ko th vi id ms'.split(
    ' ',
  );

/** Each language's name in English and, for the commonest, in German, French and Spanish. */
const LANGUAGES = new Map([
  ['mandarin', 'Chinese'],
  ['cantonese', 'Cantonese'],
  ['tagalog', 'Filipino'],
]);
const english = new Intl.DisplayNames('en', { type: 'language' });
for (const locale of ['en', 'de', 'fr', 'es']) {
  const names = new Intl.DisplayNames(locale, { type: 'language' });
  for (const code of locale === 'en' ? CODES : CODES.slice(0, 4)) {
    LANGUAGES.set(String(names.of(code)).toLowerCase(), String(english.of(code)));
  }
}

const NAME = [...LANGUAGES.keys()].join('|');
const CUE = new RegExp(`\\b(?:${NAME})(?:(?=kenntnis)|(?![a-zä-ü]))`, 'g');

const ABILITY =
  /fluen|proficien|speak|spoken|written|\bwrit(?:e|ing)\b|verbal|\boral|bilingu|native|command of|language|communicat|\b[bc][12]\b|business.level|kenntnis|fließend|sprich|verhandlungssicher|wort und schrift|courant|maîtris|niveau|nivel|dominio/;
const OTHER_SENSE_AFTER =
  /^[ -](?:speaking (?:jobs|countr|market|customers|clients)|markets?|compan|customers|clients|law|gaap|office|government|citizen|teacher|literature|version|subsidiar|team)/;
const ONE_OF_SEVERAL = new RegExp(`^(?:(?:,|/) ?(?:${NAME})){0,8},? (?:or|and/or|oder|ou) |^/(?:${NAME}) or`);

const isRequired = (mention: Mention): boolean => {
  const { before, word, after, sentence } = mention;
  if (!ABILITY.test(before.slice(-70) + after.slice(0, 45)) || OTHER_SENSE_AFTER.test(after)) return false;
  // "Polish" is also a verb.
  if (word === 'polish' && sentence.text[mention.position] !== 'P') return false;
  if (
    ['about', 'duties', 'benefits', 'legal', 'applying'].includes(sentence.section) ||
    /\b(?:we|our) (?:offer|provide|serve)|classes|lessons|kurs/.test(before + after)
  )
    return false;
  const isAlternative =
    ONE_OF_SEVERAL.test(after) ||
    /\b(?:or|oder|ou) $|(?:one|any) (?:or more )?of\b|such as|\ban? (?:\w+ ){1,2}language|e\.g/.test(
      before.slice(-90),
    );
  if (/\bmay be (?:required|needed)/.test(after)) return false;
  return !isAlternative && !isWished(mention) && !isDenied(mention, 3) && !isQuestion(mention);
};

/** The languages that an applicant must know. Of "Dutch or Danish", neither is required. */
export const readLanguages = (prose: Prose): Fact[] =>
  distinct(
    prose
      .mentions(CUE)
      .filter(isRequired)
      .map((mention) => factAt('language', LANGUAGES.get(mention.word) ?? '', mention)),
  );
