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

/** How many of these names are known columns. It picks the header row, the delimiter and the sheet. */
export type HeaderScore = (names: string[]) => number;
