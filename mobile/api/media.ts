import { createMediaLink, MAX_UPLOAD_BYTES, uploadMedia } from '@student-career/contract/platform/media';
import type { Media } from '@student-career/contract/platform/media';

import { openLink } from '@/utils/device/links';
import type { PickedFile } from '@/utils/files/pickFiles';
import { ApiError } from '@/utils/network/errors';
import { bearerHeader, exchange, request } from '@/utils/network/http';
import { sendFileWatched, STALL_MS } from '@/utils/network/sendFileWatched';
import type { UploadOptions } from '@/utils/network/sendFileWatched';
import { SERVER_URL } from '@/utils/network/serverUrl';

/** Enough for the largest import. */
const LONGEST_ANSWER_MS = 600_000;
/** The server re-encodes pictures and remuxes videos, which may have to queue. */
const ANSWER_MS = { document: STALL_MS, file: STALL_MS, image: 30_000, video: 180_000 };

/** Posts a file as multipart/form-data to any route. */
export const postFile = (
  path: string,
  file: PickedFile,
  options: UploadOptions = { answerMs: LONGEST_ANSWER_MS },
): Promise<unknown> => exchange(() => sendFileWatched(path, file, options));

/** Fails with TIMEOUT when it stalls, and with CANCELLED when `signal` is aborted. */
export const uploadFile = async (
  file: PickedFile,
  onProgress?: UploadOptions['onProgress'],
  signal?: AbortSignal,
): Promise<Media> => {
  const limit = MAX_UPLOAD_BYTES[file.kind];
  if ((file.bytes ?? 0) > limit)
    throw new ApiError('TOO_LARGE', `This file is over the ${limit / 2 ** 20} MB limit`);
  return (await postFile(`${uploadMedia.path}?kind=${file.kind}`, file, {
    onProgress,
    signal,
    answerMs: ANSWER_MS[file.kind],
  })) as Media;
};

/** An image source for a /media path or a picked file. Nothing is loaded from another host. */
export const mediaSource = (url: string): { uri: string; headers?: Record<string, string> } | undefined => {
  if (url.startsWith('/')) return { uri: SERVER_URL + url, headers: bearerHeader() };
  return /^(blob|data|file|content):/.test(url) ? { uri: url } : undefined;
};

/** An address for a /media path that works for five minutes with no header, as players and browsers need. */
export const temporaryLink = async (url: string): Promise<string> => {
  const link = await request(createMediaLink, { params: { id: url.slice(url.lastIndexOf('/') + 1) } });
  return new URL(link.url, SERVER_URL).href;
};

export const openPrivateFile = async (url: string): Promise<void> => openLink(await temporaryLink(url));
