import { giveUpOrganisations } from '../../catalogue/organisations/ownership';
import { updateAccount } from '../../people/accounts/store';
import { endSessions } from '../../people/auth/sessions';
import { retractActivity } from '../../platform/notifications/activity';
import { notFound } from '../../platform/refusal';
import type { Reportable } from '../../platform/reportable';
import { dropReportsBy } from './auto-hide';

/** Hiding an account suspends it. Restoring it does not give back its organisations, which it must claim anew. */
export const reportableUser: Reportable = {
  describe: async (ctx, _reporter, id) => {
    const { name, role, avatarUrl } = await ctx.db
      .selectFrom('users')
      .select(['name', 'role', 'avatarUrl'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound('person'));
    const mediaUrls = avatarUrl ? [avatarUrl] : [];
    return { authorId: id, title: name, text: `Role: ${role}`, mediaUrls, link: `/people/${id}` };
  },
  hide: async (ctx, id) => {
    await updateAccount(ctx, id, { suspendedAt: ctx.now() });
    await giveUpOrganisations(ctx, id);
    await endSessions(ctx, id);
    await dropReportsBy(ctx, id);
    await retractActivity(ctx, id);
    for (const feature of ctx.features) await feature.onSuspended?.(ctx, id);
  },
  restore: (ctx, id) => updateAccount(ctx, id, { suspendedAt: null }),
};
