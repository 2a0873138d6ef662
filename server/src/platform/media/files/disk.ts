import { appendFile, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore } from './file-store';

export const nullIfMissing = (error: NodeJS.ErrnoException): null => {
  if (error.code !== 'ENOENT') throw error;
  return null;
};

export const makePrivateFolder = async (folder: string): Promise<void> =>
  void (await mkdir(folder, { recursive: true, mode: 0o700 }));

/** Gives a file its final name, so that after a power cut the name has all of its bytes. */
export const moveDurably = async (from: string, to: string): Promise<void> => {
  await appendFile(from, '', { flush: true });
  await rename(from, to);
  // Windows cannot open a folder, and its file system needs no such step.
  if (process.platform === 'win32') return;
  const folder = await open(dirname(to));
  await folder.sync().finally(() => folder.close());
};

export const diskStore = (folder: string): FileStore => ({
  put: (id, path) => moveDurably(path, join(folder, id)),
  read: async (id, range) => {
    const file = await open(join(folder, id)).catch(nullIfMissing);
    return file && file.createReadStream(range);
  },
  remove: (id) => rm(join(folder, id), { force: true }),
  check: () => makePrivateFolder(folder),
});
