import { setAside } from './matching/candidates';
import type { SpooledPosting } from './matching/candidates';
import { lengthOf } from './read/peek';
import { emptyReading, readRows, settleFile } from './read-rows';
import type { Part, ReadOptions, SheetReading } from './read-rows';
import type { Progress } from './report';
import type { Sheet } from './sheet';
import { readChangedRows } from './sources/fingerprints';
import { IN_MEMORY } from './spool';
import type { Spool } from './spool';
import { inOrder } from './threads/in-order';

/** All that storing needs of a file. */
export type FileReading = SheetReading<SpooledPosting> &
  Pick<Sheet, 'rowCount' | 'notes' | 'columns' | 'unusedColumns' | 'guessedColumns'>;

interface Options extends ReadOptions {
  spool?: Spool;
  progress?: Progress;
  /** Of the rows that the file's source has sent before. */
  fingerprints?: ReadonlySet<string>;
  /** Reads one part of a long sheet. Left out, this thread does. */
  readPart?: (part: Part) => Promise<SheetReading>;
}

const PARTS_AT_ONCE = 3;

/** A sheet of which no row has been read. */
export const unread = ({ rowCount, notes, columns, unusedColumns, guessedColumns }: Sheet): FileReading => ({
  ...emptyReading(),
  rowCount,
  notes,
  columns,
  unusedColumns,
  guessedColumns,
});

/** Reads a few parts at a time, and keeps in memory only what tells the postings apart. */
export const readInParts = async (
  sheet: Sheet,
  { spool = IN_MEMORY, progress, readPart, fingerprints, ...options }: Options,
): Promise<FileReading> => {
  const { layout, parts, rowCount } = sheet;
  const settings = settleFile(sheet, options);
  const readAll = async (part: Part): Promise<SheetReading> =>
    readPart && parts.length > 1 ? readPart(part) : readRows(part);
  const read = (part: Part): Promise<SheetReading> =>
    fingerprints ? readChangedRows(part, fingerprints, readAll) : readAll(part);
  const whole = unread(sheet);
  for await (const part of inOrder(parts, PARTS_AT_ONCE, (rows) => read({ rows, layout, settings }))) {
    whole.postings.push(...part.postings.map((posting) => setAside(posting, spool)));
    whole.known.push(...part.known);
    whole.universities.push(...part.universities);
    whole.refused.push(...part.refused);
    whole.warnings.push(...part.warnings);
    whole.traces = whole.traces.concat(part.traces);
    for (const [name, employer] of part.employers)
      if (!whole.employers.has(name)) whole.employers.set(name, employer);
    progress?.(
      'Reading',
      lengthOf([whole.postings, whole.known, whole.universities, whole.refused]),
      rowCount,
    );
  }
  return whole;
};
