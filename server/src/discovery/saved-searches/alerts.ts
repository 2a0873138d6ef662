import type { Account } from '../../people/accounts/tables';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { notify } from '../../platform/notifications/notify';
import type { Notice } from '../../platform/notifications/notify';
import type { ListingIndex } from '../search/engine/listing-index';
import { visibleTo } from '../search/engine/matches';
import { unionOf } from '../search/engine/slots';
import type { Slots } from '../search/engine/slots';
import { hiddenByUser } from '../search/hidden';
import { viewFor } from '../search/live-index';
import { readSavedSearches, unseenMatches } from './new-matches';
import type { SavedSearchRow } from './tables';

const USERS_PER_BATCH = 100;

const noticeFor = async (
  index: ListingIndex,
  owner: Account,
  searches: SavedSearchRow[],
  visible: Slots,
  now: number,
): Promise<Omit<Notice, 'userId'> | null> => {
  const untold = searches.map((search) => ({
    ...search,
    seenUpTo: Math.max(search.seenUpTo, search.alertedUpTo),
  }));
  // The server's own work joins the slow lane under no account, so that it is never refused.
  const found = (await unseenMatches(index, { ...owner, id: undefined }, untold, visible, now))
    .map((matches, at) => ({ name: searches[at]?.name, matches }))
    .filter(({ matches }) => !matches.isEmpty());
  if (found.length === 0) return null;

  const total = unionOf(found.map(({ matches }) => matches)).size();
  return {
    title: `${total.toLocaleString('en')} new ${total === 1 ? 'match' : 'matches'} for your saved ${found.length === 1 ? 'search' : 'searches'}`,
    body: found.map(({ name, matches }) => `${name} (${matches.size().toLocaleString('en')})`).join(', '),
    link: '/saved-searches',
  };
};

/** Posts one notice to each account whose saved searches have matches that it has neither seen nor been told of. */
export const alertNewMatches = async (root: Context): Promise<void> => {
  const { index } = await viewFor(root, null);
  const upTo = index.latestArrival;
  const alreadyHere = (): Slots =>
    index.where({ key: `arrived up to ${upTo}`, isMet: ({ arrival }) => arrival <= upTo });

  for (let after = '00000000-0000-0000-0000-000000000000'; ;) {
    const due = await root.db
      .selectFrom('savedSearches')
      .select('userId')
      .distinct()
      .where('userId', '>', after)
      .where('alertedUpTo', '<', upTo)
      .orderBy('userId')
      .limit(USERS_PER_BATCH)
      .execute();
    if (due.length === 0) return;

    const userIds = due.map(({ userId }) => userId);
    const [owners, searches, hidden] = await Promise.all([
      root.db.selectFrom('users').selectAll().where('id', 'in', userIds).execute(),
      readSavedSearches(root, userIds),
      hiddenByUser(root, userIds),
    ]);
    const notices: Notice[] = [];
    after = userIds.at(-1) ?? after;
    for (const owner of owners) {
      const userId = owner.id;
      const now = root.now().getTime();
      const visible = visibleTo(index, hidden.get(userId) ?? [], now).intersection(alreadyHere());
      const notice = await noticeFor(
        index,
        owner,
        searches.filter((search) => search.userId === userId),
        visible,
        now,
      );
      if (notice) notices.push({ ...notice, userId, onceKey: `saved-searches ${upTo}` });
    }

    await inTransaction(root, async (ctx) => {
      const marked = await ctx.db
        .updateTable('savedSearches')
        .set({ alertedUpTo: upTo })
        .where('userId', 'in', userIds)
        .where('alertedUpTo', '<', upTo)
        .returning('userId')
        .execute();
      // An account may have been deleted since its searches were read.
      await notify(
        ctx,
        notices.filter((notice) => marked.some(({ userId }) => userId === notice.userId)),
      );
    });
  }
};
