import { buffer, text as wholeText } from 'node:stream/consumers';

import { FileProblem } from '../problems';
import { decode, inChunks } from './decode';
import { readDelimited } from './delimited';
import { readJson, readJsonLines } from './json';
import { readSavedPage, readXml } from './markup';
import { lengthOf, peek } from './peek';
import { checkRowCount, checkSize } from './table';
import type { Limits, Reading, SourceRow, SourceTable } from './table';
import { readWorkbook } from './workbook/workbook';

export interface SourceFile {
  name: string;
  bytes: Uint8Array | AsyncIterable<Uint8Array>;
}

type Options = Omit<Reading, 'notes'> & { encoding?: string };

/** Enough to tell the format, and to hold a table's header. */
const START_LENGTH = 100_000;
const isLongEnough = (start: ArrayLike<unknown>[]): boolean => lengthOf(start) >= START_LENGTH;

async function* withinSize({ bytes }: SourceFile, limits: Limits): AsyncGenerator<Uint8Array> {
  let size = 0;
  for await (const chunk of bytes instanceof Uint8Array ? [bytes] : bytes) {
    checkSize((size += chunk.length), limits);
    yield* inChunks(chunk);
  }
}

const rowsOf = async (file: SourceFile, reading: Reading & Options): Promise<AsyncIterable<SourceRow>> => {
  const [firstChunks, chunks] = await peek(withinSize(file, reading.limits), isLongEnough);
  const firstBytes = Buffer.concat(firstChunks);
  if (firstBytes.toString('latin1', 0, 4) === 'PK\x03\x04') {
    return readWorkbook(await buffer(chunks), reading);
  }
  if (firstBytes.toString('hex', 0, 4) === 'd0cf11e0') {
    throw new FileProblem('This is an old .xls workbook, or has a password. Save it as plain .xlsx or CSV.');
  }

  const [firstTexts, text] = await peek(decode(chunks, firstBytes, reading.encoding), isLongEnough);
  const start = firstTexts.join('').trimStart();
  if (start.slice(0, 16).includes('\0')) {
    throw new FileProblem('This is not a CSV, xlsx, JSON, XML or HTML file.');
  }
  if (/^\{.*\}\s*[\r\n]\{/.test(start) || /\.(jsonl|ndjson)$/i.test(file.name)) return readJsonLines(text);
  if (/^(\{|\[\s*[[{"\]])/.test(start) || /\.json$/i.test(file.name)) return readJson(text, reading);
  if (!start.startsWith('<')) return readDelimited(text, start, reading);
  const isPage =
    /^(<\?xml[^>]*>\s*)?(<!--[^]*?-->\s*)?<(!doctype html|html|script)\b/i.test(start.slice(0, 2000)) ||
    /\.html?$/i.test(file.name);
  return isPage ? readSavedPage(await wholeText(text)) : readXml(text, reading);
};

/** Streams the records of a file in any supported format. The content tells the format. */
export const readTable = (file: SourceFile, options: Options): SourceTable => {
  const notes = {};
  const counted = async function* (): AsyncGenerator<SourceRow> {
    let count = 0;
    for await (const row of await rowsOf(file, { ...options, notes })) {
      checkRowCount(++count, options.limits);
      yield row;
    }
  };
  return { rows: counted(), notes };
};
