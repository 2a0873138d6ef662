import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import { FileProblem } from '../problems';
import { hasHeader, tableOfGrid, withBestHeader } from './grid';
import { tooLarge } from './table';
import type { Limits, Reading, SourceTable } from './table';

const CELLS_PER_ROW = 200;

const cellText = (cell: unknown): string => {
  if (cell instanceof Date) return cell.toISOString().replace('T00:00:00.000Z', '');
  return ['string', 'number', 'boolean'].includes(typeof cell) ? String(cell) : '';
};

/** The cells up to the furthest one named. The library fills them all, even if only that one is in the file. */
const areaOf = (xml: string): number => {
  let [rows, columns] = [0, 1];
  for (const [, letters = '', row] of xml.matchAll(/\b(?:r|ref)\s*=\s*["'](?:\w+:)?([A-Za-z]*)(\d+)/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters.toUpperCase()].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return rows * columns;
};

/** The workbook again, with no compression left that could hide its real size. */
const unpacked = (bytes: Buffer, limits: Limits): Buffer => {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      size += originalSize;
      if (size > limits.bytes) throw tooLarge('The workbook is too large once unpacked');
      return true;
    },
  });
  const area = Object.values(parts).reduce((sum, part) => sum + areaOf(strFromU8(part)), 0);
  if (area > limits.rows * CELLS_PER_ROW) throw tooLarge('The workbook has too many cells');
  return Buffer.from(zipSync(parts, { level: 0 }));
};

const readSheets = async (bytes: Buffer, limits: Limits): Promise<string[][][]> => {
  try {
    const sheets = await readXlsxFile(unpacked(bytes, limits));
    return sheets.map(({ data }) => data.map((cells) => cells.map(cellText)));
  } catch (error) {
    if (error instanceof FileProblem) throw error;
    throw new FileProblem('This is not a readable .xlsx workbook. Save it again as .xlsx or CSV.');
  }
};

export const readWorkbook = async (bytes: Buffer, reading: Reading): Promise<SourceTable> => {
  const sheets = await readSheets(bytes, reading.limits);
  const tables = sheets.filter((grid) => hasHeader(grid, reading.score));
  if (tables.length > 1) {
    throw new FileProblem(`The workbook has ${tables.length} sheets of listings. Save each as its own file.`);
  }
  return tableOfGrid(
    withBestHeader([[], ...sheets], (grid) => grid, reading.score),
    reading,
  );
};
