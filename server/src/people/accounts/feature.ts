import { getMe, getPreferences, updatePreferences } from '@student-career/contract/people/accounts';

import type { Feature } from '../../platform/feature';
import { toPreferences, toUser } from './present';
import { updateAccount } from './store';

export const accounts: Feature = {
  routes: (api) => {
    api.handle(getMe, ({ ctx, user }) => toUser(ctx, user));
    api.handle(getPreferences, ({ user }) => toPreferences(user));
    api.handle(updatePreferences, async ({ ctx, user, body }) =>
      toPreferences(await updateAccount(ctx, user.id, body)),
    );
  },
};
