// The entry of a process that runs one task. Its second thread ends it at its limits, however busy the task is.
import { once } from 'node:events';
import { isMainThread, Worker, workerData } from 'node:worker_threads';

import runTask from './worker';
import type { TaskCall } from './worker';

export interface ProcessLimits {
  memoryMb: number;
  cpuSeconds: number;
}

const CHECK_EVERY_MS = 10;

const enforce = ({ memoryMb, cpuSeconds }: ProcessLimits): void => {
  const isOver = process.memoryUsage.rss() > memoryMb * 2 ** 20 || process.cpuUsage().user > cpuSeconds * 1e6;
  if (isOver) process.kill(process.pid, 'SIGKILL');
};

if (isMainThread) {
  const [{ call, limits }] = (await once(process, 'message')) as [{ call: TaskCall; limits: ProcessLimits }];
  await once(new Worker(new URL(import.meta.url), { workerData: limits }), 'online');
  process.send?.(await runTask(call), () => process.exit());
} else {
  setInterval(enforce, CHECK_EVERY_MS, workerData as ProcessLimits);
}
