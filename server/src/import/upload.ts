import type { QueryOf } from '@student-career/contract/endpoint';
import { IMPORT_UPLOAD_LIMITS, PREVIEW_ITEMS } from '@student-career/contract/imports';
import type { ImportPreview, ImportReport, previewImport } from '@student-career/contract/imports';

import { readListing } from '../facts/read';
import type { Context } from '../platform/context';
import type { Run } from './import-listings';
import { FileProblem } from './problems';
import type { SourceFile } from './read/file';
import { emptyReport } from './report';
import { importSheet } from './run';
import { hasNames, openSheet } from './sheet';
import type { Sheet } from './sheet';

export interface Upload {
  file: SourceFile;
  query: QueryOf<typeof previewImport>;
  only: NonNullable<Run['only']>;
}

/** Well inside the app's time-out. */
const PATIENCE_MS = 5000;

const sheetOf = async ({ file, query, only }: Upload): Promise<Sheet> => {
  const defaults = { organisation: only.name };
  const sheet = await openSheet(file, { ...query, defaults, limits: IMPORT_UPLOAD_LIMITS });
  if (sheet.kind === 'university') {
    throw new FileProblem('This looks like a list of universities. If it holds listings, choose their kind.');
  }
  return sheet;
};

export const previewUpload = async (ctx: Context, upload: Upload): Promise<ImportPreview> => {
  const { only, query } = upload;
  const sheet = await sheetOf(upload);
  // With no column for the title yet, the columns are all there is to show.
  const { report, items } = hasNames(sheet)
    ? await importSheet(ctx, sheet, { only, dateOrder: query.dateOrder, dryRun: true, patienceMs: 0 })
    : { report: emptyReport(), items: [] };
  return {
    ...report,
    columns: sheet.columns,
    asDrafts: only.asDrafts,
    items: items.slice(0, PREVIEW_ITEMS).map(({ orgName, status, ...content }) => {
      const { facts, ...read } = readListing(content);
      return { ...content, ...read };
    }),
  };
};

export const commitUpload = async (ctx: Context, upload: Upload): Promise<ImportReport> => {
  const options = { only: upload.only, dateOrder: upload.query.dateOrder, patienceMs: PATIENCE_MS };
  return (await importSheet(ctx, await sheetOf(upload), options)).report;
};
