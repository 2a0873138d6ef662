import { availableParallelism } from 'node:os';

import { MINUTE_MS } from '@student-career/contract/platform/time';

import { Refusal } from '../refusal';
import { FairQueue } from './queue';

/** Two at least, so that one account never holds them all. Beyond four, the database is what an import waits for. */
export const SLOTS = Math.max(2, Math.min(4, availableParallelism()));
export const MEMORY_BUDGET_MB = 512;
/** How long one piece of an account's work may run. */
export const TIME_LIMIT_MS = MINUTE_MS;

export const tooCostly = (): Refusal =>
  new Refusal('TOO_LARGE', 'That is too large or too complex to read. Please try a smaller one.');

/**
 * The process's one queue for heavy work. JavaScript joins it through `threadTasks`; a native library that has
 * threads of its own, such as sharp, joins it directly and must keep to `TIME_LIMIT_MS`.
 * Never wait for it inside a transaction, which would hold up the embedded database for everyone.
 */
export const heavyWork = new FairQueue({
  slots: SLOTS,
  budgetMb: MEMORY_BUDGET_MB,
  smallMb: 32,
  maxWaitingPerAccount: 20,
  maxWaiting: 500,
  maxWaitMs: MINUTE_MS,
});
