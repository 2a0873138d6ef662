import {
  deleteSavedSearch,
  listSavedSearches,
  markSearchSeen,
  saveSearch,
} from '@student-career/contract/discovery/saved-searches';
import type { BodyOf } from '@student-career/contract/platform/endpoint';

import { invalidate } from '@/api/invalidate';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { request } from '@/utils/network/http';

export const useSavedSearches = (): ListOf<typeof listSavedSearches> =>
  useList(listSavedSearches, {}, { offline: true });

export const addSavedSearch = async ({
  name,
  criteria,
  seenUpTo,
}: BodyOf<typeof saveSearch>): Promise<void> => {
  await request(saveSearch, { body: { name, criteria, seenUpTo } });
  invalidate(listSavedSearches);
};

export const removeSavedSearch = async (id: string): Promise<void> => {
  await request(deleteSavedSearch, { params: { id } });
  invalidate(listSavedSearches);
};

export const resetNewCount = async (id: string, upTo: number): Promise<void> => {
  await request(markSearchSeen, { params: { id }, query: { upTo } });
  invalidate(listSavedSearches);
};
