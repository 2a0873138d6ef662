import { mergeUniversity } from '../../catalogue/organisations/merge';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { record } from './log';

export const mergePages = async (
  ctx: Context,
  moderatorId: string,
  duplicateId: string,
  orgId: string,
): Promise<void> => {
  const isDone = await ctx.db
    .selectFrom('mergedOrganisations')
    .select('id')
    .where((eb) => eb.and({ id: duplicateId, orgId }))
    .executeTakeFirst();
  if (isDone) return;

  // It may still be adding listings to the duplicate.
  const runningImport = await ctx.db
    .selectFrom('importLeases')
    .select('holder')
    .where('heldUntil', '>', ctx.now().toISOString())
    .executeTakeFirst();
  if (runningImport) throw new Refusal('CONFLICT', 'An import is running. Try again in a minute.');

  const { duplicate, kept } = await mergeUniversity(ctx, duplicateId, orgId);
  await record(ctx, { moderatorId, action: 'merge', subject: `${duplicate} into ${kept}` });
};
