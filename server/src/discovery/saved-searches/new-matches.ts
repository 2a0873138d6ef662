import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import type { SearchCriteria } from '@student-career/contract/discovery/search';

import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import type { ListingIndex } from '../search/engine/listing-index';
import { splitByPreference, takeRanked } from '../search/engine/rank';
import { fullMatches, visibleTo } from '../search/engine/search';
import { latestFirst, noSlots, unionOf } from '../search/engine/slots';
import type { Slots } from '../search/engine/slots';
import { preferencesOf } from '../search/engine/suits';
import { viewFor } from '../search/live-index';
import { readRows } from '../search/rows';
import type { SavedSearchRow } from './tables';

export const readSavedSearches = ({ db }: Context, userIds: string[]): Promise<SavedSearchRow[]> =>
  db.selectFrom('savedSearches').selectAll().where('userId', 'in', userIds).orderBy('seq', 'desc').execute();

/** The full matches among `visible` that were first published after the arrival `since`. */
export const matchesSince = (
  index: ListingIndex,
  criteria: SearchCriteria,
  since: number,
  visible: Slots,
  now: number,
): Slots => {
  const arrived = noSlots(index.entries.length);
  if (index.latestArrival <= since) return arrived;
  const matches = fullMatches(index, criteria, visible, now);
  for (const slot of latestFirst(matches)) if ((index.ranks.arrival[slot] ?? 0) > since) arrived.add(slot);
  return arrived;
};

/** For Home: unseen matches of the viewer's saved searches, then the newest jobs and internships that suit them. */
export const newForYou = async (ctx: Context, viewer: Account, limit: number): Promise<ListingSummary[]> => {
  const searches = await readSavedSearches(ctx, [viewer.id]);
  const { index, hidden } = await viewFor(ctx, viewer.id);
  const now = ctx.now().getTime();
  const visible = visibleTo(index, hidden, now);

  const unseen = unionOf(
    searches.map(({ criteria, seenUpTo }) => matchesSince(index, criteria, seenUpTo, visible, now)),
  );
  const work = unionOf(
    (['job', 'internship'] as const).map((kind) => fullMatches(index, { kind }, visible, now)),
  );
  const tiers = [unseen, ...splitByPreference(work.difference(unseen), preferencesOf(index, viewer))];
  const newest = index.listingsAt(takeRanked(index, tiers, index.ranks.newest, limit));
  return readRows(ctx, viewer.id, newest);
};
