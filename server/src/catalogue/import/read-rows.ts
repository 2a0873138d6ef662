import type { DateOrder, ImportRemark } from '@student-career/contract/catalogue/imports';

import { GAZETTEER } from '../places/gazetteer';
import { provenDateOrder } from '../values/dates';
import type { MappedRow } from './columns/row';
import { contextOf, settingsOf } from './listings/context';
import type { FileSettings } from './listings/context';
import { employerOf } from './listings/employer';
import type { Employer } from './listings/employer';
import { postingOf } from './listings/posting';
import type { Posting } from './listings/posting';
import { tracesOfRow } from './listings/traces';
import { RowProblem } from './problems';
import type { SourceRow } from './read/table';
import { mappedRows, requireNames } from './sheet';
import type { Layout, Sheet } from './sheet';
import type { KnownRow } from './sources/fingerprints';
import { unspool } from './spool';
import type { Spooled } from './spool';
import { universityOf } from './universities/record';
import type { UniversityRecord } from './universities/record';

export interface ReadOptions {
  today: string;
  isFresh?: boolean;
  dateOrder?: DateOrder;
}

/** What a sheet's rows became. A sheet holds either postings or universities. */
export interface SheetReading<Item = Posting> {
  postings: Item[];
  /** Rows that their source has sent before, and that were not read. */
  known: KnownRow[];
  /** By the organisation's name. */
  employers: Map<string, Employer>;
  universities: UniversityRecord[];
  refused: ImportRemark[];
  warnings: ImportRemark[];
  /** What the refused rows can still be known by. */
  traces: string[];
}

/** Some of a sheet's rows, with all that is needed to read them. */
export interface Part {
  rows: Spooled<SourceRow[]>;
  layout: Layout;
  settings: FileSettings;
}

export const emptyReading = <Item>(): SheetReading<Item> => ({
  postings: [],
  known: [],
  employers: new Map(),
  universities: [],
  refused: [],
  warnings: [],
  traces: [],
});

export const settleFile = (sheet: Sheet, { today, isFresh, dateOrder }: ReadOptions): FileSettings => {
  requireNames(sheet);
  const { layout, sample, rowCount, tellingDates } = sheet;
  return settingsOf(
    mappedRows(layout, sample).filter(({ source }) => !source.fault),
    GAZETTEER,
    {
      today,
      isFresh,
      rowCount,
      kind: layout.kind === 'university' ? undefined : layout.kind,
      dateOrder: dateOrder ?? provenDateOrder(tellingDates),
    },
  );
};

/** A bad row is noted and the rest go on. */
export const readRows = ({ rows, layout, settings }: Part): SheetReading => {
  const file = contextOf(settings, GAZETTEER);
  const reading = emptyReading<Posting>();
  const addPosting = (row: MappedRow): void => {
    const posting = postingOf(row, file);
    reading.postings.push(posting);
    const employer = !reading.employers.has(posting.orgName) && employerOf(row);
    if (employer) reading.employers.set(posting.orgName, employer);
  };
  for (const row of mappedRows(layout, unspool(rows))) {
    const { number, fault, isHidden } = row.source;
    try {
      if (fault) throw new RowProblem(fault);
      if (isHidden) row.warnings.push('The row is hidden in the workbook, and is imported all the same.');
      if (layout.kind === 'university') reading.universities.push(universityOf(row, file));
      else addPosting(row);
      reading.warnings.push(...row.warnings.map((reason) => ({ row: number, reason })));
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      reading.refused.push({ row: number, reason: error.message });
      reading.traces.push(...tracesOfRow(row, file));
    }
  }
  return reading;
};

/** Reads a whole sheet in this thread. */
export const readSheet = (sheet: Sheet, options: ReadOptions): SheetReading =>
  readRows({
    rows: { value: sheet.parts.flatMap(unspool) },
    layout: sheet.layout,
    settings: settleFile(sheet, options),
  });
