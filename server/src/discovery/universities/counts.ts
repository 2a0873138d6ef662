import { UNIVERSITY_FILTERS } from '@student-career/contract/discovery/organisations';
import type { UniversityCriteria, UniversityResult } from '@student-career/contract/discovery/organisations';
import type { ValueCount } from '@student-career/contract/discovery/search';
import { sql } from 'kysely';

import { fromDollars } from '../../catalogue/money/rates';
import {
  allOf,
  IS_LISTED,
  LIMITS,
  nameMatches,
  withinLimit,
  withinLimits,
} from '../../catalogue/organisations/conditions';
import type { Condition, Limit, Scale, UniversityFilter } from '../../catalogue/organisations/conditions';
import type { Context } from '../../platform/context';

/** Tuition is in US dollars here, and is offered as round figures of the search's currency. */
const STEPS: Record<Limit, number[]> = {
  maxRanking: [50, 100, 200, 500, 1000],
  minTuition: [10_000, 20_000, 30_000],
  maxTuition: [0, 5_000, 10_000, 20_000, 30_000, 50_000],
};

const stepsOf = ({ rates, currency }: Scale, limit: Limit, chosen?: number): number[] => {
  const steps = STEPS[limit].map((step) =>
    limit === 'maxRanking' ? step : Number(fromDollars(rates, step, currency).toPrecision(2)),
  );
  return [...new Set([...steps, chosen ?? []].flat())].sort((a, b) => a - b);
};

type Tallies = Pick<UniversityResult, 'total' | 'counts' | 'dropFilter'>;

/** How many universities each filter value would leave, with the other filters as they are. One query. */
export const countUniversities = async (
  ctx: Context,
  criteria: UniversityCriteria,
  given: Scale,
): Promise<Tallies> => {
  const scale = { ...given, dollars: sql<number>`dollars` };
  const conditions: Condition[] = [];
  const tally = (...all: Condition[]): number => conditions.push(allOf(all)) - 1;

  const passing = tally(...withinLimits(scale, criteria));
  const limits = LIMITS.map((name) => {
    const others = withinLimits(scale, criteria, name);
    const steps = stepsOf(scale, name, criteria[name]).map((value) => ({
      value,
      column: tally(...others, withinLimit(scale, name, value)),
    }));
    return { name, steps, without: tally(...others) };
  });

  // Most universities state neither figure, so grouping first leaves far fewer rows to test.
  const { rows } = await sql<{ country: string | null; tallies: number[] }>`
    select country, array[${sql.join(conditions.map((one) => sql`coalesce(sum(n) filter (where ${one}), 0)::int`))}] as tallies
    from (
      select country, ranking, ${given.dollars} as dollars, count(*)::int as n
      from organisations where ${IS_LISTED} and ${nameMatches(criteria.q)} group by 1, 2, 3
    ) as alike group by country`.execute(ctx.db);

  const chosen = criteria.country ?? [];
  const inChosen = rows.filter(({ country }) => chosen.length === 0 || chosen.includes(country ?? ''));
  const sum = (column: number, among = inChosen): number =>
    among.reduce((total, { tallies }) => total + (tallies[column] ?? 0), 0);
  const isOffered = (name: UniversityFilter) => (option: ValueCount) =>
    option.count > 0 || [criteria[name]].flat().map(String).includes(option.value);

  const byCountry = new Map(chosen.map((code) => [code, 0]));
  for (const row of rows) if (row.country) byCountry.set(row.country, sum(passing, [row]));
  const counts: NonNullable<Tallies['counts']> = {
    country: [...byCountry]
      .map(([value, count]) => ({ value, count }))
      .filter(isOffered('country'))
      .sort((a, b) => b.count - a.count || a.value.localeCompare(b.value)),
    maxRanking: [],
    minTuition: [],
    maxTuition: [],
  };
  for (const { name, steps } of limits) {
    counts[name] = steps
      .map(({ value, column }) => ({ value: String(value), count: sum(column) }))
      .filter(isOffered(name));
  }

  const total = sum(passing);
  const [drop] = UNIVERSITY_FILTERS.map((name) => {
    const limit = limits.find((one) => one.name === name);
    return { name, count: limit ? sum(limit.without) : sum(passing, rows) };
  }).sort((a, b) => b.count - a.count);
  return { total, counts, dropFilter: total === 0 && drop?.count ? drop : null };
};
