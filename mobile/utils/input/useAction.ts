import { useRef, useState } from 'react';

import { isRetryable, messageOf } from '@/utils/network/errors';
import { showToast } from '@/utils/overlays/toast';

interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  busy: boolean;
  error: unknown;
}

/** Runs a write, and shows its failure as a toast, with Retry where that can help. */
export const attempt = (write: () => Promise<unknown>): void => {
  write().catch((error: unknown) => toastFailure(error, () => attempt(write)));
};

const toastFailure = (error: unknown, retry: () => void): void =>
  showToast(messageOf(error), isRetryable(error) ? { label: 'Retry', onPress: retry } : undefined);

/** `attempt` for a button: one run at a time, with a busy flag. With `inline`, the caller shows `error`. */
export const useAction = <Args extends unknown[]>(
  write: (...args: Args) => Promise<unknown>,
  { inline = false } = {},
): Action<Args> => {
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  const running = useRef(false);

  const run = (...args: Args): void => {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const settle = (error?: unknown): void => {
      running.current = false;
      setState({ busy: false, error });
      if (error && !inline) toastFailure(error, () => run(...args));
    };
    write(...args).then(() => settle(), settle);
  };

  return { run, busy: state.busy, error: state.error };
};
