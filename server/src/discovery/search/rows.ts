import { HEADLINE_FIELDS, pickFields } from '@student-career/contract/catalogue/listing-fields';
import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import { isOpenAt } from '../../catalogue/listings/expiry';
import { markedBy } from '../../catalogue/listings/marks';
import type { Mark } from '../../catalogue/listings/marks';
import type { Context } from '../../platform/context';
import { builtOnce, opaqueRow } from '../../platform/database/prepared';
import type { Traits } from './engine/entry';

type ByOrganisation<Value> = Partial<Record<string, Value>> | null;

/** What a row shows that the index does not follow. */
const readRest = builtOnce((ctx, viewerId: string, ids: string[], orgIds: string[]) => {
  const asked = opaqueRow({ ids: [ids, 'uuid[]'], org_ids: [orgIds, 'uuid[]'] });
  const organisations = sql`lateral (select
      json_object_agg(id, logo_url) filter (where logo_url is not null) as logos,
      json_object_agg(id, answers) filter (where answers is not null) as answers
      from organisations where id = any(org_ids))`;
  const open = ctx.db
    .selectFrom('opportunities')
    .select('id')
    .where(sql<boolean>`id = any(ids)`)
    .where(isOpenAt(ctx.now()));
  const marked = (mark: Mark): RawBuilder<string[]> =>
    sql`array(select * from ${markedBy(viewerId, mark)} where opportunity_id = any(ids))`;

  // One value costs the driver less than a column for each part.
  const rest = jsonBuildObject({
    open: sql<string[]>`array${open}`,
    saved: marked('saved'),
    seen: marked('seen'),
    applied: marked('applied'),
    owned: sql<string[]>`array(select org_id from organisation_owners where org_id = any(org_ids))`,
    logos: sql<ByOrganisation<string>>`logos`,
    answers: sql<ByOrganisation<ListingSummary['answers']>>`answers`,
  });
  return ctx.db.selectFrom([asked.as('asked'), organisations.as('organisations')]).select(rest.as('rest'));
});

type Rest = Awaited<ReturnType<typeof readRest>>[number]['rest'];

const toSummary = (listing: Traits, rest: Rest, now: number): ListingSummary => ({
  ...pickFields(listing, HEADLINE_FIELDS),
  id: listing.id,
  postedAt: listing.postedAt === null ? null : new Date(listing.postedAt).toISOString(),
  probablyClosed: (listing.staleFrom ?? Infinity) <= now,
  status: 'open',
  isSample: listing.isSample,
  createdAt: new Date(listing.createdAt).toISOString(),
  orgId: listing.orgId,
  orgName: listing.orgName,
  orgLogoUrl: rest.logos?.[listing.orgId] ?? null,
  answers: rest.answers?.[listing.orgId] ?? null,
  appliesHere: rest.owned.includes(listing.orgId),
  saved: rest.saved.includes(listing.id),
  seen: rest.seen.includes(listing.id),
  applied: rest.applied.includes(listing.id),
});

/** The rows for what the index found. The database has the last word on what is still open. */
export const readRows = async (
  ctx: Context,
  viewerId: string,
  listings: Traits[],
): Promise<ListingSummary[]> => {
  if (listings.length === 0) return [];
  const ids = listings.map(({ id }) => id);
  const orgIds = listings.map(({ orgId }) => orgId);
  const [{ rest }] = (await readRest(ctx, viewerId, ids, orgIds)) as [{ rest: Rest }];
  return listings
    .filter(({ id }) => rest.open.includes(id))
    .map((listing) => toSummary(listing, rest, ctx.now().getTime()));
};
