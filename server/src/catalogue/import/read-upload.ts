import { FileProblem } from './problems';
import { readInParts, unread } from './read-in-parts';
import type { FileReading } from './read-in-parts';
import type { ReadOptions } from './read-rows';
import { hasNames, openSheet } from './sheet';
import type { SheetOptions } from './sheet';

export interface UploadToRead extends Omit<SheetOptions, 'spool'>, ReadOptions {
  name: string;
  bytes: Uint8Array;
  /** A preview of a file with no column for the title yet still shows its columns. */
  isPreview?: boolean;
}

/** All that the server does with a file before it needs the database. It runs in a thread. */
export const readUpload = async ({
  name,
  bytes,
  isPreview,
  ...options
}: UploadToRead): Promise<FileReading> => {
  const sheet = await openSheet({ name, bytes }, options);
  if (sheet.layout.kind === 'university') {
    throw new FileProblem('This looks like a list of universities. If it holds listings, choose their kind.');
  }
  return isPreview && !hasNames(sheet) ? unread(sheet) : readInParts(sheet, options);
};
