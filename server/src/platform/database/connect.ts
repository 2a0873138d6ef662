import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { checkPoolAllowed } from './open-transaction';
import { prepareMarkedStatements } from './prepared';
import type { Database, Tables } from './tables';

const { builtins } = pg.types;
const POOL_SIZE = 10;
const POOL_WAIT_MS = 30_000;

/**
 * Compiling a plan, or starting workers, takes longer than our queries. The default cost of a random read is a
 * spinning disk's, which makes it scan a table to find a thousand rows. A pooler would refuse these as start-up options.
 */
const PLANNER_SETTINGS = 'set jit = off; set max_parallel_workers_per_gather = 0; set random_page_cost = 1.1';

const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

/** Values arrive in the form in which the API gives them out. */
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export const connectDatabase = (connectionString: string, log: Logger): Database => {
  const pool = new pg.Pool({
    connectionString,
    types,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, though its types do not say so.
    onConnect: (client) => client.query(PLANNER_SETTINGS),
    max: POOL_SIZE,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: POOL_WAIT_MS,
  });
  // Unheard, a dropped connection's error would end the process. Its queries fail by themselves.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('connect', prepareMarkedStatements);
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection dropped'));
  const connect = (): Promise<pg.PoolClient> => {
    checkPoolAllowed();
    return pool.connect();
  };
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
};
