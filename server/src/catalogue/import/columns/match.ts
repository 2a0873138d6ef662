import { IMPORT_FIELDS } from '@student-career/contract/catalogue/imports';
import type { ImportField } from '@student-career/contract/catalogue/imports';

import { CURRENCY_CODES } from '../../values/currencies';
import { FileProblem, quoted } from '../problems';
import { nameKey } from '../text';
import { FIELD_NAMES } from './names';

/** The operator's own matches, by the column's `columnKey`. */
export type Overrides = ReadonlyMap<string, { name: string; field: ImportField }>;

export interface ColumnMatch {
  name: string;
  field: ImportField;
  /** Lower wins where several columns give the same field. */
  rank: number;
}

const KNOWN_NAMES = new Map(
  Object.entries(FIELD_NAMES).flatMap(([field, names]) =>
    names.split(' ').map((name, rank) => [name, { field: field as ImportField, rank }] as const),
  ),
);

/** Levels of nesting that say nothing about what is inside them. */
const WRAPPERS =
  /(?<=^|\.)((categories|address|postalAddress|summaryComponents|fields|attributes|properties|value|jobPostingInfo|MatchedObjectDescriptor|UserArea|Details|jobAd|sections)\.|tt:)/g;
const LEADING_WORD = /^(job|position|posting|vacancy|course|program|programme|scholarship|base)$/;
const TRAILING_WORD = /^(name|value|text|raw|label|descriptor)$/;
/** Units and years qualify a name, as in "Tuition per year (EUR)" and "2026 Rank". */
const QUALIFIER = /^(\d+|range|gross|per|in|annual|yearly|monthly|hourly|year|month|hour|semester|optional)$/;

/** The words of a column's name, however they are joined. */
export const wordsOf = (name: string): string[] =>
  nameKey(name.replace(/(?<=\p{Ll})(?=\p{Lu})|\./gu, ' ')).split(' ');

/** The same, without the levels of nesting that say nothing. */
export const tellingWordsOf = (name: string): string[] => wordsOf(name.replace(WRAPPERS, ''));

const columnKey = (name: string): string => wordsOf(name).join('') || name;

/** A name as written, then with more and more of its padding taken off. */
const readingsOf = (name: string): string[] => {
  const words = tellingWordsOf(name).filter(
    (word) => !QUALIFIER.test(word) && !CURRENCY_CODES.has(word.toUpperCase()),
  );
  const withoutLead = LEADING_WORD.test(words[0] ?? '') ? words.slice(1) : words;
  const trimmed = [words, withoutLead].map((each) =>
    TRAILING_WORD.test(each.at(-1) ?? '') ? each.slice(0, -1) : each,
  );
  return [columnKey(name), ...[words, ...trimmed, withoutLead].map((each) => each.join(''))];
};

export const matchColumn = (name: string, overrides: Overrides): ColumnMatch | undefined => {
  if (name.length > 200 || /(^|\.)@/.test(name)) return undefined;
  const chosen = overrides.get(columnKey(name));
  if (chosen) return { name, field: chosen.field, rank: -1 };
  const known = readingsOf(name)
    .map((reading) => KNOWN_NAMES.get(reading))
    .find(Boolean);
  return known && { name, ...known };
};

const fieldNamed = (name: string): ImportField => {
  const key = columnKey(name);
  const field = IMPORT_FIELDS.find((each) => each.toLowerCase() === key) ?? KNOWN_NAMES.get(key)?.field;
  if (!field)
    throw new FileProblem(`${quoted(name)} is not a field. The fields are ${IMPORT_FIELDS.join(', ')}.`);
  return field;
};

/** Reads "Their column=field" pairs. */
export const parseOverrides = (pairs: string[]): Overrides =>
  new Map(
    pairs.map((pair) => {
      const [, name, field] = /^(.+)=([^=]+)$/s.exec(pair) ?? [];
      if (!name || !field) throw new FileProblem(`Write ${quoted(pair)} as "Their column=field".`);
      return [columnKey(name), { name, field: fieldNamed(field) }];
    }),
  );

export const matchColumns = (columns: string[], overrides: Overrides): ColumnMatch[] => {
  const present = new Set(columns.map(columnKey));
  for (const [key, { name }] of overrides) {
    if (!present.has(key)) {
      throw new FileProblem(`There is no column ${quoted(name)}. The columns are ${columns.join(', ')}.`);
    }
  }
  return columns.flatMap((name) => matchColumn(name, overrides) ?? []);
};

/** Reads "field=value" pairs. */
export const parseDefaults = (pairs: string[]): Partial<Record<ImportField, string>> =>
  Object.fromEntries(
    pairs.map((pair) => {
      const [, field, value] = /^([^=]+)=(.+)$/s.exec(pair) ?? [];
      if (!field || !value) throw new FileProblem(`Write ${quoted(pair)} as "field=value".`);
      return [fieldNamed(field), value];
    }),
  );
