import type { ImportField } from '@student-career/contract/catalogue/imports';

import type { SourceRow } from '../read/table';
import { oneLine } from '../text';
import type { ColumnMatch } from './match';

export interface Cell {
  /** The column's name, which may carry a unit or serve as a heading. */
  column: string;
  /** As in the file, with blanks in place of empty values. */
  values: string[];
}

/** Values for rows that have none of their own. */
export type Defaults = Partial<Record<ImportField, string>>;

export type ColumnsByField = ReadonlyMap<ImportField, string[]>;

const PLACEHOLDER = /^(n\/?a|#n\/a|nan|null|undefined|\\n|[-–—.?]*)$/i;

const MIN_FILLER_CELLS = 3;

export const blanked = (value: string): string =>
  value.length < 40 && PLACEHOLDER.test(value.trim()) ? '' : value;

/** The fields whose columns are all used, in the file's order. */
const JOINED: ImportField[] = ['section', 'requirements'];

const ADDRESSES: ImportField[] = ['url', 'website'];

export const columnsByField = (matches: ColumnMatch[]): ColumnsByField => {
  const order = ({ field, rank }: ColumnMatch): number => (JOINED.includes(field) ? 0 : rank);
  const byField = new Map<ImportField, string[]>();
  for (const { field, name } of matches.toSorted((a, b) => order(a) - order(b))) {
    byField.set(field, [...(byField.get(field) ?? []), name]);
  }
  return byField;
};

/** A record seen through the column matches: its values by our field names. */
export class MappedRow {
  /** What could not be read, in a row that is imported all the same. */
  readonly warnings: string[] = [];

  constructor(
    readonly source: SourceRow,
    private readonly columns: ColumnsByField,
    private readonly defaults: Defaults,
  ) {}

  /** One cell with words and several with "N/A" are a page's furniture, which no default should complete. */
  isFiller(): boolean {
    let [said, placeholders] = [0, 0];
    for (const [value] of this.source.cells.values()) {
      if (value && blanked(value) && ++said > 1) return false;
      if (value?.trim() && !blanked(value)) placeholders++;
    }
    return placeholders >= MIN_FILLER_CELLS;
  }

  /** The field's filled cells, best first. */
  cells(field: ImportField): Cell[] {
    const cells: Cell[] = [];
    for (const column of this.columns.get(field) ?? []) {
      const hyperlink = ADDRESSES.includes(field) && this.source.hyperlinks?.get(column);
      const values = hyperlink ? [hyperlink] : this.source.cells.get(column)?.map(blanked);
      if (values?.some(Boolean)) cells.push({ column, values });
    }
    const fallback = this.defaults[field];
    return cells.length === 0 && fallback ? [{ column: '', values: [fallback] }] : cells;
  }

  /** The best cell's values as plain lines. Blanks stay, so that positions match those of sibling fields. */
  list(field: ImportField): string[] {
    return this.cells(field)[0]?.values.map(oneLine) ?? [];
  }

  /** The best cell's first value as a plain line, or ''. */
  text(field: ImportField): string {
    return this.list(field).find(Boolean) ?? '';
  }

  /** Everything that these fields say, for looking up words in. */
  all(...fields: ImportField[]): string {
    return fields
      .flatMap((field) => this.cells(field).flatMap(({ values }) => values.map(oneLine)))
      .join(' | ');
  }
}
