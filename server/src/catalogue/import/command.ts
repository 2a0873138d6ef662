import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';

import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { parseDefaults } from './columns/match';
import { describeResult, printJson, progressOnStderr, withOptions } from './output';
import type { FileResult } from './output';
import { FileProblem } from './problems';
import type { SourceFile } from './read/file';
import { checkSize } from './read/table';
import { readInParts } from './read-in-parts';
import type { FileReading } from './read-in-parts';
import { todayOf } from './report';
import { importReading } from './run';
import { openSheet } from './sheet';
import type { SourceOptions } from './sources/options';
import { importSource } from './sources/runs';
import { withSpool } from './spool';
import type { Spool } from './spool';
import { loadFingerprints } from './store/stored';
import { inThread } from './threads/pool';

export interface CommandOptions extends SourceOptions {
  owner?: string;
  source?: string;
  confirm?: boolean;
  dryRun?: boolean;
  json?: boolean;
}

const LIMITS = { bytes: 500 * 1024 * 1024, rows: 250_000 };
const STANDARD_INPUT = '-';

const nameOf = (path: string): string => (path === STANDARD_INPUT ? 'standard input' : basename(path));

const aboutFile = (path: string, { code, message }: Refusal): Refusal =>
  new Refusal(code, `${path === STANDARD_INPUT ? nameOf(path) : path}: ${withOptions(message)}`);

const naming =
  (path: string) =>
  (error: unknown): never => {
    throw error instanceof Refusal ? aboutFile(path, error) : error;
  };

const openPath = async (path: string): Promise<SourceFile> => {
  if (path === STANDARD_INPUT) return { name: '', bytes: process.stdin };
  const found = await stat(path).catch(() => undefined);
  if (!found) throw new FileProblem('There is no such file.');
  if (found.isDirectory()) throw new FileProblem('This is a folder. Name the files in it.');
  checkSize(found.size, LIMITS);
  return { name: basename(path), bytes: createReadStream(path) };
};

const readPath = async (
  ctx: Context,
  path: string,
  options: CommandOptions & { fingerprints?: Set<string> },
  spool: Spool,
): Promise<FileReading> => {
  const defaults = { ...parseDefaults(options.set ?? []), ...(options.org && { organisation: options.org }) };
  const isSource = options.source !== undefined;
  const sheet = await openSheet(await openPath(path), {
    ...options,
    defaults,
    spool,
    limits: LIMITS,
    mayBeEmpty: isSource,
  });
  if (isSource && sheet.layout.kind === 'university') {
    throw new FileProblem('A source holds listings. Import universities without --source.');
  }
  return readInParts(sheet, {
    spool,
    today: todayOf(ctx),
    isFresh: isSource,
    fingerprints: options.fingerprints,
    dateOrder: options.dateOrder,
    progress: progressOnStderr(nameOf(path)),
    readPart: (part) => inThread('readPart', part),
  });
};

async function* importEach(
  ctx: Context,
  paths: string[],
  options: CommandOptions,
  spool: Spool,
): AsyncGenerator<FileResult> {
  const { source, ...others } = options;
  // Every file is read first, so that one that cannot be stops the command before anything is stored.
  const readings: FileReading[] = [];
  if (!source)
    for (const path of paths) readings.push(await readPath(ctx, path, options, spool).catch(naming(path)));

  for (const path of paths) {
    const run = { ...others, progress: progressOnStderr(nameOf(path)), patienceMs: Infinity };
    const read = async (remembered: SourceOptions, sourceId: string): Promise<FileReading> => {
      // A dry run may print every listing, so it reads them all.
      const fingerprints = options.dryRun ? undefined : await loadFingerprints(ctx, sourceId);
      return readPath(ctx, path, { ...remembered, source, fingerprints }, spool);
    };
    const result = source
      ? importSource(ctx, { name: source }, { ...run, read })
      : importReading(ctx, readings.shift() as FileReading, run);
    yield { ...(await result.catch(naming(path))), path, fileName: nameOf(path) };
  }
}

/** Prints each file's report, and then fails if any of them could not be stored. */
export const importPaths = (ctx: Context, paths: string[], options: CommandOptions): Promise<void> =>
  withSpool(async (spool) => {
    const results: FileResult[] = [];
    for await (const result of importEach(ctx, paths, options, spool)) {
      if (!options.json) console.log(describeResult(result, options.dryRun));
      results.push(result);
    }
    if (options.json) await printJson(results, options.dryRun);
    const problems = results.flatMap(({ path, problem }) =>
      problem ? aboutFile(path, problem).message : [],
    );
    if (problems.length > 0) throw new FileProblem(problems.join('\n'));
  });
