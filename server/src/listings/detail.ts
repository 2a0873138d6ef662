import type { Listing } from '@student-career/contract/listings';

import type { Account } from '../accounts/tables';
import { editableOrganisations } from '../organisations/ownership';
import type { Context } from '../platform/context';
import { notFound } from '../platform/refusal';
import { selectSummaries } from './summaries';

/** A closed listing still opens. A draft is for its editors; one that was hidden, for them and moderators. */
export const readListing = (ctx: Context, viewer: Account, id: string): Promise<Listing> =>
  selectSummaries(ctx, viewer.id)
    .select([
      'opportunities.description',
      'opportunities.requirements',
      'startsOn',
      'timeZone',
      'deadlineNote',
      'moneyNote',
      'modules',
      'languages',
      'intakes',
      'studyModes',
      'applyUrl',
      'facts',
    ])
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
    .where((eb) => {
      const shown = eb('closedBy', 'is distinct from', 'moderator').or(eb.lit(viewer.role === 'moderator'));
      return eb.or([
        eb('opportunities.status', '<>', 'draft').and(shown),
        eb('opportunities.orgId', 'in', editableOrganisations(ctx, viewer.id)),
      ]);
    })
    .executeTakeFirstOrThrow(notFound('listing'));
