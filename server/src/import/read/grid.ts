import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';

import { FileProblem } from '../problems';
import type { HeaderScore, SourceRow, SourceTable } from './table';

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

const withBestHeader = <T>(options: T[], gridOf: (option: T) => string[][], score: HeaderScore): T =>
  options
    .map((option) => ({ option, merit: findHeader(gridOf(option), score).merit }))
    .reduce((best, next) => (next.merit > best.merit ? next : best)).option;

const tableOf = (grid: string[][], score: HeaderScore): SourceTable => {
  const { index } = findHeader(grid, score);
  const header = (grid[index] ?? []).map((name) => name.trim());
  if (header.length > MAX_COLUMNS) throw new FileProblem(`A file can have at most ${MAX_COLUMNS} columns.`);
  const columns = header.map((name, at) =>
    name && header.indexOf(name) === at ? name : `${name || 'Column'} (${at + 1})`,
  );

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

export const readDelimited = (source: string, score: HeaderScore): SourceTable => {
  const text = source.replace(/\r\n?/g, '\n');
  const top = text.slice(0, 100_000);
  const delimiter = withBestHeader(
    DELIMITERS,
    (option) => Papa.parse<string[]>(top, { delimiter: option, preview: HEADER_SEARCH_ROWS }).data,
    score,
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // After a stray quote the parser swallows the rows that follow, so none of them could be accounted for.
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) {
    throw new FileProblem(
      `Row ${(broken.row ?? 0) + 1} has a quote that is not closed. Inside a quoted cell, write a quote as "".`,
    );
  }
  return tableOf(data, score);
};

const cellText = (cell: unknown): string => {
  if (cell instanceof Date) return cell.toISOString().replace('T00:00:00.000Z', '');
  return ['string', 'number', 'boolean'].includes(typeof cell) ? String(cell) : '';
};

const readSheets = async (bytes: Buffer, maxBytes: number): Promise<string[][][]> => {
  let unpacked = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > maxBytes)
    throw new FileProblem('The workbook is too large once unpacked. Split it.', 'TOO_LARGE');
  const sheets = await readXlsxFile(bytes);
  return sheets.map(({ data }) => data.map((cells) => cells.map(cellText)));
};

export const readWorkbook = async (
  bytes: Buffer,
  score: HeaderScore,
  maxBytes: number,
): Promise<SourceTable> => {
  const sheets = await readSheets(bytes, maxBytes).catch((error: unknown) => {
    if (error instanceof FileProblem) throw error;
    throw new FileProblem('This is not a readable .xlsx workbook. Save it again as .xlsx or CSV.');
  });
  const tables = sheets.filter((grid) => findHeader(grid, score).merit >= 3 * MAX_COLUMNS);
  if (tables.length > 1) {
    throw new FileProblem(`The workbook has ${tables.length} sheets of listings. Save each as its own file.`);
  }
  return tableOf(
    withBestHeader([[], ...sheets], (grid) => grid, score),
    score,
  );
};
