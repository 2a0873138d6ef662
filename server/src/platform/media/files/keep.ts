import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { perServer } from '../../context';
import type { Context } from '../../context';
import { diskStore, makePrivateFolder } from './disk';
import { s3Store } from './s3';

export const PARTIAL_SUFFIX = '.part';

/** Holds the files on their way in and, without a bucket, the stored ones too. */
export const mediaFolder = (ctx: Context): string => join(ctx.config.dataDir, 'media');

export const fileStore = perServer((ctx) =>
  ctx.config.s3 ? s3Store(ctx.config.s3) : diskStore(mediaFolder(ctx)),
);

/** Streams `content` to a local file that lasts as long as `use` runs. */
export const withLocalCopy = async <T>(
  ctx: Context,
  content: AsyncIterable<unknown>,
  use: (path: string) => Promise<T>,
): Promise<T> => {
  await makePrivateFolder(mediaFolder(ctx));
  const path = join(mediaFolder(ctx), randomUUID() + PARTIAL_SUFFIX);
  try {
    await pipeline(content, createWriteStream(path));
    return await use(path);
  } finally {
    await rm(path, { force: true });
  }
};
