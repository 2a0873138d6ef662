// What the importer does in threads. The readers are large, so only a task that reads loads them.
import type { FileReading } from '../read-in-parts';
import type { Part, SheetReading } from '../read-rows';
import type { UploadToRead } from '../read-upload';

export { rowsOf } from '../store/rows';

export const readPart = async (part: Part): Promise<SheetReading> =>
  (await import('../read-rows')).readRows(part);

export const readUpload = async (upload: UploadToRead): Promise<FileReading> =>
  (await import('../read-upload')).readUpload(upload);
