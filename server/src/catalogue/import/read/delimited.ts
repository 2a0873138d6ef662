import Papa from 'papaparse';

import { FileProblem } from '../problems';
import { HEADER_SEARCH_ROWS, openGrid, rowsOfGrid, withBestHeader } from './grid';
import type { GridRow } from './grid';
import type { FileNotes, Reading, SourceRow } from './table';

const DELIMITERS = [',', ';', '\t', '|'];

/** Papa's own Node stream reports no errors, so its parser is fed directly. */
async function* parse(
  chunks: AsyncIterable<string>,
  delimiter: string,
  notes: FileNotes,
): AsyncGenerator<GridRow> {
  let [unread, count, width] = ['', 0, 0];
  const take = (isLast: boolean): GridRow[] => {
    const text = unread.replace(isLast ? /\r\n?/g : /\r\n|\r(?!$)/g, '\n');
    const parser = new Papa.Parser({ delimiter, newline: '\n' });
    const { data, errors, meta } = parser.parse(text, 0, !isLast) as Papa.ParseResult<string[]>;
    // After a stray quote the parser swallows the rows that follow, so none of them could be accounted for.
    const broken = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
    if (broken) {
      throw new FileProblem(
        `Row ${count + (broken.row ?? 0) + 1} has a quote that is not closed. The file is cut short, or a quote inside a quoted cell is not written as "".`,
      );
    }
    unread = text.slice(meta.cursor);
    width = data.at(-1)?.length ?? width;
    return data.map((values) => ({ number: ++count, values }));
  };

  // A row that spans many chunks is parsed again only when it has doubled.
  let enough = 0;
  for await (const chunk of chunks) {
    unread += chunk;
    if (unread.length < enough) continue;
    yield* take(false);
    enough = 2 * unread.length;
  }
  yield* take(false);
  const [usualWidth, endsLine] = [width, /^\s*$|\r$/.test(unread)];
  yield* take(true);
  notes.ending = (endsLine && 'newline') || (width < usualWidth ? 'short row' : 'whole row');
}

export async function* readDelimited(
  text: AsyncIterable<string>,
  start: string,
  { score, notes }: Reading,
): AsyncGenerator<SourceRow> {
  const delimiter = withBestHeader(
    DELIMITERS,
    (option) => Papa.parse<string[]>(start, { delimiter: option, preview: HEADER_SEARCH_ROWS }).data,
    score,
  );
  yield* rowsOfGrid(await openGrid(parse(text, delimiter, notes)), score);
}
