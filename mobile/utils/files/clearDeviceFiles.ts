import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { dropAllKeptFiles } from '@/utils/files/keptFiles';

/** The rest of the cache holds the app's fonts and icons. */
const PERSONAL = [
  /^(DocumentPicker|ImagePicker|ImageManipulator)$/,
  // Copies that an upload leaves when the app is ended meanwhile.
  /^(uploads|[\da-f-]{36})$/,
  // What `saveFile` has shared.
  /\.(csv|ics|json)$/,
];

const removePersonalFiles = (): void => {
  for (const entry of new Directory(Paths.cache).list())
    if (PERSONAL.some((pattern) => pattern.test(entry.name))) entry.delete();
};

/** Removes the pictures that an account has seen, and the files that it has picked, kept or saved. It never fails. */
export const clearDeviceFiles = async (): Promise<void> => {
  const steps: (() => unknown)[] = [
    removePersonalFiles,
    dropAllKeptFiles,
    () => Image.clearMemoryCache(),
    () => Image.clearDiskCache(),
  ];
  await Promise.allSettled(steps.map(async (step) => await step()));
};
