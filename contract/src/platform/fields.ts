import { array, boolean, number, string } from 'yup';
import type { ArraySchema, ISchema, StringSchema } from 'yup';

import { COUNTRY_CODES } from './countries';
import { isCalendarDay, isTimeZone } from './time';

// yup's schemas are immutable, so these are shared and refined where they are used: `text.nullable()`.

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const text = string().defined();
export const id = text.lowercase().matches(UUID_PATTERN, '${path} must be a UUID');
export const flag = boolean().defined();
export const amount = number().typeError('${path} must be a number').defined();
export const integer = amount.integer();

/** A moment, in ISO 8601. */
export const instant = text
  .datetime({ allowOffset: true })
  .test(
    'moment',
    '${path} must be a real time',
    (value) => value == null || !Number.isNaN(Date.parse(value)),
  );

/** A calendar day, as YYYY-MM-DD. */
export const day = text.test(
  'day',
  '${path} must be a date such as 2027-01-31',
  (value) => value == null || isCalendarDay(value),
);

export const timeZone = text
  .max(64)
  .test(
    'zone',
    '${path} must be a time zone such as Europe/Berlin',
    (value) => value == null || isTimeZone(value),
  );

export const countryCode = text
  .uppercase()
  .test(
    'country',
    '${path} must be a two-letter country code',
    (value) => value == null || COUNTRY_CODES.has(value),
  );

export const choice = <const T extends string>(values: readonly T[]): StringSchema<T> =>
  string<T>().oneOf(values).defined();

export const listOf = <T>(item: ISchema<T>): ArraySchema<T[], object> => array<object, T>(item).defined();

/** A query parameter that may be given once or repeated. */
export const repeated = <T>(item: ISchema<T>): ArraySchema<T[] | undefined, object> =>
  array<object, T>(item)
    .max(50)
    .transform((value: unknown) => (typeof value === 'string' ? [value].filter(Boolean) : value));

/** Text that a person types: trimmed, and refused past `limit` characters in words fit for a form. */
export const typed = (label: string, limit: number): StringSchema<string> =>
  text
    .label(label)
    .trim()
    .max(limit, `${label} can have at most ${limit.toLocaleString('en')} characters`);

export const webAddress = (label: string): StringSchema<string> =>
  typed(label, 2000).matches(/^https?:\/\/\S+$/i, 'The address must start with http:// or https://');
