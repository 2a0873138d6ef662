import { updateMe } from '@student-career/contract/people/accounts';
import { readCv } from '@student-career/contract/people/cv';

import { toUser } from '../people/accounts/present';
import type { Feature } from '../platform/feature';
import { readUploadedCv } from './cv/upload';
import { updateProfile } from './edit';

export const profile: Feature = {
  routes: (api) => {
    api.handle(updateMe, async ({ ctx, user, body }) => toUser(ctx, await updateProfile(ctx, user, body)));
    api.handle(readCv, ({ ctx, user, body }) => readUploadedCv(ctx, user.id, body.cvUrl), {
      transaction: false,
    });
  },
};
