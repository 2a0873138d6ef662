import { setImmediate as nextTurn } from 'node:timers/promises';

import type { SearchCriteria, searchListings, SearchResult } from '@student-career/contract/discovery/search';
import type { QueryOf } from '@student-career/contract/platform/endpoint';
import { amount, flag, integer, listOf, text } from '@student-career/contract/platform/fields';
import { object } from 'yup';

import { requireRate } from '../../catalogue/money/rates';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { decodeCursor, encodeCursor } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { sha256 } from '../../platform/secrets';
import { correctedQuery, highlighter } from './engine/explain';
import { impliedCriteria } from './engine/implied';
import type { ListingIndex } from './engine/listing-index';
import { withPhrase } from './engine/operators';
import { search } from './engine/search';
import { liveIndex } from './live-index';
import type { View } from './live-index';
import { readRows } from './rows';
import { parseQuery } from './text/query';
import type { Query } from './text/query';

const cursorSchema = object({
  /** Ties it to its query and sort, which give its numbers their meaning. */
  asked: text,
  startedAt: integer,
  withNear: flag,
  readings: listOf(
    object({ text: text.max(100), rarity: amount.min(0.1).max(20), partial: flag }).defined(),
  ).max(40),
  after: object({ tier: integer, rank: amount, postedAt: amount, tiebreak: amount }).defined(),
}).defined();

/** Refuses criteria that no search could be run with, and returns their query. */
export const checkCriteria = (
  { rates }: ListingIndex,
  { q = '', currency = 'USD' }: SearchCriteria,
): Query => {
  requireRate(rates, currency);
  return parseQuery(q);
};

/** A new phrase of common words takes a pass over much of the text, so other requests get a turn after each. */
const findPhrases = async (index: ListingIndex, { phrases, excluded }: Query): Promise<void> => {
  for (const words of [...phrases, ...excluded.map((each) => each.words)].filter(
    ({ length }) => length > 1,
  )) {
    withPhrase(index, words);
    await nextTurn();
  }
};

const searchIn = async (
  ctx: Context,
  view: View,
  viewer: Account,
  { cursor, limit, sort, ...criteria }: QueryOf<typeof searchListings>,
): Promise<{ result: SearchResult; isViewCurrent: boolean }> => {
  const { index, hidden } = view;
  const asked = sha256(`${sort} ${criteria.q ?? ''}`).slice(0, 8);
  const bookmark = decodeCursor(cursor, cursorSchema);
  if (bookmark && bookmark.asked !== asked)
    throw new Refusal('INVALID_INPUT', 'That cursor belongs to another search.');

  const query = checkCriteria(index, criteria);
  await findPhrases(index, query);
  // Asking for an organisation by id overrules having hidden it.
  const searcher = { profile: viewer, hidden: hidden.filter((id) => id !== criteria.orgId) };
  const found = search(index, { criteria, query, sort, limit, bookmark, searcher, now: ctx.now().getTime() });
  const { hits, near, next, total, nearTotal, count, dropFilter } = found;

  // By the next turn the query has been sent.
  const [{ rows, isViewCurrent }, counts] = await Promise.all([
    readRows(ctx, view, viewer.id, hits),
    nextTurn().then(count),
  ]);
  const highlight = highlighter(found);
  const result = {
    items: rows.map((row) =>
      Object.assign(row, { highlights: highlight(row.title), near: near.has(row.id) }),
    ),
    nextCursor: next && encodeCursor({ asked, ...next }),
    total,
    nearTotal,
    counts,
    dropFilter,
    correctedQuery: correctedQuery(criteria.q ?? '', found),
    implied: impliedCriteria(index, criteria),
  };
  return { result, isViewCurrent };
};

/** Usually nothing has changed since the last search, and the query that reads the rows can confirm it. */
export const findListings = async (
  ctx: Context,
  viewer: Account,
  query: QueryOf<typeof searchListings>,
): Promise<SearchResult> => {
  const live = await liveIndex(ctx);
  const guessed = await searchIn(ctx, live.guessViewFor(viewer.id), viewer, query);
  if (guessed.isViewCurrent) return guessed.result;
  return (await searchIn(ctx, await live.viewFor(viewer.id), viewer, query)).result;
};
