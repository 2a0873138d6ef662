import { pathToFileURL } from 'node:url';

import { Piscina } from 'piscina';

import { shippedFile } from '../files';
import { Refusal } from '../refusal';
import { heavyWork, MEMORY_BUDGET_MB, SLOTS, TIME_LIMIT_MS, tooCostly } from './heavy-work';
import type { Cost } from './queue';
import type { TaskCall, TaskOutcome } from './worker';

/** Threads start when needed and never keep the process alive. An idle one lasts from a preview to its import. */
const pool = new Piscina<TaskCall, TaskOutcome>({
  filename: shippedFile('dist/task-worker.js'),
  minThreads: 0,
  maxThreads: SLOTS,
  idleTimeout: 120_000,
  // They can fill every core, and requests and chat on the same machine come first.
  // Outside Linux, this would lower the whole process.
  niceIncrement: process.platform === 'linux' ? 10 : 0,
  // Every thread fills its room for short-lived objects, so more of it costs more memory than it saves time.
  resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: MEMORY_BUDGET_MB },
});

export const valueOf = (outcome: TaskOutcome): unknown => {
  if (outcome.refusal) throw new Refusal(outcome.refusal.code, outcome.refusal.message);
  return outcome.value;
};

export const taskModuleUrl = (file: string): string =>
  pathToFileURL(shippedFile(`dist/${file}.tasks.js`)).href;

/** A thread that passes its limit of time or memory is ended, and the next task gets a new one. */
export const runInThread = async (call: TaskCall, timeLimitMs?: number): Promise<unknown> => {
  const signal = timeLimitMs ? AbortSignal.timeout(timeLimitMs) : null;
  const outcome = await pool.run(call, { signal }).catch((error: NodeJS.ErrnoException) => {
    throw signal?.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooCostly() : error;
  });
  return valueOf(outcome);
};

export type TaskFile = Record<string, (input: never) => unknown>;

export type TaskRunner<Tasks extends TaskFile> = <Name extends keyof Tasks & string>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
  cost?: Cost,
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

/**
 * Runs the exports of `FILE.tasks.ts`, which may lie in any folder, in threads and through the queue.
 * A task takes one value that can be cloned, has no database, and may throw a `Refusal`.
 */
export const threadTasks = <Tasks extends TaskFile>(file: string): TaskRunner<Tasks> => {
  const moduleUrl = taskModuleUrl(file);
  const run = (name: string, input: unknown, cost: Cost = {}): Promise<unknown> =>
    heavyWork.run(cost, () =>
      runInThread({ moduleUrl, name, input }, cost.accountId ? TIME_LIMIT_MS : undefined),
    );
  return run as TaskRunner<Tasks>;
};
