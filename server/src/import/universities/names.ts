import { nameKey, unique } from '../text';

const SMALL_WORDS = /\b(the|of|at|in|and|for|de|di|del|der|zu|degli studi)\b/g;
const LEGAL_FORM = / (inc|llc|ltd|limited|plc|gmbh|corp|corporation)$/;
const ACRONYM = /^(?=(?:.*\p{Lu}){2})[\p{L}&.-]{2,12}$/u;

export const soundsAcademic = (name: string): boolean =>
  /\b(universi\w+|college|hochschule|polytechnic|institute of technology|school of)\b/.test(nameKey(name));

/** "The University of Hamburg" and "Universität Hamburg" agree. Word order counts: Miami University is not the University of Miami. */
const keyOf = (name: string): string =>
  nameKey(name)
    .replace(LEGAL_FORM, '')
    .replace(/\buniversi\w+/g, 'university')
    .replace(/\b(technische|tu)\b( university)?/g, 'technical university')
    .replace(SMALL_WORDS, '')
    .replaceAll(' ', '') || name;

/** The key under which an organisation is found, leaving out an acronym in brackets. */
export const orgKey = (name: string): string =>
  keyOf(name.replace(/\(([^()]*)\)/g, (all, inner: string) => (ACRONYM.test(inner.trim()) ? '' : all)));

/** Other keys that a name implies: "Politecnico di Milano (POLIMI)", "EPFL – École polytechnique…". */
export const otherKeys = (name: string): string[] => {
  const [, outside = '', inside = ''] = /^(.+?) ?\((.+)\)$/.exec(name) ?? [];
  const [, short = '', long = ''] = /^(\S+)(?: [-–]|,) (.+)$/.exec(name) ?? [];
  const parts = [
    ...(ACRONYM.test(inside) ? [inside] : []),
    ...(soundsAcademic(inside) || inside.startsWith('UC') ? [outside, inside] : []),
    ...(ACRONYM.test(short) && long.includes(' ') ? [short, long] : []),
    ...(/^(.+ (?:College|School)\b.*), University of \w+$/.exec(name)?.slice(1) ?? []),
  ];
  return unique(parts.map(keyOf));
};
