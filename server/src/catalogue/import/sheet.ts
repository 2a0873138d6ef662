import type { ImportColumn, ImportField, ImportKind } from '@student-career/contract/catalogue/imports';

import { matchColumn, matchColumns, parseOverrides } from './columns/match';
import type { ColumnMatch } from './columns/match';
import { columnsByField } from './columns/row';
import type { ColumnsByField, Defaults } from './columns/row';
import { FileProblem } from './problems';
import { readTable } from './read/file';
import type { SourceFile } from './read/file';
import type { Limits, SourceRow, SourceTable } from './read/table';
import { clipped, oneLine } from './text';

export interface SheetOptions {
  limits: Limits;
  kind?: ImportKind;
  /** Each as "Their column=field". */
  map?: string[];
  defaults?: Defaults;
  encoding?: string;
}

/** A file whose columns have been matched to fields. It is plain data, so that parts of it can go to threads. */
export interface Sheet {
  fileName: string;
  /** Left out for a file of jobs and internships, where each row's title tells which it is. */
  kind: ImportKind | undefined;
  columns: ImportColumn[];
  byField: ColumnsByField;
  defaults: Defaults;
  rows: SourceRow[];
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

/** Feeds with no field for the employer write every title as "Employer: Role". */
const splitEmployers = (table: SourceTable, column: string): ColumnMatch[] => {
  const titles = table.rows.map(({ cells }) => /^([^:]{2,60}): (.+)$/s.exec(cells.get(column)?.[0] ?? ''));
  if (!titles.every(Boolean)) return [];
  const name = `${column} (before the colon)`;
  table.rows.forEach(({ cells }, at) =>
    cells.set(name, [titles[at]?.[1] ?? '']).set(column, [titles[at]?.[2] ?? '']),
  );
  return [{ name, field: 'organisation', rank: 0 }];
};

const MAX_ROW_CHARACTERS = 300_000;
const MAX_ROW_VALUES = 2000;

/** Counts the matched cells only, so that a source's bulky extras do no harm. */
const withinBounds = (row: SourceRow, matches: ColumnMatch[]): SourceRow => {
  const values = matches.flatMap(({ name, field }) => (field !== 'ignore' && row.cells.get(name)) || []);
  const characters = values.reduce((sum, { length }) => sum + length, 0);
  if (characters <= MAX_ROW_CHARACTERS && values.length <= MAX_ROW_VALUES) return row;
  const fault = `A row can have at most ${MAX_ROW_CHARACTERS.toLocaleString('en')} characters, in ${MAX_ROW_VALUES.toLocaleString('en')} values.`;
  return { number: row.number, cells: new Map(), fault };
};

export const openSheet = async (file: SourceFile, options: SheetOptions): Promise<Sheet> => {
  const overrides = parseOverrides(options.map ?? []);
  const score = (names: string[]): number =>
    new Set(names.flatMap((name) => matchColumn(name, overrides)?.field ?? [])).size;
  const table = await readTable(file, { ...options, score });
  const matches = matchColumns(table.columns, overrides);

  const title = matches.find(({ field }) => field === 'title');
  if (title && !options.defaults?.organisation && !matches.some(({ field }) => field === 'organisation')) {
    matches.push(...splitEmployers(table, title.name));
  }
  const byField = columnsByField(matches);
  const defaults = { ...options.defaults, organisation: options.defaults?.organisation ?? table.publisher };
  const examples = table.rows.slice(0, 20);
  return {
    fileName: file.name,
    kind: options.kind ?? kindOfFile(file.name, matches),
    byField,
    defaults,
    rows: table.rows.map((row) => withinBounds(row, matches)),
    columns: table.columns.map((name) => ({
      name,
      field: matches.find((match) => match.name === name)?.field ?? null,
      example: clipped(
        oneLine(
          examples
            .flatMap(({ cells }) => cells.get(name) ?? [])
            .find(Boolean)
            ?.slice(0, 500) ?? '',
        ),
        80,
      ),
    })),
  };
};

export const hasNames = ({ kind, columns }: Sheet): boolean =>
  columns.some(({ field }) => field === 'title' || (kind === 'university' && field === 'organisation'));

export const requireNames = (sheet: Sheet): void => {
  if (hasNames(sheet)) return;
  const names = clipped(sheet.columns.map(({ name }) => clipped(name, 40)).join(', '), 500);
  throw new FileProblem(`No column holds the title. Match a column to it. The columns are ${names}.`);
};
