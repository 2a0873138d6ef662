import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { Stage } from '../bench/stage';
import { shippedFile } from '../src/platform/files';

const PATIENCE_MS = 120_000;
const LOG_TAIL_CHARACTERS = 3000;

export const until = async (what: string, holds: () => unknown, patienceMs = PATIENCE_MS): Promise<void> => {
  const deadline = Date.now() + patienceMs;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
    await sleep(50);
  }
};

/** The built server under a supervisor which, like systemd or Docker, starts it again whenever it ends. */
export class Installation extends Stage {
  exits = 0;
  logTail = '';
  private closing = false;
  private supervision = Promise.resolve();

  /** The log goes through a pipe, which a limit on the size of files does not reach. */
  override command(...args: string[]): ReturnType<Stage['command']> {
    const child = spawn(process.execPath, [shippedFile('dist/cli.js'), ...args], { env: this.env });
    child.stderr.on('data', (chunk: Buffer) => {
      this.logTail = (this.logTail + chunk.toString()).slice(-LOG_TAIL_CHARACTERS);
    });
    child.on('exit', () => (this.url = ''));
    return child;
  }

  async supervise(): Promise<void> {
    const keepRunning = async (): Promise<void> => {
      for (; !this.closing; this.exits++) {
        const starting = this.start();
        await Promise.all([starting, this.process && once(this.process, 'exit')]);
      }
    };
    this.supervision = keepRunning();
    await until('the first start', () => this.url);
  }

  kill(): void {
    this.url = '';
    this.process?.kill('SIGKILL');
  }

  async close(): Promise<void> {
    this.closing = true;
    this.kill();
    await this.supervision;
  }
}

export const withInstallation = async (
  env: NodeJS.ProcessEnv,
  work: (installation: Installation) => Promise<void>,
): Promise<void> => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'student-career-faults-'));
  const installation = new Installation({
    DATA_DIR,
    PORT: '0',
    SAMPLE_DATA: '0',
    REQUESTS_PER_MINUTE: '1000000',
    ...env,
  });
  try {
    await work(installation);
  } catch (error) {
    console.error(`The end of the server's log:\n${installation.logTail}`);
    throw error;
  } finally {
    await installation.close();
    await rm(DATA_DIR, { recursive: true, force: true });
  }
};
