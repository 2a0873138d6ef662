import { isUtf8 } from 'node:buffer';

import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';

import { FileProblem } from '../problems';
import { readDelimited, readWorkbook } from './grid';
import { readSavedPage, readXml } from './markup';
import { tableOfDocument } from './records';
import type { HeaderScore, SourceTable } from './table';

export interface SourceFile {
  name: string;
  bytes: Buffer;
}

export interface Limits {
  bytes: number;
  rows: number;
}

const MEGABYTE = 1024 * 1024;
/** How many times its own size limit a workbook may be once unpacked. */
const UNPACKED_ALLOWANCE = 4;

export const checkSize = (bytes: number, limits: Limits): void => {
  if (bytes > limits.bytes) {
    throw new FileProblem(`A file can be at most ${limits.bytes / MEGABYTE} MB. Split it.`, 'TOO_LARGE');
  }
};

const decode = (bytes: Buffer, encoding = 'utf-8'): string => {
  if (!normalizeEncoding(encoding)) throw new FileProblem(`"${encoding}" is not a known text encoding.`);
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\0')) throw new FileProblem('This is not a CSV, xlsx, JSON, XML or HTML file.');
  if (text.includes('\ufffd') && !isUtf8(bytes)) {
    throw new FileProblem(
      'The text is not UTF-8. Save it as "CSV UTF-8", or name its encoding, as in --encoding windows-1252.',
    );
  }
  return text;
};

const parseJson = (text: string, name: string): unknown => {
  try {
    if (!/\.(jsonl|ndjson)$/i.test(name)) return JSON.parse(text);
    return text.split('\n').flatMap((line) => (line.trim() ? [JSON.parse(line) as unknown] : []));
  } catch (error) {
    throw new FileProblem(`The JSON cannot be read: ${(error as Error).message}`);
  }
};

const readText = (text: string, name: string, score: HeaderScore): SourceTable => {
  const start = text.slice(0, 2000).trimStart();
  if (/^(\{|\[\s*[[{"\]])/.test(start)) return tableOfDocument(parseJson(text, name));
  if (!start.startsWith('<')) return readDelimited(text, score);
  return /<(!doctype html|html|script)\b/i.test(start) || /\.html?$/i.test(name)
    ? readSavedPage(text)
    : readXml(text);
};

/** Reads a file of any supported format into records. The content tells the format. */
export const readTable = async (
  { name, bytes }: SourceFile,
  { score, limits, encoding }: { score: HeaderScore; limits: Limits; encoding?: string },
): Promise<SourceTable> => {
  checkSize(bytes.length, limits);
  const table =
    bytes.toString('latin1', 0, 4) === 'PK\x03\x04'
      ? await readWorkbook(bytes, score, limits.bytes * UNPACKED_ALLOWANCE)
      : readText(decode(bytes, encoding), name, score);
  if (table.rows.length === 0) throw new FileProblem('The file has no rows to import.');
  if (table.rows.length > limits.rows) {
    throw new FileProblem(
      `A file can have at most ${limits.rows.toLocaleString('en')} rows. Split it.`,
      'TOO_LARGE',
    );
  }
  return table;
};
