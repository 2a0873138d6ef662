import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { readSheet } from '../read-rows';
import type { ReadOptions } from '../read-rows';
import { openSheet } from '../sheet';
import type { SheetOptions } from '../sheet';

export const csv = (rows: Record<string, string>[]): string =>
  Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))] });

/** A workbook of one sheet. A cell is text, or else the rest of its XML after `<c r="A1" `. */
export const workbook = (
  rows: (string | { xml: string })[][],
  { afterCells = '', parts = {} as Record<string, string> } = {},
) => {
  const xmlOf = (cell: string | { xml: string }) =>
    typeof cell === 'string'
      ? `t="inlineStr"><is><t>${cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></is>`
      : cell.xml;
  const data = rows.map(
    (cells, at) =>
      `<row r="${at + 1}">${cells.map((cell, column) => `<c r="${'ABCDEF'[column]}${at + 1}" ${xmlOf(cell)}</c>`).join('')}</row>`,
  );
  const files = {
    'xl/workbook.xml': '<workbook><sheets><sheet name="Jobs" r:id="a"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels':
      '<Relationships><Relationship Id="a" Target="worksheets/sheet1.xml"/></Relationships>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${data.join('')}</sheetData>${afterCells}</worksheet>`,
    ...parts,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])), {
      level: 1,
    }),
  );
};

type Options = Partial<SheetOptions & ReadOptions> & { name?: string };

export const sheetOf = (content: string | Buffer, { name = 'file', ...options }: Options = {}) =>
  openSheet({ name, bytes: Buffer.from(content) }, { limits: { bytes: 2 ** 20, rows: 100 }, ...options });

/** Runs a file through every stage before the database. */
export const read = async (content: string | Buffer, options: Options = {}) => {
  const sheet = await sheetOf(content, options);
  const reading = readSheet(sheet, { today: '2027-01-06', ...options });
  return {
    ...reading,
    ...sheet,
    kind: sheet.layout.kind,
    items: reading.postings.map(({ content }) => content),
  };
};

/** The listing that one row with these cells becomes, or the reason for refusing it. */
export const readRow = async (cells: Record<string, string>) => {
  const { items, refused } = await read(csv([{ title: 'Analyst', organisation: 'Acme', ...cells }]));
  return { ...items[0], refusal: refused[0]?.reason };
};
