import { createAccount } from '../../people/accounts/create';
import type { NewAccount } from '../../people/accounts/create';
import { sampleAccount } from '../../people/accounts/samples';
import type { Context } from '../../platform/context';
import { claimOrganisation } from '../claims/claim';
import { fileReport } from '../reports/report';

/** Returns its id. */
const addSample = async (ctx: Context, handle: string, profile: NewAccount): Promise<string> => {
  const values = { email: `${handle}@sample.example`, educationLevel: 'graduated', isSample: true } as const;
  return String((await createAccount(ctx, { ...profile, ...values }))?.id);
};

const seedClaims = async (ctx: Context): Promise<void> => {
  const educator = await addSample(ctx, 'claimant', { name: 'Priya Raman', role: 'educator', country: 'AU' });
  await claimOrganisation(ctx, educator, { orgName: 'Coral Banks University' });

  const founder = await addSample(ctx, 'founder', {
    name: 'Oskar Lind',
    role: 'professional',
    country: 'SE',
  });
  const { orgId } = await claimOrganisation(ctx, founder, { orgName: 'Brightfjord Robotics' });
  await ctx.db.updateTable('organisations').set({ isSample: true }).where('id', '=', orgId).execute();
};

/** The listing has no owner and the account owns nothing, so trying any verdict leaves the other samples be. */
const seedReports = async (ctx: Context): Promise<void> => {
  const reporter = await sampleAccount(ctx, 'ravi');
  const listing = await ctx.db
    .selectFrom('opportunities')
    .select('id')
    .where('title', '=', 'Customs Documentation Officer')
    .executeTakeFirstOrThrow();
  await fileReport(ctx, reporter, {
    targetType: 'listing',
    targetId: listing.id,
    reason: 'Their own site says that this job has been filled.',
  });
  await fileReport(ctx, reporter, {
    targetType: 'user',
    targetId: await addSample(ctx, 'agent', {
      name: 'Sure Visa Offers',
      role: 'professional',
      country: 'GB',
    }),
    reason: 'Asked me for a fee in return for a guaranteed offer.',
  });
};

export const seedQueue = async (ctx: Context): Promise<void> => {
  await seedClaims(ctx);
  await seedReports(ctx);
};
