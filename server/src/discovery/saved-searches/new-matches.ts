import type { ListingSummary } from '@student-career/contract/catalogue/listings';

import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import type { ListingIndex } from '../search/engine/listing-index';
import { fullMatches, newAmong, visibleTo } from '../search/engine/matches';
import type { Profile } from '../search/engine/ranking/factor';
import { seekerOf, withinReach } from '../search/engine/ranking/fit';
import { takeBest } from '../search/engine/ranking/order';
import { noSlots, unionOf } from '../search/engine/slots';
import type { Slots } from '../search/engine/slots';
import { viewFor } from '../search/live-index';
import { readRows } from '../search/rows';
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

/** For Home: unseen matches of the viewer's saved searches, then the jobs and internships that suit them best. */
export const newForYou = async (ctx: Context, viewer: Account, limit: number): Promise<ListingSummary[]> => {
  const searches = await readSavedSearches(ctx, [viewer.id]);
  const { index, hidden } = await viewFor(ctx, viewer.id);
  const now = ctx.now().getTime();
  const unseen = unionOf(await unseenMatches(index, viewer, searches, visibleTo(index, hidden, now), now));

  // Listings may have gone while those were counted.
  const visible = visibleTo(index, hidden, now);
  const seeker = seekerOf(viewer, now);
  const work = fullMatches(
    index,
    { kind: ['job', 'internship'] },
    withinReach(index, seeker),
    now,
  ).difference(unseen);
  const tiers = [unseen, work].map((slots) => ({ slots: slots.intersection(visible) }));
  return readRows(
    ctx,
    viewer.id,
    index.listingsAt(takeBest(index, seeker, tiers, { count: limit, fold: true })),
  );
};
