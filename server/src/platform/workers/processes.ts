import { fork } from 'node:child_process';

import { shippedFile } from '../files';
import { heavyWork, TIME_LIMIT_MS, tooCostly } from './heavy-work';
import type { ProcessLimits } from './task-process';
import { taskModuleUrl, valueOf } from './threads';
import type { TaskFile, TaskRunner } from './threads';
import type { TaskCall, TaskOutcome } from './worker';

const runInProcess = (call: TaskCall, limits: ProcessLimits): Promise<TaskOutcome> =>
  new Promise((resolve, reject) => {
    const child = fork(shippedFile('dist/task-process.js'), {
      // The server's settings hold its secrets.
      env: {},
      execArgv: [],
      serialization: 'advanced',
      timeout: TIME_LIMIT_MS,
      killSignal: 'SIGKILL',
    });
    child.on('message', resolve).on('error', reject);
    child.on('close', (code, signal) =>
      reject(signal ? tooCostly() : new Error(`${call.name} ended with code ${code}`)),
    );
    child.send({ call, limits });
  });

/**
 * Like `threadTasks`, with a new process for each task. It is for a library that unpacks a stranger's file with no
 * bound of its own: a thread's limit covers only its JavaScript heap, and not its buffers.
 */
export const processTasks = <Tasks extends TaskFile>(
  file: string,
  limits: ProcessLimits,
): TaskRunner<Tasks> => {
  const moduleUrl = taskModuleUrl(file);
  return async (name, input, cost) => {
    const run = (): Promise<TaskOutcome> => runInProcess({ moduleUrl, name, input }, limits);
    return valueOf(await heavyWork.run({ ...cost, memoryMb: limits.memoryMb }, run)) as never;
  };
};
