import { isEntryLevel } from '@student-career/contract/catalogue/listings';
import type { ListingContent, ListingKind, ListingLevel } from '@student-career/contract/catalogue/listings';

import { termsIn } from '../../facts/work/terms';
import { INTERNSHIP, JUNIOR, namesInternship, titleWords } from '../../facts/work/titles';
import { isNo, isYes } from '../../values/flags';
import type { MappedRow } from '../columns/row';
import { quoted, RowProblem } from '../problems';
import { nameKey } from '../text';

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
  const isSeasonal = /^(spring|summer|fall|autumn|winter) \d{4}$/i.test(row.text('starts'));
  const isMarked = INTERNSHIP.test(nameKey(row.all('employmentType', 'level')));
  return namesInternship(titleWords(row.text('title'))) || isSeasonal || isMarked ? 'internship' : 'job';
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

/** Job boards' names for a level. The first that fits wins, so "Mid-Senior level" is not senior. */
const LEVEL_WORDS: [ListingLevel, RegExp][] = [
  ['student', /\bstudent\b/],
  ['entry', JUNIOR],
  ['experienced', /\b(mid|associate|intermediate|experienced|berufserfahren|confirme)\b/],
  ['senior', /\b(senior|lead|principal|director|executive|teamleitung)\b/],
];

const levelOf = (row: MappedRow, kind: ListingKind): ListingContent['level'] => {
  if (kind === 'internship') return null;
  const words = nameKey(row.all('level', 'employmentType'));
  return isYes(row.text('level')) ? 'entry' : (LEVEL_WORDS.find(([, name]) => name.test(words))?.[0] ?? null);
};

const minYearsOf = (row: MappedRow): number | null => {
  const text = row.text('minYears');
  const isInMonths =
    /months/i.test(row.cells('minYears')[0]?.column ?? '') || /^[\d\s+–-]+months/i.test(text);
  const [figure] = (isInMonths ? /^\d{1,3}(?!\d)/ : /^\d\d?(\.\d)?(?!\d)/).exec(text) ?? [];
  if (!figure) return null;
  return isInMonths ? Number((Number(figure) / 12).toFixed(2)) : Number(figure);
};

type Terms = Pick<ListingContent, 'employmentType' | 'level' | 'entryLevel' | 'terms' | 'visa' | 'minYears'>;

/** What the row's columns state. The title and text are read later, with their sentences. */
export const termsOf = (row: MappedRow, kind: ListingKind): Terms => {
  const level = levelOf(row, kind);
  return {
    employmentType: employmentTypeIn(row.all('employmentType')),
    level,
    entryLevel: level ? isEntryLevel(level) : kind === 'internship',
    terms: termsIn(row.all('starts')).slice(0, 12),
    visa: visaIn(row.text('visa')),
    minYears: minYearsOf(row),
  };
};

export const isActive = (row: MappedRow): boolean =>
  !row
    .cells('active')
    .flatMap(({ values }) => values.map((value) => value.trim()))
    .some(
      (value) => isNo(value) || /^(closed|inactive|expired|filled|archived|draft|cancell?ed)$/i.test(value),
    );
