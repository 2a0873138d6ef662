import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program to its end, and ends this process with its exit code if it fails. */
export const run = async (program, args, { env, ...options } = {}) => {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    ...options,
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) process.exit(code ?? 1);
};

/** Set-up talks on standard error, so that a command's own output stays clean for pipes. */
export const TO_STDERR = { stdio: ['ignore', process.stderr, process.stderr] };
