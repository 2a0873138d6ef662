import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import type { CompiledQuery, RawBuilder } from 'kysely';
import type { DatabaseError, PoolClient } from 'pg';

import type { Context } from '../context';
import type { Database } from './tables';

const MARK = '/* prepared */';
/** Another process has migrated a table since the statement was prepared. */
const RESULT_TYPE_CHANGED = '0A000';

/**
 * For a query that runs on most requests and whose text never varies. It is built once, and each connection
 * parses and plans it once, which together is over half the cost of a small query. `build` gets stand-ins for
 * the clock and the values, so it may pass them to the query whole, and must not look inside them.
 */
export const builtOnce = <Values extends unknown[], Row>(
  build: (ctx: Context, ...values: Values) => { compile: (db: Database) => CompiledQuery<Row> },
): ((ctx: Context, ...values: Values) => Promise<Row[]>) => {
  const standIns: unknown[] = Array.from({ length: build.length }, () => ({}));
  const [now, ...standInValues] = standIns;
  let built: CompiledQuery<Row> | undefined;

  return async (ctx, ...values) => {
    built ??= build({ ...ctx, now: () => now as Date }, ...(standInValues as Values)).compile(ctx.db);
    const given = [ctx.now(), ...values];
    const parameters = built.parameters.map((value) =>
      standIns.includes(value) ? given[standIns.indexOf(value)] : value,
    );
    return (await ctx.db.executeQuery<Row>({ ...built, sql: `${built.sql} ${MARK}`, parameters })).rows;
  };
};

/**
 * A value that the planner cannot see, for a list, a limit or a cursor in a query that is `builtOnce`.
 * Whenever a value promises a cheaper plan, PostgreSQL plans afresh, which costs more than it saves.
 */
export const unseen = <T>(value: T, type: string): RawBuilder<T> =>
  sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;

export const prepareMarkedStatements = (client: PoolClient): void => {
  const query = client.query.bind(client);
  // The embedded database has one session for all connections, so no two may use the same name.
  const names = new Map<string, string>();
  const queryByName = (text: string, values?: unknown[]): Promise<unknown> => {
    if (!text.endsWith(MARK)) return query(text, values);
    if (!names.has(text)) names.set(text, randomUUID());
    return query({ name: names.get(text), text, values }).catch((error: DatabaseError) => {
      if (error.code !== RESULT_TYPE_CHANGED) throw error;
      names.delete(text);
      return query(text, values);
    });
  };
  Object.assign(client, { query: queryByName });
};
