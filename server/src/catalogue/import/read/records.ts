import { isDeepStrictEqual } from 'node:util';

import { FileProblem } from '../problems';
import type { Reading, SourceRow } from './table';

type Fields = Record<string, unknown>;

const MAX_DEPTH = 40;
const MAX_COLUMNS = 2000;
const LINED_UP_ITEMS = 20;
/** A list of this length is worth reading without holding it whole. */
export const LONG_LIST = 500;
const COUNT_NAME = /^(total_?(count|found|results|jobs)?|searchResultCountAll)$/i;
const LIST_NAME =
  /^(jobs?|items?|entry|entries|results?|data|records?|rows?|(job_?)?postings?|positions?|vacanc(y|ies)|listings?|offers?|opportunit(y|ies)|courses?|programm?e?s?|scholarships?|universit(y|ies))$/i;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const checkDepth = (depth: number): void => {
  if (depth > MAX_DEPTH) throw new FileProblem(`The file is nested more than ${MAX_DEPTH} levels deep.`);
};

/** Every schema.org JobPosting in a document, wherever it sits. */
export const jobPostingsIn = (value: unknown, depth = 0): Fields[] => {
  checkDepth(depth);
  if (typeof value !== 'object' || value === null) return [];
  if (isFields(value) && [value['@type']].flat().includes('JobPosting')) return [value];
  const postings = Object.values(value).flatMap((inner) => jobPostingsIn(inner, depth + 1));
  // A feed's item or a page may hold the address of the one posting inside it.
  const url = isFields(value) && postings.length === 1 && value.url;
  return url ? [{ url, ...postings[0] }] : postings;
};

/** {column: {row: value}} or {column: [values]}, as data frames are saved. */
const transposed = (document: Fields): Fields[] | undefined => {
  const columns = Object.entries(document);
  const rowKeys = columns.map(([, cells]) => (typeof cells === 'object' && cells ? Object.keys(cells) : []));
  const [keys = []] = rowKeys;
  const isFrame =
    columns.length > 1 &&
    keys.length > 0 &&
    keys.every((key) => /^\d+$/.test(key)) &&
    rowKeys.every(({ length }) => length === keys.length) &&
    !isFields((columns[0]?.[1] as Fields)[keys[0] ?? '']);
  if (!isFrame) return undefined;
  return keys.map((key) =>
    Object.fromEntries(columns.map(([name, cells]) => [name, (cells as Fields)[key]])),
  );
};

/** A record's columns, apart from those inside lists. */
const namesIn = (record: unknown, path = ''): string[] =>
  isFields(record)
    ? Object.entries(record)
        .slice(0, MAX_COLUMNS)
        .flatMap(([name, inner]) => namesIn(inner, path ? `${path}.${name}` : name))
    : [path];

/** Three known names in one object are not chance. */
const LEAST_MERIT = 3;

const listIn = (document: unknown, score: Reading['score']): unknown[] => {
  if (!isFields(document)) return Array.isArray(document) ? document : [];
  const frame = transposed(document);
  if (frame) return frame;

  const entries = Object.entries(document);
  const nested = entries.filter(([, inner]) => isFields(Array.isArray(inner) ? inner[0] : inner));
  const named = nested.find(([name]) => LIST_NAME.test(name));
  if (named) return listIn(named[1], score);
  if (entries.some(([name]) => /^((job_?)?title|text)$/i.test(name))) {
    return 'ttl' in document || 'lastBuildDate' in document ? [] : [document];
  }
  if (entries.some(([name, inner]) => LIST_NAME.test(name) && isDeepStrictEqual(inner, []))) return [];

  const lists = nested.map(([, inner]) => listIn(inner, score));
  const longest =
    lists.length > 1 && lists.every(({ length }) => length === 1)
      ? lists.flat()
      : lists.reduce((best, list) => (list.length > best.length ? list : best), []);
  // One posting with titled sections is a record itself, and not a list of them.
  const merit = longest.length < LONG_LIST ? score(namesIn(document)) : 0;
  return merit >= LEAST_MERIT && merit > score(namesIn(longest[0])) ? [document] : longest;
};

/** Finds the list of records in a document of unknown shape. */
export const recordsIn = (document: unknown, score: Reading['score']): unknown[] => {
  const postings = jobPostingsIn(document);
  return postings.length > 0 ? postings : listIn(document, score);
};

/** The number of records that an answer says there are, on all of its pages. */
export const statedCountIn = (document: unknown): number | undefined =>
  [document, ...Object.values(isFields(document) ? document : {})]
    .filter(isFields)
    .flatMap((fields) => Object.entries(fields))
    .flatMap(([name, value]) => (COUNT_NAME.test(name) && typeof value === 'number' ? value : []))[0];

/** Nested names become "a.b". The first items of a list keep their position, so that sibling columns line up. */
const flatten = (value: unknown, path: string, position: number, cells: SourceRow['cells']): void => {
  if (Array.isArray(value)) {
    value.forEach((item, at) => flatten(item, path, position + at, cells));
  } else if (isFields(value)) {
    for (const [name, inner] of Object.entries(value)) {
      flatten(inner, path ? `${path}.${name}` : name, position, cells);
    }
  } else if (typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean') {
    const values = cells.get(path) ?? [];
    while (values.length < Math.min(position, LINED_UP_ITEMS)) values.push('');
    values.push(String(value));
    cells.set(path, values);
  }
};

export async function* rowsOfRecords(
  records: AsyncIterable<unknown> | Iterable<unknown>,
): AsyncGenerator<SourceRow> {
  const columns = new Set<string>();
  let number = 0;
  for await (const record of records) {
    const cells: SourceRow['cells'] = new Map();
    if (isFields(record)) flatten(record, '', 0, cells);
    for (const name of cells.keys()) columns.add(name);
    if (columns.size > MAX_COLUMNS) throw new FileProblem(`A file can have at most ${MAX_COLUMNS} fields.`);
    yield { number: ++number, cells, fault: isFields(record) ? undefined : 'The entry has no named fields.' };
  }
}
