import { FileProblem } from '../problems';

/** One record of a file. A cell holds several values where JSON or XML had a list. */
export interface SourceRow {
  number: number;
  cells: Map<string, string[]>;
  /** Where a workbook's cells lead, by column. */
  hyperlinks?: Map<string, string>;
  isHidden?: boolean;
  /** Why the record's cells cannot be trusted. */
  fault?: string;
  /** Its cells beyond the header's last. */
  surplus?: string[];
}

/** What a file shows of itself as a whole. It is complete once every row has been read. */
export interface FileNotes {
  /** Who it says it is from. */
  publisher?: string;
  /** How many records it says there are. One page of an answer holds fewer. */
  statedRows?: number;
  /** How a CSV file ends, which is all that can show that it was cut. */
  ending?: 'newline' | 'whole row' | 'short row';
}

export interface SourceTable {
  /** Read as they are taken, and only once. */
  rows: AsyncIterable<SourceRow>;
  notes: FileNotes;
}

export interface Limits {
  bytes: number;
  rows: number;
}

/** What every reader is told. */
export interface Reading {
  limits: Limits;
  /** How many of these names are known columns. It picks the header row, the delimiter, the sheet and the list. */
  score: (names: string[]) => number;
  /** For the reader to fill in. */
  notes: FileNotes;
}

const MEGABYTE = 1024 * 1024;
/** A workbook's XML is some twenty times the size of its file. */
const ROOM_TO_UNPACK = 50 * MEGABYTE;

export const tooLarge = (what: string): FileProblem =>
  new FileProblem(`${what}. Split the file.`, 'TOO_LARGE');

export const checkSize = (bytes: number, limits: Limits): void => {
  if (bytes > limits.bytes) throw tooLarge(`A file can be at most ${limits.bytes / MEGABYTE} MB`);
};

export const checkUnpackedSize = (bytes: number, limits: Limits): void => {
  if (bytes > Math.max(limits.bytes, ROOM_TO_UNPACK))
    throw tooLarge('The workbook is too large once unpacked');
};

export const checkRowCount = (rows: number, limits: Limits): void => {
  if (rows > limits.rows) throw tooLarge(`A file can have at most ${limits.rows.toLocaleString('en')} rows`);
};
