import { sharedBy } from '@student-career/contract/applying/applications';
import type { Shareable } from '@student-career/contract/applying/applications';
import { MAX_EXPORTED_APPLICANTS } from '@student-career/contract/console/applicants';
import type { Applicant, ApplicantFilter } from '@student-career/contract/console/applicants';
import { flag, integer } from '@student-career/contract/platform/fields';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import type { InferResult } from 'kysely';
import { tuple } from 'yup';

import { ownedOrganisations } from '../../catalogue/organisations/ownership';
import type { Context } from '../../platform/context';
import { decodeCursor, toPage } from '../../platform/paging';
import { notFound, Refusal } from '../../platform/refusal';
import { CANDIDATE_COLUMNS, toCandidate } from './candidates';

const UNDECIDED = ['submitted', 'reviewed'] as const;

const orderCursor = tuple([flag, integer]).defined();

type Selection = ApplicantFilter & { id?: string; after?: [boosted: boolean, seq: number] };

/**
 * Every read of applicants starts here, so none can reach past the organisations that the reader owns.
 * Each of those gives its first `count` from an index, and only these are sorted.
 */
const selectReceived = (ctx: Context, ownerId: string, selection: Selection, count: number) => {
  const { orgId, listingId, status, id, after } = selection;
  const listed = ctx.db
    .selectFrom('opportunities')
    .select('orgId')
    .where('id', '=', listingId ?? null);
  const owned = ownedOrganisations(ctx, ownerId)
    .where((eb) => eb.and({ orgId }))
    .$if(!!listingId, (all) => all.where('orgId', '=', listed));
  const first = ctx.db
    .selectFrom('applications')
    .select([
      'id',
      'seq',
      'status',
      'createdAt',
      'userId',
      'opportunityId',
      'boosted',
      'coverNote',
      'cvUrl',
      'shared',
    ])
    .where((eb) =>
      listingId ? eb('opportunityId', '=', listingId) : eb('receivedBy', '=', sql.ref<string>('owned.orgId')),
    )
    .where((eb) => eb.and({ id, status }))
    .where(after ? sql<boolean>`(boosted, seq) < (${sql.join(after)})` : sql.lit(true))
    .orderBy('boosted', 'desc')
    .orderBy('seq', 'desc')
    .limit(count);
  return ctx.db
    .selectFrom(owned.as('owned'))
    .crossJoinLateral(first.as('received'))
    .innerJoin('opportunities', 'opportunities.id', 'received.opportunityId')
    .selectAll('received')
    .select(['title', 'kind', 'basis'])
    .orderBy('boosted', 'desc')
    .orderBy('received.seq', 'desc')
    .limit(count);
};

type Received = InferResult<ReturnType<typeof selectReceived>>[number];

const withPeople = async (ctx: Context, rows: Received[]): Promise<Applicant[]> => {
  const accounts = await ctx.db
    .selectFrom('users')
    .select([...CANDIDATE_COLUMNS, 'email', 'gpa', 'needFlag'])
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(rows.flatMap((row) => row.userId ?? [])))))
    .execute();
  const byId = new Map(accounts.map((account) => [account.id, account]));

  return rows.map((row) => {
    const account = byId.get(row.userId ?? '');
    const shared = row.status === 'withdrawn' ? undefined : account;
    const sees = (detail: Shareable): boolean =>
      row.shared.includes(detail) && sharedBy(row).includes(detail);
    return {
      id: row.id,
      listingId: row.opportunityId,
      listingTitle: row.title,
      status: row.status,
      boosted: row.boosted,
      createdAt: row.createdAt,
      person: account ? toCandidate(ctx, account) : null,
      coverNote: shared ? row.coverNote : '',
      cvUrl: shared ? row.cvUrl : null,
      email: shared && sees('email') ? shared.email : null,
      gpa: shared && sees('gpa') ? shared.gpa : null,
      needFlag: shared && sees('need') ? shared.needFlag : null,
    };
  });
};

export const readApplicants = async (
  ctx: Context,
  ownerId: string,
  { cursor, limit, ...filter }: PageQuery & ApplicantFilter,
): Promise<Page<Applicant>> => {
  const after = decodeCursor<[boolean, number]>(cursor, orderCursor);
  const rows = await selectReceived(ctx, ownerId, { ...filter, after }, limit + 1).execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.boosted, row.seq]);
  return { items: await withPeople(ctx, items), nextCursor };
};

export const readApplicant = async (ctx: Context, ownerId: string, id: string): Promise<Applicant> => {
  const rows = await selectReceived(ctx, ownerId, { id }, 1).execute();
  const [applicant] = await withPeople(ctx, rows);
  if (!applicant) throw notFound('application')();
  return applicant;
};

export const readUndecidedIds = async (
  ctx: Context,
  ownerId: string,
  filter: ApplicantFilter,
): Promise<string[]> => {
  const statuses = UNDECIDED.filter((status) => status === (filter.status ?? status));
  const ids: string[] = [];
  for (const status of statuses) {
    const rows = await selectReceived(ctx, ownerId, { ...filter, status }, MAX_EXPORTED_APPLICANTS).execute();
    ids.push(...rows.map((row) => row.id));
  }
  return ids;
};

export const readAllApplicants = async (
  ctx: Context,
  ownerId: string,
  filter: ApplicantFilter,
): Promise<Applicant[]> => {
  const rows = await selectReceived(ctx, ownerId, filter, MAX_EXPORTED_APPLICANTS + 1).execute();
  if (rows.length > MAX_EXPORTED_APPLICANTS) {
    const limit = MAX_EXPORTED_APPLICANTS.toLocaleString('en');
    throw new Refusal('TOO_LARGE', `An export holds ${limit} applicants. Choose one listing or one status.`);
  }
  return withPeople(ctx, rows);
};
