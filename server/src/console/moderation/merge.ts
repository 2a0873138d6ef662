import { withLease } from '../../catalogue/import/store/lease';
import { mergeUniversity } from '../../catalogue/organisations/merge';
import type { Context } from '../../platform/context';
import { record } from './log';

/** It takes an import's turn, since one that is under way may still be adding to the duplicate. */
export const mergePages = (
  root: Context,
  moderatorId: string,
  duplicateId: string,
  orgId: string,
): Promise<void> =>
  withLease(root, 0, (step) =>
    step(async (ctx) => {
      const isDone = await ctx.db
        .selectFrom('mergedOrganisations')
        .select('id')
        .where((eb) => eb.and({ id: duplicateId, orgId }))
        .executeTakeFirst();
      if (isDone) return;
      const { duplicate, kept } = await mergeUniversity(ctx, duplicateId, orgId);
      await record(ctx, { moderatorId, action: 'merge', subject: `${duplicate} into ${kept}` });
    }),
  );
