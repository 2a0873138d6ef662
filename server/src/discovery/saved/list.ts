import { HEADLINE_FIELDS, pickFields } from '@student-career/contract/catalogue/listing-fields';
import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import type { SavedGroup, SavedListing } from '@student-career/contract/discovery/saved';
import { instant, integer } from '@student-career/contract/platform/fields';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { object } from 'yup';

import { readSummaries } from '../../catalogue/listings/summaries';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { decodeCursor, toPage } from '../../platform/paging';

/** A draft, or a draft that was deleted. */
const IS_UNLISTED = sql`coalesce(opportunities.status, 'draft') = 'draft'`;
const KIND = sql`case when ${IS_UNLISTED} then last_listed ->> 'kind' else kind end`;

const UNLISTED = {
  ...pickFields(BLANK_LISTING, HEADLINE_FIELDS),
  status: 'closed',
  orgLogoUrl: null,
  answers: null,
  appliesHere: false,
  isSample: false,
  saved: true,
  seen: false,
} as const;

const GROUPS: Record<SavedGroup, RawBuilder<boolean>> = {
  all: sql`true`,
  jobs: sql`${KIND} in ('job', 'internship')`,
  study: sql`${KIND} in ('program', 'scholarship')`,
  applied: sql`(saved.applied_at is not null or exists (select from applications
    where user_id = saved.user_id and opportunity_id = saved.opportunity_id and status <> 'withdrawn'))`,
};

const safeInteger = integer.min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER);

/** `at` is the time of the first page, so that a deadline which passes between pages moves nothing. */
const cursorSchema = object({ at: instant, rank: safeInteger, seq: safeInteger });

/** The deadline's day; after any of those, no deadline; then what has run out, the latest first; last, the unlisted. */
const rankAt = (at: string): RawBuilder<number> => sql`case
  when ${IS_UNLISTED} then 30000000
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
  const rows = await ctx.db
    .selectFrom('savedListings as saved')
    .leftJoin('opportunities', 'opportunities.id', 'saved.opportunityId')
    .select(['saved.opportunityId as id', 'saved.note', 'saved.remind', 'saved.appliedAt', 'saved.savedAt'])
    .select(['saved.lastListed', 'saved.seq', rank.as('rank')])
    .where('saved.userId', '=', user.id)
    .where(
      sql<boolean>`case when ${IS_UNLISTED} then last_listed is not null
      else closed_by is distinct from 'moderator' end`,
    )
    .where(GROUPS[group])
    .where(from ? sql<boolean>`(${rank}, -saved.seq) > (${from.rank}::bigint, ${-from.seq})` : sql.lit(true))
    .orderBy(sql`rank, saved.seq desc`)
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => ({ at, rank: row.rank, seq: row.seq }));

  // Every saved listing is ranked, so only the page that is chosen gets its details.
  const listed = await readSummaries(
    ctx,
    user.id,
    items.map(({ id }) => id),
  );
  return {
    items: items.flatMap(({ id, note, remind, appliedAt, savedAt, lastListed }) => {
      const marks = { id, createdAt: savedAt, applied: !!appliedAt };
      const summary = listed.get(id) ?? (lastListed && { ...UNLISTED, ...lastListed, ...marks });
      return summary ? { ...summary, note, remind, appliedAt, unlisted: !listed.has(id) } : [];
    }),
    nextCursor,
  };
};
