import type { ImportColumn } from '@student-career/contract/catalogue/imports';

import { FileProblem } from './problems';
import { readSheet } from './read-rows';
import type { ReadOptions, SheetReading } from './read-rows';
import { hasNames, openSheet } from './sheet';
import type { SheetOptions } from './sheet';

export interface UploadToRead extends SheetOptions, ReadOptions {
  name: string;
  bytes: Uint8Array;
  /** A preview of a file with no column for the title yet still shows its columns. */
  isPreview: boolean;
}

/** An error loses its class and code on the way out of a thread, so a problem is returned. */
export type UploadReading =
  | { problem: Pick<FileProblem, 'message' | 'code'> }
  | { problem?: undefined; columns: ImportColumn[]; reading: SheetReading };

/** All that the console does with a file before it needs the database. It runs in a thread. */
export const readUpload = async ({
  name,
  bytes,
  isPreview,
  ...options
}: UploadToRead): Promise<UploadReading> => {
  try {
    const sheet = await openSheet({ name, bytes: Buffer.from(bytes) }, options);
    if (sheet.kind === 'university') {
      throw new FileProblem(
        'This looks like a list of universities. If it holds listings, choose their kind.',
      );
    }
    const reading =
      isPreview && !hasNames(sheet)
        ? { postings: [], universities: [], refused: [], warnings: [] }
        : await readSheet(sheet, options);
    return { columns: sheet.columns, reading };
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    return { problem: { message: error.message, code: error.code } };
  }
};
