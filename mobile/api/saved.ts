import { getListing, isWork } from '@student-career/contract/catalogue/listings';
import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import {
  listReminders,
  listSaved,
  saveListing,
  unsaveListing,
} from '@student-career/contract/discovery/saved';
import type { DeadlineReminder, SavedGroup, Tracking } from '@student-career/contract/discovery/saved';
import { getComingUp } from '@student-career/contract/tracker/coming-up';
import { listTracked } from '@student-career/contract/tracker/tracked';
import { useMemo } from 'react';

import { invalidate } from '@/api/invalidate';
import { markListing } from '@/api/listings';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { useWholeList } from '@/api/useWholeList';
import { attempt } from '@/utils/input/useAction';
import { request } from '@/utils/network/http';
import { showToast } from '@/utils/overlays/toast';
import { onAccountChange } from '@/utils/storage/accountStorage';

const GROUPS: Record<SavedGroup, (listing: ListingSummary) => boolean> = {
  all: () => true,
  jobs: ({ kind }) => isWork(kind),
  study: ({ kind }) => !isWork(kind),
  applied: ({ applied }) => applied,
};

/** Every group is picked out of the one list, so that each opens offline. */
export const useSavedListings = (group: SavedGroup): ListOf<typeof listSaved> => {
  const list = useWholeList(listSaved);
  const items = useMemo(() => list.items.filter(GROUPS[group]), [list.items, group]);
  return { ...list, items };
};

export const useReminders = (): DeadlineReminder[] | undefined => useRead(listReminders, {}).data?.items;

// Quick taps on a bookmark must reach the server in the order in which they were made.
let lastWrite: Promise<unknown> = Promise.resolve();

const inTurn = async <Answer>(write: () => Promise<Answer>): Promise<Answer> => {
  const written = lastWrite.then(write, write);
  lastWrite = written;
  try {
    return await written;
  } finally {
    // Fetching again is what updates the offline copies.
    if (lastWrite === written) invalidate(listSaved, listReminders, getListing, listTracked, getComingUp);
  }
};

/** What was kept with the listings unsaved since the app started. Saving one again brings it back. */
const removedTracking = new Map<string, Partial<Tracking>>();
onAccountChange(() => removedTracking.clear());

const store = async (id: string, body: Partial<Tracking>): Promise<void> => {
  await request(saveListing, { params: { id }, body });
  removedTracking.delete(id);
};

/** Saves the listing if it is not saved yet. */
export const trackListing = (id: string, change: Partial<Tracking>): Promise<void> =>
  inTurn(async () => {
    await store(id, change);
    if (change.appliedAt !== undefined) markListing(id, { saved: true, applied: !!change.appliedAt });
  });

const save = (id: string): Promise<void> => inTurn(() => store(id, removedTracking.get(id) ?? {}));

const unsave = (id: string): Promise<void> =>
  inTurn(async () => {
    const { removed } = await request(unsaveListing, { params: { id } });
    if (!removed) return;
    removedTracking.set(id, { note: removed.note, remind: removed.remind });
    showToast(removed.note ? 'Removed from Saved, with your note' : 'Removed from Saved', {
      label: 'Undo',
      onPress: () => setSaved({ id }, true),
    });
  });

/** For a listing that was unpublished. It cannot be saved again, so there is no Undo. */
export const removeUnlisted = (id: string): Promise<unknown> =>
  inTurn(() => request(unsaveListing, { params: { id } }));

/** Shows at once on every list. A failure puts the bookmark back and shows itself. */
export const setSaved = ({ id }: Pick<ListingSummary, 'id'>, saved: boolean): void =>
  attempt(async () => {
    markListing(id, { saved });
    try {
      await (saved ? save(id) : unsave(id));
    } catch (error) {
      markListing(id, { saved: !saved });
      throw error;
    }
  });
