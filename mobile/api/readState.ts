import type { Endpoint } from '@student-career/contract/platform/endpoint';
import { useMemo } from 'react';
import { unstable_serialize } from 'swr';

import { dropRead, loadRead, saveRead } from '@/api/savedReads';
import { isRetryable } from '@/utils/network/errors';
import type { ApiError } from '@/utils/network/errors';
import type { LooseInput } from '@/utils/network/http';

export interface ReadOptions {
  /**
   * Keeps the answer on the device, so that it opens offline and after a restart. `own` is for the account's
   * few lists of its own, which nothing else may push out.
   */
  offline?: boolean | 'own';
  /** Shows the last input's answer while the next loads, for searching as the user types. */
  keepPrevious?: boolean;
}

export interface ReadState<Data> {
  data: Data | undefined;
  error: ApiError | undefined;
  /** Set while a saved copy stands in for a failed request: when that copy was fetched. */
  savedAt: number | undefined;
  refresh: () => Promise<unknown>;
}

/** Returning to the front and reconnecting go through `invalidateAll`, which also reaches a list's pages. */
export const SWR_OPTIONS = {
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  dedupingInterval: 0,
  loadingTimeout: 0,
  shouldRetryOnError: false,
};

export const readKey = (endpoint: Endpoint, { params, query }: LooseInput): string =>
  unstable_serialize([endpoint.path, params ?? {}, query ?? {}]);

/** Saves the answer. What the server now refuses to show must not stay readable offline. */
export const saving = async <Data>(
  key: string,
  answer: Promise<Data>,
  offline: ReadOptions['offline'],
): Promise<Data> => {
  try {
    saveRead(key, await answer, offline === 'own' ? offline : undefined);
  } catch (error) {
    if (!isRetryable(error)) dropRead(key);
  }
  return answer;
};

/** The saved copy for `key`. It is read again when the request fails, to give its present age. */
export const useSavedCopy = <Data>(key: string | null, failed: boolean): { data?: Data; savedAt?: number } =>
  useMemo(() => {
    const saved = key ? loadRead<Data>(key) : undefined;
    return { data: saved?.data, savedAt: failed ? saved?.savedAt : undefined };
  }, [key, failed]);
