import type { HiddenItem } from '@student-career/contract/discovery/search';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { pageBySeq } from '../../platform/paging';
import { notFound, Refusal } from '../../platform/refusal';

/** Every search reads them all. */
const MAX_HIDDEN = 2000;

const hiddenId = sql<string>`coalesce(opportunity_id, hidden_from_search.org_id)`;

/** `id` names a listing that has been published, or an organisation. */
export const hide = async ({ db }: Context, userId: string, id: string): Promise<void> => {
  const { count, ...target } = await db
    .selectNoFrom((eb) => [
      eb
        .selectFrom('opportunities')
        .select('id')
        .where('id', '=', id)
        .where('status', '<>', 'draft')
        .where('closedBy', 'is distinct from', 'moderator')
        .as('opportunityId'),
      eb
        .selectFrom('organisations')
        .select('id')
        .where('id', '=', id)
        .where('status', '=', 'published')
        .as('orgId'),
      eb
        .selectFrom('hiddenFromSearch')
        .select(eb.fn.countAll<number>().as('all'))
        .where('userId', '=', userId)
        .as('count'),
    ])
    .executeTakeFirstOrThrow();
  if (!target.opportunityId && !target.orgId) throw notFound('listing or organisation')();
  if ((count ?? 0) >= MAX_HIDDEN) {
    throw new Refusal(
      'CONFLICT',
      `You can hide at most ${MAX_HIDDEN.toLocaleString('en')} things. Show some again first.`,
    );
  }
  await db
    .insertInto('hiddenFromSearch')
    .values({ userId, ...target })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};

export const unhide = async ({ db }: Context, userId: string, id: string): Promise<void> => {
  await db.deleteFrom('hiddenFromSearch').where('userId', '=', userId).where(hiddenId, '=', id).execute();
};

export const readHidden = ({ db }: Context, userId: string, page: PageQuery): Promise<Page<HiddenItem>> =>
  pageBySeq(
    db
      .selectFrom('hiddenFromSearch')
      .leftJoin('opportunities', 'opportunities.id', 'opportunityId')
      .leftJoin('organisations', 'organisations.id', 'hiddenFromSearch.orgId')
      .select([
        hiddenId.as('id'),
        sql<HiddenItem['type']>`case when opportunity_id is null then 'organisation' else 'listing' end`.as(
          'type',
        ),
        sql<string>`coalesce(title, name)`.as('label'),
      ])
      .where('userId', '=', userId),
    'hiddenFromSearch.seq',
    page,
  );

/** What several accounts have hidden, in one query. */
export const hiddenByUser = async ({ db }: Context, userIds: string[]): Promise<Map<string, string[]>> => {
  const rows = await db
    .selectFrom('hiddenFromSearch')
    .select(['userId', sql<string[]>`array_agg(${hiddenId})`.as('ids')])
    .where('userId', 'in', userIds)
    .groupBy('userId')
    .execute();
  return new Map(rows.map(({ userId, ids }) => [userId, ids]));
};
