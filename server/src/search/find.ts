import { setImmediate as nextTurn } from 'node:timers/promises';

import type { QueryOf } from '@student-career/contract/endpoint';
import { amount, flag, integer, listOf, text } from '@student-career/contract/fields';
import type { ListingSummary } from '@student-career/contract/listings';
import type { SearchCriteria, searchListings, SearchResult } from '@student-career/contract/search';
import { object } from 'yup';

import type { Account } from '../accounts/tables';
import { readSummaries } from '../listings/summaries';
import type { Context } from '../platform/context';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { Refusal } from '../platform/refusal';
import { sha256 } from '../platform/secrets';
import { requireRate } from '../rates/rates';
import { correctedQuery, highlighter } from './engine/explain';
import { impliedCriteria } from './engine/implied';
import type { ListingIndex } from './engine/listing-index';
import { withPhrase } from './engine/operators';
import { search } from './engine/search';
import { viewFor } from './live-index';
import { parseQuery } from './text/query';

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

/** Refuses criteria that no search could be run with. */
export const checkCriteria = (
  { rates }: ListingIndex,
  { q = '', currency = 'USD' }: SearchCriteria,
): void => {
  parseQuery(q);
  requireRate(rates, currency);
};

/** A new phrase of common words takes a pass over much of the text, so other requests get a turn after each. */
const findPhrases = async (index: ListingIndex, { q = '' }: SearchCriteria): Promise<void> => {
  const { phrases, excluded } = parseQuery(q);
  for (const words of [...phrases, ...excluded.map((each) => each.words)]) {
    withPhrase(index, words);
    await nextTurn();
  }
};

/** The rows for what the index found, in order. The database has the last word on what is still open. */
export const readOpen = async (ctx: Context, viewerId: string, ids: string[]): Promise<ListingSummary[]> => {
  if (ids.length === 0) return [];
  const rows = await readSummaries(ctx, viewerId, ids);
  return ids.flatMap((id) => rows.get(id) ?? []).filter(({ status }) => status === 'open');
};

export const findListings = async (
  ctx: Context,
  viewer: Account,
  { cursor, limit, sort, ...criteria }: QueryOf<typeof searchListings>,
): Promise<SearchResult> => {
  const asked = sha256(`${sort} ${criteria.q ?? ''}`).slice(0, 8);
  const bookmark = decodeCursor(cursor, cursorSchema);
  if (bookmark && bookmark.asked !== asked)
    throw new Refusal('INVALID_INPUT', 'That cursor belongs to another search.');

  const { index, hidden } = await viewFor(ctx, viewer.id);
  checkCriteria(index, criteria);
  await findPhrases(index, criteria);
  // Asking for an organisation by id overrules having hidden it.
  const searcher = { profile: viewer, hidden: hidden.filter((id) => id !== criteria.orgId) };
  const found = search(index, { criteria, sort, limit, bookmark, searcher, now: ctx.now().getTime() });
  const { hits, next, total, nearTotal, count, dropFilter } = found;

  const ids = hits.map(({ id }) => id);
  // By the next turn the query has been sent.
  const [rows, counts] = await Promise.all([readOpen(ctx, viewer.id, ids), nextTurn().then(count)]);
  const highlight = highlighter(found);
  const near = new Set(hits.filter((hit) => hit.near).map(({ id }) => id));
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
