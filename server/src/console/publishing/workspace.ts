import { pageFormSchema } from '@student-career/contract/console/workspace';
import type { ManagedOrganisation, PageForm, Workspace } from '@student-career/contract/console/workspace';
import type { Changes } from '@student-career/contract/platform/changes';
import { id as uuid, text } from '@student-career/contract/platform/fields';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { DAY_MS } from '@student-career/contract/platform/time';
import { tuple } from 'yup';

import { DAYS_OF_WARNING } from '../../catalogue/listings/ageing';
import { editableMarkdown, safeMarkdown } from '../../catalogue/markdown/typed';
import { editableOrganisations } from '../../catalogue/organisations/ownership';
import type { OrganisationRow } from '../../catalogue/organisations/tables';
import { applyChanges } from '../../platform/changes';
import type { Context } from '../../platform/context';
import { hasWordsStarting } from '../../platform/database/conditions';
import { shifted } from '../../platform/local-time';
import { publishOwnMedia } from '../../platform/media/access';
import { decodeCursor, toPage } from '../../platform/paging';
import { notFound } from '../../platform/refusal';

/** As many as one request can renew. */
const MAX_ENDING = 1000;

const nameCursor = tuple([text, uuid]).defined();

const selectEditable = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('organisations').where('id', 'in', editableOrganisations(ctx, userId));

export const requireEditable = (ctx: Context, userId: string, orgId: string): Promise<OrganisationRow> =>
  selectEditable(ctx, userId)
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow(notFound('organisation'));

export const readManagedOrganisations = async (
  ctx: Context,
  userId: string,
  { q, cursor, limit }: PageQuery & { q?: string },
): Promise<Page<ManagedOrganisation>> => {
  const from = decodeCursor<[string, string]>(cursor, nameCursor);
  const rows = await selectEditable(ctx, userId)
    .select(['id', 'name', 'type', 'logoUrl', 'status'])
    .where(hasWordsStarting('name', q))
    .where((eb) => (from ? eb(eb.refTuple('name', 'id'), '>', eb.tuple(...from)) : eb.lit(true)))
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.name, row.id]);
};

const pageOfRow = (row: OrganisationRow): PageForm => ({
  logoUrl: row.logoUrl,
  coverUrl: row.coverUrl,
  about: editableMarkdown(row.about),
  requirements: editableMarkdown(row.requirements),
  country: row.country,
  city: row.city,
  website: row.website,
  ranking: row.ranking,
  tuitionPerYear: row.tuitionPerYear,
  livingCostPerYear: row.livingCostPerYear,
  currency: row.currency,
});

export const readWorkspace = async (ctx: Context, userId: string, orgId: string): Promise<Workspace> => {
  const row = await requireEditable(ctx, userId, orgId);
  const { unreviewed } = await ctx.db
    .selectFrom('applicantCounts')
    .select((eb) => eb.fn.coalesce(eb.fn.sum<number>('unreviewed'), eb.lit(0)).as('unreviewed'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  const ending = await ctx.db
    .selectFrom('opportunities')
    .select('id')
    .where((eb) => eb.and({ orgId, status: 'open' }))
    .where('deadline', 'is', null)
    .where('expiresAt', '<=', shifted(ctx.now(), DAYS_OF_WARNING * DAY_MS))
    .limit(MAX_ENDING)
    .execute();
  const { id, name, type, logoUrl, status } = row;
  const endingIds = ending.map((listing) => listing.id);
  return { id, name, type, logoUrl, status, page: pageOfRow(row), unreviewed, endingIds };
};

export const savePage = async (
  ctx: Context,
  userId: string,
  orgId: string,
  changes: Changes<PageForm>,
): Promise<void> => {
  const stored = await selectEditable(ctx, userId)
    .selectAll()
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound('organisation'));
  const page = applyChanges(pageFormSchema, pageOfRow(stored), changes);
  // A picture that is already on the page may be another owner's upload.
  for (const url of [page.logoUrl, page.coverUrl]) {
    const isNew = url !== null && url !== stored.logoUrl && url !== stored.coverUrl;
    if (isNew) await publishOwnMedia(ctx, userId, url, ['image']);
  }
  await ctx.db
    .updateTable('organisations')
    .set({
      ...page,
      about: safeMarkdown(page.about),
      requirements: safeMarkdown(page.requirements),
      rankingBand: page.ranking === stored.ranking ? stored.rankingBand : null,
      editedAt: ctx.now(),
    })
    .where('id', '=', orgId)
    .execute();
};
