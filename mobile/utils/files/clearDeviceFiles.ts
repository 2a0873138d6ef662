import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** The pickers' copies, and what `saveFile` has shared. The rest of the cache holds the app's fonts and icons. */
const PERSONAL = /^(DocumentPicker|ImagePicker|ImageManipulator)$|\.(csv|ics|json)$/;

const removePersonalFiles = (): void => {
  for (const entry of new Directory(Paths.cache).list()) if (PERSONAL.test(entry.name)) entry.delete();
};

/** Removes the pictures that an account has seen, and the files that it has picked or saved. It never fails. */
export const clearDeviceFiles = async (): Promise<void> => {
  const steps = [removePersonalFiles, () => Image.clearMemoryCache(), () => Image.clearDiskCache()];
  await Promise.allSettled(steps.map(async (step) => await step()));
};
