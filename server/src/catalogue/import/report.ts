import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { ImportReport } from '@student-career/contract/catalogue/imports';

import type { Context } from '../../platform/context';

export type Progress = (stage: 'Reading' | 'Matching' | 'Storing', done: number, total: number) => void;

/** The longest that a loop keeps the event loop from requests and from the database's answers. */
const SLICE_MS = 2;

export const COUNTS = ['created', 'updated', 'unchanged', 'duplicates', 'closed'] as const;

export const emptyReport = (): ImportReport => ({
  created: 0,
  updated: 0,
  unchanged: 0,
  duplicates: 0,
  closed: 0,
  refused: [],
  warnings: [],
  duplicateRows: [],
  changes: [],
  guessedColumns: [],
  unusedColumns: [],
});

export const figure = (count: number): string => count.toLocaleString('en');

export const todayOf = (ctx: Context): string => ctx.now().toISOString().slice(0, 10);

/** Visits each item, letting other work run now and then. */
export const forEachYielding = async <T>(
  items: T[],
  visit: (item: T) => void,
  onPause?: (done: number) => void,
): Promise<void> => {
  let sliceStart = performance.now();
  for (const [at, item] of items.entries()) {
    visit(item);
    if (performance.now() - sliceStart < SLICE_MS) continue;
    onPause?.(at + 1);
    await yieldToEventLoop();
    sliceStart = performance.now();
  }
};
