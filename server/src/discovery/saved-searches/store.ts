import { isDeepStrictEqual } from 'node:util';

import { MAX_SAVED_SEARCHES } from '@student-career/contract/discovery/saved-searches';
import type { SavedSearch } from '@student-career/contract/discovery/saved-searches';
import type { SearchCriteria } from '@student-career/contract/discovery/search';

import { lockAccount } from '../../people/accounts/store';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';
import { notFound, Refusal } from '../../platform/refusal';
import { visibleTo } from '../search/engine/search';
import { checkCriteria } from '../search/find';
import { viewFor } from '../search/live-index';
import { matchesSince, readSavedSearches } from './new-matches';
import type { SavedSearchRow } from './tables';

const present = ({ id, name, criteria, createdAt }: SavedSearchRow, newCount: number): SavedSearch => ({
  id,
  name,
  criteria,
  createdAt,
  newCount,
});

/** One spelling for criteria that mean the same: no empty filters, and values in order. */
const tidy = (criteria: SearchCriteria): SearchCriteria =>
  Object.fromEntries(
    Object.entries(criteria)
      .filter(([, value]) => value === 0 || (Array.isArray(value) ? value.length > 0 : value))
      .map(([name, value]) => [name, Array.isArray(value) ? value.toSorted() : value]),
  );

export const listWithCounts = async (ctx: Context, userId: string): Promise<SavedSearch[]> => {
  const rows = await readSavedSearches(ctx, [userId]);
  const { index, hidden } = await viewFor(ctx, userId);
  const now = ctx.now().getTime();
  const visible = visibleTo(index, hidden, now);
  return rows.map((row) =>
    present(row, matchesSince(index, row.criteria, row.seenUpTo, visible, now).size()),
  );
};

export const save = async (
  root: Context,
  userId: string,
  draft: Pick<SavedSearch, 'name' | 'criteria'>,
): Promise<SavedSearch> => {
  const { index } = await viewFor(root, null);
  const criteria = tidy(draft.criteria);
  checkCriteria(index, criteria);
  const seen = { name: draft.name, seenUpTo: index.latestArrival };

  const row = await inTransaction(root, async (ctx) => {
    // Saves by one account take turns, so that neither the limit nor a repeat slips through.
    await lockAccount(ctx, userId);
    const existing = await readSavedSearches(ctx, [userId]);
    const same = existing.find((other) => isDeepStrictEqual(other.criteria, criteria));
    if (same) {
      return ctx.db
        .updateTable('savedSearches')
        .set(seen)
        .where('id', '=', same.id)
        .returningAll()
        .executeTakeFirstOrThrow();
    }
    if (existing.length >= MAX_SAVED_SEARCHES) {
      throw new Refusal('CONFLICT', `You can keep ${MAX_SAVED_SEARCHES} saved searches. Delete one first.`);
    }
    return ctx.db
      .insertInto('savedSearches')
      .values({
        ...seen,
        userId,
        criteria: toJson(criteria),
        alertedUpTo: seen.seenUpTo,
        createdAt: ctx.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return present(row, 0);
};

export const markSeen = async (ctx: Context, userId: string, id: string): Promise<void> => {
  const { index } = await viewFor(ctx, null);
  await ctx.db
    .updateTable('savedSearches')
    .set((eb) => ({ seenUpTo: eb.fn('greatest', ['seenUpTo', eb.val(index.latestArrival)]) }))
    .where((eb) => eb.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound('saved search'));
};
