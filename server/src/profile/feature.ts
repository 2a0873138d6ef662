import { updateMe } from '@student-career/contract/people/accounts';
import { readCv } from '@student-career/contract/people/cv';

import { toUser } from '../people/accounts/present';
import type { AccountChanges } from '../people/accounts/store';
import type { Feature } from '../platform/feature';
import { readUploadedCv } from './cv/upload';
import { locateCity, updateProfile } from './edit';

export const profile: Feature = {
  routes: (api) => {
    api.handle<typeof updateMe, AccountChanges>(
      updateMe,
      async ({ ctx, user, body, prepared }) => toUser(ctx, await updateProfile(ctx, user, body, prepared)),
      {
        prepare: ({ user, body }) => locateCity(user, body),
      },
    );
    api.handle(readCv, ({ ctx, user, body }) => readUploadedCv(ctx, user.id, body.cvUrl), {
      transaction: false,
    });
  },
};
