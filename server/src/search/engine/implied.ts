import { COUNTRY_NAMES } from '@student-career/contract/countries';
import type { FilterName, SearchCriteria } from '@student-career/contract/search';

import { QUERY_PART } from '../text/query';
import { chosenValues } from './filters';
import { keyOf } from './groups';
import type { ListingIndex } from './listing-index';

const LONGEST_NAME = 4;
const PLACE_LEADS = new Set([' in', ' near', ' in the']);

const SAYINGS: [string, SearchCriteria][] = [
  ['job, jobs', { kind: 'job' }],
  ['intern, interns, internship, internships, praktikum', { kind: 'internship' }],
  ['programs, programmes, degree, degrees', { kind: 'program' }],
  ['masters, msc, mba, postgraduate', { kind: 'program', degreeLevel: ['postgrad'] }],
  ['bachelor, bachelors, bsc', { kind: 'program', degreeLevel: ['undergrad'] }],
  ['scholarship, scholarships', { kind: 'scholarship' }],
  ['need based', { basis: ['need'] }],
  ['merit based', { basis: ['merit'] }],
  ['remote, work from home', { workMode: ['remote'] }],
  ['hybrid', { workMode: ['hybrid'] }],
  ['onsite, on site', { workMode: ['onsite'] }],
  ['part time', { employmentType: ['parttime'] }],
  ['full time', { employmentType: ['fulltime'] }],
  ['entry level', { entryLevel: true }],
  ['paid', { paid: true }],
  ['visa sponsorship, with visa sponsorship, with sponsorship', { visa: 'sponsors' }],
];

const MEANINGS = new Map(
  SAYINGS.flatMap(([names, meaning]) => names.split(', ').map((name) => [keyOf(name), meaning])),
);

const COUNTRIES = new Map([
  ...Object.entries(COUNTRY_NAMES).map(([code, name]) => [keyOf(name), code] as const),
  ...['uk', 'england', 'scotland', 'wales', 'britain'].map((name) => [keyOf(name), 'GB'] as const),
  ...['us', 'usa', 'america'].map((name) => [keyOf(name), 'US'] as const),
]);

/** These read as filters and are the names of work. */
const JOB_WORDS = /^ (?:paid (?:media|search|social)|remote sensing|hybrid cloud)/;

/** A name that may be an everyday word (Reading, Jersey, us) is a place only after "in". */
const placeNamed = (index: ListingIndex, key: string, led: boolean): SearchCriteria | undefined => {
  const code = COUNTRIES.get(key);
  if (code && (led || (key !== ' us' && index.groups.country.all.has(code)))) return { country: [code] };
  const city = led ? index.groups.city.all.get(key) : undefined;
  return city && { city: [city.label] };
};

/** What the longest run of parts from `from` means, and where it ends. */
const meaningAt = (
  index: ListingIndex,
  parts: string[],
  from: number,
): [SearchCriteria, number] | undefined => {
  const keyBetween = (start: number, end: number): string => keyOf(parts.slice(start, end).join(' '));
  if (JOB_WORDS.test(keyBetween(from, from + 2))) return undefined;
  const start = [from + 2, from + 1].find((end) => PLACE_LEADS.has(keyBetween(from, end))) ?? from;

  for (let end = Math.min(parts.length, start + LONGEST_NAME); end > start; end--) {
    if (parts.slice(from, end).some((part) => /^[-"“„]/.test(part))) continue;
    const meaning =
      MEANINGS.get(keyBetween(from, end)) ?? placeNamed(index, keyBetween(start, end), start > from);
    if (meaning) return [meaning, end];
  }
  return undefined;
};

/** The filters that the words imply and the query that is left, or null when they add nothing to those in use. */
export const impliedCriteria = (index: ListingIndex, criteria: SearchCriteria): SearchCriteria | null => {
  const parts = criteria.q?.match(QUERY_PART) ?? [];
  const left: string[] = [];
  const implied: SearchCriteria = {};
  for (let at = 0; at < parts.length;) {
    const [meaning, end = at + 1] = meaningAt(index, parts, at) ?? [];
    if (!meaning) left.push(...parts.slice(at, end));
    const { country, city } = implied;
    Object.assign(implied, meaning);
    if (country && meaning?.country) implied.country = [...country, ...meaning.country];
    if (city && meaning?.city) implied.city = [...city, ...meaning.city];
    at = end;
  }

  if (implied.kind === 'program' && implied.employmentType) {
    implied.studyMode = implied.employmentType;
    delete implied.employmentType;
  }
  const addsSomething = (Object.keys(implied) as FilterName[]).some((name) =>
    chosenValues(implied, name).some((value) => !chosenValues(criteria, name).includes(value)),
  );
  return addsSomething ? { ...implied, q: left.join(' ') } : null;
};
