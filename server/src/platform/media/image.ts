import { writeFile } from 'node:fs/promises';

import { MAX_IMAGE_SIDE, MEGABYTE } from '@student-career/contract/platform/media';
import sharp from 'sharp';

import { Refusal } from '../refusal';
import { heavyWork, TIME_LIMIT_MS, tooCostly } from '../workers/heavy-work';

const MAX_MEGAPIXELS = 60;
/** At worst, as for an interlaced PNG, the whole image is decoded at once, in four channels of 16 bits. */
const BYTES_PER_PIXEL = 8;

// The cache would keep a file open, and its old bytes, after it has been rewritten.
sharp.cache(false);

const refuse = ({ message }: Error): never => {
  if (message.startsWith('timeout')) throw tooCostly();
  throw new Refusal('UNSUPPORTED_MEDIA', 'That image is damaged and cannot be read.');
};

/** Shrinks the image at `path`. Encoding it anew drops its metadata, the place where it was taken included. */
export const cleanImage = async (
  path: string,
  accountId: string,
): Promise<{ width: number; height: number }> => {
  const image = sharp(path, { limitInputPixels: false });
  const header = await image.metadata().catch(refuse);
  const pixels = header.width * header.height;
  if (pixels > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('TOO_LARGE', `An image can have ${MAX_MEGAPIXELS} megapixels at most.`);
  }

  const cost = { accountId, memoryMb: (pixels * BYTES_PER_PIXEL) / MEGABYTE };
  const { data, info } = await heavyWork.run(cost, () =>
    image
      .timeout({ seconds: TIME_LIMIT_MS / 1000 })
      .autoOrient()
      .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true })
      .catch(refuse),
  );
  await writeFile(path, data);
  return { width: info.width, height: info.height };
};
