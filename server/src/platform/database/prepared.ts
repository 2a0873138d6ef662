import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';
import type { CompiledQuery, RawBuilder } from 'kysely';
import type { DatabaseError, PoolClient } from 'pg';

import type { Context } from '../context';
import type { Database } from './tables';

const IS_TEST = process.env.NODE_ENV === 'test';
const MARK = '/* prepared */';
/** Another process has migrated a table since the statement was prepared. */
const RESULT_TYPE_CHANGED = '0A000';

type Build<Values extends unknown[], Row> = (
  ctx: Context,
  ...values: Values
) => { compile: (db: Database) => CompiledQuery<Row> };

const isSameQuery = (one: CompiledQuery, other: CompiledQuery): boolean =>
  one.sql === other.sql && isDeepStrictEqual(one.parameters, other.parameters);

/**
 * Only for a query that runs on nearly every request, search or message. It is built once, and each connection
 * plans it once, which saves over half the cost of a small query.
 *
 * `build` is given placeholders for the clock and the values. It may pass them to the query, and must not branch
 * on them or read from them. The first call checks that and throws, and so does every call in a test.
 */
export const builtOnce = <Values extends unknown[], Row>(
  build: Build<Values, Row>,
): ((ctx: Context, ...values: Values) => Promise<Row[]>) => {
  const placeholders: unknown[] = Array.from({ length: build.length }, () => ({}));
  const compile = (ctx: Context, [now, ...values]: unknown[]): CompiledQuery<Row> =>
    build({ ...ctx, now: () => now as Date }, ...(values as Values)).compile(ctx.db);
  let template: CompiledQuery<Row> | undefined;
  let needsCheck = true;

  return async (ctx, ...values) => {
    template ??= compile(ctx, placeholders);
    const given = [ctx.now(), ...values];
    const parameters = template.parameters.map((value) =>
      placeholders.includes(value) ? given[placeholders.indexOf(value)] : value,
    );
    if (needsCheck && !isSameQuery({ ...template, parameters }, compile(ctx, given))) {
      throw new Error(`A query that is built once must not depend on its arguments: ${template.sql}`);
    }
    needsCheck = IS_TEST;
    return (await ctx.db.executeQuery<Row>({ ...template, sql: `${template.sql} ${MARK}`, parameters })).rows;
  };
};

/**
 * Hides a list, a limit or a cursor from the planner, in a query that is `builtOnce`. Whenever a value promises
 * a cheaper plan, PostgreSQL plans afresh, which costs more than it saves.
 */
export const opaque = <T>(value: T, type: string): RawBuilder<T> =>
  sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;

/** The same for values that a query uses many times: a table of one row, so that each is sent once. */
export const opaqueRow = (columns: Record<string, [value: unknown, type: string]>): RawBuilder<unknown> => {
  const selected = Object.entries(columns).map(
    ([name, [value, type]]) => sql`${opaque(value, type)} as ${sql.ref(name)}`,
  );
  return sql`(select ${sql.join(selected)} offset 0)`;
};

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
