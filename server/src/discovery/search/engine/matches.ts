import { isWork } from '@student-career/contract/catalogue/listings';
import type { SearchCriteria } from '@student-career/contract/discovery/search';

import { clausesOf } from './clauses';
import type { Clause } from './clauses';
import { scopeOf, selectChosen } from './filters';
import type { Scope } from './filters';
import type { Condition, ListingIndex } from './listing-index';
import { meet, prominentIn, slotsOf } from './match';
import type { Met } from './match';
import { applyOperators } from './operators';
import type { Profile } from './ranking/factor';
import { BLANK_PROFILE } from './ranking/factors';
import { equivalentsOf, readQuery } from './reading';
import type { Reading } from './reading';
import { intersectionOf, latestFirst, noSlots, unionOf } from './slots';
import type { Slots } from './slots';
import { understand } from './understand';
import type { Phrase, Understanding } from './understand';

const PLACE_FILTERS = ['country', 'studyCountry', 'region', 'withinKm'];
const IS_WORK: Condition = { key: 'work', isMet: ({ kind }) => isWork(kind) };
const HAS_NO_TERM: Condition = { key: 'no term', isMet: ({ terms }) => terms.length === 0 };

export interface Matches extends Understanding {
  readings: Reading[];
  clauses: Clause[];
  meeting: Met[];
  /** What quotes and minus leave of the visible listings. */
  allowed: Slots;
  /** For each thing that the phrases ask, such as a place or a term, the listings that have it. */
  asked: Slots[];
  /** For each phrase, the one of `asked` that it is part of. */
  askedBy: (Slots | undefined)[];
  /** For each phrase, the listings whose title has it. */
  inTitles: Slots[];
  /** Those that have every word and all that is asked, before any filter. */
  full: Slots;
  /** Jobs that would be among them, but only mention the occupation that the words name. */
  mentions: Slots;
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

const withInTitle = (index: ListingIndex, { literal, criteria }: Phrase): Slots => {
  const [first = noSlots(), ...others] = literal.map((text) =>
    index.titles.slotsWithAny(
      equivalentsOf(index.vocabulary, text).map(({ id }) => id),
      index.entries.length,
    ),
  );
  // "Summer 2018" has the word, and is another summer.
  return intersectionOf(first, criteria.term ? [...others, index.where(HAS_NO_TERM)] : others);
};

/** The listings of employers whose name has the phrase and, so that a town alone is not enough, another of the typed words. */
const ofEmployersNamed = (
  { groups: { orgId } }: ListingIndex,
  { literal }: Phrase,
  typed: string[],
): Slots[] => {
  const key = ` ${literal.join(' ')}`;
  return orgId
    .candidatesFor(key)
    .filter(
      (group) => `${group.key} `.includes(`${key} `) && typed.some((word) => group.key.includes(` ${word}`)),
    )
    .map(({ id }) => orgId.select(id));
};

/** A later page passes the first page's readings as `earlier`. */
export const findMatches = (
  scope: Scope,
  criteria: SearchCriteria,
  visible: Slots,
  earlier?: Reading[],
): Matches => {
  const { index, profile, now } = scope;
  const understanding = understand(index, criteria, profile, now);
  const { phrases, query } = understanding;
  const readings = earlier ?? readQuery(index, query);
  const clauses = clausesOf(index.vocabulary, query, readings);
  const meeting = clauses.map((clause) => meet(index, clause));
  const allowed = applyOperators(index, query, visible);

  const inTitles = phrases.map((phrase) => withInTitle(index, phrase));
  // Phrases about one thing are alternatives, as in "london or paris", so they share a set.
  const byTopic = new Map<string, Slots>();
  const askedBy = phrases.map((phrase, at) => {
    const [[name, passing] = []] = selectChosen(
      scopeOf(index, phrase.criteria, now, profile),
      phrase.criteria,
    );
    if (!name || !passing) return undefined;
    const isNationality = name === 'country' && understanding.kind === 'scholarship';
    const topic = PLACE_FILTERS.includes(name) && !isNationality ? 'place' : name;
    const shared = byTopic.get(topic) ?? passing;
    byTopic.set(topic, shared);
    const literally = [inTitles[at] as Slots, ...ofEmployersNamed(index, phrase, query.words)];
    return shared.union(unionOf([passing, ...literally]));
  });
  const asked = [...byTopic.values()];
  const full = intersectionOf(allowed, [...slotsOf(meeting), ...asked]);
  const ofRole = intersectionOf(full, prominentIn(meeting.filter((_met, at) => clauses[at]?.namesRole)));
  const mentions = full.new_difference(ofRole).intersection(index.where(IS_WORK));
  full.difference(mentions);
  return {
    ...understanding,
    mentions,
    readings,
    clauses,
    meeting,
    allowed,
    asked,
    askedBy,
    inTitles,
    full,
  };
};

/** The listings among `visible` that have every word and pass every filter. */
export const fullMatches = (
  index: ListingIndex,
  criteria: SearchCriteria,
  visible: Slots,
  now: number,
  profile: Profile = BLANK_PROFILE,
): Slots => {
  const scope = scopeOf(index, criteria, now, profile);
  return intersectionOf(findMatches(scope, criteria, visible).full, [
    ...selectChosen(scope, criteria).values(),
  ]);
};

/** Those first published after the arrival `since`. One that is undated or probably closed is never new. */
export const newAmong = (index: ListingIndex, slots: Slots, since: number, now: number): Slots => {
  const { arrival, newest } = index.ranks;
  const arrived = noSlots(index.entries.length);
  for (const slot of latestFirst(slots)) if ((arrival[slot] ?? 0) > since && newest[slot]) arrived.add(slot);
  return arrived.difference(index.stale.at(now));
};
