import { randomUUID } from 'node:crypto';

import { contentColumns } from '../../catalogue/listings/row';
import { organisationKey } from '../../catalogue/organisations/key';
import { sampleAccount } from '../../people/accounts/samples';
import { updateAccount } from '../../people/accounts/store';
import type { Context } from '../../platform/context';
import { SAMPLE_OWNERS } from './catalogue';
import type { SampleOrganisation } from './catalogue';

export type StoredSample = SampleOrganisation & { id: string };

/** Stores the organisations' pages, and makes the sample accounts their verified owners. */
export const seedOrganisations = async (
  ctx: Context,
  catalogue: SampleOrganisation[],
): Promise<StoredSample[]> => {
  const organisations = catalogue.map((organisation) => ({ ...organisation, id: randomUUID() }));
  const rows = organisations.map(({ owner, hasHistory, region, timeZone, listings, ...page }) => ({
    ...page,
    nameKey: organisationKey(page.name),
    isSample: true,
    createdAt: ctx.now(),
  }));
  await ctx.db.insertInto('organisations').values(rows).execute();

  for (const person of SAMPLE_OWNERS) {
    const { id: userId } = await sampleAccount(ctx, person);
    const owned = organisations
      .filter(({ owner }) => owner === person)
      .map(({ id }) => ({ orgId: id, userId, createdAt: ctx.now() }));
    await ctx.db.insertInto('organisationOwners').values(owned).execute();
    await updateAccount(ctx, userId, { verified: true, orgId: owned[0]?.orgId });
  }
  return organisations;
};

/** Opens the organisations' listings, oldest first, and returns their ids. */
export const seedListings = async (ctx: Context, organisations: StoredSample[]): Promise<string[]> => {
  const rows = organisations
    .flatMap(({ id, owner, listings }) =>
      listings.map((content) => ({
        ...contentColumns(content, { owned: owner !== 'nobody', now: ctx.now() }),
        orgId: id,
        status: 'open' as const,
        isSample: true,
        createdAt: new Date(content.postedAt ?? ctx.now()),
      })),
    )
    .sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime());
  const stored = await ctx.db.insertInto('opportunities').values(rows).returning('id').execute();
  return stored.map(({ id }) => id);
};
