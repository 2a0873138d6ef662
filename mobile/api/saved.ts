import { getListing } from '@student-career/contract/listings';
import type { ListingSummary } from '@student-career/contract/listings';
import { listReminders, listSaved, saveListing, unsaveListing } from '@student-career/contract/saved';
import type { DeadlineReminder, SavedGroup, Tracking } from '@student-career/contract/saved';

import { invalidate } from '@/api/invalidate';
import { markListing } from '@/api/listings';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { request } from '@/utils/http';
import { showToast } from '@/utils/toast';
import { attempt } from '@/utils/useAction';

export const useSavedListings = (group: SavedGroup): ListOf<typeof listSaved> =>
  useList(listSaved, { query: { group, limit: 100 } }, { offline: true });

export const useReminders = (): DeadlineReminder[] | undefined => useRead(listReminders, {}).data?.items;

// Quick taps on a bookmark must reach the server in the order in which they were made.
let lastWrite: Promise<unknown> = Promise.resolve();

const inTurn = async <Answer>(write: () => Promise<Answer>): Promise<Answer> => {
  const written = lastWrite.then(write, write);
  lastWrite = written;
  const answer = await written;
  // Fetching again is what updates the offline copies.
  if (lastWrite === written) invalidate(listSaved, listReminders, getListing);
  return answer;
};

/** Saves the listing if it is not saved yet. */
export const trackListing = async (id: string, body: Partial<Tracking>): Promise<void> => {
  await inTurn(() => request(saveListing, { params: { id }, body }));
  markListing(id, { saved: true, ...(body.appliedAt !== undefined && { applied: !!body.appliedAt }) });
};

const unsave = async (id: string): Promise<void> => {
  const { removed } = await inTurn(() => request(unsaveListing, { params: { id } }));
  if (!removed) return;
  if (removed.appliedAt) markListing(id, { applied: false });
  // Undo leaves out an empty date, which would clear the mark of an application made here.
  const kept = { ...removed, appliedAt: removed.appliedAt ?? undefined };
  showToast(removed.note ? 'Removed from Saved, with your note' : 'Removed from Saved', {
    label: 'Undo',
    onPress: () => attempt(() => trackListing(id, kept)),
  });
};

/** Shows at once on every list. A failure puts the bookmark back and shows itself. */
export const setSaved = ({ id }: Pick<ListingSummary, 'id'>, saved: boolean): void =>
  attempt(async () => {
    markListing(id, { saved });
    try {
      await (saved ? inTurn(() => request(saveListing, { params: { id }, body: {} })) : unsave(id));
    } catch (error) {
      markListing(id, { saved: !saved });
      throw error;
    }
  });
