import type { getProgramCosts } from '@student-career/contract/costs';
import type { ResponseOf } from '@student-career/contract/endpoint';

import type { Account } from '../accounts/tables';
import { perServer } from '../platform/context';
import type { Context } from '../platform/context';
import { notFound } from '../platform/refusal';
import { loadRates } from '../rates/rates';
import { isVisibleTo } from './detail';
import { estimateCost } from './estimate';

const ratesOf = perServer((ctx) => loadRates(ctx.config.dataDir));

export const readProgramCosts = async (
  ctx: Context,
  viewer: Account,
  id: string,
): Promise<ResponseOf<typeof getProgramCosts>> => {
  const { ranking, city, country, ...inputs } = await ctx.db
    .selectFrom('opportunities')
    .innerJoin('organisations', 'organisations.id', 'opportunities.orgId')
    .select(['tuition', 'durationMonths', 'studyModes'])
    .select(['tuitionPerYear', 'livingCostPerYear', 'currency', 'ranking', 'city', 'country'])
    .where((eb) => eb.and({ 'opportunities.id': id, kind: 'program' }))
    .where(isVisibleTo(ctx, viewer))
    .executeTakeFirstOrThrow(notFound('program'));
  return { ...estimateCost(inputs, await ratesOf(ctx)), university: { ranking, city, country } };
};
