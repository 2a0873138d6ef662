import type {
  SearchCriteria,
  SearchHit,
  SearchResult,
  SearchSort,
} from '@student-career/contract/discovery/search';

import { widen } from './clauses';
import type { Clause } from './clauses';
import { countFilters, filterToDrop } from './counts';
import { originOf } from './distance';
import type { Traits } from './entry';
import { tuitionRanks } from './fees';
import { FILTERS, scopeOf, selectChosen } from './filters';
import type { Scope } from './filters';
import { keyOf } from './groups';
import type { ListingIndex } from './listing-index';
import { meet, nearMatches, prominentIn } from './match';
import type { Met } from './match';
import { findMatches, newAmong, visibleTo } from './matches';
import type { Matches } from './matches';
import type { Position } from './rank';
import type { Profile, Seeker } from './ranking/factor';
import { promisingFor, withinReach } from './ranking/fit';
import { takeBest, takeSorted } from './ranking/order';
import type { Tier } from './ranking/order';
import type { Reading } from './reading';
import { relatedRoles } from './related-roles';
import { relatedClause } from './roles';
import { intersectionOf, slotsFrom, unionOf } from './slots';
import type { Slots } from './slots';

/** With fewer current full matches than this, near matches follow. With fewer promising ones, substitutes do. */
const ENOUGH_FULL_MATCHES = 10;
const SAID_IN_TITLE = 1.2;
const WHOLE_TITLE = 1.3;
/** For each thing that the query's phrases ask and a near match lacks. */
const LACKS_PHRASE = 0.25;
const SENIOR_WORDS = /^(?:lead|head|principal|director|chief|vp|president|experienced)$/;

export interface Searcher {
  profile: Profile;
  /** Ids of listings and of organisations. */
  hidden: string[];
}

/** What a later page needs to go on exactly where this one ended. */
export interface Bookmark {
  startedAt: number;
  readings: Reading[];
  withNear: boolean;
  withSubstitutes: boolean;
  after: Position;
}

export interface SearchRequest {
  criteria: SearchCriteria;
  sort: SearchSort;
  limit: number;
  searcher: Searcher;
  now: number;
  bookmark?: Bookmark;
  fold?: boolean;
  lookalikesOf?: string;
  newSince?: number;
}

export interface Hit extends Pick<SearchHit, 'near' | 'lacks' | 'isNew' | 'lookalikes'> {
  listing: Traits;
}

export interface Found
  extends
    Pick<SearchResult, 'total' | 'nearTotal' | 'countsNear' | 'dropFilter'>,
    Pick<Matches, 'phrases' | 'rest' | 'query' | 'readings' | 'clauses'> {
  hits: Hit[];
  next: Bookmark | null;
  seeker: Seeker;
  /** Put off, so that it can be done while the rows are being read. */
  count: () => Pick<SearchResult, 'counts' | 'relatedRoles'>;
}

const seekerFor = (
  { profile, now, origin }: Scope,
  criteria: SearchCriteria,
  { phrases, readings }: Matches,
): Seeker => {
  const typed = phrases.map((phrase) => phrase.criteria);
  const town = typed.find(({ near }) => near)?.near;
  return {
    profile,
    now,
    origin: town ? originOf(town, profile) : origin,
    hasWords: readings.length > 0,
    typedManager: readings.some(({ text }) => text.includes('manager')),
    choseLevel:
      [criteria, ...typed].some(
        ({ level = [] }) => level.includes('senior') || level.includes('experienced'),
      ) || readings.some(({ text }) => SENIOR_WORDS.test(text)),
  };
};

/** Listings that lack something that the phrases ask, then those that lack some of the words. */
const nearTiers = (scope: Scope, matches: Matches): Tier[] => {
  const { phrases, query, readings, meeting, allowed, asked, full, mentions } = matches;
  const others = allowed.new_difference(full);
  if (phrases.some(({ criteria }) => criteria.visa))
    others.intersection(FILTERS.visa.select(scope, 'possible'));
  const tierOf = (slots: Slots, words: Met[]): Tier => ({
    slots,
    meeting: words,
    isLoose: words !== meeting,
    adjustments: asked.map((having) => [slots.new_difference(having), LACKS_PHRASE]),
  });
  const lackingPhrase = intersectionOf(others, readings.length > 0 ? prominentIn(meeting) : [unionOf(asked)]);
  if (query.words.length === 0) return [tierOf(lackingPhrase, meeting)];

  const wider = matches.clauses.map((clause) => meet(scope.index, clause));
  const lackingWord = nearMatches(wider, others.difference(lackingPhrase)).union(mentions);
  return [tierOf(lackingPhrase, meeting), tierOf(lackingWord, wider)];
};

/** Near matches to offer before unpromising full ones: those that only fail to say "graduate", then related roles. */
const substituteTiers = (
  index: ListingIndex,
  matches: Matches,
  related: Clause | undefined,
  promising: Slots,
): Tier[] => {
  const { phrases, meeting, allowed, asked, askedBy, full } = matches;
  const entryLevel = askedBy[phrases.findIndex(({ criteria }) => criteria.entryLevel)];
  const others = intersectionOf(allowed, [
    promising,
    ...asked.filter((slots) => slots !== entryLevel),
  ]).difference(full);
  const withWords = intersectionOf(others, prominentIn(meeting));
  if (!related) return [{ slots: withWords, meeting }];
  const ofRelated = intersectionOf(others, [meet(index, related).prominent, ...asked]).difference(withWords);
  return [withWords, ofRelated].map((slots) => ({ slots, meeting }));
};

