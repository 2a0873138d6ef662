import Papa from 'papaparse';

import { FileProblem } from '../problems';
import { checkRowCount } from './table';
import type { Reading, SourceRow, SourceTable } from './table';

type HeaderScore = Reading['score'];

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 30;
const MAX_COLUMNS = 500;

const isFilled = (cell: string): boolean => cell.trim() !== '';

/** The header is the row near the top that names the most known columns, or else the fullest one. */
const findHeader = (grid: string[][], score: HeaderScore): { index: number; merit: number } =>
  grid
    .slice(0, HEADER_SEARCH_ROWS)
    .map((cells) => cells.slice(0, MAX_COLUMNS).filter(isFilled))
    .map((names, index) => ({ index, merit: score(names) * MAX_COLUMNS + names.length }))
    .reduce((best, next) => (next.merit > best.merit ? next : best), { index: 0, merit: 0 });

/** Three known names in one row are not chance. */
export const hasHeader = (grid: string[][], score: HeaderScore): boolean =>
  findHeader(grid, score).merit >= 3 * MAX_COLUMNS;

export const withBestHeader = <T>(options: T[], gridOf: (option: T) => string[][], score: HeaderScore): T =>
  options
    .map((option) => ({ option, merit: findHeader(gridOf(option), score).merit }))
    .reduce((best, next) => (next.merit > best.merit ? next : best)).option;

export const tableOfGrid = (grid: string[][], { score, limits }: Reading): SourceTable => {
  const { index } = findHeader(grid, score);
  const header = (grid[index] ?? []).map((name) => name.trim());
  if (header.length > MAX_COLUMNS) throw new FileProblem(`A file can have at most ${MAX_COLUMNS} columns.`);
  const columns = header.map((name, at) =>
    name && header.indexOf(name) === at ? name : `${name || 'Column'} (${at + 1})`,
  );

  checkRowCount(grid.filter((values, at) => at > index && values.some(isFilled)).length, limits);
  const rows = grid.flatMap((values, at): SourceRow[] => {
    const repeatsHeader = header.every((name, column) => values[column]?.trim() === name);
    if (at <= index || repeatsHeader || !values.some(isFilled)) return [];
    const cells = new Map(columns.map((name, column) => [name, [values[column] ?? '']]));
    const fault = values.slice(columns.length).some(isFilled)
      ? `The row has ${values.length} cells and the header ${columns.length}. Put quotes around a cell that holds the separator.`
      : undefined;
    return [{ number: at + 1, cells, fault }];
  });
  return { columns, rows };
};

export const readDelimited = (source: string, reading: Reading): SourceTable => {
  const text = source.replace(/\r\n?/g, '\n');
  const top = text.slice(0, 100_000);
  const delimiter = withBestHeader(
    DELIMITERS,
    (option) => Papa.parse<string[]>(top, { delimiter: option, preview: HEADER_SEARCH_ROWS }).data,
    reading.score,
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // After a stray quote the parser swallows the rows that follow, so none of them could be accounted for.
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) {
    throw new FileProblem(
      `Row ${(broken.row ?? 0) + 1} has a quote that is not closed. Inside a quoted cell, write a quote as "".`,
    );
  }
  return tableOfGrid(data, reading);
};
