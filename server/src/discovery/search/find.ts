import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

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
import { viewFor } from './live-index';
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

/** A new phrase of common words takes a pass over much of the text, so other requests may run after each. */
const findPhrases = async (index: ListingIndex, { phrases, excluded }: Query): Promise<void> => {
  for (const words of [...phrases, ...excluded.map((each) => each.words)].filter(
    ({ length }) => length > 1,
  )) {
    withPhrase(index, words);
    await yieldToEventLoop();
  }
};

export const findListings = async (
  ctx: Context,
  viewer: Account,
  { cursor, limit, sort, ...criteria }: QueryOf<typeof searchListings>,
): Promise<SearchResult> => {
  const { index, hidden } = await viewFor(ctx, viewer.id);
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

  // The facets are counted while the database reads the rows.
  const [rows, counts] = await Promise.all([readRows(ctx, viewer.id, hits), yieldToEventLoop().then(count)]);
  const highlight = highlighter(found);
  return {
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
};
