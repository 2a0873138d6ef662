import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { PickedFile } from '@/utils/files/pickFiles';
import { ApiError, unreadableFile } from '@/utils/network/errors';
import { bearerHeader, pingServer } from '@/utils/network/http';
import type { Answer } from '@/utils/network/http';
import { SERVER_URL } from '@/utils/network/serverUrl';

export type SendFile = (
  path: string,
  file: PickedFile,
  onProgress: (share: number) => void,
  signal: AbortSignal,
) => Promise<Answer>;

/** An upload is named after the file on disk, and pickers give their copies random names. */
const namedCopy = async ({ uri, name }: PickedFile, folder: Directory): Promise<File> => {
  folder.create({ intermediates: true });
  const copy = new File(folder, randomUUID());
  await new File(uri).copy(copy);
  // `new File(folder, name)` leaves brackets and bars unencoded, which Android refuses. `rename` encodes them.
  // iOS writes the name into the part's header as it is, so quotes and line breaks must go.
  copy.rename(name.replace(/[/\\"\p{Cc}]/gu, '-'));
  return copy;
};

/** The system gives one error for a lost network, its own time-out and a full disk. The server tells them apart. */
const interrupted = async (): Promise<never> => {
  await pingServer();
  throw new ApiError('UNAVAILABLE', 'The upload was interrupted. Try again.');
};

export const sendFile: SendFile = async (path, file, onProgress, signal) => {
  const folder = new Directory(Paths.cache, 'uploads', randomUUID());
  try {
    const copy = await namedCopy(file, folder).catch(unreadableFile);
    const { status, body } = await copy
      .upload(SERVER_URL + path, {
        uploadType: UploadType.MULTIPART,
        sessionType: 'foreground',
        fieldName: 'file',
        mimeType: file.mimeType,
        signal,
        headers: bearerHeader(),
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      })
      .catch(interrupted);
    return { status, data: body.startsWith('{') ? JSON.parse(body) : body };
  } finally {
    if (folder.exists) folder.delete();
  }
};
