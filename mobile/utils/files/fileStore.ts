/* eslint-disable @typescript-eslint/require-await -- so that what the file system throws becomes a rejection */
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/utils/files/keptFiles';

/** The system purges the cache when it runs short of space, and never the documents. */
const folder = (): Directory => {
  const kept = new Directory(Paths.document, 'kept');
  kept.create({ idempotent: true });
  return kept;
};

export const fileStore: FileStore = {
  put: async (key, sourceUri) => new File(sourceUri).copy(new File(folder(), key)),

  locate: async (key) => {
    const file = new File(folder(), key);
    return file.exists ? file.uri : null;
  },

  removeStarting: async (prefix) => {
    for (const file of folder().list()) if (file.name.startsWith(prefix)) file.delete();
  },
};
