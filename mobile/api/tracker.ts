import { getListing } from '@student-career/contract/catalogue/listings';
import { listReminders, listSaved } from '@student-career/contract/discovery/saved';
import type { BodyOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import { MAX_PAGE_SIZE } from '@student-career/contract/platform/paging';
import { getComingUp } from '@student-career/contract/tracker/coming-up';
import {
  createTracked,
  deleteTracked,
  exportTracked,
  getTracked,
  listTracked,
  updateTracked,
} from '@student-career/contract/tracker/tracked';
import type { Entry, FullEntry, Stage } from '@student-career/contract/tracker/tracked';

import { requestOnce } from '@/api/intents';
import { invalidate, patchReads } from '@/api/invalidate';
import { markListing } from '@/api/listings';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { saveFile } from '@/utils/files/saveFile';
import { isRetryable } from '@/utils/network/errors';
import { request } from '@/utils/network/http';
import { today } from '@/utils/wording/dates';

export type EntryChange = BodyOf<typeof updateTracked>;

/** The first page is what is saved for reading offline, so it is as long as a page can be. */
const useEntryList = (stage: Stage | undefined, wanted = true): ListOf<typeof listTracked> =>
  useList(listTracked, wanted ? { query: { stage, limit: MAX_PAGE_SIZE } } : null, { offline: 'own' });

/** When the whole list is on the device, a stage is picked out of it with no request. */
export const useEntries = (stage: Stage | undefined): ListOf<typeof listTracked> => {
  const all = useEntryList(undefined);
  const needsRequest = !!stage && all.hasMore;
  const ofStage = useEntryList(stage, needsRequest);
  if (needsRequest) return ofStage;
  return stage ? { ...all, items: all.items.filter((entry) => entry.stage === stage) } : all;
};

export const useStageCounts = (): ResponseOf<typeof listTracked>['counts'] =>
  useEntryList(undefined).data?.counts ?? [];

/** Offline, an entry that was never opened comes from the saved list, without its posting. */
export const useEntry = (id: string): ReadState<Entry & Partial<FullEntry>> => {
  const read = useRead(getTracked, { params: { id } }, { offline: true });
  const list = useEntryList(undefined, !read.data && isRetryable(read.error));
  const listed = list.items.find((entry) => entry.id === id);
  return listed ? { ...read, data: listed, savedAt: list.savedAt } : read;
};

export const fetchEntry = (id: string): Promise<FullEntry> => request(getTracked, { params: { id } });

export const useComingUp = (): ResponseOf<typeof getComingUp> | undefined =>
  useRead(getComingUp, {}, { offline: 'own' }).data;

export const refreshTracker = (): void => invalidate(listTracked, getTracked, getComingUp);

export const addEntry = (intent: string, body: BodyOf<typeof createTracked>): Promise<FullEntry> =>
  requestOnce(intent, createTracked, { body }).finally(refreshTracker);

export const changeEntry = async (id: string, body: EntryChange): Promise<void> => {
  try {
    const changed = await request(updateTracked, { params: { id }, body });
    patchReads(getTracked, (entry) => (entry.id === id ? changed : entry));
  } finally {
    refreshTracker();
  }
};

export const removeEntry = async ({ id, source, listingId }: Entry): Promise<void> => {
  await request(deleteTracked, { params: { id } }).finally(() => invalidate(listTracked, getComingUp));
  if (source !== 'marked' || !listingId) return;
  markListing(listingId, { applied: false });
  invalidate(getListing, listSaved, listReminders);
};

export const downloadEntries = async (): Promise<void> => {
  const { csv } = await request(exportTracked);
  await saveFile({ name: `my-applications-${today()}.csv`, mimeType: 'text/csv', text: csv });
};
