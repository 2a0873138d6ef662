import { BODY_FIELDS } from '@student-career/contract/catalogue/listing-fields';
import type { Listing } from '@student-career/contract/catalogue/listings';
import { tuitionFor } from '@student-career/contract/catalogue/tuition';
import { sql } from 'kysely';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import { LAST_CONFIRMED } from '../import/sources/offers';
import { inCurrencyOf } from '../money/convert';
import { ratesOf } from '../money/rates';
import { editableOrganisations } from '../organisations/ownership';
import { outlineOf } from '../sections/outline';
import { SPONSOR_LICENCE } from '../sponsors/licence';
import { selectSummaries } from './summaries';

/** A closed listing still opens. A draft is for its editors; one that was hidden, for them and moderators. */
export const isVisibleTo =
  (ctx: Context, viewer: Pick<Account, 'id' | 'role'>) =>
  (eb: ExpressionBuilder<Tables, 'opportunities'>): Expression<SqlBool> => {
    const shown = eb('closedBy', 'is distinct from', 'moderator').or(eb.val(viewer.role), '=', 'moderator');
    return eb.or([
      eb('opportunities.status', '<>', 'draft').and(shown),
      eb('opportunities.orgId', 'in', editableOrganisations(ctx, viewer.id)),
    ]);
  };

export const requireVisible = (ctx: Context, viewer: Account, id: string): Promise<unknown> =>
  ctx.db
    .selectFrom('opportunities')
    .select('id')
    .where('id', '=', id)
    .where(isVisibleTo(ctx, viewer))
    .executeTakeFirstOrThrow(notFound('listing'));

const findListing = builtOnce((ctx, viewerId: string, role: Account['role'], id: string) =>
  selectSummaries(ctx, viewerId)
    .select([...BODY_FIELDS.map((field) => `opportunities.${field}` as const), 'facts'])
    .select(LAST_CONFIRMED.as('confirmedAt'))
    .select(['stated', 'opportunities.editedAt', 'organisations.website as orgWebsite'])
    .select(SPONSOR_LICENCE.as('sponsorLicence'))
    .select(
      sql<string>`coalesce((select note from saved_listings
        where user_id = ${viewerId} and opportunity_id = opportunities.id), '')`.as('note'),
    )
    .select((eb) =>
      eb
        .selectFrom('organisationOwners as owners')
        .select('owners.userId')
        .whereRef('owners.orgId', '=', 'opportunities.orgId')
        .orderBy('owners.createdAt')
        .limit(1)
        .as('contactId'),
    )
    .where('opportunities.id', '=', id)
    .where(isVisibleTo(ctx, { id: viewerId, role })),
);

export const readDetail = async (ctx: Context, viewer: Account, id: string): Promise<Listing> => {
  const [row] = await findListing(ctx, viewer.id, viewer.role, id);
  if (!row) throw notFound('listing')();
  const { stated, editedAt, ...listing } = row;
  const site = URL.parse(listing.applyUrl ?? '')?.hostname.replace(/^www\./, '');
  const money = listing.pay ?? listing.award ?? tuitionFor(listing, viewer);
  return {
    ...listing,
    readFields: Object.keys(stated),
    source: editedAt || listing.appliesHere || listing.isSample ? listing.orgName : (site ?? null),
    outline: outlineOf(listing),
    converted: inCurrencyOf(await ratesOf(ctx), viewer.country, money),
  };
};
