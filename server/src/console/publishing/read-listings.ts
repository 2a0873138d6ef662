import type {
  listManagedListings,
  ManagedListing,
  ManagedRow,
} from '@student-career/contract/console/listings';
import type { QueryOf } from '@student-career/contract/platform/endpoint';
import type { Page } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import { isOpenAt } from '../../catalogue/listings/expiry';
import { selectSummaries } from '../../catalogue/listings/summaries';
import type { ListingRow } from '../../catalogue/listings/tables';
import { editableOrganisations } from '../../catalogue/organisations/ownership';
import type { Context } from '../../platform/context';
import { probe, scanForWords } from '../../platform/database/conditions';
import { pageBySeq } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { threadTasks } from '../../platform/workers/threads';
import type * as editorTasks from './editor.tasks';
import type { EditorView } from './editor.tasks';
import { requireEditable } from './workspace';

export const inEditorThread = threadTasks<typeof editorTasks>('editor');

/** Hiding closes a listing but leaves a draft as it is, and going back to draft must be no way to dodge it. */
export const IS_HIDDEN = sql<boolean>`(closed_by is not distinct from 'moderator'
  or ${probe(sql`from takedowns where target_id = opportunities.id`)})`;

export type OwnListing = ListingRow & { hidden: boolean };

const selectRows = (ctx: Context, userId: string) =>
  selectSummaries(ctx, userId)
    .leftJoin('applicantCounts as counts', 'counts.opportunityId', 'opportunities.id')
    .select((eb) => [
      'expiresAt',
      IS_HIDDEN.as('hidden'),
      sql<boolean>`opportunities.status = 'open' and not ${isOpenAt(ctx.now())(eb)}`.as('awaitsClosing'),
      eb.fn.coalesce('applicants', eb.lit(0)).as('applicants'),
      eb.fn.coalesce('unreviewed', eb.lit(0)).as('unreviewed'),
    ]);

export const readManagedListings = async (
  ctx: Context,
  userId: string,
  orgId: string,
  { status, q, ...page }: QueryOf<typeof listManagedListings>,
): Promise<Page<ManagedRow>> => {
  await requireEditable(ctx, userId, orgId);
  const isOpen = isOpenAt(ctx.now());
  const rows = selectRows(ctx, userId)
    .where('opportunities.orgId', '=', orgId)
    .where(q ? scanForWords(sql`title`, q) : sql.lit(true))
    .$if(status === 'open', (all) => all.where(isOpen))
    .$if(status === 'draft', (all) => all.where('opportunities.status', '=', 'draft'))
    .$if(status === 'closed', (all) =>
      all.where('opportunities.status', '<>', 'draft').where((eb) => eb.not(isOpen(eb))),
    );
  return pageBySeq(rows, 'opportunities.seq', page);
};

const selectOwn = (ctx: Context, userId: string, id: string) =>
  ctx.db
    .selectFrom('opportunities')
    .selectAll()
    .select(IS_HIDDEN.as('hidden'))
    .where('id', '=', id)
    .where('orgId', 'in', editableOrganisations(ctx, userId));

export const findOwnListing = (ctx: Context, userId: string, id: string): Promise<OwnListing> =>
  selectOwn(ctx, userId, id).executeTakeFirstOrThrow(notFound('listing'));

/** Holds the listing, so that no application arrives and no moderator hides it between a check and a change. */
export const lockOwnListing = (ctx: Context, userId: string, id: string): Promise<OwnListing> =>
  selectOwn(ctx, userId, id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound('listing'));

export const hasApplications = async (ctx: Context, listingId: string): Promise<boolean> => {
  const applications = ctx.db.selectFrom('applications').select('id').where('opportunityId', '=', listingId);
  return (await applications.limit(1).executeTakeFirst()) !== undefined;
};

export const withRow = async (
  ctx: Context,
  userId: string,
  id: string,
  view: EditorView,
): Promise<ManagedListing> => ({
  ...(await selectRows(ctx, userId)
    .where('opportunities.id', '=', id)
    .executeTakeFirstOrThrow(notFound('listing'))),
  ...view,
  hasApplications: await hasApplications(ctx, id),
});

/** It waits for the worker queue, so never call it inside a transaction. */
export const readEditorView = async (ctx: Context, userId: string, id: string): Promise<EditorView> =>
  inEditorThread('viewListing', await findOwnListing(ctx, userId, id), { accountId: userId });

export const readManagedListing = async (ctx: Context, userId: string, id: string): Promise<ManagedListing> =>
  withRow(ctx, userId, id, await readEditorView(ctx, userId, id));
