import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

import type { Media } from '@student-career/contract/platform/media';
import { DAY_MS } from '@student-career/contract/platform/time';

import type { Context } from '../context';
import { shifted } from '../local-time';
import { Refusal } from '../refusal';
import { MEDIA_COLUMNS } from './access';
import { fileStore, withLocalCopy } from './files/keep';
import { safeName } from './format';
import type { Declared } from './format';
import { inspectUpload } from './inspect';

const MAX_NAME_LENGTH = 120;
const MAX_BYTES_PER_DAY = 2 ** 30;

export interface Upload extends Declared {
  content: Readable;
}

const checkDailyVolume = async (ctx: Context, ownerId: string): Promise<void> => {
  const { bytes } = await ctx.db
    .selectFrom('media')
    .select((eb) => eb.fn.sum<number | null>('bytes').as('bytes'))
    .where('ownerId', '=', ownerId)
    .where('createdAt', '>', shifted(ctx.now(), -DAY_MS))
    .executeTakeFirstOrThrow();
  if ((bytes ?? 0) >= MAX_BYTES_PER_DAY) throw new Refusal('RATE_LIMITED', 'You can upload 1 GB a day.');
};

/** Streams an upload to the store. Its row is written last, so a stored address always has its bytes. */
export const storeUpload = async (
  ctx: Context,
  ownerId: string,
  { content, ...declared }: Upload,
): Promise<Media> => {
  await checkDailyVolume(ctx, ownerId);
  const id = randomUUID();
  const inspection = await withLocalCopy(ctx, content, async (path) => {
    const found = await inspectUpload(path, declared, ownerId);
    await fileStore(ctx).put(id, path);
    return found;
  });
  const shortName = [...declared.name.replace(/\p{C}/gu, '')].slice(-MAX_NAME_LENGTH).join('');
  const name = safeName({ ...inspection, name: shortName });
  return ctx.db
    .insertInto('media')
    .values({ ...inspection, id, ownerId, name, createdAt: ctx.now() })
    .returning(MEDIA_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(async (error: unknown) => {
      await fileStore(ctx).remove(id);
      throw error;
    });
};

export const removeDiscardedFiles = async (ctx: Context): Promise<void> => {
  for (const { id } of await ctx.db.selectFrom('discardedFiles').select('id').execute()) {
    await fileStore(ctx).remove(id);
    await ctx.db.deleteFrom('discardedFiles').where('id', '=', id).execute();
  }
};
