import type { Media } from '@student-career/contract/platform/media';
import { useCallback, useEffect, useRef, useState } from 'react';

import { uploadFile } from '@/api/media';
import type { PickedFile } from '@/utils/files/pickFiles';
import { useSteady } from '@/utils/input/useSteady';

interface UploadState {
  /** The file that is being sent, or that failed. */
  file: PickedFile | null;
  progress: number;
  error?: unknown;
}

export type UploadOutcome = 'arrived' | 'failed' | 'cancelled';

export interface Upload extends UploadState {
  busy: boolean;
  start: (file: PickedFile) => void;
  retry: () => void;
  /** Stops the upload, or lets go of a file that failed. */
  cancel: () => void;
  /** How the latest upload ends. Undefined when there was none, or it has been let go. */
  outcome: () => Promise<UploadOutcome> | undefined;
}

const IDLE: UploadState = { file: null, progress: 0 };

/** One upload at a time, which keeps a failed file for Retry. Starting another, or unmounting, cancels it. */
export const useUpload = (onUploaded: (media: Media) => void): Upload => {
  const [state, setState] = useState(IDLE);
  const latest = useRef<{ controller: AbortController; outcome: Promise<UploadOutcome> }>(undefined);
  const deliver = useSteady(onUploaded);
  useEffect(() => () => latest.current?.controller.abort(), []);

  const send = async (file: PickedFile, signal: AbortSignal): Promise<UploadOutcome> => {
    setState({ file, progress: 0 });
    try {
      deliver(await uploadFile(file, (progress) => setState((now) => ({ ...now, progress })), signal));
      setState(IDLE);
      return 'arrived';
    } catch (error) {
      if (signal.aborted) return 'cancelled';
      setState({ file, progress: 0, error });
      return 'failed';
    }
  };

  const cancel = (): void => {
    latest.current?.controller.abort();
    latest.current = undefined;
    setState(IDLE);
  };

  const start = (file: PickedFile): void => {
    cancel();
    const controller = new AbortController();
    latest.current = { controller, outcome: send(file, controller.signal) };
  };

  return {
    ...state,
    busy: state.file !== null && !state.error,
    start,
    retry: () => void (state.file && start(state.file)),
    cancel,
    outcome: useCallback(() => latest.current?.outcome, []),
  };
};
