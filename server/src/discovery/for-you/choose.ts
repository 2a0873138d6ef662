import { hasInterest } from '@student-career/contract/catalogue/fit/abilities';
import { SUBJECTS } from '@student-career/contract/catalogue/subjects';
import { MAX_RECOMMENDATIONS } from '@student-career/contract/discovery/for-you';

import { fittingScholarships } from '../scholarships/select';
import type { Traits } from '../search/engine/entry';
import { FILTERS } from '../search/engine/filters';
import type { Scope } from '../search/engine/filters';
import { append } from '../search/engine/lists';
import { withinReach } from '../search/engine/ranking/fit';
import { takeBest } from '../search/engine/ranking/order';
import { unionOf } from '../search/engine/slots';
import type { Slots } from '../search/engine/slots';

/** Enough that a few large employers do not fill it. */
const POOL_SIZE = 200;
/** A listing's rank is multiplied by these for each better one of its organisation, and of its sort. */
const [SAME_ORGANISATION, SAME_SORT] = [0.55, 0.93];

export interface Choice {
  listing: Traits;
  /** It is a new match of a saved search. */
  isUnseen: boolean;
  rank: number;
}

/** People move to study, so programs in different countries count as different sorts. */
const sortOf = ({ kind, countries }: Traits): string => (kind === 'program' ? countries.join() : kind);

/** Takes them best first, and lowers each for every better one in its group. */
const spread = (choices: Choice[], groupOf: (listing: Traits) => string, decay: number): Choice[] => {
  const shares = new Map<string, number>();
  for (const choice of choices) {
    const group = groupOf(choice.listing);
    const share = shares.get(group) ?? 1;
    shares.set(group, share * decay);
    choice.rank *= share;
  }
  return choices.sort((a, b) => Number(b.isUnseen) - Number(a.isUnseen) || b.rank - a.rank);
};

const ofKindsWanted = (scope: Scope, reach: Slots): Slots => {
  const kinds = scope.profile.lookingFor?.kinds ?? [];
  return unionOf(
    (kinds.length > 0 ? kinds : ['job', 'internship']).map((kind) =>
      kind === 'scholarship' ? fittingScholarships(scope, reach) : FILTERS.kind.select(scope, kind),
    ),
  );
};

const withRoles = ({ index }: Scope, roles: string[]): Slots =>
  unionOf(roles.map((role) => index.groups.role.select(role)));

/** One set for each role and subject that the profile names. */
const topicsWanted = (scope: Scope): Slots[] => [
  ...(scope.profile.lookingFor?.roles ?? []).map((role) => withRoles(scope, [role])),
  ...SUBJECTS.filter((subject) => hasInterest(scope.profile, subject)).map((subject) =>
    FILTERS.subject.select(scope, subject),
  ),
];

/** The best of `offered` that are within reach: first those in `unseen`, then those on the person's topics. */
export const choose = (
  scope: Scope,
  offered: Slots,
  unseen: Slots,
  roleWeights: Map<string, number>,
): Choice[] => {
  const { index } = scope;
  const rolesByWeight = new Map<number, string[]>();
  for (const [role, weight] of roleWeights) append(rolesByWeight, weight, role);
  const adjustments = [...rolesByWeight].map(([weight, roles]): [Slots, number] => [
    withRoles(scope, roles),
    weight,
  ]);

  const reach = withinReach(index, scope).intersection(offered);
  const wanted = ofKindsWanted(scope, reach).intersection(reach).difference(unseen);
  const topics = topicsWanted(scope);
  if (topics.length > 0) {
    const liked = adjustments.filter(([, weight]) => weight > 1).map(([slots]) => slots);
    // Most scholarships are for any subject.
    wanted.intersection(unionOf([...topics, ...liked, FILTERS.kind.select(scope, 'scholarship')]));
  }

  const tiers = [unseen.new_intersection(reach), wanted].map((slots) => ({ slots, adjustments }));
  const pool = takeBest(index, scope, tiers, { count: POOL_SIZE, fold: true }).flatMap(
    ({ slot, tier, rank }) => {
      const listing = index.entries[slot]?.traits;
      return listing ? { listing, isUnseen: tier === 0, rank } : [];
    },
  );
  const acrossOrganisations = spread(pool, ({ orgId }) => orgId, SAME_ORGANISATION);
  return spread(acrossOrganisations, sortOf, SAME_SORT).slice(0, MAX_RECOMMENDATIONS);
};
