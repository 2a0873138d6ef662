// Libraries that read workbooks either drop formats and hyperlinks, or hold every cell in memory.
import { addTo } from '../../text';
import { FileProblem } from '../../problems';
import { checkColumnCount, hasHeader, openGrid, rowsOfGrid, withBestHeader } from '../grid';
import type { GridRow } from '../grid';
import { lengthOf } from '../peek';
import { checkUnpackedSize } from '../table';
import type { Limits, Reading, SourceRow } from '../table';
import { cellReader } from './cells';
import { childOf, elementsIn, targetsOf, unpack, unreadable } from './parts';
import type { Element, Parts } from './parts';

/** "B7" is column 1 of row 7. */
const positionOf = (name = ''): { column: number; row: number } => {
  const [, letters = '', row] = /^([A-Z]{0,3})(\d*)/.exec(name) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
  return { column, row: Number(row) };
};

interface Range {
  column: number;
  lastRow: number;
  /** Absent for merged cells. */
  hyperlink?: string;
}

/** A sheet's hyperlinks and merged cells, by their first row. They are listed after its cells. */
const rangesOf = (parts: Parts, path: string, sheet: Uint8Array): Map<number, Range[]> => {
  const targets = targetsOf(parts, path);
  const end = Buffer.from(sheet.buffer, sheet.byteOffset, sheet.length).lastIndexOf('sheetData>');
  const ranges = new Map<number, Range[]>();
  for (const { name, attributes } of elementsIn(sheet.subarray(end), 'hyperlink', 'mergeCell')) {
    const [first, last = first] = attributes.ref?.split(':') ?? [];
    const target = targets.get(attributes.id);
    const hyperlink = target && [target, attributes.location].filter(Boolean).join('#');
    const { column, row } = positionOf(first);
    if (hyperlink || name === 'mergeCell')
      addTo(ranges, row, { column, lastRow: positionOf(last).row, hyperlink });
  }
  return ranges;
};

function* rowsOfSheet(
  parts: Parts,
  path: string,
  textOf: (cell: Element) => string,
  limits: Limits,
): Generator<GridRow> {
  const sheet = parts[path];
  if (!sheet) throw unreadable();
  const ranges = rangesOf(parts, path, sheet);
  const merged = new Map<number, { lastRow: number; value: string }>();
  let [number, size] = [0, 0];
  for (const { attributes, children } of elementsIn(sheet, 'row')) {
    number = Number(attributes.r) || number + 1;
    const values: string[] = [];
    const hyperlinks = new Map<number, string>();
    let column = -1;
    for (const cell of children) {
      column = cell.attributes.r ? positionOf(cell.attributes.r).column : column + 1;
      const [, link] = /^HYPERLINK\("([^"]+)"\s*[,;)]/i.exec(childOf(cell, 'f')?.text ?? '') ?? [];
      if (link) hyperlinks.set(column, link);
      const value = textOf(cell) || link;
      if (value) values[column] = value;
    }
    for (const { column, lastRow, hyperlink } of ranges.get(number) ?? []) {
      if (hyperlink) hyperlinks.set(column, hyperlink);
      else if (values[column]) merged.set(column, { lastRow, value: values[column] });
    }
    // A cell that is merged down several rows speaks for each of them.
    for (const [column, { lastRow, value }] of merged) {
      if (number <= lastRow && values.length > 0) values[column] = value;
    }

    checkColumnCount(values.length);
    // One shared string can fill any number of cells.
    checkUnpackedSize((size += lengthOf(values) + lengthOf([...hyperlinks.values()])), limits);
    const isHidden = /^(1|true)$/.test(attributes.hidden ?? '');
    if (values.length > 0)
      yield { number, values: Array.from(values, (value = '') => value), hyperlinks, isHidden };
  }
}

export async function* readWorkbook(
  bytes: Uint8Array,
  { limits, score }: Reading,
): AsyncGenerator<SourceRow> {
  const parts = unpack(bytes, limits);
  const targets = targetsOf(parts, 'xl/workbook.xml');
  const paths = new Set(
    Array.from(elementsIn(parts['xl/workbook.xml'], 'sheet'), ({ attributes }) =>
      `xl/${targets.get(attributes.id)}`.replace('xl//', ''),
    ),
  );
  if (paths.size === 0) throw unreadable();

  const textOf = cellReader(parts);
  const grids = await Promise.all(
    [...paths].map((path) => openGrid(rowsOfSheet(parts, path, textOf, limits))),
  );
  const tables = grids.filter(({ top }) => hasHeader(top, score));
  if (tables.length > 1) {
    throw new FileProblem(`The workbook has ${tables.length} sheets of listings. Save each as its own file.`);
  }
  const grid = withBestHeader(grids, ({ top }) => top, score);
  // Unlike in CSV, a cell beyond the header has shifted no others.
  for await (const { fault, ...row } of rowsOfGrid(grid, score)) yield row;
}
