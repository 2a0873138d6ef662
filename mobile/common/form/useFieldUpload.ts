import type { Media } from '@student-career/contract/platform/media';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';

import { useUpload } from '@/api/useUpload';
import type { Upload, UploadOutcome } from '@/api/useUpload';
import type { PickedFile } from '@/utils/files/pickFiles';
import { attempt } from '@/utils/input/useAction';

/** A file that was picked for a form and is not yet in its values: it is on its way, or it failed. */
interface PendingFile {
  control: object;
  outcome: () => Promise<UploadOutcome | undefined>;
}

const usePendingFiles = create<{ all: PendingFile[] }>(() => ({ all: [] }));

const pendingIn = (control: object): PendingFile[] =>
  usePendingFiles.getState().all.filter((file) => file.control === control);

export const useHasPendingFiles = (control: object): boolean =>
  usePendingFiles(({ all }) => all.some((file) => file.control === control));

/** Resolves once every file picked for the form is in its values, and rejects if one will not be. */
export const waitForFiles = async (control: object, seen: PendingFile[] = []): Promise<void> => {
  // Another may be picked during the wait.
  const next = pendingIn(control).find((file) => !seen.includes(file));
  if (!next) return;
  const outcome = await next.outcome();
  if (outcome === 'failed')
    throw new Error('A file was not uploaded. Retry it, or remove it to go on without.');
  if (outcome !== 'arrived') throw new Error('A file was not uploaded, so nothing was sent.');
  return waitForFiles(control, [...seen, next]);
};

interface FieldUpload extends Upload {
  /** Opens a picker, and uploads what it gives. */
  choose: (pick: () => Promise<PickedFile | null | undefined>) => void;
}

/** An upload for which its form waits. `preparing` says that a picked photo is still being shrunk. */
export const useFieldUpload = (
  control: object,
  onUploaded: (media: Media) => void,
  preparing = false,
): FieldUpload => {
  const upload = useUpload(onUploaded);
  const picked = useRef<Promise<unknown>>(undefined);
  const { outcome: latestOutcome } = upload;
  const pending = preparing || upload.file !== null;

  useEffect(() => {
    if (!pending) return;
    const outcome = async (): Promise<UploadOutcome | undefined> =>
      preparing && !(await picked.current) ? 'cancelled' : latestOutcome();
    const entry = { control, outcome };
    usePendingFiles.setState(({ all }) => ({ all: [...all, entry] }));
    return () => usePendingFiles.setState(({ all }) => ({ all: all.filter((other) => other !== entry) }));
  }, [control, pending, preparing, latestOutcome]);

  const choose: FieldUpload['choose'] = (pick) =>
    attempt(
      () =>
        (picked.current = pick().then((file) => {
          if (file) upload.start(file);
          return file;
        })),
    );

  return { ...upload, busy: upload.busy || preparing, choose };
};
