import type { QueryOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import { integer } from '@student-career/contract/platform/fields';
import type {
  BookedInterview,
  Entry,
  FullEntry,
  listTracked,
} from '@student-career/contract/tracker/tracked';
import { sql } from 'kysely';
import type { InferResult } from 'kysely';
import { tuple } from 'yup';

import { refundDueAt } from '../applying/applications/read';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { decodeCursor, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { needsFollowUp } from './follow-up';

const position = tuple([integer.min(0).max(100), integer.min(0).max(Number.MAX_SAFE_INTEGER)]).defined();

const selectEntries = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('tracked')
    .select(['id', 'source', 'opportunityId as listingId', 'title', 'organisation', 'url', 'appliedAt'])
    .select(['stage', 'timeline', 'notes', 'cvUrl', 'nextStep', 'nextStepOn', 'remind', 'stageRank', 'seq'])
    .select([
      needsFollowUp(ctx).as('needsFollowUp'),
      sql<string | null>`(select logo_url from opportunities join organisations on organisations.id = org_id
        where opportunities.id = tracked.opportunity_id)`.as('logoUrl'),
    ])
    .where('userId', '=', userId)
    .orderBy('stageRank', 'desc')
    .orderBy('seq', 'desc');

type Row = InferResult<ReturnType<typeof selectEntries>>[number];

const readApplications = (ctx: Context, ids: string[]) =>
  ctx.db
    .selectFrom('applications')
    .select(['id', 'status', 'boosted', 'coinCost', 'refunded', refundDueAt(ctx).as('refundDueAt')])
    .where(isAnyOf('id', ids))
    .execute();

const readInterviews = (
  ctx: Context,
  applicationIds: string[],
): Promise<(BookedInterview & { applicationId: string | null })[]> =>
  ctx.db
    .selectFrom('bookedMeetings')
    .select(['applicationId', 'messageId as id', 'conversationId', 'startsAt', 'minutes', 'place'])
    .where(isAnyOf('applicationId', applicationIds))
    .orderBy('startsAt')
    .execute();

const toEntries = async (ctx: Context, rows: Row[]): Promise<Entry[]> => {
  const ids = rows.filter(({ source }) => source === 'here').map(({ id }) => id);
  const [applications, interviews] =
    ids.length > 0 ? [await readApplications(ctx, ids), await readInterviews(ctx, ids)] : [[], []];
  const applicationsById = new Map(applications.map(({ id, ...application }) => [id, application]));
  return rows.map(({ stageRank, seq, ...row }) => ({
    ...row,
    application: applicationsById.get(row.id) ?? null,
    interviews: interviews.flatMap(({ applicationId, ...interview }) =>
      applicationId === row.id ? interview : [],
    ),
  }));
};

export const readEntries = async (
  ctx: Context,
  userId: string,
  { stage, cursor, limit }: QueryOf<typeof listTracked>,
): Promise<ResponseOf<typeof listTracked>> => {
  const counts = await ctx.db
    .selectFrom('tracked')
    .select(['stage', 'stageRank', (eb) => eb.fn.countAll<number>().as('count')])
    .where('userId', '=', userId)
    .groupBy(['stageRank', 'stage'])
    .orderBy('stageRank', 'desc')
    .execute();
  const after = decodeCursor<[number, number]>(cursor, position);
  const rows = await selectEntries(ctx, userId)
    .$if(!!stage, (all) =>
      all.where('stageRank', '=', counts.find((group) => group.stage === stage)?.stageRank ?? 0),
    )
    .where(after ? sql<boolean>`(stage_rank, seq) < (${sql.join(after)})` : sql.lit(true))
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.stageRank, row.seq]);
  return {
    items: await toEntries(ctx, items),
    nextCursor,
    counts: counts.map(({ stageRank, ...group }) => group),
  };
};

export const readAllEntries = async (ctx: Context, userId: string): Promise<Entry[]> =>
  toEntries(ctx, await selectEntries(ctx, userId).execute());

export const readEntry = async (ctx: Context, userId: string, id: string): Promise<FullEntry> => {
  const { posting, ...row } = await selectEntries(ctx, userId)
    .select('posting')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound('application'));
  const [entry] = (await toEntries(ctx, [row])) as [Entry];
  return { ...entry, posting };
};
