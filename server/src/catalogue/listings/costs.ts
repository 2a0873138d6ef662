import type { getProgramCosts } from '@student-career/contract/catalogue/costs';
import type { Place } from '@student-career/contract/catalogue/listings';
import type { Fee } from '@student-career/contract/catalogue/money';
import { feeStatusOf, tuitionFor } from '@student-career/contract/catalogue/tuition';
import { countryName } from '@student-career/contract/platform/countries';
import type { ResponseOf } from '@student-career/contract/platform/endpoint';
import { sql } from 'kysely';

import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { inCurrencyOf } from '../money/convert';
import { ratesOf } from '../money/rates';
import { isVisibleTo } from './detail';
import { estimateCost } from './estimate';
import type { CostInputs } from './estimate';

const yearly = (amount: number | null, currency: string | null): Fee | null =>
  amount === null || !currency ? null : { min: amount, max: amount, currency, period: 'year' };

/** The median of what other universities state, in the same city or else in the same country. */
const livingNearby = async (ctx: Context, { city, country }: Place): Promise<CostInputs['living']> => {
  if (!country) return null;
  const found = await ctx.db
    .selectFrom('organisations')
    .select([
      'currency',
      sql<boolean>`coalesce(city = ${city}, false)`.as('inCity'),
      sql<number>`round(percentile_cont(0.5) within group (order by living_cost_per_year))`.as('median'),
    ])
    .where((eb) => eb.and({ country, status: 'published', isSample: false }))
    .where('livingCostPerYear', 'is not', null)
    .groupBy(['currency', 'inCity'])
    .orderBy('inCity', 'desc')
    .orderBy(sql`count(*)`, 'desc')
    .executeTakeFirst();
  const fee = found && yearly(found.median, found.currency);
  if (!fee) return null;
  return {
    fee,
    source: `by the median of other universities (${found.inCity && city ? city : countryName(country)})`,
  };
};

export const readProgramCosts = async (
  ctx: Context,
  viewer: Account,
  id: string,
): Promise<ResponseOf<typeof getProgramCosts>> => {
  const program = await ctx.db
    .selectFrom('opportunities')
    .innerJoin('organisations', 'organisations.id', 'opportunities.orgId')
    .select(['tuition', 'homeTuition', 'internationalTuition', 'countries'])
    .select(['durationMonths', 'studyModes', 'locations'])
    .select(['tuitionPerYear', 'livingCostPerYear', 'currency', 'ranking', 'rankingBand', 'city', 'country'])
    .where((eb) => eb.and({ 'opportunities.id': id, kind: 'program' }))
    .where(isVisibleTo(ctx, viewer))
    .executeTakeFirstOrThrow(notFound('program'));
  const { ranking, rankingBand, city, country, currency, locations } = program;

  const fee = yearly(program.livingCostPerYear, currency);
  const living = fee
    ? { fee, source: "from the university's page" }
    : await livingNearby(ctx, locations[0] ?? { city, country });
  const inputs = {
    ...program,
    tuition: tuitionFor(program, viewer),
    status: feeStatusOf(program, viewer),
    usualTuition: yearly(program.tuitionPerYear, currency),
    living,
  };
  const rates = await ratesOf(ctx);
  const estimate = estimateCost(inputs, rates);
  return {
    ...estimate,
    converted: inCurrencyOf(rates, viewer.country, estimate.total),
    university: { ranking, rankingBand, city, country },
  };
};
