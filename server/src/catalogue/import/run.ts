import type { ImportReport } from '@student-career/contract/catalogue/imports';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { Refusal } from '../../platform/refusal';
import { itemsOf, planListings, saveListings } from './import-listings';
import type { Item, Run } from './import-listings';
import { importUniversities } from './import-universities';
import { FileProblem } from './problems';
import type { FileReading } from './read-in-parts';
import { emptyReport } from './report';
import { Lease } from './store/lease';
import { pacedBy, stepUnder } from './store/pace';
import type { Step } from './store/pace';

export interface ImportOptions extends Pick<Run, 'owner' | 'only' | 'accountId' | 'source' | 'progress'> {
  dryRun?: boolean;
  /** How long to wait for another import to end. */
  patienceMs: number;
}

export interface ImportResult {
  reading: FileReading;
  report: ImportReport;
  /** Only a dry run has them. */
  items: Item[];
  /** Why nothing was stored, or would be. */
  problem?: Refusal;
}

/** The operator's imports take turns, since any of them may create an organisation. */
export const OPERATOR_SCOPE = 'operator';
const LARGE_IMPORT = 1000;

const skip: Step = () => Promise.resolve();

/**
 * The embedded database never refreshes its planner's statistics by itself. Every request waits while it does,
 * so this takes a table at a time, and there a tenth of the usual sample.
 */
const refreshStatistics = async (ctx: Context): Promise<void> => {
  const sample = sql.raw(ctx.config.databaseUrl ? 'default' : '10');
  for (const table of ['organisations', 'opportunities', 'imported_listings', 'source_listings']) {
    await sql`set local default_statistics_target = ${sample}; analyze ${sql.table(table)}`.execute(ctx.db);
  }
};

const allRefused = ({ refused }: ImportReport, { rowCount }: FileReading): Refusal | undefined =>
  refused[0] && refused.length === rowCount
    ? new FileProblem(`Every row was refused. Row ${refused[0].row}: ${refused[0].reason}`)
    : undefined;

const carryOut = async (run: Run, reading: FileReading): Promise<Omit<ImportResult, 'reading'>> => {
  const { report, lease } = run;
  if (reading.universities.length > 0) {
    await importUniversities(run, reading.universities);
    return { report, items: [], problem: allRefused(report, reading) };
  }
  const plan = await planListings(run, reading);
  const problem = allRefused(report, reading) ?? plan.doubt;
  if (!lease) return { report, items: itemsOf(run, plan), problem };
  if (problem) {
    const { refused, unusedColumns } = report;
    return { report: { ...emptyReport(), refused, unusedColumns }, items: [], problem };
  }
  await saveListings(run, plan);
  return { report, items: [] };
};

/** Matches and stores what a file's rows became. A dry run does all but the storing. */
export const importReading = async (
  ctx: Context,
  reading: FileReading,
  options: ImportOptions,
): Promise<ImportResult> => {
  const { refused, warnings, unusedColumns, guessedColumns } = reading;
  const report = { ...emptyReport(), refused, warnings, unusedColumns, guessedColumns };
  const { only, accountId, dryRun, patienceMs } = options;
  const problem = allRefused(report, reading);
  if (problem) return { reading, report, items: [], problem };

  const lease = dryRun ? undefined : new Lease(ctx, patienceMs);
  try {
    // An unverified account's pages share one quota, so its imports take turns as well.
    await lease?.cover([only?.id ?? OPERATOR_SCOPE, ...(only?.asDrafts && accountId ? [accountId] : [])]);
    const step = lease ? stepUnder(ctx, lease) : skip;
    const result = await carryOut({ ...options, ctx, lease, step, paced: pacedBy(lease), report }, reading);
    if (lease && result.report.created >= LARGE_IMPORT) await refreshStatistics(ctx);
    for (const remarks of [refused, warnings, report.duplicateRows]) remarks.sort((a, b) => a.row - b.row);
    return { ...result, reading };
  } finally {
    await lease?.release();
  }
};
