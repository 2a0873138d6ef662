import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import type { DateOrder, ImportKind } from '@student-career/contract/catalogue/imports';

import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { parseDefaults } from './columns/match';
import { describeResult, jsonOf, progressOnStderr, withOptions } from './output';
import type { FileResult } from './output';
import { FileProblem } from './problems';
import { checkSize } from './read/table';
import { readInParts } from './read-in-parts';
import { todayOf } from './report';
import { importReading } from './run';
import { openSheet, requireNames } from './sheet';
import type { Sheet } from './sheet';

export interface CommandOptions {
  kind?: ImportKind;
  org?: string;
  owner?: string;
  map?: string[];
  set?: string[];
  dateOrder?: DateOrder;
  encoding?: string;
  dryRun?: boolean;
  json?: boolean;
}

const LIMITS = { bytes: 500 * 1024 * 1024, rows: 250_000 };

const openPath = async (path: string, options: CommandOptions): Promise<Sheet> => {
  const defaults = { ...parseDefaults(options.set ?? []), ...(options.org && { organisation: options.org }) };
  try {
    const found = await stat(path).catch(() => undefined);
    if (!found) throw new FileProblem('There is no such file.');
    if (found.isDirectory()) throw new FileProblem('This is a folder. Name the files in it.');
    checkSize(found.size, LIMITS);
    const file = { name: basename(path), bytes: await readFile(path) };
    const sheet = await openSheet(file, { ...options, defaults, limits: LIMITS });
    requireNames(sheet);
    return sheet;
  } catch (error) {
    throw error instanceof Refusal
      ? new Refusal(error.code, `${path}: ${withOptions(error.message)}`)
      : error;
  }
};

/** Opens every file first, so that one that cannot be read stops the command before anything is stored. */
export const openPaths = async (paths: string[], options: CommandOptions): Promise<Sheet[]> => {
  const sheets: Sheet[] = [];
  for (const path of paths) sheets.push(await openPath(path, options));
  return sheets;
};

export const importSheets = async (ctx: Context, sheets: Sheet[], options: CommandOptions): Promise<void> => {
  const results: FileResult[] = [];
  for (const sheet of sheets) {
    const progress = progressOnStderr(sheet.fileName);
    const reading = await readInParts(sheet, { today: todayOf(ctx), dateOrder: options.dateOrder, progress });
    const result = {
      sheet,
      ...(await importReading(ctx, reading, { ...options, progress, patienceMs: Infinity })),
    };
    if (!options.json) console.log(describeResult(result, options.dryRun));
    results.push(result);
  }
  if (options.json) console.log(JSON.stringify(jsonOf(results, options.dryRun)));
};
