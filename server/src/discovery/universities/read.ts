import type { Organisation, OrganisationSummary } from '@student-career/contract/discovery/organisations';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import { currentId } from '../../catalogue/organisations/conditions';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';

type SummaryQuery = SelectQueryBuilder<Tables, 'organisations', OrganisationSummary>;

/** Organisations as rows for one viewer. It checks no access: add a `where` for what the viewer may see. */
export const selectOrganisations = (ctx: Context, viewerId: string): SummaryQuery =>
  ctx.db.selectFrom('organisations').select([
    'id',
    'type',
    'name',
    'country',
    'city',
    'logoUrl',
    'ranking',
    'rankingBand',
    'tuitionPerYear',
    'livingCostPerYear',
    'currency',
    'isSample',
    sql<number>`(select count(*)::int from opportunities
        where org_id = organisations.id and kind = 'program' and status = 'open'
        and (expires_at is null or expires_at > ${ctx.now()}))`.as('programCount'),
    sql<boolean>`exists (select from saved_universities
        where user_id = ${viewerId} and org_id = organisations.id)`.as('saved'),
  ]);

export const readOrganisation = (ctx: Context, viewerId: string, id: string): Promise<Organisation> =>
  selectOrganisations(ctx, viewerId)
    .select(['coverUrl', 'website', 'size', 'about', 'requirements', 'status', 'answers'])
    .select(
      sql<string[]>`array(select user_id from organisation_owners where org_id = organisations.id)`.as(
        'ownerIds',
      ),
    )
    .where('id', '=', currentId(id))
    .where((eb) => eb('status', '=', 'published').or('draftedBy', '=', viewerId))
    .executeTakeFirstOrThrow(notFound('organisation'));
