import type { Media } from '@student-career/contract/platform/media';
import { useState } from 'react';

import { uploadFile } from '@/api/media';
import type { PickedFile } from '@/utils/files/pickFiles';
import { useAction } from '@/utils/input/useAction';

export interface Upload {
  /** The file that is being sent, or that failed. */
  file: PickedFile | null;
  busy: boolean;
  progress: number;
  error: unknown;
  start: (file: PickedFile) => void;
  retry: () => void;
  discard: () => void;
}

/** One upload at a time, which keeps a failed file for Retry. */
export const useUpload = (onUploaded: (media: Media) => void): Upload => {
  const [file, setFile] = useState<PickedFile | null>(null);
  const [progress, setProgress] = useState(0);

  const { run, busy, error } = useAction(
    async (picked: PickedFile) => {
      setFile(picked);
      setProgress(0);
      onUploaded(await uploadFile(picked, setProgress));
      setFile(null);
    },
    { inline: true },
  );

  return {
    file,
    busy,
    progress,
    error: file ? error : undefined,
    start: run,
    retry: () => void (file && run(file)),
    discard: () => setFile(null),
  };
};
