import type { ImportReport } from '@student-career/contract/catalogue/imports';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { importListings } from './import-listings';
import type { Item, Run } from './import-listings';
import { importUniversities } from './import-universities';
import type { SheetReading } from './read-rows';
import { withLease } from './store/lease';
import type { Step } from './store/lease';
import type { UniversityRecord } from './universities/record';

export interface ImportOptions extends Pick<Run, 'owner' | 'only' | 'progress'> {
  dryRun?: boolean;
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

/**
 * The embedded database never refreshes its planner's statistics by itself. Every request waits while it does,
 * so this takes a table at a time, and there a tenth of the usual sample.
 */
const refreshStatistics = async (ctx: Context): Promise<void> => {
  const sample = sql.raw(ctx.config.databaseUrl ? 'default' : '10');
  for (const table of ['organisations', 'opportunities', 'imported_listings']) {
    await sql`set local default_statistics_target = ${sample}; analyze ${sql.table(table)}`.execute(ctx.db);
  }
};

/** Matches and stores what a sheet's rows became. A dry run does all but the storing. */
export const importReading = async (
  ctx: Context,
  { postings, universities, refused, warnings }: SheetReading,
  options: ImportOptions,
): Promise<ImportResult> => {
  const report = { created: 0, updated: 0, unchanged: 0, duplicates: 0, refused, warnings };
  const result: ImportResult = { report, items: [], universities };
  const store = async (step: Step): Promise<void> => {
    const run = { ...options, ctx, step, report };
    if (universities.length > 0) await importUniversities(run, universities);
    if (postings.length > 0) result.items = await importListings(run, postings);
  };
  await (options.dryRun ? store(skip) : withLease(ctx, options.patienceMs, store));

  if (!options.dryRun && report.created >= LARGE_IMPORT) await refreshStatistics(ctx);
  for (const remarks of [report.refused, report.warnings]) remarks.sort((a, b) => a.row - b.row);
  return result;
};
