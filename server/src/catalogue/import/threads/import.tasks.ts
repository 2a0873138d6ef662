// What the importer does in threads. The readers are large, so only a task that reads loads them.
import type { FileSettings } from '../listings/context';
import type { SheetReading } from '../read-rows';
import type { UploadReading, UploadToRead } from '../read-upload';
import type { Sheet } from '../sheet';

export { rowsOf } from '../store/rows';

export const readPart = async (part: { sheet: Sheet; settings: FileSettings }): Promise<SheetReading> =>
  (await import('../read-rows')).readRows(part.sheet, part.settings);

export const readUpload = async (upload: UploadToRead): Promise<UploadReading> =>
  (await import('../read-upload')).readUpload(upload);
