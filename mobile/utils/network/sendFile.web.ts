import { readBlob } from '@/utils/files/readBlob';
import { unreadableFile } from '@/utils/network/errors';
import { bearerHeader, client } from '@/utils/network/http';

import type { SendFile } from './sendFile';

export const sendFile: SendFile = async (path, { uri, name }, onProgress, signal) => {
  const form = new FormData();
  form.append('file', await readBlob(uri).catch(unreadableFile), name);
  return client.post(path, form, {
    headers: bearerHeader(),
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
};
