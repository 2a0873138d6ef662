import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { shippedFile } from '../src/platform/files';
import { Client } from './client';

const CLI = shippedFile('dist/cli.js');

export const runCommand = (env: NodeJS.ProcessEnv, ...args: string[]) =>
  promisify(execFile)(process.execPath, [CLI, ...args], { env });

/** The built server in a process of its own, as an operator runs it. */
export const startProcess = async (env: NodeJS.ProcessEnv) => {
  const child = spawn(process.execPath, [CLI, 'start'], {
    env: { PORT: '0', LOG_LEVEL: 'info', ...env },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const log: string[] = [];
  const lines = createInterface(child.stderr).on('line', (line) => log.push(line));

  /** The first line of the log with this message, waited for if it has yet to come. */
  const logs = async (message: string) => {
    for (let ended = false; ;) {
      const found = log.find((line) => line.includes(`"msg":"${message}"`));
      if (found) return JSON.parse(found);
      if (ended) throw new Error(`The server ended before "${message}":\n${log.join('\n')}`);
      ended = await Promise.race([once(lines, 'line').then(() => false), exited.then(() => true)]);
    }
  };

  const url = `http://127.0.0.1:${(await logs('Serving')).port}`;
  const as = (token?: string) => new Client(() => url, token);
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), exited);
  return { url, log, logs, as, stop };
};

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
