import {
  createFeedKey,
  getFeed,
  listSources,
  revokeFeedKey,
} from '@student-career/contract/catalogue/sources';
import type { Feed } from '@student-career/contract/catalogue/sources';
import type { ResponseOf } from '@student-career/contract/platform/endpoint';

import { invalidate, patchReads } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { request } from '@/utils/network/http';

export type FeedKey = ResponseOf<typeof createFeedKey>;

export const useSources = (): ListOf<typeof listSources> => useList(listSources, {});

export const useFeed = (orgId: string): ReadState<Feed> => useRead(getFeed, { params: { id: orgId } });

/** Asks the server, since a colleague may have made one after the screen was drawn. */
export const hasKey = async (orgId: string): Promise<boolean> =>
  (await request(getFeed, { params: { id: orgId } })).keyCreatedAt !== null;

// A lost answer may still have changed the key, so the feed is fetched again either way.

export const makeKey = async (orgId: string): Promise<FeedKey> => {
  try {
    const made = await request(createFeedKey, { params: { id: orgId } });
    patchReads(getFeed, (feed) => ({ ...feed, keyCreatedAt: made.createdAt }));
    return made;
  } finally {
    invalidate(getFeed);
  }
};

export const revokeKey = (orgId: string): Promise<void> =>
  request(revokeFeedKey, { params: { id: orgId } }).finally(() => invalidate(getFeed));
