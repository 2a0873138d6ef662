import { mixed, object } from 'yup';
import type { AnyObjectSchema, InferType, Schema } from 'yup';

type Values = Record<string, unknown>;

/** The fields that an edit changes. `previous` gives the value that the editor last saw in each. */
export type Changes<Form> = Partial<Form> & { previous?: Partial<Form> };

const isValues = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const withSortedKeys = (_key: string, value: unknown): unknown =>
  isValues(value) ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value;

/** The same for values that are equal as JSON, whatever the order of their keys. */
export const canonicalJson = (value: unknown): string => JSON.stringify(value ?? null, withSortedKeys);

export const sameValue = (a: unknown, b: unknown): boolean => canonicalJson(a) === canonicalJson(b);

/** The fields of an edit that somebody else has since changed to something else. */
export const conflictingFields = <Form extends object>(
  current: Form,
  { previous = {}, ...changes }: Changes<Form>,
): (keyof Form & string)[] =>
  (Object.keys(previous) as (keyof Form & string)[]).filter((field) => {
    const known = [(previous as Values)[field], (changes as Values)[field]];
    return field in changes && !known.some((value) => sameValue(value, current[field]));
  });

export const previousValues = mixed(isValues).optional();

/** The body of a PATCH to a form. Its fields depend on each other, so they are checked once merged with the rest. */
export const changesTo = <Form extends AnyObjectSchema>(form: Form): Schema<Changes<InferType<Form>>> =>
  object({
    ...Object.fromEntries(Object.keys(form.fields).map((field) => [field, mixed().nullable()])),
    previous: previousValues,
  });
