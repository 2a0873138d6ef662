import { execFile, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const CLI = join(__dirname, '../../server/dist/cli.js');

/** The built server in local mode, on data of its own. */
export class TestServer {
  /** The origin, such as http://localhost:41234. */
  url = '';
  /** Everything that it has printed, sign-in mails included. */
  output = '';
  private child?: ChildProcess;

  private constructor(
    readonly dataDir: string,
    private readonly samples: boolean,
  ) {}

  static async launch(samples: boolean) {
    const server = new TestServer(await mkdtemp(join(tmpdir(), 'student-career-')), samples);
    await server.start();
    return server;
  }

  private get env() {
    const { DATABASE_URL, ...inherited } = process.env;
    const PORT = this.url ? new URL(this.url).port : '0';
    return { ...inherited, PORT, DATA_DIR: this.dataDir, SAMPLE_DATA: this.samples ? '1' : '0' };
  }

  async start() {
    const child = spawn(process.execPath, [CLI, 'start'], { env: this.env });
    this.child = child;
    const from = this.output.length;
    this.url = await new Promise<string>((resolve, reject) => {
      const read = (chunk: string) => {
        this.output += chunk;
        const origin = /(http:\/\/localhost:\d+)\/app\//.exec(this.output.slice(from))?.[1];
        if (origin) resolve(origin);
      };
      child.stdout.setEncoding('utf8').on('data', read);
      child.stderr.setEncoding('utf8').on('data', read);
      child.once('exit', () => reject(new Error(`The server did not start:\n${this.output}`)));
    });
  }

  async stop() {
    if (this.child?.kill()) await once(this.child, 'exit');
  }

  /** On the same port and data. */
  async restart() {
    await this.stop();
    await this.start();
  }

  /** Runs the operator's command on this data, and gives what it printed. */
  async cli(...args: string[]) {
    return (await promisify(execFile)(process.execPath, [CLI, ...args], { env: this.env })).stdout;
  }

  async dispose() {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true });
  }
}
