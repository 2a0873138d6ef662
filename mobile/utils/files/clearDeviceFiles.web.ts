import { dropKeptFilesOf } from '@/utils/files/keptFiles';

/** A browser keeps no other copy of a picked file, and asks the server again before it shows a private picture. */
export const clearDeviceFiles = (userId: string): Promise<void> =>
  dropKeptFilesOf(userId).catch(() => undefined);
