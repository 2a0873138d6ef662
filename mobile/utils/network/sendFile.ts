import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { PickedFile } from '@/utils/files/pickFiles';
import { bearerHeader } from '@/utils/network/http';
import type { Answer } from '@/utils/network/http';
import { SERVER_URL } from '@/utils/network/serverUrl';

export type SendFile = (
  path: string,
  file: PickedFile,
  onProgress: (share: number) => void,
  signal: AbortSignal,
) => Promise<Answer>;

export const sendFile: SendFile = async (path, { uri, name, mimeType }, onProgress, signal) => {
  // The upload is named after the file on disk, and pickers give their copies random names.
  const folder = new Directory(Paths.cache, randomUUID());
  folder.create();
  try {
    // iOS writes the name into the part's header as it is.
    const named = new File(folder, name.replace(/[/\\"\p{Cc}]/gu, '-'));
    await new File(uri).copy(named);
    const { status, body } = await named.upload(SERVER_URL + path, {
      uploadType: UploadType.MULTIPART,
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType,
      signal,
      headers: bearerHeader(),
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return { status, data: body.startsWith('{') ? JSON.parse(body) : body };
  } finally {
    folder.delete();
  }
};
