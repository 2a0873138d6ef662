import type { Endpoint, ResponseOf } from '@student-career/contract/platform/endpoint';
import { useEffect } from 'react';

import { useSteady } from '@/utils/input/useSteady';

type Change = (answer: never) => unknown;

interface Watcher {
  endpoint: Endpoint;
  /** With no change, fetches again. */
  update: (change?: Change) => void;
}

// Only mounted reads are told. Any other fetches again when it next mounts.
const watchers = new Set<Watcher>();

export const useWatcher = (endpoint: Endpoint, onUpdate: Watcher['update']): void => {
  // Not useEffectEvent, which React 19.2 never updates inside `memo`.
  const update = useSteady<Change | undefined>(onUpdate);
  useEffect(() => {
    const watcher: Watcher = { endpoint, update: (change) => update(change) };
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
  }, [endpoint, update]);
};

/** After a write: refetches every read and list of these endpoints, whatever its input. */
export const invalidate = (...endpoints: Endpoint[]): void => {
  for (const watcher of watchers) if (endpoints.includes(watcher.endpoint)) watcher.update();
};

export const invalidateAll = (): void => watchers.forEach((watcher) => watcher.update());

/**
 * Edits the answers on screen (each page, for a list) with no request. Two hooks may share one answer, so
 * `change` must set values, never toggle or add to them.
 */
export const patchReads = <E extends Endpoint>(
  endpoint: E,
  change: (answer: ResponseOf<E>) => ResponseOf<E>,
): void => {
  for (const watcher of watchers) if (watcher.endpoint === endpoint) watcher.update(change);
};
