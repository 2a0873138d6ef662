import Papa from 'papaparse';

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa's own pattern misses a formula in a cell of several lines, or after a space. */
const STARTS_FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

export type CsvColumn<Row> = [heading: string, cell: (row: Row) => string | number | null | undefined];

/** A file for a spreadsheet, in which no cell can run as a formula. */
export const toCsv = <Row>(columns: CsvColumn<Row>[], rows: Row[]): string => {
  const cells = rows.map((row) => columns.map(([, cell]) => cell(row)));
  const headings = columns.map(([heading]) => heading);
  return (
    BYTE_ORDER_MARK + Papa.unparse([headings, ...cells], { quotes: true, escapeFormulae: STARTS_FORMULA })
  );
};
