import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { ENCODING_LABELS } from '@student-career/contract/catalogue/imports';

import { FileProblem } from '../problems';

const CHUNK_BYTES = 64 * 1024;
const WRONG_ENCODING = `The text is not UTF-8. Save it as "CSV UTF-8", or set its encoding, such as ${ENCODING_LABELS['windows-1252']}.`;

export function* inChunks(bytes: Uint8Array): Generator<Uint8Array> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

/** A byte order mark at `start` overrules the encoding that is named. */
export async function* decode(
  chunks: AsyncIterable<Uint8Array>,
  start: Uint8Array,
  encoding?: string,
): AsyncGenerator<string> {
  if (encoding && !normalizeEncoding(encoding)?.match(/^(?!replacement)/))
    throw new FileProblem(`"${encoding}" is not a known text encoding.`);
  const decoder = new TextDecoder(getBOMEncoding(start) ?? (encoding || 'utf-8'), { fatal: true });
  const textOf = (chunk?: Uint8Array): string => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      if (encoding) throw new FileProblem('The text is cut short, or not in the encoding that was chosen.');
      throw new FileProblem(chunk ? WRONG_ENCODING : `The file may be cut short. ${WRONG_ENCODING}`);
    }
  };
  for await (const chunk of chunks) yield textOf(chunk);
  yield textOf();
}
