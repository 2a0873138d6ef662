import { FileProblem } from '../problems';
import { peek } from './peek';
import type { Reading, SourceRow } from './table';

type HeaderScore = Reading['score'];

/** A row of a CSV file or a sheet. */
export interface GridRow extends Pick<SourceRow, 'number' | 'isHidden'> {
  values: string[];
  /** By the cell's position. */
  hyperlinks?: Map<number, string>;
}

export const HEADER_SEARCH_ROWS = 30;
const MAX_COLUMNS = 500;

export const checkColumnCount = (count: number): void => {
  if (count > MAX_COLUMNS) throw new FileProblem(`A file can have at most ${MAX_COLUMNS} columns.`);
};

const isFilled = (cell: string): boolean => cell.trim() !== '';

/** The header is the row near the top that names the most known columns, or else the fullest one. */
const findHeader = (top: string[][], score: HeaderScore): { index: number; merit: number } =>
  top
    .map((cells) => cells.slice(0, MAX_COLUMNS).filter(isFilled))
    .map((names, index) => ({ index, merit: score(names) * MAX_COLUMNS + names.length }))
    .reduce((best, next) => (next.merit > best.merit ? next : best), { index: 0, merit: 0 });

/** Three known names in one row are not chance. */
export const hasHeader = (top: string[][], score: HeaderScore): boolean =>
  findHeader(top, score).merit >= 3 * MAX_COLUMNS;

export const withBestHeader = <T>(options: T[], topOf: (option: T) => string[][], score: HeaderScore): T =>
  options
    .map((option) => ({ option, merit: findHeader(topOf(option), score).merit }))
    .reduce((best, next) => (next.merit > best.merit ? next : best)).option;

export interface Grid {
  /** The rows among which the header is. */
  top: string[][];
  rows: AsyncIterable<GridRow>;
}

export const openGrid = async (source: AsyncIterable<GridRow> | Iterable<GridRow>): Promise<Grid> => {
  const [top, rows] = await peek(source, ({ length }) => length === HEADER_SEARCH_ROWS);
  return { top: top.map(({ values }) => values), rows };
};

export async function* rowsOfGrid({ top, rows }: Grid, score: HeaderScore): AsyncGenerator<SourceRow> {
  const { index } = findHeader(top, score);
  const header = (top[index] ?? []).map((name) => name.trim());
  checkColumnCount(header.length);
  const columns = header.map((name, at) =>
    name && header.indexOf(name) === at ? name : `${name || 'Column'} (${at + 1})`,
  );

  let passed = 0;
  for await (const { values, hyperlinks, ...row } of rows) {
    const repeatsHeader = header.every((name, column) => (values[column]?.trim() ?? '') === name);
    if (passed++ <= index || repeatsHeader || !values.some(isFilled)) continue;
    const surplus = values.slice(columns.length).filter(isFilled);
    yield {
      ...row,
      cells: new Map(columns.map((name, column) => [name, [values[column] ?? '']])),
      hyperlinks: hyperlinks && new Map([...hyperlinks].map(([at, link]) => [columns[at] ?? '', link])),
      ...(surplus.length > 0 && {
        surplus,
        fault: `The row has ${values.length} cells and the header ${columns.length}. Put quotes around a cell that holds the separator.`,
      }),
    };
  }
}
