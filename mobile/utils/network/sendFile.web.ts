import { bearerHeader, client } from '@/utils/network/http';

import type { SendFile } from './sendFile';

export const sendFile: SendFile = async (path, { uri, name }, onProgress, signal) => {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return client.post(path, form, {
    headers: bearerHeader(),
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
};
