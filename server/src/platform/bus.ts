import { EventEmitter, once } from 'node:events';

import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from './database/tables';
import { Refusal } from './refusal';

const CHANNEL = 'events';
const RECONNECT_MS = 500;
const CONNECT_MS = 30_000;
/** A connection that only listens is idle, and firewalls drop idle connections without a word. */
const KEEP_ALIVE_MS = 30_000;
/** Every server shares this advisory lock. The database drops it with the connection. */
const SERVING_LOCK = 7_140_001;
const DELIVERY_WAIT_MS = 10_000;
const RESUMED = Symbol('resumed');

/** A name that carries the type of its payload: `const topic: Topic<{ id: string }> = 'name'`. */
export type Topic<Payload> = string & { readonly payload?: Payload };

/** PostgreSQL refuses a notice of 8,000 bytes, and the topic takes some. */
export const MAX_PAYLOAD_BYTES = 7500;

/** Payloads made ready for `publishing`, a line each. */
export const toNotices = <Payload>(topic: Topic<Payload>, payloads: Payload[]): string =>
  payloads.map((payload) => JSON.stringify({ topic, payload })).join('\n');

/** The query that publishes. A statement that writes can end with it, and so save a round trip. */
export const publishing = (notices: string): RawBuilder<unknown> =>
  sql`select pg_notify(${CHANNEL}, notice) from unnest(string_to_array(${notices}, chr(10))) as notice`;

/** A call that publishes a payload which the statement itself works out, as JSON. */
export const notifying = (topic: string, payload: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`pg_notify(${CHANNEL}, json_build_object('topic', ${topic}::text, 'payload', ${payload})::text)`;

/** Tells every server process, this one included, once `db` commits. */
export const publish = async <Payload>(
  db: Database,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> => {
  await publishing(toNotices(topic, [payload])).execute(db);
};

export const isAnyServerRunning = async (db: Database): Promise<boolean> => {
  const { rows } = await sql`
    select from pg_locks join pg_database on database = pg_database.oid
    where locktype = 'advisory' and objid = ${SERVING_LOCK} and datname = current_database()`.execute(db);
  return rows.length > 0;
};

/** Hears what any process publishes, over one LISTEN connection. */
export class Bus {
  private readonly listeners = new EventEmitter({ captureRejections: true });
  private client: pg.Client | undefined;
  private retry: NodeJS.Timeout | undefined;
  private closed = false;

  constructor(
    private readonly url: string,
    private readonly log: Logger,
    private readonly owner: { isServer: boolean },
  ) {
    this.listeners.setMaxListeners(0).on('error', (err) => log.error({ err }, 'A subscriber failed'));
  }

  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => unknown): void {
    this.listeners.on(topic, listener);
  }

  /** Called after the connection dropped and came back. What was published in between is lost. */
  onResume(listener: () => unknown): void {
    this.listeners.on(RESUMED, listener);
  }

  async listen(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.url,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
      connectionTimeoutMillis: CONNECT_MS,
    });
    this.client = client;
    client.on('error', (err) => this.log.warn({ err }, 'The LISTEN connection failed'));
    client.on('end', () => this.reconnect());
    client.on('notification', ({ payload: json = '{}' }) => {
      const { topic, payload } = JSON.parse(json) as { topic: string; payload: unknown };
      this.listeners.emit(topic, payload);
    });
    await client.connect();
    if (this.owner.isServer) await client.query(`select pg_advisory_lock_shared(${SERVING_LOCK})`);
    await client.query(`LISTEN ${CHANNEL}`);
  }

  /** Behind a pooler in transaction mode, queries work and notifications never arrive, so chat would be silent. */
  async checkDelivery(db: Database): Promise<void> {
    const topic = 'delivery-check';
    const heard = once(this.listeners, topic, { signal: AbortSignal.timeout(DELIVERY_WAIT_MS) }).catch(() => {
      throw new Refusal(
        'UNAVAILABLE',
        'The database passes on no NOTIFY. Connect to it directly, or through a pooler in session mode.',
      );
    });
    await Promise.all([heard, publish(db, topic, null)]);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }

  private reconnect(): void {
    if (this.closed) return;
    clearTimeout(this.retry);
    this.retry = setTimeout(() => {
      this.listen().then(
        () => this.listeners.emit(RESUMED),
        () => this.reconnect(),
      );
    }, RECONNECT_MS);
  }
}
