import { getMe, getPreferences, updateMe, updatePreferences } from '@student-career/contract/people/accounts';

import type { Feature } from '../../platform/feature';
import { toPreferences, toUser } from './present';
import { locateCity, updateProfile } from './profile';
import { updateAccount } from './store';
import type { AccountChanges } from './store';

export const accounts: Feature = {
  routes: (api) => {
    api.handle(getMe, ({ ctx, user }) => toUser(ctx, user));
    api.handle<typeof updateMe, AccountChanges>(
      updateMe,
      async ({ ctx, user, body, prepared }) => toUser(ctx, await updateProfile(ctx, user, body, prepared)),
      {
        prepare: ({ user, body }) => locateCity(user, body),
      },
    );
    api.handle(getPreferences, ({ user }) => toPreferences(user));
    api.handle(updatePreferences, async ({ ctx, user, body }) =>
      toPreferences(await updateAccount(ctx, user.id, body)),
    );
  },
};
