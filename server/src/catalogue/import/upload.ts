import { IMPORT_UPLOAD_LIMITS, PREVIEW_ITEMS } from '@student-career/contract/catalogue/imports';
import type { ImportPreview, ImportReport } from '@student-career/contract/catalogue/imports';
import { FEED_LIMITS } from '@student-career/contract/catalogue/sources';
import type { pushFeed } from '@student-career/contract/catalogue/sources';
import type { QueryOf } from '@student-career/contract/platform/endpoint';

import type { Context } from '../../platform/context';
import { interpretInThread } from '../listings/thread';
import type { Run } from './import-listings';
import { contentOf } from './matching/candidates';
import type { FileReading } from './read-in-parts';
import type { UploadToRead } from './read-upload';
import { todayOf } from './report';
import { importReading } from './run';
import type { ImportResult } from './run';
import { importSource } from './sources/runs';
import { inThread } from './threads/pool';

export interface Upload extends Required<Pick<Run, 'only' | 'accountId'>> {
  file: { name: string; bytes: Uint8Array };
  query: QueryOf<typeof pushFeed>;
}

/** Well inside the app's time-out. */
const PATIENCE_MS = 5000;
/** What a thread needs for the largest file, or for a small workbook once unpacked. */
const READING_MB = 250;

/** A thread reads the file, so the server answers others meanwhile and never loads the readers or the towns. */
const read = (
  ctx: Context,
  { file, only, accountId }: Upload,
  options: Partial<UploadToRead>,
): Promise<FileReading> =>
  inThread(
    'readUpload',
    {
      limits: IMPORT_UPLOAD_LIMITS,
      ...options,
      ...file,
      today: todayOf(ctx),
      defaults: { organisation: only.name },
    },
    { accountId, memoryMb: READING_MB },
  );

const reportOf = ({ report, problem }: ImportResult): ImportReport => {
  if (problem) throw problem;
  return report;
};

export const previewUpload = async (ctx: Context, upload: Upload): Promise<ImportPreview> => {
  const reading = await read(ctx, upload, { ...upload.query, isPreview: true });
  const { report, items } = await importReading(ctx, reading, {
    ...upload,
    dryRun: true,
    patienceMs: PATIENCE_MS,
  });
  const listings = await interpretInThread(
    items
      .slice(0, PREVIEW_ITEMS)
      .map(({ candidate }) => [contentOf(candidate), { owned: true, now: ctx.now() }]),
  );
  return {
    ...report,
    columns: reading.columns,
    asDrafts: upload.only.asDrafts,
    items: listings.map(({ facts, stated, ...content }) => content),
  };
};

export const commitUpload = async (ctx: Context, upload: Upload): Promise<ImportReport> =>
  reportOf(
    await importReading(ctx, await read(ctx, upload, upload.query), { ...upload, patienceMs: PATIENCE_MS }),
  );

export const importFeed = async (ctx: Context, upload: Upload): Promise<ImportReport> =>
  reportOf(
    await importSource(
      ctx,
      { orgId: upload.only.id },
      {
        ...upload,
        ...upload.query,
        patienceMs: PATIENCE_MS,
        read: (options) =>
          read(ctx, upload, { ...options, limits: FEED_LIMITS, mayBeEmpty: true, isFresh: true }),
      },
    ),
  );
