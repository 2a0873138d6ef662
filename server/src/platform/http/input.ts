import { UUID_PATTERN } from '@student-career/contract/platform/fields';
import { LRUCache } from 'lru-cache';
import type { AnyObjectSchema, Schema } from 'yup';

import { Refusal } from '../refusal';

const MAX_DEPTH = 10;
const MAX_LIST_LENGTH = 1000;
const REMEMBERED_SCHEMAS = 200;

/** Refuses, before any costlier check, what no schema allows and what yup or PostgreSQL would choke on. */
export const checkShape = (value: unknown, depth = 0): void => {
  if (typeof value === 'string' && /\0|\p{Surrogate}/u.test(value)) {
    throw new Refusal('INVALID_INPUT', 'The text holds a character that cannot be stored.');
  }
  if (typeof value !== 'object' || value === null) return;
  const keys = Object.keys(value);
  if (depth > MAX_DEPTH || keys.length > MAX_LIST_LENGTH) {
    throw new Refusal(
      'INVALID_INPUT',
      `Input may nest ${MAX_DEPTH} deep, with ${MAX_LIST_LENGTH} entries a level.`,
    );
  }
  for (const key of keys) {
    if (key in Object.prototype) throw new Refusal('INVALID_INPUT', `"${key}" is not a field.`);
    checkShape((value as Record<string, unknown>)[key], depth + 1);
  }
};

/** Casts and validates a body, a query or a socket frame, and drops the fields that the schema does not name. */
export function parseInput<T>(schema: Schema<T>, input: unknown): T;
export function parseInput<T>(schema: Schema<T> | undefined, input: unknown): T | undefined;
export function parseInput<T>(schema: Schema<T> | undefined, input: unknown): T | undefined {
  if (!schema) return undefined;
  checkShape(input);
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true });
  } catch (error) {
    // yup transforms a value before it checks its type, so `trim()` throws when it is given a list.
    if (error instanceof TypeError)
      throw new Refusal('INVALID_INPUT', 'A field has the wrong type of value.');
    throw error;
  }
}

/** As `parseInput`, but it skips optional fields that are absent. yup would check each, and a search has 27. */
export const queryParser = (schema: AnyObjectSchema): ((query: object) => unknown) => {
  const skippable = Object.entries(schema.fields as Record<string, Schema>)
    .filter(([, field]) => field.spec.optional && field.getDefault() === undefined && field.deps.length === 0)
    .map(([name]) => name);
  const without = new LRUCache<string, AnyObjectSchema>({
    max: REMEMBERED_SCHEMAS,
    memoMethod: (names) => schema.omit(names.split(',')),
  });
  return (query) =>
    parseInput<unknown>(without.memo(skippable.filter((name) => !(name in query)).join()), query);
};

/** An id that is no UUID names nothing. */
export const checkParams = (params: Record<string, string>): Record<string, string> => {
  checkShape(params);
  const entries = Object.entries(params).map(([name, value]): [string, string] => {
    if (!/^id$|Id$/.test(name)) return [name, value];
    if (!UUID_PATTERN.test(value)) throw new Refusal('NOT_FOUND', 'Nothing has that id.');
    return [name, value.toLowerCase()];
  });
  return Object.fromEntries(entries);
};
