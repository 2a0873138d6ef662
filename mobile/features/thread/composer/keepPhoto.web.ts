import { shrinkImage } from '@/utils/files/pickFiles';

import type { KeepPhoto } from './keepPhoto';

/** The outbox is kept in local storage, which holds about 5 MB. A larger PNG becomes a JPEG. */
const MAX_LOSSLESS_BYTES = 500_000;

// eslint-disable-next-line no-restricted-syntax -- a blob: or data: address, so nothing leaves the browser
const bytesAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

// A blob: address dies with its page, so the picture goes into the address itself.
export const keepPhoto: KeepPhoto = async ({ uri, mimeType, width = 1, height = 1 }) => {
  const original = await bytesAt(uri);
  const tooLarge = mimeType === 'image/png' && original.size > MAX_LOSSLESS_BYTES;
  const kept = tooLarge ? await bytesAt((await shrinkImage(uri)).uri) : original;
  const reader = new FileReader();
  await new Promise((resolve, reject) =>
    Object.assign(reader, { onload: resolve, onerror: reject }).readAsDataURL(kept),
  );
  return { uri: reader.result as string, width, height };
};
