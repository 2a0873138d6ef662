import { howYouFit } from '@student-career/contract/catalogue/fit';
import type { listScholarshipMatches } from '@student-career/contract/discovery/scholarships';
import type { QueryOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import { number, object } from 'yup';

import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { decodeCursor, toPage } from '../../platform/paging';
import { conditionsOf, INDEXED_TOPICS } from '../search/engine/entry';
import type { Traits } from '../search/engine/entry';
import { FILTERS, scopeOf } from '../search/engine/filters';
import { visibleTo } from '../search/engine/matches';
import type { Profile } from '../search/engine/ranking/factor';
import { withinReach } from '../search/engine/ranking/fit';
import { reasonsFor } from '../search/engine/ranking/reason';
import { takeRanked } from '../search/engine/rank';
import { noSlots } from '../search/engine/slots';
import { viewFor } from '../search/live-index';
import { readRows } from '../search/rows';
import { fittingScholarships, matchingScholarships, scholarshipsFunding } from './select';

const figure = number().required();
const cursorSchema = object({ tier: figure, rank: figure, postedAt: figure, tiebreak: figure });

/** The ticks of its "How you fit". */
export const conditionsMet = (listing: Traits, profile: Profile): string[] =>
  howYouFit({ ...listing, facts: conditionsOf(listing, INDEXED_TOPICS) }, profile)
    .filter(({ verdict }) => verdict === 'yes')
    .map(({ text }) => text);

export const matchScholarships = async (
  ctx: Context,
  account: Account,
  { orgId, programId, grouped, cursor, limit }: QueryOf<typeof listScholarshipMatches>,
): Promise<ResponseOf<typeof listScholarshipMatches>> => {
  const after = decodeCursor(cursor, cursorSchema);
  const { index, hidden } = await viewFor(ctx, account.id);
  const scope = scopeOf(index, {}, ctx.now().getTime(), account);
  const reach = withinReach(index, scope);

  const matches = matchingScholarships(scope).intersection(visibleTo(index, hidden, scope.now));
  if (orgId) matches.intersection(FILTERS.orgId.select(scope, orgId));
  if (programId) {
    const program = index.traitsOf(programId);
    matches.intersection(reach).intersection(program ? scholarshipsFunding(scope, program) : noSlots());
  }
  const fitting = fittingScholarships(scope, reach).intersection(matches);
  const stale = matches.new_intersection(index.stale.at(scope.now));
  const tiers = grouped ? [fitting, matches.new_difference(fitting).difference(stale), stale] : [matches];

  const ranked = takeRanked(index, tiers, index.ranks.deadline, limit + 1, after);
  const { items, nextCursor } = toPage(ranked, limit, ({ slot, ...position }) => position);
  const listings = index.listingsAt(items);
  const notes = new Map(
    listings.map((listing) => [
      listing.id,
      {
        reasons: conditionsMet(listing, account),
        caution: reasonsFor(listing, scope).find(({ tone }) => tone === 'danger' || tone === 'warn') ?? null,
        fits: fitting.has(index.slotsById.get(listing.id) ?? 0),
      },
    ]),
  );
  const rows = await readRows(ctx, account.id, listings);
  return {
    items: rows.flatMap((row) => {
      const note = notes.get(row.id);
      return note ? { ...row, ...note } : [];
    }),
    nextCursor,
    total: matches.size(),
    fitting: fitting.size(),
  };
};
