import type { DateOrder, ImportReport } from '@student-career/contract/imports';

import type { MappedRow } from './columns/row';
import { contextOf } from './listings/context';
import type { FileContext } from './listings/context';
import { loadGazetteer } from './places/gazetteer';
import { RowProblem } from './problems';
import { inTurns } from './report';
import type { Progress } from './report';
import { requireNames } from './sheet';
import type { Sheet } from './sheet';

export interface ReadOptions {
  today: string;
  dateOrder?: DateOrder;
  progress?: Progress;
}

/** Reads each of a sheet's rows with `read`. A bad row is noted in the report and the rest go on. */
export const readRows = async <T>(
  sheet: Sheet,
  read: (row: MappedRow, file: FileContext) => T,
  report: ImportReport,
  options: ReadOptions,
): Promise<T[]> => {
  requireNames(sheet);
  const kind = sheet.kind === 'university' ? undefined : sheet.kind;
  const file = contextOf(sheet.rows, await loadGazetteer(), { ...options, kind });

  const results: T[] = [];
  const visit = (row: MappedRow): void => {
    const { number, fault } = row.source;
    try {
      if (fault) throw new RowProblem(fault);
      results.push(read(row, file));
      report.warnings.push(...row.warnings.map((reason) => ({ row: number, reason })));
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      report.refused.push({ row: number, reason: error.message });
    }
  };
  await inTurns(sheet.rows, visit, (done) => options.progress?.('Reading', done, sheet.rows.length));
  return results;
};
