import { countryNamed } from '../../places/countries';
import { usualSpelling } from '../../places/spellings';
import { nameKey, unique } from '../text';

const SMALL_WORDS = /\b(the|of|at|in|and|for|de|di|del|der|zu|degli studi)\b/g;
const LEGAL_FORM = / (inc|llc|ltd|limited|plc|gmbh|corp|corporation)$/;
const ACRONYM = /^(?=(?:.*\p{Lu}){2})[\p{L}&.-]{2,12}$/u;

export const hasAcronym = (name: string): boolean =>
  name.split(/[()]/).some((part) => ACRONYM.test(part.trim()));

export const soundsAcademic = (name: string): boolean =>
  /\b(universi\w+|college|hochschule|polytechnic|institute of technology|school of)\b/.test(nameKey(name));

/** "The University of Hamburg" and "Universität Hamburg" agree. Word order counts: Miami University is not the University of Miami. */
const keyOf = (name: string): string =>
  nameKey(name)
    .replace(LEGAL_FORM, '')
    .replace(/\buniversi\w+/g, 'university')
    .replace(/\b(technische|tu)\b( university)?/g, 'technical university')
    .replace(SMALL_WORDS, '')
    .replace(/\S+/g, usualSpelling)
    .replaceAll(' ', '') || name;

/** The key under which an organisation is found, leaving out an acronym in brackets. */
export const orgKey = (name: string): string =>
  keyOf(name.replace(/\(([^()]*)\)/g, (all, inner: string) => (ACRONYM.test(inner.trim()) ? '' : all)));

/** Where "Leipzig University" and "University of Leipzig" are one. In America and East Asia they are often two. */
const EITHER_ORDER = 'AT AU BE CH DE DK ES FI FR GB IE IT NL NO NZ PL QA SE ZA'.split(' ');

/** A name's parts: "UCL (University College London)", "EPFL – École…", "Birkbeck, University of London". */
export const partsOf = (name: string): string[] => {
  const [, outside = name, inside = ''] = /^(.+?) ?\((.+)\)$/.exec(name) ?? [];
  const [, head = '', tail = ''] = /^(.+?)(?: [-–]|,) (.+)$/.exec(outside) ?? [];
  const restates =
    ACRONYM.test(outside) ||
    ACRONYM.test(inside.split(' ')[0] ?? '') ||
    /institute|universi|tech$/i.test(inside);
  const isWholeAlone =
    ACRONYM.test(head) || countryNamed(tail) || /^(the )?university of (london|dublin)$/i.test(tail);
  return [
    ...(inside && restates ? [outside, inside] : []),
    ...(head && isWholeAlone ? [head] : []),
    ...(ACRONYM.test(head) && tail.includes(' ') ? [tail] : []),
  ];
};

const reordered = (name: string): string =>
  name
    .replace(/^(\S+) University of Technology$/, 'Technical University $1')
    .replace(/^(\S+) University$/, 'University $1');

/** Other keys under which the same university may be known. */
export const otherKeys = (name: string, country: string | null): string[] => {
  const variants = [...partsOf(name), ...(EITHER_ORDER.includes(country ?? '') ? [reordered(name)] : [])];
  return unique(variants.filter((variant) => variant !== name).map(keyOf));
};
