import type { Endpoint, InputOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import useSWR, { useSWRConfig } from 'swr';

import { useWatcher } from '@/api/invalidate';
import { readKey, saving, SWR_OPTIONS, useSavedCopy } from '@/api/readState';
import type { ReadOptions, ReadState } from '@/api/readState';
import { useOnReturn } from '@/utils/navigation/useOnReturn';
import { isRetryable } from '@/utils/network/errors';
import type { ApiError } from '@/utils/network/errors';
import { requestLoosely } from '@/utils/network/http';
import type { LooseInput } from '@/utils/network/http';

/** One GET. Pass `{}` where the endpoint takes nothing, and `null` to wait. */
export const useRead = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  { offline = false, keepPrevious = false }: ReadOptions = {},
  send: (endpoint: Endpoint, input: LooseInput) => Promise<unknown> = requestLoosely,
): ReadState<ResponseOf<E>> => {
  type Data = ResponseOf<E>;
  const key = input && readKey(endpoint, input);

  const { data, error, mutate } = useSWR<Data, ApiError>(
    key,
    (savedAs: string) => {
      const answer = send(endpoint, input ?? {}) as Promise<Data>;
      return offline ? saving(savedAs, answer, offline) : answer;
    },
    { ...SWR_OPTIONS, keepPreviousData: keepPrevious },
  );
  const saved = useSavedCopy<Data>(offline ? key : null, !!error);

  const { cache } = useSWRConfig();
  useWatcher(endpoint, (change) => {
    // Taken from the hook, it would draw the screen again at the start and end of every request.
    const isValidating = !!key && !!cache.get(key)?.isValidating;
    if (!change) void mutate();
    // An edit discards the request that is under way, so that one is made again.
    else if (data) void mutate((old) => old && (change(old) as Data), { revalidate: isValidating });
  });

  useOnReturn(() => void mutate());

  const refused = error && !isRetryable(error);
  // After a failure, `data` may still be the previous input's answer.
  const live = error && keepPrevious ? undefined : data;
  return {
    data: refused ? undefined : (live ?? saved.data),
    error,
    savedAt: saved.savedAt,
    refresh: () => mutate(),
  };
};
