import { seedAccounts } from '../../people/accounts/samples';
import { daysEarlier } from '../../platform/backdate';
import type { Feature } from '../../platform/feature';
import { shippedFile } from '../../platform/files';
import { readCatalogue } from './catalogue';
import { HISTORY_DAYS, seedHistory } from './history';
import { seedListings, seedOrganisations } from './listings';

export const samples: Feature = {
  samples: async (ctx) => {
    const catalogue = readCatalogue(shippedFile('samples/organisations'), ctx.now());
    const longAgo = daysEarlier(ctx, HISTORY_DAYS);
    await seedAccounts(longAgo);
    const organisations = await seedOrganisations(longAgo, catalogue);
    await seedHistory(ctx, organisations);
    await seedListings(ctx, organisations);
  },
};
