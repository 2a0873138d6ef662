import { MAX_EXPORTED_APPLICANTS } from '@student-career/contract/console/applicants';
import type {
  Applicant,
  ApplicantFilter,
  getApplicantOptions,
  getNeighbours,
} from '@student-career/contract/console/applicants';
import type { ResponseOf } from '@student-career/contract/platform/endpoint';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { inBatches } from '../../platform/database/batches';
import { decodeCursor, toPage } from '../../platform/paging';
import { notFound, Refusal } from '../../platform/refusal';
import { orderFor, reversed } from './order';
import type { Order } from './order';
import { presentApplicants } from './present';
import { belongsToOwned, findApplicants, ownedWithin } from './select';
import type { Selection } from './select';
import { readListingSkills } from './skills';

/** Other people's queries run between the batches of a long export. */
const READ_AT_ONCE = 200;
const UNKNOWN_YEAR = 9999;
/** Across a whole organisation, the skills on offer come from the listings with the most applicants. */
const LISTINGS_FOR_SKILLS = 20;

export const readApplicants = async (
  ctx: Context,
  ownerId: string,
  { cursor, limit, ...filter }: PageQuery & ApplicantFilter,
): Promise<Page<Applicant>> => {
  const order = await orderFor(ctx, filter);
  const after = decodeCursor(cursor, order.position);
  const found = await findApplicants(ctx, ownerId, { ...filter, after }, order, limit + 1);
  const { items, nextCursor } = toPage(found, limit, (row) => row.position);
  return { items: await presentApplicants(ctx, items), nextCursor };
};

const findAll = async (ctx: Context, ownerId: string, selection: Selection): Promise<{ id: string }[]> => {
  const found = await findApplicants(
    ctx,
    ownerId,
    selection,
    await orderFor(ctx, selection),
    MAX_EXPORTED_APPLICANTS + 1,
  );
  if (found.length > MAX_EXPORTED_APPLICANTS) {
    const limit = MAX_EXPORTED_APPLICANTS.toLocaleString('en');
    throw new Refusal(
      'TOO_LARGE',
      `That is more than ${limit} applicants. Choose one listing or one status.`,
    );
  }
  return found;
};

export const readAllApplicants = async (
  ctx: Context,
  ownerId: string,
  selection: Selection,
): Promise<Applicant[]> => {
  const applicants: Applicant[] = [];
  for (const batch of inBatches(await findAll(ctx, ownerId, selection), READ_AT_ONCE))
    applicants.push(...(await presentApplicants(ctx, batch)));
  return applicants;
};

export const readApplicant = async (ctx: Context, ownerId: string, id: string): Promise<Applicant> => {
  const [applicant] = await readAllApplicants(ctx, ownerId, { ids: [id] });
  if (!applicant) throw notFound('application')();
  return applicant;
};

export const readUndecidedIds = async (
  ctx: Context,
  ownerId: string,
  filter: ApplicantFilter,
): Promise<string[]> => (await findAll(ctx, ownerId, { ...filter, undecided: true })).map(({ id }) => id);

export const readNeighbours = async (
  ctx: Context,
  ownerId: string,
  id: string,
  filter: ApplicantFilter,
): Promise<ResponseOf<typeof getNeighbours>> => {
  const order = await orderFor(ctx, filter);
  const [current] = await findApplicants(ctx, ownerId, { ids: [id] }, order, 1);
  if (!current) throw notFound('application')();
  const nextIn = async (direction: Order): Promise<string | null> =>
    (await findApplicants(ctx, ownerId, { ...filter, after: current.position }, direction, 1))[0]?.id ?? null;
  return { previousId: await nextIn(reversed(order)), nextId: await nextIn(order) };
};

export const readOptions = async (
  ctx: Context,
  ownerId: string,
  scope: ApplicantFilter,
): Promise<ResponseOf<typeof getApplicantOptions>> => {
  const owned = ownedWithin(ctx, ownerId, scope);
  // Each step jumps to the next year in the index, however many applicants share one.
  const { rows: years } = await sql<{ year: number }>`
    with recursive years (year) as (
      select 0 union all
      select (
        select next.sort_year from ${owned} cross join lateral (
          select sort_year from applicants where ${belongsToOwned(scope)} and sort_year > year order by 1 limit 1
        ) as next order by 1 limit 1)
      from years where year is not null
    )
    select year from years where year > 0 and year < ${UNKNOWN_YEAR}`.execute(ctx.db);
  const { rows: listings } = await sql<{ id: string }>`
    select opportunity_id as id from ${owned} cross join lateral (
      select opportunity_id, applicants from applicant_counts where ${belongsToOwned(scope)}
    ) as counted
    order by applicants desc limit ${LISTINGS_FOR_SKILLS}`.execute(ctx.db);
  const skills = await readListingSkills(
    ctx,
    listings.map(({ id }) => id),
  );
  return { skills: [...new Set([...skills.values()].flat())], years: years.map(({ year }) => year) };
};
