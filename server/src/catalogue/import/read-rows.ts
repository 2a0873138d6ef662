import type { DateOrder, ImportRemark } from '@student-career/contract/catalogue/imports';

import { loadGazetteer } from '../places/gazetteer';
import { MappedRow } from './columns/row';
import { contextOf, settingsOf } from './listings/context';
import type { FileSettings } from './listings/context';
import { postingOf } from './listings/posting';
import type { Posting } from './listings/posting';
import { RowProblem } from './problems';
import { requireNames } from './sheet';
import type { Sheet } from './sheet';
import { universityOf } from './universities/record';
import type { UniversityRecord } from './universities/record';

export interface ReadOptions {
  today: string;
  dateOrder?: DateOrder;
}

/** What a sheet's rows became. A sheet holds either postings or universities. */
export interface SheetReading {
  postings: Posting[];
  universities: UniversityRecord[];
  refused: ImportRemark[];
  warnings: ImportRemark[];
}

const mappedRows = ({ rows, byField, defaults }: Sheet): MappedRow[] =>
  rows.map((row) => new MappedRow(row, byField, defaults));

export const settleFile = async (sheet: Sheet, options: ReadOptions): Promise<FileSettings> => {
  requireNames(sheet);
  const kind = sheet.kind === 'university' ? undefined : sheet.kind;
  return settingsOf(mappedRows(sheet), await loadGazetteer(), { ...options, kind, name: sheet.fileName });
};

/** Reads a sheet, or a part of one. A bad row is noted and the rest go on. */
export const readRows = async (sheet: Sheet, settings: FileSettings): Promise<SheetReading> => {
  const file = contextOf(settings, await loadGazetteer());
  const reading: SheetReading = { postings: [], universities: [], refused: [], warnings: [] };
  for (const row of mappedRows(sheet)) {
    const { number, fault } = row.source;
    try {
      if (fault) throw new RowProblem(fault);
      if (sheet.kind === 'university') reading.universities.push(universityOf(row, file));
      else reading.postings.push(postingOf(row, file));
      reading.warnings.push(...row.warnings.map((reason) => ({ row: number, reason })));
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      reading.refused.push({ row: number, reason: error.message });
    }
  }
  return reading;
};

export const readSheet = async (sheet: Sheet, options: ReadOptions): Promise<SheetReading> =>
  readRows(sheet, await settleFile(sheet, options));
