import type { Application } from '@student-career/contract/applying/applications';
import type { Media } from '@student-career/contract/platform/media';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import type { RawBuilder } from 'kysely';
import { sql } from 'kysely';
import { DAYS_TO_REVIEW } from '../../catalogue/listings/ageing';

import { isOpenAt } from '../../catalogue/listings/expiry';
import { readSummaries } from '../../catalogue/listings/summaries';
import type { Context } from '../../platform/context';
import { MEDIA_COLUMNS } from '../../platform/media/access';
import { pageBySeq } from '../../platform/paging';
import { notFound } from '../../platform/refusal';

/** For a row of `applications` whose deadline has passed, when its listing will close by itself and refund it. */
export const refundDueAt = (ctx: Context): RawBuilder<string | null> => sql`(
  select expires_at + make_interval(hours => ${DAYS_TO_REVIEW * 24}) from opportunities
  where opportunities.id = applications.opportunity_id and opportunities.status = 'open'
    and deadline is not null and expires_at <= ${ctx.now()}
    and applications.status = 'submitted' and not refunded)`;

const selectOwn = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('applications')
    .select([
      'id',
      'opportunityId',
      'coverNote',
      'cvUrl',
      'answers',
      'coinCost',
      'boosted',
      'status',
      'refunded',
      'shared',
      'timeline',
      'createdAt',
    ])
    .select(refundDueAt(ctx).as('refundDueAt'))
    .where('userId', '=', userId);

const withListings = async (
  ctx: Context,
  userId: string,
  rows: Omit<Application, 'userId' | 'listing'>[],
): Promise<Application[]> => {
  const listings = await readSummaries(
    ctx,
    userId,
    rows.map((row) => row.opportunityId),
  );
  return rows.flatMap((row) => {
    const listing = listings.get(row.opportunityId);
    return listing ? [{ ...row, userId, listing }] : [];
  });
};

export const readApplication = async (ctx: Context, userId: string, id: string): Promise<Application> => {
  const [application] = await withListings(
    ctx,
    userId,
    await selectOwn(ctx, userId).where('id', '=', id).execute(),
  );
  if (!application) throw notFound('application')();
  return application;
};

export const readApplications = async (
  ctx: Context,
  userId: string,
  query: PageQuery & { boostable?: boolean },
): Promise<Page<Application>> => {
  const own = selectOwn(ctx, userId);
  const boostable = own
    .where((eb) => eb.and({ status: 'submitted', boosted: false, refunded: false }))
    .where((eb) =>
      eb.exists(
        ctx.db
          .selectFrom('opportunities')
          .select('id')
          .where('opportunities.id', '=', eb.ref('opportunityId'))
          .where(isOpenAt(ctx.now())),
      ),
    );
  const page = await pageBySeq(query.boostable ? boostable : own, 'seq', query);
  return { ...page, items: await withListings(ctx, userId, page.items) };
};

export const readLastCv = async (ctx: Context, userId: string): Promise<Media | null> => {
  const cv = await ctx.db
    .selectFrom('applications')
    .innerJoin('media', 'media.url', 'applications.cvUrl')
    .select(MEDIA_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return cv ?? null;
};
