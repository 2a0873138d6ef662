import { IMPORT_UPLOAD_LIMITS, PREVIEW_ITEMS } from '@student-career/contract/catalogue/imports';
import type {
  ImportColumn,
  ImportPreview,
  ImportReport,
  previewImport,
} from '@student-career/contract/catalogue/imports';
import type { QueryOf } from '@student-career/contract/platform/endpoint';

import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { interpretInThread } from '../listings/thread';
import type { Run } from './import-listings';
import type { SourceFile } from './read/file';
import { todayOf } from './report';
import { importReading } from './run';
import type { ImportResult } from './run';
import { inThread } from './threads/pool';

export interface Upload {
  file: SourceFile;
  query: QueryOf<typeof previewImport>;
  only: NonNullable<Run['only']>;
}

/** Well inside the app's time-out. */
const PATIENCE_MS = 5000;

/** A thread reads the file, so the server answers others meanwhile and never loads the readers or the towns. */
const importUpload = async (
  ctx: Context,
  { file, query, only }: Upload,
  isPreview: boolean,
): Promise<ImportResult & { columns: ImportColumn[] }> => {
  const read = await inThread('readUpload', {
    ...query,
    ...file,
    isPreview,
    today: todayOf(ctx),
    defaults: { organisation: only.name },
    limits: IMPORT_UPLOAD_LIMITS,
  });
  if (read.problem) throw new Refusal(read.problem.code, read.problem.message);
  const options = { only, dryRun: isPreview, patienceMs: PATIENCE_MS };
  return { ...(await importReading(ctx, read.reading, options)), columns: read.columns };
};

export const previewUpload = async (ctx: Context, upload: Upload): Promise<ImportPreview> => {
  const { report, items, columns } = await importUpload(ctx, upload, true);
  const listings = await interpretInThread(
    items.slice(0, PREVIEW_ITEMS).map(({ content }) => [content, { owned: true, now: ctx.now() }]),
  );
  return {
    ...report,
    columns,
    asDrafts: upload.only.asDrafts,
    items: listings.map(({ facts, stated, ...content }) => content),
  };
};

export const commitUpload = async (ctx: Context, upload: Upload): Promise<ImportReport> =>
  (await importUpload(ctx, upload, false)).report;
