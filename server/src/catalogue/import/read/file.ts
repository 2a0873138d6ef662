import { isUtf8 } from 'node:buffer';

import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';

import { FileProblem } from '../problems';
import { readDelimited } from './grid';
import { readSavedPage, readXml } from './markup';
import { tableOfDocument } from './records';
import { checkSize } from './table';
import type { Reading, SourceTable } from './table';
import { readWorkbook } from './workbook';

export interface SourceFile {
  name: string;
  bytes: Buffer;
}

const decode = (bytes: Buffer, encoding = 'utf-8'): string => {
  if (!normalizeEncoding(encoding)) throw new FileProblem(`"${encoding}" is not a known text encoding.`);
  const text = legacyHookDecode(bytes, encoding);
  if (text.slice(0, 16).includes('\0'))
    throw new FileProblem('This is not a CSV, xlsx, JSON, XML or HTML file.');
  if (text.includes('\ufffd') && !isUtf8(bytes)) {
    throw new FileProblem(
      'The text is not UTF-8. Save it as "CSV UTF-8", or set its encoding, such as windows-1252.',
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

/** Reads a file of any supported format into records. The content tells the format. */
export const readTable = async (
  { name, bytes }: SourceFile,
  reading: Reading & { encoding?: string },
): Promise<SourceTable> => {
  const { limits } = reading;
  checkSize(bytes.length, limits);
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return readWorkbook(bytes, reading);

  const text = decode(bytes, reading.encoding);
  const start = text.slice(0, 2000).trimStart();
  if (/^(\{|\[\s*[[{"\]])/.test(start) || /\.json$/i.test(name))
    return tableOfDocument(parseJson(text, name), limits);
  if (!start.startsWith('<')) return readDelimited(text, reading);
  const isPage =
    /^(<\?xml[^>]*>\s*)?(<!--[^]*?-->\s*)?<(!doctype html|html|script)\b/i.test(start) ||
    /\.html?$/i.test(name);
  return isPage ? readSavedPage(text, limits) : readXml(text, limits);
};
