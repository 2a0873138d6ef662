import type { SavedGroup, SavedListing } from '@student-career/contract/discovery/saved';
import { instant, integer } from '@student-career/contract/platform/fields';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { object } from 'yup';

import { isVisibleTo } from '../../catalogue/listings/detail';
import { selectSummaries } from '../../catalogue/listings/summaries';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { decodeCursor, toPage } from '../../platform/paging';

const GROUPS: Record<SavedGroup, RawBuilder<boolean>> = {
  all: sql`true`,
  jobs: sql`kind in ('job', 'internship')`,
  study: sql`kind in ('program', 'scholarship')`,
  applied: sql`(saved.applied_at is not null or exists (select from applications
    where user_id = saved.user_id and opportunity_id = saved.opportunity_id and status <> 'withdrawn'))`,
};

const safeInteger = integer.min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER);

/** `at` is the time of the first page, so that a deadline which passes between pages moves nothing. */
const cursorSchema = object({ at: instant, rank: safeInteger, seq: safeInteger });

/** The deadline's day; after any of those, no deadline; last, what has run out, the latest first. */
const rankAt = (at: string): RawBuilder<number> => sql`case
  when expires_at <= ${at} then 20000000 - (extract(epoch from expires_at) / 86400)::integer
  else coalesce(deadline - date '1970-01-01', 10000000) end`;

export const listSavedListings = async (
  ctx: Context,
  user: Account,
  { group, cursor, limit }: PageQuery & { group: SavedGroup },
): Promise<Page<SavedListing>> => {
  const from = decodeCursor(cursor, cursorSchema);
  const at = from?.at ?? ctx.now().toISOString();
  const rank = rankAt(at);
  const inOrder = sql`${rank}, saved.seq desc`;
  const chosen = ctx.db
    .selectFrom('opportunities')
    .innerJoin('savedListings as saved', 'saved.opportunityId', 'opportunities.id')
    .select('opportunities.id')
    .where('saved.userId', '=', user.id)
    .where(isVisibleTo(ctx, user))
    .where(GROUPS[group])
    .where(from ? sql<boolean>`(${rank}, -saved.seq) > (${from.rank}::bigint, ${-from.seq})` : sql.lit(true))
    .orderBy(inOrder)
    .limit(limit + 1);
  // Every saved listing is ranked, so only the page that is chosen gets its details.
  const rows = await selectSummaries(ctx, user.id)
    .innerJoin('savedListings as saved', 'saved.opportunityId', 'opportunities.id')
    .select(['saved.note', 'saved.remind', 'saved.appliedAt', 'saved.seq', rank.as('rank')])
    .where('saved.userId', '=', user.id)
    .where(sql<boolean>`opportunities.id = any(array${chosen})`)
    .orderBy(inOrder)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => ({ at, rank: row.rank, seq: row.seq }));
  return { items: items.map(({ rank, seq, ...listing }) => listing), nextCursor };
};
