import { MAX_SAVED_UNIVERSITIES } from '@student-career/contract/discovery/organisations';
import type { OrganisationSummary } from '@student-career/contract/discovery/organisations';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import type { Generated } from 'kysely';

import { IS_LISTED } from '../../catalogue/organisations/conditions';
import type { Context } from '../../platform/context';
import { pageBySeq } from '../../platform/paging';
import { notFound, Refusal } from '../../platform/refusal';
import { selectOrganisations } from './read';

declare module '../../platform/database/tables' {
  interface Tables {
    savedUniversities: { seq: Generated<number>; userId: string; orgId: string };
  }
}

export const readSavedUniversities = (
  ctx: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<OrganisationSummary>> =>
  pageBySeq(
    selectOrganisations(ctx, userId)
      .innerJoin('savedUniversities', 'savedUniversities.orgId', 'organisations.id')
      .where('savedUniversities.userId', '=', userId)
      .where(IS_LISTED),
    'savedUniversities.seq',
    page,
  );

export const addSavedUniversity = async (ctx: Context, userId: string, orgId: string): Promise<void> => {
  const { others } = await ctx.db
    .selectFrom('organisations')
    .select((eb) =>
      eb
        .selectFrom('savedUniversities')
        .select(eb.fn.countAll<number>().as('count'))
        .where('userId', '=', userId)
        .where('orgId', '<>', orgId)
        .as('others'),
    )
    .where('id', '=', orgId)
    .where(IS_LISTED)
    .executeTakeFirstOrThrow(notFound('university'));
  if (Number(others) >= MAX_SAVED_UNIVERSITIES) {
    throw new Refusal('CONFLICT', `You can save ${MAX_SAVED_UNIVERSITIES} universities. Remove one first.`);
  }
  await ctx.db
    .insertInto('savedUniversities')
    .values({ userId, orgId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};

export const removeSavedUniversity = async (ctx: Context, userId: string, orgId: string): Promise<void> => {
  await ctx.db
    .deleteFrom('savedUniversities')
    .where((eb) => eb.and({ userId, orgId }))
    .execute();
};
