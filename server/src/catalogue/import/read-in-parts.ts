import { inBatches } from '../../platform/database/batches';
import { readRows, settleFile } from './read-rows';
import type { ReadOptions, SheetReading } from './read-rows';
import type { Progress } from './report';
import type { Sheet } from './sheet';
import { inOrder, inThread, THREADS } from './threads/pool';

/** Fewer rows than this are read in about the time that a thread takes to start. */
export const PART_ROWS = 2000;

/** Shares a long sheet's rows among the threads. The result is the same as that of reading them in one go. */
export const readInParts = async (
  sheet: Sheet,
  { progress, ...options }: ReadOptions & { progress?: Progress },
): Promise<SheetReading> => {
  const settings = await settleFile(sheet, options);
  const total = sheet.rows.length;
  if (total <= PART_ROWS) return readRows(sheet, settings);

  const parts: SheetReading[] = [];
  const read = (rows: Sheet['rows']): Promise<SheetReading> =>
    inThread('readPart', { sheet: { ...sheet, rows }, settings });
  for await (const part of inOrder(inBatches(sheet.rows, PART_ROWS), THREADS + 1, read)) {
    parts.push(part);
    progress?.('Reading', Math.min(total, parts.length * PART_ROWS), total);
  }
  return {
    postings: parts.flatMap(({ postings }) => postings),
    universities: parts.flatMap(({ universities }) => universities),
    refused: parts.flatMap(({ refused }) => refused),
    warnings: parts.flatMap(({ warnings }) => warnings),
  };
};
