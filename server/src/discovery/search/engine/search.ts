import type { FeePayer } from '@student-career/contract/catalogue/tuition';
import type { SearchCriteria, SearchResult, SearchSort } from '@student-career/contract/discovery/search';
import type { User } from '@student-career/contract/people/accounts';

import { parseQuery } from '../text/query';
import type { Query } from '../text/query';
import { clausesOf, widen } from './clauses';
import type { Clause } from './clauses';
import { countFilters, filterToDrop } from './counts';
import type { Traits } from './entry';
import { homeCountriesOf, tuitionRanks } from './fees';
import { selectChosen } from './filters';
import type { Scope } from './filters';
import type { ListingIndex } from './listing-index';
import { meet, nearMatches, scoresOf, slotsOf } from './match';
import { applyOperators } from './operators';
import { splitByPreference, takeRanked } from './rank';
import type { Position } from './rank';
import { readQuery } from './reading';
import type { Reading } from './reading';
import { intersectionOf, unionOf } from './slots';
import type { Slots } from './slots';
import { preferencesOf } from './suits';

/** With fewer full matches than this, near matches follow them. */
const ENOUGH_FULL_MATCHES = 10;

export interface Searcher {
  profile: Pick<User, 'country' | 'educationLevel' | 'interests'>;
  /** Ids of listings and of organisations. */
  hidden: string[];
}

/** What a later page needs to go on exactly where this one ended. */
export interface Bookmark {
  startedAt: number;
  readings: Reading[];
  withNear: boolean;
  after: Position;
}

export interface SearchRequest {
  criteria: SearchCriteria;
  /** The criteria's `q`, parsed. */
  query: Query;
  sort: SearchSort;
  limit: number;
  searcher: Searcher;
  now: number;
  bookmark?: Bookmark;
}

export interface Found extends Pick<SearchResult, 'total' | 'nearTotal' | 'dropFilter'> {
  /** Put off, so that it can be done while the rows are being read. */
  count: () => SearchResult['counts'];
  hits: Traits[];
  /** The ids of those that are near matches. */
  near: Set<string>;
  next: Bookmark | null;
  query: Query;
  readings: Reading[];
  clauses: Clause[];
}

export const visibleTo = (index: ListingIndex, hidden: string[], now: number): Slots => {
  const visible = index.openAt(now);
  for (const id of hidden) {
    const own = index.slotsById.get(id);
    if (own !== undefined) visible.remove(own);
    else if (index.groups.orgId.all.has(id)) visible.difference(index.groups.orgId.select(id));
  }
  return visible;
};

const scopeOf = (
  index: ListingIndex,
  { currency = 'USD' }: SearchCriteria,
  now: number,
  payer?: FeePayer,
): Scope => ({
  index,
  now,
  currency,
  homeCountries: homeCountriesOf(index, payer),
});

const ranksBy = (sort: Exclude<SearchSort, 'best'>, { index, homeCountries }: Scope): number[] =>
  sort === 'tuition' && homeCountries ? tuitionRanks(index, homeCountries) : index.ranks[sort];

/** The listings among `visible` that have every word and pass every filter. */
export const fullMatches = (
  index: ListingIndex,
  criteria: SearchCriteria,
  visible: Slots,
  now: number,
  payer?: FeePayer,
): Slots => {
  const query = parseQuery(criteria.q ?? '');
  const clauses = clausesOf(index.vocabulary, query, readQuery(index, query));
  const meeting = slotsOf(clauses.map((clause) => meet(index, clause)));
  const passing = selectChosen(scopeOf(index, criteria, now, payer), criteria).values();
  return applyOperators(index, query, intersectionOf(visible, [...meeting, ...passing]));
};

export const search = (index: ListingIndex, request: SearchRequest): Found => {
  const { criteria, query, sort, limit, searcher, now, bookmark } = request;
  const startedAt = bookmark?.startedAt ?? now;
  const scope = scopeOf(index, criteria, startedAt, searcher.profile);
  const chosen = selectChosen(scope, criteria);
  const filtered = (slots: Slots): Slots => intersectionOf(slots, [...chosen.values()]);

  const readings = bookmark?.readings ?? readQuery(index, query);
  const allowed = applyOperators(index, query, visibleTo(index, searcher.hidden, now));
  let clauses = clausesOf(index.vocabulary, query, readings);
  let meeting = clauses.map((clause) => meet(index, clause));
  let counted = intersectionOf(allowed, slotsOf(meeting));

  const full = filtered(counted);
  const fullTotal = full.size();
  const withNear = bookmark?.withNear ?? (query.words.length > 0 && fullTotal < ENOUGH_FULL_MATCHES);
  const tiers = [full];
  if (withNear) {
    clauses = clauses.map((clause, at) => widen(index.vocabulary, clause, readings[at]?.text ?? ''));
    meeting = clauses.map((clause) => meet(index, clause));
    const near = nearMatches(meeting, allowed).difference(counted);
    tiers.push(filtered(near));
    if (counted.isEmpty()) counted = near;
  }
  const nearTotal = tiers[1]?.size() ?? 0;
  const total = fullTotal + nearTotal;

  const browsing = sort === 'best' && clauses.length === 0;
  const ranked = takeRanked(
    index,
    browsing ? splitByPreference(full, preferencesOf(index, searcher.profile)) : tiers,
    sort === 'best'
      ? browsing
        ? index.ranks.newest
        : scoresOf(meeting, unionOf(tiers))
      : ranksBy(sort, scope),
    limit + 1,
    bookmark?.after,
  );
  const page = ranked.slice(0, limit);
  const last = ranked.length > limit && page.at(-1);

  return {
    hits: index.listingsAt(page),
    near: new Set(index.listingsAt(page.filter(({ slot }) => !full.has(slot))).map(({ id }) => id)),
    next: last ? { startedAt, readings, withNear, after: last } : null,
    total,
    nearTotal,
    count: () => (bookmark ? null : countFilters(scope, criteria, counted, chosen)),
    dropFilter: total === 0 ? filterToDrop(counted, chosen) : null,
    query,
    readings,
    clauses,
  };
};
