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
import { originOf } from './engine/distance';
import { correctedQuery, highlighter, impliedCriteria } from './engine/explain';
import type { ListingIndex } from './engine/listing-index';
import type { Profile } from './engine/ranking/factor';
import { reasonsFor } from './engine/ranking/reason';
import { search } from './engine/search';
import { viewFor } from './live-index';
import { readRows } from './rows';
import { findPhrases } from './slow-lane';
import { parseQuery } from './text/query';

const cursorSchema = object({
  /** Ties it to its query and sort, which give its numbers their meaning. */
  asked: text,
  startedAt: integer,
  withNear: flag,
  withSubstitutes: flag,
  readings: listOf(
    object({ text: text.max(100), rarity: amount.min(0.1).max(20), partial: flag }).defined(),
  ).max(40),
  after: object({ tier: integer, rank: amount, postedAt: amount, tiebreak: amount }).defined(),
}).defined();

/** Refuses criteria that no search could be run with. */
export const checkCriteria = ({ rates }: ListingIndex, criteria: SearchCriteria, profile: Profile): void => {
  const { q = '', currency = 'USD', near, withinKm } = criteria;
  requireRate(rates, currency);
  parseQuery(q);
  if (!(near || withinKm) || originOf(near, profile)) return;
  throw new Refusal(
    'UNKNOWN_TOWN',
    near
      ? `“${near}” was not found. Check the spelling, or give the nearest larger town.`
      : 'Name a town to measure from, or add yours to your profile.',
  );
};

export const findListings = async (
  ctx: Context,
  viewer: Account,
  { cursor, limit, sort, fold, lookalikesOf, newSince, ...criteria }: QueryOf<typeof searchListings>,
): Promise<SearchResult> => {
  const { index, hidden } = await viewFor(ctx, viewer.id);
  const asked = sha256(`${sort} ${criteria.q ?? ''}`).slice(0, 8);
  const bookmark = decodeCursor(cursor, cursorSchema);
  if (bookmark && bookmark.asked !== asked)
    throw new Refusal('INVALID_INPUT', 'That cursor belongs to another search.');

  checkCriteria(index, criteria, viewer);
  await findPhrases(index, criteria, viewer.id);
  // Asking for an organisation by id overrules having hidden it.
  const searcher = { profile: viewer, hidden: hidden.filter((id) => id !== criteria.orgId) };
  const now = ctx.now().getTime();
  const found = search(index, {
    criteria,
    sort,
    limit,
    bookmark,
    searcher,
    now,
    fold,
    lookalikesOf,
    newSince,
  });
  const { hits, next, total, nearTotal, countsNear, dropFilter, seeker } = found;
  const { latestArrival } = index;

  // This is done while the database reads the rows.
  const explain = () => {
    const highlight = highlighter(found);
    const notes = hits.map(({ listing, ...flags }) => {
      const [reason = null] = reasonsFor(listing, seeker);
      return [listing.id, { ...flags, reason, highlights: highlight(listing.title) }] as const;
    });
    return { ...found.count(), notes: new Map(notes) };
  };
  const listings = hits.map(({ listing }) => listing);
  const [rows, { notes, ...counted }] = await Promise.all([
    readRows(ctx, viewer.id, listings),
    yieldToEventLoop().then(explain),
  ]);
  return {
    ...counted,
    items: rows.map((row) => Object.assign(row, notes.get(row.id))),
    nextCursor: next && encodeCursor({ asked, ...next }),
    total,
    nearTotal,
    countsNear,
    dropFilter,
    latestArrival,
    correctedQuery: correctedQuery(criteria.q ?? '', found),
    understood: found.phrases.map(({ start, end, criteria }) => ({ start, end, criteria })),
    implied: impliedCriteria(criteria, found),
    town: originOf(criteria.near, viewer)?.name ?? null,
  };
};
