import { provenDateOrder } from '../values/dates';
import { blanked } from './columns/row';
import type { SourceRow } from './read/table';
import type { Spool, Spooled } from './spool';

export interface ColumnSurvey {
  example: string;
  /** In all of its cells. */
  characters: number;
  /** For each order of day and month that one of its cells proves, that cell. */
  dates: Map<string, string>;
}

/** What one pass over a file learns, before its columns have a meaning. */
export interface Survey {
  columns: Map<string, ColumnSurvey>;
  rowCount: number;
  /** Rows from all over the file, with long cells cut short. */
  sample: SourceRow[];
  parts: Spooled<SourceRow[]>[];
}

/** A part is what one thread reads at a time. */
export const PART_ROWS = 2000;
const PART_CHARACTERS = 1_000_000;
const SAMPLE_ROWS = 2000;
const SAMPLE_CHARACTERS = 1000;
const LONGEST_DATE = 30;

/** A slice keeps the whole of its text in memory, and a clone of it does not. */
const excerpt = (value: string): string => structuredClone(value.slice(0, SAMPLE_CHARACTERS));

const shortened = (row: SourceRow): SourceRow =>
  structuredClone({
    ...row,
    cells: new Map(
      [...row.cells].map(([name, values]) => [
        name,
        values.map((value) => value.slice(0, SAMPLE_CHARACTERS)),
      ]),
    ),
  });

/** Adds a row to what is known of each column, and returns its length. */
const tally = (columns: Survey['columns'], { cells }: SourceRow): number => {
  let length = 0;
  for (const [name, values] of cells) {
    const column = columns.get(name) ?? { example: '', characters: 0, dates: new Map() };
    columns.set(name, column);
    for (const value of values.filter(blanked)) {
      column.example ||= excerpt(value);
      column.characters += value.length;
      length += value.length;
      const order = value.length <= LONGEST_DATE && /^\d\d?\D/.test(value) && provenDateOrder([value.trim()]);
      if (order) column.dates.set(order, value.trim());
    }
  }
  return length;
};

export const surveyRows = async (rows: AsyncIterable<SourceRow>, spool: Spool): Promise<Survey> => {
  const survey: Survey = { columns: new Map(), rowCount: 0, sample: [], parts: [] };
  const part: SourceRow[] = [];
  let [characters, stride] = [0, 1];
  for await (const row of rows) {
    if (part.length === PART_ROWS || characters > PART_CHARACTERS) {
      survey.parts.push(spool.put(part.splice(0)));
      characters = 0;
    }
    part.push(row);
    characters += tally(survey.columns, row);

    if (survey.rowCount++ % stride === 0) survey.sample.push(shortened(row));
    if (survey.sample.length > SAMPLE_ROWS) {
      survey.sample = survey.sample.filter((_row, at) => at % 2 === 0);
      stride *= 2;
    }
  }
  survey.parts.push(spool.put(part));
  return survey;
};
