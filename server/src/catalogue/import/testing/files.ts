import Papa from 'papaparse';

import { readSheet } from '../read-rows';
import type { ReadOptions } from '../read-rows';
import { openSheet } from '../sheet';
import type { SheetOptions } from '../sheet';

export const csv = (rows: Record<string, string>[]): string =>
  Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))] });

type Options = Partial<SheetOptions & ReadOptions> & { name?: string };

export const sheetOf = (content: string | Buffer, { name = 'file', ...options }: Options = {}) =>
  openSheet({ name, bytes: Buffer.from(content) }, { limits: { bytes: 2 ** 20, rows: 100 }, ...options });

/** Runs a file through every stage before the database. */
export const read = async (content: string | Buffer, options: Options = {}) => {
  const sheet = await sheetOf(content, options);
  const reading = await readSheet(sheet, { today: '2027-01-06', dateOrder: options.dateOrder });
  return { ...reading, ...sheet, items: reading.postings.map(({ content }) => content) };
};

/** The listing that one row with these cells becomes, or the reason for refusing it. */
export const readRow = async (cells: Record<string, string>) => {
  const { items, refused } = await read(csv([{ title: 'Analyst', organisation: 'Acme', ...cells }]));
  return { ...items[0], refusal: refused[0]?.reason };
};
