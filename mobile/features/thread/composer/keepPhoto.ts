import type { LocalImage } from '@student-career/chat-sync/types';

import type { PickedFile } from '@/utils/files/pickFiles';

/** Gives a picture an address that still opens after a restart. On phones its file in the cache does. */
export type KeepPhoto = (file: PickedFile) => Promise<LocalImage>;

export const keepPhoto: KeepPhoto = ({ uri, width = 1, height = 1 }) =>
  Promise.resolve({ uri, width, height });
