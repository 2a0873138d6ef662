import type { ColumnType, Kysely } from 'kysely';

import type { Mode } from '../config';

/** Read as ISO 8601 text, so a row can go straight into an answer. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** Written with `toJson`, because the driver would turn a bare array into a PostgreSQL one. */
export type Json<T> = ColumnType<T, string, string>;

export function toJson(value: object): string;
export function toJson(value: object | null): string | null;
export function toJson(value: object | null): string | null {
  return value && JSON.stringify(value);
}

/** Each feature adds its own tables to this, in its `tables.ts`. Names are camelCase here and snake_case in SQL. */
export interface Tables {
  installation: { mode: Mode; universitiesMerged: ColumnType<boolean, never> };
  idempotencyKeys: {
    userId: string;
    key: string;
    requestHash: string;
    response: Json<{ value?: unknown }> | null;
    createdAt: Timestamp;
  };
}

export type Database = Kysely<Tables>;