/** Splits tiers so that an earlier preference outweighs all the later ones. Most pages need only the first part. */
function* splitBy(tiers: Tier[], [preferred, ...later]: Slots[], within: Slots): Generator<Tier> {
  if (preferred) {
    yield* splitBy(tiers, later, within.new_intersection(preferred));
    yield* splitBy(tiers, later, within.new_difference(preferred));
  } else for (const tier of tiers) yield { ...tier, slots: tier.slots.new_intersection(within) };
}

const slotsIn = (tiers: Tier[]): Slots => unionOf(tiers.map(({ slots }) => slots));

const ranksBy = (sort: Exclude<SearchSort, 'best'>, { index, homeCountries }: Scope): number[] =>
  sort === 'tuition' && homeCountries ? tuitionRanks(index, homeCountries) : index.ranks[sort];

export const search = (index: ListingIndex, request: SearchRequest): Found => {
  const { criteria, sort, limit, searcher, now, bookmark, fold, lookalikesOf, newSince } = request;
  const startedAt = bookmark?.startedAt ?? now;
  const scope = scopeOf(index, criteria, startedAt, searcher.profile);
  const chosen = selectChosen(scope, criteria);
  const matches = findMatches(scope, criteria, visibleTo(index, searcher.hidden, now), bookmark?.readings);
  const { readings, meeting, allowed, asked } = matches;
  const passing = intersectionOf(allowed, [...chosen.values()]);
  const current = passing.new_difference(index.stale.at(startedAt));

  const full = matches.full.new_intersection(passing);
  const seeker = seekerFor(scope, criteria, matches);
  const related = relatedClause(
    index.vocabulary,
    readings.map(({ text }) => text),
  );
  const hasSubstitutes =
    !!related || (readings.length > 0 && matches.phrases.some((phrase) => phrase.criteria.entryLevel));
  const promising = hasSubstitutes ? promisingFor(index, seeker) : current;
  const withSubstitutes =
    bookmark?.withSubstitutes ?? (hasSubstitutes && full.intersection_size(promising) < ENOUGH_FULL_MATCHES);
  const withNear = bookmark?.withNear ?? full.intersection_size(current) < ENOUGH_FULL_MATCHES;
  const clauses = withNear
    ? matches.clauses.map((clause, at) => widen(index.vocabulary, clause, readings[at]?.text ?? ''))
    : matches.clauses;
  const near = withNear ? nearTiers(scope, { ...matches, clauses }) : [];
  const substitutes = withSubstitutes ? substituteTiers(index, matches, related, promising) : [];
  const allNear = slotsIn([...substitutes, ...near]);
  const results = allNear.new_intersection(passing).union(full);
  const fresh = newSince === undefined ? undefined : newAmong(index, full, newSince, startedAt);

  if (lookalikesOf)
    results.intersection(slotsFrom(index.lookalikes.of(index.slotsById.get(lookalikesOf) ?? -1)));
  const prominent = sort === 'best' && intersectionOf(full, prominentIn(meeting));
  const exact: Tier = {
    slots: full,
    meeting,
    adjustments: matches.inTitles.map((slots) => [slots, SAID_IN_TITLE]),
  };
  exact.adjustments?.push([index.groups.title.select(keyOf(criteria.q ?? '')), WHOLE_TITLE]);
  // A scholarship's title is only its name, so being open to the student counts for more.
  const eligible =
    prominent && matches.kind === 'scholarship' && seeker.hasWords && withinReach(index, seeker);
  const preferences = [fresh, eligible, prominent].filter((slots) => !!slots);
  const tiers = (function* (): Generator<Tier> {
    const left = results.new_intersection(current);
    if (sort === 'best' && hasSubstitutes) {
      const leading = intersectionOf(left, [full, fresh ? promising.new_union(fresh) : promising]);
      yield* splitBy([exact], preferences, leading);
      yield* splitBy(substitutes, [], left);
      left.difference(leading).difference(slotsIn(substitutes));
    }
    for (const part of [left, results.new_difference(current)]) {
      yield* splitBy([exact], preferences, part);
      yield* splitBy(near, [], part);
    }
  })();

  const paging = { count: limit + 1, after: bookmark?.after, fold };
  const ranked =
    sort === 'best'
      ? takeBest(index, seeker, tiers, paging)
      : takeSorted(index, ranksBy(sort, scope), tiers, paging);
  const page = ranked.slice(0, limit);
  const last = ranked.length > limit && page.at(-1);

  const total = results.size();
  const counted = matches.full.isEmpty() ? allNear : matches.full;
  return {
    ...matches,
    clauses,
    seeker,
    hits: page.map(({ slot }) => ({
      listing: index.entries[slot]?.traits as Traits,
      near: !full.has(slot),
      lacks: matches.askedBy.flatMap((slots, at) => (slots && !slots.has(slot) ? at : [])),
      isNew: fresh?.has(slot) ?? false,
      lookalikes: fold ? index.lookalikes.of(slot).filter((other) => results.has(other)).length : 0,
    })),
    next: last ? { startedAt, readings, withNear, withSubstitutes, after: last } : null,
    total,
    nearTotal: results.difference_size(full),
    countsNear: counted === allNear,
    dropFilter: total === 0 ? filterToDrop(counted, chosen) : null,
    count: () =>
      bookmark
        ? { counts: null, relatedRoles: [] }
        : {
            counts: countFilters(scope, criteria, counted, chosen),
            relatedRoles: relatedRoles(index, readings, intersectionOf(current, asked)),
          },
  };
};
