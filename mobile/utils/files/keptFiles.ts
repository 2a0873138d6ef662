// A picker's file may be purged at any time, and in a browser it ends with the page. One that waits is kept here.
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { currentSession } from '@/stores/session';
import { fileStore } from '@/utils/files/fileStore';
import type { PickedFile } from '@/utils/files/pickFiles';
import { onAccountErased } from '@/utils/storage/accountStorage';

/** What a platform supplies. */
export interface FileStore {
  put: (key: string, sourceUri: string) => Promise<void>;
  /** An address that holds until the app restarts, or null where there is no such file. */
  locate: (key: string) => Promise<string | null>;
  removeStarting: (prefix: string) => Promise<void>;
}

/** No real address can be stored, since iOS moves the app's folder with each update. */
const SCHEME = 'kept:';

const keyOf = (uri: string): string | null => (uri.startsWith(SCHEME) ? uri.slice(SCHEME.length) : null);

/** Gives a copy whose `uri` holds until it is dropped or the user signs out. Uploads and `MediaImage` take it. */
export const keepFile = async (file: PickedFile): Promise<PickedFile> => {
  const session = currentSession();
  if (!session) throw new Error('You were signed out');
  const key = `${session.user.id}_${randomUUID()}${/\.\w{1,8}$/.exec(file.name)?.[0] ?? ''}`;
  try {
    await fileStore.put(key, file.uri);
  } catch (cause) {
    throw new Error('Could not keep the file on this device. Its storage may be full.', { cause });
  }
  return { ...file, uri: SCHEME + key };
};

/** Does nothing for a file that is not kept, and never fails. */
export const dropKeptFile = (uri: string): void => {
  const key = keyOf(uri);
  if (key) fileStore.removeStarting(key).catch(() => undefined);
};

export const dropKeptFilesOf = (userId: string): Promise<void> => fileStore.removeStarting(userId);

onAccountErased(dropKeptFilesOf);

/** Where a kept file can be read now, or null if it is gone. Any other address comes back as it is. */
export const locateFile = (uri: string): Promise<string | null> => {
  const key = keyOf(uri);
  return key ? fileStore.locate(key).catch(() => null) : Promise.resolve(uri);
};

/** `locateFile` for a view. It is undefined while a kept file is looked up. */
export const useLocatedFile = (uri: string): string | null | undefined => {
  const [found, setFound] = useState<{ uri: string; at: string | null }>();
  useEffect(() => {
    if (keyOf(uri)) void locateFile(uri).then((at) => setFound({ uri, at }));
  }, [uri]);
  if (!keyOf(uri)) return uri;
  return found?.uri === uri ? found.at : undefined;
};
