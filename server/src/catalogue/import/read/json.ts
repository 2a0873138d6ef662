import { JSONParser } from '@streamparser/json';

import { FileProblem } from '../problems';
import { checkDepth, LONG_LIST, recordsIn, rowsOfRecords, statedCountIn } from './records';
import type { Reading, SourceRow } from './table';

/** Gives the parser the text, and after each piece of it passes on what `take` finds. */
async function* feed(
  parser: JSONParser,
  text: AsyncIterable<string>,
  take: () => unknown[],
): AsyncGenerator<unknown> {
  let problem = 'The JSON cannot be read.';
  const attempt = (step: () => void): unknown[] => {
    try {
      step();
      return take();
    } catch (error) {
      if (error instanceof FileProblem) throw error;
      const [where] = /^Unexpected .{1,60}?(?= in state)/.exec((error as Error).message) ?? [];
      throw new FileProblem(where ? `${problem} ${where}.` : problem);
    }
  };
  for await (const piece of text) yield* attempt(() => parser.write(piece));
  problem = 'The JSON cannot be read, because it is cut short.';
  if (!parser.isEnded) yield* attempt(() => parser.end());
}

async function* documentsIn(text: AsyncIterable<string>): AsyncGenerator<unknown> {
  const parser = new JSONParser({ paths: ['$'], separator: '' });
  const documents: unknown[] = [];
  parser.onValue = ({ value }) => void documents.push(value);
  yield* feed(parser, text, () => documents.splice(0));
}

export const readJsonLines = (text: AsyncIterable<string>): AsyncIterable<SourceRow> =>
  rowsOfRecords(documentsIn(text));

/** Once a long list proves to be the document's records, they are taken out of it as they arrive. */
async function* recordsOf(text: AsyncIterable<string>, { score, notes }: Reading): AsyncGenerator<unknown> {
  const parser = new JSONParser({ stringBufferSize: 64 * 1024 });
  let document: unknown;
  let list: unknown[] | undefined;
  parser.onValue = ({ value, parent, stack }) => {
    checkDepth(stack.length);
    document = stack[1]?.value ?? parent ?? value;
    const isLong = !list && Array.isArray(parent) && parent.length === LONG_LIST;
    if (isLong && recordsIn(document, score).at(-LONG_LIST) === parent[0]) list = parent;
  };
  // The last one may be half read.
  yield* feed(parser, text, () => list?.splice(0, list.length - 1) ?? []);
  yield* list ?? recordsIn(document, score);
  notes.statedRows = statedCountIn(document);
}

export const readJson = (text: AsyncIterable<string>, reading: Reading): AsyncIterable<SourceRow> =>
  rowsOfRecords(recordsOf(text, reading));
