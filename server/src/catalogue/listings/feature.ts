import { getProgramCosts } from '@student-career/contract/catalogue/costs';
import { closeListing, getListing, renewListings } from '@student-career/contract/catalogue/listings';

import type { Feature } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import { giveUpOrganisations, ownedOrganisations, ownsOrganisation } from '../organisations/ownership';
import { ageListings } from './ageing';
import { closeListings } from './close';
import { readProgramCosts } from './costs';
import { readDetail } from './detail';
import { undatedExpiry } from './expiry';
import { readListingsAgain } from './read-again';
import { reportableListing } from './reportable';

export const listings: Feature = {
  routes: (api) => {
    api.handle(getListing, ({ ctx, user, params }) => readDetail(ctx, user, params.id));
    api.handle(getProgramCosts, ({ ctx, user, params }) => readProgramCosts(ctx, user, params.id));

    api.handle(closeListing, async ({ ctx, user, params: { id } }) => {
      const { orgId } = await readDetail(ctx, user, id);
      if (!(await ownsOrganisation(ctx, user.id, orgId))) {
        throw new Refusal('FORBIDDEN', 'Only its organisation can close a listing.');
      }
      await closeListings(ctx, [id], 'owner');
      return readDetail(ctx, user, id);
    });

    api.handle(renewListings, async ({ ctx, user, body }) => {
      const { numUpdatedRows } = await ctx.db
        .updateTable('opportunities')
        .set({ expiresAt: undatedExpiry(ctx.now(), 'owned') })
        .where('id', 'in', body.ids)
        .where('orgId', 'in', ownedOrganisations(ctx, user.id))
        .where('status', '=', 'open')
        .where('deadline', 'is', null)
        .executeTakeFirstOrThrow();
      return { renewed: Number(numUpdatedRows) };
    });
  },
  jobs: [
    { name: 'age-listings', cron: '*/15 * * * *', run: ageListings },
    { name: 'read-listings-again', cron: '* * * * *', run: readListingsAgain },
  ],
  reportable: { listing: reportableListing },
  onRoleChange: giveUpOrganisations,
  forgetAccount: giveUpOrganisations,
};
