import type { Endpoint } from '@student-career/contract/platform/endpoint';
import type { Schema, ValidationError } from 'yup';

const BLANKS = { string: '', number: 0, boolean: false, array: [], object: {} };
const FORMATTED = [
  '00000000-0000-4000-8000-000000000000',
  '2027-01-01T00:00:00.000Z',
  '2027-01-01',
  'UTC',
  'USD',
  'US',
  'x',
  1,
];

/** The plainest value that the field allows. */
const blankOf = (field: Schema): unknown => {
  const { optional, nullable, oneOf, type } = field.describe();
  if (optional) return undefined;
  if (nullable) return null;
  if (type === 'object') return {};
  return [...oneOf, BLANKS[type], ...FORMATTED].find((value) => field.isValidSync(value, { strict: true }));
};

/** `value` with a blank in each field that it lacks, and without the fields that the schema lacks. */
const complete = (schema, value, parent?: object): unknown => {
  const field = schema.resolve({ value, parent });
  const given = value === undefined ? blankOf(field) : value;
  if (Array.isArray(given) && field.innerType) return given.map((item) => complete(field.innerType, item));
  if (!given || typeof given !== 'object' || !field.fields) return given;
  return Object.fromEntries(
    Object.entries(field.fields).map(([name, inner]) => [name, complete(inner, given[name], given)]),
  );
};

const violations = (schema: Schema, body: unknown): string[] => {
  try {
    schema.validateSync(body, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    // Tests may use any text as an id.
    return (error as ValidationError).errors.filter(
      (message) => !/must be a (UUID|lowercase string)$/.test(message),
    );
  }
};

/** A canned answer as the real server would send it, with whatever in it the contract does not allow. */
export const completeAnswer = (
  { response }: Endpoint,
  canned: unknown,
): { body: unknown; problems: string[] } => {
  if (!response)
    return { body: undefined, problems: canned === undefined ? [] : ['the real answer is empty'] };
  const body = JSON.parse(JSON.stringify(complete(response, canned ?? {})));
  return { body, problems: violations(response, body) };
};
