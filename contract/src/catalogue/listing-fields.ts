// Every list of a listing's fields is derived here from the schemas, so that a field is declared once.
import type { Schema } from 'yup';

import { bodySchema, headlineSchema, listingContentSchema } from './listings';
import type { ListingContent } from './listings';

export type ContentField = keyof ListingContent;

const namesOf = <Fields extends object>({ fields }: { fields: Fields }): (keyof Fields)[] =>
  Object.keys(fields) as (keyof Fields)[];

export const CONTENT_FIELDS = namesOf(listingContentSchema);
/** Those that rows show and search filters by. */
export const HEADLINE_FIELDS = namesOf(headlineSchema);
export const BODY_FIELDS = namesOf(bodySchema);

/** Objects, and lists of objects. The database keeps them as JSON. */
export const NESTED_FIELDS = CONTENT_FIELDS.filter((field) => {
  const schema = listingContentSchema.fields[field] as Schema & { innerType?: Schema };
  return (schema.innerType ?? schema).type === 'object';
});

export const isBlank = (value: ListingContent[ContentField]): boolean =>
  Array.isArray(value) ? value.length === 0 : value === null || value === false || value === '';

export const pickFields = <Source, Field extends keyof Source>(
  source: Source,
  fields: readonly Field[],
): Pick<Source, Field> =>
  Object.fromEntries(fields.map((field) => [field, source[field]])) as Pick<Source, Field>;

/** The fields that have a value. Adding a field to the contract does not change this for existing listings. */
export const withoutBlanks = (content: ListingContent): Partial<ListingContent> =>
  pickFields(content, CONTENT_FIELDS.filter((field) => !isBlank(content[field])).sort());
