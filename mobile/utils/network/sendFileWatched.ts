import { locateFile } from '@/utils/files/keptFiles';
import type { PickedFile } from '@/utils/files/pickFiles';
import { ApiError, unreadableFile } from '@/utils/network/errors';
import type { Answer } from '@/utils/network/http';
import { sendFile } from '@/utils/network/sendFile';

/** A slow upload may take as long as it needs. One that sends nothing for this long has stalled. */
export const STALL_MS = 20_000;

export interface UploadOptions {
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  /** Aborting it stops the upload, which then fails with CANCELLED. */
  signal?: AbortSignal;
  /** How long the server may work on the file once its last byte is sent. */
  answerMs: number;
}

/** Sends a file, and gives up when it stalls or is cancelled. */
export const sendFileWatched = async (
  path: string,
  file: PickedFile,
  options: UploadOptions,
): Promise<Answer> => {
  const { onProgress, signal, answerMs } = options;
  const uri = (await locateFile(file.uri)) ?? unreadableFile();
  const transfer = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<Answer>((resolve, reject) => {
    const stop = (error: ApiError): void => {
      reject(error);
      transfer.abort();
    };
    const cancel = (): void => stop(new ApiError('CANCELLED', 'The upload was cancelled'));
    const allow = (ms: number): void => {
      clearTimeout(timer);
      timer = setTimeout(
        () => stop(new ApiError('TIMEOUT', 'The upload stalled. Check your connection.')),
        ms,
      );
    };
    const advance = (share: number): void => {
      if (transfer.signal.aborted) return;
      allow(share < 1 ? STALL_MS : answerMs);
      onProgress?.(share);
    };

    if (signal?.aborted) return cancel();
    signal?.addEventListener('abort', cancel);
    allow(STALL_MS);
    sendFile(path, { ...file, uri }, advance, transfer.signal).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
};
