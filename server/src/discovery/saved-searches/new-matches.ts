import type { Context } from '../../platform/context';
import type { ListingIndex } from '../search/engine/listing-index';
import { fullMatches, newAmong } from '../search/engine/matches';
import type { Profile } from '../search/engine/ranking/factor';
import { noSlots } from '../search/engine/slots';
import type { Slots } from '../search/engine/slots';
import { findPhrases, inSlowLane } from '../search/slow-lane';
import type { SavedSearchRow } from './tables';

export const readSavedSearches = ({ db }: Context, userIds: string[]): Promise<SavedSearchRow[]> =>
  db.selectFrom('savedSearches').selectAll().where('userId', 'in', userIds).orderBy('seq', 'desc').execute();

/** For each search, its full matches among `visible` that are new since it was last seen. */
export const unseenMatches = async (
  index: ListingIndex,
  owner: Profile & { id: string | undefined },
  searches: Pick<SavedSearchRow, 'criteria' | 'seenUpTo'>[],
  visible: Slots,
  now: number,
): Promise<Slots[]> => {
  const found: Slots[] = [];
  for (const { criteria, seenUpTo } of searches) {
    if (index.latestArrival <= seenUpTo) {
      found.push(noSlots());
      continue;
    }
    await findPhrases(index, criteria, owner.id);
    const find = (): Slots =>
      newAmong(index, fullMatches(index, criteria, visible, now, owner), seenUpTo, now);
    found.push(await inSlowLane(owner.id, find));
  }
  return found;
};
