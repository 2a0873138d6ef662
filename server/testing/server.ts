import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll } from 'vitest';

import { createAccount } from '../src/people/accounts/create';
import type { NewAccount } from '../src/people/accounts/create';
import { addCoins } from '../src/people/accounts/ledger';
import { openSession } from '../src/people/auth/sessions';
import { readConfig } from '../src/platform/config';
import type { Mail } from '../src/platform/mailer';
import type { OpenContext } from '../src/platform/open-context';
import { startServer } from '../src/server';
import type { Server } from '../src/server';
import { Client } from './client';
import { createTestData } from './database';
import type { ThrowawayData } from './throwaway';

export type Tester = Client & { id: string; email: string; token: string };

/** The real server on a real database. Only its clock and its mail are the test's. */
export class TestServer {
  /** Stands still until a test moves it. */
  now = new Date('2027-01-06T12:00:00Z');
  readonly mail: Mail[] = [];
  readonly nobody = this.as(undefined);
  running!: Server;

  constructor(public env: NodeJS.ProcessEnv) {}

  get ctx(): OpenContext {
    return this.running.ctx;
  }

  get url(): string {
    return `http://127.0.0.1:${this.running.port}`;
  }

  async start(): Promise<void> {
    const quiet = { PORT: '0', SAMPLE_DATA: '0', LOG_LEVEL: 'error', REQUESTS_PER_MINUTE: '100000' };
    const config = readConfig({ ...quiet, ...this.env });
    const mailer = async (mail: Mail) => void this.mail.push(mail);
    this.running = await startServer(config, { now: () => this.now, ...(!config.smtpUrl && { mailer }) });
  }

  stop(): Promise<void> {
    return this.ctx.close();
  }

  /** Comes back on the same data, at a new port, with any settings changed. */
  async restart(env: NodeJS.ProcessEnv = {}): Promise<void> {
    await this.stop();
    this.env = { ...this.env, ...env };
    await this.start();
  }

  advance(milliseconds: number): void {
    this.now = new Date(this.now.getTime() + milliseconds);
  }

  as(token: string | undefined): Client {
    return new Client(() => this.url, token);
  }

  /** A new, signed-in account: a student in Germany with the starting coins, unless told otherwise. */
  async signUp({ coins, ...values }: NewAccount & { coins?: number } = {}): Promise<Tester> {
    const email = values.email ?? `${randomUUID()}@example.org`;
    const account = (await createAccount(this.ctx, {
      name: 'Test Student',
      country: 'DE',
      ...values,
      email,
    }))!;
    const amount = (coins ?? account.coins) - account.coins;
    await addCoins(this.ctx, { userId: account.id, amount, reason: 'activity', label: 'Test coins' });
    const { token } = await openSession(this.ctx, account);
    return Object.assign(this.as(token), { id: account.id, email, token });
  }

  async runJob(name: string): Promise<void> {
    const job = this.ctx.features
      .flatMap((feature) => feature.jobs ?? [])
      .find((found) => found.name === name);
    await job!.run(this.ctx);
  }
}

/** One server for all the tests of a file or a `describe` block. */
export const useTestServer = (env: NodeJS.ProcessEnv = {}): TestServer => {
  const server = new TestServer(env);
  let data: ThrowawayData;
  beforeAll(async () => {
    data = await createTestData();
    server.env = { ...data.env, ...server.env };
    await server.start();
  });
  afterAll(async () => {
    await server.stop();
    await data.remove();
  });
  return server;
};
