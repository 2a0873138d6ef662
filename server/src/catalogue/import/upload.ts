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
import type { Reading } from '../facts/read';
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
  const contents = items.slice(0, PREVIEW_ITEMS).map(({ orgName, status, ...content }) => content);
  const readings = await inThread('readFacts', contents);
  return {
    ...report,
    columns,
    asDrafts: upload.only.asDrafts,
    items: contents.map((content, at) => {
      const { facts, ...read } = readings[at] as Reading;
      return { ...content, ...read };
    }),
  };
};

export const commitUpload = async (ctx: Context, upload: Upload): Promise<ImportReport> =>
  (await importUpload(ctx, upload, false)).report;
