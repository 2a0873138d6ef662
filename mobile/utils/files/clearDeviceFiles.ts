import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { useSession } from '@/stores/session';
import { dropKeptFilesOf } from '@/utils/files/keptFiles';

// Names in the cache, the rest of which holds the app's fonts and icons.
/** Picked documents, what `saveFile` has shared, and what an upload leaves when the app is ended meanwhile. */
const USED_FILES = /^(DocumentPicker|uploads|[\da-f-]{36})$|\.(csv|ics|json)$/;
/** A draft may still need these. */
const PICKED_MEDIA = /^(ImagePicker|ImageManipulator)$/;

const removeFromCache = (names: RegExp): void => {
  for (const entry of Paths.cache.list()) if (names.test(entry.name)) entry.delete();
};

const tryEach = async (...steps: (() => unknown)[]): Promise<void> =>
  void (await Promise.allSettled(steps.map(async (step) => await step())));

const clearUsedFiles = (): Promise<void> =>
  tryEach(
    () => removeFromCache(USED_FILES),
    () => Image.clearMemoryCache(),
    () => Image.clearDiskCache(),
  );

/** Removes the pictures that an account has seen, and the files that it has picked, kept or saved. It never fails. */
export const clearDeviceFiles = (userId: string): Promise<void> =>
  tryEach(
    clearUsedFiles,
    () => removeFromCache(PICKED_MEDIA),
    () => dropKeptFilesOf(userId),
  );

// When it is the server that ends a session, unsent work waits for the next sign-in, and nothing else does.
useSession.subscribe(({ session }, { session: before }) => {
  if (before && !session) void clearUsedFiles();
});
