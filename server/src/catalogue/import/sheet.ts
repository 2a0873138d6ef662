import type {
  ImportColumn,
  ImportField,
  ImportKind,
  ImportReport,
} from '@student-career/contract/catalogue/imports';

import { matchByContents } from './columns/contents';
import { matchColumn, matchColumns, parseOverrides } from './columns/match';
import type { ColumnMatch } from './columns/match';
import { columnsByField, MappedRow } from './columns/row';
import type { ColumnsByField, Defaults } from './columns/row';
import { FileProblem } from './problems';
import { readTable } from './read/file';
import type { SourceFile } from './read/file';
import { lengthOf } from './read/peek';
import type { FileNotes, Limits, SourceRow } from './read/table';
import { IN_MEMORY } from './spool';
import type { Spool } from './spool';
import { surveyRows } from './survey';
import type { Survey } from './survey';
import { clipped, oneLine } from './text';

export interface SheetOptions {
  limits: Limits;
  kind?: ImportKind;
  /** Each as "Their column=field". */
  map?: string[];
  defaults?: Defaults;
  encoding?: string;
  spool?: Spool;
  /** A source may have nothing to offer. Any other empty file is a mistake. */
  mayBeEmpty?: boolean;
}

/** How to read a file's rows. It is plain data, so that it can go to threads. */
export interface Layout {
  /** Left out for a file of jobs and internships, where each row's title tells which it is. */
  kind: ImportKind | undefined;
  byField: ColumnsByField;
  defaults: Defaults;
  /** The column whose titles are written "Employer: Role". */
  sharedTitle: string | undefined;
}

/** A file whose columns have been matched to fields. */
export interface Sheet
  extends Omit<Survey, 'columns'>, Pick<ImportReport, 'unusedColumns' | 'guessedColumns'> {
  layout: Layout;
  notes: FileNotes;
  columns: ImportColumn[];
  /** Cells that prove the order of day and month. */
  tellingDates: string[];
}

const kindOfFile = (fileName: string, matches: ColumnMatch[]): ImportKind | undefined => {
  const has = (...fields: ImportField[]): boolean => matches.some(({ field }) => fields.includes(field));
  const names = matches.map(({ name }) => name).join(' ');
  if (has('kind', 'pay', 'payMin', 'payMax')) return undefined;
  const isBare = !has('description', 'deadline', 'section', 'employmentType', 'posted');
  const namesOneThing = !(has('title') && has('organisation'));
  if (isBare && has('ranking', 'livingCost', 'rent')) return 'university';
  if (isBare && namesOneThing && /universit|institution|college|two.?code/i.test(`${fileName} ${names}`)) {
    return 'university';
  }
  if (has('tuition', 'modules') || /course|program/i.test(names)) return 'program';
  return has('award', 'basis') || /scholarship/i.test(`${fileName} ${names}`) ? 'scholarship' : undefined;
};

/** Feeds with no field for the employer write every title in this way. */
const EMPLOYER_AND_ROLE = /^([^:]{2,60}): (.+)$/s;
const EMPLOYER_COLUMN = 'The title, before its colon';

const withEmployerApart = (row: SourceRow, column: string): SourceRow => {
  const [, employer, role] = EMPLOYER_AND_ROLE.exec(row.cells.get(column)?.[0] ?? '') ?? [];
  if (!employer || !role) return row;
  return { ...row, cells: new Map(row.cells).set(EMPLOYER_COLUMN, [employer]).set(column, [role]) };
};

const MAX_ROW_CHARACTERS = 300_000;
const MAX_ROW_VALUES = 2000;

/** Counts the matched cells only, so that a source's bulky extras do no harm. */
const withinBounds = (row: SourceRow, used: string[]): SourceRow => {
  const values = used.flatMap((name) => row.cells.get(name) ?? []);
  if (lengthOf(values) <= MAX_ROW_CHARACTERS && values.length <= MAX_ROW_VALUES) return row;
  const fault = `A row can have at most ${MAX_ROW_CHARACTERS.toLocaleString('en')} characters, in ${MAX_ROW_VALUES.toLocaleString('en')} values.`;
  return { ...row, fault };
};

export const mappedRows = ({ byField, defaults, sharedTitle }: Layout, rows: SourceRow[]): MappedRow[] => {
  const used = [...byField].flatMap(([field, names]) => (field === 'ignore' ? [] : names));
  return rows
    .map((row) => (sharedTitle ? withEmployerApart(row, sharedTitle) : row))
    .map((row) => new MappedRow(withinBounds(row, used), byField, defaults));
};

const sharedTitleOf = ({ sample }: Survey, matches: ColumnMatch[]): string | undefined => {
  const title = matches.find(({ field }) => field === 'title')?.name;
  if (!title || matches.some(({ field }) => field === 'organisation')) return undefined;
  return sample.every(({ cells }) => EMPLOYER_AND_ROLE.test(cells.get(title)?.[0] ?? '')) ? title : undefined;
};

const DATE_FIELDS: ImportField[] = ['deadline', 'posted', 'starts'];

/** Reads a file once, sets its rows aside, and settles what its columns are. */
export const openSheet = async (file: SourceFile, options: SheetOptions): Promise<Sheet> => {
  const overrides = parseOverrides(options.map ?? []);
  const score = (names: string[]): number =>
    new Set(names.flatMap((name) => matchColumn(name, overrides)?.field ?? [])).size;
  const { rows, notes } = readTable(file, { ...options, score });
  const survey = await surveyRows(rows, options.spool ?? IN_MEMORY);
  if (survey.rowCount === 0 && !options.mayBeEmpty) throw new FileProblem('The file has no rows to import.');

  const named = survey.rowCount > 0 ? matchColumns([...survey.columns.keys()], overrides) : [];
  const kind = options.kind ?? kindOfFile(file.name, named);
  const guessed = kind === 'university' ? [] : matchByContents(survey, named);
  const matches = [...named, ...guessed];
  const sharedTitle = options.defaults?.organisation ? undefined : sharedTitleOf(survey, matches);
  if (sharedTitle) matches.push({ name: EMPLOYER_COLUMN, field: 'organisation', rank: 0 });

  const defaults = { ...options.defaults, organisation: options.defaults?.organisation ?? notes.publisher };
  const columns = [...survey.columns].map(([name, column]) => ({
    ...column,
    name,
    field: matches.find((match) => match.name === name)?.field ?? null,
  }));
  return {
    ...survey,
    layout: { kind, byField: columnsByField(matches), defaults, sharedTitle },
    notes,
    columns: columns.map(({ name, field, example }) => ({
      name,
      field,
      example: clipped(oneLine(example), 80),
    })),
    tellingDates: columns.flatMap(({ field, dates }) =>
      field && DATE_FIELDS.includes(field) ? [...dates.values()] : [],
    ),
    guessedColumns: guessed.map(({ name, field }) => ({ name, field })),
    unusedColumns: columns
      .filter(({ field, characters }) => !field && characters > 0)
      .sort((a, b) => b.characters - a.characters)
      .map(({ name }) => name),
  };
};

export const hasNames = ({ layout: { kind, byField }, rowCount }: Sheet): boolean =>
  rowCount === 0 || byField.has('title') || (kind === 'university' && byField.has('organisation'));

export const requireNames = (sheet: Sheet): void => {
  if (hasNames(sheet)) return;
  const names = clipped(sheet.columns.map(({ name }) => clipped(name, 40)).join(', '), 500);
  throw new FileProblem(`No column holds the title. Match a column to it. The columns are ${names}.`);
};
