import type { DateOrder, ImportReport } from '@student-career/contract/imports';
import { sql } from 'kysely';

import type { Context } from '../platform/context';
import { importListings } from './import-listings';
import type { Item, Run } from './import-listings';
import { importUniversities } from './import-universities';
import { postingOf } from './listings/posting';
import { readRows } from './read-rows';
import { emptyReport } from './report';
import type { Sheet } from './sheet';
import { withLease } from './store/lease';
import type { Step } from './store/lease';
import { universityOf } from './universities/record';
import type { UniversityRecord } from './universities/record';

export interface ImportOptions extends Pick<Run, 'owner' | 'only' | 'progress'> {
  dryRun?: boolean;
  dateOrder?: DateOrder;
  /** How long to wait for another import to end. */
  patienceMs: number;
}

export interface ImportResult {
  report: ImportReport;
  items: Item[];
  universities: UniversityRecord[];
}

const LARGE_IMPORT = 1000;

const skip: Step = () => Promise.resolve();

/** Normalises, validates, matches and stores a sheet's rows. A dry run does all but the storing. */
export const importSheet = async (
  ctx: Context,
  sheet: Sheet,
  options: ImportOptions,
): Promise<ImportResult> => {
  const report = emptyReport();
  const reading = { ...options, today: ctx.now().toISOString().slice(0, 10) };
  const store = <T>(work: (run: Run) => Promise<T>): Promise<T> => {
    const start = (step: Step): Promise<T> =>
      work({ ...options, ctx, step, report, fileName: sheet.fileName });
    return options.dryRun ? start(skip) : withLease(ctx, options.patienceMs, start);
  };

  const result: ImportResult = { report, items: [], universities: [] };
  if (sheet.kind === 'university') {
    result.universities = await readRows(sheet, universityOf, report, reading);
    await store((run) => importUniversities(run, result.universities));
  } else {
    const postings = await readRows(sheet, postingOf, report, reading);
    result.items = await store((run) => importListings(run, postings));
  }
  // The embedded database never refreshes its planner's statistics by itself.
  if (!options.dryRun && report.created >= LARGE_IMPORT) {
    await sql`analyze organisations, opportunities, imported_listings`.execute(ctx.db);
  }
  for (const remarks of [report.refused, report.warnings]) remarks.sort((a, b) => a.row - b.row);
  return result;
};
