import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';

import { Piscina } from 'piscina';

import { shippedFile } from '../../../platform/files';
import type * as tasks from './tasks';

type Tasks = typeof tasks;

/** A thread that reads rows holds its own list of towns, and beyond four the database is what an import waits for. */
export const THREADS = Math.min(4, availableParallelism());

/** Threads start when needed and never keep the process alive. An idle one lasts from a preview to its import. */
const pool = new Piscina({
  filename: shippedFile('dist/import-worker.js'),
  minThreads: 0,
  maxThreads: THREADS,
  idleTimeout: 120_000,
  // They can fill every core, and requests and chat on the same machine come first.
  // Outside Linux, this would lower the whole process.
  niceIncrement: process.platform === 'linux' ? 10 : 0,
  // Reading makes many short-lived strings. Twice the usual room for them saves a tenth of its time.
  resourceLimits: { maxYoungGenerationSizeMb: 96 },
});

export const inThread = <Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
): Promise<Awaited<ReturnType<Tasks[Name]>>> => pool.run(input, { name });

/** Works on several items at once and gives the results in order, never far ahead of whoever takes them. */
export const inOrder = <Item, Result>(
  items: Iterable<Item>,
  concurrency: number,
  work: (item: Item) => Promise<Result>,
): AsyncIterable<Result> => Readable.from(items).map(work, { concurrency });
