import { isDeepStrictEqual } from 'node:util';

import { MAX_SAVED_SEARCHES } from '@student-career/contract/discovery/saved-searches';
import type { SavedSearch, saveSearch } from '@student-career/contract/discovery/saved-searches';
import type { SearchCriteria } from '@student-career/contract/discovery/search';
import type { BodyOf } from '@student-career/contract/platform/endpoint';

import { lockAccount } from '../../people/accounts/store';
import type { Account } from '../../people/accounts/tables';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';
import { notFound, Refusal } from '../../platform/refusal';
import { visibleTo } from '../search/engine/matches';
import { checkCriteria } from '../search/find';
import { viewFor } from '../search/live-index';
import type { View } from '../search/live-index';
import { readSavedSearches, unseenMatches } from './new-matches';
import type { SavedSearchRow } from './tables';

const present = (
  { id, name, criteria, seenUpTo, createdAt }: SavedSearchRow,
  newCount: number,
): SavedSearch => ({
  id,
  name,
  criteria,
  seenUpTo,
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

const withCounts = async (
  ctx: Context,
  owner: Account,
  rows: SavedSearchRow[],
  { index, hidden }: View,
): Promise<SavedSearch[]> => {
  const now = ctx.now().getTime();
  const unseen = await unseenMatches(index, owner, rows, visibleTo(index, hidden, now), now);
  return rows.map((row, at) => present(row, unseen[at]?.size() ?? 0));
};

export const listWithCounts = async (ctx: Context, owner: Account): Promise<SavedSearch[]> =>
  withCounts(ctx, owner, await readSavedSearches(ctx, [owner.id]), await viewFor(ctx, owner.id));

export const save = async (
  root: Context,
  owner: Account,
  draft: BodyOf<typeof saveSearch>,
): Promise<SavedSearch> => {
  const userId = owner.id;
  const { index, hidden } = await viewFor(root, userId);
  const criteria = tidy(draft.criteria);
  checkCriteria(index, criteria, owner);
  const seen = { name: draft.name, seenUpTo: Math.min(draft.seenUpTo ?? Infinity, index.latestArrival) };

  const row = await inTransaction(root, async (ctx) => {
    // Saves by one account run one at a time, so that neither the limit nor a repeat slips through.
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
  const [saved] = await withCounts(root, owner, [row], { index, hidden });
  return saved as SavedSearch;
};

export const markSeen = async (ctx: Context, userId: string, id: string, upTo = Infinity): Promise<void> => {
  const { index } = await viewFor(ctx, null);
  await ctx.db
    .updateTable('savedSearches')
    .set((eb) => ({ seenUpTo: eb.fn('greatest', ['seenUpTo', eb.val(Math.min(upTo, index.latestArrival))]) }))
    .where((eb) => eb.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound('saved search'));
};
