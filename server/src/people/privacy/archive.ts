import { addAbortSignal } from 'node:stream';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import type { Context } from '../../platform/context';
import { fileStore } from '../../platform/media/files/keep';
import { safeName } from '../../platform/media/format';
import { exportJson, readSection } from './export';
import { UPLOADS } from './sections';

type ExportedUpload = Record<'id' | 'name' | 'mime_type' | 'created_at', string>;

/** Adds one entry after another, so that only one file is open. */
const fill = async (ctx: Context, userId: string, zip: ZipFile, signal: AbortSignal): Promise<void> => {
  const add = (
    path: string,
    content: Readable,
    options: { mtime: Date; compress: boolean },
  ): Promise<void> => {
    zip.addReadStream(addAbortSignal(signal, content), path, options);
    return finished(content);
  };
  await add('data.json', exportJson(ctx, userId), { mtime: ctx.now(), compress: true });

  for await (const rows of readSection(ctx, userId, 'media', UPLOADS)) {
    for (const row of rows) {
      const { id, name, mime_type: mimeType, created_at: createdAt } = JSON.parse(row) as ExportedUpload;
      const content = await fileStore(ctx).read(id);
      const path = `files/${id}-${safeName({ name, mimeType })}`;
      if (content) await add(path, content, { mtime: new Date(createdAt), compress: false });
    }
  }
  zip.end();
};

/** A ZIP of the account's data and uploads, made while it is read. */
export const exportArchive = (ctx: Context, userId: string): Readable => {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const closed = new AbortController();
  const fail = (error: Error): void => void output.destroy(error);
  output.once('close', () => closed.abort());
  zip.on('error', fail);
  fill(ctx, userId, zip, closed.signal).catch(fail);
  return output;
};
