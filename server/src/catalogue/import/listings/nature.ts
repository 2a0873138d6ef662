import type { ListingContent, ListingKind } from '@student-career/contract/catalogue/listings';

import { isNo, isYes } from '../../values/flags';
import type { MappedRow } from '../columns/row';
import { quoted, RowProblem } from '../problems';
import { nameKey } from '../text';

const INTERNSHIP =
  /\b(interns?|internships?|co ?op|apprentice(ship)?s?|praktik\w+|werkstudent\w*|working student|ausbildung|stagiaire|alternan(ce|t\w*)|apprentie?|stazy\w+|praktyk\w+|practicas|becario|estagi\w+|(summer|industrial|student|year) placement|placement (year|student)|summer (analyst|associate|student))\b|^stage\b(?! manager| hand)|インターン|인턴|实习/;
/** Those who run internships are not interns. */
const RUNS_INTERNSHIPS =
  /\b(intern|internship|apprenticeship|co ?op)s? (program(me)?s? )?(manager|coordinator|director|recruiter|lead)\b/;
const JUNIOR =
  /\b(junior|jr|entry ?level|new grad\w*|graduate|grad|early career|trainee|student|berufseinst\w+|absolvent\w*|debutant\w*|mlodszy)\b|新卒|신입/;
const SENIOR = /\b(senior|sr|staff|principal|lead|head|director|vp|chief)\b/;

const KIND_WORDS: [ListingKind, RegExp][] = [
  ['internship', INTERNSHIP],
  ['job', /^(jobs?|vacancy|position|employment|full ?time|part ?time)$/],
  ['program', /^(program(me)?s?|courses?|degree)$/],
  ['scholarship', /^(scholarships?|grant|bursary|fellowship)$/],
];

const kindNamed = (text: string): ListingKind | undefined =>
  KIND_WORDS.find(([, words]) => words.test(nameKey(text)))?.[0];

/** A kind column comes first, then the kind of the file, then what the title and contract say. */
export const kindOf = (row: MappedRow, fileKind: ListingKind | undefined): ListingKind => {
  const stated = row.text('kind');
  const kind = stated ? kindNamed(stated) : fileKind;
  if (stated && !kind) {
    throw new RowProblem(`The kind ${quoted(stated)} is not job, internship, program or scholarship.`);
  }
  if (kind) return kind;

  const type = kindNamed(row.text('employmentType'));
  if (type && type !== 'job') return type;
  const title = nameKey(row.text('title'));
  const isSeasonal = /^(spring|summer|fall|autumn|winter) \d{4}$/i.test(row.text('starts'));
  const isNamed = INTERNSHIP.test(title) && !RUNS_INTERNSHIPS.test(title);
  return isNamed || isSeasonal || INTERNSHIP.test(nameKey(row.all('employmentType', 'level')))
    ? 'internship'
    : 'job';
};

const employmentTypeIn = (text: string): ListingContent['employmentType'] => {
  if (/full.?time|vollzeit|temps plein|cdi\b/i.test(text)) return 'fulltime';
  return /part.?time|teilzeit|temps partiel|werkstudent|minijob/i.test(text) ? 'parttime' : null;
};

const visaIn = (text: string): ListingContent['visa'] => {
  if (/citizen/i.test(text)) return 'citizens';
  if (/\bnot (stated|specified|known)/i.test(text)) return null;
  if (isNo(text) || /\b(no|not|none|unavailable)\b/i.test(text)) return 'none';
  return isYes(text) || /offer|sponsors|available|provided/i.test(text) ? 'sponsors' : null;
};

type Terms = Pick<ListingContent, 'employmentType' | 'entryLevel' | 'visa' | 'minYears'>;

export const termsOf = (row: MappedRow, kind: ListingKind): Terms => {
  const title = nameKey(row.text('title'));
  const isMarked = isYes(row.text('level')) || JUNIOR.test(nameKey(row.all('level', 'employmentType')));
  const years = /^\d\d?(\.\d)?(?!\d)/.exec(row.text('minYears'));
  return {
    employmentType: employmentTypeIn(row.all('employmentType')) ?? employmentTypeIn(title),
    entryLevel: kind === 'internship' || isMarked || (JUNIOR.test(title) && !SENIOR.test(title)),
    visa: visaIn(row.text('visa')),
    minYears: years && Number(years[0]),
  };
};

export const isActive = (row: MappedRow): boolean =>
  !row
    .cells('active')
    .flatMap(({ values }) => values.map((value) => value.trim()))
    .some(
      (value) => isNo(value) || /^(closed|inactive|expired|filled|archived|draft|cancell?ed)$/i.test(value),
    );
