import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { checkPoolAllowed } from './open-transaction';
import { prepareMarkedStatements } from './prepared';
import type { Database, Tables } from './tables';

const { builtins } = pg.types;
const POOL_SIZE = 10;
const POOL_WAIT_MS = 30_000;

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
    // Compiling a plan, or starting workers, takes longer than our queries, and a high estimate sets either off.
    // The default cost of a random read is a spinning disk's, which makes it scan a table to find a thousand rows.
    options: '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1',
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
