import { createAccount } from '../accounts/create';
import { claimOrganisation } from '../claims/claim';
import type { Context } from '../platform/context';
import { fileReport } from '../reports/report';
import { sampleAccount } from '../samples/accounts';

const CLAIMANTS = [
  {
    handle: 'claimant',
    name: 'Priya Raman',
    role: 'educator',
    country: 'AU',
    orgName: 'Coral Banks University',
  },
  {
    handle: 'founder',
    name: 'Oskar Lind',
    role: 'professional',
    country: 'SE',
    orgName: 'Brightfjord Robotics',
  },
] as const;

/** A claim to a page that exists, a claim that starts one, and a reported listing. */
export const seedQueue = async (ctx: Context): Promise<void> => {
  for (const { handle, orgName, ...profile } of CLAIMANTS) {
    const email = `${handle}@sample.example`;
    const account = await createAccount(ctx, {
      ...profile,
      email,
      educationLevel: 'graduated',
      isSample: true,
    });
    if (account) await claimOrganisation(ctx, account.id, { orgName });
  }
  await ctx.db.updateTable('organisations').set({ isSample: true }).where('status', '=', 'draft').execute();

  const listing = await ctx.db
    .selectFrom('opportunities')
    .select('id')
    .where('title', '=', 'Entry-Level Operations Planner')
    .executeTakeFirstOrThrow();
  await fileReport(ctx, await sampleAccount(ctx, 'ravi'), {
    targetType: 'listing',
    targetId: listing.id,
    reason: 'It says entry level, but asks for three years of experience.',
  });
};
