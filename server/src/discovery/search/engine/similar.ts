import type { ListingSummary } from '@student-career/contract/catalogue/listings';

import { wordsOf } from '../../../platform/text/words';
import { withoutFillers } from '../text/query';
import type { Query } from '../text/query';
import { clausesOf } from './clauses';
import type { Traits } from './entry';
import { FILTERS, scopeOf } from './filters';
import type { ListingIndex } from './listing-index';
import { meet, nearMatches, scoresOf } from './match';
import { takeRanked } from './rank';
import { readQuery } from './reading';
import { roleClause } from './roles';
import { latestFirst, unionOf } from './slots';
import type { Slots } from './slots';

const MOST_SIMILAR = 6;
const MOST_WORDS = 8;
const SAME_COUNTRY_GAIN = 1.3;

type Model = Pick<ListingSummary, 'id' | 'kind' | 'title' | 'role' | 'subject' | 'countries'>;

/** Listings of the same kind whose role or words are near the model's, then others in its field. */
export const similarTo = (index: ListingIndex, model: Model, visible: Slots): Traits[] => {
  const scope = scopeOf(index, {}, 0);
  const candidates = visible.new_intersection(FILTERS.kind.select(scope, model.kind));
  const ownSlot = index.slotsById.get(model.id);
  if (ownSlot !== undefined) candidates.remove(ownSlot);

  const words = withoutFillers(wordsOf(model.title)).slice(0, MOST_WORDS);
  const query: Query = { words, unfinished: false, phrases: [], excluded: [], wordless: false };
  const clauses = clausesOf(index.vocabulary, query, readQuery(index, query)).filter(
    ({ optional }) => !optional,
  );
  // The role counts as much as all of the title's words, many of which name only a team or a season.
  const titleRarity = clauses.reduce((sum, { rarity }) => sum + rarity, 0);
  if (model.role) clauses.push(roleClause(index.vocabulary, model.role, titleRarity));
  const meeting = clauses.map((clause) => meet(index, clause));
  const near = nearMatches(meeting, candidates);
  const tiers = [near];
  if (model.subject && near.size() < MOST_SIMILAR) {
    tiers.push(candidates.intersection(FILTERS.subject.select(scope, model.subject)).difference(near));
  }

  const ranked = unionOf(tiers);
  const scores = scoresOf(meeting, ranked);
  const nearby = unionOf(model.countries.map((code) => FILTERS.country.select(scope, code)));
  for (const slot of latestFirst(nearby.intersection(ranked)))
    scores[slot] = (scores[slot] ?? 0) * SAME_COUNTRY_GAIN;
  return index.listingsAt(takeRanked(index, tiers, scores, MOST_SIMILAR));
};
