// The entry of the worker threads. A thread loads a file of tasks when it is first asked for one of them.
import type { ErrorBody } from '@student-career/contract/platform/errors';

import { Refusal } from '../refusal';

export interface TaskCall {
  moduleUrl: string;
  name: string;
  input: unknown;
}

/** An error loses its class and code on the way out of a thread, so a refusal is returned. */
export type TaskOutcome = { value: unknown; refusal?: undefined } | { refusal: ErrorBody };

export default async ({ moduleUrl, name, input }: TaskCall): Promise<TaskOutcome> => {
  const task = ((await import(moduleUrl)) as Record<string, (input: unknown) => unknown>)[name];
  if (!task) throw new Error(`${moduleUrl} has no task ${name}`);
  try {
    return { value: await task(input) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
};
