import { FileProblem } from '../problems';

/** One record of a file. A cell holds several values where JSON or XML had a list. */
export interface SourceRow {
  number: number;
  cells: Map<string, string[]>;
  /** Why the record's cells cannot be trusted. */
  fault?: string;
}

export interface SourceTable {
  columns: string[];
  rows: SourceRow[];
  /** Who the file as a whole says it is from. */
  publisher?: string;
}

export interface Limits {
  bytes: number;
  rows: number;
}

/** What every reader is told. */
export interface Reading {
  limits: Limits;
  /** How many of these names are known columns. It picks the header row, the delimiter and the sheet. */
  score: (names: string[]) => number;
}

const MEGABYTE = 1024 * 1024;

export const tooLarge = (what: string): FileProblem =>
  new FileProblem(`${what}. Split the file.`, 'TOO_LARGE');

export const checkSize = (bytes: number, limits: Limits): void => {
  if (bytes > limits.bytes) throw tooLarge(`A file can be at most ${limits.bytes / MEGABYTE} MB`);
};

export const checkRowCount = (rows: number, limits: Limits): void => {
  if (rows === 0) throw new FileProblem('The file has no rows to import.');
  if (rows > limits.rows) throw tooLarge(`A file can have at most ${limits.rows.toLocaleString('en')} rows`);
};
