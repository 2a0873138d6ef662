import type { Endpoint, InputOf } from '@student-career/contract/platform/endpoint';
import { MAX_PAGE_SIZE } from '@student-career/contract/platform/paging';
import type { Page } from '@student-career/contract/platform/paging';

import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { requestLoosely } from '@/utils/network/http';

const NO_ITEMS: never[] = [];

const requestAllPages = async (endpoint: Endpoint): Promise<Page<unknown>> => {
  const all: Page<unknown> = { items: [], nextCursor: null };
  do {
    const query = { limit: MAX_PAGE_SIZE, cursor: all.nextCursor };
    const page = (await requestLoosely(endpoint, { query })) as Page<unknown>;
    all.items.push(...page.items);
    all.nextCursor = page.nextCursor;
  } while (all.nextCursor);
  return all;
};

/** A list of the account's own, of limited length, fetched to its end so that all of it opens offline. */
export const useWholeList = <E extends Endpoint>(endpoint: E): ListOf<E> => {
  const read = useRead(endpoint, {} as InputOf<E>, { offline: 'own' }, requestAllPages);
  const { items = NO_ITEMS } = (read.data ?? {}) as Partial<Pick<ListOf<E>, 'items'>>;
  return { ...read, items, hasMore: false, outdated: false, loadMore: () => undefined };
};
