import type { Endpoint, InputOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import type { Page } from '@student-career/contract/platform/paging';
import { useEffect, useMemo } from 'react';
import { useSWRConfig } from 'swr';
import useSWRInfinite, { unstable_serialize } from 'swr/infinite';

import { useWatcher } from '@/api/invalidate';
import { readKey, saving, SWR_OPTIONS, useSavedCopy } from '@/api/readState';
import type { ReadOptions, ReadState } from '@/api/readState';
import { useOnReturn } from '@/utils/navigation/useOnReturn';
import { isRetryable } from '@/utils/network/errors';
import type { ApiError } from '@/utils/network/errors';
import { requestLoosely } from '@/utils/network/http';
import type { LooseInput } from '@/utils/network/http';

type ItemOf<Answer> = Answer extends Page<infer Item> ? Item : never;
type PageKey = [list: string, cursor: string | null];

/** `data` is the first page, which carries totals and counts. `items` holds the rows of every loaded page. */
export interface List<Item, FirstPage = unknown> extends ReadState<FirstPage> {
  items: Item[];
  hasMore: boolean;
  /** With `keepPrevious`: these are still the last input's rows. */
  outdated: boolean;
  loadMore: () => void;
}

export type ListOf<E extends Endpoint> = List<ItemOf<ResponseOf<E>>, ResponseOf<E>>;

/** A paged GET, for PagedList. With `offline`, its first page is saved. */
export const useList = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  { offline = false, keepPrevious = false }: ReadOptions = {},
): ListOf<E> => {
  type Answer = Page<ItemOf<ResponseOf<E>>>;
  const key = input && readKey(endpoint, input);
  const { params, query }: LooseInput = input ?? {};

  const { data, error, isLoading, size, setSize, mutate } = useSWRInfinite<Answer, ApiError>(
    (_index, previous: Answer | null): PageKey | null =>
      key && previous?.nextCursor !== null ? [key, previous?.nextCursor ?? null] : null,
    ([list, cursor]: PageKey) => {
      const answer = requestLoosely(endpoint, { params, query: { ...query, cursor } }) as Promise<Answer>;
      return offline && !cursor ? saving(list, answer, offline) : answer;
    },
    { ...SWR_OPTIONS, revalidateFirstPage: false, keepPreviousData: keepPrevious },
  );
  const saved = useSavedCopy<Answer>(offline ? key : null, !!error);

  // swr never refetches the pages that it holds, and these may date from before a write.
  const { cache } = useSWRConfig();
  const cacheKey = key && unstable_serialize((): PageKey => [key, null]);
  const held = !!cacheKey && !!cache.get(cacheKey)?.data;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- once for each list, not when its first page arrives
  useEffect(() => void (held && mutate()), [key]);

  useWatcher(endpoint, (change) => {
    if (!change) void mutate();
    else if (held) {
      const revalidate = !!cache.get(cacheKey)?.isValidating;
      void mutate((old) => old?.map((page) => change(page as never) as Answer), { revalidate });
    }
  });

  // Only the first page, however far the list was scrolled. New rows move its cursor, and then the rest follow.
  useOnReturn(
    () => void mutate((pages) => pages, { revalidate: (page, key) => !page || !(key as PageKey)[1] }),
  );

  const refused = error && !isRetryable(error);
  // After a failure, `data` may still be the previous input's answer.
  const live = error && !held ? undefined : data;
  const pages = useMemo(
    () => (refused ? [] : (live ?? (saved.data ? [saved.data] : []))),
    [refused, live, saved.data],
  );
  const items = useMemo(() => pages.flatMap((page) => page.items), [pages]);
  const hasMore = !!pages.at(-1)?.nextCursor;

  return {
    data: pages[0] as ResponseOf<E> | undefined,
    items,
    error,
    savedAt: saved.savedAt,
    hasMore,
    // Reading `isLoading` brings a render also when the new answer equals the last input's.
    outdated: (isLoading || !held) && live !== undefined,
    loadMore: () => {
      if (hasMore && held && size <= pages.length) void setSize(pages.length + 1);
    },
    refresh: () => mutate(),
  };
};
