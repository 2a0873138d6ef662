import { usualSpelling } from '../../places/spellings';
import { nameKey, unique } from '../text';

/** Where lists give a name now in the local language and now in English, with its words in another order. */
const TRANSLATED_IN = new Set(
  'AR AT BE BO BR CH CL CO CR CU CZ DE DK DO EC ES FI FR GT IT LU MX NL NO PA PE PL PT PY SE TR UY VE'.split(
    ' ',
  ),
);

/** The words that names are built from, in English. Each pattern is for whole words of a `nameKey`. */
const IN_ENGLISH = Object.entries({
  'applied university':
    'universi\\w+ of applied sciences?(?: and arts)?|(?<!technische )hochschule|fachhochschule|fh|hogeschool',
  'applied technical university': 'technische hochschule',
  'technical university': 'tu',
  university: 'universi\\w+|uniwersytet|univerzita',
  institute: 'institut[ou]?|istituto|enstitusu',
  polytechnic: '(?:institute |university )?pol[iy]tech?ni\\w+(?: institute| university)?',
  technical: 'technische|tech?nic[ao]|teknik|technology|technologie|tecnologic[ao]|technological',
  national: 'na[cz]ional\\w?|nationale',
  state: 'estadual|estatal',
  free: 'freie|vrije|libre|libera',
  catholic: 'cat?tolica|catholique|katholi\\w+',
  pontifical: 'pontificia',
  autonomous: 'autonoma',
  medical: 'medizinische',
  european: 'europa|europea|europeenne',
  international: 'interna[cz]ional\\w?|internationale',
  '': 'the|of|at|in|and|for|de[lrs]?|d[aio]s?|du|della|degli studi|l[ae]s?|los|zu|fur|und|et|y|von|am main|gesamthochschule',
}).map(([english, local]) => [new RegExp(`\\b(?:${local})\\b`, 'g'), english] as const);

/** Words that name neither a person nor a town. */
const GENERIC = new Set([
  ...IN_ENGLISH.flatMap(([, english]) => english.split(' ')),
  ...'college school faculty faculte campus hospital centre center'.split(' '),
]);
/** "(Toulouse II)" tells a university from its neighbours, and "(Unicamp)" does not. */
const UNNUMBERED_ASIDE = /\((?![^()]* [IVX\d]+\))[^()]*\)/g;

const wordsOf = (name: string): string[] =>
  IN_ENGLISH.reduce(
    (text, [local, english]) => text.replace(local, english),
    nameKey(name.replace(UNNUMBERED_ASIDE, '')),
  )
    .split(' ')
    .filter(Boolean)
    .map(usualSpelling)
    // German makes an adjective of a town: Karlsruhe, Karlsruher.
    .map((word) => (GENERIC.has(word) ? word : word.replace(/er$/, 'e')));

const gist = (words: string[], country: string): string => `${country} ${unique(words).sort().join(' ')}`;

/** The same for "Freie Universität Berlin" and "Free University of Berlin". */
export const gistOf = (name: string, country: string | null): string | undefined =>
  country && TRANSLATED_IN.has(country) ? gist(wordsOf(name), country) : undefined;

/**
 * The gists of what a university that is named after somebody is called for short. "Johann Wolfgang Goethe
 * Universität Frankfurt" is also "Goethe University", with or without its town, and "University of Frankfurt".
 */
export const shortGistsOf = (name: string, country: string | null): string[] => {
  // Initials, as in "SRH University Heidelberg", name a chain whose other campuses are elsewhere.
  if (!country || !TRANSLATED_IN.has(country) || /^\p{Lu}{2}/u.test(name)) return [];
  const words = wordsOf(name);
  const at = words.indexOf('university');
  const [person, town] = [words.slice(0, Math.max(at, 0)), words.slice(at + 1)];
  if (town.length === 0 || [...person, ...town].some((word) => GENERIC.has(word))) return [];

  const forms = person.flatMap((_, from) => [person.slice(from), [...person.slice(from), ...town]]);
  // Only German and Austrian towns name their own university so. One word before it is a private one's brand.
  if (person.length > 1 && ['DE', 'AT'].includes(country)) forms.push(town);
  return forms.map((form) => gist([...form, 'university'], country));
};
