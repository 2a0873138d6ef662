import type { FilterName, SearchCriteria } from '@student-career/contract/discovery/search';
import { COUNTRY_NAMES } from '@student-career/contract/platform/countries';

import { QUERY_PART, withoutFillers } from '../text/query';
import { chosenValues } from './filters';
import { keyOf } from './groups';
import type { ListingIndex } from './listing-index';

const LONGEST_NAME = 4;
const PLACE_LEADS = new Set([' in', ' near', ' in the']);

const SAYINGS: [string, SearchCriteria][] = [
  ['job, jobs', { kind: 'job' }],
  [
    'graduate job, graduate jobs, grad job, grad jobs, graduate scheme, new grad',
    { kind: 'job', entryLevel: true },
  ],
  ['intern, interns, internship, internships, praktikum', { kind: 'internship' }],
  ['programs, programmes, degree, degrees', { kind: 'program' }],
  ['master, masters, msc, postgraduate', { kind: 'program', degreeLevel: ['postgrad'] }],
  ['bachelor, bachelors, bsc', { kind: 'program', degreeLevel: ['undergrad'] }],
  ['scholarship, scholarships', { kind: 'scholarship' }],
  ['one year, 1 year', { maxMonths: 12 }],
  ['two year, 2 year', { maxMonths: 24 }],
  ['need based', { basis: ['need'] }],
  ['merit based', { basis: ['merit'] }],
  ['remote, work from home', { workMode: ['remote'] }],
  ['hybrid', { workMode: ['hybrid'] }],
  ['onsite, on site', { workMode: ['onsite'] }],
  ['part time', { employmentType: ['parttime'] }],
  ['full time', { employmentType: ['fulltime'] }],
  ['entry level, junior', { entryLevel: true }],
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
const JOB_WORDS = /^ (?:paid (?:media|search|social)|remote sensing|hybrid cloud|scrum master|master data)$/;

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
): [meaning: SearchCriteria | undefined, end: number] => {
  const keyBetween = (start: number, end: number): string => keyOf(parts.slice(start, end).join(' '));
  if (JOB_WORDS.test(keyBetween(from, from + 2))) return [undefined, from + 2];
  const start = [from + 2, from + 1].find((end) => PLACE_LEADS.has(keyBetween(from, end))) ?? from;

  for (let end = Math.min(parts.length, start + LONGEST_NAME); end > start; end--) {
    if (parts.slice(from, end).some((part) => /^[-"“„]/.test(part))) continue;
    const meaning =
      MEANINGS.get(keyBetween(from, end)) ?? placeNamed(index, keyBetween(start, end), start > from);
    if (meaning) return [meaning, end];
  }
  return [undefined, from + 1];
};

/** The filters that the words imply and the query that is left, or null when they add nothing to those in use. */
export const impliedCriteria = (index: ListingIndex, criteria: SearchCriteria): SearchCriteria | null => {
  const parts = criteria.q?.match(QUERY_PART) ?? [];
  const runs: { meaning: SearchCriteria | undefined; parts: string[] }[] = [];
  for (let at = 0; at < parts.length;) {
    const [meaning, end] = meaningAt(index, parts, at);
    runs.push({ meaning, parts: parts.slice(at, end) });
    at = end;
  }
  // "A scholarship for a master's" is a scholarship, and only a program has a duration.
  const kinds = runs.flatMap(({ meaning }) => meaning?.kind ?? []);
  const kind = kinds.includes('scholarship') ? 'scholarship' : kinds.at(-1);
  const applies = (meaning: SearchCriteria): boolean =>
    !meaning.maxMonths || (kind ?? criteria.kind) === 'program';

  const left: string[] = [];
  const implied: SearchCriteria = {};
  for (const { meaning, parts: words } of runs) {
    if (!meaning || !applies(meaning)) {
      left.push(...words);
      continue;
    }
    const { country, city } = implied;
    Object.assign(implied, meaning, kind && { kind });
    if (country && meaning.country) implied.country = [...country, ...meaning.country];
    if (city && meaning.city) implied.city = [...city, ...meaning.city];
  }

  if (implied.kind === 'program' && implied.employmentType) {
    implied.studyMode = implied.employmentType;
    delete implied.employmentType;
  }
  const addsSomething = (Object.keys(implied) as FilterName[]).some((name) =>
    chosenValues(implied, name).some((value) => !chosenValues(criteria, name).includes(value)),
  );
  return addsSomething ? { ...implied, q: withoutFillers(left).join(' ') } : null;
};
