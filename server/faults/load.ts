import { deepStrictEqual, equal } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Caller } from '../bench/stage';
import { findUnbalancedAccounts } from '../src/people/accounts/ledger';
import type { Context } from '../src/platform/context';
import { until } from './installation';
import type { Installation } from './installation';
import { addPeople } from './people';
import type { People } from './people';

export const OUTAGE_MS = 3000;

const WRITES_BETWEEN_FAULTS = 20;
const REQUEST_TIMEOUT_MS = 15_000;
const PAUSE_MS = 10;
const MAX_ROUNDS = 10_000;

const AUTHOR_COLUMNS = { messages: 'author_id', posts: 'author_id', applications: 'user_id' };

/** Students who write as the app does: one thing at a time, tried again under the same key until it is answered. */
export class Load {
  acknowledged = 0;
  retries = 0;
  /** Answers of 500, which blame the server's code. */
  internalErrors = 0;
  private readonly ids = { messages: [] as string[], posts: [] as string[], applications: [] as string[] };
  private readonly files: { owner: Caller; url: string; content: string }[] = [];
  private ended = false;

  constructor(
    private readonly installation: Installation,
    readonly people: People,
  ) {}

  /** Waits until the server has taken some more writes. */
  async advances(): Promise<void> {
    const goal = this.acknowledged + WRITES_BETWEEN_FAULTS;
    await until('the server to take writes', () => this.ended || this.acknowledged >= goal);
  }

  async during(fault: () => Promise<void>): Promise<void> {
    const work = this.people.students.map((student) => this.work(student));
    const faulted = this.advances().then(fault);
    await Promise.all([...work, faulted].map((part) => part.finally(() => (this.ended = true))));
  }

  /** Every write was tried until it was answered, so the database must hold exactly the answered ones. */
  async audit(ctx: Context): Promise<void> {
    const students = this.people.students.map(({ id }) => id);
    for (const [table, author] of Object.entries(AUTHOR_COLUMNS)) {
      const { rows } = await sql<{ id: string }>`
        select id from ${sql.table(table)} where ${sql.ref(author)} = any(${students})`.execute(ctx.db);
      const answered = this.ids[table as keyof typeof AUTHOR_COLUMNS];
      deepStrictEqual(rows.map(({ id }) => id).sort(), answered.sort());
    }
    const coins = await ctx.db
      .selectFrom('coinTransactions')
      .select([sql<number>`count(*)`.as('entries'), sql<number>`sum(amount)`.as('total')])
      .where('userId', 'in', students)
      .where('reason', 'in', ['apply', 'refund'])
      .executeTakeFirstOrThrow();
    deepStrictEqual(coins, { entries: 2 * this.ids.applications.length, total: 0 });
    deepStrictEqual(await findUnbalancedAccounts(ctx), []);

    for (const { owner, url, content } of this.files) {
      const response = await fetch(this.installation.url + url, {
        headers: { authorization: `Bearer ${owner.token}` },
      });
      equal(await response.text(), content);
    }
  }

  private async work(student: Caller): Promise<void> {
    const write = (path: string, body?: object): Promise<{ id: string; url: string }> =>
      this.write(student, path, body);
    const chat = await write('/conversations', { memberIds: [this.people.owner.id] });
    for (let round = 0; !this.ended && round < MAX_ROUNDS; round++) {
      this.ids.messages.push((await write(`/conversations/${chat.id}/messages`, { text: 'Hello' })).id);
      this.ids.posts.push((await write('/posts', { text: 'Hello' })).id);
      const { id } = await write('/applications', { opportunityId: this.people.listingId });
      this.ids.applications.push(id);
      await write(`/applications/${id}/withdraw`);

      const content = `%PDF-1.4\n% ${randomUUID()}\n%%EOF\n`;
      const form = new FormData();
      form.append('file', new Blob([content]), 'cv.pdf');
      this.files.push({ owner: student, url: (await write('/media', form)).url, content });
      await sleep(PAUSE_MS);
    }
  }

  private async write(caller: Caller, path: string, body?: object): Promise<{ id: string; url: string }> {
    const isForm = body instanceof FormData;
    const headers = {
      authorization: `Bearer ${caller.token}`,
      'idempotency-key': randomUUID(),
      ...(!isForm && { 'content-type': 'application/json' }),
    };
    let answer = { status: 0, text: '' };
    await until(`an answer to ${path}`, async () => {
      if (!this.installation.url) return false;
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      answer = await fetch(this.installation.url + path, {
        method: 'POST',
        headers,
        signal,
        body: isForm ? body : JSON.stringify(body),
      })
        .then(async (response) => ({ status: response.status, text: await response.text() }))
        .catch(() => ({ status: 503, text: '' }));
      if (answer.status >= 500) this.retries++;
      if (answer.status === 500) this.internalErrors++;
      return answer.status < 500;
    });
    equal(answer.status, 200, `${path} was refused: ${answer.text}`);
    this.acknowledged++;
    return JSON.parse(answer.text) as { id: string; url: string };
  }
}

/** Causes `fault` under load, audits what is stored afterwards, and says what it saw. */
export const underLoad = async (
  installation: Installation,
  fault: (load: Load) => Promise<void>,
): Promise<string> => {
  const load = new Load(installation, await installation.seed(addPeople));
  await installation.supervise();
  await load.during(() => fault(load));
  await installation.seed((ctx) => load.audit(ctx));
  return `${load.acknowledged} writes kept once each, ${load.retries} retries, ${installation.exits} server restarts`;
};
