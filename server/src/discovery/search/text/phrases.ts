import type { ListingKind } from '@student-career/contract/catalogue/listings';
import { KIND_WORDS } from '@student-career/contract/discovery/kind-words';
import type { SearchCriteria } from '@student-career/contract/discovery/search';

import { wordsOf } from '../../../platform/text/words';

type Table = [names: string, meaning: SearchCriteria][];

const WORK: Table = [
  [KIND_WORDS.job.join(', '), { kind: ['job', 'internship'] }],
  [KIND_WORDS.internship.join(', '), { kind: 'internship' }],
  [
    'graduate, graduates, grad, new grad, new graduate, recent graduate, graduate scheme, graduate schemes, grad scheme, graduate program, graduate programme, entry level, early career, junior, jr, fresher, freshers, no experience, for students',
    { entryLevel: true },
  ],
  ['senior, sr', { level: ['senior'] }],
  ['remote, fully remote, work from home, wfh', { workMode: ['remote'] }],
  ['hybrid', { workMode: ['hybrid'] }],
  ['onsite, on site, in person', { workMode: ['onsite'] }],
  ['part time, parttime, teilzeit', { employmentType: ['parttime'] }],
  ['full time, fulltime, vollzeit', { employmentType: ['fulltime'] }],
  ['paid', { paid: true }],
  [
    'visa sponsorship, sponsorship, visa sponsor, visa sponsored, sponsor visa, sponsors visa, sponsors visas, skilled worker visa, h1b, h 1b, h1b sponsorship',
    { visa: 'licensed' },
  ],
];

const MASTERS = 'master, masters, msc, master degree, masters degree';
const BACHELORS = 'bachelor, bachelors, bsc, bachelor degree, bachelors degree';
const DOCTORATES = 'phd, doctorate, doctoral';

const PROGRAMS: Table = [
  ['program, programme, programs, programmes, degree, degrees', { kind: 'program' }],
  [MASTERS, { qualification: ['master'] }],
  [BACHELORS, { qualification: ['bachelor'] }],
  [DOCTORATES, { qualification: ['doctorate'] }],
  ['postgraduate', { degreeLevel: ['postgrad'] }],
  ['undergraduate', { degreeLevel: ['undergrad'] }],
  ['one year, 1 year', { maxMonths: 12 }],
  ['two year, 2 year', { maxMonths: 24 }],
  ['part time', { studyMode: ['parttime'] }],
  ['full time', { studyMode: ['fulltime'] }],
  ['online, distance learning', { studyMode: ['online'] }],
  ['english taught, taught in english', { language: ['English'] }],
  ['no tuition, tuition free, free tuition, no fees, no tuition fees', { maxTuition: 0 }],
];

const SCHOLARSHIPS: Table = [
  [[...KIND_WORDS.scholarship, 'funding', 'funded'].join(', '), { kind: 'scholarship' }],
  [MASTERS, { studyLevel: ['master'] }],
  [`${BACHELORS}, undergraduate`, { studyLevel: ['bachelor'] }],
  [DOCTORATES, { studyLevel: ['doctorate'] }],
  ['postgraduate', { studyLevel: ['master', 'doctorate'] }],
  ['need based', { basis: ['need'] }],
  ['merit based', { basis: ['merit'] }],
];

const byName = (table: Table): Map<string, SearchCriteria> =>
  new Map(
    table.flatMap(([names, meaning]) => names.split(', ').map((name) => [wordsOf(name).join(' '), meaning])),
  );

/** What a run of folded words means in a search for each kind of listing. */
export const PHRASES: Record<ListingKind, Map<string, SearchCriteria>> = {
  job: byName(WORK),
  internship: byName(WORK),
  program: byName(PROGRAMS),
  scholarship: byName(SCHOLARSHIPS),
};

/** After a filter, as in "summer work", these add nothing. */
export const WORDS_FOR_WORK = /^(?:work|roles?|positions?|opportunit(?:y|ies)|vacanc(?:y|ies)|openings?)$/;
