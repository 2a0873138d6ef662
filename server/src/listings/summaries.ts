import { listingSummarySchema } from '@student-career/contract/listings';
import type { ListingStatus, ListingSummary } from '@student-career/contract/listings';
import { sql } from 'kysely';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';

import type { Context } from '../platform/context';
import { builtOnce } from '../platform/database/prepared';
import { probe } from '../platform/database/conditions';
import type { Tables } from '../platform/database/tables';

type SummaryQuery = SelectQueryBuilder<Tables, 'opportunities' | 'organisations', ListingSummary>;

/** Listings as rows for one viewer. It checks no access: add a `where` for what the viewer may see. */
export const selectSummaries = (ctx: Context, viewerId: string): SummaryQuery => {
  const byViewer = sql`where user_id = ${viewerId} and opportunity_id = opportunities.id`;
  return ctx.db
    .selectFrom('opportunities')
    .innerJoin('organisations', 'organisations.id', 'opportunities.orgId')
    .select([
      'opportunities.id',
      'opportunities.orgId',
      'opportunities.kind',
      'opportunities.title',
      'opportunities.employmentType',
      'opportunities.entryLevel',
      'opportunities.degreeLevel',
      'opportunities.basis',
      'opportunities.minGpa',
      'opportunities.countries',
      'opportunities.locations',
      'opportunities.workMode',
      'opportunities.remoteAnywhere',
      'opportunities.pay',
      'opportunities.tuition',
      'opportunities.award',
      'opportunities.durationMonths',
      'opportunities.deadline',
      'opportunities.deadlineRecurs',
      'opportunities.postedAt',
      'opportunities.subject',
      'opportunities.minYears',
      'opportunities.visa',
      'opportunities.isSample',
      'opportunities.createdAt',
      'organisations.name as orgName',
      'organisations.logoUrl as orgLogoUrl',
      'organisations.answers',
      sql<ListingStatus>`case when opportunities.status = 'open' and expires_at <= ${ctx.now()}
        then 'closed' else opportunities.status end`.as('status'),
      probe(sql`from organisation_owners where org_id = opportunities.org_id`).as('appliesHere'),
      probe(sql`from saved_listings ${byViewer}`).as('saved'),
      probe(sql`from listing_views ${byViewer}`).as('seen'),
      sql<boolean>`${probe(sql`from applications ${byViewer} and status <> 'withdrawn'`)}
        or ${probe(sql`from saved_listings ${byViewer} and applied_at is not null`)}`.as('applied'),
    ]);
};

const FIELDS = Object.keys(listingSummarySchema.fields).map(
  (name) => sql`${sql.ref(name)} as ${sql.raw(`"${name}"`)}`,
);

/**
 * The listings among `ids`, closed ones included. Drafts are left out, and hidden ones unless the viewer applied.
 * They come as one JSON value, for `summariesById`, which is twice as fast as rows of this width.
 */
export const summariesAmong = (
  ctx: Context,
  viewerId: string,
  ids: readonly string[],
): RawBuilder<ListingSummary[] | null> => {
  const summaries = selectSummaries(ctx, viewerId)
    // A planner that saw how many ids there are would plan afresh each time, which costs more than the reading.
    .where(sql<boolean>`opportunities.id = any((select ${ids}::uuid[])::uuid[])`)
    .where('opportunities.status', '<>', 'draft')
    .where(
      sql<boolean>`(closed_by is distinct from 'moderator'
        or ${probe(sql`from applications where user_id = ${viewerId} and opportunity_id = opportunities.id`)})`,
    );
  return sql`(select json_agg(named) from (select ${sql.join(FIELDS)} from ${summaries} as summaries) as named)`;
};

/** JSON gives a time as PostgreSQL writes it. */
const withApiTimes = (row: ListingSummary): ListingSummary =>
  Object.assign(row, {
    createdAt: new Date(row.createdAt).toISOString(),
    postedAt: row.postedAt && new Date(row.postedAt).toISOString(),
  });

export const summariesById = (rows?: ListingSummary[] | null): Map<string, ListingSummary> =>
  new Map(rows?.map((row) => [row.id, withApiTimes(row)]));

const readAmong = builtOnce((ctx, viewerId: string, ids: readonly string[]) =>
  ctx.db.selectNoFrom(summariesAmong(ctx, viewerId, ids).as('rows')),
);

export const readSummaries = async (
  ctx: Context,
  viewerId: string,
  ids: readonly string[],
): Promise<Map<string, ListingSummary>> => summariesById((await readAmong(ctx, viewerId, ids))[0]?.rows);
