import type { Review, reviewApplicant } from '@student-career/contract/console/applicants';
import type { BodyOf } from '@student-career/contract/platform/endpoint';
import { sql } from 'kysely';

import { ownedOrganisations } from '../../catalogue/organisations/ownership';
import type { Context } from '../../platform/context';
import { notFound, Refusal } from '../../platform/refusal';

/** Changes only what is given. Call inside a transaction. */
export const review = async (
  ctx: Context,
  ownerId: string,
  id: string,
  change: BodyOf<typeof reviewApplicant>,
): Promise<Review> => {
  // The lock keeps a note from being written just after the applicant's deletion has erased the last one.
  const { userId } = await ctx.db
    .selectFrom('applications')
    .select('userId')
    .where('id', '=', id)
    .where('receivedBy', 'in', ownedOrganisations(ctx, ownerId))
    .forShare()
    .executeTakeFirstOrThrow(notFound('application'));
  if (!userId) throw new Refusal('CONFLICT', 'This applicant has deleted their account.');
  const { shortlisted = null, note = null, noteWas = null } = change;
  return ctx.db
    .updateTable('applicants')
    .set({
      shortlisted: sql`coalesce(${shortlisted}, shortlisted)`,
      note: sql`case when note = coalesce(${noteWas}, note) then coalesce(${note}, note) else note end`,
    })
    .where('id', '=', id)
    .returning(['shortlisted', 'note'])
    .executeTakeFirstOrThrow();
};

export const forgetReviewsOf = async (ctx: Context, userId: string): Promise<void> => {
  await ctx.db
    .updateTable('applicants')
    .set({ shortlisted: false, note: '' })
    .where(
      'id',
      'in',
      ctx.db.selectFrom('applications').select('id').where('userId', '=', userId).forNoKeyUpdate(),
    )
    .execute();
};
