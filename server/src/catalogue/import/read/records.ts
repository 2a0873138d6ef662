import { FileProblem } from '../problems';
import { checkRowCount } from './table';
import type { Limits, SourceRow, SourceTable } from './table';

type Fields = Record<string, unknown>;

const MAX_DEPTH = 40;
const MAX_COLUMNS = 2000;
const LINED_UP_ITEMS = 20;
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
  return Object.values(value).flatMap((inner) => jobPostingsIn(inner, depth + 1));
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

/** Finds the list of records in a document of unknown shape. */
const recordsIn = (document: unknown): unknown[] => {
  if (!isFields(document)) return Array.isArray(document) ? document : [];
  const frame = transposed(document);
  if (frame) return frame;

  const entries = Object.entries(document).filter(([, inner]) => isFields([inner].flat()[0]));
  const named = entries.find(([name]) => LIST_NAME.test(name));
  if (named) return recordsIn(named[1]);
  if (Object.keys(document).some((name) => /^((job_?)?title|text)$/i.test(name))) {
    return 'ttl' in document || 'lastBuildDate' in document ? [] : [document];
  }
  const lists = entries.map(([, inner]) => recordsIn(inner));
  if (lists.length > 1 && lists.every(({ length }) => length === 1)) return lists.flat();
  return lists.reduce((longest, list) => (list.length > longest.length ? list : longest), []);
};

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

export const tableOfDocument = (document: unknown, limits: Limits): SourceTable => {
  const postings = jobPostingsIn(document);
  const columns = new Set<string>();
  const records = postings.length > 0 ? postings : recordsIn(document);
  checkRowCount(records.length, limits);
  const rows = records.map((record, at): SourceRow => {
    const cells: SourceRow['cells'] = new Map();
    if (!isFields(record)) return { number: at + 1, cells, fault: 'The entry has no named fields.' };
    flatten(record, '', 0, cells);
    for (const name of cells.keys()) columns.add(name);
    if (columns.size > MAX_COLUMNS) throw new FileProblem(`A file can have at most ${MAX_COLUMNS} fields.`);
    return { number: at + 1, cells };
  });
  return { columns: [...columns], rows };
};
