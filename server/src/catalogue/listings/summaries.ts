import { HEADLINE_FIELDS } from '@student-career/contract/catalogue/listing-fields';
import { listingSummarySchema } from '@student-career/contract/catalogue/listings';
import type { ListingStatus, ListingSummary } from '@student-career/contract/catalogue/listings';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import type { Context } from '../../platform/context';
import { isAnyOf, probe } from '../../platform/database/conditions';
import { builtOnce } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';
import { markedBy, MARKS } from './marks';
import { namedAs } from './select-list';
import { isProbablyClosed } from './staleness';

type SummaryQuery = SelectQueryBuilder<Tables, 'opportunities' | 'organisations', ListingSummary>;

/** Listings as rows for one viewer. It checks no access: add a `where` for what the viewer may see. */
export const selectSummaries = (ctx: Context, viewerId: string): SummaryQuery =>
  ctx.db
    .selectFrom('opportunities')
    .innerJoin('organisations', 'organisations.id', 'opportunities.orgId')
    .select([
      'opportunities.id',
      'opportunities.orgId',
      ...HEADLINE_FIELDS.map((field) => `opportunities.${field}` as const),
      'opportunities.isSample',
      'opportunities.createdAt',
      'organisations.name as orgName',
      'organisations.logoUrl as orgLogoUrl',
      'organisations.answers',
      sql<ListingStatus>`case when opportunities.status = 'open' and expires_at <= ${ctx.now()}
        then 'closed' else opportunities.status end`.as('status'),
      isProbablyClosed(ctx.now()).as('probablyClosed'),
      probe(sql`from organisation_owners where org_id = opportunities.org_id`).as('appliesHere'),
      ...MARKS.map((mark) =>
        probe(sql`from ${markedBy(viewerId, mark)} where opportunity_id = opportunities.id`).as(mark),
      ),
    ]);

const FIELDS = namedAs(
  Object.fromEntries(Object.keys(listingSummarySchema.fields).map((name) => [name, sql.ref(name)])),
);

/** They come as one JSON value, which is twice as fast as rows of this width. */
const readAmong = builtOnce((ctx, viewerId: string, ids: readonly string[]) => {
  const summaries = selectSummaries(ctx, viewerId)
    .where(isAnyOf('opportunities.id', ids))
    .where('opportunities.status', '<>', 'draft')
    .where(
      sql<boolean>`(closed_by is distinct from 'moderator'
        or ${probe(sql`from applications where user_id = ${viewerId} and opportunity_id = opportunities.id`)})`,
    );
  return ctx.db.selectNoFrom(
    sql<ListingSummary[] | null>`(select json_agg(named)
      from (select ${FIELDS} from ${summaries} as summaries) as named)`.as('rows'),
  );
});

/** JSON gives a time as PostgreSQL writes it. */
const withApiTimes = (row: ListingSummary): ListingSummary =>
  Object.assign(row, {
    createdAt: new Date(row.createdAt).toISOString(),
    postedAt: row.postedAt && new Date(row.postedAt).toISOString(),
  });

/** The listings among `ids`, closed ones included. Drafts are left out, and hidden ones unless the viewer applied. */
export const readSummaries = async (
  ctx: Context,
  viewerId: string,
  ids: readonly string[],
): Promise<Map<string, ListingSummary>> => {
  const [found] = await readAmong(ctx, viewerId, ids);
  return new Map(found?.rows?.map((row) => [row.id, withApiTimes(row)]));
};
