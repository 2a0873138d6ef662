import { randomUUID } from 'node:crypto';

import type { ImportReport } from '@student-career/contract/catalogue/imports';
import { pickFields } from '@student-career/contract/catalogue/listing-fields';
import { KEPT_REFUSALS } from '@student-career/contract/catalogue/sources';
import type { SourceRun } from '@student-career/contract/catalogue/sources';
import { DAY_MS } from '@student-career/contract/platform/time';

import type { Context } from '../../../platform/context';
import { toJson } from '../../../platform/database/tables';
import { shifted } from '../../../platform/local-time';
import { Refusal } from '../../../platform/refusal';
import { printable } from '../../markdown/characters';
import type { FileReading } from '../read-in-parts';
import { COUNTS, emptyReport } from '../report';
import { importReading } from '../run';
import type { ImportOptions, ImportResult } from '../run';
import type { SourceRecord } from '../tables';
import { withRemembered } from './options';
import type { SourceOptions } from './options';

export type SourceKey = { name: string } | { orgId: string };

export interface SourceImport extends Omit<ImportOptions, 'source'>, SourceOptions {
  confirm?: boolean;
  read: (options: SourceOptions, sourceId: string) => Promise<FileReading>;
}

const QUIET_AFTER_MS = { least: 2 * DAY_MS, most: 15 * DAY_MS };

/** A source is quiet once it has missed two runs, going by the time between its last two. */
const quietAt = (now: Date, before: string | null): string => {
  const gap = now.getTime() - new Date(before ?? now).getTime();
  return shifted(now, Math.min(Math.max(2 * gap, QUIET_AFTER_MS.least), QUIET_AFTER_MS.most));
};

const runOf = (ctx: Context, report: ImportReport, problem?: string): SourceRun => ({
  ...pickFields(report, COUNTS),
  at: ctx.now().toISOString(),
  refused: report.refused
    .slice(0, KEPT_REFUSALS)
    .map(({ row, reason }) => ({ row, reason: printable(reason) })),
  refusedCount: report.refused.length,
  problem: problem ? printable(problem) : null,
});

/** An account that has since stopped being an owner is not made one again. */
const rememberedOwner = async (ctx: Context, source?: SourceRecord): Promise<string | undefined> => {
  if (!source?.ownerId) return undefined;
  const owner = await ctx.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', source.ownerId)
    .where('verified', '=', true)
    .executeTakeFirst();
  return owner?.email ?? undefined;
};

/** Imports a file as all that a source offers, and records how that went. Only a run that succeeds is remembered for its options. */
export const importSource = async (
  ctx: Context,
  key: SourceKey,
  given: SourceImport,
): Promise<ImportResult> => {
  if (!given.dryRun) {
    await ctx.db
      .insertInto('sources')
      .values({ ...key, options: '{}' })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const stored = await ctx.db
    .selectFrom('sources')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const { id = randomUUID(), endsWithNewline = false, confirmedAt = null } = stored ?? {};
  const options = withRemembered(given, stored?.options);
  const owner = given.owner ?? (await rememberedOwner(ctx, stored));
  const confirmOption = 'name' in key ? '--confirm' : '?confirm=true';
  const source = { id, endsWithNewline, confirmOption, isConfirmed: given.confirm ?? false };
  const run = async (): Promise<ImportResult> =>
    importReading(ctx, await given.read(options, id), { ...given, owner, source });
  if (given.dryRun) return run();

  const update = ctx.db.updateTable('sources').where('id', '=', id);
  const result = await run().catch(async (error: unknown) => {
    const problem = error instanceof Refusal ? error.message : 'The import stopped part of the way through.';
    await update.set({ lastRun: toJson(runOf(ctx, emptyReport(), problem)) }).execute();
    throw error;
  });
  await update
    .set({
      lastRun: toJson(runOf(ctx, result.report, result.problem?.message)),
      ...(!result.problem && {
        options: toJson(options),
        ownerId: owner ? ctx.db.selectFrom('users').select('id').where('email', '=', owner) : null,
        endsWithNewline: result.reading.notes.ending === 'newline',
        confirmedAt: ctx.now(),
        quietAt: quietAt(ctx.now(), confirmedAt),
      }),
    })
    .execute();
  return result;
};
