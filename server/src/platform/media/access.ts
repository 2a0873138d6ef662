import { MAX_UPLOAD_BYTES, MEGABYTE } from '@student-career/contract/platform/media';
import type { Media } from '@student-career/contract/platform/media';
import { nameFormats } from '@student-career/contract/platform/media-formats';

import type { Context } from '../context';
import { Refusal } from '../refusal';

/** The columns of the contract's `Media`. */
export const MEDIA_COLUMNS = [
  'media.url',
  'media.type',
  'media.name',
  'media.bytes',
  'media.width',
  'media.height',
  'media.durationSec',
] as const;

/** A private upload is for its owner, and for those whom some feature says it was sent to. */
export const mayReadMedia = async (
  ctx: Context,
  userId: string | undefined,
  media: { url: string; ownerId: string; isPublic: boolean },
): Promise<boolean> => {
  if (media.isPublic || media.ownerId === userId) return true;
  if (!userId) return false;
  for (const feature of ctx.features) {
    if (await feature.sharesMedia?.(ctx, userId, media.url)) return true;
  }
  return false;
};

/** The account's own upload at `url`. Without this check, naming another's file would be a way to read it. */
export const requireOwnMedia = async (
  ctx: Context,
  ownerId: string,
  url: string,
  types: Media['type'][],
): Promise<Media> => {
  const media = await ctx.db
    .selectFrom('media')
    .select(MEDIA_COLUMNS)
    .where((eb) => eb.and({ url, ownerId }))
    .executeTakeFirst();
  if (!media) throw new Refusal('INVALID_INPUT', 'Attach a file that you have uploaded.');
  if (types.includes(media.type)) return media;
  const formats = nameFormats(...types.map((type) => (type === 'clip' ? 'video' : type)));
  const limit = types.includes('document')
    ? ` A document can be ${MAX_UPLOAD_BYTES.document / MEGABYTE} MB at most.`
    : '';
  throw new Refusal(
    'INVALID_INPUT',
    `That file cannot be used here. Choose ${formats}.${media.type === 'file' ? limit : ''}`,
  );
};

/** For what everyone sees: avatars, logos and covers. A trigger makes it private again once none of them shows it. */
export const publishOwnMedia: typeof requireOwnMedia = async (ctx, ownerId, url, types) => {
  const media = await requireOwnMedia(ctx, ownerId, url, types);
  await ctx.db.updateTable('media').set({ isPublic: true }).where('url', '=', url).execute();
  return media;
};
